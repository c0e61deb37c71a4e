import { AppStack } from '@/components/common/Navigators';
import { useSessionStore } from '@/state/session';
import { SessionProvider } from '@/state/SessionProvider';

export default function SignedInLayout() {
  const session = useSessionStore((state) => state.session);
  if (!session) return null;
  return (
    <SessionProvider key={session.token} session={session}>
      <AppStack />
    </SessionProvider>
  );
}
