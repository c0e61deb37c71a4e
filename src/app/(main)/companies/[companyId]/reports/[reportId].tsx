import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { FilePreview } from '@/components/files/FilePreview';
import { FileSpinner } from '@/components/files/FileSpinner';
import { ShareButton } from '@/components/files/ShareButton';
import { RetractButton } from '@/components/reports/RetractButton';
import { hasPermission } from '@/domain/permissions';
import type { ReportResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { useCurrentCompany } from '@/state/companies';
import { useReport } from '@/state/reports';
import { Banner } from '@/ui/Banner';
import { ScreenNotice } from '@/ui/ScreenNotice';

export default function ReportScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const reportQuery = useReport(company.id, reportId);
  const report = getVisibleData(reportQuery);
  const actions = report?.media && (
    <>
      {hasPermission(company, 'team') && <RetractButton reportId={reportId} companyName={company.name} />}
      <ShareButton media={report.media} />
    </>
  );

  return (
    <Screen
      title={report?.title ?? t('reports.title')}
      subtitle={joinParts(report && formatReportPeriod(report.period), company.name)}
      actions={actions}
    >
      <QueryView query={reportQuery} skeleton={<FileSpinner />}>
        {(loadedReport) => <ReportContent report={loadedReport} />}
      </QueryView>
    </Screen>
  );
}

function ReportContent({ report: { media, filedAt, authority } }: { report: ReportResponse }) {
  const { t } = useTranslation();
  if (!media) {
    return (
      <ScreenNotice
        icon="report"
        tone="neutral"
        title={t('reports.retractedTitle')}
        hint={t('reports.retractedHint')}
      />
    );
  }
  return (
    <>
      <Banner
        isFullWidth
        tone="success"
        text={joinParts(t('reports.filedOn', { filedAt }), t(`reports.authorities.${authority}`))}
      />
      <FilePreview media={media} />
    </>
  );
}
