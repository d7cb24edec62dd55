import type { DatePickerProps } from '@/lib/device/services';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  colorScheme,
  onSelect,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={minimumDate}
      style={{ colorScheme, font: '16px sans-serif', padding: 12 }}
      onChange={({ target }) => target.value >= minimumDate && onSelect(target.value)}
    />
  );
}
