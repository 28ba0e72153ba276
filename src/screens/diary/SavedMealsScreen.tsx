import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MealChips } from '../../components/diary/MealChips';
import { SavedMealCard } from '../../components/diary/SavedMealCard';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { SavedMeal } from '../../domain/diary/savedMeal';
import { useLogSnapshots } from '../../hooks/diary';
import { useSavedMeals } from '../../hooks/savedMeals';
import { useFinishLogging } from '../../hooks/useFinishLogging';
import { useFormatter } from '../../hooks/useFormatter';
import { useReturnToDiary } from '../../hooks/useReturnToDiary';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routeParams';
import { SPACING } from '../../theme/metrics';

export function SavedMealsScreen({ navigation, route }: ScreenProps<'SavedMeals'>): ReactNode {
  const { slot } = route.params;
  const insets = useSafeAreaInsets();
  const { formatDateTitle } = useFormatter();
  const today = useToday();
  const returnToDiary = useReturnToDiary();
  const savedMealsQuery = useSavedMeals();
  const logSnapshots = useLogSnapshots();
  const finishLogging = useFinishLogging();
  useSlotRollover(slot, (currentSlot) => navigation.setParams({ slot: currentSlot }));

  async function logSavedMeal({ name, items }: SavedMeal): Promise<void> {
    const result = await logSnapshots({ ...slot, snapshots: items });
    if (result.isSuccess) finishLogging(slot, result.data, name);
  }

  const destinationPicker = (
    <View style={styles.destination}>
      <SectionHeader title="Add to" detail={formatDateTitle(slot.date, today)} />
      <MealChips
        value={slot.meal}
        onChange={(meal) => navigation.setParams({ slot: { ...slot, meal } })}
      />
    </View>
  );
  const emptyState = (
    <Card>
      <EmptyState
        icon="bookmark-outline"
        title="No saved meals yet"
        message="In your diary, tap the three dots on a meal and save it. Next time, it takes one tap."
        action={{ label: 'Open diary', onPress: () => returnToDiary(slot) }}
      />
    </Card>
  );

  return (
    <Screen title="Saved meals" isScrollable={false}>
      <View style={styles.content}>
        <QueryView query={savedMealsQuery} skeletonHeight={280}>
          {(savedMeals) => (
            <FlashList
              data={savedMeals}
              keyExtractor={(savedMeal) => savedMeal.id}
              renderItem={({ item }) => (
                <SavedMealCard savedMeal={item} onLog={() => logSavedMeal(item)} />
              )}
              ListHeaderComponent={savedMeals.length > 0 ? destinationPicker : null}
              ListEmptyComponent={emptyState}
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.screen }}
            />
          )}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: SPACING.screen },
  destination: { gap: SPACING.cardGap, paddingBottom: 4 },
});
