import type { CompanyResponse, ReportAuthority, ReportForm } from '@/generated';

import { type CalendarDate, getToday } from './dates';
import { getCalendarPeriod, getQuarter, getQuarterPeriod } from './periods';

// An audit covers three earlier years, so the team may file corrections that far back for a new client.
const CORRECTION_YEAR_COUNT = 3;

export const REPORT_AUTHORITIES = ['tax', 'pension_social', 'statistics', 'other'] satisfies ReportAuthority[];

export const FORM_AUTHORITIES: Record<ReportForm, ReportAuthority> = {
  simplified_tax_return: 'tax',
  vat_return: 'tax',
  profit_tax_return: 'tax',
  withheld_tax_report: 'tax',
  contributions_report: 'tax',
  personal_data_report: 'tax',
  injury_insurance_report: 'pension_social',
  service_record_report: 'pension_social',
  financial_statements: 'tax',
  personal_tax_return: 'tax',
  advance_tax_notice: 'tax',
  payroll_tax_notice: 'tax',
  month_end_tax_notice: 'tax',
};

export const REPORT_FORMS = Object.keys(FORM_AUTHORITIES) as ReportForm[];

const QUARTER_SUFFIXES = ['-Q1', '-Q2', '-Q3', '-Q4'];
const MONTH_SUFFIXES = Array.from({ length: 12 }, (_, index) => `-${String(index + 1).padStart(2, '0')}`);
/** A report's period is a year followed by one of these: `2027`, `2027-Q1` or `2027-03`. */
export const PERIOD_SUFFIXES = ['', ...QUARTER_SUFFIXES, ...MONTH_SUFFIXES];

export function splitReportPeriod(period: string): { year: string; suffix: string } {
  return { year: period.slice(0, 4), suffix: period.slice(4) };
}

/** Lists the years that the company can have reports for, the current one first. */
export function listReportYears({ createdAt, timeZone }: CompanyResponse): string[] {
  const currentYear = parseInt(getToday(timeZone), 10);
  const firstYear = Math.min(parseInt(createdAt, 10), currentYear) - CORRECTION_YEAR_COUNT;
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => String(currentYear - index));
}

/** Lists the years, the latest first, with the quarters that have begun under the latest two. */
export function listFilterPeriods(company: CompanyResponse): string[] {
  const quarterCounts = [getQuarter(getToday(company.timeZone)), QUARTER_SUFFIXES.length];
  return listReportYears(company).flatMap((year, index) => {
    const quarters = QUARTER_SUFFIXES.slice(0, quarterCounts[index] ?? 0).map((suffix) => year + suffix);
    return [year, ...quarters.reverse()];
  });
}

export function getPreviousQuarter(today: CalendarDate): string {
  return getQuarterPeriod(getCalendarPeriod(today, 'quarter', -1).dateFrom);
}
