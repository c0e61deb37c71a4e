import { screen } from '@testing-library/react-native';

import { COMPANY_ID, COMPANY_PATH } from '@tests/builders/accounts';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp } from '@tests/renderApp';
import type { IntegrationResponse } from '@/generated';

const PATH = `${COMPANY_PATH}/integrations`;

function mockIntegration(overrides: Partial<IntegrationResponse>) {
  const integration: IntegrationResponse = {
    companyId: COMPANY_ID,
    system: 'warehouse_a',
    isAvailable: true,
    state: 'off',
    errorCode: null,
    lastSyncAt: null,
    isSyncing: false,
    canSync: false,
    documentCount: 0,
    ...overrides,
  };
  httpMock.onGet(PATH).reply(200, buildPage([integration]));
}

test('an unconfigured system cannot be connected', async () => {
  mockIntegration({ isAvailable: false });
  await renderApp(PATH);
  expect(await screen.findByText(/^Unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Connect/ })).toBeNull();
});

test('a failed validation shows its cause and Reconnect', async () => {
  mockIntegration({ state: 'connecting' });
  await renderApp(PATH);
  await screen.findByText('Checking access…');
  mockIntegration({ state: 'error', errorCode: 'organization_not_found' });
  await fakeSocket.receiveEvent('integration:update', { companyId: COMPANY_ID });
  expect(await screen.findByText('This account has no organization with INN 7801234564.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('the team sees documents but no controls', async () => {
  mockIntegration({ state: 'error', errorCode: 'unreachable', canSync: true, documentCount: 1200 });
  await renderApp(PATH, { role: 'primary' });
  expect(await screen.findByText('1,200')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Reconnect|Sync now|Disconnect/ })).toBeNull();
});

test('a refused address is explained and stays in the form', async () => {
  httpMock.onPost(PATH).reply(422, buildErrorBody('infobase_url_not_allowed'));
  await renderApp(`${PATH}/erp_b/connect`);
  await fillField('Infobase address', 'mistyped');
  await fillField('Login', 'Бухгалтер');
  await pressButton('Connect');
  expect(await screen.findByText(/cannot connect to this infobase address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Infobase address')).toHaveDisplayValue('mistyped');
});

test('a document in a foreign currency is not shown in rubles', async () => {
  const document = {
    id: 'document-1',
    type: 'supply',
    number: '7',
    documentDate: '2027-01-07',
    counterparty: null,
    amountKopecks: 120050,
    currency: 'USD',
    isPosted: true,
  };
  httpMock.onGet(matchPath(`${PATH}/erp_b/documents`)).reply(200, buildPage([document]));
  await renderApp(`${PATH}/erp_b/documents`);
  expect(await screen.findByText('1,200.50 USD')).toBeOnTheScreen();
});
