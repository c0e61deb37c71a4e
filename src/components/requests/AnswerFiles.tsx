import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileSourceSheet } from '@/components/files/FileSourceSheet';
import { Thumbnail } from '@/components/files/MediaThumbnail';
import { RemoveFileButton } from '@/components/files/RemoveFileButton';
import { useFilePicker } from '@/components/files/useFilePicker';
import { type FileSource, isImage, type LocalFile, MAX_FILE_COUNT } from '@/domain/files';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

interface AnswerFilesProps {
  screenPath: string;
  files: LocalFile[];
  /** The picker that opens on mount. */
  initialSource: FileSource | undefined;
  onChange: (files: LocalFile[]) => void;
}

/** The pages of an answer, with the buttons that add more. */
export function AnswerFiles({ screenPath, files, initialSource, onChange }: AnswerFilesProps) {
  const { t } = useTranslation();
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - files.length,
    recoveryTarget: { path: screenPath, files },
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
              isRemovable={!picker.isPreparing}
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

interface FileTileProps {
  file: LocalFile;
  label: string;
  isRemovable: boolean;
  onRemove: () => void;
}

function FileTile({ file, label, isRemovable, onRemove }: FileTileProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <View>
        <Thumbnail uri={file.uri} mime={file.mime} style={styles.thumbnail} />
        <RemoveFileButton label={`${t('common.delete')}: ${label}`} disabled={!isRemovable} onPress={onRemove} />
      </View>
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.3%', gap: spacing.xs, padding: spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 3 / 4 },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cameraSource: { width: '100%' },
  source: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
});
