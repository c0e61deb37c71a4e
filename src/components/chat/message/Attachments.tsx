import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getReviewStatus } from '@/components/archive/ReviewBadge';
import { FileRow } from '@/components/files/FileRow';
import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import { openViewer } from '@/components/files/openViewer';
import { isImage } from '@/domain/files';
import type { AttachmentResponse } from '@/generated';
import { Badge } from '@/ui/Badge';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { FileGrid, FileLine, getPhotoStyle } from './FileGrid';

interface AttachmentsProps {
  attachments: AttachmentResponse[];
  isAtTop: boolean;
  onOpenMenu: () => void;
}

export function Attachments({ attachments, isAtTop, onOpenMenu }: AttachmentsProps) {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;
  const returnedAttachments = attachments.filter((attachment) => getReviewStatus(attachment) === 'returned');
  return (
    <FileGrid isAtTop={isAtTop}>
      {attachments.map((attachment) =>
        isImage(attachment.mime) ? (
          <Touchable
            key={attachment.id}
            aria-label={attachment.fileName}
            onPress={() => openViewer(attachment)}
            onLongPress={onOpenMenu}
            style={getPhotoStyle(attachments.length)}
          >
            <MediaThumbnail media={attachment} style={StyleSheet.absoluteFill} />
          </Touchable>
        ) : (
          <FileLine key={attachment.id}>
            <FileRow isInset media={attachment} onLongPress={onOpenMenu} />
          </FileLine>
        ),
      )}
      {returnedAttachments.map(({ id, returnReason }) => (
        <View key={id} style={styles.returnReason}>
          <Badge tone="error" icon="error" label={t('documents.returnedWithReason', { reason: returnReason })} />
        </View>
      ))}
    </FileGrid>
  );
}

const styles = StyleSheet.create({ returnReason: { width: '100%', paddingHorizontal: spacing.xs } });
