import type { CompanyResponse, Permission } from '@/generated';

export function hasPermission(company: CompanyResponse, permission: Permission): boolean {
  return company.permissions.includes(permission);
}
