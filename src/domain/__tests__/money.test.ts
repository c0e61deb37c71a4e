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
