import type { ReactNode } from 'react';
import type { ClockTime } from '../domain/reminders/clockTime';

export interface TimePickerProps {
  accessibilityLabel: string;
  value: ClockTime;
  uses24HourClock: boolean;
  onChange: (value: ClockTime) => void;
  /** Renders the control that opens a dialog picker. iOS has its own inline control instead. */
  renderButton: (openPicker: () => void) => ReactNode;
}
