import { Fragment } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Card, Divider } from '@/ui/Card';
import { DateField } from '@/ui/form/DateField';
import { SwitchField } from '@/ui/form/SwitchField';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import type { EmployeeSectionProps } from './employeeSchema';

export function ChildrenSection({ form }: EmployeeSectionProps) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'children' });
  return (
    <Card title={t('employees.form.children')}>
      <Text color="textSecondary">{t('employees.form.childrenHint')}</Text>
      {fields.map(({ id }, index) => (
        <Fragment key={id}>
          <View style={styles.line}>
            <View style={styles.date}>
              <DateField
                form={form}
                name={`children.${index}.birthDate`}
                label={t('employees.form.childBirthDate', { number: index + 1 })}
              />
            </View>
            <View style={styles.removeButton}>
              <IconButton
                icon="delete"
                label={t('employees.form.removeChild', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          </View>
          <SwitchField form={form} name={`children.${index}.isStudent`} label={t('employees.form.isStudent')} />
          <SwitchField form={form} name={`children.${index}.isDisabled`} label={t('employees.form.isDisabled')} />
          <Divider />
        </Fragment>
      ))}
      {fields.length > 0 && (
        <SwitchField
          form={form}
          name="isSingleParent"
          label={t('employees.form.isSingleParent')}
          hint={t('employees.form.singleParentHint')}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('employees.form.addChild')}
        onPress={() => append({ birthDate: '', isStudent: false, isDisabled: false })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  date: { flex: 1 },
  removeButton: { paddingTop: spacing.xl },
});
