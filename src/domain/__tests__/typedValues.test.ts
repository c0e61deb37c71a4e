import { getToday } from '../dates';
import { hasInnChecksumError } from '../inn';
import { parseAmount } from '../money';

test.each([
  ['12 500,50', 1_250_050],
  ['12\u00A0500,50', 1_250_050],
  ['12500.5', 1_250_050],
  ['19,99', 1999],
  ['1 200 ₽', 120_000],
  ['999 999 999,99', 99_999_999_999],
])('reads the amount %j', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['1,234', '-5', '', '1e3', '1.2.3'])('refuses the amount %j', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test.each(['7707083893', '0207895252', '123456789047', '7707 083 893'])('accepts the checksum of INN %s', (inn) => {
  expect(hasInnChecksumError(inn)).toBe(false);
});

test.each(['1234567895', '123456789037', '0000000000'])('finds the checksum error in INN %s', (inn) => {
  expect(hasInnChecksumError(inn)).toBe(true);
});

test.each([
  ['Europe/Moscow', '2027-02-28'],
  ['Asia/Vladivostok', '2027-03-01'],
])('takes today from the time zone %s', (timeZone, expected) => {
  expect(getToday(timeZone, new Date('2027-02-28T14:30:00Z'))).toBe(expected);
});
