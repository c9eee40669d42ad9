import type { DatePickerProps } from './date-picker.types';

export function DatePicker({ label, value, min, max, onChange, look }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      autoComplete="off"
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...look, ...box }}
    />
  );
}

const box = {
  borderStyle: 'solid',
  borderWidth: 1,
  boxSizing: 'border-box',
  fontSize: 16,
  padding: '0 16px',
  width: '100%',
} as const;
