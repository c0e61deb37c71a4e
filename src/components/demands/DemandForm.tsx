import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { FileField, optionalFileSchema } from '@/components/files/FileField';
import { getToday } from '@/domain/dates';
import { getDemandPath } from '@/domain/paths';
import { i18n } from '@/i18n';
import { useCurrentCompany } from '@/state/companies';
import { useCreateDemand, useDemandTerms } from '@/state/demands';
import { useMediaUpload } from '@/state/files';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { showSuccess } from '@/ui/feedback';
import { DateField } from '@/ui/form/DateField';
import { buildTextSchema, dateSchema, MAX_LONG_TEXT_LENGTH } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';
import type { Option } from '@/ui/OptionSheet';
import { spacing } from '@/ui/theme';

const SUGGESTED_AUTHORITIES = ['tax', 'pension_social', 'statistics'] as const;

const schema = z
  .object({
    authority: buildTextSchema(),
    summary: buildTextSchema(MAX_LONG_TEXT_LENGTH),
    receivedAt: dateSchema,
    responseDueDate: z.string(),
    file: optionalFileSchema,
  })
  .refine(({ receivedAt, responseDueDate }) => responseDueDate === '' || responseDueDate >= receivedAt, {
    path: ['responseDueDate'],
    error: () => i18n.t('demands.errors.demand_due_before_receipt'),
  });

type Values = z.output<typeof schema>;

export function DemandForm() {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const today = getToday(company.timeZone);
  const upload = useMediaUpload(company.id);
  const createDemand = useCreateDemand(company.id);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { authority: '', summary: '', receivedAt: today, responseDueDate: '', file: null },
  });
  const receivedAt = useWatch({ control: form.control, name: 'receivedAt' });
  const termOptions = useDemandTerms(receivedAt).map(({ dueDate, workingDayCount }) => ({
    value: dueDate,
    label: t('demands.workingDays', { count: workingDayCount }),
  }));
  const authorityNames = SUGGESTED_AUTHORITIES.map((authority) => t(`reports.authorities.${authority}`));

  const submitDemand = async ({ file, responseDueDate, ...fields }: Values) => {
    const media = file && (await upload.uploadFile(file));
    const demand = await createDemand.mutateAsync({
      ...fields,
      responseDueDate: responseDueDate || null,
      mediaId: media?.mediaId,
    });
    showSuccess(t('demands.recorded'));
    router.replace(getDemandPath(demand));
  };

  return (
    <FormScreen
      form={form}
      title={t('demands.newTitle')}
      subtitle={company.name}
      submitLabel={t('demands.submit')}
      onSubmit={submitDemand}
    >
      <Card>
        <View>
          <TextField form={form} name="authority" nextName="summary" label={t('demands.fields.authority')} />
          <Suggestions
            form={form}
            name="authority"
            options={authorityNames.map((value) => ({ value, label: value }))}
          />
        </View>
        <TextField
          multiline
          form={form}
          name="summary"
          label={t('demands.fields.summary')}
          hint={t('demands.summaryHint')}
        />
        <DateField form={form} name="receivedAt" label={t('demands.fields.receivedAt')} maxDate={today} />
        <View>
          <DateField
            isClearable
            form={form}
            name="responseDueDate"
            label={t('demands.fields.responseDueDate')}
            minDate={receivedAt}
          />
          <Suggestions form={form} name="responseDueDate" options={termOptions} />
        </View>
        <FileField form={form} name="file" label={t('demands.fields.file')} progress={upload.progress} />
      </Card>
    </FormScreen>
  );
}

interface SuggestionsProps {
  form: UseFormReturn<Values>;
  name: 'authority' | 'responseDueDate';
  options: Option<string>[];
}

/** Chips that fill the field `name` with a usual value. */
function Suggestions({ form, name, options }: SuggestionsProps) {
  const currentValue = useWatch({ control: form.control, name });
  return (
    <ChipGroup style={{ marginTop: spacing.xs }}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === currentValue}
          onPress={() => form.setValue(name, value, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipGroup>
  );
}
