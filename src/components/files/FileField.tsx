import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AcceptedFiles, LocalFile } from '@/domain/files';
import { i18n } from '@/i18n';
import { Button } from '@/ui/Button';
import { FieldFrame, type FieldProps } from '@/ui/form/FieldFrame';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';

import { describeFile } from './describeFile';
import { FileSourceSheet } from './FileSourceSheet';
import { Thumbnail } from './MediaThumbnail';
import { useFilePicker } from './useFilePicker';

export const optionalFileSchema = z.custom<LocalFile>().nullable();
export const fileSchema = optionalFileSchema.pipe(
  z.custom<LocalFile>((file) => file !== null, { error: () => i18n.t('files.required') }),
);

interface FileFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  accept?: AcceptedFiles;
  /** From 0 to 1 while the file uploads. */
  progress?: number | null;
}

/** Its value is a LocalFile, or null while empty. */
export function FileField<Values extends FieldValues, Output>(props: FileFieldProps<Values, Output>) {
  const { form, name, accept, progress = null, ...frameProps } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const picker = useFilePicker({ accept, maxCount: 1, onPick: ([pickedFile]) => onChange(pickedFile) });
  const file = value as LocalFile | null;
  const isUploading = progress !== null;

  return (
    <FieldFrame ref={ref} {...frameProps} error={fieldState.error?.message}>
      {file ? (
        <Row
          leading={<Thumbnail uri={file.uri} mime={file.mime} />}
          title={file.name}
          subtitle={isUploading ? t('files.uploading', { percent: Math.round(progress * 100) }) : describeFile(file)}
          subtitleColor={isUploading ? 'info' : undefined}
          trailing={
            <IconButton icon="close" label={t('files.remove')} disabled={isUploading} onPress={() => onChange(null)} />
          }
        />
      ) : (
        <Button
          variant="secondary"
          icon="attach"
          label={t('files.chooseFile')}
          isLoading={picker.isPreparing}
          onPress={picker.open}
        />
      )}
      <FileSourceSheet picker={picker} title={props.label} />
    </FieldFrame>
  );
}
