import { useTranslation } from 'react-i18next';

import type { StaffResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { useSession } from '@/state/session';
import { useDeactivateStaff } from '@/state/staffMembers';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Icon } from '@/ui/Icon';
import { StatusRow, type StatusRowProps } from '@/ui/StatusRow';
import { useSheet } from '@/ui/useSheet';

import { UserAvatar } from '../common/UserAvatar';
import { ContactSheet } from './ContactSheet';

interface StaffRowProps extends Pick<StatusRowProps, 'onPress' | 'disabled' | 'trailing' | 'badge'> {
  member: StaffResponse;
}

export function StaffRow({ member, ...rowProps }: StaffRowProps) {
  const { t } = useTranslation();
  return (
    <StatusRow
      {...rowProps}
      leading={<UserAvatar user={member} role={member.staffRole} />}
      title={member.displayName}
      subtitle={joinParts(
        t(`common.roles.${member.staffRole}`),
        t('members.staff.clients', { count: member.companyCount }),
      )}
    />
  );
}

/** Opens the member's contacts and deactivation. */
export function EditableStaffRow({ member }: { member: StaffResponse }) {
  const { t } = useTranslation();
  const isSelf = useSession().user.id === member.id;
  const contactSheet = useSheet();
  const confirmSheet = useSheet();
  const { mutate: deactivateStaff, isPending } = useDeactivateStaff(member.id);
  const label = t('members.staff.deactivate');
  return (
    <>
      <StaffRow member={member} trailing={<Icon name="more" />} disabled={isPending} onPress={contactSheet.open} />
      <ContactSheet
        sheet={contactSheet}
        user={member}
        subtitle={t(`members.roles.${member.staffRole}`)}
        actions={[!isSelf && { icon: 'suspend', title: label, isDestructive: true, onPress: confirmSheet.open }]}
      />
      <ConfirmSheet
        sheet={confirmSheet}
        title={t('members.staff.deactivateTitle')}
        subtitle={t('members.staff.deactivateHint', { name: member.displayName })}
        confirmLabel={label}
        isDestructive
        onConfirm={deactivateStaff}
      />
    </>
  );
}
