import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton, pressButton } from './support/actions';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const buildAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const buildInn = () => String(randomInt(10 ** 9, 7 * 10 ** 9));

async function typeAddress(page: Page, address: string) {
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(address);
}

async function signInByCode(page: Page, address: string) {
  await typeAddress(page, address);
  await pressButton(page, 'Get a code');
  await expect(page.getByText('Enter the code')).toBeVisible();
  const { code } = await (await page.request.get(`${API_URL}/dev/codes/${address}`)).json();
  await page.getByLabel('Code', { exact: true }).fill(`Код: ${code}`);
}

async function submitApplication(page: Page, { name, inn }: { name: string; inn: string }) {
  await page.getByLabel('Your name').fill('Vera Lavrova');
  await page.getByRole('radio', { name: 'LLC' }).click();
  await page.getByLabel('INN', { exact: true }).fill(inn);
  await page.getByLabel('Company name').fill(name);
  await pressButton(page, 'Industry');
  await page.getByRole('radio', { name: 'Retail' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Number of employees').fill('5');
  await page.getByLabel('Operations a month').fill('120');
  await expect(page.getByText('7,800 ₽ a month')).toBeVisible();
  await pressButton(page, 'Send the application');
}

test('onboarding refuses an 11-digit INN and creates a pending company with 10 digits', async ({
  openApp,
  connectApi,
}) => {
  const address = buildAddress();
  const page = await openApp(null);
  await signInByCode(page, address);
  const api = await connectApi(address);

  await submitApplication(page, { name: 'Lavanda', inn: '12345678901' });
  await expect(page.getByText('The INN of an LLC has 10 digits')).toBeVisible();
  expect((await (await api.get('/companies')).json()).items).toEqual([]);

  await page.getByLabel('INN', { exact: true }).fill('1234567890');
  await pressButton(page, 'Send the application');
  await expect(page.getByText('A manager will contact you')).toBeVisible();
  expect((await (await api.get('/companies')).json()).items).toMatchObject([{ inn: '1234567890', state: 'pending' }]);
});

test('the pending screen moves on when a manager assigns a team and activates', async ({ openApp, company }) => {
  const inn = buildInn();
  const ownerPage = await openApp(buildAddress());
  await submitApplication(ownerPage, { name: `Shop ${inn}`, inn });
  await expect(ownerPage.getByText('A manager will contact you')).toBeVisible();

  const managerPage = await openApp(company.identifiers.manager);
  await managerPage.getByText(`Shop ${inn}`).click();
  await pressButton(managerPage, 'Assign a team automatically');
  await pressButton(managerPage, 'Activate');

  await pressButton(ownerPage, 'Company');
  await expect(getButton(ownerPage, /, (Personal manager|\w+ accountant)$/)).toHaveCount(4);
  await pressButton(managerPage, 'Open the chat');
  await expect(managerPage).toHaveURL(/\/chat$/);
});

test('the Company tab shows 7,800 rubles for an LLC with 5 employees and 120 operations', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/company`);
  await expect(page.getByText('7,800 ₽ a month')).toBeVisible();
  await expect(page.getByTestId('fee-line')).toHaveText([
    'Base3,300 ₽',
    'LLC1,500 ₽',
    '5 employees1,000 ₽',
    '120 operations2,000 ₽',
  ]);
});

test('an invited employee joins, and loses the open company when the owner removes them', async ({
  openApp,
  company,
}) => {
  const address = buildAddress();
  const ownerPage = await openApp(company.identifiers.owner, `${company.path}/users`);
  await pressButton(ownerPage, 'Invite a user');
  await typeAddress(ownerPage, address);
  await pressButton(ownerPage, 'Give access');
  await expect(ownerPage.getByText('Invited, has not joined yet')).toBeVisible();

  const employeePage = await openApp(address);
  await employeePage.getByLabel('Your name').fill('Nina Frolova');
  await pressButton(employeePage, 'Continue');
  await expect(getButton(employeePage, 'Archive')).toBeVisible();

  await ownerPage.getByText('Nina Frolova').click();
  await pressButton(ownerPage, 'Remove access');
  await ownerPage.getByLabel('Remove access?').getByRole('button', { name: 'Remove access' }).click();
  await pressButton(employeePage, 'Go to the main screen');
  await expect(getButton(employeePage, 'Send the application')).toBeVisible();
});

test('an open chat gains and loses confidential messages with the role', async ({ openApp, connectApi, company }) => {
  const ownerApi = await connectApi(company.identifiers.owner);
  const teamApi = await connectApi(company.identifiers.tax);
  const order = {
    payee: 'Private Payee',
    payeeInn: '7801234564',
    amountKopecks: 100,
    purpose: 'Bonus',
    dueDate: '2099-01-01',
  };
  await teamApi.post(`${company.path}/orders`, { data: { ...order, isConfidential: true } });
  await teamApi.post(`${company.path}/orders`, { data: { ...order, payee: 'Public Payee' } });
  const { items } = await (await ownerApi.get(`${company.path}/memberships`)).json();
  const membershipPath = `/memberships/${items.find(({ role }: { role: string }) => role === 'employee').id}`;
  const page = await openApp(company.identifiers.employee, `${company.path}/chat`);
  await expect(page.getByText('Public Payee').first()).toBeVisible();

  await ownerApi.patch(membershipPath, { data: { role: 'owner' } });
  await expect(page.getByText('Private Payee').first()).toBeVisible();

  await ownerApi.patch(membershipPath, { data: { role: 'employee' } });
  await expect(page.getByText('Private Payee')).toHaveCount(0);
  await expect(page.getByText('Public Payee').first()).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private Payee');
});

test('a test login picks a company, switches to another and signs out without leaving stored data', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await pressButton(page, 'Test logins');
  await page.getByText('Owner of three companies').click();
  await pressButton(page, /ТехДеталь/);
  await pressButton(page, 'Company');
  await pressButton(page, 'Switch or add company');
  await pressButton(page, /Норд Вуд/);
  await pressButton(page, 'Company');
  await expect(page.getByText('INN 7804567890 · Owner')).toBeVisible();

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(getButton(page, 'Get a code')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['preview.apiUrl']);
});

test('a sign-in time that is stored in UTC shows in Moscow time', async ({ openApp, connectApi, company }) => {
  const api = await connectApi(company.identifiers.owner);
  const [{ createdAt }] = (await (await api.get('/me/devices')).json()).items;
  const moscowTime = new Date(Date.parse(createdAt) + 3 * 3_600_000).toISOString().slice(11, 16);
  const page = await openApp(company.identifiers.owner, '/profile/devices');
  await expect(page.getByText(/^Signed in/)).toContainText(moscowTime);
});

test('an offline sign-out ends the session when the connection returns', async ({ openApp, connectApi, company }) => {
  const page = await openApp(company.identifiers.owner, '/profile');
  const api = await connectApi(company.identifiers.owner);
  const countSessions = async () => (await (await api.get('/me/devices')).json()).items.length;
  await pressButton(page, 'Sign out');
  await page.context().setOffline(true);
  await pressButton(page, 'Yes, sign out');
  await expect(getButton(page, 'Get a code')).toBeVisible();
  expect(await countSessions()).toBe(2);

  await page.context().setOffline(false);
  await expect.poll(countSessions).toBe(1);
});
