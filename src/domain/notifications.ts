import type { NotificationKind, NotificationResponse } from '@/generated';

import { getDemandPath, getMessagePath, getOrderPath, getReportPath, getRequestPath } from './paths';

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
  if (message.order) return getOrderPath(message.order);
  if (message.demand) return getDemandPath(message.demand);
  if (message.report) return getReportPath(message.report);
  if (message.documentRequest) return getRequestPath(message.documentRequest);
  return getMessagePath(message.companyId, message.id);
}

export function isNotificationTarget(notification: NotificationResponse, pathname: string | null): boolean {
  return getNotificationPath(notification).split('?')[0] === pathname;
}
