import type { MembershipResponse } from '@/generated';
import { i18n } from '@/i18n';
import { joinParts } from '@/i18n/format';

/** "Tax accountant · Substitute" */
export function formatMemberRole({ role, isSubstitute }: MembershipResponse): string {
  return joinParts(i18n.t(`members.roles.${role}`), isSubstitute && i18n.t('members.team.substitute'));
}

/** The role, and on a second line what it covers. */
export function describeMemberRole(member: MembershipResponse): string {
  return `${formatMemberRole(member)}\n${i18n.t(`members.duties.${member.role}`)}`;
}
