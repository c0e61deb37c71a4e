import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenReview } from '@/components/review/useOpenReview';
import { hasPermission } from '@/domain/permissions';
import { formatDayAndTime, formatFullDate, formatMoney, joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import type { OpenedAttachment } from '@/state/documents';
import { ActionBar } from '@/ui/ActionBar';
import { Badge } from '@/ui/Badge';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { DocumentBadges } from './DocumentBadges';
import { ResendButton } from './ResendButton';
import { getReviewStatus, ReviewBadge } from './ReviewBadge';

/** The details and the main action under an open document. */
export function DocumentPanel({ attachment }: { attachment: OpenedAttachment }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const openReview = useOpenReview('push');
  const { counterparty, amountKopecks, returnReason } = attachment;
  const status = getReviewStatus(attachment);

  return (
    <ActionBar>
      <View style={styles.details}>
        <View style={styles.summary}>
          {counterparty !== null && (
            <Text variant="row" style={styles.counterparty}>
              {counterparty}
            </Text>
          )}
          {amountKopecks !== null && <Text variant="strong">{formatMoney(amountKopecks)}</Text>}
        </View>
        <Text variant="caption" color="textSecondary">
          {joinParts(attachment.sender?.displayName, formatDayAndTime(attachment.createdAt))}
        </Text>
        <DocumentBadges attachment={attachment}>
          <Badge icon="calendar" label={formatFullDate(attachment.documentDate)} />
          <ReviewBadge attachment={attachment} />
        </DocumentBadges>
      </View>
      {returnReason !== null && <Banner tone={status === 'returned' ? 'error' : 'neutral'} text={returnReason} />}
      {status === 'returned' && <ResendButton attachment={attachment} />}
      {hasPermission(company, 'team') && (
        <Button
          variant={status === 'received' ? 'primary' : 'secondary'}
          label={t(status === 'received' ? 'documents.actions.review' : 'documents.actions.edit')}
          onPress={() => openReview(attachment)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xxs },
  summary: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  counterparty: { flex: 1 },
});
