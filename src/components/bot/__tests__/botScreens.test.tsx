import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildMessage, buildMessagePage, buildTimestamp } from '@tests/builders/messages';
import { buildBotJob, buildBotJobPreview, buildEmployee, EMPLOYEE_ID } from '@tests/builders/payroll';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, defaultHttpMock, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pickDate, pressButton, renderApp } from '@tests/renderApp';
import type { PayrollGap } from '@/generated';

const EMPLOYEES_PATH = matchPath(`${COMPANY_PATH}/employees`);
const MESSAGES_PATH = matchPath(`${COMPANY_PATH}/messages`);
const PREVIEWS_PATH = `${COMPANY_PATH}/bot-job-previews`;
const JOBS_PATH = `${COMPANY_PATH}/bot-jobs`;
const AMOUNTS = { grossKopecks: 47_781_58, taxKopecks: 6_212_00, netKopecks: 41_569_58 };
const SALARY_GAP: PayrollGap = {
  kind: 'salary',
  employeeId: EMPLOYEE_ID,
  employeeName: 'Belova Anna',
  months: [],
  years: [],
};

const getSubmitButton = () => screen.getByRole('button', { name: 'Prepare documents' });

async function fillDates(type: 'vacation' | 'sick', endDate = '2027-03-14') {
  await renderApp(`${COMPANY_PATH}/bot/${type}`);
  await pickDate('First day', '2027-03-01');
  await pickDate('Last day', endDate);
}

beforeEach(() => {
  defaultHttpMock.onGet(/employees.*archived=true/).reply(200, buildPage([]));
  defaultHttpMock.onGet(EMPLOYEES_PATH).reply(200, buildPage([buildEmployee()]));
  defaultHttpMock
    .onPost(PREVIEWS_PATH)
    .reply(
      200,
      buildBotJobPreview({ amounts: AMOUNTS, paidDayCount: 13, holidays: ['2027-03-08'], payBy: '2027-02-25' }),
    );
});

test('asks for an employee first', async () => {
  httpMock.onGet(EMPLOYEES_PATH).reply(200, buildPage([]));
  await renderApp(`${COMPANY_PATH}/bot/vacation`);
  expect(await screen.findByText('Add an employee first')).toBeOnTheScreen();
});

test('shows the holidays, the net pay and the pay day before submitting', async () => {
  await fillDates('vacation');
  for (const text of [/not counted: 8\sMar/, '41,569.58 ₽', '25 Feb 2027'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('refuses 29 days of vacation until the first day moves', async () => {
  await fillDates('vacation', '2027-03-29');
  expect(await screen.findByText('That is 29 days. One request can be at most 28 days.')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
  await pickDate('First day', '2027-03-02');
  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
});

test('shows why the server refuses the dates', async () => {
  const values = { startDate: '2027-03-10', endDate: '2027-03-20' };
  httpMock.onPost(PREVIEWS_PATH).reply(409, buildErrorBody('absence_overlaps', values));
  await fillDates('vacation');
  expect(await screen.findByText(/already absent from 10 Mar 2027 to 20 Mar 2027/)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('repeats a submission under the same idempotency key after a lost response', async () => {
  httpMock.onPost(JOBS_PATH).networkError();
  await fillDates('vacation');
  await pressButton('Prepare documents');
  await screen.findByText(/Check the internet/);
  await pressButton('Prepare documents');
  const keys = httpMock.history.post
    .filter(({ url }) => url === JOBS_PATH)
    .map(({ headers }) => headers?.['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('refuses an 11-digit certificate number', async () => {
  await fillDates('sick');
  await fillField('Sick-leave certificate number', '01012345678');
  await pressButton('Prepare documents');
  expect(await screen.findByText('A certificate number has 12 digits')).toBeOnTheScreen();
});

test('submits a certificate number that was pasted with spaces', async () => {
  await fillDates('sick');
  await fillField('Sick-leave certificate number', '0101 2345 6789');
  await pressButton('Prepare documents');
  expect(listRequestBodies('post', JOBS_PATH)).toMatchObject([{ params: { certificateNumber: '010123456789' } }]);
});

test('offers no certificate year before the hire year', async () => {
  await renderApp(`${COMPANY_PATH}/bot/ndfl2`);
  expect(await screen.findByRole('radio', { name: '2024' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '2023' })).toBeNull();
});

test('prefills the payment date from the preview', async () => {
  await renderApp(`${COMPANY_PATH}/bot/payments`);
  expect(await screen.findByRole('button', { name: 'Payment date, 25 Feb 2027' })).toBeOnTheScreen();
});

test('leaves a deselected employee out of the statement', async () => {
  httpMock
    .onGet(EMPLOYEES_PATH)
    .reply(200, buildPage([buildEmployee(), buildEmployee({ id: 'employee-2', fullName: 'Fomin' })]));
  await renderApp(`${COMPANY_PATH}/bot/payments`);
  await pressButton('Employees, 2 employees');
  await userEvent.press(screen.getByRole('checkbox', { name: /Fomin/ }));
  expect(listRequestBodies('post', PREVIEWS_PATH).at(-1)).toMatchObject({ params: { employeeIds: [EMPLOYEE_ID] } });
});

test('blocks a statement that lacks data', async () => {
  httpMock.onPost(PREVIEWS_PATH).reply(200, buildBotJobPreview({ gaps: [SALARY_GAP] }));
  await renderApp(`${COMPANY_PATH}/bot/payments`);
  expect(await screen.findByText(/The monthly salary is not set/)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('asks the accountant in a confidential payroll task', async () => {
  httpMock.onPost(PREVIEWS_PATH).reply(200, buildBotJobPreview({ gaps: [SALARY_GAP] }));
  fakeSocket.emitWithAck.mockImplementation(async (_name, { clientTempId }) => ({
    message: buildMessage(1, 'owner', { clientTempId }),
  }));
  await renderApp(`${COMPANY_PATH}/bot/payments`);
  await pressButton('Ask the accountant');
  await pressButton('Send the task');
  const expectedTask = expect.objectContaining({ isTask: true, taskTopic: 'payroll', isConfidential: true });
  await waitFor(() => expect(fakeSocket.emitWithAck).toHaveBeenCalledWith('message:send', expectedTask));
});

test('moves the card from queued to done', async () => {
  const message = buildMessage(1, 'owner', { kind: 'bot', botJob: buildBotJob() });
  httpMock.onGet(MESSAGES_PATH).reply(200, buildMessagePage([message]));
  await renderApp(`${COMPANY_PATH}/chat`);
  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  const botJob = buildBotJob({ state: 'done', netKopecks: 41_569_58 });
  await fakeSocket.receiveEvent('message:update', { ...message, botJob, updatedAt: buildTimestamp(2) });
  expect(await screen.findByText('To pay: 41,569.58 ₽')).toBeOnTheScreen();
});

test('shows the error of a failed job and retries it', async () => {
  const botJob = buildBotJob({
    state: 'failed',
    error: 'payroll_gap_income',
    errorValues: { employeeName: 'Belova Anna', count: 3 },
  });
  httpMock.onGet(MESSAGES_PATH).reply(200, buildMessagePage([buildMessage(1, 'owner', { kind: 'bot', botJob })]));
  httpMock.onPost('/bot-jobs/job-1/retry').reply(200, buildBotJob());
  await renderApp(`${COMPANY_PATH}/chat`);
  expect(await screen.findByText(/Belova Anna: no salary is recorded for 3 months/)).toBeOnTheScreen();
  await userEvent.press(screen.getByText('Retry'));
  expect(listRequestBodies('post', '/bot-jobs/job-1/retry')).toHaveLength(1);
});
