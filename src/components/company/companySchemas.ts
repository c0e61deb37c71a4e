import { z } from 'zod';

import { BIK_PATTERN, isValidCorrespondentAccount, isValidSettlementAccount, KPP_PATTERN } from '@/domain/bankDetails';
import { INN_LENGTHS, isWellFormedInn } from '@/domain/inn';
import type { Industry, LegalForm, TaxRegime } from '@/generated';
import { i18n } from '@/i18n';
import { formatInteger } from '@/i18n/format';
import {
  buildOptionalTextSchema,
  buildTextSchema,
  choiceSchema,
  convertEmptyToNull,
  digitsSchema,
  optionalAmountSchema,
} from '@/ui/form/schemas';

export const LEGAL_FORMS = ['llc', 'sole'] as const satisfies LegalForm[];
export const TAX_REGIMES = [
  'simplified_income',
  'simplified_profit',
  'patent',
  'general',
] as const satisfies TaxRegime[];
export const INDUSTRIES = [
  'retail',
  'wholesale',
  'manufacturing',
  'construction',
  'catering',
  'services',
  'franchise',
  'other',
] as const satisfies Industry[];

const MAX_EMPLOYEE_COUNT = 10_000;
const MAX_MONTHLY_OPS = 1_000_000;
const OKTMO_PATTERN = /^(\d{8}|\d{11})$/;

function buildCountSchema(maxCount: number) {
  const getMessage = () => i18n.t('company.validation.count', { maxCount: formatInteger(maxCount) });
  return digitsSchema
    .refine((text) => /^\d+$/.test(text) && Number(text) <= maxCount, { error: getMessage })
    .transform(Number);
}

function buildOptionalCodeSchema(pattern: RegExp, name: 'kpp' | 'oktmo' | 'bik') {
  return digitsSchema
    .toUpperCase()
    .refine((text) => text === '' || pattern.test(text), { error: () => i18n.t(`company.validation.${name}`) })
    .transform(convertEmptyToNull);
}

const legalForm = z.enum(LEGAL_FORMS);

// Rules across fields sit in small objects, because zod skips them while another field of their object is invalid.
const innSchema = z.object({ legalForm, inn: digitsSchema }).superRefine((values, context) => {
  if (!isWellFormedInn(values.inn) || values.inn.length !== INN_LENGTHS[values.legalForm]) {
    context.addIssue({ code: 'custom', path: ['inn'], message: i18n.t(`company.validation.inn.${values.legalForm}`) });
  }
});

const getAccountMessage = () => i18n.t('company.validation.account');
const bankSchema = z
  .object({
    bankBik: buildOptionalCodeSchema(BIK_PATTERN, 'bik'),
    bankAccount: digitsSchema.transform(convertEmptyToNull),
    bankCorrespondentAccount: digitsSchema.transform(convertEmptyToNull),
  })
  .refine(({ bankAccount: account, bankBik }) => !account || isValidSettlementAccount(account, bankBik ?? ''), {
    path: ['bankAccount'],
    error: getAccountMessage,
  })
  .refine(
    ({ bankCorrespondentAccount: account, bankBik }) => !account || isValidCorrespondentAccount(account, bankBik ?? ''),
    { path: ['bankCorrespondentAccount'], error: getAccountMessage },
  );

const descriptionSchema = z.object({
  name: buildTextSchema(),
  industry: choiceSchema.pipe(z.enum(INDUSTRIES)),
});

const feeFactorsSchema = z.object({
  legalForm,
  employeeCount: buildCountSchema(MAX_EMPLOYEE_COUNT),
  monthlyOps: buildCountSchema(MAX_MONTHLY_OPS),
});

export const planSchema = feeFactorsSchema.extend({ feeOverrideKopecks: optionalAmountSchema });

export const applicationSchema = descriptionSchema
  .extend({ displayName: buildTextSchema() })
  .and(feeFactorsSchema)
  .and(innSchema);

export const detailsSchema = descriptionSchema
  .extend({
    kpp: buildOptionalCodeSchema(KPP_PATTERN, 'kpp'),
    oktmo: buildOptionalCodeSchema(OKTMO_PATTERN, 'oktmo'),
    directorName: buildOptionalTextSchema().transform(convertEmptyToNull),
    taxRegime: z.enum(TAX_REGIMES).nullable(),
    timeZone: z.string(),
    bankName: buildOptionalTextSchema().transform(convertEmptyToNull),
  })
  .and(innSchema)
  .and(bankSchema);

export type IdentityValues = z.input<typeof descriptionSchema> & z.input<typeof innSchema>;
export type DetailsValues = z.input<typeof detailsSchema>;
