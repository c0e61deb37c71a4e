import { useTranslation } from 'react-i18next';

import { listClientMembers } from '@/domain/memberships';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useOpenDemandCount } from '@/state/demands';
import { useMemberships } from '@/state/memberships';
import { useAllEmployees } from '@/state/payroll/employees';
import { RowCard } from '@/ui/Card';

import { LinkRow } from '../common/LinkRow';
import { IntegrationsBadge } from '../integrations/IntegrationsBadge';
import { SignOutRow } from '../profile/SignOutRow';

export function AccountingMenu() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const path = `/companies/${company.id}`;
  const isConfidentialVisible = hasPermission(company, 'confidential');
  const openDemandCount = useOpenDemandCount(company);
  return (
    <RowCard title={t('company.menu.accounting')}>
      {isConfidentialVisible && <EmployeesRow href={`${path}/employees`} />}
      <LinkRow icon="task" title={t('company.menu.tasks')} href={`${path}/tasks`} />
      {isConfidentialVisible && (
        <LinkRow
          icon="demand"
          title={t('company.menu.demands')}
          value={openDemandCount || undefined}
          href={`${path}/demands`}
        />
      )}
      {isConfidentialVisible && (
        <LinkRow icon="statement" title={t('company.menu.statements')} href={`${path}/statements`} />
      )}
      {hasPermission(company, 'team') && (
        <LinkRow icon="notes" title={t('company.menu.notes')} href={`${path}/notes`} />
      )}
    </RowCard>
  );
}

function EmployeesRow({ href }: { href: string }) {
  const { t } = useTranslation();
  const { data: employees } = useAllEmployees();
  return <LinkRow icon="people" title={t('company.menu.employees')} value={employees?.length} href={href} />;
}

export function CompanyMenu() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { data: memberships } = useMemberships(company.id);
  const path = `/companies/${company.id}`;
  const detailsRow = <LinkRow icon="company" title={t('company.details.title')} href={`${path}/details`} />;

  if (!hasPermission(company, 'confidential')) return <RowCard>{detailsRow}</RowCard>;
  return (
    <RowCard title={t('company.menu.company')}>
      {detailsRow}
      <LinkRow
        icon="integration"
        title={t('company.menu.integrations')}
        badge={<IntegrationsBadge />}
        href={`${path}/integrations`}
      />
      <LinkRow
        icon="access"
        title={t('members.users.title')}
        value={memberships && listClientMembers(memberships).length}
        href={`${path}/users`}
      />
      <LinkRow icon="activity" title={t('company.menu.activity')} href={`${path}/activity`} />
      <LinkRow icon="download" title={t('company.menu.export')} href={`${path}/export`} />
    </RowCard>
  );
}

export function AccountMenu() {
  const { t } = useTranslation();
  return (
    <RowCard title={t('profile.account')}>
      <LinkRow icon="profile" title={t('profile.title')} href="/profile" />
      <LinkRow icon="notifications" title={t('profile.notifications')} href="/notifications/settings" />
      <LinkRow icon="swap" title={t('company.menu.switch')} href="/companies" />
      <SignOutRow />
    </RowCard>
  );
}
