import type { MessageResponse, NotificationResponse } from '@/generated';

import { i18n } from '.';
import { formatMoney, joinParts } from './format';
import { formatReportPeriod } from './reportPeriods';

/** Words a notification for the inbox and the system's tray. */
export function describeNotification({ kind, message }: NotificationResponse): { title: string; details: string } {
  const authorName = kind === 'message' && message.author?.displayName;
  return { title: authorName || i18n.t(`notifications.titles.${kind}`), details: describeContent(message) };
}

function describeContent({ order, report, body, attachments }: MessageResponse): string {
  if (order) return joinParts(order.payee, formatMoney(order.amountKopecks));
  if (report) return joinParts(report.title, formatReportPeriod(report.period));
  return body || attachments.map(({ fileName }) => fileName).join(', ');
}
