import type { CompanyResponse } from '@/generated';

export interface CompanyResource {
  id: string;
  companyId: string;
}

export function getChatPath(companyId: string): string {
  return `/companies/${companyId}/chat`;
}

export function isChatPath(path: string): boolean {
  return /^\/companies\/[^/]+\/chat(\?|$)/.test(path);
}

export function getMessagePath(companyId: string, messageId: string): string {
  return `${getChatPath(companyId)}?messageId=${messageId}`;
}

export function getDemandPath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/demands/${id}`;
}

export function getDocumentPath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/documents/${id}`;
}

export function getEmployeePath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/employees/${id}`;
}

export function getOrderPath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/orders/${id}`;
}

export function getReportPath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/reports/${id}`;
}

export function getRequestPath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/requests/${id}`;
}

export function getResendPath({ companyId, id }: CompanyResource): string {
  return `/companies/${companyId}/resend/${id}`;
}

/** Returns the screen that a client starts on. */
export function getStartPath(companies: CompanyResponse[], lastCompanyId: string | null): string {
  if (companies.length === 0) return '/onboarding';
  const company = companies.length === 1 ? companies[0] : companies.find(({ id }) => id === lastCompanyId);
  return company ? getChatPath(company.id) : '/companies';
}
