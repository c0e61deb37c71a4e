import dayjs from 'dayjs';

import type { DocumentRequestResponse } from '@/generated';

import type { CalendarDate } from './dates';
import { getCalendarPeriod } from './periods';

export const MAX_BATCH_SIZE = 100;

// A month's reports are due on this day of the next month.
const MONTH_CLOSING_DAY = 25;

/** Whether the client has to send a document for `request`. */
export function isOutstanding({ state }: DocumentRequestResponse): boolean {
  return state === 'open' || state === 'returned';
}

export function isFinished({ state }: DocumentRequestResponse): boolean {
  return state === 'closed' || state === 'cancelled';
}

/** Returns the first day of the month that accountants are closing on `today`. */
export function getClosingMonth(today: CalendarDate): CalendarDate {
  return getCalendarPeriod(today, 'month', dayjs(today).date() > MONTH_CLOSING_DAY ? 0 : -1).dateFrom;
}
