import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INN_LENGTHS } from '@/domain/inn';
import { ChoiceField, SelectField } from '@/ui/form/ChoiceField';
import { InnField } from '@/ui/form/InnField';
import { TextField } from '@/ui/form/TextField';

import { type IdentityValues, INDUSTRIES, LEGAL_FORMS } from './companySchemas';

export function IdentityFields({ isInnEditable }: { isInnEditable: boolean }) {
  const { t } = useTranslation();
  const form = useFormContext<IdentityValues>();
  const legalForm = useWatch({ control: form.control, name: 'legalForm' });
  return (
    <>
      {isInnEditable && (
        <>
          <ChoiceField
            form={form}
            name="legalForm"
            label={t('company.fields.legalForm')}
            options={LEGAL_FORMS.map((value) => ({ value, label: t(`common.legalForms.${value}`) }))}
          />
          <InnField
            form={form}
            name="inn"
            nextName="name"
            label={t('company.fields.inn')}
            placeholder={t('company.hints.inn', { digitCount: INN_LENGTHS[legalForm] })}
          />
        </>
      )}
      <TextField form={form} name="name" label={t('company.fields.name')} autoComplete="organization" />
      <SelectField
        form={form}
        name="industry"
        label={t('company.fields.industry')}
        options={INDUSTRIES.map((value) => ({ value, label: t(`company.industries.${value}`) }))}
      />
    </>
  );
}
