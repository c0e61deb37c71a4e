import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildMedia } from '@tests/builders/documents';
import { buildMessage, buildMessagePage } from '@tests/builders/messages';
import { fakeSocket } from '@tests/fakes/socket';
import { httpMock, matchPath } from '@tests/httpMock';
import { fillField, pressButton } from '@tests/renderApp';
import type { MessageResponse, ReadState } from '@/generated';

export const CHAT_PATH = `${COMPANY_PATH}/chat`;
export const MESSAGES_PATH = matchPath(`${COMPANY_PATH}/messages`);

export function serveThread(messages: MessageResponse[], markers: Partial<ReadState> = {}) {
  const ownReadUntil = messages.at(-1)?.createdAt ?? null;
  const readState = { ownReadUntil, recipientReadUntil: null, confidentialRecipientReadUntil: null, ...markers };
  httpMock.onGet(MESSAGES_PATH).reply(200, buildMessagePage(messages));
  httpMock.onGet(`${COMPANY_PATH}/read-state`).reply(200, readState);
}

export function listSendRequests() {
  return fakeSocket.emitWithAck.mock.calls.filter(([name]) => name === 'message:send').map(([, request]) => request);
}

export async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

export const findStatus = (status: string) => screen.findByRole('button', { name: new RegExp(`, ${status}$`) });

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  serveThread([]);
  httpMock.onPost(matchPath('/media')).reply(201, buildMedia());
  fakeSocket.emitWithAck.mockImplementation(async (_name, { body, clientTempId }) => ({
    message: buildMessage(100, 'owner', { body, clientTempId }),
  }));
});
