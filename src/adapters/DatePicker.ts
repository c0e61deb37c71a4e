import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/dates';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (value: CalendarDate) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** A dialog has its own window and buttons; an inline view needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  View: ComponentType<DatePickerProps>;
}
