import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/common/FormScreen';
import { PermissionGate } from '@/components/common/PermissionGate';
import { goBack } from '@/components/common/Screen';
import { detailsSchema } from '@/components/company/companySchemas';
import { BankFields, TaxFields } from '@/components/company/DetailsFields';
import { IdentityFields } from '@/components/company/IdentityFields';
import { hasPermission } from '@/domain/permissions';
import { useCurrentCompany } from '@/state/companies';
import { useUpdateCompany } from '@/state/companyChanges';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export default function EditCompanyDetailsScreen() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const isManager = hasPermission(company, 'manager');
  const { mutateAsync: updateCompany } = useUpdateCompany(company.id);
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    // Untouched fields follow the server, so saving does not undo another person's concurrent change.
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    values: {
      name: company.name,
      legalForm: company.legalForm,
      inn: company.inn,
      industry: company.industry,
      taxRegime: company.taxRegime,
      timeZone: company.timeZone,
      kpp: company.kpp ?? '',
      oktmo: company.oktmo ?? '',
      directorName: company.directorName ?? '',
      bankName: company.bankName ?? '',
      bankBik: company.bankBik ?? '',
      bankAccount: company.bankAccount ?? '',
      bankCorrespondentAccount: company.bankCorrespondentAccount ?? '',
    },
  });

  return (
    <PermissionGate permission={isManager ? 'manager' : 'owner'}>
      <FormProvider {...form}>
        <FormScreen
          title={t('company.details.edit')}
          subtitle={company.name}
          form={form}
          submitLabel={t('common.save')}
          onSubmit={(details) => updateCompany(details).then(goBack)}
        >
          <Card title={t('company.details.general')}>
            <IdentityFields isInnEditable={isManager} />
            {!isManager && (
              <Text variant="caption" color="textSecondary">
                {t('company.details.lockedHint')}
              </Text>
            )}
          </Card>
          <TaxFields />
          <BankFields />
        </FormScreen>
      </FormProvider>
    </PermissionGate>
  );
}
