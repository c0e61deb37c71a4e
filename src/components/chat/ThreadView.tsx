import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/common/QueryView';
import type { OutboxEntry } from '@/domain/chat/outbox';
import { getVisibleWindow, type MessageWindow } from '@/domain/chat/thread';
import { isAccessError } from '@/domain/errors';
import { hasPermission } from '@/domain/permissions';
import type { MessageResponse } from '@/generated';
import { useOutboxEntries, useThread } from '@/state/chat/hooks';
import { useCurrentCompany } from '@/state/companies';
import { playTapHaptic } from '@/ui/feedback';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { useSheet } from '@/ui/useSheet';

import type { MessageActions } from './message/MessageActions';
import { MessageList } from './MessageList';
import { EntryMenu, MessageMenu } from './MessageMenu';
import { ThreadSkeleton } from './ThreadSkeleton';
import type { ThreadNavigation } from './useThreadNavigation';

const EMPTY_WINDOW: MessageWindow = { messages: [], hasOlder: false, hasNewer: false, anchorId: null };

type Selection = { message: MessageResponse; openedAt: number } | { entry: OutboxEntry };

interface ThreadViewProps {
  navigation: ThreadNavigation;
  /** Must be stable. */
  onReply: MessageActions['replyToMessage'];
}

/** The messages of the current company, with the menu of the selected one. */
export function ThreadView({ navigation, onReply }: ThreadViewProps) {
  const { data: thread } = useThread(useCurrentCompany().id);
  const [selection, setSelection] = useState<Selection | null>(null);
  const sheets = { menuSheet: useSheet(), deletionSheet: useSheet() };
  const { open: openMenu } = sheets.menuSheet;
  const { open: openDeletion } = sheets.deletionSheet;
  const { jumpToMessage } = navigation;

  const actions = useMemo<MessageActions>(() => {
    const selectRow = (newSelection: Selection, openSheet: () => void) => {
      playTapHaptic();
      setSelection(newSelection);
      openSheet();
    };
    return {
      openMessageMenu: (message) => selectRow({ message, openedAt: Date.now() }, openMenu),
      openEntryMenu: (entry) => selectRow({ entry }, openMenu),
      confirmEntryDeletion: (entry) => selectRow({ entry }, openDeletion),
      jumpToMessage,
      replyToMessage: onReply,
    };
  }, [jumpToMessage, onReply, openDeletion, openMenu]);

  return (
    <>
      <ThreadContent navigation={navigation} actions={actions} />
      {selection && 'entry' in selection && <EntryMenu {...sheets} {...selection} />}
      {selection && 'message' in selection && thread && (
        <MessageMenu {...sheets} {...selection} thread={thread} onReply={onReply} />
      )}
    </>
  );
}

function ThreadContent(props: { navigation: ThreadNavigation; actions: MessageActions }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { data: thread, error, refetch } = useThread(company.id);
  const entries = useOutboxEntries(company.id);
  const window = thread ? getVisibleWindow(thread) : EMPTY_WINDOW;
  const hasRows = entries.length > 0 || window.hasOlder || window.messages.some(({ deletedAt }) => !deletedAt);

  if (hasRows && !isAccessError(error)) {
    // Another window shares no rows with this one, so the list remounts instead of keeping its scroll position.
    return (
      <MessageList
        {...props}
        key={thread ? window.anchorId : 'unloaded'}
        window={window}
        entries={entries}
        latestTimestamp={thread?.latest.messages.at(-1)?.createdAt ?? null}
      />
    );
  }
  if (error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
  if (!thread) return <ThreadSkeleton />;
  const hint = t(hasPermission(company, 'team') ? 'chat.emptyStaffHint' : 'chat.emptyClientHint');
  return <ScreenNotice icon="chat" title={t('chat.emptyTitle')} hint={hint} />;
}
