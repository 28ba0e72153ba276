import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { addDays, DAYS_PER_WEEK, getWeekStart, listDates } from '../../domain/dates/localDate';
import { useWeekSummaries } from '../../hooks/daySummaries';
import { useSelectedDate } from '../../hooks/useSelectedDate';
import { useServices } from '../../hooks/useServices';
import { SPRING_CONFIG } from '../../theme/metrics';
import { DayButton } from './DayButton';

const WEEK_SWIPE_DISTANCE = 48;
const DRAG_RESISTANCE = 0.4;

/** The week of the selected date. A tap selects a day, and a horizontal swipe changes the week. */
export function WeekStrip(): ReactNode {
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

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
});
