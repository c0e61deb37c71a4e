import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findRoleHolder, TEAM_ROLES } from '@/domain/memberships';
import type { MembershipResponse, StaffRole } from '@/generated';
import { useCurrentCompany } from '@/state/companies';
import { ActionSheet } from '@/ui/ActionSheet';
import { Avatar } from '@/ui/Avatar';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { useSheet } from '@/ui/useSheet';

import { LinkRow } from '../common/LinkRow';
import { ROLE_TONES } from '../common/roleTones';
import { MemberRow } from './MemberRow';

const getAssignmentPath = (companyId: string, role: StaffRole) => `/companies/${companyId}/manage/assign?role=${role}`;

export function TeamEditor({ memberships }: { memberships: MembershipResponse[] }) {
  const { t } = useTranslation();
  const substitutes = memberships.filter((member) => member.isSubstitute);
  return (
    <RowCard title={t('members.team.title')}>
      {TEAM_ROLES.map((role) => (
        <RoleRow key={role} role={role} holder={findRoleHolder(memberships, role)} />
      ))}
      {substitutes.map((member) => (
        <MemberRow key={member.id} member={member} isRemovable />
      ))}
      <AddSubstituteRow />
    </RowCard>
  );
}

function RoleRow({ role, holder }: { role: StaffRole; holder: MembershipResponse | undefined }) {
  const { t } = useTranslation();
  const path = getAssignmentPath(useCurrentCompany().id, role);
  if (holder) {
    return (
      <MemberRow
        member={holder}
        action={{ icon: 'swap', title: t('members.team.replace'), onPress: () => router.push(path) }}
      />
    );
  }
  return (
    <LinkRow
      leading={<Avatar name="" tone={ROLE_TONES[role]} />}
      title={t(`members.roles.${role}`)}
      subtitle={t('members.team.vacant')}
      subtitleColor="warning"
      href={path}
    />
  );
}

function AddSubstituteRow() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const sheet = useSheet();
  const actions = TEAM_ROLES.map((role) => ({
    title: t(`members.roles.${role}`),
    onPress: () => router.push(`${getAssignmentPath(company.id, role)}&substitute=true`),
  }));
  return (
    <>
      <Row icon="addPerson" title={t('members.team.addSubstitute')} onPress={sheet.open} />
      <ActionSheet sheet={sheet} title={t('members.team.substituteFor')} actions={actions} />
    </>
  );
}
