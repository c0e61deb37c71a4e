import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileRow } from '@/components/files/FileRow';
import type { ReportResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { formatReportPeriod } from '@/i18n/reportPeriods';
import { Badge } from '@/ui/Badge';
import { CardHeading } from '@/ui/CardHeading';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { useOpenReport } from './useOpenReport';

export function ReportCard({ report }: { report: ReportResponse }) {
  const { t } = useTranslation();
  const openReport = useOpenReport(report);

  if (!report.media) {
    return (
      <View style={{ gap: spacing.xxs }}>
        <CardHeading title={report.title} badge={<Badge label={t('reports.retracted')} />} />
        <Text variant="caption" color="textSecondary">
          {t('reports.retractedHint')}
        </Text>
      </View>
    );
  }
  return (
    <View style={{ gap: spacing.sm }}>
      <Touchable onPress={openReport} style={{ gap: spacing.xs }}>
        <CardHeading title={report.title} badge={<Badge tone="success" icon="check" label={t('reports.filed')} />} />
        <Text variant="caption" color="textSecondary">
          {joinParts(formatReportPeriod(report.period), t(`reports.authorities.${report.authority}`))}
        </Text>
      </Touchable>
      <FileRow isInset media={report.media} />
    </View>
  );
}
