import { z } from 'zod';

import { addDays, type CalendarDate } from '@/domain/dates';
import { getClosingMonth, MAX_BATCH_SIZE } from '@/domain/documentRequests';
import type { CompanyReference, DocType } from '@/generated';
import { i18n } from '@/i18n';
import {
  buildOptionalTextSchema,
  buildTextSchema,
  convertEmptyToNull,
  dateSchema,
  MAX_LONG_TEXT_LENGTH,
  optionalAmountSchema,
} from '@/ui/form/schemas';

const DEFAULT_TERM_DAYS = 5;

export const requestSchema = z.object({
  companies: z
    .array(z.custom<CompanyReference>())
    .min(1, { error: () => i18n.t('requests.form.clientsRequired') })
    .max(MAX_BATCH_SIZE, { error: () => i18n.t('requests.form.tooManyClients', { maxCount: MAX_BATCH_SIZE }) }),
  title: buildTextSchema(),
  comment: buildOptionalTextSchema(MAX_LONG_TEXT_LENGTH).transform(convertEmptyToNull),
  docType: z.custom<DocType | ''>().transform((docType) => docType || null),
  month: dateSchema,
  dueDate: dateSchema,
  counterparty: buildOptionalTextSchema().transform(convertEmptyToNull),
  amountKopecks: optionalAmountSchema.transform((amount) => amount || null),
  isConfidential: z.boolean(),
});

export type RequestInput = z.input<typeof requestSchema>;
export type RequestOutput = z.output<typeof requestSchema>;

export function buildDefaultValues(today: CalendarDate, companies: CompanyReference[]): RequestInput {
  return {
    companies,
    title: '',
    comment: '',
    docType: '',
    month: getClosingMonth(today),
    dueDate: addDays(today, DEFAULT_TERM_DAYS),
    counterparty: '',
    amountKopecks: '',
    isConfidential: false,
  };
}
