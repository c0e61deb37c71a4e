import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/files/MediaThumbnail';
import { RemoveFileButton } from '@/components/files/RemoveFileButton';
import { isImage, type LocalFile } from '@/domain/files';
import { formatFileSize } from '@/i18n/format';
import { Icon } from '@/ui/Icon';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { radius, spacing, useColors } from '@/ui/theme';

const TILE_SIZE = 76;

interface DraftFilesProps {
  files: LocalFile[];
  isPreparing: boolean;
  onChange: (files: LocalFile[]) => void;
}

export function DraftFiles({ files, isPreparing, onChange }: DraftFilesProps) {
  const { t } = useTranslation();
  if (files.length === 0 && !isPreparing) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {files.map((file, index) => (
        <DraftFile key={index} file={file} onRemove={() => onChange(files.filter((other) => other !== file))} />
      ))}
      {isPreparing && <Spinner aria-label={t('common.loading')} style={styles.photo} />}
    </ScrollView>
  );
}

function DraftFile({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View>
      {isImage(file.mime) ? (
        <Thumbnail uri={file.uri} mime={file.mime} style={styles.photo} />
      ) : (
        <View style={[styles.document, { backgroundColor: colors.inset }]}>
          <View style={styles.size}>
            <Icon name="document" size={18} color="info" isFilled />
            <Text variant="caption" color="textSecondary">
              {formatFileSize(file.sizeBytes)}
            </Text>
          </View>
          <Text variant="badge" numberOfLines={2}>
            {file.name}
          </Text>
        </View>
      )}
      <RemoveFileButton label={t('chat.composer.removeFile', { name: file.name })} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.md },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control },
  document: {
    width: TILE_SIZE * 2,
    minHeight: TILE_SIZE,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  size: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
