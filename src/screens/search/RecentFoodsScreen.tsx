import type { ReactNode } from 'react';
import { AddedBar } from '../../components/search/AddedBar';
import { FoodResultList } from '../../components/search/FoodResultList';
import { MealSwitcher } from '../../components/search/MealSwitcher';
import { useSearchLog } from '../../components/search/useSearchLog';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useRecentFoods } from '../../hooks/foodSearch';
import { useSlotRollover } from '../../hooks/useSlotRollover';
import type { ScreenProps } from '../../navigation/routeParams';

const SKELETON_HEIGHT = 480;

export function RecentFoodsScreen({ navigation, route }: ScreenProps<'RecentFoods'>): ReactNode {
  const { slot } = route.params;
  useSlotRollover(slot, (currentSlot) => navigation.setParams({ slot: currentSlot }));
  const query = useRecentFoods();
  const log = useSearchLog(slot, query.isFetching);

  const header = (
    <QueryView query={query} skeletonHeight={SKELETON_HEIGHT}>
      {({ sections }) =>
        sections.length === 0 && (
          <Card>
            <EmptyState
              icon="time-outline"
              title="No recent foods yet"
              message="Foods you log appear here, ready to add again in one tap."
              action={{
                label: 'Find a food',
                icon: 'search-outline',
                onPress: () => navigation.goBack(),
              }}
            />
          </Card>
        )
      }
    </QueryView>
  );
  return (
    <Screen
      title={
        <MealSwitcher
          slot={slot}
          onChange={(meal) => navigation.setParams({ slot: { ...slot, meal } })}
        />
      }
      isScrollable={false}
      footer={log.addedEntries.length > 0 && <AddedBar log={log} />}
    >
      <FoodResultList sections={query.data?.sections} log={log} header={header} />
    </Screen>
  );
}
