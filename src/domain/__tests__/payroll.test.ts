import {
  countDays,
  getUpcomingPayment,
  groupConsecutiveMonths,
  listBonusPeriods,
  listPayrollMonths,
  listYears,
} from '../payroll';

test('counts both ends of a range that crosses a daylight saving change', () => {
  expect(countDays('2027-03-01', '2027-03-28')).toBe(28);
});

test('lists the months from the next one back to the first', () => {
  expect(listPayrollMonths('2026-11-20', '2026-12-31')).toEqual(['2027-01', '2026-12', '2026-11']);
});

test('lists the bonus periods since the hire date', () => {
  expect(listBonusPeriods('2027-01', '2026-11-20')).toEqual(['2026-12', '2027-Q1', '2026-Q4', '2027', '2026']);
});

test('lists no year before the first one with tax figures', () => {
  expect(listYears(1998, 2021)).toEqual([2021, 2020]);
});

test('groups consecutive months across a new year', () => {
  expect(groupConsecutiveMonths(['2025-12', '2026-01', '2026-03'])).toEqual([
    { firstMonth: '2025-12', lastMonth: '2026-01' },
    { firstMonth: '2026-03', lastMonth: '2026-03' },
  ]);
});

test.each([
  ['2027-01-15', { paymentType: 'salary', period: '2026-12' }],
  ['2027-01-16', { paymentType: 'advance', period: '2027-01' }],
])('selects the upcoming payment on %s', (today, expected) => {
  expect(getUpcomingPayment(today)).toEqual(expected);
});
