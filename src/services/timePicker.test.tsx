import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTimePicker, type TimePickerProps } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_AT = new Date('2027-01-12T19:00:00Z');
const CHANGE_EVENT = {
  nativeEvent: { timestamp: PICKED_AT.getTime(), utcOffset: 0 },
};

function renderPicker(
  platform: 'ios' | 'android',
  overrides: Partial<TimePickerProps> = {},
) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker } = createTimePicker();
  const props: TimePickerProps = {
    mode: 'time',
    value: new Date('2027-01-12T18:00:00Z'),
    minimumDate: new Date('2027-01-12T00:00:00Z'),
    maximumDate: new Date('2027-01-13T23:59:59Z'),
    colorScheme: 'light',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  const view = render(<Picker {...props} />);
  return {
    props,
    rerender: () => view.rerender(<Picker {...props} value={PICKED_AT} />),
  };
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

it('keeps the inline iOS picker open after a change', () => {
  const { props } = renderPicker('ios');

  jest
    .mocked(DateTimePicker)
    .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_AT);

  expect(props.onChange).toHaveBeenCalledWith(PICKED_AT);
  expect(props.onClose).not.toHaveBeenCalled();
});

it.each(['date', 'time'] as const)(
  'opens the Android %s dialog once, whatever re-renders',
  mode => {
    renderPicker('android', { mode }).rerender();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(getDialogOptions()).toMatchObject({ mode });
  },
);

it('reports the value and closes when the Android dialog is confirmed', () => {
  const { props } = renderPicker('android');

  getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_AT);

  expect(props.onChange).toHaveBeenCalledWith(PICKED_AT);
  expect(props.onClose).toHaveBeenCalled();
});

it('closes without a value when the Android dialog is dismissed', () => {
  const { props } = renderPicker('android');

  getDialogOptions()?.onDismiss?.();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onClose).toHaveBeenCalled();
});
