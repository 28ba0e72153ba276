import type { ReactNode } from 'react';
import type { TimePickerProps } from '../../src/services/timePicker';

export function FakeTimePicker(props: TimePickerProps): ReactNode {
  return null;
}
