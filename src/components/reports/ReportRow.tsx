import { MediaThumbnail } from '@/components/files/MediaThumbnail';
import type { ReportResponse } from '@/generated';
import { formatMoment, joinParts } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { Row } from '@/ui/Row';

import { AuthorityBadge } from './AuthorityBadge';
import { useOpenReport } from './useOpenReport';

export function ReportRow({ report }: { report: ReportResponse }) {
  const openReport = useOpenReport(report);
  return (
    <Row
      leading={report.media && <MediaThumbnail media={report.media} />}
      title={report.title}
      subtitle={joinParts(formatMoment(report.filedAt, 'D MMM'), formatReportPeriod(report.period))}
      trailing={<AuthorityBadge authority={report.authority} />}
      onPress={openReport}
    />
  );
}
