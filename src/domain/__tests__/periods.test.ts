import { getCalendarPeriod } from '../periods';

test.each([
  ['2028-03-31', 'month', -1, '2028-02-01', '2028-02-29'],
  ['2027-05-20', 'quarter', 0, '2027-04-01', '2027-06-30'],
  ['2027-01-01', 'quarter', -1, '2026-10-01', '2026-12-31'],
  ['2027-12-31', 'year', -1, '2026-01-01', '2026-12-31'],
] as const)('from %s, the %s at offset %i is %s to %s', (date, unit, offset, dateFrom, dateTo) => {
  expect(getCalendarPeriod(date, unit, offset)).toEqual({ dateFrom, dateTo });
});
