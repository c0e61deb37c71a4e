import type { Role } from '@/generated';
import type * as en from '@/i18n/en';

export type Login = Role | 'builder' | 'florist' | 'newcomer';

export interface RouteEntry {
  /** The file under src/app, without its groups, `index` and extension. */
  route: string;
  login: Login | null;
  search?: string;
  /** Whether the screen loads data of its own, and so has loading and error states. */
  hasQuery?: boolean;
  /** The source of the empty state: a company without data, or the API paths that return an empty page. */
  empty?: 'newCompany' | RegExp;
  /** Whether the screen is a form that shows validation errors when it is submitted blank. */
  hasValidation?: boolean;
  /** Whether the screen is also captured with the longest names and the largest amounts. */
  hasExtremes?: boolean;
  /** Whether the screen shows a PDF, which is drawn some time after its download. */
  hasPdf?: boolean;
  /** The label of the button that opens each sheet. */
  sheets?: Record<string, (texts: typeof en) => string>;
}

const COMPANY = '/companies/[companyId]';
const EMPLOYEE = `${COMPANY}/employees/[employeeId]`;

const QUERY = { hasQuery: true } as const;
const LIST = { hasQuery: true, empty: 'newCompany' } as const;
const FORM = { hasValidation: true } as const;

export const ROUTES: RouteEntry[] = [
  {
    route: `${COMPANY}/chat`,
    login: 'owner',
    ...LIST,
    hasExtremes: true,
    sheets: { bot: (texts) => texts.bot.title, attach: (texts) => texts.chat.composer.attach },
  },
  { route: `${COMPANY}/approvals`, login: 'owner', ...LIST, hasExtremes: true },
  {
    route: `${COMPANY}/archive`,
    login: 'owner',
    ...LIST,
    hasExtremes: true,
    sheets: { period: (texts) => texts.documents.period.any },
  },
  { route: `${COMPANY}/knowledge`, login: 'owner', ...QUERY, empty: /^\/articles$/ },
  { route: `${COMPANY}/company`, login: 'owner', ...QUERY, hasExtremes: true },
  {
    route: '/staff/clients',
    login: 'manager',
    ...QUERY,
    empty: /^\/companies$/,
    hasExtremes: true,
    sheets: { create: (texts) => texts.staff.create.title },
  },
  { route: '/staff/tasks', login: 'payroll', ...LIST, hasExtremes: true },
  { route: '/staff/documents', login: 'primary', ...LIST, hasExtremes: true },
  { route: '/staff/profile', login: 'manager' },

  { route: `${COMPANY}/agenda`, login: 'owner', ...LIST, hasExtremes: true },
  { route: `${COMPANY}/calendar`, login: 'owner', ...QUERY },
  { route: `${COMPANY}/activity`, login: 'owner', ...LIST },
  { route: `${COMPANY}/export`, login: 'owner', ...LIST },
  { route: `${COMPANY}/message-search`, login: 'owner' },
  { route: `${COMPANY}/tasks`, login: 'owner', ...LIST },
  { route: `${COMPANY}/notes`, login: 'primary', ...LIST },
  { route: `${COMPANY}/notes/edit`, login: 'primary', ...FORM },

  {
    route: `${COMPANY}/orders/[orderId]`,
    login: 'owner',
    ...QUERY,
    hasExtremes: true,
    sheets: { approve: (texts) => texts.orders.approve, reject: (texts) => texts.orders.reject },
  },
  { route: `${COMPANY}/orders/new`, login: 'primary', ...FORM },
  { route: `${COMPANY}/statements`, login: 'owner', ...LIST, hasExtremes: true },
  { route: `${COMPANY}/statements/[finding]`, login: 'primary', ...LIST },

  { route: `${COMPANY}/documents/[attachmentId]`, login: 'owner', ...QUERY },
  { route: `${COMPANY}/resend/[attachmentId]`, login: 'owner', ...QUERY },
  { route: '/files/[mediaId]', login: 'owner', ...QUERY },
  {
    route: '/staff/review/[attachmentId]',
    search: '?companyId=[companyId]',
    login: 'primary',
    ...QUERY,
    sheets: { return: (texts) => texts.documents.review.return },
  },
  { route: `${COMPANY}/requests`, login: 'primary', ...LIST },
  { route: `${COMPANY}/requests/[requestId]`, login: 'owner', ...QUERY },
  { route: `${COMPANY}/requests/new`, login: 'primary', ...FORM },
  { route: '/staff/requests/new', login: 'primary', ...FORM },

  { route: `${COMPANY}/demands`, login: 'tax', ...LIST },
  { route: `${COMPANY}/demands/[demandId]`, login: 'tax', ...QUERY },
  { route: `${COMPANY}/demands/new`, login: 'tax', ...FORM },
  { route: `${COMPANY}/reports/[reportId]`, login: 'owner', ...QUERY, hasPdf: true },
  { route: `${COMPANY}/reports/new`, login: 'tax', ...FORM },
  { route: '/notifications', login: 'owner', ...LIST },
  { route: '/notifications/settings', login: 'owner', ...QUERY },

  { route: `${COMPANY}/employees`, login: 'payroll', ...LIST, hasExtremes: true },
  { route: `${COMPANY}/employees/new`, login: 'payroll', ...FORM },
  { route: EMPLOYEE, login: 'payroll', ...QUERY, hasExtremes: true },
  { route: `${EMPLOYEE}/absence`, login: 'payroll', ...QUERY, ...FORM },
  { route: `${EMPLOYEE}/edit`, login: 'payroll', ...QUERY },
  { route: `${EMPLOYEE}/entries/[entryId]`, login: 'payroll', ...QUERY },
  { route: `${EMPLOYEE}/entries/new`, login: 'payroll', ...QUERY, ...FORM },
  { route: `${EMPLOYEE}/fill`, search: '?months=[month]', login: 'payroll', ...QUERY },
  { route: `${EMPLOYEE}/import`, login: 'payroll', ...QUERY },
  { route: `${EMPLOYEE}/income`, login: 'payroll', ...QUERY, empty: /\/payroll-entries$/, hasExtremes: true },
  { route: `${COMPANY}/bot/ndfl2`, login: 'owner', ...LIST, ...FORM },
  { route: `${COMPANY}/bot/payments`, login: 'owner', ...LIST, hasExtremes: true },
  { route: `${COMPANY}/bot/sick`, login: 'owner', ...LIST, ...FORM },
  { route: `${COMPANY}/bot/vacation`, login: 'owner', ...LIST, ...FORM },

  { route: '/knowledge', login: 'manager', ...QUERY, empty: /^\/articles$/ },
  { route: '/knowledge/[category]', login: 'owner', ...QUERY, empty: /^\/articles$/ },
  { route: '/articles/[articleId]', search: '?chatCompanyId=[companyId]', login: 'owner', ...QUERY },
  { route: '/articles/[articleId]/edit', login: 'manager', ...QUERY },
  { route: '/articles/new', login: 'manager', ...FORM },
  { route: `${COMPANY}/integrations`, login: 'owner', ...LIST },
  { route: `${COMPANY}/integrations/[system]/connect`, login: 'owner', ...FORM },
  {
    route: `${COMPANY}/integrations/[system]/documents`,
    login: 'owner',
    ...QUERY,
    empty: /\/documents$/,
    hasExtremes: true,
  },

  { route: '/sign-in', login: null },
  { route: '/sign-in/code', search: '?identifier=%2B79000000001', login: null },
  { route: '/', login: 'builder', ...QUERY },
  { route: '/+not-found', login: 'builder' },
  { route: '/welcome', login: 'newcomer', ...FORM },
  { route: '/onboarding', login: 'newcomer', ...FORM },
  { route: '/companies', login: 'builder', ...QUERY, empty: /^\/companies$/, hasExtremes: true },
  { route: `${COMPANY}/pending`, login: 'florist' },
  { route: `${COMPANY}/application`, login: 'florist' },
  { route: `${COMPANY}/details`, login: 'owner' },
  { route: `${COMPANY}/details/edit`, login: 'manager' },
  { route: `${COMPANY}/users`, login: 'owner', ...QUERY },
  { route: `${COMPANY}/users/invite`, login: 'owner', ...FORM },
  {
    route: '/profile',
    login: 'owner',
    hasExtremes: true,
    sheets: { language: (texts) => texts.profile.language, signOut: (texts) => texts.profile.signOut.action },
  },
  { route: '/profile/devices', login: 'employee', ...QUERY },
  { route: '/profile/identifier', login: 'owner', ...FORM },
  { route: '/profile/name', login: 'owner' },

  { route: `${COMPANY}/manage`, login: 'manager', ...QUERY },
  { route: `${COMPANY}/manage/assign`, search: '?role=tax', login: 'manager', ...QUERY, empty: /^\/staff$/ },
  { route: `${COMPANY}/manage/plan`, login: 'manager' },
  { route: '/staff/choose-client', login: 'primary', ...QUERY, empty: /^\/companies$/ },
  { route: '/staff/deadlines', login: 'tax', ...QUERY, empty: /^\/deadlines$/ },
  { route: '/staff/members', login: 'manager', ...QUERY },
  { route: '/staff/members/new', login: 'manager', ...FORM },
];

/** For each role, routes that show it the not-permitted state. */
export const FORBIDDEN_ROUTES: { login: Role; routes: string[] }[] = [
  {
    login: 'employee',
    routes: [
      `${COMPANY}/activity`,
      `${COMPANY}/bot/vacation`,
      `${COMPANY}/calendar`,
      `${COMPANY}/demands`,
      `${COMPANY}/details/edit`,
      `${COMPANY}/employees`,
      `${COMPANY}/export`,
      `${COMPANY}/integrations`,
      `${COMPANY}/integrations/[system]/documents`,
      `${COMPANY}/statements`,
      `${COMPANY}/users`,
      `${COMPANY}/users/invite`,
    ],
  },
  {
    login: 'owner',
    routes: [
      `${COMPANY}/demands/new`,
      `${COMPANY}/notes`,
      `${COMPANY}/orders/new`,
      `${COMPANY}/reports/new`,
      `${COMPANY}/requests/new`,
    ],
  },
  {
    login: 'primary',
    routes: [
      '/articles/new',
      '/articles/[articleId]/edit',
      `${COMPANY}/manage`,
      `${COMPANY}/manage/plan`,
      '/staff/members',
    ],
  },
];
