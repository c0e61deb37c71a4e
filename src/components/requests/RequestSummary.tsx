import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileRow } from '@/components/files/FileRow';
import type { DocumentRequestDetails } from '@/generated';
import { formatMonth } from '@/i18n/format';
import { Badge } from '@/ui/Badge';
import { BadgeRow } from '@/ui/BadgeRow';
import { Banner } from '@/ui/Banner';
import { Card, RowCard } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { describeRequest, describeReturn } from './describeRequest';
import { RequestBadge } from './RequestBadge';
import { useRequestStatus } from './useRequestStatus';

export function RequestSummary({ request }: { request: DocumentRequestDetails }) {
  const { t } = useTranslation();
  const { status } = useRequestStatus(request);
  const description = describeRequest(request);
  return (
    <>
      <Card style={styles.card}>
        <BadgeRow>
          <RequestBadge status={status} />
          <Badge label={formatMonth(request.month)} />
          {request.isConfidential && <Badge icon="confidential" label={t('requests.confidential')} />}
        </BadgeRow>
        <Text role="heading" variant="sheetTitle">
          {request.title}
        </Text>
        {description ? <Text color="textSecondary">{description}</Text> : null}
        {request.comment ? (
          <Text variant="message" selectable>
            {request.comment}
          </Text>
        ) : null}
      </Card>
      {status === 'returned' && <Banner tone="error" text={describeReturn(request.returnReason)} />}
    </>
  );
}

export function RequestFiles({ request: { attachments } }: { request: DocumentRequestDetails }) {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;
  return (
    <RowCard title={t('requests.sentFiles')}>
      {attachments.map((attachment) => (
        <FileRow key={attachment.id} media={attachment} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
