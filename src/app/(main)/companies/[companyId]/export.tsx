import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/common/PermissionGate';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ExportBar } from '@/components/export/ExportBar';
import { ExportContents } from '@/components/export/ExportContents';
import { ExportPeriodCard } from '@/components/export/ExportPeriodCard';
import { getToday } from '@/domain/dates';
import { getCalendarPeriod } from '@/domain/periods';
import { useExportSummary } from '@/state/archiveExport';
import { useCurrentCompany } from '@/state/companies';
import { CardSkeleton } from '@/ui/ScreenSkeletons';
import { ScrollContent } from '@/ui/ScrollContent';

export default function ExportScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const today = getToday(company.timeZone);
  const form = useForm({ defaultValues: getCalendarPeriod(today, 'month', -1) });
  const [dateFrom, dateTo] = useWatch({ control: form.control, name: ['dateFrom', 'dateTo'] });
  const period = { dateFrom, dateTo };
  const summaryQuery = useExportSummary(company.id, period);

  return (
    <PermissionGate permission="confidential">
      <Screen title={t('archiveExport.title')} subtitle={company.name} offlineText={t('archiveExport.offline')}>
        <ScrollContent>
          <ExportPeriodCard form={form} period={period} today={today} />
          {dateFrom <= dateTo && (
            <QueryView query={summaryQuery} skeleton={<CardSkeleton />}>
              {(summary) => <ExportContents summary={summary} />}
            </QueryView>
          )}
        </ScrollContent>
        <ExportBar period={period} sizeBytes={summaryQuery.data?.sizeBytes ?? 0} />
      </Screen>
    </PermissionGate>
  );
}
