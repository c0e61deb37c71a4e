import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/common/FormScreen';
import { PermissionGate } from '@/components/common/PermissionGate';
import { goBack } from '@/components/common/Screen';
import { planSchema } from '@/components/company/companySchemas';
import { PlanFields } from '@/components/company/PlanFields';
import { formatAmountInput } from '@/i18n/format';
import { useCurrentCompany } from '@/state/companies';
import { useUpdateCompany } from '@/state/companyChanges';
import { TextField } from '@/ui/form/TextField';

export default function PlanScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const { mutateAsync: updateCompany } = useUpdateCompany(company.id);
  const form = useForm({
    resolver: zodResolver(planSchema),
    defaultValues: {
      legalForm: company.legalForm,
      employeeCount: String(company.employeeCount),
      monthlyOps: String(company.monthlyOps),
      feeOverrideKopecks: formatAmountInput(company.feeOverrideKopecks),
    },
  });

  return (
    <PermissionGate permission="manager">
      <FormProvider {...form}>
        <FormScreen
          title={t('company.manage.changePlan')}
          subtitle={company.name}
          form={form}
          submitLabel={t('common.save')}
          onSubmit={(plan) => updateCompany(plan).then(goBack)}
        >
          <PlanFields>
            <TextField
              form={form}
              name="feeOverrideKopecks"
              label={t('company.fields.feeOverride')}
              hint={t('company.hints.feeOverride')}
              inputMode="decimal"
            />
          </PlanFields>
        </FormScreen>
      </FormProvider>
    </PermissionGate>
  );
}
