import { useTranslation } from 'react-i18next';

import type { ExportSummary } from '@/generated';
import { formatInteger } from '@/i18n/format';
import { Banner } from '@/ui/Banner';
import { RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { Row } from '@/ui/Row';

export function ExportContents({ summary: { documentCount, reportCount } }: { summary: ExportSummary }) {
  const { t } = useTranslation();
  if (documentCount + reportCount === 0) return <Banner text={t('archiveExport.empty')} />;
  return (
    <RowCard title={t('archiveExport.contents')}>
      <Row
        leading={<IconBox icon="documents" />}
        title={t('archiveExport.documents')}
        subtitle={t('archiveExport.documentsHint')}
        value={formatInteger(documentCount)}
      />
      <Row
        leading={<IconBox icon="report" tone="success" />}
        title={t('archiveExport.reports')}
        subtitle={t('archiveExport.reportsHint')}
        value={formatInteger(reportCount)}
      />
      <Row
        leading={<IconBox icon="notes" tone="violet" />}
        title={t('archiveExport.index')}
        subtitle={t('archiveExport.indexHint')}
      />
    </RowCard>
  );
}
