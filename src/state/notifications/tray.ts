import type { Push, PushGateway } from '@/adapters/PushGateway';
import { getNotificationPath } from '@/domain/notifications';
import type { NotificationResponse } from '@/generated';
import { describeNotification } from '@/i18n/notificationText';
import type { UserStorage } from '@/storage/UserStorage';

import { useOpenChatStore } from '../chat/openChat';

const RECORD_NAME = 'handledNotificationIds';
const MAX_HANDLED_ID_COUNT = 300;
const MAX_PUSHES_PER_UPDATE = 10;

/** Makes the system's tray match `unread`, which is newest first. Each notification is shown at most once. */
export async function updateTray(
  unread: NotificationResponse[],
  pushGateway: PushGateway,
  storage: UserStorage,
): Promise<void> {
  const unreadIds = unread.map(({ id }) => id);
  // What was already unread at sign-in is left to the inbox.
  const handledIds = (await storage.readRecord<string[]>(RECORD_NAME)) ?? unreadIds;
  await storage.writeRecord(RECORD_NAME, [...new Set([...unreadIds, ...handledIds])].slice(0, MAX_HANDLED_ID_COUNT));
  if ((await pushGateway.getPermission()) !== 'granted') return;

  const enabled = unread.filter(({ isMuted }) => !isMuted);
  await pushGateway.keepPushes(enabled.map(({ id }) => id));
  const newPushes = enabled
    .filter(({ id, company }) => !handledIds.includes(id) && company.id !== useOpenChatStore.getState().companyId)
    .slice(0, MAX_PUSHES_PER_UPDATE)
    .map(buildPush);
  for (const push of newPushes.reverse()) await pushGateway.showPush(push);
}

function buildPush(notification: NotificationResponse): Push {
  const { id, kind, company } = notification;
  const { title, details } = describeNotification(notification);
  const body = details ? `${title}: ${details}` : title;
  return { id, kind, companyId: company.id, path: getNotificationPath(notification), title: company.name, body };
}
