import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BotFormLoader, type BotFormProps } from '@/components/bot/BotFormLoader';
import { BotJobForm } from '@/components/bot/BotJobForm';
import { DateRangeFields } from '@/components/bot/DateRangeFields';
import { EmployeeField } from '@/components/bot/EmployeeFields';
import { sickLeaveSchema } from '@/components/bot/schemas';
import { TextField } from '@/ui/form/TextField';

export default function SickLeaveScreen() {
  return <BotFormLoader type="sick" Form={SickLeaveForm} />;
}

function SickLeaveForm({ employees, initialEmployee }: BotFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(sickLeaveSchema),
    defaultValues: { employeeId: initialEmployee?.id ?? '', startDate: '', endDate: '', certificateNumber: '' },
  });
  return (
    <BotJobForm type="sick" form={form} schema={sickLeaveSchema}>
      {() => (
        <>
          <EmployeeField form={form} name="employeeId" employees={employees} />
          <DateRangeFields form={form} />
          <TextField
            form={form}
            name="certificateNumber"
            label={t('bot.fields.certificateNumber')}
            hint={t('bot.fields.certificateHint')}
            inputMode="numeric"
          />
        </>
      )}
    </BotJobForm>
  );
}
