import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalNoon } from '@/domain/dates';
import { getLanguage } from '@/i18n';

import type { DatePicker, DatePickerProps } from '../DatePicker';

const isInline = Platform.OS === 'ios';

function NativeDatePicker({ value, minDate, maxDate, onChange, onDismiss }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={isInline ? 'inline' : 'default'}
      locale={getLanguage()}
      style={{ alignSelf: 'center' }}
      value={toLocalNoon(value)}
      minimumDate={minDate ? toLocalNoon(minDate) : undefined}
      maximumDate={maxDate ? toLocalNoon(maxDate) : undefined}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePicker = { presentation: isInline ? 'inline' : 'dialog', View: NativeDatePicker };
