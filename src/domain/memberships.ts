import type { MembershipResponse, Role, StaffRole } from '@/generated';

export const CLIENT_ROLES = ['employee', 'owner'] as const satisfies Role[];
export const TEAM_ROLES = ['manager', 'primary', 'payroll', 'tax'] as const satisfies StaffRole[];

export function listClientMembers(memberships: MembershipResponse[]): MembershipResponse[] {
  return memberships.filter(({ role }) => role === 'owner' || role === 'employee');
}

/** Returns the holders of the team's roles in a fixed order, followed by their substitutes. */
export function listTeamMembers(memberships: MembershipResponse[]): MembershipResponse[] {
  const team = TEAM_ROLES.flatMap((role) => memberships.filter((member) => member.role === role));
  return [...team.filter((member) => !member.isSubstitute), ...team.filter((member) => member.isSubstitute)];
}

export function findRoleHolder(memberships: MembershipResponse[], role: Role): MembershipResponse | undefined {
  return memberships.find((member) => member.role === role && !member.isSubstitute);
}

export function isTeamComplete(memberships: MembershipResponse[]): boolean {
  return TEAM_ROLES.every((role) => findRoleHolder(memberships, role));
}

export function isLastOwner(memberships: MembershipResponse[], member: MembershipResponse): boolean {
  return member.role === 'owner' && memberships.filter(({ role }) => role === 'owner').length === 1;
}
