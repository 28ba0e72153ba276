import type { ActivityType } from '../../domain/tracking/activity';
import { ActivitySummaryScreen } from '../../screens/activity/ActivitySummaryScreen';
import { LiveTrackingScreen } from '../../screens/activity/LiveTrackingScreen';
import { LocationAccessScreen } from '../../screens/activity/LocationAccessScreen';
import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export type ActivityParams = {
  LocationAccess: { type: ActivityType };
  /** `isRecovered` asks whether to resume or finish a recording from an earlier launch. */
  LiveTracking: { isRecovered: boolean };
  ActivitySummary: { activityId: string };
};

export const activityRoutes = (
  <>
    <Stack.Screen
      name="LocationAccess"
      component={LocationAccessScreen}
      options={SLIDE_UP_OPTIONS}
    />
    <Stack.Screen name="LiveTracking" component={LiveTrackingScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="ActivitySummary" component={ActivitySummaryScreen} />
  </>
);
