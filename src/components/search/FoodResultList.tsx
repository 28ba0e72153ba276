import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Meal } from '../../domain/diary/meal';
import type { FoodResult, FoodSection } from '../../domain/search/foodResult';
import { needsDescription } from '../../domain/search/resultText';
import { SPACING } from '../../theme/metrics';
import { ListCardItem } from '../ui/ListCardItem';
import { SectionHeader } from '../ui/SectionHeader';
import { LoggableFoodRow } from './LoggableFoodRow';
import type { SearchLog } from './useSearchLog';

type ListItem =
  | { type: 'title'; title: string }
  | {
      type: 'food';
      result: FoodResult;
      hasDescription: boolean;
      isFirst: boolean;
      isLast: boolean;
    };

function getSectionTitle(kind: FoodSection['kind'], meal: Meal): string {
  const titles: Record<FoodSection['kind'], string> = {
    personal: 'Your foods',
    catalog: 'All foods',
    similar: 'Similar foods',
    usual: meal === 'snack' ? 'Your usual snacks' : `Your usual ${meal}`,
    recent: 'Recent foods',
    popular: meal === 'snack' ? 'Popular snacks' : `Popular for ${meal}`,
  };
  return titles[kind];
}

function createListItems(section: FoodSection, meal: Meal): ListItem[] {
  const { kind, results } = section;
  const foodItems = results.map((result, index): ListItem => ({
    type: 'food',
    result,
    hasDescription: needsDescription(result, section),
    isFirst: index === 0,
    isLast: index === results.length - 1,
  }));
  return [{ type: 'title', title: getSectionTitle(kind, meal) }, ...foodItems];
}

interface FoodResultListProps {
  sections: readonly FoodSection[] | undefined;
  topFoodId?: string;
  log: SearchLog;
  header?: ReactElement;
  footer?: ReactElement;
}

export function FoodResultList(props: FoodResultListProps): ReactNode {
  const { sections, topFoodId, log, header, footer } = props;
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [sections]);

  // Rows are keyed by index: each keystroke replaces them all, and an update is cheaper than a move.
  return (
    <FlashList
      ref={listRef}
      data={sections?.flatMap((section) => createListItems(section, log.slot.meal)) ?? []}
      getItemType={(item) => item.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.screen,
        paddingBottom: SPACING.screen + insets.bottom,
      }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        item.type === 'title' ? (
          <View style={styles.title}>
            <SectionHeader title={item.title} />
          </View>
        ) : (
          <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
            <LoggableFoodRow
              result={item.result}
              hasDescription={item.hasDescription}
              isTopMatch={item.result.food.id === topFoodId}
              log={log}
            />
          </ListCardItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 6, paddingBottom: SPACING.cardGap },
});
