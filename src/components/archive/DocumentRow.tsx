import { StyleSheet } from 'react-native';

import { describeFile } from '@/components/files/describeFile';
import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import { openViewer } from '@/components/files/openViewer';
import type { AttachmentDetails } from '@/generated';
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { DocumentBadges } from './DocumentBadges';
import { ResendButton } from './ResendButton';
import { getReviewStatus, ReviewBadge } from './ReviewBadge';

export function DocumentRow({ attachment }: { attachment: AttachmentDetails }) {
  const { fileName, documentDate, counterparty, amountKopecks, returnReason } = attachment;
  const summary = joinParts(counterparty, amountKopecks !== null && formatMoney(amountKopecks));
  const isReturned = getReviewStatus(attachment) === 'returned';
  return (
    <>
      <Row
        leading={<MediaThumbnail media={attachment} />}
        title={fileName}
        titleLineCount={3}
        subtitle={joinParts(formatDate(documentDate), summary || describeFile(attachment))}
        onPress={() => openViewer(attachment)}
      >
        <DocumentBadges attachment={attachment}>
          <ReviewBadge attachment={attachment} />
        </DocumentBadges>
        {isReturned && (
          <Text variant="caption" color="error" style={styles.reason}>
            {returnReason}
          </Text>
        )}
      </Row>
      {isReturned && <ResendButton attachment={attachment} variant="secondary" style={styles.resend} />}
    </>
  );
}

const styles = StyleSheet.create({ reason: { marginTop: spacing.xxs }, resend: { marginBottom: spacing.md } });
