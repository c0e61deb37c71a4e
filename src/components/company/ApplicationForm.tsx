import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { CompanyCreate, CompanyResponse } from '@/generated';
import { useProfile, useUpdateProfile } from '@/state/profile';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/form/TextField';

import { FormScreen } from '../common/FormScreen';
import type { ScreenProps } from '../common/Screen';
import { applicationSchema } from './companySchemas';
import { IdentityFields } from './IdentityFields';
import { PlanFields } from './PlanFields';

interface ApplicationFormProps extends ScreenProps {
  /** The pending company to correct. Without it the form starts empty. */
  company?: CompanyResponse;
  submitLabel: string;
  onSubmit: (details: CompanyCreate) => Promise<unknown>;
}

export function ApplicationForm({
  company,
  onSubmit,
  children,
  ...screenProps
}: PropsWithChildren<ApplicationFormProps>) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: {
      displayName: profile.displayName,
      legalForm: company?.legalForm ?? 'llc',
      inn: company?.inn ?? '',
      name: company?.name ?? '',
      industry: company?.industry ?? '',
      employeeCount: String(company?.employeeCount ?? ''),
      monthlyOps: String(company?.monthlyOps ?? ''),
    },
  });

  const submitApplication = async ({ displayName, ...details }: z.output<typeof applicationSchema>) => {
    if (displayName !== profile.displayName) await updateProfile({ displayName });
    await onSubmit(details);
  };

  return (
    <FormProvider {...form}>
      <FormScreen {...screenProps} form={form} onSubmit={submitApplication}>
        {children}
        <Card title={t('company.onboarding.about')}>
          <TextField
            form={form}
            name="displayName"
            nextName="inn"
            label={t('profile.yourName')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <IdentityFields isInnEditable />
        </Card>
        <PlanFields />
      </FormScreen>
    </FormProvider>
  );
}
