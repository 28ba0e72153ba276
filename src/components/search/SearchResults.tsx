import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchData } from '../../hooks/foodSearch';
import { useStackNavigation } from '../../navigation/stack';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../ui/Banner';
import { QueryView } from '../ui/QueryView';
import { Text } from '../ui/Text';
import { CatalogImportNotice } from './CatalogImportNotice';
import { FoodResultList } from './FoodResultList';
import { QuickAddCard } from './QuickAddCard';
import { ReviewCard } from './ReviewCard';
import { SearchActions } from './SearchActions';
import { SearchNotices } from './SearchNotices';
import type { FoodReview } from './useFoodReview';
import type { SearchLog } from './useSearchLog';

const SKELETON_HEIGHT = 360;

interface SearchResultsProps {
  query: UseQueryResult<SearchData>;
  review: FoodReview;
  log: SearchLog;
}

export function SearchResults({ query, review, log }: SearchResultsProps): ReactNode {
  const navigation = useStackNavigation();
  const { sections, topFoodId, newFoodName } = query.data ?? {};
  const isFirstUse = sections?.[0]?.kind === 'popular';

  function openFoodForm(): void {
    navigation.navigate('FoodForm', { slot: log.slot, initialName: newFoodName });
  }

  const header = (
    <View style={styles.header}>
      <SearchActions slot={log.slot} onCreateFood={openFoodForm} />
      {isFirstUse && (
        <Banner
          icon="sparkles-outline"
          title="Type a whole meal at once"
          message="“2 eggs, 1 slice toast and a banana”"
        />
      )}
      {query.isPending && <CatalogImportNotice />}
      <QueryView query={query} skeletonHeight={SKELETON_HEIGHT}>
        {(data) => (
          <>
            <SearchNotices
              data={data}
              onRetry={() => query.refetch()}
              onCreateFood={openFoodForm}
            />
            {data.quickAdd && <QuickAddCard offer={data.quickAdd} log={log} />}
            {data.reviewItems && <ReviewCard review={review} />}
          </>
        )}
      </QueryView>
    </View>
  );
  const credit = (
    <Text variant="footnote" color="onSurfaceVariant" align="center" style={styles.credit}>
      Food values from the US Department of Agriculture
    </Text>
  );
  const hasCatalogResults = sections?.some(({ kind }) => kind === 'catalog');
  return (
    <FoodResultList
      sections={sections}
      topFoodId={topFoodId}
      log={log}
      header={header}
      footer={hasCatalogResults ? credit : undefined}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.cardGap },
  credit: { paddingTop: SPACING.card },
});
