/** Each schema validates one bot form and turns its values into the job's request. */
import { z } from 'zod';

import { countDays, MAX_STATEMENT_EMPLOYEE_COUNT, MAX_VACATION_REQUEST_DAYS } from '@/domain/payroll';
import { i18n } from '@/i18n';
import type { BotJobRequest } from '@/state/payroll/botJobs';
import { convertEmptyToNull, dateSchema, digitsSchema } from '@/ui/form/schemas';

export const VACATION_TYPES = ['annual', 'unpaid', 'study'] as const;
export const STATEMENT_PAYMENT_TYPES = ['salary', 'advance', 'vacation_pay'] as const;

const employeeError = { error: () => i18n.t('bot.validation.employee') };
const employeeId = z.string().min(1, employeeError);

export function buildDateRangeSchema(maxDayCount = Infinity) {
  return z.object({ startDate: dateSchema, endDate: dateSchema }).superRefine(({ startDate, endDate }, context) => {
    if (!startDate || !endDate) return;
    const count = countDays(startDate, endDate);
    const addError = (message: string) => context.addIssue({ code: 'custom', path: ['endDate'], message });
    if (count < 1) addError(i18n.t('bot.errors.absence_dates_reversed'));
    if (count > maxDayCount) addError(i18n.t('bot.errors.absence_too_long', { count, maxDayCount }));
  });
}

export function buildCertificateSchema(getFirstYear: (employeeId: string) => number, maxYear: number) {
  return z
    .object({ employeeId, year: z.number() })
    .superRefine((values, context) => {
      const minYear = getFirstYear(values.employeeId);
      if (values.year >= minYear && values.year <= maxYear) return;
      const message = i18n.t('bot.errors.certificate_year_invalid', { minYear, maxYear });
      context.addIssue({ code: 'custom', path: ['year'], message });
    })
    .transform((params): BotJobRequest => ({ type: 'ndfl2', params }));
}

export const paymentsSchema = z
  .object({
    paymentType: z.enum(STATEMENT_PAYMENT_TYPES),
    period: z.string(),
    employeeIds: z
      .array(z.string())
      .min(1, employeeError)
      .max(MAX_STATEMENT_EMPLOYEE_COUNT, {
        error: () => i18n.t('bot.validation.tooManyEmployees', { maxCount: MAX_STATEMENT_EMPLOYEE_COUNT }),
      }),
    paidOn: z.string().transform(convertEmptyToNull),
  })
  .transform((params): BotJobRequest => ({ type: 'payments', params }));

export const vacationSchema = buildDateRangeSchema(MAX_VACATION_REQUEST_DAYS)
  .safeExtend({ employeeId, vacationType: z.enum(VACATION_TYPES) })
  .transform((params): BotJobRequest => ({ type: 'vacation', params }));

export const sickLeaveSchema = buildDateRangeSchema()
  .safeExtend({
    employeeId,
    certificateNumber: digitsSchema.regex(/^\d{12}$/, { error: () => i18n.t('bot.validation.certificateNumber') }),
  })
  .transform((params): BotJobRequest => ({ type: 'sick', params }));
