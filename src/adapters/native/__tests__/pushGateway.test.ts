import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Push } from '@/adapters/PushGateway';
import { NOTIFICATION_KINDS } from '@/domain/notifications';

import { pushGateway } from '../pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const push: Push = { id: 'push-1', kind: 'order', companyId: 'company-1', path: '/path', title: 'Title', body: 'Body' };
const response = { notification: { request: { content: { data: { push } } } } } as never;

beforeEach(() => jest.clearAllMocks());

test('has no device token', async () => {
  expect(await pushGateway.register()).toBeNull();
});

test('creates one channel per kind on Android only', async () => {
  await pushGateway.register();
  const channelIds = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(isAndroid ? NOTIFICATION_KINDS : []);
});

test('shows a push at once, in the channel of its kind', async () => {
  await pushGateway.showPush(push);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'push-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { push } },
    trigger: isAndroid ? { channelId: 'order' } : null,
  });
});

test('reports and clears the tap that started the app', () => {
  const handler = jest.fn();
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  pushGateway.onOpen(handler);
  expect(handler.mock.calls).toEqual([[push]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app runs', () => {
  const handler = jest.fn();
  pushGateway.onOpen(handler);
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall![0](response);
  expect(handler.mock.calls).toEqual([[push]]);
});

test('dismisses only the pushes that are not kept', async () => {
  const presented = ['kept', 'obsolete'].map((identifier) => ({ request: { identifier } }));
  jest.mocked(Notifications.getPresentedNotificationsAsync).mockResolvedValueOnce(presented as never);
  await pushGateway.keepPushes(['kept']);
  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([['obsolete']]);
});

test('shows the system prompt while it is available', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false, canAskAgain: true } as never);
  await pushGateway.requestPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

test('opens the system settings after a final denial', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce({ granted: false, canAskAgain: false } as never);
  await pushGateway.requestPermission();
  expect(openSettings).toHaveBeenCalled();
});
