import type { MessageResponse, NotificationKind, NotificationResponse } from '@/generated';

import { i18n } from '.';
import { formatMoney, joinParts } from './format';
import { formatReportPeriod } from './reportPeriods';

/** Returns the texts of a notification for the inbox and the system's tray. */
export function describeNotification({ kind, message }: NotificationResponse): { title: string; details: string } {
  return { title: getTitle(kind, message), details: describeContent(message) };
}

function getTitle(kind: NotificationKind, { author, order }: MessageResponse): string {
  if (kind === 'message' && author?.displayName) return author.displayName;
  if (order && order.state !== 'awaiting') return i18n.t(`notifications.settledOrderTitles.${order.state}`);
  return i18n.t(`notifications.titles.${kind}`);
}

function describeContent({ order, report, botJob, body, attachments }: MessageResponse): string {
  if (order) return joinParts(order.payee, formatMoney(order.amountKopecks));
  if (report) return joinParts(report.title, formatReportPeriod(report.period));
  if (botJob) return joinParts(i18n.t(`bot.types.${botJob.type}.cardTitle`), botJob.employeeName);
  return body || attachments.map(({ fileName }) => fileName).join(', ');
}
