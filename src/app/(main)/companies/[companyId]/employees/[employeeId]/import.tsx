import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/common/Screen';
import { EmployeeLoader, type EmployeeProps } from '@/components/employees/EmployeeLoader';
import { ImportPreview } from '@/components/employees/ImportPreview';
import { FileSourceSheet } from '@/components/files/FileSourceSheet';
import { useFilePicker } from '@/components/files/useFilePicker';
import { getErrorText } from '@/i18n/errors';
import { useImportEntries } from '@/state/payroll/entries';
import { useShareDownload } from '@/state/sharing';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { ScreenNotice } from '@/ui/ScreenNotice';
import { ListSkeleton } from '@/ui/ScreenSkeletons';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export default function ImportScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('employees.import.title')} skeleton={<ListSkeleton />} Content={WorkbookImport} />;
}

function WorkbookImport({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const preview = useImportEntries(employee.id, { isPreview: true });
  const saving = useImportEntries(employee.id, { isPreview: false });
  const picker = useFilePicker({ accept: 'any', maxCount: 1, onPick: ([file]) => file && preview.mutate(file) });
  const template = useShareDownload();
  const rowCount = preview.data?.rows.length ?? 0;

  const templateAction = {
    variant: 'plain',
    icon: 'download',
    label: t('employees.import.template'),
    isLoading: template.isPending,
    onPress: () =>
      template.mutate({
        path: `/companies/${employee.companyId}/payroll-import-template`,
        fileName: t('employees.import.templateName'),
        mime: XLSX_MIME,
      }),
  } as const;

  return (
    <Screen title={t('employees.import.title')} subtitle={employee.fullName}>
      {preview.isIdle && (
        <ScreenNotice
          icon="upload"
          title={t('employees.import.startTitle')}
          hint={t('employees.import.startHint')}
          action={templateAction}
        />
      )}
      {preview.isPending && <ListSkeleton />}
      {preview.isError && (
        <ScreenNotice
          icon="error"
          tone="error"
          title={t('employees.import.failed')}
          hint={getErrorText(preview.error)}
          action={templateAction}
        />
      )}
      {preview.isSuccess && <ImportPreview result={preview.data} />}
      <ActionBar>
        {preview.isSuccess && rowCount > 0 && (
          <Button
            label={t('employees.import.confirm', { count: rowCount })}
            isLoading={saving.isPending}
            onPress={() => saving.mutate(preview.variables, { onSuccess: goBack })}
          />
        )}
        <Button
          variant={rowCount > 0 ? 'plain' : 'primary'}
          label={t(preview.isIdle ? 'employees.import.choose' : 'employees.import.chooseAnother')}
          disabled={picker.isPreparing || preview.isPending || saving.isPending}
          onPress={picker.open}
        />
      </ActionBar>
      <FileSourceSheet picker={picker} />
    </Screen>
  );
}
