import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { listUnreadMessages } from '@/domain/chat/messages';
import { AppError } from '@/domain/errors';
import type { ReadState } from '@/generated';
import { useThread, useUnreadMessages } from '@/state/chat/hooks';
import { useTrackOpenChat } from '@/state/chat/openChat';
import { useReadState } from '@/state/chat/readState';
import { useChatServices } from '@/state/chat/services';
import { useSession } from '@/state/session';

import type { ScrollTarget } from './useScrollTarget';

const HIGHLIGHT_DURATION_MS = 2000;
const VIEW_POSITIONS = { top: 0, center: 0.5, bottom: 1 };

interface Divider {
  /** The read state from before the chat came into view at `visibleSince`. */
  readState: ReadState;
  visibleSince: number;
  isDismissed?: boolean;
}

export interface ThreadNavigation {
  isVisible: boolean;
  scrollTarget: ScrollTarget;
  highlightedId: string | null;
  firstUnreadId: string | null;
  unreadCount: number;
  jumpToMessage: (messageId: string) => void;
  jumpToLatest: () => void;
}

/** Decides which part of the thread is on screen. Its functions are stable. */
export function useThreadNavigation(companyId: string): ThreadNavigation {
  const { threadSync } = useChatServices();
  const [scrollTarget, setScrollTarget] = useState(buildEndTarget);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);

  const { mutate: jumpToMessage, isPending: isJumping } = useMutation({
    mutationFn: async (messageId: string) => {
      const message = await threadSync.revealMessage(companyId, messageId);
      if (!message || message.deletedAt) {
        throw new AppError({ code: 'message_deleted', message: `messageId=${messageId} is not in the thread` });
      }
      setScrollTarget({ messageId, viewPosition: VIEW_POSITIONS.center });
      setHighlightedId(messageId);
    },
  });
  useEffect(() => {
    if (!highlightedId) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  // The divider marks what was unread when the chat came into view, and stays there while those messages are read.
  const { user } = useSession();
  const { data: thread } = useThread(companyId);
  const readState = useReadState(companyId);
  const unreadMessages = useUnreadMessages(companyId);
  const visibleSince = useTrackOpenChat(companyId);
  const [divider, setDivider] = useState<Divider | null>(null);
  const [firstUnread] = unreadMessages;
  if (thread && readState && firstUnread && visibleSince !== null && divider?.visibleSince !== visibleSince) {
    const wasMissed = Date.parse(firstUnread.createdAt) <= visibleSince + thread.clockOffsetMs;
    if (wasMissed) setDivider({ readState, visibleSince });
    if (wasMissed && !isJumping && !highlightedId) {
      setScrollTarget({ messageId: firstUnread.id, viewPosition: VIEW_POSITIONS.top });
    }
  }

  const jumpToLatest = useCallback(() => {
    threadSync.showLatestMessages(companyId);
    setScrollTarget(buildEndTarget());
    setDivider((current) => current && { ...current, isDismissed: true });
  }, [companyId, threadSync]);

  const [firstMissed] =
    thread && divider && !divider.isDismissed ? listUnreadMessages(thread, divider.readState, user.id) : [];
  return {
    isVisible: visibleSince !== null,
    scrollTarget,
    highlightedId,
    firstUnreadId: firstMissed?.id ?? null,
    unreadCount: unreadMessages.length,
    jumpToMessage,
    jumpToLatest,
  };
}

function buildEndTarget(): ScrollTarget {
  return { messageId: null, viewPosition: VIEW_POSITIONS.bottom };
}
