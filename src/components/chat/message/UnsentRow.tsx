import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutboxEntry, SendError } from '@/domain/chat/outbox';
import type { RowPosition } from '@/domain/chat/rows';
import { translateCode } from '@/i18n';
import { useChatServices } from '@/state/chat/services';
import { Banner } from '@/ui/Banner';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { showError } from '@/ui/feedback';
import { spacing } from '@/ui/theme';

import { Bubble } from './Bubble';
import type { MessageActions } from './MessageActions';
import { MessageFooter } from './MessageFooter';
import { MessageText } from './MessageText';
import { QueuedFiles } from './QueuedFiles';
import { QuoteBox } from './QuoteBox';
import { DaySeparator } from './Separators';
import { TaskLine } from './TaskLine';

interface UnsentRowProps extends RowPosition {
  entry: OutboxEntry;
  actions: MessageActions;
}

export const UnsentRow = memo(function UnsentRow({ entry, startsDay, startsGroup, actions }: UnsentRowProps) {
  const { request, files, quote, error } = entry;
  const openMenu = () => actions.openEntryMenu(entry);
  return (
    <>
      {startsDay && <DaySeparator timestamp={entry.queuedAt} />}
      <Bubble isOwn isWide={files.length > 0} startsGroup={startsGroup} onOpenMenu={openMenu}>
        {request.isTask && <TaskLine isOwn task={request} />}
        {quote && <QuoteBox isOwn quote={quote} onJump={actions.jumpToMessage} />}
        <QueuedFiles files={files} isAtTop={!request.isTask && !quote} />
        <MessageText isOwn text={request.body ?? ''} />
        <MessageFooter
          timestamp={entry.queuedAt}
          status={error ? 'failed' : 'queued'}
          isConfidential={request.isConfidential ?? false}
          onOpenMenu={openMenu}
        />
      </Bubble>
      {error && <Rejection entry={entry} error={error} onDelete={() => actions.confirmEntryDeletion(entry)} />}
    </>
  );
});

function Rejection({ entry, error, onDelete }: { entry: OutboxEntry; error: SendError; onDelete: () => void }) {
  const { t } = useTranslation();
  const { outbox } = useChatServices();
  const rejectedFile = error.fileIndex === null ? undefined : entry.files[error.fileIndex];
  const hasOtherContent = entry.files.length > 1 || Boolean(entry.request.body);
  return (
    <View style={styles.rejection}>
      <Banner
        tone="error"
        title={`${rejectedFile?.name ?? t('chat.status.failed')}:`}
        text={translateCode('errors', error.code, error.values)}
      >
        <ChipGroup>
          {rejectedFile && hasOtherContent && (
            <Chip
              label={t('chat.menu.sendWithoutFile')}
              onPress={() => void outbox.retryWithoutRejectedFile(entry).catch(showError)}
            />
          )}
          <Chip
            label={t('common.retry')}
            onPress={() => void outbox.retryEntry(entry.request.clientTempId).catch(showError)}
          />
          <Chip label={t('common.delete')} onPress={onDelete} />
        </ChipGroup>
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  rejection: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
});
