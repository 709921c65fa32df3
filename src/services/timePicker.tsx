import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { is24HourClock } from '../utils/formatTime';

const MINUTE_INTERVAL = 15;

export type TimePickerProps = {
  /** The part of `value` that the user asked to edit. An inline picker may edit both parts. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** A dialog calls this when it closes, with or without a new value. */
  onClose: () => void;
};

export type TimePicker = {
  /** Mounted while the user edits: an inline control or a system dialog. */
  Picker: ComponentType<TimePickerProps>;
};

function IosPicker({
  value,
  minimumDate,
  maximumDate,
  colorScheme,
  onChange,
}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      minuteInterval={MINUTE_INTERVAL}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: TimePickerProps) {
  // Each dialog returns `value` with only its own part replaced.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      minuteInterval: MINUTE_INTERVAL,
      is24Hour: is24HourClock(),
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createTimePicker(): TimePicker {
  return { Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker };
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
