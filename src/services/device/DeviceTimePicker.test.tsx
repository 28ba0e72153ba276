import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { DeviceTimePicker } from './DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const START_DATE = new Date(2026, 0, 15, 9, 30);

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onChange = jest.fn();
  render(
    <DeviceTimePicker
      accessibilityLabel="Start time"
      value="09:30"
      uses24HourClock={false}
      onChange={onChange}
      renderButton={(openPicker) => <Text onPress={openPicker}>Open</Text>}
    />,
  );
  return onChange;
}

test('iOS renders the compact control with the time', () => {
  renderPicker('ios');

  expect(jest.mocked(DateTimePicker).mock.lastCall?.[0]).toMatchObject({
    mode: 'time',
    display: 'compact',
    value: START_DATE,
    accessibilityLabel: 'Start time',
  });
});

test('a picked date is reported as a local time of day', () => {
  const onChange = renderPicker('ios');
  const pickedDate = new Date(2026, 0, 15, 21, 5);
  const [pickerProps] = jest.mocked(DateTimePicker).mock.lastCall!;

  pickerProps.onValueChange?.(
    { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } },
    pickedDate,
  );

  expect(onChange).toHaveBeenCalledWith('21:05');
});

test('Android opens the dialog in the clock format of the device', () => {
  renderPicker('android');

  fireEvent.press(screen.getByText('Open'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith({
    mode: 'time',
    value: START_DATE,
    is24Hour: false,
    onValueChange: expect.any(Function),
  });
});
