import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import { FileField, fileSchema } from '@/components/files/FileField';
import { getToday } from '@/domain/dates';
import {
  FORM_AUTHORITIES,
  getPreviousQuarter,
  listReportYears,
  PERIOD_SUFFIXES,
  REPORT_AUTHORITIES,
  REPORT_FORMS,
  splitReportPeriod,
} from '@/domain/reports';
import { i18n } from '@/i18n';
import { formatPeriodSuffix } from '@/i18n/reportPeriods';
import { useCurrentCompany } from '@/state/companies';
import { useMediaUpload } from '@/state/files';
import { useCreateReport } from '@/state/reports';
import { Card } from '@/ui/Card';
import { showSuccess } from '@/ui/feedback';
import { ChoiceField, SelectField } from '@/ui/form/ChoiceField';
import { DateField } from '@/ui/form/DateField';
import { FieldPair } from '@/ui/form/FieldPair';
import { buildTextSchema, choiceSchema, dateSchema } from '@/ui/form/schemas';
import { TextField } from '@/ui/form/TextField';

import { listAuthorityOptions } from './AuthorityBadge';

const schema = z.object({
  form: z.enum([...REPORT_FORMS, 'other']),
  title: buildTextSchema(),
  authority: z.enum(REPORT_AUTHORITIES),
  year: choiceSchema,
  suffix: z.string(),
  filedAt: dateSchema,
  file: fileSchema,
});

type Values = z.output<typeof schema>;

/** Returns the fields that a form of the tax calendar implies, or undefined for any other `formName`. */
function getFormDefaults(formName: string | undefined): Pick<Values, 'form' | 'title' | 'authority'> | undefined {
  const form = REPORT_FORMS.find((name) => name === formName);
  return form && { form, title: i18n.t(`reportForms.${form}`), authority: FORM_AUTHORITIES[form] };
}

export function ReportForm({ initialForm, initialPeriod }: { initialForm?: string; initialPeriod?: string }) {
  const { t } = useTranslation();
  const company = useCurrentCompany();
  const today = getToday(company.timeZone);
  const upload = useMediaUpload(company.id);
  const createReport = useCreateReport(company.id);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      ...(getFormDefaults(initialForm) ?? { form: 'other', title: '', authority: 'tax' }),
      ...splitReportPeriod(initialPeriod ?? getPreviousQuarter(today)),
      filedAt: today,
      file: null,
    },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          const defaults = name === 'form' && getFormDefaults(values.form);
          if (!defaults) return;
          form.setValue('title', defaults.title, { shouldValidate: true });
          form.setValue('authority', defaults.authority);
        },
      }),
    [form],
  );

  const submitReport = async ({ form: formName, year, suffix, file, ...fields }: Values) => {
    const { mediaId } = await upload.uploadFile(file);
    await createReport.mutateAsync({
      ...fields,
      form: formName === 'other' ? null : formName,
      period: year + suffix,
      mediaId,
    });
    showSuccess(t('reports.added'));
    goBack();
  };

  const formOptions = [
    ...REPORT_FORMS.map((value) => ({ value, label: t(`reportForms.${value}`) })),
    { value: 'other', label: t('reports.otherForm') },
  ];
  const suffixOptions = PERIOD_SUFFIXES.map((value) => ({ value, label: formatPeriodSuffix(value) }));
  const yearOptions = listReportYears(company).map((value) => ({ value, label: value }));

  return (
    <FormScreen
      form={form}
      title={t('reports.newTitle')}
      subtitle={company.name}
      submitLabel={t('reports.submit')}
      onSubmit={submitReport}
    >
      <Card>
        <SelectField
          form={form}
          name="form"
          label={t('reports.fields.form')}
          hint={t('reports.formHint')}
          options={formOptions}
        />
        <TextField form={form} name="title" label={t('reports.fields.title')} />
        <ChoiceField
          form={form}
          name="authority"
          label={t('reports.fields.authority')}
          options={listAuthorityOptions()}
        />
        <FieldPair>
          <SelectField form={form} name="suffix" label={t('reports.fields.period')} options={suffixOptions} />
          <SelectField form={form} name="year" label={t('reports.fields.year')} options={yearOptions} />
        </FieldPair>
        <DateField form={form} name="filedAt" label={t('reports.fields.filedAt')} maxDate={today} />
        <FileField form={form} name="file" label={t('reports.fields.file')} progress={upload.progress} />
      </Card>
    </FormScreen>
  );
}
