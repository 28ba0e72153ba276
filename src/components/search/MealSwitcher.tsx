import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDefaultStatus, type MealSlot } from '../../domain/diary/diaryEntry';
import type { Meal } from '../../domain/diary/meal';
import { useToday } from '../../hooks/useToday';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { MealChips } from '../diary/MealChips';
import { EditorTitle } from '../food/EditorTitle';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Sheet } from '../ui/Sheet';

interface MealSwitcherProps {
  slot: MealSlot;
  onChange: (meal: Meal) => void;
}

/** A header title that names where foods are logged, and opens a choice of meals. */
export function MealSwitcher({ slot, onChange }: MealSwitcherProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isPlanning = getDefaultStatus(slot.date, useToday()) === 'planned';

  function selectMeal(meal: Meal): void {
    setIsOpen(false);
    onChange(meal);
  }

  return (
    <>
      <PressableScale
        accessibilityHint="Changes the meal"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <View style={styles.title}>
          <EditorTitle title={`${isPlanning ? 'Plan' : 'Add to'} ${slot.meal}`} date={slot.date} />
        </View>
        <Icon name="chevron-down" size={16} />
      </PressableScale>
      {isOpen && (
        <Sheet title="Which meal?" onClose={() => setIsOpen(false)}>
          <MealChips value={slot.meal} onChange={selectMeal} fill="surfaceVariant" />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
});
