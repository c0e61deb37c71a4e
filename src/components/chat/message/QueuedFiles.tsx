import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileLabel } from '@/components/files/FileRow';
import { Thumbnail } from '@/components/files/MediaThumbnail';
import type { QueuedFile } from '@/domain/chat/outbox';
import { isImage } from '@/domain/files';
import { formatFileSize } from '@/i18n/format';
import { useUploadProgress } from '@/state/chat/hooks';
import { useOutboxFileUri } from '@/state/files';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

import { FileGrid, FileLine, getPhotoStyle } from './FileGrid';

export function QueuedFiles({ files, isAtTop }: { files: QueuedFile[]; isAtTop: boolean }) {
  if (files.length === 0) return null;
  return (
    <FileGrid isAtTop={isAtTop}>
      {files.map((file) =>
        isImage(file.mime) ? (
          <QueuedPhoto key={file.storedName} file={file} fileCount={files.length} />
        ) : (
          <QueuedDocument key={file.storedName} file={file} />
        ),
      )}
    </FileGrid>
  );
}

function QueuedPhoto({ file, fileCount }: { file: QueuedFile; fileCount: number }) {
  const uri = useOutboxFileUri(file);
  return (
    <View style={getPhotoStyle(fileCount)}>
      <View accessible role="img" aria-label={file.name} style={StyleSheet.absoluteFill}>
        <Thumbnail uri={uri} mime={file.mime} style={StyleSheet.absoluteFill} />
      </View>
      <UploadProgress file={file} />
    </View>
  );
}

function QueuedDocument({ file }: { file: QueuedFile }) {
  const colors = useColors();
  return (
    <FileLine>
      <View style={[styles.document, { backgroundColor: colors.inset }]}>
        <View>
          <Thumbnail uri={undefined} mime={file.mime} />
          <UploadProgress file={file} />
        </View>
        <FileLabel title={file.name} caption={formatFileSize(file.sizeBytes)} />
      </View>
    </FileLine>
  );
}

function UploadProgress({ file }: { file: QueuedFile }) {
  const { t } = useTranslation();
  const colors = useColors();
  const fraction = useUploadProgress(file);
  if (fraction === undefined) return null;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('chat.uploading', { name: file.name })}
      aria-valuenow={percent}
      style={[StyleSheet.absoluteFill, styles.progress, { backgroundColor: colors.backdrop }]}
    >
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.1}>{`${percent}%`}</Text>
      <View style={[styles.progressBar, { width: `${percent}%`, backgroundColor: colors.onPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  progress: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.badge, overflow: 'hidden' },
  progressBar: { position: 'absolute', left: 0, bottom: 0, height: spacing.xs },
});
