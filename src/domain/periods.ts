import dayjs from 'dayjs';

import { type CalendarDate, toCalendarDate } from './dates';

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

export type PeriodUnit = keyof typeof MONTH_COUNTS;

/** Both dates are included. */
export interface Period {
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
}

/** Returns the calendar month, quarter or year that is `offset` of them after the one that contains `date`. */
export function getCalendarPeriod(date: CalendarDate, unit: PeriodUnit, offset: number): Period {
  const monthCount = MONTH_COUNTS[unit];
  const monthStart = dayjs(date).startOf('month');
  const start = monthStart.add(offset * monthCount - (monthStart.month() % monthCount), 'month');
  return { dateFrom: toCalendarDate(start), dateTo: toCalendarDate(start.add(monthCount, 'month').subtract(1, 'day')) };
}

export function getQuarter(date: CalendarDate): number {
  return Math.floor(dayjs(date).month() / MONTH_COUNTS.quarter) + 1;
}

/** Returns the quarter of `date` as `2027-Q1`. */
export function getQuarterPeriod(date: CalendarDate): string {
  return `${dayjs(date).year()}-Q${getQuarter(date)}`;
}
