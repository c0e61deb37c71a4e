import type { DatePicker, DatePickerProps } from '@/adapters/DatePicker';

function BrowserDatePicker({ label, value, minDate, maxDate, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      style={{ font: '20px sans-serif', padding: 12, borderRadius: 12, border: '1px solid gray' }}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}

export const datePicker: DatePicker = { presentation: 'inline', View: BrowserDatePicker };
