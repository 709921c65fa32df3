import { parse } from 'date-fns';
import { TextInput } from 'react-native';
import type {
  TimePicker,
  TimePickerProps,
} from '../../src/services/timePicker';

export const FAKE_TIME_PICKER_LABEL = 'Time picker';

function FakePicker({ mode, value, onChange, onClose }: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={FAKE_TIME_PICKER_LABEL}
      onChangeText={text => {
        onChange(parse(text, 'HH:mm', value));
        onClose();
      }}
      editable={mode === 'time'}
    />
  );
}

/** Acts like a system time dialog: the text "18:00" replaces the time of day and closes it. */
export function createFakeTimePicker(): TimePicker {
  return { Picker: FakePicker };
}
