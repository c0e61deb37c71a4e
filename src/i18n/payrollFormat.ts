import type { CalendarDate } from '@/domain/dates';
import { getMonth, getYear, groupConsecutiveMonths, type Month } from '@/domain/payroll';
import type { BotJobResponse, PayrollGap } from '@/generated';

import { getLanguage, i18n } from '.';
import { formatDate, formatMoment, formatMonth, joinParts } from './format';

/** "1–14 Feb" or "25 Jan – 7 Feb" */
export function formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
  if (startDate === endDate) return formatDate(endDate);
  const isOneMonth = getMonth(startDate) === getMonth(endDate);
  return `${isOneMonth ? `${formatMoment(startDate, 'D')}–` : `${formatDate(startDate)} – `}${formatDate(endDate)}`;
}

/** "January – March 2026, May 2026", for the middle of a sentence. */
function formatMonthList(months: Month[]): string {
  const runs = groupConsecutiveMonths(months).map(({ firstMonth, lastMonth }) => {
    if (firstMonth === lastMonth) return formatMonth(lastMonth);
    const isOneYear = getYear(firstMonth) === getYear(lastMonth);
    return `${isOneYear ? formatMoment(firstMonth, 'MMMM') : formatMonth(firstMonth)} – ${formatMonth(lastMonth)}`;
  });
  return getLanguage() === 'ru' ? runs.join(', ').toLowerCase() : runs.join(', ');
}

export function describeGap({ kind, months, years }: PayrollGap): string {
  return i18n.t(`bot.gaps.${kind}`, { months: formatMonthList(months), years: years.join(', ') });
}

/** "Anna Belova · 1–14 Feb · Annual paid" */
export function describeJob({ params, employeeName }: Pick<BotJobResponse, 'params' | 'employeeName'>): string {
  if ('year' in params) return joinParts(employeeName, String(params.year));
  if ('period' in params) {
    const subject = employeeName ?? i18n.t('bot.employeeCount', { count: params.employeeIds.length });
    return joinParts(i18n.t(`employees.paymentTypes.${params.paymentType}`), formatMonth(params.period), subject);
  }
  const kind = 'vacationType' in params && i18n.t(`bot.vacationTypes.${params.vacationType}`);
  return joinParts(employeeName, formatDateRange(params.startDate, params.endDate), kind);
}
