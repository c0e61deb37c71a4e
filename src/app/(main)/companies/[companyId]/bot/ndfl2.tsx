import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BotFormLoader, type BotFormProps } from '@/components/bot/BotFormLoader';
import { BotJobForm } from '@/components/bot/BotJobForm';
import { EmployeeField } from '@/components/bot/EmployeeFields';
import { buildCertificateSchema } from '@/components/bot/schemas';
import { getToday } from '@/domain/dates';
import { getYear, listYears } from '@/domain/payroll';
import { useCurrentCompany } from '@/state/companies';
import { ChoiceField } from '@/ui/form/ChoiceField';

export default function CertificateScreen() {
  return <BotFormLoader type="ndfl2" Form={CertificateForm} />;
}

function CertificateForm({ employees, initialEmployee }: BotFormProps) {
  const { t } = useTranslation();
  const currentYear = getYear(getToday(useCurrentCompany().timeZone));
  const getFirstYear = (employeeId: string | undefined) => {
    const employee = employees.find(({ id }) => id === employeeId);
    return employee ? getYear(employee.hireDate) : currentYear - 1;
  };
  const schema = buildCertificateSchema(getFirstYear, currentYear);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      employeeId: initialEmployee?.id ?? '',
      year: Math.max(currentYear - 1, getFirstYear(initialEmployee?.id)),
    },
  });
  const firstYear = getFirstYear(useWatch({ control: form.control, name: 'employeeId' }));
  const yearOptions = listYears(firstYear, currentYear).map((value) => ({ value, label: String(value) }));
  return (
    <BotJobForm type="ndfl2" form={form} schema={schema}>
      {() => (
        <>
          <EmployeeField form={form} name="employeeId" employees={employees} />
          <ChoiceField form={form} name="year" label={t('bot.fields.year')} options={yearOptions} />
        </>
      )}
    </BotJobForm>
  );
}
