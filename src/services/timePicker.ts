export interface TimePickerProps {
  accessibilityLabel: string;
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}
