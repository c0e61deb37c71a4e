import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { DatePickerProps } from '@/adapters/DatePicker';
import { type CalendarDate, toCalendarDate } from '@/domain/dates';

import { Button } from './Button';
import { Sheet } from './Sheet';
import type { SheetController } from './useSheet';

interface DateSheetProps extends Omit<DatePickerProps, 'value' | 'onDismiss'> {
  sheet: SheetController;
  value: CalendarDate | null;
}

/** Asks for a date with the platform's picker. */
export function DateSheet({ sheet, value, onChange, ...props }: DateSheetProps) {
  const { datePicker } = useAdapters();
  const pickerProps: DatePickerProps = {
    ...props,
    value: clampDate(value || toCalendarDate(new Date()), props),
    onDismiss: sheet.close,
    onChange: (date) => {
      sheet.close();
      onChange(date);
    },
  };
  if (datePicker.presentation === 'dialog') return sheet.isOpen ? <datePicker.View {...pickerProps} /> : null;
  return (
    <Sheet sheet={sheet} title={props.label}>
      <InlinePicker {...pickerProps} />
    </Sheet>
  );
}

function InlinePicker({ value, onChange, ...props }: DatePickerProps) {
  const { t } = useTranslation();
  const { datePicker } = useAdapters();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <>
      <datePicker.View {...props} value={selectedDate} onChange={setSelectedDate} />
      <Button label={t('common.done')} onPress={() => onChange(selectedDate)} />
    </>
  );
}

function clampDate(date: CalendarDate, { minDate, maxDate }: Partial<DatePickerProps>): CalendarDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}
