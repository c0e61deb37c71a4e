import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildAttachment } from '@tests/builders/documents';
import { buildOrder } from '@tests/builders/orders';
import { buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp } from '@tests/renderApp';

const ORDERS_PATH = `${COMPANY_PATH}/orders`;
const { payee, payeeInn, bankAccount } = buildOrder();

async function renderForm(query = '') {
  await renderApp(`${ORDERS_PATH}/new${query}`, { role: 'primary' });
}

async function fillRequiredFields(amount = '100') {
  await fillField('Name', 'CleanPro');
  await fillField('INN', '7814 672 300');
  await fillField('Amount, ₽', amount);
  await fillField('Purpose', 'Cleaning');
}

async function submitForm() {
  await pressButton('Send for approval');
  await screen.findByText('Payment order No. 27');
  return listRequestBodies('post', ORDERS_PATH)[0];
}

beforeEach(() => {
  httpMock.onPost(ORDERS_PATH).reply(201, buildOrder());
  httpMock.onGet(matchPath(`${COMPANY_PATH}/payees`)).reply(200, buildPage([buildOrder()]));
});

test('sends a typed amount as kopecks and empty bank details as null', async () => {
  await renderForm();
  await fillRequiredFields('12\u00A0500,50');
  expect(await submitForm()).toMatchObject({ amountKopecks: 1_250_050, payeeInn: '7814672300', bankAccount: null });
});

test.each(['1,234', '0', '-5'])('refuses the amount %s', async (amount) => {
  await renderForm();
  await fillRequiredFields(amount);
  await pressButton('Send for approval');
  expect(await screen.findByText(/Enter an amount/)).toBeOnTheScreen();
});

test('sends one request after a double tap', async () => {
  await renderForm();
  await fillRequiredFields();
  const button = screen.getByRole('button', { name: 'Send for approval' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText('Payment order No. 27');
  expect(listRequestBodies('post', ORDERS_PATH)).toHaveLength(1);
});

test('reports a wrong control key while other fields are still empty', async () => {
  await renderForm();
  await fillField('BIK', '044030827');
  await fillField('Account', '40702 810 0 0000 0002851');
  await pressButton('Send for approval');
  expect(await screen.findByText(/does not match the BIK/)).toBeOnTheScreen();
});

test('fills in the details of a known payee from the INN', async () => {
  await renderForm();
  await fillField('INN', payeeInn);
  expect(await screen.findByDisplayValue(bankAccount!)).toBeOnTheScreen();
});

test('keeps a typed account when the INN of a known payee follows', async () => {
  await renderForm();
  await fillField('Account', '40702810101300049173');
  await fillField('INN', payeeInn);
  await pressButton('Send for approval');
  await screen.findByText('A BIK has 9 digits');
  expect(screen.getByLabelText('Account')).toHaveDisplayValue('40702810101300049173');
});

test('sends the preset of the single tax payment', async () => {
  httpMock.onGet('/order-presets/single-tax-payment').reply(200, buildOrder({ payee: 'Treasury', purpose: 'ЕНП' }));
  await renderForm();
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Single tax payment' }));
  await screen.findByDisplayValue('ЕНП');
  await fillField('Amount, ₽', '48250');
  expect(await submitForm()).toMatchObject({ payee: 'Treasury', isSingleTaxPayment: true, bankAccount });
});

test('marks the order confidential when its archived source is', async () => {
  const document = buildAttachment({ fileName: 'Payroll.pdf', isConfidential: true });
  httpMock.onGet(matchPath(`${COMPANY_PATH}/attachments`)).reply(200, buildPage([document]));
  await renderForm();
  await fillRequiredFields();
  await pressButton('Choose from the archive');
  await pressButton(/Payroll.pdf/);
  expect(await submitForm()).toMatchObject({ sourceMediaId: document.mediaId, isConfidential: true });
});

test('repeats an order with a new due date', async () => {
  httpMock.onGet('/orders/old').reply(200, buildOrder({ id: 'old', state: 'expired', dueDate: '2020-01-15' }));
  await renderForm('?repeatId=old');
  const dueDate = expect.not.stringContaining('2020');
  expect(await submitForm()).toMatchObject({ payee, bankAccount, amountKopecks: 12_640_040, dueDate });
});
