import { useTranslation } from 'react-i18next';

import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import type { ReportResponse } from '@/generated';
import { formatDayAndMonth, joinParts } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { StatusRow } from '@/ui/StatusRow';

import { AuthorityBadge } from './AuthorityBadge';
import { useOpenReport } from './useOpenReport';

export function ReportRow({ report }: { report: ReportResponse }) {
  const { t } = useTranslation();
  const openReport = useOpenReport(report);
  return (
    <StatusRow
      leading={report.media && <MediaThumbnail media={report.media} />}
      title={report.title}
      subtitle={joinParts(
        formatReportPeriod(report.period),
        t('reports.filedOnDay', { day: formatDayAndMonth(report.filedAt) }),
      )}
      badge={<AuthorityBadge authority={report.authority} />}
      onPress={openReport}
    />
  );
}
