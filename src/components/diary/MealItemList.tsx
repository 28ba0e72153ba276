import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPortion } from '../../domain/diary/diaryText';
import type { FoodSnapshot } from '../../domain/diary/foodSnapshot';
import { useFormatter } from '../../hooks/useFormatter';
import { Text } from '../ui/Text';
import { EmojiTile } from '../ui/Tile';

function MealItem({ item }: { item: FoodSnapshot }): ReactNode {
  const formatter = useFormatter();
  const portionText = formatPortion(item, formatter);
  const kcalText = formatter.formatNumber(item.kcal);
  return (
    <View
      accessible
      role="group"
      aria-label={`${item.foodName}, ${portionText}, ${kcalText} kcal`}
      style={styles.item}
    >
      <EmojiTile emoji={item.emoji} size={32} />
      <View style={styles.texts}>
        <Text variant="captionStrong" style={styles.text}>
          {item.foodName}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {portionText}
        </Text>
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {kcalText}
      </Text>
    </View>
  );
}

/** The read-only contents of a saved meal. */
export function MealItemList({ items }: { items: readonly FoodSnapshot[] }): ReactNode {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <MealItem key={index} item={item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  text: { flexShrink: 1 },
});
