import { parseAmount } from '@/domain/money';

import { i18n } from '..';
import { formatAmountInput, formatFileSize, formatFullDate, formatMoney, formatMonth } from '../format';

test.each([
  ['en', 99_999_999_999, '999,999,999.99 ₽'],
  ['en', 780_000, '7,800 ₽'],
  ['ru', 12_640_040, '126 400,40 ₽'],
  ['ru', -5, '−0,05 ₽'],
])('formats money in %s: %d kopecks', async (language, kopecks, expected) => {
  await i18n.changeLanguage(language);
  expect(formatMoney(kopecks).replaceAll('\u00A0', ' ')).toBe(expected);
});

test.each(['en', 'ru'])('reads back the initial text of an amount field in %s', async (language) => {
  await i18n.changeLanguage(language);
  expect(parseAmount(formatAmountInput(123_456_705))).toBe(123_456_705);
});

test('declines the month in a Russian date but not in a title', async () => {
  await i18n.changeLanguage('ru');
  expect([formatFullDate('2027-05-01'), formatMonth('2027-05-01')]).toEqual(['1 мая 2027', 'Май 2027']);
});

test.each([
  [49_000, '48 KB'],
  [20 * 1024 * 1024, '20 MB'],
  [1_250_000, '1.2 MB'],
])('formats %d bytes', async (sizeBytes, expected) => {
  await i18n.changeLanguage('en');
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
