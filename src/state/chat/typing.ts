import { useEffect, useRef, useState } from 'react';

import type { UserSummary } from '@/generated';

import { useSession } from '../session';
import { useServerEvent } from '../useServerEvent';

const ANNOUNCE_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns the other person who most recently typed in the company's chat, while they still do. */
export function useTypingUser(companyId: string): UserSummary | null {
  const { user } = useSession();
  const [typingUser, setTypingUser] = useState<UserSummary | null>(null);

  useServerEvent('typing:update', (event) => {
    if (event.companyId === companyId && event.user.id !== user.id) setTypingUser(event.user);
  });
  useServerEvent('message:new', (message) => {
    if (message.companyId === companyId && message.authorId === typingUser?.id) setTypingUser(null);
  });
  useEffect(() => {
    if (!typingUser) return;
    const timer = setTimeout(() => setTypingUser(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typingUser]);

  return typingUser;
}

/** Returns the function to call on each keystroke. */
export function useAnnounceTyping(companyId: string): (isConfidential: boolean) => void {
  const { socket } = useSession();
  const announcedAt = useRef(0);
  return (isConfidential) => {
    if (Date.now() - announcedAt.current < ANNOUNCE_INTERVAL_MS) return;
    announcedAt.current = Date.now();
    // A lost typing event needs neither a retry nor a message.
    socket.sendEvent('typing:send', { companyId, isConfidential }).catch(() => undefined);
  };
}
