import { useTranslation } from 'react-i18next';

import { getContactName } from '@/domain/identifiers';
import type { MembershipResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { useDeleteMembership } from '@/state/memberships';
import { useSession } from '@/state/session';
import type { SheetAction } from '@/ui/ActionSheet';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useSheet } from '@/ui/useSheet';

import { UserAvatar } from '../common/UserAvatar';
import { ContactSheet } from './ContactSheet';
import { describeMemberRole, formatMemberRole } from './memberRoles';

interface MemberRowProps {
  member: MembershipResponse;
  /** Shown in the member's sheet, between the contacts and removal. */
  action?: SheetAction | false;
  isRemovable?: boolean;
}

export function MemberRow({ member, action = false, isRemovable = false }: MemberRowProps) {
  const { t } = useTranslation();
  const isSelf = useSession().user.id === member.userId;
  const contactSheet = useSheet();
  const removalSheet = useSheet();
  const { mutate: deleteMembership, isPending } = useDeleteMembership(member);
  const name = getContactName(member.user);

  return (
    <>
      <Row
        leading={<UserAvatar user={member.user} role={member.role} />}
        title={name}
        subtitle={joinParts(formatMemberRole(member), isSelf && t('members.you'))}
        trailing={<Icon name="more" />}
        disabled={isPending}
        onPress={contactSheet.open}
      >
        {member.isInvited && (
          <Text variant="caption" color="warning">
            {t('members.users.invited')}
          </Text>
        )}
      </Row>
      <ContactSheet
        sheet={contactSheet}
        user={member.user}
        subtitle={describeMemberRole(member)}
        actions={[
          action,
          isRemovable && {
            icon: 'delete',
            title: t('members.remove'),
            isDestructive: true,
            onPress: removalSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        sheet={removalSheet}
        title={t('members.removeTitle')}
        subtitle={isSelf ? t('members.removeSelfHint') : t('members.removeHint', { name })}
        confirmLabel={t('members.remove')}
        isDestructive
        onConfirm={deleteMembership}
      />
    </>
  );
}
