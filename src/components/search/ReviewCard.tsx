import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { FoodChoiceSheet } from './FoodChoiceSheet';
import { FoodResultRow } from './FoodResultRow';
import { ResultRow } from './ResultRow';
import type { FoodReview, ReviewRow } from './useFoodReview';

/** Lists the foods of a query that names several, each with a way to choose another match. */
export function ReviewCard({ review }: { review: FoodReview }): ReactNode {
  const [choiceIndex, setChoiceIndex] = useState<number | null>(null);
  const choiceRow = choiceIndex === null ? undefined : review.rows[choiceIndex];

  function renderRow(row: ReviewRow, index: number): ReactNode {
    const hasResults = row.results.length > 0;
    const openChoices = (): void => setChoiceIndex(index);
    const choiceButton = hasResults && (
      <IconButton
        icon="swap-horizontal"
        variant="tonal"
        accessibilityLabel={`Change the food for ${row.phrase.text}`}
        onPress={openChoices}
      />
    );
    return row.result ? (
      <FoodResultRow
        key={index}
        testID="food-result"
        result={row.result}
        onPress={() => review.openRow(row)}
        accessory={choiceButton}
      />
    ) : (
      <ResultRow
        key={index}
        emoji="🔍"
        name={`“${row.phrase.text}”`}
        detail={hasResults ? 'Choose a similar food' : 'No match. Tap to create it'}
        isIncomplete
        onPress={hasResults ? openChoices : () => review.openRow(row)}
        accessory={choiceButton}
      />
    );
  }

  return (
    <>
      <SectionHeader title={`${review.rows.length} foods`} detail="Tap one to adjust it" />
      <ListCard>{review.rows.map(renderRow)}</ListCard>
      {choiceRow && (
        <FoodChoiceSheet
          row={choiceRow}
          onChoose={(foodId) => review.chooseFood(choiceRow, foodId)}
          onClose={() => setChoiceIndex(null)}
        />
      )}
    </>
  );
}
