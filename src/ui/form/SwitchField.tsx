import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { SwitchRow } from '../Row';
import { spacing } from '../theme';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control: form.control, name });
  return (
    <View style={{ marginVertical: -spacing.sm }}>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </View>
  );
}
