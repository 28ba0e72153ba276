import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { listRepeatableEntries, type DiaryDay } from '../../domain/diary/diaryDay';
import { filterByMeal, filterByStatus } from '../../domain/diary/diaryEntry';
import { formatMealTotals, formatPortionWithAmount } from '../../domain/diary/diaryText';
import { MEAL_LABELS, type Meal } from '../../domain/diary/meal';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useMarkEatenWithUndo } from '../../hooks/useMarkEatenWithUndo';
import { useOpenFoodSearch } from '../../hooks/useOpenFoodSearch';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { AnimatedHeightCard } from './AnimatedHeightCard';
import { EntryList } from './EntryList';
import { MealCardHeader } from './MealCardHeader';
import { MealMenu } from './MealMenu';
import { RepeatMealButton } from './RepeatMealButton';
import { ROW_TRANSITIONS } from './rowTransitions';

const EMPTY_MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'cafe-outline',
  lunch: 'sunny-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
};

export function MealSection({ day, meal }: { day: DiaryDay; meal: Meal }): ReactNode {
  const formatter = useFormatter();
  const { unit } = useProfile();
  const today = useToday();
  const openFoodSearch = useOpenFoodSearch();
  const markEaten = useMarkEatenWithUndo();
  const name = MEAL_LABELS[meal];
  const entries = filterByMeal(day.entries, meal);
  const repeatableEntries = filterByMeal(listRepeatableEntries(day, today), meal);

  return (
    <AnimatedHeightCard testID={`meal-section-${meal}`} contentStyle={styles.content}>
      <MealCardHeader
        title={name}
        subtitle={formatMealTotals(entries, formatter)}
        icon={entries.length === 0 ? EMPTY_MEAL_ICONS[meal] : undefined}
      >
        {entries.length > 0 && <MealMenu slot={{ date: day.date, meal }} entries={entries} />}
        <IconButton
          icon="add"
          variant="tonal"
          accessibilityLabel={`Add to ${meal}`}
          onPress={() => openFoodSearch(meal)}
        />
      </MealCardHeader>
      <EntryList
        entries={entries}
        formatSubtitle={(entry) => formatPortionWithAmount(entry, unit, formatter)}
      />
      {repeatableEntries.length > 0 && (
        <Animated.View {...ROW_TRANSITIONS} style={styles.footer}>
          <RepeatMealButton date={day.date} group={{ name, entries: repeatableEntries }} />
        </Animated.View>
      )}
      {filterByStatus(entries, 'planned').length > 1 && (
        <Animated.View {...ROW_TRANSITIONS} style={styles.footer}>
          <Button
            label={`Mark ${meal} eaten`}
            icon="checkmark-done"
            variant="tonal"
            size="small"
            onPress={() => markEaten({ name, entries })}
          />
        </Animated.View>
      )}
    </AnimatedHeightCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 6 },
  footer: { paddingHorizontal: SPACING.card, paddingTop: 4, paddingBottom: 8 },
});
