import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useState } from 'react';

import type { ChatRow } from '@/domain/chat/rows';

/** Where the list should scroll: to a message, or without one to the end. Each new object scrolls once. */
export interface ScrollTarget {
  messageId: string | null;
  viewPosition: number;
}

interface ScrollState {
  initialIndex: number | undefined;
  /** FlashList loses its position if rows are prepended while it scrolls, so paging waits for this. */
  isSettled: boolean;
  handleLoad: () => void;
}

export function useScrollTarget(
  listRef: RefObject<FlashListRef<ChatRow> | null>,
  rows: ChatRow[],
  target: ScrollTarget,
): ScrollState {
  const index = target.messageId ? rows.findIndex(({ message }) => message?.id === target.messageId) : rows.length - 1;
  const [initialIndex] = useState(index === -1 ? undefined : index);
  const [isLoaded, setIsLoaded] = useState(false);
  const [reachedTarget, setReachedTarget] = useState<ScrollTarget | null>(null);
  const isSettled = reachedTarget === target;

  useEffect(() => {
    if (!isLoaded || isSettled) return;
    let isCurrent = true;
    // The end is reached by index too, because scrollToEnd throws from a timer if the list unmounts first.
    const position = { index, viewPosition: target.viewPosition, animated: false };
    const scrollToTarget = async () => {
      await listRef.current?.scrollToIndex(position);
      // The first scroll relies on estimated row heights and competes with the list's own initial scroll.
      if (isCurrent) await listRef.current?.scrollToIndex(position);
      if (isCurrent) setReachedTarget(target);
    };
    void scrollToTarget();
    return () => {
      isCurrent = false;
    };
  }, [index, isLoaded, isSettled, listRef, target]);

  return { initialIndex, isSettled, handleLoad: () => setIsLoaded(true) };
}
