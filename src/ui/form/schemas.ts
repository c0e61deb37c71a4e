/** Zod schemas for common fields. Messages are functions, so they follow the current language. */
import { z } from 'zod';

import { isWellFormedInn, removeWhitespace } from '@/domain/inn';
import { MAX_AMOUNT_KOPECKS, parseAmount } from '@/domain/money';
import { i18n } from '@/i18n';
import { formatMoney } from '@/i18n/format';

const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 4000;

export function convertEmptyToNull(text: string): string | null {
  return text || null;
}

export function buildOptionalTextSchema(maxLength: number = MAX_SHORT_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('common.validation.tooLong', { maxLength }) });
}

export function buildTextSchema(maxLength: number = MAX_SHORT_TEXT_LENGTH): z.ZodString {
  return buildOptionalTextSchema(maxLength).min(1, { error: () => i18n.t('common.validation.required') });
}

export const choiceSchema = z.string().min(1, { error: () => i18n.t('common.validation.choiceRequired') });

export const dateSchema = z.string().min(1, { error: () => i18n.t('common.validation.dateRequired') });

/** A number that may be pasted with spaces. */
export const digitsSchema = z.string().overwrite(removeWhitespace);

export const innSchema = digitsSchema.refine(isWellFormedInn, { error: () => i18n.t('common.validation.inn') });

const amountError = { error: () => i18n.t('common.validation.amount') };
const kopecksSchema = z.number(amountError).max(MAX_AMOUNT_KOPECKS, {
  error: () => i18n.t('common.validation.amountTooLarge', { maxAmount: formatMoney(MAX_AMOUNT_KOPECKS) }),
});

/** Typed text to a positive number of kopecks. */
export const amountSchema = z.string().transform(parseAmount).pipe(kopecksSchema.positive(amountError));

/** Typed text to kopecks, zero included, or to null when the field is empty. */
export const optionalAmountSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : (parseAmount(text) ?? NaN)))
  .pipe(kopecksSchema.nullable());
