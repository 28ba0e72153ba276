import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Food } from '../../domain/food/food';
import { formatFoodSummary } from '../../domain/food/foodText';
import { useDeleteFoodWithUndo } from '../../hooks/foods';
import { useProfile } from '../../hooks/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { ListCardItem } from '../ui/ListCardItem';
import { ListRow } from '../ui/ListRow';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';
import { EmojiTile } from '../ui/Tile';

interface OwnFoodListProps {
  foods: readonly Food[];
  onPressFood: (food: Food) => void;
}

export function OwnFoodList({ foods, onPressFood }: OwnFoodListProps): ReactNode {
  const formatter = useFormatter();
  const { unit } = useProfile();
  const deleteFood = useDeleteFoodWithUndo();
  return (
    <FlashList
      data={foods}
      keyExtractor={(food) => food.id}
      showsVerticalScrollIndicator={false}
      // A food that is created or restored at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: food, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === foods.length - 1}>
          <SwipeToDelete key={food.id} onDelete={() => deleteFood(food)}>
            {(actionProps) => (
              <ListRow
                {...actionProps}
                leading={<EmojiTile emoji={food.emoji} />}
                title={food.name}
                subtitle={formatFoodSummary(food, unit, formatter)}
                hasChevron
                onPress={() => onPressFood(food)}
              />
            )}
          </SwipeToDelete>
        </ListCardItem>
      )}
      ListFooterComponent={
        <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.note}>
          Editing or deleting a food never changes what’s already in your diary.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACING.card },
});
