import type { ReactNode } from 'react';
import { ActivityTotalsCard } from '../../components/activity/ActivityTotalsCard';
import { SplitsCard } from '../../components/activity/SplitsCard';
import { SummaryActions } from '../../components/activity/SummaryActions';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import {
  canSaveActivity,
  MIN_SAVED_DISTANCE_M,
  MIN_SAVED_MOVING_SEC,
} from '../../domain/tracking/activity';
import { getActivityTitle } from '../../domain/tracking/activityHistory';
import { useActivityDetails } from '../../hooks/activities';
import { useProfile } from '../../hooks/profile';
import { useRemoveActivity } from '../../hooks/useRemoveActivity';
import type { ScreenProps } from '../../navigation/routeParams';

const METERS_PER_YARD = 0.9144;
const MIN_DISTANCE_TEXTS = {
  metric: `${MIN_SAVED_DISTANCE_M} m`,
  imperial: `${Math.ceil(MIN_SAVED_DISTANCE_M / METERS_PER_YARD)} yards`,
};

export function ActivitySummaryScreen({ route }: ScreenProps<'ActivitySummary'>): ReactNode {
  const detailsQuery = useActivityDetails(route.params.activityId);
  const removeActivity = useRemoveActivity();
  const minDistanceText = MIN_DISTANCE_TEXTS[useProfile().unit];
  const activity = detailsQuery.data?.activity;

  return (
    <Screen
      title={activity ? getActivityTitle(activity) : null}
      action={
        activity?.state === 'saved' && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel={`Delete ${activity.type}`}
            onPress={() => removeActivity(activity)}
          />
        )
      }
      footer={activity?.state === 'finished' && <SummaryActions activity={activity} />}
    >
      <QueryView query={detailsQuery} skeletonHeight={420}>
        {(details) => (
          <>
            {!canSaveActivity(details.activity) && (
              <Banner
                tone="warning"
                icon="hourglass-outline"
                title="Too short to save"
                message={`A ${details.activity.type} needs at least ${minDistanceText} and ${MIN_SAVED_MOVING_SEC}\u00A0seconds.`}
              />
            )}
            <ActivityTotalsCard {...details} />
            <SplitsCard {...details} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
