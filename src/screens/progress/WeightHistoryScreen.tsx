import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoWeightsCard } from '../../components/progress/NoWeightsCard';
import { WeightEntryRow } from '../../components/progress/WeightEntryRow';
import { IconButton } from '../../components/ui/IconButton';
import { ListCardItem } from '../../components/ui/ListCardItem';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { listHistoryItems, type HistoryItem } from '../../domain/weight/weightHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { useWeightHistory } from '../../hooks/weights';
import type { ScreenProps } from '../../navigation/routeParams';
import { SPACING } from '../../theme/metrics';

const LIST_SKELETON_HEIGHT = 480;
/** Lets the last row scroll clear of the home bar and a toast. */
const LIST_BOTTOM_PADDING = 110;

interface HistoryListProps {
  entries: readonly WeightEntry[];
  onEndReached: () => void;
}

function HistoryList({ entries, onEndReached }: HistoryListProps): ReactNode {
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightFormatter();
  const items = listHistoryItems(entries);

  function renderItem({ item, index }: { item: HistoryItem; index: number }): ReactElement {
    if (item.kind === 'month') {
      return (
        <View style={styles.monthHeader}>
          <SectionHeader
            title={formatDate(item.monthStart, 'monthYear')}
            detail={`Average ${formatWeight(item.meanKg)}`}
          />
        </View>
      );
    }
    return (
      <ListCardItem
        isFirst={items[index - 1]?.kind !== 'entry'}
        isLast={items[index + 1]?.kind !== 'entry'}
      >
        <WeightEntryRow entry={item.entry} previousEntry={item.previousEntry} />
      </ListCardItem>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.kind === 'month' ? item.monthStart : item.entry.id)}
      getItemType={(item) => item.kind}
      onEndReached={onEndReached}
      // The next page loads before the heading of a partly loaded month can scroll into view.
      onEndReachedThreshold={5}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={NoWeightsCard}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.listContent}
    />
  );
}

export function WeightHistoryScreen({ navigation }: ScreenProps<'WeightHistory'>): ReactNode {
  const historyQuery = useWeightHistory();

  function loadNextPage(): void {
    if (historyQuery.hasNextPage) void historyQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <Screen
      title="Weight history"
      isScrollable={false}
      action={
        <IconButton
          icon="add"
          accessibilityLabel="Add weight"
          onPress={() => navigation.navigate('AddWeight')}
        />
      }
    >
      <View style={styles.body}>
        <QueryView query={historyQuery} skeletonHeight={LIST_SKELETON_HEIGHT}>
          {(entries) => <HistoryList entries={entries} onEndReached={loadNextPage} />}
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACING.screen },
  listContent: { paddingBottom: LIST_BOTTOM_PADDING },
  monthHeader: { paddingVertical: SPACING.cardGap },
});
