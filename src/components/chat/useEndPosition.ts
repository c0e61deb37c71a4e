import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ChatRow } from '@/domain/chat/rows';

/** Within this fraction of the list's height from the end, the list follows new messages. */
export const FOLLOW_THRESHOLD = 0.2;

interface EndPosition {
  isNearEnd: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleResize: () => void;
}

/** Tracks whether the list is at its end. While `canFollow`, keeps it there as the keyboard opens. */
export function useEndPosition(listRef: RefObject<FlashListRef<ChatRow> | null>, canFollow: boolean): EndPosition {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const lastScroll = useRef({ offset: 0, isFollowing: true });

  const handleScroll: EndPosition['handleScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const offset = contentOffset.y;
    const isNear = contentSize.height - offset <= layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);
    // The keyboard moves the end away faster than the list scrolls, so only scrolling up stops the following.
    const keepsFollowing = canFollow && lastScroll.current.isFollowing && offset >= lastScroll.current.offset;
    lastScroll.current = { offset, isFollowing: isNear || keepsFollowing };
    setIsNearEnd(isNear);
  };
  const handleResize = () => {
    if (canFollow && lastScroll.current.isFollowing)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };

  return { isNearEnd, handleScroll, handleResize };
}
