import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { AppError } from '@/domain/errors';
import { useThread, useUnreadMessages } from '@/state/chat/hooks';
import { useOpenChatStore } from '@/state/chat/openChat';
import { useChatServices } from '@/state/chat/services';

const HIGHLIGHT_DURATION_MS = 2000;
const VIEW_POSITIONS = { top: 0, center: 0.5, bottom: 1 };

/** Where the list should scroll: to a message, or without one to the end. Each new object scrolls once. */
interface ScrollTarget {
  messageId: string | null;
  viewPosition: number;
}

export interface ThreadNavigation {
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

  const jumpToLatest = useCallback(() => {
    threadSync.showLatestMessages(companyId);
    setScrollTarget(buildEndTarget());
  }, [companyId, threadSync]);

  // The divider marks what was unread when the chat was opened, and stays there while those messages are read.
  const unreadMessages = useUnreadMessages(companyId);
  const clockOffsetMs = useThread(companyId).data?.clockOffsetMs ?? 0;
  const { openedAt, companyId: openCompanyId } = useOpenChatStore();
  const [divider, setDivider] = useState<{ messageId: string; openedAt: number } | null>(null);
  const hasDivider = divider?.openedAt === openedAt;
  const [firstUnread] = unreadMessages;
  const wasMissed = firstUnread && Date.parse(firstUnread.createdAt) <= openedAt + clockOffsetMs;
  if (wasMissed && !hasDivider && openCompanyId === companyId) {
    setDivider({ messageId: firstUnread.id, openedAt });
    if (!isJumping && !highlightedId) setScrollTarget({ messageId: firstUnread.id, viewPosition: VIEW_POSITIONS.top });
  }

  return {
    scrollTarget,
    highlightedId,
    firstUnreadId: hasDivider ? divider.messageId : null,
    unreadCount: unreadMessages.length,
    jumpToMessage,
    jumpToLatest,
  };
}

function buildEndTarget(): ScrollTarget {
  return { messageId: null, viewPosition: VIEW_POSITIONS.bottom };
}
