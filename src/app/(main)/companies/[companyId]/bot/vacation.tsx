import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BotFormLoader, type BotFormProps } from '@/components/bot/BotFormLoader';
import { BotJobForm } from '@/components/bot/BotJobForm';
import { DateRangeFields } from '@/components/bot/DateRangeFields';
import { EmployeeField } from '@/components/bot/EmployeeFields';
import { VACATION_TYPES, vacationSchema } from '@/components/bot/schemas';
import { ChoiceField } from '@/ui/form/ChoiceField';

export default function VacationScreen() {
  return <BotFormLoader type="vacation" Form={VacationForm} />;
}

function VacationForm({ employees, initialEmployee }: BotFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(vacationSchema),
    defaultValues: {
      employeeId: initialEmployee?.id ?? '',
      vacationType: 'annual' as const,
      startDate: '',
      endDate: '',
    },
  });
  const typeOptions = VACATION_TYPES.map((value) => ({ value, label: t(`bot.vacationTypes.${value}`) }));
  return (
    <BotJobForm type="vacation" form={form} schema={vacationSchema}>
      {() => (
        <>
          <EmployeeField form={form} name="employeeId" employees={employees} />
          <ChoiceField form={form} name="vacationType" label={t('bot.fields.type')} options={typeOptions} />
          <DateRangeFields form={form} />
        </>
      )}
    </BotJobForm>
  );
}
