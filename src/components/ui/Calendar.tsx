import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getMonthStart, listMonthWeeks, shiftMonth } from '../../domain/dates/calendarMonth';
import type { LocalDate } from '../../domain/dates/localDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MONTHS_PER_YEAR = 12;
/** Seven columns leave no room for larger text. */
const MAX_GRID_FONT_SCALE = 1.3;

interface CalendarProps {
  /** A date in the month that is shown first. */
  initialDate: LocalDate;
  selectedDates: readonly LocalDate[];
  onPressDate: (date: LocalDate) => void;
  /** Later dates are disabled. */
  maxDate?: LocalDate;
}

/** A month grid for choosing one date or several. */
export function Calendar(props: CalendarProps): ReactNode {
  const { initialDate, selectedDates, onPressDate, maxDate } = props;
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const weeks = listMonthWeeks(monthStart, useServices().locale.firstWeekday);
  const isAfterMaxDate = (date: LocalDate): boolean => maxDate !== undefined && date > maxDate;

  function renderShiftButton(icon: IconName, label: string, monthCount: number): ReactNode {
    const targetMonth = shiftMonth(monthStart, monthCount);
    return (
      <IconButton
        icon={icon}
        variant="plain"
        accessibilityLabel={label}
        isDisabled={isAfterMaxDate(targetMonth)}
        onPress={() => setMonthStart(targetMonth)}
      />
    );
  }

  function renderDay(date: LocalDate): ReactNode {
    if (getMonthStart(date) !== monthStart) return <View key={date} style={styles.day} />;
    const isSelected = selectedDates.includes(date);
    return (
      <PressableScale
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'full')}
        disabled={isAfterMaxDate(date)}
        onPress={() => onPressDate(date)}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </Text>
      </PressableScale>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        {renderShiftButton('play-back-outline', 'Previous year', -MONTHS_PER_YEAR)}
        {renderShiftButton('chevron-back', 'Previous month', -1)}
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.column}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        {renderShiftButton('chevron-forward', 'Next month', 1)}
        {renderShiftButton('play-forward-outline', 'Next year', MONTHS_PER_YEAR)}
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="footnote"
            color="onSurfaceVariant"
            align="center"
            style={styles.column}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  calendar: { gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 4 },
  week: { flexDirection: 'row', gap: 2 },
  column: { flex: 1 },
  day: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  today: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.primary },
}));
