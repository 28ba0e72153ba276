import type { ReactNode } from 'react';
import { AverageChangesCard } from '../../components/progress/AverageChangesCard';
import { BmiCard } from '../../components/progress/BmiCard';
import { WeeklyCaloriesCard } from '../../components/progress/calories/WeeklyCaloriesCard';
import { GoalCard } from '../../components/progress/GoalCard';
import { GoalReachedCard } from '../../components/progress/GoalReachedCard';
import { NoWeightsCard } from '../../components/progress/NoWeightsCard';
import { RecentWeights } from '../../components/progress/RecentWeights';
import { TrendCard } from '../../components/progress/TrendCard';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TabScreen } from '../../components/ui/TabScreen';
import { IconTile } from '../../components/ui/Tile';
import { isGoalReached } from '../../domain/profile/goal';
import { useProfile } from '../../hooks/profile';
import { useWeightOverview } from '../../hooks/weights';
import { useStackNavigation } from '../../navigation/stack';
import { useProgressStore } from '../../stores/progressStore';
import type { WeightOverview } from '../../usecases/weight/readWeightOverview';

const WEIGHT_CARDS_HEIGHT = 900;

function WeightCards({ overview }: { overview: WeightOverview }): ReactNode {
  const profile = useProfile();
  return (
    <>
      {isGoalReached(profile) && <GoalReachedCard />}
      <TrendCard overview={overview} />
      <GoalCard overview={overview} />
      <BmiCard />
      <SectionHeader title="Change in your average" />
      <AverageChangesCard overview={overview} />
    </>
  );
}

export function ProgressScreen(): ReactNode {
  const navigation = useStackNavigation();
  const overviewQuery = useWeightOverview();
  const scrollViewKey = useProgressStore((state) => state.scrollViewKey);
  return (
    <TabScreen
      key={scrollViewKey}
      title="Progress"
      actions={
        <Button
          size="small"
          icon="add"
          label="Add weight"
          onPress={() => navigation.navigate('AddWeight')}
        />
      }
    >
      <QueryView query={overviewQuery} skeletonHeight={WEIGHT_CARDS_HEIGHT}>
        {(overview) => (overview ? <WeightCards overview={overview} /> : <NoWeightsCard />)}
      </QueryView>
      <SectionHeader title="Calories" />
      <WeeklyCaloriesCard />
      {overviewQuery.data && <RecentWeights entries={overviewQuery.data.newestEntries} />}
      <ListCard>
        <ListRow
          leading={<IconTile icon="download-outline" size={40} />}
          title="Import weights"
          subtitle="From another app or a spreadsheet"
          hasChevron
          onPress={() => navigation.navigate('WeightImport')}
        />
      </ListCard>
    </TabScreen>
  );
}
