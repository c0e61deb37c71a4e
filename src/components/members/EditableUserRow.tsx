import { useTranslation } from 'react-i18next';

import { getContactName } from '@/domain/identifiers';
import type { MembershipResponse } from '@/generated';
import { useChangeRole } from '@/state/memberships';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useSheet } from '@/ui/useSheet';

import { MemberRow } from './MemberRow';

/** A user with access, whom an owner can remove or move to the other client role. */
export function EditableUserRow({ member }: { member: MembershipResponse }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { mutate: changeRole } = useChangeRole(member);
  const otherRole = member.role === 'owner' ? 'employee' : 'owner';
  const label = t(`members.users.changeTo.${otherRole}`);
  return (
    <>
      <MemberRow member={member} isRemovable action={{ icon: 'access', title: label, onPress: sheet.open }} />
      <ConfirmSheet
        sheet={sheet}
        title={getContactName(member.user)}
        subtitle={t(`members.users.changeHints.${otherRole}`)}
        confirmLabel={label}
        onConfirm={() => changeRole(otherRole)}
      />
    </>
  );
}
