import { create as render } from 'react-test-renderer';

import { type Adapters, AdaptersContext } from '@/adapters';
import type { Thread } from '@/domain/chat/thread';
import type { VerifyResponse } from '@/generated';
import { monitorConnectivity } from '@/net/connectivity';
import { useThread } from '@/state/chat/hooks';
import { buildThreadKey, useChatServices } from '@/state/chat/services';
import { restoreSession, startSession, useSessionStore } from '@/state/session';
import { SessionProvider } from '@/state/SessionProvider';

import { waitUntil } from './waitUntil';

/** Runs the app's session, cache and chat code with one chat open, but no screen. Without `credentials` it restores. */
export async function launchHeadlessApp(adapters: Adapters, companyId: string, credentials?: VerifyResponse) {
  await (credentials ? startSession(adapters, credentials) : restoreSession(adapters));
  const session = useSessionStore.getState().session!;
  const handleRender = jest.fn<void, [ReturnType<typeof useChatServices>]>();

  function OpenChat() {
    useThread(companyId);
    handleRender(useChatServices());
    return null;
  }

  const stopMonitoring = monitorConnectivity();
  const renderer = render(
    <AdaptersContext value={adapters}>
      <SessionProvider session={session}>
        <OpenChat />
      </SessionProvider>
    </AdaptersContext>,
  );
  await waitUntil(() => expect(handleRender).toHaveBeenCalled());

  return {
    ...handleRender.mock.lastCall![0],
    socket: session.socket,
    readThread: () => session.queryClient.getQueryData<Thread>(buildThreadKey(companyId))?.latest,
    stopApp: () => {
      renderer.unmount();
      stopMonitoring();
    },
  };
}
