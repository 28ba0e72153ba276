import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { FoodResultRow } from './FoodResultRow';
import type { ReviewRow } from './useFoodReview';

const MAX_CHOICE_COUNT = 12;

interface FoodChoiceSheetProps {
  row: ReviewRow;
  onChoose: (foodId: string) => void;
  onClose: () => void;
}

export function FoodChoiceSheet({ row, onChoose, onClose }: FoodChoiceSheetProps): ReactNode {
  return (
    <Sheet title={`Matches for “${row.phrase.text}”`} onClose={onClose}>
      <View style={styles.rows}>
        {row.results.slice(0, MAX_CHOICE_COUNT).map((result) => (
          <FoodResultRow
            key={result.food.id}
            result={result}
            accessory={result === row.result && <Icon name="checkmark-circle" size={28} />}
            onPress={() => {
              onChoose(result.food.id);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginLeft: -12 },
});
