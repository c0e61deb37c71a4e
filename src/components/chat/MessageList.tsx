import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';

import { isOwnMessage, isReadByRecipient } from '@/domain/chat/messages';
import type { OutboxEntry } from '@/domain/chat/outbox';
import { buildRows, type ChatRow } from '@/domain/chat/rows';
import { isAfter, type MessageWindow } from '@/domain/chat/thread';
import type { MessageKind } from '@/generated';
import { useMarkRead, useReadState } from '@/state/chat/readState';
import { useChatServices } from '@/state/chat/services';
import { useCurrentCompany } from '@/state/companies';
import { useSession } from '@/state/session';
import { Button } from '@/ui/Button';
import { ListCell } from '@/ui/ListCell';
import { Spinner } from '@/ui/Spinner';
import { spacing } from '@/ui/theme';

import { JumpButton } from './JumpButton';
import type { MessageActions } from './message/MessageActions';
import { MessageRow } from './message/MessageRow';
import { UnsentRow } from './message/UnsentRow';
import { FOLLOW_THRESHOLD, useEndPosition } from './useEndPosition';
import { useScrollTarget } from './useScrollTarget';
import type { ThreadNavigation } from './useThreadNavigation';

const PAGE_LOAD_THRESHOLD = 1;
const ENTERING_ANIMATION = FadeInDown.duration(200);

interface MessageListProps {
  window: MessageWindow;
  entries: OutboxEntry[];
  /** The `createdAt` of the thread's last message, which may be outside `window`. */
  latestTimestamp: string | null;
  navigation: ThreadNavigation;
  actions: MessageActions;
}

export function MessageList({ window, entries, latestTimestamp, navigation, actions }: MessageListProps) {
  const { firstUnreadId, highlightedId, scrollTarget } = navigation;
  const { id: companyId } = useCurrentCompany();
  const { id: userId } = useSession().user;
  const { threadSync } = useChatServices();
  const readState = useReadState(companyId);
  const isAnimated = !useReducedMotion();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const rows = useMemo(
    () => buildRows(window.messages, window.hasNewer ? [] : entries, { userId, firstUnreadId }),
    [window, entries, userId, firstUnreadId],
  );
  const olderPage = usePageRequest(() => threadSync.loadOlderMessages(companyId));
  const newerPage = usePageRequest(() => threadSync.loadNewerMessages(companyId));

  const { initialIndex, isSettled, handleLoad } = useScrollTarget(listRef, rows, scrollTarget);
  const { isNearEnd, handleScroll, handleResize } = useEndPosition(listRef, isSettled && !window.hasNewer);

  const [seenUntil, setSeenUntil] = useState<string | null>(null);
  useMarkRead(companyId, navigation.isVisible ? seenUntil : null);
  const handleViewableRows = ({ viewableItems }: { viewableItems: ViewToken<ChatRow | undefined>[] }) =>
    setSeenUntil(viewableItems.flatMap(({ item }) => item?.message?.createdAt ?? []).at(-1) ?? null);

  const [initialTimestamp] = useState(latestTimestamp);
  const isNewRow = ({ message }: ChatRow) => !message || isAfter(message.createdAt, initialTimestamp);

  const renderRow = ({ message, entry, position }: ChatRow) => {
    if (entry) return <UnsentRow {...position} entry={entry} actions={actions} />;
    const status = readState && isReadByRecipient(message, readState) ? 'read' : 'sent';
    return (
      <MessageRow
        {...position}
        message={message}
        status={isOwnMessage(message, userId) ? status : null}
        isHighlighted={message.id === highlightedId}
        actions={actions}
      />
    );
  };

  const renderCell = ({ item, index }: { item: ChatRow; index: number }) => {
    const isLast = index === rows.length - 1;
    // A recycled cell does not mount again, so a row that may animate needs a key of its own.
    const key = isAnimated && isNewRow(item) ? item.key : undefined;
    return (
      <Animated.View
        key={key}
        entering={key && isLast ? ENTERING_ANIMATION : undefined}
        style={isLast && styles.lastRow}
      >
        {renderRow(item)}
      </Animated.View>
    );
  };

  return (
    <View style={styles.container} onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderCell}
        CellRendererComponent={ListCell}
        keyExtractor={(row) => row.key}
        getItemType={getRowKind}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: window.hasNewer ? undefined : FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: isAnimated,
        }}
        ListHeaderComponent={window.hasOlder ? <PageStatus request={olderPage} /> : <View style={styles.pageStatus} />}
        ListFooterComponent={window.hasNewer ? <PageStatus request={newerPage} /> : null}
        onStartReached={isSettled ? () => window.hasOlder && !olderPage.isPending && olderPage.mutate() : undefined}
        onStartReachedThreshold={PAGE_LOAD_THRESHOLD}
        onEndReached={isSettled ? () => window.hasNewer && !newerPage.isPending && newerPage.mutate() : undefined}
        onEndReachedThreshold={PAGE_LOAD_THRESHOLD}
        onLoad={handleLoad}
        onScroll={handleScroll}
        onViewableItemsChanged={handleViewableRows}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {(window.hasNewer || !isNearEnd) && (
        <JumpButton unreadCount={navigation.unreadCount} onPress={navigation.jumpToLatest} />
      )}
    </View>
  );
}

/** An unsent row has the kind of its future message, so that it keeps its cell and animates only once. */
function getRowKind({ message, entry }: ChatRow): MessageKind {
  if (message) return message.kind;
  return entry.files.length > 0 ? 'file' : 'text';
}

type PageRequest = UseMutationResult<void, Error, void>;

function usePageRequest(loadPage: () => Promise<void>): PageRequest {
  return useMutation({ mutationFn: loadPage, meta: { isErrorHandled: true } });
}

function PageStatus({ request }: { request: PageRequest }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pageStatus}>
      {request.isPending ? (
        <Spinner aria-label={t('common.loading')} />
      ) : (
        <Button
          variant="plain"
          label={t(request.isError ? 'chat.retryLoading' : 'chat.loadMore')}
          onPress={request.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The header keeps its height at the start of the thread, or the rows would shift when the last page arrives.
  pageStatus: { minHeight: 50, justifyContent: 'center' },
  // Part of the row, because scrollToIndex stops short of a footer.
  lastRow: { paddingBottom: spacing.md },
});
