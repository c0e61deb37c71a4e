import type { APIRequestContext } from '@playwright/test';

import { RETRY_OPTIONS } from '../support/environment';
import type { Login } from './routes';

export const IDENTIFIERS: Record<Login, string> = {
  owner: '+79000000001',
  employee: '+79000000002',
  manager: '+79000000003',
  primary: '+79000000004',
  payroll: '+79000000005',
  tax: '+79000000006',
  builder: '+79000000007',
  florist: '+79000000008',
  newcomer: '+79000000010',
};

export const COFFEE_SHOP_ID = '00000000-0000-4000-8000-000000000001';
export const PENDING_COMPANY_ID = '00000000-0000-4000-8000-000000000005';

const FIXED_PARAMS: Record<string, string> = {
  category: 'taxes',
  finding: 'missing_document',
  month: `${new Date().getFullYear() - 3}-06-01`,
  system: 'warehouse_a',
};

/** The list whose first item supplies each route parameter. */
const LISTED_PARAMS: Record<string, { listPath: string; field?: string }> = {
  articleId: { listPath: '/articles?language=ru' },
  attachmentId: { listPath: '/companies/[companyId]/attachments?reviewState=returned' },
  demandId: { listPath: '/companies/[companyId]/demands?isOpen=true' },
  employeeId: { listPath: '/companies/[companyId]/employees' },
  entryId: { listPath: `/employees/[employeeId]/payroll-entries?year=${new Date().getFullYear() - 1}` },
  mediaId: { listPath: '/companies/[companyId]/attachments', field: 'mediaId' },
  orderId: { listPath: '/companies/[companyId]/orders?state=awaiting' },
  reportId: { listPath: '/companies/[companyId]/reports' },
  requestId: { listPath: '/companies/[companyId]/document-requests?state=open' },
};

/** Replaces each `[parameter]` in `template` with a value from the sample data of the company. */
export async function resolvePath(api: APIRequestContext, template: string, companyId: string): Promise<string> {
  let resolvedPath = template.replaceAll('[companyId]', companyId);
  for (const [placeholder, name] of resolvedPath.matchAll(/\[(\w+)\]/g)) {
    let value = FIXED_PARAMS[name!];
    if (!value) {
      const { listPath, field = 'id' } = LISTED_PARAMS[name!]!;
      const response = await api.get(await resolvePath(api, listPath, companyId), RETRY_OPTIONS);
      value = String((await response.json()).items[0][field]);
    }
    resolvedPath = resolvedPath.replace(placeholder, value);
  }
  return resolvedPath;
}

const MAX_AMOUNT_KOPECKS = 99_999_999_999;
const LONG_COMPANY_NAME = 'ООО «Северо-Восточная производственно-строительная компания»';
const LONG_PERSON_NAME = 'Константинопольская-Преображенская Александра Константиновна';

/** A `JSON.parse` reviver that makes every name 60 characters long and every amount 999,999,999.99. */
export function replaceWithExtreme(key: string, value: unknown): unknown {
  if (value === null) return value;
  if (key.endsWith('Kopecks')) return MAX_AMOUNT_KOPECKS;
  if (['name', 'companyName', 'payee', 'counterparty'].includes(key)) return LONG_COMPANY_NAME;
  return ['displayName', 'fullName', 'authorName'].includes(key) ? LONG_PERSON_NAME : value;
}
