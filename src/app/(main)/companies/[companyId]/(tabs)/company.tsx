import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CompanyTabScreen } from '@/components/common/CompanyTabScreen';
import { LinkRow } from '@/components/common/LinkRow';
import { AccountingMenu, AccountMenu, CompanyMenu } from '@/components/company/CompanyMenu';
import { formatInnAndRole } from '@/components/company/CompanyRow';
import { PlanCard } from '@/components/company/PlanCard';
import { TeamCard } from '@/components/members/TeamCard';
import { hasPermission } from '@/domain/permissions';
import { buildCompanyKey, useCurrentCompany } from '@/state/companies';
import { Avatar } from '@/ui/Avatar';
import { Banner } from '@/ui/Banner';
import { RowCard } from '@/ui/Card';
import { HeaderButton } from '@/ui/Header';
import { ScrollContent } from '@/ui/ScrollContent';

export default function CompanyScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const company = useCurrentCompany();
  const isClient = !hasPermission(company, 'team');

  return (
    <CompanyTabScreen
      isLarge={false}
      title={company.name}
      subtitle={formatInnAndRole(company)}
      leading={isClient && <Avatar name={company.name} tone="header" />}
      actions={
        isClient && (
          <HeaderButton icon="swap" label={t('company.picker.title')} onPress={() => router.push('/companies')} />
        )
      }
    >
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: buildCompanyKey(company.id) })}>
        {isClient && company.state === 'suspended' && (
          <Banner tone="warning" text={t('common.errors.company_suspended')} />
        )}
        {hasPermission(company, 'manager') && (
          <RowCard>
            <LinkRow
              icon="settings"
              title={t('company.manage.title')}
              subtitle={t(`company.states.${company.state}`)}
              href={`/companies/${company.id}/manage`}
            />
          </RowCard>
        )}
        <PlanCard>
          <Banner
            tone="success"
            icon="guarantee"
            text={t('company.guarantee', { amountKopecks: company.guaranteeKopecks })}
          />
        </PlanCard>
        <TeamCard />
        <AccountingMenu />
        <CompanyMenu />
        {isClient && <AccountMenu />}
      </ScrollContent>
    </CompanyTabScreen>
  );
}
