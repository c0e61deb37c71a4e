import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LinkRow } from '@/components/common/LinkRow';
import { Screen } from '@/components/common/Screen';
import { AccountMenu } from '@/components/company/CompanyMenu';
import { PlanCard } from '@/components/company/PlanCard';
import { formatPrimaryIdentifier } from '@/domain/identifiers';
import { getChatPath } from '@/domain/paths';
import { hasPermission } from '@/domain/permissions';
import { useCompany, useCurrentCompany } from '@/state/companies';
import { useProfile } from '@/state/profile';
import { Avatar } from '@/ui/Avatar';
import { Card, RowCard } from '@/ui/Card';
import { IconBox } from '@/ui/IconBox';
import { ScrollContent } from '@/ui/ScrollContent';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

export default function PendingScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const company = useCurrentCompany();
  const { refetch } = useCompany(company.id);

  if (company.state !== 'pending' || profile.staff) return <Redirect href={getChatPath(company.id)} />;
  return (
    <Screen
      hasBack={false}
      title={company.name}
      subtitle={t('company.inn', { inn: company.inn })}
      leading={<Avatar name={company.name} tone="header" />}
    >
      <ScrollContent onRefresh={refetch}>
        <Card style={styles.status}>
          <IconBox icon="clock" tone="violet" size={72} />
          <Text role="heading" variant="sheetTitle" align="center">
            {t('company.pending.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('company.pending.hint')}
          </Text>
          <Text variant="row" align="center">
            {formatPrimaryIdentifier(profile)}
          </Text>
        </Card>
        <RowCard>
          {hasPermission(company, 'owner') && (
            <LinkRow icon="edit" title={t('company.pending.correct')} href={`/companies/${company.id}/application`} />
          )}
          <LinkRow icon="knowledge" title={t('profile.knowledge')} href="/knowledge" />
        </RowCard>
        <PlanCard>
          <Text variant="caption" color="textSecondary">
            {t('company.pending.feeHint')}
          </Text>
        </PlanCard>
        <AccountMenu />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl } });
