import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '@/domain/dates';
import { formatFullDate } from '@/i18n/format';

import { DateSheet } from '../DateSheet';
import { IconButton } from '../IconButton';
import { useSheet } from '../useSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  isClearable?: boolean;
  /** Shown while the field is empty, if an empty value stands for this date. */
  defaultDate?: CalendarDate;
  /** The caller shows the error's text, as under a pair of fields. */
  isErrorHidden?: boolean;
}

/** Its value is a CalendarDate, or '' while empty. */
export function DateField<Values extends FieldValues, Output>(props: DateFieldProps<Values, Output>) {
  const { form, name, minDate, maxDate, isClearable, defaultDate, isErrorHidden, ...frameProps } = props;
  const { label } = frameProps;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const sheet = useSheet();
  const date: CalendarDate = value || (defaultDate ?? '');
  const text = date ? formatFullDate(date) : undefined;

  return (
    <FieldFrame ref={ref} {...frameProps} error={isErrorHidden ? undefined : fieldState.error?.message}>
      <View style={styles.line}>
        <View style={styles.box}>
          <PickerBox label={label} text={text} icon="calendar" hasError={fieldState.invalid} sheet={sheet} />
        </View>
        {isClearable && date ? (
          <IconButton icon="close" label={`${t('common.clear')}, ${label}`} onPress={() => onChange('')} />
        ) : null}
        <DateSheet sheet={sheet} label={label} value={date} minDate={minDate} maxDate={maxDate} onChange={onChange} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, box: { flex: 1 } });
