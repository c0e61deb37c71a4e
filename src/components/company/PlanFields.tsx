import type { PropsWithChildren } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getErrorText } from '@/i18n/errors';
import { type FeeFactors, useFeeQuote } from '@/state/companyChanges';
import { Card, Divider } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';
import { SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { planSchema } from './companySchemas';
import { FeeBreakdown } from './FeeBreakdown';

/** The plan's factors, and the fee that the server quotes for them. `children` are further fields. */
export function PlanFields({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const form = useFormContext<z.input<typeof planSchema>>();
  const values = useWatch({ control: form.control });
  // An empty count is quoted as zero, so the base fee shows before anything is typed.
  const { data: factors } = planSchema.safeParse({
    legalForm: values.legalForm,
    employeeCount: values.employeeCount || '0',
    monthlyOps: values.monthlyOps || '0',
    feeOverrideKopecks: values.feeOverrideKopecks ?? '',
  });

  return (
    <Card title={t('company.plan')}>
      <TextField
        form={form}
        name="employeeCount"
        nextName="monthlyOps"
        label={t('company.fields.employeeCount')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="monthlyOps"
        label={t('company.fields.monthlyOps')}
        hint={t('company.hints.monthlyOps')}
        inputMode="numeric"
      />
      {children}
      <Divider />
      {factors ? <LiveFee factors={factors} /> : <Text color="textSecondary">{t('company.fee.invalidFactors')}</Text>}
    </Card>
  );
}

function LiveFee({ factors }: { factors: FeeFactors }) {
  const { data: quote, error } = useFeeQuote(factors);
  if (quote) return <FeeBreakdown quote={quote} />;
  return error ? <Text color="textSecondary">{getErrorText(error)}</Text> : <SkeletonBlock width="60%" height={44} />;
}
