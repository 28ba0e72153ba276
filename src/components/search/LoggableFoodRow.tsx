import type { ReactNode } from 'react';
import type { FoodResult } from '../../domain/search/foodResult';
import { useStackNavigation } from '../../navigation/stack';
import { IconButton } from '../ui/IconButton';
import { FoodResultRow } from './FoodResultRow';
import type { SearchLog } from './useSearchLog';

interface LoggableFoodRowProps {
  result: FoodResult;
  hasDescription: boolean;
  isTopMatch: boolean;
  log: SearchLog;
}

/** The plus logs the amount shown. The row, and a food without an amount, open Portion Picker. */
export function LoggableFoodRow(props: LoggableFoodRowProps): ReactNode {
  const { result, hasDescription, isTopMatch } = props;
  const { slot, addedEntries, addFoods } = props.log;
  const navigation = useStackNavigation();
  const { food, serving } = result;
  const variant = isTopMatch ? 'primary' : 'tonal';

  function openPicker(): void {
    navigation.navigate('PortionPicker', { slot, food, serving: serving ?? undefined });
  }

  const button =
    serving === null ? (
      <IconButton
        icon="chevron-forward"
        variant={variant}
        accessibilityLabel={`Choose an amount of ${food.name}`}
        onPress={openPicker}
      />
    ) : (
      <IconButton
        icon="add"
        variant={variant}
        accessibilityLabel={`Add ${food.name}`}
        onPress={() => addFoods([{ food, serving }])}
      />
    );
  return (
    <FoodResultRow
      testID="food-result"
      result={result}
      hasDescription={hasDescription}
      addedCount={addedEntries.filter((entry) => entry.serving?.foodId === food.id).length}
      onPress={openPicker}
      accessory={button}
    />
  );
}
