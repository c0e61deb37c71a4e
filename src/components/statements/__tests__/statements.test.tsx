import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildLocalFile } from '@tests/builders/documents';
import { buildBankPayment, buildOrder, buildReconciliation, buildStatement } from '@tests/builders/orders';
import { createFakeFilePicker } from '@tests/fakes/files';
import { buildErrorBody, buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { pressButton, renderApp } from '@tests/renderApp';

const SCREEN_PATH = `${COMPANY_PATH}/statements`;
const STATEMENTS_PATH = `${COMPANY_PATH}/bank-statements`;
const PAYMENTS_PATH = `${COMPANY_PATH}/bank-payments`;

async function uploadStatement() {
  httpMock.onGet(STATEMENTS_PATH).reply(200, buildPage([]));
  const filePicker = createFakeFilePicker([buildLocalFile({ name: 'kl_to_1c.txt', mime: 'text/plain' })]);
  await renderApp(SCREEN_PATH, { adapters: { filePicker } });
  await pressButton('Upload a statement');
}

test('shows the debit total of an uploaded statement', async () => {
  httpMock.onPost(STATEMENTS_PATH).reply(201, buildStatement());
  await uploadStatement();
  expect(await screen.findByText('41,184 ₽')).toBeOnTheScreen();
});

test('names the account of a refused statement', async () => {
  const values = { account: '40702810200000000001', expectedAccount: '40702810900000002851' };
  httpMock.onPost(STATEMENTS_PATH).reply(422, buildErrorBody('statement_account_mismatch', values));
  await uploadStatement();
  expect(await screen.findByText(/is for account 40702810200000000001/)).toBeOnTheScreen();
});

test('lists only the findings that have payments', async () => {
  httpMock.onGet(STATEMENTS_PATH).reply(200, buildPage([buildStatement()]));
  httpMock
    .onGet(`${COMPANY_PATH}/reconciliation`)
    .reply(200, buildReconciliation({ paidTwice: { count: 1, totalKopecks: 100 } }));
  await renderApp(SCREEN_PATH);
  expect(await screen.findByText('Paid twice')).toBeOnTheScreen();
  expect(screen.queryByText('Paid without approval')).toBeNull();
});

test('shows the approved account beside the one that was paid', async () => {
  const payment = buildBankPayment({
    status: 'other_details',
    payeeAccount: '40702810101300049173',
    order: buildOrder(),
  });
  httpMock.onGet(matchPath(PAYMENTS_PATH)).reply(200, buildPage([payment]));
  await renderApp(`${SCREEN_PATH}/other_details`);
  await pressButton(/Arabica Trade/);
  expect(await screen.findByText('Approved instead: account 40702 810 9 0000 0002851')).toBeOnTheScreen();
});

test('lets the owner dismiss a finding', async () => {
  httpMock.onGet(matchPath(PAYMENTS_PATH)).reply(200, buildPage([buildBankPayment()]));
  httpMock.onPost(`${PAYMENTS_PATH}/dismissals`).reply(204);
  await renderApp(`${SCREEN_PATH}/unapproved`);
  await pressButton(/Arabica Trade/);
  await pressButton('This payment is fine');
  await waitFor(() =>
    expect(listRequestBodies('post', `${PAYMENTS_PATH}/dismissals`)).toEqual([{ paymentIds: ['payment-1'] }]),
  );
});

test('requests documents for the selected payments only', async () => {
  const payments = [buildBankPayment(), buildBankPayment({ id: 'payment-2', payee: 'CleanPro' })];
  httpMock.onGet(matchPath(PAYMENTS_PATH)).reply(200, buildPage(payments));
  httpMock.onPost(`${PAYMENTS_PATH}/document-requests`).reply(204);
  await renderApp(`${SCREEN_PATH}/missing_document`, { role: 'primary' });
  await userEvent.press(await screen.findByRole('checkbox', { name: /Arabica Trade/ }));
  await pressButton('Request 1 document');
  await screen.findByText('Requested from the client');
  expect(listRequestBodies('post', `${PAYMENTS_PATH}/document-requests`)).toMatchObject([
    { paymentIds: ['payment-2'] },
  ]);
});
