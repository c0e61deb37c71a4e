import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/common/PermissionGate';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { EditableUserRow } from '@/components/members/EditableUserRow';
import { MemberRow } from '@/components/members/MemberRow';
import { CLIENT_ROLES, isLastOwner, listClientMembers } from '@/domain/memberships';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useMemberships } from '@/state/memberships';
import { ActionBar } from '@/ui/ActionBar';
import { Button } from '@/ui/Button';
import { RowCard } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { ScrollContent } from '@/ui/ScrollContent';

export default function UsersScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const membershipsQuery = useMemberships(company.id);
  const isOwner = hasPermission(company, 'owner');

  return (
    <PermissionGate permission="confidential">
      <Screen title={t('members.users.title')} subtitle={company.name}>
        <QueryView query={membershipsQuery}>
          {(memberships) => (
            <ScrollContent onRefresh={membershipsQuery.refetch}>
              <RowCard>
                {listClientMembers(memberships).map((member) =>
                  isOwner && !isLastOwner(memberships, member) ? (
                    <EditableUserRow key={member.id} member={member} />
                  ) : (
                    <MemberRow key={member.id} member={member} />
                  ),
                )}
              </RowCard>
              <RowCard title={t('members.users.rights')}>
                {CLIENT_ROLES.map((role) => (
                  <Row key={role} title={t(`members.roles.${role}`)} subtitle={t(`members.duties.${role}`)} />
                ))}
              </RowCard>
            </ScrollContent>
          )}
        </QueryView>
        {isOwner && (
          <ActionBar>
            <Button
              icon="addPerson"
              label={t('members.users.invite')}
              onPress={() => router.push(`/companies/${company.id}/users/invite`)}
            />
          </ActionBar>
        )}
      </Screen>
    </PermissionGate>
  );
}
