import dayjs from 'dayjs';

import type { PayAmounts, PayrollEntryDetails } from '@/generated';

import type { CalendarDate } from './dates';
import { getCalendarPeriod, getQuarterPeriod, type PeriodUnit } from './periods';

/** A month as `YYYY-MM`. */
export type Month = string;

export const MAX_VACATION_REQUEST_DAYS = 28;
export const MAX_STATEMENT_EMPLOYEE_COUNT = 250;
/** The first year for which the server has tax figures. */
const FIRST_PAYROLL_YEAR = 2020;
export const MONTHS_PER_YEAR = 12;
const LATEST_SALARY_DAY = 15;

export function getYear(date: CalendarDate): number {
  return dayjs(date).year();
}

export function getMonth(date: CalendarDate): Month {
  return addMonths(date, 0);
}

export function addMonths(date: CalendarDate, monthCount: number): Month {
  return dayjs(date).add(monthCount, 'month').format('YYYY-MM');
}

/** Counts both `startDate` and `endDate`. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs(endDate).diff(startDate, 'day') + 1;
}

/** Lists the years from `lastYear` back to `firstYear`. */
export function listYears(firstYear: number, lastYear: number): number[] {
  const yearCount = lastYear - Math.max(firstYear, FIRST_PAYROLL_YEAR) + 1;
  return Array.from({ length: yearCount }, (_, index) => lastYear - index);
}

/** Lists the months from the one after `today` back to that of `firstDate`. */
export function listPayrollMonths(firstDate: CalendarDate, today: CalendarDate): Month[] {
  const [firstMonth, lastMonth] = [getMonth(firstDate), addMonths(today, 1)];
  return listYears(getYear(firstMonth), getYear(lastMonth))
    .flatMap((year) => listYearMonths(year).reverse())
    .filter((month) => month >= firstMonth && month <= lastMonth);
}

export function listYearMonths(year: number): Month[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));
}

/** Lists the recent months, quarters and years since `hireDate` that a bonus of `accrualMonth` can reward. */
export function listBonusPeriods(accrualMonth: Month, hireDate: CalendarDate): string[] {
  const listEndDates = (unit: PeriodUnit, offsets: number[]) =>
    offsets.map((offset) => getCalendarPeriod(accrualMonth, unit, offset).dateTo).filter((date) => date >= hireDate);
  return [
    ...listEndDates('month', [-1]).map(getMonth),
    ...listEndDates('quarter', [0, -1, -2]).map(getQuarterPeriod),
    ...listEndDates('year', [0, -1]).map((date) => String(getYear(date))),
  ];
}

/** Splits ascending `months` into runs of consecutive months. */
export function groupConsecutiveMonths(months: Month[]): { firstMonth: Month; lastMonth: Month }[] {
  const runs: { firstMonth: Month; lastMonth: Month }[] = [];
  for (const month of months) {
    const run = runs.at(-1);
    if (run && addMonths(run.lastMonth, 1) === month) run.lastMonth = month;
    else runs.push({ firstMonth: month, lastMonth: month });
  }
  return runs;
}

/** Returns the payment that is due next: last month's salary until the 15th, and then this month's advance. */
export function getUpcomingPayment(today: CalendarDate): { paymentType: 'salary' | 'advance'; period: Month } {
  return dayjs(today).date() <= LATEST_SALARY_DAY
    ? { paymentType: 'salary', period: addMonths(today, -1) }
    : { paymentType: 'advance', period: getMonth(today) };
}

export function sumEntries(entries: Pick<PayrollEntryDetails, 'grossKopecks' | 'taxKopecks'>[]): PayAmounts {
  const grossKopecks = entries.reduce((total, entry) => total + entry.grossKopecks, 0);
  const taxKopecks = entries.reduce((total, entry) => total + entry.taxKopecks, 0);
  return { grossKopecks, taxKopecks, netKopecks: grossKopecks - taxKopecks };
}
