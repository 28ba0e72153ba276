import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampToRange } from '../../domain/numbers/arithmetic';
import { MINUTES_PER_HOUR } from '../../domain/reminders/clockTime';
import { INTERVAL_MIN_RANGE } from '../../domain/reminders/reminderSettings';
import { useServices } from '../../hooks/useServices';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const INTERVAL_STEP_MIN = 15;

function formatInterval(intervalMin: number): string {
  const hourCount = Math.floor(intervalMin / MINUTES_PER_HOUR);
  const minuteCount = intervalMin % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${minuteCount} min`;
  return minuteCount === 0 ? `${hourCount} h` : `${hourCount} h ${minuteCount} min`;
}

function describeInterval(intervalMin: number): string {
  const hourCount = intervalMin / MINUTES_PER_HOUR;
  if (!Number.isInteger(hourCount)) return `Every ${formatInterval(intervalMin)}`;
  return hourCount === 1 ? 'Every hour' : `Every ${hourCount} hours`;
}

const INTERVAL_OPTIONS = [30, 60, 120, 180, 240].map((value) => ({
  value,
  label: formatInterval(value),
}));

interface ReminderIntervalCardProps {
  intervalMin: number;
  onChange: (intervalMin: number) => unknown;
}

export function ReminderIntervalCard(props: ReminderIntervalCardProps): ReactNode {
  const { intervalMin, onChange } = props;
  const { haptics } = useServices();

  function stepInterval(offsetMin: number): unknown {
    haptics.playEffect('selection');
    return onChange(clampToRange(intervalMin + offsetMin, INTERVAL_MIN_RANGE));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tonal"
          accessibilityLabel="Shorter interval"
          isDisabled={intervalMin <= INTERVAL_MIN_RANGE.min}
          onPress={() => stepInterval(-INTERVAL_STEP_MIN)}
        />
        <Text aria-live="polite" variant="heading" align="center" style={styles.value}>
          {describeInterval(intervalMin)}
        </Text>
        <IconButton
          icon="add"
          variant="tonal"
          accessibilityLabel="Longer interval"
          isDisabled={intervalMin >= INTERVAL_MIN_RANGE.max}
          onPress={() => stepInterval(INTERVAL_STEP_MIN)}
        />
      </View>
      <ChipGroup
        accessibilityLabel="Interval"
        fill="surfaceVariant"
        options={INTERVAL_OPTIONS}
        value={intervalMin}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1 },
});
