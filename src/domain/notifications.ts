import type { NotificationKind, NotificationResponse } from '@/generated';

import { getMessagePath } from './paths';

export const NOTIFICATION_KINDS: NotificationKind[] = [
  'message',
  'bot_job',
  'order',
  'document_request',
  'demand',
  'report',
];
/** Staff create the other kinds themselves. */
export const STAFF_NOTIFICATION_KINDS: NotificationKind[] = ['message', 'bot_job'];

/** Returns the screen that shows the item of a notification. */
export function getNotificationPath({ message }: NotificationResponse): string {
  const companyPath = `/companies/${message.companyId}`;
  if (message.order) return `${companyPath}/orders/${message.order.id}`;
  if (message.demand) return `${companyPath}/demands/${message.demand.id}`;
  if (message.report) return `${companyPath}/reports/${message.report.id}`;
  return getMessagePath(message.companyId, message.id);
}

export function isNotificationTarget(notification: NotificationResponse, pathname: string | null): boolean {
  return getNotificationPath(notification).split('?')[0] === pathname;
}
