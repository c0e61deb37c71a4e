import type { LegalForm } from '@/generated';

export const INN_LENGTHS: Record<LegalForm, number> = { llc: 10, sole: 12 };

const CHECKSUM_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

export function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

export function isWellFormedInn(inn: string): boolean {
  return /^(\d{10}|\d{12})$/.test(inn);
}

/** Whether `text` has the length of an INN but cannot be a real one. This warns and never blocks a form. */
export function hasInnChecksumError(text: string): boolean {
  const inn = removeWhitespace(text);
  if (!isWellFormedInn(inn)) return false;
  const checkDigitIndexes = inn.length === INN_LENGTHS.llc ? [9] : [10, 11];
  return inn.startsWith('00') || checkDigitIndexes.some((index) => calculateCheckDigit(inn, index) !== inn[index]);
}

function calculateCheckDigit(inn: string, checkDigitIndex: number): string {
  const weights = CHECKSUM_WEIGHTS.slice(-checkDigitIndex);
  return String((weights.reduce((sum, weight, index) => sum + weight * Number(inn[index]), 0) % 11) % 10);
}
