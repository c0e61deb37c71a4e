import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { NOTIFICATION_KINDS } from '@/domain/notifications';
import type { NotificationKind } from '@/generated';
import { i18n } from '@/i18n';

import type { Push, PushGateway, PushPermission } from '../PushGateway';

export const pushGateway: PushGateway = {
  register: async () => {
    // Without a handler, nothing is displayed while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
    });
    if (Platform.OS === 'android') await Promise.all(NOTIFICATION_KINDS.map(createChannel));
    // A device token would come from FCM or APNs, and the product uses no push vendor.
    return null;
  },

  onReceive: (handler) => {
    const subscription = Notifications.addNotificationReceivedListener((received) => handler(readPush(received)));
    return () => subscription.remove();
  },

  onOpen: (handler) => {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(readPush(response.notification));
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  showPush: async (push) => {
    await Notifications.scheduleNotificationAsync({
      identifier: push.id,
      content: { title: push.title, body: push.body, sound: true, data: { push } },
      trigger: Platform.OS === 'android' ? { channelId: push.kind } : null,
    });
  },

  keepPushes: async (unreadIds) => {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      if (!unreadIds.includes(request.identifier)) await Notifications.dismissNotificationAsync(request.identifier);
    }
    // Android launchers derive the badge from the tray.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(unreadIds.length);
  },

  getPermission,

  requestPermission: async () => {
    if ((await getPermission()) === 'denied') await Linking.openSettings();
    else await Notifications.requestPermissionsAsync();
  },
};

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(kind: NotificationKind): Promise<void> {
  await Notifications.setNotificationChannelAsync(kind, {
    name: i18n.t(`notifications.switches.${kind}`),
    importance: kind === 'report' ? Notifications.AndroidImportance.DEFAULT : Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

function readPush(notification: Notifications.Notification): Push {
  return notification.request.content.data?.push as Push;
}
