import { getToday } from '../dates';

test.each([
  ['Europe/Moscow', '2027-02-28'],
  ['Asia/Vladivostok', '2027-03-01'],
])('takes today from the time zone %s', (timeZone, expected) => {
  expect(getToday(timeZone, new Date('2027-02-28T14:30:00Z'))).toBe(expected);
});
