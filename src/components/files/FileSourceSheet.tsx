import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { getErrorText } from '@/i18n/errors';
import { ActionSheet } from '@/ui/ActionSheet';
import { Button } from '@/ui/Button';
import { showError } from '@/ui/feedback';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';

import type { FilePickerController } from './useFilePicker';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'gallery' },
  { source: 'files', icon: 'document' },
] as const;

interface PickerProps {
  picker: FilePickerController;
}

/** The sheets of `useFilePicker`: the choice of a source, a denied permission and files that cannot be sent. */
export function FileSourceSheet({ picker, title }: PickerProps & { title?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <ActionSheet
        sheet={picker.sheets.source}
        title={title ?? t('files.attachTitle')}
        subtitle={picker.accept === 'documents' ? t('files.limits') : undefined}
        actions={SOURCES.map(({ source, icon }) => ({
          icon,
          title: t(`files.sources.${source}`),
          onPress: () => picker.pickFrom(source),
        }))}
      />
      <PermissionSheet picker={picker} />
      <RejectionSheet picker={picker} />
    </>
  );
}

function PermissionSheet({ picker }: PickerProps) {
  const { t } = useTranslation();
  const sheet = picker.sheets.permission;
  const source = picker.lastSource === 'gallery' ? 'gallery' : 'camera';
  return (
    <Sheet sheet={sheet} title={t(`files.denied.${source}Title`)} subtitle={t(`files.denied.${source}Text`)}>
      <Button label={t('files.chooseFile')} onPress={() => sheet.closeThen(() => picker.pickFrom('files'))} />
      <Button
        variant="secondary"
        label={t('files.denied.openSettings')}
        onPress={() => sheet.closeThen(() => Linking.openSettings().catch(showError))}
      />
    </Sheet>
  );
}

function RejectionSheet({ picker: { rejectedFiles, sheets } }: PickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet sheet={sheets.rejection} title={t(rejectedFiles.length > 1 ? 'files.filesRejected' : 'files.fileRejected')}>
      <View role="alert">
        {rejectedFiles.map(({ name, error }, index) => (
          <Row
            key={index}
            leading={<IconBox icon="error" tone="error" />}
            title={name}
            subtitle={getErrorText(error)}
            subtitleColor="error"
          />
        ))}
      </View>
      <Button label={t('files.dismiss')} onPress={sheets.rejection.close} />
    </Sheet>
  );
}
