import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileSourceSheet } from '@/components/files/FileSourceSheet';
import { Thumbnail } from '@/components/files/MediaThumbnail';
import { useFilePicker } from '@/components/files/useFilePicker';
import { type FileSource, isImage, type LocalFile, MAX_FILE_COUNT } from '@/domain/files';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MIN_TARGET_SIZE, radius, spacing, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface AnswerFilesProps {
  files: LocalFile[];
  /** The picker that opens on mount. */
  initialSource: FileSource | undefined;
  onChange: (files: LocalFile[]) => void;
}

/** The pages of an answer, with the buttons that add more. */
export function AnswerFiles({ files, initialSource, onChange }: AnswerFilesProps) {
  const { t } = useTranslation();
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - files.length,
    onPick: (pickedFiles) => onChange([...files, ...pickedFiles]),
  });
  const openInitialPicker = useEffectEvent(() => initialSource && picker.pickFrom(initialSource));
  useEffect(() => void openInitialPicker(), []);
  const photos = files.filter((file) => isImage(file.mime));

  return (
    <>
      {files.length === 0 ? (
        <Text color="textSecondary">{t('requests.answer.hint')}</Text>
      ) : (
        <View style={styles.grid}>
          {files.map((file) => (
            <FileTile
              key={file.uri}
              file={file}
              label={
                photos.includes(file) ? t('requests.answer.page', { number: photos.indexOf(file) + 1 }) : file.name
              }
              onRemove={() => onChange(files.filter((other) => other !== file))}
            />
          ))}
        </View>
      )}
      <View style={styles.sources}>
        <Button
          variant="secondary"
          icon="camera"
          label={t(photos.length === 0 ? 'requests.takePhoto' : 'requests.answer.addPage')}
          isLoading={picker.isPreparing}
          onPress={() => picker.pickFrom('camera')}
          style={styles.cameraSource}
        />
        {(['gallery', 'files'] as const).map((source) => (
          <Button
            key={source}
            variant="secondary"
            icon={source === 'gallery' ? 'gallery' : 'document'}
            label={t(`files.sources.${source}`)}
            disabled={picker.isPreparing}
            onPress={() => picker.pickFrom(source)}
            style={styles.source}
          />
        ))}
        <FileSourceSheet picker={picker} />
      </View>
    </>
  );
}

function FileTile({ file, label, onRemove }: { file: LocalFile; label: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.tile}>
      <Thumbnail uri={file.uri} mime={file.mime} style={styles.thumbnail} />
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {label}
      </Text>
      <Touchable aria-label={`${t('common.delete')}: ${label}`} onPress={onRemove} style={styles.removeTarget}>
        <View style={[styles.removeIcon, { backgroundColor: colors.backdrop }]}>
          <Icon name="close" size={18} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.3%', gap: spacing.xs, padding: spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 3 / 4 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  removeIcon: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cameraSource: { width: '100%' },
  source: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
});
