import { splitReportPeriod } from '@/domain/reports';

import { i18n } from '.';
import { formatMoment } from './format';

/** "Whole year", "Q1" or "March" */
export function formatPeriodSuffix(suffix: string): string {
  if (suffix === '') return i18n.t('reports.wholeYear');
  if (!suffix.startsWith('-Q')) return formatMoment(`2000${suffix}`, 'MMMM');
  return i18n.t('reports.quarter', { quarter: suffix.slice(-1) });
}

/** "2027", "Q1 2027" or "March 2027" */
export function formatReportPeriod(period: string): string {
  const { year, suffix } = splitReportPeriod(period);
  return suffix === '' ? i18n.t('reports.yearPeriod', { year }) : `${formatPeriodSuffix(suffix)} ${year}`;
}
