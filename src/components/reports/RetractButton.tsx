import { useTranslation } from 'react-i18next';

import { useRetractReport } from '@/state/reports';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { HeaderButton } from '@/ui/Header';
import { useSheet } from '@/ui/useSheet';

export function RetractButton({ reportId, companyName }: { reportId: string; companyName: string }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const retractReport = useRetractReport(reportId);
  return (
    <>
      <HeaderButton
        icon="delete"
        label={t('reports.retract.action')}
        disabled={retractReport.isPending}
        onPress={sheet.open}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('reports.retract.title')}
        subtitle={t('reports.retract.message', { companyName })}
        confirmLabel={t('reports.retract.confirm')}
        isDestructive
        onConfirm={() => retractReport.mutate()}
      />
    </>
  );
}
