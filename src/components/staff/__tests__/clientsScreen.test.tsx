import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCompany, COMPANY_ID } from '@tests/builders/accounts';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, setServerReachable } from '@tests/renderApp';

const PATH = '/staff/clients';

test('shows the unread count of a client', async () => {
  await renderApp(PATH, { role: 'primary', company: { unreadCount: 3 } });
  expect(await screen.findByText('3')).toBeOnTheScreen();
});

test('shows how long a client has waited for an answer', async () => {
  const waitingSince = new Date(Date.now() - 49 * 3_600_000).toISOString();
  await renderApp(PATH, { role: 'primary', company: { waitingSince } });
  expect(await screen.findByText('Waiting 2 days')).toBeOnTheScreen();
});

test('lists pending companies under the New filter', async () => {
  const pendingCompany = buildCompany('manager', { state: 'pending' });
  httpMock.onGet('/companies?state=pending').reply(200, buildPage([pendingCompany]));
  await renderApp(PATH, { role: 'manager' });
  await selectOption('New');
  expect(await screen.findByText('New · assign a team')).toBeOnTheScreen();
});

test('says that a search found nothing', async () => {
  httpMock.onGet('/companies?query=absent').reply(200, buildPage([]));
  await renderApp(PATH, { role: 'primary' });
  await fillField('Name or INN', 'absent');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('loads the clients on retry after a server error', async () => {
  httpMock.onGet('/companies').reply(500, buildErrorBody('server_error'));
  await renderApp(PATH, { role: 'primary' });
  httpMock.onGet('/companies').reply(200, buildPage([buildCompany('primary')]));
  await pressButton('Retry');
  expect(await screen.findByText('Zerno Coffee')).toBeOnTheScreen();
});

test('keeps the clients visible under the offline banner', async () => {
  await renderApp(PATH, { role: 'primary' });
  await setServerReachable(false);
  expect(await screen.findByText('No connection. Showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Zerno Coffee')).toBeOnTheScreen();
});

test('updates the list when a company changes', async () => {
  await renderApp(PATH, { role: 'primary' });
  httpMock.onGet('/companies').reply(200, buildPage([buildCompany('primary', { name: 'Renamed' })]));
  await fakeSocket.receiveEvent('company:update', { companyId: COMPANY_ID });
  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

test('finishes a refresh before it loads the next page', async () => {
  const secondCompany = buildCompany('primary', { id: 'company-2', name: 'Nord Wood' });
  httpMock.onGet('/companies').reply(200, buildPage([buildCompany('primary')], 'next'));
  httpMock.onGet('/companies?cursor=next').reply(200, buildPage([secondCompany]));
  await renderApp(PATH, { role: 'primary' });
  const list = await screen.findByTestId('list');

  let deliverResponse!: (response: [number, object]) => void;
  httpMock.onGet('/companies').reply(() => new Promise((resolve) => (deliverResponse = resolve)));
  await fakeSocket.receiveEvent('company:update', { companyId: COMPANY_ID });
  await act(async () => fireEvent(list, 'endReached'));
  deliverResponse([200, buildPage([buildCompany('primary', { name: 'Renamed' })], 'next')]);

  await waitFor(() => expect(list).toHaveTextContent(/Renamed.*Nord Wood/));
});
