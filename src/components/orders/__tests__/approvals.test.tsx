import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildOrder } from '@tests/builders/orders';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, listRequestBodies } from '@tests/httpMock';
import { fillField, pressButton, renderApp, setServerReachable } from '@tests/renderApp';
import type { OrderDetails } from '@/generated';

const ORDER_SCREEN = `${COMPANY_PATH}/orders/order-1`;
const DECISION_PATH = '/orders/order-1/decision';

function mockOrder(overrides: Partial<OrderDetails> = {}) {
  httpMock.onGet('/orders/order-1').reply(200, buildOrder(overrides));
}

function mockLists(awaiting: OrderDetails[], history: OrderDetails[] = []) {
  const totalKopecks = awaiting.reduce((sum, order) => sum + order.amountKopecks, 0);
  httpMock.onGet(`${COMPANY_PATH}/orders?state=awaiting`).reply(200, buildPage(awaiting));
  httpMock.onGet(/orders\?state=approved/).reply(200, buildPage(history));
  httpMock.onGet(`${COMPANY_PATH}/awaiting-order-total`).reply(200, { count: awaiting.length, totalKopecks });
}

function mockTransition(path: string, state: OrderDetails['state']) {
  httpMock.onPost(path).reply(() => {
    mockOrder({ state });
    return [200, buildOrder({ state })];
  });
}

async function approveOrder() {
  await pressButton('Approve');
  await pressButton('Approve 126,400.40 ₽');
}

beforeEach(() => mockOrder());

describe('the Approvals tab', () => {
  test('shows the maximum amount exactly, as a row and as the total', async () => {
    mockLists([buildOrder({ amountKopecks: 99_999_999_999 })]);
    await renderApp(`${COMPANY_PATH}/approvals`);
    expect(await screen.findByText('1 payment awaits your approval')).toBeOnTheScreen();
    expect(screen.getAllByText('999,999,999.99 ₽')).toHaveLength(2);
  });

  test('shows the reason of a rejected order in the history', async () => {
    mockLists([], [buildOrder({ state: 'rejected', rejectReason: 'Paid by card' })]);
    await renderApp(`${COMPANY_PATH}/approvals`);
    expect(await screen.findByText('Rejected · Paid by card')).toBeOnTheScreen();
  });

  test('lists an order that arrives over the socket', async () => {
    mockLists([]);
    await renderApp(`${COMPANY_PATH}/approvals`);
    await screen.findByText('No payments yet');
    mockLists([buildOrder()]);
    await fakeSocket.receiveEvent('order:new', buildOrder());
    expect(await screen.findByText('Arabica Trade')).toBeOnTheScreen();
  });

  test('opens a listed order offline, with its buttons disabled', async () => {
    mockLists([buildOrder()]);
    httpMock.onGet('/orders/order-1').networkError();
    await renderApp(`${COMPANY_PATH}/approvals`);
    await setServerReachable(false);
    await pressButton(/Arabica Trade/);
    expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('does not allow an approval while the warnings of the order are unknown', async () => {
    mockLists([buildOrder()]);
    httpMock.onGet('/orders/order-1').reply(500, buildErrorBody('server_error'));
    await renderApp(`${COMPANY_PATH}/approvals`);
    await pressButton(/Arabica Trade/);
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

describe('an order', () => {
  test('is approved after the confirmation and the device check', async () => {
    mockTransition(DECISION_PATH, 'approved');
    const { adapters } = await renderApp(ORDER_SCREEN);
    await approveOrder();
    expect(await screen.findByText('Send to the bank')).toBeOnTheScreen();
    expect(adapters.deviceAuthenticator.confirmIdentity).toHaveBeenCalledTimes(1);
    expect(listRequestBodies('post', DECISION_PATH)).toEqual([{ state: 'approved' }]);
  });

  test('is approved while NetInfo reports no network but the server answers', async () => {
    mockTransition(DECISION_PATH, 'approved');
    await renderApp(ORDER_SCREEN);
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    await act(async () => listener({ isConnected: false, isInternetReachable: false } as NetInfoState));
    await approveOrder();
    expect(await screen.findByText('Send to the bank')).toBeOnTheScreen();
  });

  test('is not approved when the device check is cancelled', async () => {
    const confirmIdentity = jest.fn().mockResolvedValue(false);
    await renderApp(ORDER_SCREEN, { adapters: { deviceAuthenticator: { confirmIdentity } } });
    await approveOrder();
    await waitFor(() => expect(confirmIdentity).toHaveBeenCalled());
    expect(listRequestBodies('post', DECISION_PATH)).toEqual([]);
  });

  test.each([
    [403, 'owner_required', 'Only the owner of the company can do this.'],
    [409, 'order_expired', 'The due date of this payment has passed.'],
  ])('shows the reason of a %s response', async (status, code, expectedText) => {
    httpMock.onPost(DECISION_PATH).reply(status, buildErrorBody(code));
    await renderApp(ORDER_SCREEN);
    await approveOrder();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is not rejected with a blank reason', async () => {
    await renderApp(ORDER_SCREEN);
    await pressButton('Reject');
    await fillField('Reason', '  ');
    await pressButton('Reject payment');
    expect(await screen.findByText('Tell the accountant why')).toBeOnTheScreen();
    expect(listRequestBodies('post', DECISION_PATH)).toEqual([]);
  });

  test('has no decision buttons after its due date, even before the server expires it', async () => {
    mockOrder({ dueDate: '2020-01-15' });
    await renderApp(ORDER_SCREEN);
    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Approve|Reject/ })).toBeNull();
  });

  test('warns of a changed account', async () => {
    mockOrder({ warnings: [{ kind: 'account_changed', values: { count: 6, accountSuffix: '4410' } }] });
    await renderApp(ORDER_SCREEN);
    expect(await screen.findByText(/Your last 6 payments .* ending in 4410/)).toBeOnTheScreen();
  });

  test('is cancelled by the team after a confirmation', async () => {
    mockTransition('/orders/order-1/cancellation', 'cancelled');
    await renderApp(ORDER_SCREEN, { role: 'primary' });
    await pressButton('Cancel order');
    await pressButton('Yes, cancel the order');
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('offers only its PDF once it is paid', async () => {
    mockOrder({ state: 'approved', paidAt: '2027-01-12' });
    await renderApp(ORDER_SCREEN);
    expect(await screen.findByText('PDF')).toBeOnTheScreen();
    expect(screen.queryByText(/Bank file|QR code/)).toBeNull();
  });
});
