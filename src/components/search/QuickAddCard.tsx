import type { ReactNode } from 'react';
import { createQuickAddSnapshot, QUICK_ADD_KCAL_RANGE } from '../../domain/diary/quickAdd';
import { isInRange } from '../../domain/numbers/arithmetic';
import type { QuickAddOffer } from '../../domain/search/foodQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../navigation/stack';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ResultRow } from './ResultRow';
import type { SearchLog } from './useSearchLog';

export function QuickAddCard({ offer, log }: { offer: QuickAddOffer; log: SearchLog }): ReactNode {
  const navigation = useStackNavigation();
  const { formatNumber } = useFormatter();
  const { kcal, name } = offer;
  const snapshot = createQuickAddSnapshot({ kcal, proteinG: 0, carbG: 0, fatG: 0 }, name);
  const isValid = isInRange(kcal, QUICK_ADD_KCAL_RANGE);
  const kcalText = `${formatNumber(kcal)} kcal`;
  const rangeText = `${QUICK_ADD_KCAL_RANGE.min} and ${formatNumber(QUICK_ADD_KCAL_RANGE.max)}`;
  return (
    <Card variant="list">
      <ResultRow
        testID="food-result"
        emoji={snapshot.emoji}
        name={snapshot.foodName}
        detail={isValid ? `${kcalText} · Calories only` : `Enter between ${rangeText} kcal`}
        isIncomplete={!isValid}
        onPress={() =>
          navigation.navigate('QuickAdd', {
            slot: log.slot,
            initialKcal: isValid ? kcal : undefined,
            initialName: name,
          })
        }
        accessory={
          isValid && (
            <IconButton
              icon="add"
              variant="primary"
              accessibilityLabel={`Add ${kcalText}`}
              onPress={() => log.addSnapshot(snapshot)}
            />
          )
        }
      />
    </Card>
  );
}
