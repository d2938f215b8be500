import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = new Date(2027, 0, 21, 12, 0);
const YESTERDAY = new Date(2027, 0, 20, 12, 0);
const onChange = jest.fn();
const onClose = jest.fn();

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      value={TODAY}
      maximumDate={TODAY}
      label="Date"
      locale="de-DE"
      is24Hour
      firstWeekday={1}
      colorScheme="dark"
      onChange={onChange}
      onClose={onClose}
      {...props}
    />
  );
}

function getInlineProps() {
  return NativeDateTimePicker.mock.lastCall[0];
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('renders an inline calendar in the locale and theme of the app', () => {
    render(buildPicker());

    expect(getInlineProps()).toMatchObject({
      display: 'inline',
      maximumDate: TODAY,
      locale: 'de-DE',
      themeVariant: 'dark',
    });
  });

  test('leaves the hour format to the phone', () => {
    render(buildPicker({ mode: 'time' }));

    expect(getInlineProps().locale).toBeUndefined();
  });

  test('reports a change without closing', () => {
    render(buildPicker());

    getInlineProps().onValueChange({}, YESTERDAY);

    expect(onChange).toHaveBeenCalledWith(YESTERDAY);
    expect(onClose).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  test('opens the system dialog with the calendar settings', () => {
    render(buildPicker());

    expect(getDialogOptions()).toMatchObject({
      mode: 'date',
      value: TODAY,
      maximumDate: TODAY,
      is24Hour: true,
      firstDayOfWeek: 1,
    });
  });

  test('does not reopen the dialog when its props change', () => {
    render(buildPicker());

    screen.rerender(buildPicker({ value: YESTERDAY, onChange: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the confirmed date to the latest onChange', () => {
    render(buildPicker({ onChange: jest.fn() }));
    screen.rerender(buildPicker());

    getDialogOptions().onValueChange({}, YESTERDAY);

    expect(onChange).toHaveBeenCalledWith(YESTERDAY);
  });

  test('closes after a confirmation', () => {
    render(buildPicker());

    getDialogOptions().onValueChange({}, YESTERDAY);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('%s closes without a change', (callbackName) => {
    render(buildPicker());

    getDialogOptions()[callbackName]();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('dismisses the dialog on unmount', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
