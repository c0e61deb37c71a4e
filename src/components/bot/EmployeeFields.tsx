import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EmployeeResponse } from '@/generated';
import { joinParts } from '@/i18n/format';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { SelectField } from '@/ui/form/ChoiceField';
import { FieldFrame, type FieldProps } from '@/ui/form/FieldFrame';
import { PickerBox } from '@/ui/form/PickerBox';
import { Sheet } from '@/ui/Sheet';
import { useSheet } from '@/ui/useSheet';

interface EmployeeFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps<Values, Output>, 'label'> {
  employees: EmployeeResponse[];
}

/** Its value is one employee's id, or '' while empty. */
export function EmployeeField<Values extends FieldValues, Output>(props: EmployeeFieldProps<Values, Output>) {
  const { employees, ...fieldProps } = props;
  const { t } = useTranslation();
  const options = employees.map(({ id, fullName, position, archived }) => ({
    value: id,
    label: fullName,
    description: joinParts(position, archived && t('employees.archived')),
    leading: <Avatar name={fullName} />,
  }));
  return <SelectField {...fieldProps} label={t('bot.fields.employee')} options={options} />;
}

/** Its value is a list of employee ids. */
export function EmployeeListField<Values extends FieldValues, Output>(props: EmployeeFieldProps<Values, Output>) {
  const { form, name, employees } = props;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const sheet = useSheet();
  const label = t('bot.fields.employees');
  const selectedIds: string[] = value;
  const selected = employees.filter(({ id }) => selectedIds.includes(id));
  const areAllSelected = selected.length === employees.length;
  const text = selected.length > 1 ? t('bot.employeeCount', { count: selected.length }) : selected[0]?.fullName;

  const toggleEmployee = (id: string) =>
    onChange(selectedIds.includes(id) ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id]);

  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message}>
      <PickerBox label={label} text={text} icon="expand" hasError={fieldState.invalid} sheet={sheet} />
      <Sheet sheet={sheet} title={label}>
        <View>
          <CheckboxRow
            title={t('bot.fields.allEmployees')}
            isChecked={areAllSelected}
            onPress={() => onChange(areAllSelected ? [] : employees.map(({ id }) => id))}
          />
          {employees.map(({ id, fullName, position }) => (
            <CheckboxRow
              key={id}
              leading={<Avatar name={fullName} />}
              title={fullName}
              subtitle={position}
              isChecked={selectedIds.includes(id)}
              onPress={() => toggleEmployee(id)}
            />
          ))}
        </View>
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </FieldFrame>
  );
}
