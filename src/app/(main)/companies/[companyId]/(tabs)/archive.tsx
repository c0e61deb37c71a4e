import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SentDocuments } from '@/components/archive/SentDocuments';
import { CompanyTabScreen } from '@/components/common/CompanyTabScreen';
import { FiledReports } from '@/components/reports/FiledReports';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { HeaderButton } from '@/ui/Header';
import { Segments } from '@/ui/Segments';
import { spacing } from '@/ui/theme';

const SEGMENTS = ['sent', 'reports'] as const;

export default function ArchiveScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const params = useLocalSearchParams<{ segment?: string }>();
  const hasReports = hasPermission(company, 'confidential');
  const segment = params.segment === 'reports' && hasReports ? 'reports' : 'sent';
  const openExport = () => router.push(`/companies/${company.id}/export`);

  return (
    <CompanyTabScreen
      title={t('common.tabs.archive')}
      actions={
        hasReports && <HeaderButton icon="download" label={t('documents.archive.export')} onPress={openExport} />
      }
    >
      {hasReports && (
        <View style={{ padding: spacing.md, paddingBottom: 0 }}>
          <Segments
            options={SEGMENTS.map((value) => ({ value, label: t(`documents.archive.${value}`) }))}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
        </View>
      )}
      {segment === 'sent' ? <SentDocuments /> : <FiledReports />}
    </CompanyTabScreen>
  );
}
