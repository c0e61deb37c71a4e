import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import dayjs from 'dayjs';

import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import { openViewer } from '@/components/files/openViewer';
import { describeReturn } from '@/components/requests/describeRequest';
import { RequestBadge } from '@/components/requests/RequestBadge';
import { RequestRow } from '@/components/requests/RequestRow';
import type { CalendarDate } from '@/domain/dates';
import type { AgendaMonth, AttachmentResponse } from '@/generated';
import { getLanguage } from '@/i18n';
import { useCurrentCompany } from '@/state/companies';
import { useQueuedAnswerIds } from '@/state/documentRequests';
import { Card, RowCard } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export function MonthSection({ month: { month, sentCount, totalCount, requests } }: { month: AgendaMonth }) {
  const { t } = useTranslation();
  const title = t('agenda.monthDocuments', { month: formatMonthName(month) });
  return (
    <Card title={title} style={styles.card}>
      <View style={styles.progress}>
        <View style={styles.bar}>
          <ProgressBar label={title} progress={sentCount / totalCount} />
        </View>
        <Text variant="caption" color="textSecondary">
          {t('agenda.progress', { sentCount, totalCount })}
        </Text>
      </View>
      <RowCard style={styles.rows}>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowCard>
    </Card>
  );
}

/** "December" or «декабрь», with the year once the name alone is ambiguous. */
function formatMonthName(month: CalendarDate): string {
  return dayjs(month)
    .locale(getLanguage())
    .format(dayjs().diff(month, 'year') === 0 ? 'MMMM' : 'MMMM YYYY');
}

/** The returned documents that no request covers. The viewer has the action that sends one again. */
export function ReturnedSection({ documents }: { documents: AttachmentResponse[] }) {
  const { t } = useTranslation();
  const queuedIds = useQueuedAnswerIds(useCurrentCompany().id);
  if (documents.length === 0) return null;
  return (
    <RowCard title={t('agenda.returnedDocuments')}>
      {documents.map((document) => (
        <Row
          key={document.id}
          leading={<MediaThumbnail media={document} />}
          title={document.fileName}
          subtitle={describeReturn(document.returnReason)}
          subtitleColor="error"
          trailing={queuedIds.has(document.id) && <RequestBadge status="queued" />}
          hasChevron={!queuedIds.has(document.id)}
          onPress={() => openViewer(document)}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: 0 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  bar: { flex: 1 },
  rows: { marginHorizontal: -spacing.lg, minHeight: spacing.md },
});
