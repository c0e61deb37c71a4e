import type { Page } from '@playwright/test';

import { addDays, getToday } from '@/domain/dates';
import { addMonths, getMonth, getUpcomingPayment } from '@/domain/payroll';

import { chooseFiles, getButton } from './support/actions';
import { expect, test as base } from './support/fixtures';

const TODAY = getToday('Europe/Moscow');
const VACATION_START = `${getMonth(TODAY)}-14`;
const EMPLOYEE = { fullName: 'Белова Анна Сергеевна', position: 'Бариста', hireDate: `${addMonths(TODAY, -12)}-01` };

const test = base.extend<{ createEmployee: (details?: object) => Promise<string> }>({
  createEmployee: async ({ company, connectApi }, provide) => {
    const api = await connectApi(company.identifiers.owner);
    await provide(async (details) => {
      const response = await api.post(`${company.path}/employees`, { data: { ...EMPLOYEE, ...details } });
      return (await response.json()).id;
    });
  },
});

async function pressButtonByPrefix(page: Page, name: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

async function openBotForm(page: Page, title: string) {
  await pressButtonByPrefix(page, 'Bot');
  await pressButtonByPrefix(page, title);
}

async function pickDate(page: Page, label: string, date: string) {
  await pressButtonByPrefix(page, label);
  const input = page.locator('input[type=date]');
  await input.fill(date);
  await pressButtonByPrefix(page, 'Done');
  await expect(input).toBeHidden();
}

async function pickDateRange(page: Page, dayCount: number) {
  await pickDate(page, 'First day', VACATION_START);
  await pickDate(page, 'Last day', addDays(VACATION_START, dayCount - 1));
}

test('the vacation form without employees leads to the employee editor', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner);
  await openBotForm(page, 'Vacation');
  await expect(page.getByText('Add an employee first')).toBeVisible();

  await pressButtonByPrefix(page, 'Add employee');
  await page.getByLabel('Full name').fill(EMPLOYEE.fullName);
  await page.getByLabel('Position').fill(EMPLOYEE.position);
  await pickDate(page, 'Hire date', EMPLOYEE.hireDate);
  await pressButtonByPrefix(page, 'Save');
  await expect(page.getByRole('button', { name: `Employee, ${EMPLOYEE.fullName}` })).toBeVisible();
});

for (const timezoneId of ['Europe/Moscow', 'Asia/Vladivostok', 'America/Los_Angeles']) {
  test(`a 14-day vacation becomes a PDF with the chosen dates in ${timezoneId}`, async ({
    company,
    openApp,
    createEmployee,
  }) => {
    await createEmployee();
    const page = await openApp(company.identifiers.owner, '/', { timezoneId });
    await openBotForm(page, 'Vacation');
    await pickDateRange(page, 14);

    const submission = page.waitForResponse(
      (response) => response.url().endsWith('/bot-jobs') && response.status() === 201,
    );
    await page.getByRole('button', { name: 'Prepare documents' }).dblclick();
    expect(await (await submission).json()).toMatchObject({ state: 'queued', params: { startDate: VACATION_START } });
    await expect(page.getByText('Done', { exact: true })).toHaveCount(1);

    await page.getByText('Vacation order No. 1').click();
    const printedDate = VACATION_START.split('-').reverse().join('.');
    await expect(page.getByRole('img', { name: new RegExp(`PDF page 1.*${printedDate}`) })).toBeVisible();
  });
}

test('the form refuses a 30-day vacation', async ({ company, openApp, createEmployee }) => {
  await createEmployee();
  const page = await openApp(company.identifiers.owner);
  await openBotForm(page, 'Vacation');
  await pickDateRange(page, 30);
  await expect(page.getByText('That is 30 days. One request can be at most 28 days.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Prepare documents' })).toBeDisabled();
});

test('filling from the salary completes the vacation preview', async ({ company, openApp, createEmployee }) => {
  await createEmployee({ monthlySalaryKopecks: 100_000_00 });
  const page = await openApp(company.identifiers.owner);
  await openBotForm(page, 'Vacation');
  await pickDateRange(page, 7);
  await pressButtonByPrefix(page, 'Fill from salary');
  await pressButtonByPrefix(page, 'Confirm 24 payments');
  await expect(page.getByText('23,890.79 ₽')).toBeVisible();
});

test('missing data becomes a task for the payroll accountant', async ({ company, openApp, createEmployee }) => {
  await createEmployee();
  const page = await openApp(company.identifiers.owner);
  await openBotForm(page, 'Employee payment documents');
  await pressButtonByPrefix(page, 'Ask the accountant');
  await pressButtonByPrefix(page, 'Send the task');

  const accountantPage = await openApp(company.identifiers.payroll, '/staff/tasks');
  await expect(accountantPage.getByText('Please complete the payroll data')).toBeVisible();
});

test('a statement started from the employee arrives in the chat', async ({ company, openApp, createEmployee }) => {
  const employeeId = await createEmployee({
    monthlySalaryKopecks: 100_000_00,
    hireDate: `${getUpcomingPayment(TODAY).period}-01`,
  });
  const page = await openApp(company.identifiers.payroll, `${company.path}/employees/${employeeId}`);
  await pressButtonByPrefix(page, 'Prepare a document');
  await pressButtonByPrefix(page, 'Employee payment documents');
  await page.getByRole('radio', { name: 'Salary' }).click();
  await pressButtonByPrefix(page, 'Prepare documents');
  await expect(page.getByText('To pay: 87,000 ₽')).toBeVisible();
});

test('the accountant imports a workbook after its preview', async ({ company, openApp, createEmployee }) => {
  const employeeId = await createEmployee({ hireDate: '2026-01-01' });
  const page = await openApp(
    company.identifiers.payroll,
    `${company.path}/employees/${employeeId}/income?month=2026-01`,
  );
  await pressButtonByPrefix(page, 'Import from Excel');
  await chooseFiles(getButton(page, 'Choose a file'), 'e2e/support/income2026.xlsx');
  await pressButtonByPrefix(page, 'Import 3 payments');
  await expect(page.getByRole('img', { name: /January 2026, 50,500.50/ })).toBeVisible();
});
