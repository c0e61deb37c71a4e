import { fireEvent, screen } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildEmployee, buildPayrollEntry, EMPLOYEE_ID } from '@tests/builders/payroll';
import { createFakeFilePicker } from '@tests/fakes/files';
import { buildPage, defaultHttpMock, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pickDate, pressButton, renderApp, selectOption } from '@tests/renderApp';

const LIST_PATH = `${COMPANY_PATH}/employees`;
const API_PATH = `/employees/${EMPLOYEE_ID}`;
const SCREEN_PATH = COMPANY_PATH + API_PATH;

async function chooseWorkbook(result: object) {
  httpMock.onPost(matchPath(`${API_PATH}/payroll-imports`)).reply(200, { rows: [], errors: [], ...result });
  const filePicker = createFakeFilePicker([
    { uri: 'file:///income.xlsx', name: 'income.xlsx', mime: 'application/zip', sizeBytes: 9000 },
  ]);
  await renderApp(`${SCREEN_PATH}/import`, { role: 'payroll', adapters: { filePicker } });
  await pressButton('Choose a file');
}

beforeEach(() => {
  defaultHttpMock.onGet(API_PATH).reply(200, buildEmployee());
  defaultHttpMock.onGet(matchPath(`${API_PATH}/absences`)).reply(200, buildPage([]));
  defaultHttpMock.onGet(matchPath(`${API_PATH}/payroll-entries`)).reply(200, buildPage([buildPayrollEntry()]));
  defaultHttpMock
    .onGet(matchPath(`${API_PATH}/missing-months`))
    .reply(200, { months: ['2026-02', '2026-03', '2026-05'] });
});

test('closes the employee list to a client employee', async () => {
  await renderApp(LIST_PATH, { role: 'employee' });
  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

test('creates an employee from the required fields alone', async () => {
  await renderApp(`${LIST_PATH}/new`);
  await fillField('Full name', ' Belova Anna ');
  await fillField('Position', 'Barista');
  await pickDate('Hire date', '2024-03-01');
  await pressButton('Save');
  expect(listRequestBodies('post', LIST_PATH)).toMatchObject([
    {
      fullName: 'Belova Anna',
      hireDate: '2024-03-01',
      inn: null,
      monthlySalaryKopecks: null,
      priorServiceMonths: null,
    },
  ]);
});

test('refuses a 10-digit personal INN', async () => {
  await renderApp(`${SCREEN_PATH}/edit`);
  await fillField('Personal INN (optional)', '7801234564');
  await pressButton('Save');
  expect(await screen.findByText('A personal INN has 12 digits')).toBeOnTheScreen();
});

test('saves the payroll details as kopecks and months', async () => {
  const year = new Date().getFullYear() - 1;
  httpMock.onGet(API_PATH).reply(200, buildEmployee({ hireDate: `${year}-03-01` }));
  await renderApp(`${SCREEN_PATH}/edit`);
  await fillField('Monthly salary, ₽', '62 500,50');
  await fillField('Years of service', '2');
  await fillField(`Earnings in ${year}, ₽`, '0');
  await pressButton('Add a child');
  await pickDate('Birth date of child 1', '2020-05-17');
  await pressButton('Save');
  expect(listRequestBodies('patch', API_PATH)).toMatchObject([
    {
      monthlySalaryKopecks: 62_500_50,
      priorServiceMonths: 24,
      priorEarnings: [{ year, amountKopecks: 0 }],
      children: [{ birthDate: '2020-05-17' }],
    },
  ]);
});

test('deletes an employee only after confirmation', async () => {
  await renderApp(SCREEN_PATH);
  await pressButton('Delete employee');
  expect(httpMock.history.delete).toHaveLength(0);
  await pressButton('Delete');
  expect(httpMock.history.delete).toMatchObject([{ url: API_PATH }]);
});

test('charts the income and names the missing months', async () => {
  await renderApp(`${SCREEN_PATH}/income?month=2026-01`);
  expect(await screen.findByRole('img', { name: /January 2026, 50,000/ })).toBeOnTheScreen();
  expect(screen.getByText('No salary is recorded for February – March 2026, May 2026.')).toBeOnTheScreen();
});

test('keeps the withheld tax when a paid amount is corrected', async () => {
  httpMock.onGet('/payroll-entries/entry-1').reply(200, buildPayrollEntry());
  await renderApp(`${SCREEN_PATH}/entries/entry-1`);
  await fillField('Gross amount, ₽', '55000');
  await pressButton('Save');
  expect(listRequestBodies('put', '/payroll-entries/entry-1')).toMatchObject([
    { grossKopecks: 55_000_00, taxKopecks: 6_500_00 },
  ]);
});

test('saves a fixed annual bonus', async () => {
  httpMock.onGet('/payroll-entries/entry-1').reply(200, buildPayrollEntry({ paymentType: 'bonus' }));
  await renderApp(`${SCREEN_PATH}/entries/entry-1`);
  await pressButton(/^Bonus period/);
  await selectOption('2025');
  await fireEvent(screen.getByLabelText(/For the time worked/), 'valueChange', false);
  await pressButton('Save');
  expect(listRequestBodies('put', '/payroll-entries/entry-1')).toMatchObject([
    { bonusPeriod: '2025', isForTimeWorked: false },
  ]);
});

test('omits the bonus period when a bonus becomes another payment type', async () => {
  httpMock
    .onGet('/payroll-entries/entry-1')
    .reply(200, buildPayrollEntry({ paymentType: 'bonus', bonusPeriod: '2025' }));
  await renderApp(`${SCREEN_PATH}/entries/entry-1`);
  await pressButton(/^Payment type/);
  await selectOption('Salary');
  await pressButton('Save');
  const [request] = listRequestBodies('put', '/payroll-entries/entry-1');
  expect(request).not.toHaveProperty('bonusPeriod');
});

test('imports a workbook after its preview is confirmed', async () => {
  await chooseWorkbook({ rows: [{ rowNumber: 2, entry: buildPayrollEntry(), isReplacement: false }] });
  await pressButton('Import 1 payment');
  expect(httpMock.history.post.map(({ url }) => url?.split('?')[1])).toEqual(['isPreview=true', 'isPreview=false']);
});

test('explains how a bonus is imported when the workbook has one', async () => {
  const entry = buildPayrollEntry({ paymentType: 'bonus' });
  await chooseWorkbook({ rows: [{ rowNumber: 2, entry, isReplacement: false }] });
  expect(await screen.findByText(/Bonuses are imported as monthly/)).toBeOnTheScreen();
});

test('names the wrong row of a workbook and offers no import', async () => {
  await chooseWorkbook({ errors: [{ rowNumber: 7, code: 'value_missing', values: { column: 'D' } }] });
  expect(await screen.findByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText('Column D is empty.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('records an absence', async () => {
  await renderApp(`${SCREEN_PATH}/absence`);
  await pickDate('First day', '2026-07-01');
  await pickDate('Last day', '2026-07-14');
  await pressButton('Save');
  expect(listRequestBodies('post', `${API_PATH}/absences`)).toEqual([
    { kind: 'annual', startDate: '2026-07-01', endDate: '2026-07-14' },
  ]);
});

test('adds a payment for the month that the link names', async () => {
  await renderApp(`${SCREEN_PATH}/entries/new?month=2026-02`);
  await pickDate('Payment date', '2026-03-10');
  await fillField('Gross amount, ₽', '50 000');
  await pressButton('Save');
  expect(listRequestBodies('post', `${API_PATH}/payroll-entries`)).toMatchObject([
    { accrualMonth: '2026-02', grossKopecks: 50_000_00 },
  ]);
});

test('asks for the salary before it fills missing months', async () => {
  await renderApp(`${SCREEN_PATH}/fill?months=2026-02`);
  expect(await screen.findByText('The salary is not set')).toBeOnTheScreen();
});
