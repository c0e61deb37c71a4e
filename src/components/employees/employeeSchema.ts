import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { listYears, MONTHS_PER_YEAR } from '@/domain/payroll';
import type { EmployeeCreate, EmployeeResponse } from '@/generated';
import { i18n } from '@/i18n';
import { formatAmountInput } from '@/i18n/format';
import { buildTextSchema, convertEmptyToNull, dateSchema, digitsSchema, optionalAmountSchema } from '@/ui/form/schemas';

const MAX_SERVICE_YEARS = 69;
// Enough for an illness that began last year.
const PAST_EARNINGS_YEAR_COUNT = 3;

function buildCountSchema(max: number) {
  return digitsSchema.refine((text) => /^\d*$/.test(text) && Number(text) <= max, {
    error: () => i18n.t('employees.form.wholeNumber', { max }),
  });
}

export const employeeSchema = z
  .object({
    fullName: buildTextSchema(),
    position: buildTextSchema(),
    hireDate: dateSchema,
    inn: digitsSchema
      .regex(/^(\d{12})?$/, { error: () => i18n.t('employees.form.innLength') })
      .transform(convertEmptyToNull),
    monthlySalaryKopecks: optionalAmountSchema.refine((kopecks) => kopecks !== 0, {
      error: () => i18n.t('common.validation.amount'),
    }),
    isTaxResident: z.boolean(),
    birthDate: z.string().transform(convertEmptyToNull),
    passportNumber: digitsSchema
      .regex(/^(\d{10})?$/, { error: () => i18n.t('employees.form.passportLength') })
      .transform(convertEmptyToNull),
    dismissalDate: z.string().transform(convertEmptyToNull),
    children: z.array(z.object({ birthDate: dateSchema, isStudent: z.boolean(), isDisabled: z.boolean() })),
    isSingleParent: z.boolean(),
    serviceYears: buildCountSchema(MAX_SERVICE_YEARS),
    serviceMonths: buildCountSchema(MONTHS_PER_YEAR - 1),
    priorEarnings: z.array(z.object({ year: z.number(), amountKopecks: optionalAmountSchema })),
  })
  .transform(({ serviceYears, serviceMonths, priorEarnings, ...fields }): EmployeeCreate => ({
    ...fields,
    priorServiceMonths:
      serviceYears || serviceMonths ? Number(serviceYears) * MONTHS_PER_YEAR + Number(serviceMonths) : null,
    priorEarnings: priorEarnings.flatMap(({ year, amountKopecks }) =>
      amountKopecks === null ? [] : [{ year, amountKopecks }],
    ),
  }));

type EmployeeValues = z.input<typeof employeeSchema>;

export interface EmployeeSectionProps {
  form: UseFormReturn<EmployeeValues, unknown, EmployeeCreate>;
}

export function buildEmployeeValues(employee: Partial<EmployeeResponse>, currentYear: number): EmployeeValues {
  const serviceMonths = employee.priorServiceMonths ?? null;
  const earningsByYear = new Map<number, number | null>(
    listYears(currentYear - PAST_EARNINGS_YEAR_COUNT, currentYear).map((year) => [year, null]),
  );
  employee.priorEarnings?.forEach(({ year, amountKopecks }) => earningsByYear.set(year, amountKopecks));
  return {
    fullName: employee.fullName ?? '',
    position: employee.position ?? '',
    hireDate: employee.hireDate ?? '',
    inn: employee.inn ?? '',
    monthlySalaryKopecks: formatAmountInput(employee.monthlySalaryKopecks),
    isTaxResident: employee.isTaxResident ?? true,
    birthDate: employee.birthDate ?? '',
    passportNumber: employee.passportNumber ?? '',
    dismissalDate: employee.dismissalDate ?? '',
    children: employee.children ?? [],
    isSingleParent: employee.isSingleParent ?? false,
    serviceYears: serviceMonths === null ? '' : String(Math.floor(serviceMonths / MONTHS_PER_YEAR)),
    serviceMonths: serviceMonths === null ? '' : String(serviceMonths % MONTHS_PER_YEAR),
    priorEarnings: [...earningsByYear].map(([year, kopecks]) => ({ year, amountKopecks: formatAmountInput(kopecks) })),
  };
}
