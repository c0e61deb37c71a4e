import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCompany, buildUser, COMPANY_PATH } from '@tests/builders/accounts';
import { buildMessage, buildMessagePage } from '@tests/builders/messages';
import { buildDemand, buildDemandNotification, buildNotification } from '@tests/builders/notices';
import { FakePushGateway } from '@tests/fakes/pushGateway';
import { fakeSocket } from '@tests/fakes/socket';
import { buildErrorBody, buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { pressButton, renderApp } from '@tests/renderApp';
import type { Push } from '@/adapters/PushGateway';
import type { MessageResponse, NotificationResponse, Role } from '@/generated';
import { closeSession } from '@/state/session';

const demandPush: Push = {
  id: 'message-1',
  kind: 'demand',
  title: 'Zerno Coffee',
  body: 'Regulator demand',
  companyId: 'company-1',
  path: `${COMPANY_PATH}/demands/demand-1`,
};
let pushGateway: FakePushGateway;
let inbox: NotificationResponse[];

const renderAt = (path: string, role: Role = 'owner') => renderApp(path, { role, adapters: { pushGateway } });
const listPushIds = () => pushGateway.pushes.map(({ id }) => id);

/** `toBeChecked` does not recognize Android's native switch, whose prop is `on`. */
function isSwitchOn(label: string) {
  const { props } = screen.getByLabelText(label);
  return props.on ?? props.value;
}

async function receiveMessages(...messages: MessageResponse[]) {
  await waitFor(() => expect(pushGateway.keepPushes).toHaveBeenCalled());
  inbox = messages.map((message) => buildNotification(message));
  await fakeSocket.receiveEvent('message:new', messages[0]);
}

beforeEach(() => {
  pushGateway = new FakePushGateway();
  jest.spyOn(pushGateway, 'keepPushes');
  inbox = [];
  httpMock.onGet(matchPath('/notifications')).reply(() => [200, buildPage(inbox)]);
  httpMock.onGet('/notification-settings').reply(200, { mutedKinds: [] });
  httpMock.onGet('/demands/demand-1').reply(200, buildDemand());
  httpMock.onPost(/^\/notifications\//).reply(204);
});

test('saves the device token in the profile', async () => {
  pushGateway = new FakePushGateway('device-token');
  httpMock.onPatch('/me').reply(200, buildUser());
  await renderAt('/notifications');
  await waitFor(() => expect(listRequestBodies('patch', '/me')).toContainEqual({ pushToken: 'device-token' }));
});

test('shows a push for another company but none for the open chat', async () => {
  await renderAt(`${COMPANY_PATH}/chat`);
  await receiveMessages(buildMessage(2, 'tax', { companyId: 'company-2' }), buildMessage(1));
  await waitFor(() => expect(listPushIds()).toEqual(['message-2']));
});

test('clears the tray and stops the background task when the session ends', async () => {
  const { adapters } = await renderAt('/notifications');
  await receiveMessages(buildMessage(1));
  await waitFor(() => expect(listPushIds()).toEqual(['message-1']));
  await act(() => closeSession(adapters));
  expect(listPushIds()).toEqual([]);
  expect(adapters.backgroundScheduler.stopTask).toHaveBeenCalled();
});

test('fetches the inbox when the gateway receives an unknown push', async () => {
  await renderAt('/notifications');
  await screen.findByText('Nothing new');
  inbox = [buildDemandNotification()];
  await act(() => pushGateway.showPush(demandPush));
  expect(await screen.findByText('Regulator demand')).toBeOnTheScreen();
});

test.each(['owner', 'tax'] as const)('opens the tapped item on a cold start for the role %s', async (role) => {
  pushGateway.tapPush(demandPush);
  await renderAt('/', role);
  expect(await screen.findByText('Explain the rent expenses')).toBeOnTheScreen();
});

test.each(['company-1', 'company-2'])(
  'leaves a client with one chat after opening a message of %s',
  async (companyId) => {
    httpMock.onGet('/companies/company-2').reply(200, buildCompany('owner', { id: 'company-2' }));
    const message = buildMessage(1, 'tax', { companyId });
    httpMock.onGet(matchPath(`/companies/${companyId}/messages`)).reply(200, buildMessagePage([message]));
    inbox = [buildNotification(message)];
    await renderAt(`${COMPANY_PATH}/chat`);
    await pressButton(/^Notifications/);
    await pressButton(/Message 1/);
    await screen.findByRole('button', { name: 'Search messages' });
    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
  },
);

test('marks a notification as read when its item opens', async () => {
  inbox = [buildDemandNotification()];
  await renderAt('/notifications');
  await pressButton(/Regulator demand/);
  await waitFor(() => expect(listRequestBodies('post', '/notifications/message-1/read')).toHaveLength(1));
});

test('marks all as read up to the newest listed notification', async () => {
  inbox = [buildDemandNotification()];
  await renderAt('/notifications');
  await pressButton('Mark all as read');
  expect(listRequestBodies('post', '/notifications/read')).toEqual([{ readUntil: inbox[0]!.createdAt }]);
});

test('asks for the permission at the first message, not at the start', async () => {
  pushGateway.permission = 'undetermined';
  await renderAt('/notifications');
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  await fakeSocket.receiveEvent('message:new', buildMessage(1, 'owner'));
  await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
});

test('switches one kind off', async () => {
  httpMock.onPut('/notification-settings/report', { isEnabled: false }).reply(200, { mutedKinds: ['report'] });
  await renderAt('/notifications/settings');
  fireEvent(await screen.findByLabelText('Filed reports'), 'valueChange', false);
  await waitFor(() =>
    expect(listRequestBodies('put', '/notification-settings/report')).toEqual([{ isEnabled: false }]),
  );
  expect(isSwitchOn('Filed reports')).toBe(false);
});

test('restores a switch that the server did not save', async () => {
  httpMock.onPut('/notification-settings/report').reply(500, buildErrorBody('server_error'));
  await renderAt('/notifications/settings');
  fireEvent(await screen.findByLabelText('Filed reports'), 'valueChange', false);
  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(isSwitchOn('Filed reports')).toBe(true);
});
