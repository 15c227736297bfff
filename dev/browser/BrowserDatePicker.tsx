import { isCalendarDate, toCalendarDate, toLocalDate } from '@/domain/prepare/calendarDate';
import type { DatePickerProps } from '@/services/services';

/** Stands in for the system's date picker, which has no web build. */
export function BrowserDatePicker({ label, value, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={toCalendarDate(value)}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(toLocalDate(target.value))}
      style={{ minHeight: 44, fontSize: 17 }}
    />
  );
}
