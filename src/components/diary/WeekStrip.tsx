import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../../domain/dates/localDate';
import { calculateDayProgress, type DaySummary } from '../../domain/nutrition/daySummary';
import { useWeekSummaries } from '../../hooks/daySummaries';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { RADII, SHADOWS, SPRING_CONFIG } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import { PressableScale } from '../ui/PressableScale';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';

const WEEK_SWIPE_DISTANCE = 48;
const DRAG_RESISTANCE = 0.4;
/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.2;
const EMPTY_PROGRESS = { fraction: 0, projectedFraction: 0 };
const WEEK_ACTIONS = [
  { name: 'previousWeek', label: 'Previous week' },
  { name: 'nextWeek', label: 'Next week' },
];

/** `summary` is undefined while the week loads. */
function DayButton({ date, summary }: { date: LocalDate; summary?: DaySummary }): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { formatDate } = useFormatter();
  const [selectedDate, selectDate] = useSelectedDate();
  const isSelected = date === selectedDate;
  const isToday = date === useToday();
  const progress = summary ? calculateDayProgress(summary, 'kcal') : EMPTY_PROGRESS;

  function handleWeekAction({ nativeEvent }: AccessibilityActionEvent): void {
    selectDate(
      addDays(date, nativeEvent.actionName === 'nextWeek' ? DAYS_PER_WEEK : -DAYS_PER_WEEK),
    );
  }

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full')}
      accessibilityHint={`${Math.round(progress.fraction * 100)}% of calories eaten`}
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
        {formatDate(date, 'weekday')}
      </Text>
      <ProgressRing {...progress} size={36} strokeWidth={3} hasDottedTrack>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {Number(date.slice(8))}
        </Text>
      </ProgressRing>
    </PressableScale>
  );
}

/** The week of the selected date. A tap selects a day, and a horizontal swipe changes the week. */
export function WeekStrip(): ReactNode {
  const styles = useStyles();
  const { locale } = useServices();
  const [selectedDate, selectDate] = useSelectedDate();
  const summaries = useWeekSummaries(selectedDate).data;
  const dates = listDates(getWeekStart(selectedDate, locale.firstWeekday), DAYS_PER_WEEK);
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function shiftWeek(weekCount: number): void {
    selectDate(addDays(selectedDate, weekCount * DAYS_PER_WEEK));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onUpdate((event) => offset.set(event.translationX * DRAG_RESISTANCE))
    .onEnd((event) => {
      if (Math.abs(event.translationX) > WEEK_SWIPE_DISTANCE) {
        scheduleOnRN(shiftWeek, -Math.sign(event.translationX));
        // The new week enters from the side opposite to the drag.
        offset.set(-offset.get());
      }
      offset.set(withSpring(0, SPRING_CONFIG));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View role="radiogroup" aria-label="Day" style={[styles.strip, offsetStyle]}>
        {dates.map((date, weekdayIndex) => (
          <DayButton
            key={weekdayIndex}
            date={date}
            summary={summaries?.find((summary) => summary.date === date)}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row' },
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
