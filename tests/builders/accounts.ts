import type { CompanyListItem, MembershipResponse, Permission, Role, UserResponse } from '@/generated';

export const COMPANY_ID = 'company-1';
export const COMPANY_PATH = `/companies/${COMPANY_ID}`;

const TEAM_PERMISSIONS: Permission[] = ['member', 'confidential', 'team'];
const PERMISSIONS: Record<Role, Permission[]> = {
  owner: ['member', 'confidential', 'owner'],
  employee: ['member'],
  primary: TEAM_PERMISSIONS,
  payroll: TEAM_PERMISSIONS,
  tax: TEAM_PERMISSIONS,
  manager: [...TEAM_PERMISSIONS, 'manager'],
};
const NAMES: Record<Role, string> = {
  owner: 'Pavel Gromov',
  employee: 'Anna Belova',
  primary: 'Marina Orlova',
  payroll: 'Elena Petrova',
  tax: 'Igor Sokolov',
  manager: 'Olga Kim',
};

export function buildUser(role: Role = 'owner', overrides: Partial<UserResponse> = {}): UserResponse {
  const staffRole = role === 'owner' || role === 'employee' ? null : role;
  return {
    id: `user-${role}`,
    displayName: NAMES[role],
    photoMediaId: null,
    authId: '+79000000001',
    phone: '+79000000001',
    email: null,
    language: 'en',
    staff: staffRole !== null,
    staffRole,
    ...overrides,
  };
}

export function buildMembership(role: Role, overrides: Partial<MembershipResponse> = {}): MembershipResponse {
  const user = buildUser(role);
  return {
    id: `membership-${role}`,
    companyId: COMPANY_ID,
    userId: user.id,
    user,
    role,
    isSubstitute: false,
    isInvited: false,
    ...overrides,
  };
}

/** Builds the company as a user with `role` sees it. */
export function buildCompany(role: Role = 'owner', overrides: Partial<CompanyListItem> = {}): CompanyListItem {
  return {
    id: COMPANY_ID,
    name: 'Zerno Coffee',
    legalForm: 'llc',
    inn: '7801234564',
    industry: 'catering',
    employeeCount: 0,
    monthlyOps: 50,
    state: 'active',
    guaranteeKopecks: 100_000_000,
    timeZone: 'Europe/Moscow',
    kpp: null,
    oktmo: null,
    directorName: null,
    taxRegime: null,
    bankName: null,
    bankBik: null,
    bankAccount: null,
    bankCorrespondentAccount: null,
    createdAt: '2026-01-12T09:00:00Z',
    role,
    permissions: PERMISSIONS[role],
    monthlyFeeKopecks: null,
    feeOverrideKopecks: null,
    feeLines: [],
    unreadCount: 0,
    openTaskCount: 0,
    waitingSince: null,
    hasOpenDemand: false,
    lastMessage: null,
    ...overrides,
  };
}
