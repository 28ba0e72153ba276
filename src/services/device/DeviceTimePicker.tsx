import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { toClockTime, toReferenceTime } from '../../domain/reminders/clockTime';
import type { TimePickerProps } from '../timePicker';

export function DeviceTimePicker(props: TimePickerProps): ReactNode {
  const { accessibilityLabel, value, uses24HourClock, onChange, renderButton } = props;
  const pickerOptions = {
    mode: 'time',
    value: new Date(toReferenceTime(value)),
    onValueChange: (_event: unknown, date: Date) => onChange(toClockTime(date.getTime())),
  } as const;

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: uses24HourClock }),
    );
  }
  return (
    <DateTimePicker {...pickerOptions} display="compact" accessibilityLabel={accessibilityLabel} />
  );
}
