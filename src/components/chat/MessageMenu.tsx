import { useTranslation } from 'react-i18next';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { canDeleteMessage } from '@/domain/chat/messages';
import type { OutboxEntry } from '@/domain/chat/outbox';
import type { Thread } from '@/domain/chat/thread';
import { hasPermission } from '@/domain/permissions';
import type { MessageResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatDayAndTime } from '@/i18n/format';
import { useDeleteMessage } from '@/state/chat/hooks';
import { useChatServices } from '@/state/chat/services';
import { useCurrentCompany } from '@/state/companies';
import { useSession } from '@/state/session';
import { useUpdateTask } from '@/state/tasks';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { showError } from '@/ui/feedback';
import { copyText } from '@/ui/systemActions';
import { type SheetController, useSheet } from '@/ui/useSheet';

import type { MessageActions } from './message/MessageActions';

interface MenuSheets {
  menuSheet: SheetController;
  deletionSheet: SheetController;
}

interface MessageMenuProps extends MenuSheets {
  message: MessageResponse;
  thread: Thread;
  /** The device time at which the menu was opened. */
  openedAt: number;
  onReply: MessageActions['replyToMessage'];
}

export function MessageMenu({ message, thread, openedAt, onReply, menuSheet, deletionSheet }: MessageMenuProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const company = useCurrentCompany();
  const taskSheet = useSheet();
  const deletion = useDeleteMessage();
  const taskUpdate = useUpdateTask(message.id);
  const canManageTask = message.isTask && hasPermission(company, 'team');
  const taskAction: SheetAction =
    message.taskState === 'open'
      ? { icon: 'check', title: t('tasks.close'), onPress: () => taskUpdate.mutate({ state: 'done' }) }
      : { icon: 'retry', title: t('tasks.reopen'), onPress: () => taskUpdate.mutate({ state: 'open' }) };

  return (
    <>
      <ActionSheet
        sheet={menuSheet}
        title={t('chat.menu.title')}
        subtitle={formatDayAndTime(message.createdAt)}
        actions={[
          onReply !== undefined && { icon: 'reply', title: t('chat.menu.reply'), onPress: () => onReply(message) },
          buildCopyAction(message.body),
          canManageTask && taskAction,
          canManageTask && { icon: 'people', title: t('chat.menu.reassign'), onPress: taskSheet.open },
          company.state === 'active' &&
            canDeleteMessage(message, thread, user.id, openedAt) &&
            buildDeleteAction(deletionSheet),
        ]}
      />
      <DeletionSheet
        sheet={deletionSheet}
        subtitle={t(message.attachments.length > 0 ? 'chat.deletion.sentWithFiles' : 'chat.deletion.sent')}
        onConfirm={() => deletion.mutate(message.id)}
      />
      {canManageTask && <TaskSheet sheet={taskSheet} task={message} />}
    </>
  );
}

export function EntryMenu({ entry: { request }, menuSheet, deletionSheet }: MenuSheets & { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const { outbox } = useChatServices();
  return (
    <>
      <ActionSheet
        sheet={menuSheet}
        title={t('chat.menu.title')}
        actions={[buildCopyAction(request.body ?? ''), buildDeleteAction(deletionSheet)]}
      />
      <DeletionSheet
        sheet={deletionSheet}
        subtitle={t('chat.deletion.unsent')}
        onConfirm={() => outbox.deleteEntry(request.clientTempId).catch(showError)}
      />
    </>
  );
}

function DeletionSheet(props: { sheet: SheetController; subtitle: string; onConfirm: () => unknown }) {
  const { t } = useTranslation();
  return <ConfirmSheet {...props} isDestructive title={t('chat.deletion.title')} confirmLabel={t('common.delete')} />;
}

function buildCopyAction(text: string): SheetAction | false {
  return (
    text !== '' && {
      icon: 'copy',
      title: i18n.t('chat.menu.copy'),
      onPress: () => copyText(text, i18n.t('chat.menu.copied')),
    }
  );
}

function buildDeleteAction(deletionSheet: SheetController): SheetAction {
  return { icon: 'delete', title: i18n.t('common.delete'), isDestructive: true, onPress: deletionSheet.open };
}
