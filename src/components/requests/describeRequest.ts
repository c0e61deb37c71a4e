import { isOutstanding } from '@/domain/documentRequests';
import type { DocumentRequestResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatDate, formatMoney, joinParts, NO_BREAK_SPACE } from '@/i18n/format';

/** "12,000 ₽ paid 18 Dec", or '' for a request without an amount. */
function describePayment({ amountKopecks, paidOn }: DocumentRequestResponse): string {
  if (amountKopecks === null) return '';
  const amount = formatMoney(amountKopecks);
  return paidOn ? i18n.t('requests.paidOn', { amount, date: formatDate(paidOn) }) : amount;
}

/** "CleanPro · 12,000 ₽ paid 18 Dec · by 12 Jan". The counterparty is left out if the title names it. */
export function describeRequest(request: DocumentRequestResponse): string {
  const { title, counterparty, dueDate } = request;
  const details = joinParts(counterparty && !title.includes(counterparty) && counterparty, describePayment(request));
  const dueText = i18n.t(details ? 'requests.dueSuffix' : 'requests.due', { date: formatDate(dueDate) });
  return joinParts(details, isOutstanding(request) && dueText.replaceAll(' ', NO_BREAK_SPACE));
}

export function describeReturn(reason: string | null): string {
  return reason ? i18n.t('requests.returned', { reason }) : i18n.t('requests.statuses.returned');
}
