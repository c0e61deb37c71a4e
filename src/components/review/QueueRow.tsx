import { DocumentBadges } from '@/components/archive/DocumentBadges';
import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import type { AttachmentDetails } from '@/generated';
import { formatDayAndTime } from '@/i18n/format';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';

import { useOpenReview } from './useOpenReview';

export function QueueRow({ attachment, searchQuery }: { attachment: AttachmentDetails; searchQuery: string }) {
  const openReview = useOpenReview('push');
  return (
    <Row
      leading={<MediaThumbnail media={attachment} />}
      title={attachment.company.name}
      titleLineCount={2}
      subtitle={attachment.fileName}
      hasChevron
      onPress={() => openReview(attachment, { source: 'queue', searchQuery })}
    >
      <DocumentBadges attachment={attachment}>
        <Badge icon="clock" label={formatDayAndTime(attachment.createdAt)} />
      </DocumentBadges>
    </Row>
  );
}
