import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalNoon } from '@/domain/dates';
import { getLanguage } from '@/i18n';

import type { DatePicker, DatePickerProps } from '../DatePicker';

function buildPickerOptions({ value, minDate, maxDate, onChange }: DatePickerProps) {
  return {
    value: toLocalNoon(value),
    minimumDate: minDate ? toLocalNoon(minDate) : undefined,
    maximumDate: maxDate ? toLocalNoon(maxDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };
}

function InlineCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      mode="date"
      display="inline"
      locale={getLanguage()}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Opens once. The library's component reopens on each render of its parent, which resets the selected date. */
function CalendarDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildPickerOptions(props), mode: 'date', onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const datePicker: DatePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', View: InlineCalendar }
    : { presentation: 'dialog', View: CalendarDialog };
