import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddAllButton } from '../../components/search/AddAllButton';
import { AddedBar } from '../../components/search/AddedBar';
import { MealSwitcher } from '../../components/search/MealSwitcher';
import { OutdatedContent } from '../../components/search/OutdatedContent';
import { SearchField } from '../../components/search/SearchField';
import { SearchResults } from '../../components/search/SearchResults';
import { useFoodReview } from '../../components/search/useFoodReview';
import { useSearchLog } from '../../components/search/useSearchLog';
import { Screen } from '../../components/ui/Screen';
import { useFoodSearch, useSearchIndexPreload } from '../../hooks/foodSearch';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import type { ScreenProps } from '../../navigation/routeParams';

export function FoodSearchScreen({ navigation, route }: ScreenProps<'FoodSearch'>): ReactNode {
  const slot = route.params;
  useSlotRollover(slot, (currentSlot) => navigation.setParams(currentSlot));
  const [text, setText] = useState('');
  const query = useFoodSearch(text, slot.meal);
  const isOutdated = query.isFetching && query.data !== undefined;
  const log = useSearchLog(slot, isOutdated);
  useSearchIndexPreload(log.addedEntries.length);
  const review = useFoodReview(query.data?.reviewItems ?? [], log, setText);

  const footer =
    review.readyItems.length > 0 ? (
      <OutdatedContent isOutdated={isOutdated}>
        <AddAllButton review={review} />
      </OutdatedContent>
    ) : (
      log.addedEntries.length > 0 && <AddedBar log={log} />
    );
  return (
    <Screen
      title={<MealSwitcher slot={slot} onChange={(meal) => navigation.setParams({ meal })} />}
      dismissButton="close"
      isScrollable={false}
      footer={footer}
    >
      <SearchField value={text} onChangeText={setText} />
      <OutdatedContent isOutdated={isOutdated} style={styles.results}>
        <SearchResults query={query} review={review} log={log} />
      </OutdatedContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
