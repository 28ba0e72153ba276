import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import {
  fromMinuteOfDay,
  MINUTES_PER_HOUR,
  parseClockTime,
} from '../../src/domain/reminders/clockTime';
import type { TimePickerProps } from '../../src/services/timePicker';
import { RADII } from '../../src/theme/metrics';
import { createThemedStyles } from '../../src/theme/useTheme';
import { PickerWheel, WHEEL_PADDING, WHEEL_ROW_HEIGHT } from './PickerWheel';

const MINUTE_STEP = 5;
const HOURS_PER_PERIOD = 12;

function listPaddedNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOUR_LABELS_24 = listPaddedNumbers(24, 1);
const HOUR_LABELS_12 = Array.from({ length: HOURS_PER_PERIOD }, (_, hour) => String(hour || 12));
const MINUTE_LABELS = listPaddedNumbers(MINUTES_PER_HOUR / MINUTE_STEP, MINUTE_STEP);

function TimeSheet(props: TimePickerProps & { onClose: () => void }): ReactNode {
  const { accessibilityLabel, value, uses24HourClock, onChange, onClose } = props;
  const styles = useStyles();
  const hourLabels = uses24HourClock ? HOUR_LABELS_24 : HOUR_LABELS_12;
  const { hour, minute } = parseClockTime(value);
  const [hourIndex, setHourIndex] = useState(hour % hourLabels.length);
  const [minuteIndex, setMinuteIndex] = useState(Math.floor(minute / MINUTE_STEP));
  const [periodIndex, setPeriodIndex] = useState(Math.floor(hour / hourLabels.length));

  function submitTime(): void {
    const pickedHour = periodIndex * HOURS_PER_PERIOD + hourIndex;
    onChange(fromMinuteOfDay(pickedHour * MINUTES_PER_HOUR + minuteIndex * MINUTE_STEP));
    onClose();
  }

  return (
    <Sheet
      title={accessibilityLabel}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitTime} />}
    >
      <View style={styles.wheels}>
        <View style={styles.selection} />
        <PickerWheel name="Hour" labels={hourLabels} index={hourIndex} onChange={setHourIndex} />
        <PickerWheel
          name="Minute"
          labels={MINUTE_LABELS}
          index={minuteIndex}
          onChange={setMinuteIndex}
        />
        {!uses24HourClock && (
          <PickerWheel
            name="Period"
            labels={['AM', 'PM']}
            index={periodIndex}
            onChange={setPeriodIndex}
          />
        )}
      </View>
    </Sheet>
  );
}

/** Wheels in a sheet, in place of the system pickers, which have no web build. */
export function FakeTimePicker(props: TimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {props.renderButton(() => setIsOpen(true))}
      {isOpen && <TimeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wheels: { flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: WHEEL_PADDING,
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
}));
