import type { ReactNode } from 'react';
import type { FoodResult } from '../../domain/search/foodResult';
import { useStackNavigation } from '../../navigation/stack';
import { IconButton } from '../ui/IconButton';
import { FoodResultRow } from './FoodResultRow';
import type { SearchLog } from './useSearchLog';

interface LoggableFoodRowProps {
  result: FoodResult;
  isTopMatch: boolean;
  log: SearchLog;
}

/** The plus logs the amount shown. The row, and a food without an amount, open Portion Picker. */
export function LoggableFoodRow({ result, isTopMatch, log }: LoggableFoodRowProps): ReactNode {
  const navigation = useStackNavigation();
  const { food, serving } = result;
  const variant = isTopMatch ? 'primary' : 'tonal';

  function openPicker(): void {
    navigation.navigate('PortionPicker', { slot: log.slot, food, serving: serving ?? undefined });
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
        onPress={() => log.addFoods([{ food, serving }])}
      />
    );
  return (
    <FoodResultRow
      testID="food-result"
      result={result}
      addedCount={log.addedEntries.filter((entry) => entry.serving?.foodId === food.id).length}
      onPress={openPicker}
      accessory={button}
    />
  );
}
