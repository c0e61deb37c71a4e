import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateRangeFields } from '@/components/bot/DateRangeFields';
import { buildDateRangeSchema, VACATION_TYPES } from '@/components/bot/schemas';
import { FormScreen } from '@/components/common/FormScreen';
import { goBack } from '@/components/common/Screen';
import { EmployeeLoader, type EmployeeProps } from '@/components/employees/EmployeeLoader';
import { useCreateAbsence } from '@/state/payroll/employees';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { ChoiceField } from '@/ui/form/ChoiceField';

const ABSENCE_KINDS = [...VACATION_TYPES, 'sick'] as const;

const absenceSchema = buildDateRangeSchema().safeExtend({ kind: z.enum(ABSENCE_KINDS) });

export default function NewAbsenceScreen() {
  const { t } = useTranslation();
  return <EmployeeLoader title={t('employees.absences.add')} Content={AbsenceForm} />;
}

function AbsenceForm({ employee }: EmployeeProps) {
  const { t } = useTranslation();
  const creation = useCreateAbsence(employee.id);
  const form = useForm({
    resolver: zodResolver(absenceSchema),
    defaultValues: { kind: 'annual' as const, startDate: '', endDate: '' },
  });
  const kindOptions = ABSENCE_KINDS.map((value) => ({ value, label: t(`employees.absences.kinds.${value}`) }));
  return (
    <FormScreen
      title={t('employees.absences.add')}
      subtitle={employee.fullName}
      form={form}
      onSubmit={(request) => creation.mutateAsync(request).then(goBack)}
      submitLabel={t('common.save')}
    >
      <Card>
        <ChoiceField form={form} name="kind" label={t('bot.fields.type')} options={kindOptions} />
        <DateRangeFields form={form} />
      </Card>
      <Banner text={t('employees.absences.addHint')} />
    </FormScreen>
  );
}
