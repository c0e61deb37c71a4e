import 'dayjs/locale/ru';

import dayjs from 'dayjs';

import { KOPECKS_PER_RUBLE } from '@/domain/money';
import type { Period } from '@/domain/periods';

import { getLanguage, i18n } from '.';

export const NO_BREAK_SPACE = '\u00A0';
const SEPARATORS = { en: { group: ',', decimal: '.' }, ru: { group: NO_BREAK_SPACE, decimal: ',' } };
const BYTES_PER_KILOBYTE = 1024;

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, SEPARATORS[getLanguage()].group);
}

/** Splits an amount into "126,400" and ".40 ₽". Zero kopecks are left out. */
export function formatMoneyParts(amountKopecks: number): { rubles: string; suffix: string } {
  const kopecks = Math.abs(amountKopecks) % KOPECKS_PER_RUBLE;
  const rubles = (Math.abs(amountKopecks) - kopecks) / KOPECKS_PER_RUBLE;
  const fraction = kopecks === 0 ? '' : SEPARATORS[getLanguage()].decimal + String(kopecks).padStart(2, '0');
  return { rubles: (amountKopecks < 0 ? '−' : '') + formatInteger(rubles), suffix: `${fraction}${NO_BREAK_SPACE}₽` };
}

export function formatMoney(amountKopecks: number): string {
  const { rubles, suffix } = formatMoneyParts(amountKopecks);
  return rubles + suffix;
}

/** Formats the initial text of an amount field, in a form that `parseAmount` reads back. */
export function formatAmountInput(amountKopecks: number | null | undefined): string {
  if (amountKopecks === null || amountKopecks === undefined) return '';
  return formatMoney(amountKopecks).replaceAll(SEPARATORS[getLanguage()].group, ' ').replace('₽', '').trim();
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) return i18n.t('common.size.kilobytes', { value: kilobytes });
  const megabytes = String(Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1)));
  return i18n.t('common.size.megabytes', { value: megabytes.replace('.', SEPARATORS[getLanguage()].decimal) });
}

/** Formats a calendar date, or a timestamp in the device's time zone, with a dayjs `template`. */
export function formatMoment(value: string, template: string): string {
  const text = dayjs(value).locale(getLanguage()).format(template);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "8 Jan 2027" */
export function formatFullDate(value: string): string {
  return formatMoment(value, 'D MMM YYYY');
}

/** "8 Jan", with the year unless the date is within half a year of today. */
export function formatDate(value: string): string {
  return Math.abs(dayjs().diff(value, 'month')) < 6 ? formatMoment(value, 'D MMM') : formatFullDate(value);
}

/** "8 Jan" on one line, where the context gives the year. */
export function formatDayAndMonth(value: string): string {
  return formatMoment(value, `D${NO_BREAK_SPACE}MMM`);
}

/** "1 Jan – 12 Jan" */
export function formatPeriod({ dateFrom, dateTo }: Period): string {
  return dateFrom === dateTo ? formatDate(dateTo) : `${formatDate(dateFrom)} – ${formatDate(dateTo)}`;
}

/** "Today", "Yesterday" or "8 Jan" */
export function formatDay(value: string): string {
  if (dayjs().isSame(value, 'day')) return i18n.t('common.today');
  if (dayjs().subtract(1, 'day').isSame(value, 'day')) return i18n.t('common.yesterday');
  return formatDate(value);
}

/** "January 2027" */
export function formatMonth(value: string): string {
  return formatMoment(value, 'MMMM YYYY');
}

/** "09:24" */
export function formatTime(timestamp: string): string {
  return formatMoment(timestamp, 'HH:mm');
}

/** "Today, 09:24" */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

// In a translation: {{amountKopecks, money}} and {{dueDate, date}}.
i18n.services.formatter?.add('money', formatMoney);
i18n.services.formatter?.add('date', formatFullDate);

/** Joins the non-empty parts of a caption: "PDF · 2 pages". */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
