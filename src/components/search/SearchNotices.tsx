import type { ReactNode } from 'react';
import type { SearchData } from '../../hooks/foodSearch';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface SearchNoticesProps {
  data: SearchData;
  onRetry: () => unknown;
  onCreateFood: () => void;
}

/** Explains a search that has failed, is incomplete, or has no match. */
export function SearchNotices({ data, onRetry, onCreateFood }: SearchNoticesProps): ReactNode {
  const hasSimilarFoods = data.sections.length > 0;
  return (
    <>
      {data.isSourceUnavailable && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title="Online search unavailable"
          message="Your own foods still work. Tap to try again."
          onPress={onRetry}
        />
      )}
      {data.notice === 'amountOnly' && (
        <Banner
          icon="restaurant-outline"
          title="Now type the food"
          message="For example “2 cups of rice” or “150g chicken”."
        />
      )}
      {data.notice === 'noMatch' && hasSimilarFoods && (
        <Banner
          icon="create-outline"
          title={`Create “${data.newFoodName}”`}
          message="No food has all those words. To add several foods, put commas between them."
          onPress={onCreateFood}
        />
      )}
      {data.notice === 'noMatch' && !hasSimilarFoods && (
        <Card>
          <EmptyState
            icon="search-outline"
            title="No foods found"
            message="Check the spelling, or add it from the label and it’ll be here next time."
            action={{ label: `Create “${data.newFoodName}”`, icon: 'add', onPress: onCreateFood }}
          />
        </Card>
      )}
    </>
  );
}
