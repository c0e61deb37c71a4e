import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { optionalFileSchema } from '@/components/files/FileField';
import {
  ACCOUNT_PATTERN,
  BIK_PATTERN,
  isValidCorrespondentAccount,
  isValidSettlementAccount,
  KPP_PATTERN,
} from '@/domain/bankDetails';
import { addDays, type CalendarDate } from '@/domain/dates';
import { MAX_PAYEE_LENGTH, MAX_PURPOSE_LENGTH } from '@/domain/orders';
import type { MediaResponse, OrderCreate, OrderDetails, PayeeResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatAmountInput } from '@/i18n/format';
import {
  amountSchema,
  buildOptionalTextSchema,
  buildTextSchema,
  dateSchema,
  digitsSchema,
  innSchema,
} from '@/ui/form/schemas';

const DEFAULT_TERM_DAYS = 3;

const fieldsSchema = z.object({
  payee: buildTextSchema(MAX_PAYEE_LENGTH),
  payeeInn: innSchema,
  payeeKpp: digitsSchema
    .toUpperCase()
    .refine((kpp) => !kpp || KPP_PATTERN.test(kpp), { error: () => i18n.t('orders.form.kppInvalid') }),
  amount: amountSchema,
  purpose: buildTextSchema(MAX_PURPOSE_LENGTH),
  dueDate: dateSchema,
  isConfidential: z.boolean(),
  isSingleTaxPayment: z.boolean(),
  sourceFile: optionalFileSchema,
  sourceMedia: z.custom<MediaResponse>().nullable(),
});

/** The bank details are optional as a whole. */
const bankSchema = z
  .object({
    bankName: buildOptionalTextSchema(),
    bankBik: digitsSchema,
    bankAccount: digitsSchema,
    bankCorrespondentAccount: digitsSchema,
  })
  .superRefine((details, context) => {
    if (!Object.values(details).some(Boolean)) return;
    const { bankName, bankBik, bankAccount, bankCorrespondentAccount } = details;
    const messages = {
      bankName: !bankName && i18n.t('common.validation.required'),
      bankBik: !BIK_PATTERN.test(bankBik) && i18n.t('orders.form.bikInvalid'),
      bankAccount: findAccountError(bankAccount, bankBik, isValidSettlementAccount),
      bankCorrespondentAccount:
        bankCorrespondentAccount && findAccountError(bankCorrespondentAccount, bankBik, isValidCorrespondentAccount),
    };
    for (const [name, message] of Object.entries(messages)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export const orderSchema = z.intersection(fieldsSchema, bankSchema);

type OrderValues = z.input<typeof orderSchema>;
export type OrderOutput = z.output<typeof orderSchema>;
export type OrderFormState = UseFormReturn<OrderValues, unknown, OrderOutput>;

function findAccountError(account: string, bik: string, isValid: typeof isValidSettlementAccount): string | null {
  if (!ACCOUNT_PATTERN.test(account)) return i18n.t('orders.form.accountInvalid');
  return BIK_PATTERN.test(bik) && !isValid(account, bik) ? i18n.t('orders.form.controlKeyInvalid') : null;
}

export function getPayeeValues(payee?: PayeeResponse): Pick<OrderValues, keyof PayeeResponse> {
  return {
    payee: payee?.payee ?? '',
    payeeInn: payee?.payeeInn ?? '',
    payeeKpp: payee?.payeeKpp ?? '',
    bankName: payee?.bankName ?? '',
    bankBik: payee?.bankBik ?? '',
    bankAccount: payee?.bankAccount ?? '',
    bankCorrespondentAccount: payee?.bankCorrespondentAccount ?? '',
  };
}

/** Returns empty values, or those of `original` with a new due date. */
export function getInitialValues(today: CalendarDate, original?: OrderDetails): OrderValues {
  return {
    ...getPayeeValues(original),
    amount: formatAmountInput(original?.amountKopecks),
    purpose: original?.purpose ?? '',
    dueDate: addDays(today, DEFAULT_TERM_DAYS),
    isConfidential: original?.isConfidential ?? false,
    isSingleTaxPayment: original?.isSingleTaxPayment ?? false,
    sourceFile: null,
    // The invoice of an approved order is settled, so a repeat needs a new one.
    sourceMedia: original && original.state !== 'approved' ? original.source : null,
  };
}

export function fillValues(form: OrderFormState, values: Partial<OrderValues>): void {
  form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true });
}

export function buildNewOrder(values: OrderOutput, source: MediaResponse | null): OrderCreate {
  return {
    payee: values.payee,
    payeeInn: values.payeeInn,
    payeeKpp: values.payeeKpp || null,
    amountKopecks: values.amount,
    purpose: values.purpose,
    dueDate: values.dueDate,
    isConfidential: values.isConfidential,
    isSingleTaxPayment: values.isSingleTaxPayment,
    sourceMediaId: source?.mediaId ?? null,
    bankName: values.bankName || null,
    bankBik: values.bankBik || null,
    bankAccount: values.bankAccount || null,
    bankCorrespondentAccount: values.bankCorrespondentAccount || null,
  };
}
