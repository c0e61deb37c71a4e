export const KOPECKS_PER_RUBLE = 100;
export const MAX_AMOUNT_KOPECKS = 99_999_999_999;

/** Parses a typed amount such as "12 500,50" into kopecks. Returns null if it is malformed, negative or ambiguous. */
export function parseAmount(text: string): number | null {
  const match = /^(\d+)(?:[.,](\d{0,2}))?(?:₽|р\.?|руб\.?)?$/i.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const [, rubles, kopecks = ''] = match;
  return Number(`${rubles}${kopecks.padEnd(2, '0')}`);
}
