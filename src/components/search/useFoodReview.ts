import { useState } from 'react';
import { findBestResult, type FoodResult } from '../../domain/search/foodResult';
import { suggestFoodName } from '../../domain/search/foodPhrase';
import type { PhraseResults } from '../../domain/search/searchOutcome';
import { useDiaryEntries } from '../../hooks/diary';
import { useRefocusEffect } from '../../hooks/useRefocusEffect';
import { useStackNavigation } from '../../navigation/stack';
import type { LogFoodsInput } from '../../usecases/diary/logFoods';
import type { SearchLog } from './useSearchLog';

export interface ReviewRow extends PhraseResults {
  /** The user's choice, or else the best match. Undefined when no food matches the phrase. */
  result: FoodResult | undefined;
  /** True when Add all logs this row. A merely similar food needs the user's choice first. */
  isReady: boolean;
}

export interface FoodReview {
  rows: ReviewRow[];
  readyItems: LogFoodsInput['items'];
  chooseFood: (row: ReviewRow, foodId: string) => void;
  /** Opens Portion Picker, or Create food for a row without a match. */
  openRow: (row: ReviewRow) => void;
  addReadyRows: () => Promise<void>;
}

function joinPhrases(rows: readonly ReviewRow[]): string {
  return rows.map((row) => row.phrase.text).join(', ');
}

/** Reviews a query with several foods. Each food that is logged leaves the query text. */
export function useFoodReview(
  items: readonly PhraseResults[],
  { slot, addFoods }: SearchLog,
  setQueryText: (text: string) => void,
): FoodReview {
  const navigation = useStackNavigation();
  const entriesQuery = useDiaryEntries(slot.date);
  const entryCount = entriesQuery.data?.length ?? 0;
  const [foodIdsByPhrase, setFoodIdsByPhrase] = useState<ReadonlyMap<string, string>>(new Map());
  const [pickerVisit, setPickerVisit] = useState<{ entryCount: number; remainingText: string }>();

  const rows = items.map((item): ReviewRow => {
    const chosenId = foodIdsByPhrase.get(item.phrase.text);
    const chosenResult = item.results.find(({ food }) => food.id === chosenId);
    const result = chosenResult ?? (item.isApproximate ? undefined : findBestResult(item.results));
    return { ...item, result, isReady: Boolean(result?.serving) };
  });
  const readyItems = rows.flatMap(({ result }) =>
    result?.serving ? { food: result.food, serving: result.serving } : [],
  );

  useRefocusEffect(async () => {
    if (pickerVisit === undefined) return;
    setPickerVisit(undefined);
    // The focus event precedes the render that has the picker's entry.
    const { data: entries = [] } = await entriesQuery.refetch();
    if (entries.length > pickerVisit.entryCount) setQueryText(pickerVisit.remainingText);
  });

  function openRow(row: ReviewRow): void {
    if (row.result === undefined) {
      return navigation.navigate('FoodForm', { initialName: suggestFoodName(row.phrase) });
    }
    const remainingText = joinPhrases(rows.filter((otherRow) => otherRow !== row));
    setPickerVisit({ entryCount, remainingText });
    const { food, serving } = row.result;
    const pickerParams = { slot, food, serving: serving ?? undefined, shouldReturnOnSave: true };
    navigation.navigate('PortionPicker', pickerParams);
  }

  async function addReadyRows(): Promise<void> {
    if (await addFoods(readyItems)) setQueryText(joinPhrases(rows.filter((row) => !row.isReady)));
  }

  return {
    rows,
    readyItems,
    chooseFood: (row, foodId) =>
      setFoodIdsByPhrase(new Map(foodIdsByPhrase).set(row.phrase.text, foodId)),
    openRow,
    addReadyRows,
  };
}
