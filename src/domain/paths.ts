import type { CompanyResponse } from '@/generated';

export function getChatPath(companyId: string): string {
  return `/companies/${companyId}/chat`;
}

export function getMessagePath(companyId: string, messageId: string): string {
  return `${getChatPath(companyId)}?messageId=${messageId}`;
}

/** Returns the screen that a client starts on. */
export function getStartPath(companies: CompanyResponse[], lastCompanyId: string | null): string {
  if (companies.length === 0) return '/onboarding';
  const company = companies.length === 1 ? companies[0] : companies.find(({ id }) => id === lastCompanyId);
  return company ? getChatPath(company.id) : '/companies';
}
