import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/Card';
import { SelectField } from '@/ui/form/ChoiceField';
import { TextField } from '@/ui/form/TextField';

import { type DetailsValues, TAX_REGIMES } from './companySchemas';
import { listTimeZoneOptions } from './timeZones';

export function TaxFields() {
  const { t } = useTranslation();
  const form = useFormContext<DetailsValues>();
  const [legalForm, timeZone] = useWatch({ control: form.control, name: ['legalForm', 'timeZone'] });
  return (
    <Card title={t('company.details.taxes')}>
      {legalForm === 'llc' && (
        <TextField
          form={form}
          name="kpp"
          nextName="oktmo"
          label={t('company.fields.kpp')}
          autoCapitalize="characters"
        />
      )}
      <TextField
        form={form}
        name="oktmo"
        nextName="directorName"
        label={t('company.fields.oktmo')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="directorName"
        label={t('company.fields.directorName')}
        hint={t('company.hints.directorName')}
        autoCapitalize="words"
      />
      <SelectField
        form={form}
        name="taxRegime"
        label={t('company.fields.taxRegime')}
        options={TAX_REGIMES.map((value) => ({ value, label: t(`company.taxRegimes.${value}`) }))}
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('company.fields.timeZone')}
        hint={t('company.hints.timeZone')}
        options={listTimeZoneOptions(timeZone)}
      />
    </Card>
  );
}

export function BankFields() {
  const { t } = useTranslation();
  const form = useFormContext<DetailsValues>();
  return (
    <Card title={t('company.details.bank')}>
      <TextField form={form} name="bankName" nextName="bankBik" label={t('company.fields.bankName')} />
      <TextField
        form={form}
        name="bankBik"
        nextName="bankAccount"
        label={t('company.fields.bankBik')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="bankAccount"
        nextName="bankCorrespondentAccount"
        label={t('company.fields.bankAccount')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="bankCorrespondentAccount"
        label={t('company.fields.bankCorrespondentAccount')}
        inputMode="numeric"
      />
    </Card>
  );
}
