import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack, Screen } from '@/components/common/Screen';
import { StaffList } from '@/components/members/StaffList';
import { StaffRow } from '@/components/members/StaffRow';
import { findRoleHolder } from '@/domain/memberships';
import type { StaffRole } from '@/generated';
import { joinParts } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useCreateMembership, useMemberships } from '@/state/memberships';
import { Badge } from '@/ui/Badge';
import { showError } from '@/ui/feedback';

export default function AssignRoleScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { role, substitute } = useLocalSearchParams<{ role: StaffRole; substitute?: string }>();
  const isSubstitute = substitute === 'true';
  const holderId = findRoleHolder(useMemberships(company.id).data ?? [], role)?.userId;
  const { mutate: createMembership, isPending } = useCreateMembership(company.id);

  return (
    <Screen
      title={joinParts(t(`members.roles.${role}`), isSubstitute && t('members.team.substitute'))}
      subtitle={company.name}
    >
      <StaffList
        renderItem={(member) =>
          member.id === holderId ? (
            <StaffRow member={member} badge={<Badge tone="success" label={t('members.team.current')} />} />
          ) : (
            <StaffRow
              member={member}
              disabled={isPending}
              onPress={() =>
                createMembership({ userId: member.id, role, isSubstitute }, { onSuccess: goBack, onError: showError })
              }
            />
          )
        }
      />
    </Screen>
  );
}
