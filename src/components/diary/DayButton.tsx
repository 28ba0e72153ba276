import { memo } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '../../domain/dates/localDate';
import { formatCalorieProgress } from '../../domain/diary/diaryText';
import type { DaySummary } from '../../domain/nutrition/daySummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { RADII, SHADOWS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { BudgetRing } from './BudgetRing';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.2;
const WEEK_ACTIONS = [
  { name: 'previousWeek', label: 'Previous week' },
  { name: 'nextWeek', label: 'Next week' },
];

interface DayButtonProps {
  date: LocalDate;
  /** Undefined while the week loads. */
  summary?: DaySummary;
}

/** One day of `WeekStrip`. It is memoized, because a diary write changes one `summary` of seven. */
export const DayButton = memo(function DayButton({ date, summary }: DayButtonProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const formatter = useFormatter();
  const [selectedDate, selectDate] = useSelectedDate();
  const isSelected = date === selectedDate;
  const isToday = date === useToday();

  function handleWeekAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectDate(
      addDays(date, nativeEvent.actionName === 'nextWeek' ? DAYS_PER_WEEK : -DAYS_PER_WEEK),
    );
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatter.formatDate(date, 'full')}
      accessibilityHint={summary && formatCalorieProgress(summary, formatter)}
      accessibilityActions={WEEK_ACTIONS}
      onAccessibilityAction={handleWeekAction}
      onPress={() => {
        haptics.playEffect('selection');
        selectDate(date);
      }}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant="footnote"
        color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatter.formatDate(date, 'weekday')}
      </Text>
      <BudgetRing summary={summary} size={36} strokeWidth={3} hasDottedTrack>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </BudgetRing>
    </PressableScale>
  );
});

const useStyles = createThemedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.background,
  },
  today: { borderColor: colors.border },
  selected: {
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
