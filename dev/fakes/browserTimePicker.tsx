import { format, isValid, parseISO } from 'date-fns';
import type { CSSProperties } from 'react';
import type {
  TimePicker,
  TimePickerProps,
} from '../../src/services/timePicker';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

function BrowserPicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: TimePickerProps) {
  return (
    <input
      type="datetime-local"
      aria-label="Finish day and time"
      value={format(value, INPUT_FORMAT)}
      min={format(minimumDate, INPUT_FORMAT)}
      max={format(maximumDate, INPUT_FORMAT)}
      onChange={event => {
        const date = parseISO(event.target.value);
        if (isValid(date)) onChange(date);
      }}
      style={{ ...inputStyle, colorScheme }}
    />
  );
}

/** The native picker renders nothing in a browser. */
export function createBrowserTimePicker(): TimePicker {
  return { Picker: BrowserPicker };
}

const inputStyle: CSSProperties = {
  padding: 12,
  border: '1px solid GrayText',
  borderRadius: 14,
  background: 'transparent',
  font: '16px system-ui, sans-serif',
};
