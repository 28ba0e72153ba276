import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNutrientTotals } from '../../domain/diary/diaryText';
import type { SavedMeal } from '../../domain/diary/savedMeal';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import type { PressHandler } from '../ui/PressableScale';
import { MealCardHeader } from './MealCardHeader';
import { MealItemList } from './MealItemList';
import { SavedMealMenu } from './SavedMealMenu';

interface SavedMealCardProps {
  savedMeal: SavedMeal;
  onLog: PressHandler;
}

export function SavedMealCard({ savedMeal, onLog }: SavedMealCardProps): ReactNode {
  const formatter = useFormatter();
  const { id, name, items } = savedMeal;
  return (
    <Card variant="list" style={styles.card}>
      <MealCardHeader title={name} subtitle={formatNutrientTotals(items, formatter)}>
        {/* The key resets the menu's state when the list recycles this card. */}
        <SavedMealMenu key={id} savedMeal={savedMeal} />
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={`Log ${name}`}
          onPress={onLog}
        />
      </MealCardHeader>
      <View style={styles.items}>
        <MealItemList items={items} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.cardGap },
  items: { padding: SPACING.card, paddingTop: 6 },
});
