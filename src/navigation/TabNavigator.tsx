import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useRecordingLifecycle } from '../hooks/useRecordingLifecycle';
import { useReminderLifecycle } from '../hooks/useReminderLifecycle';
import { useSelectedDateExpiry } from '../hooks/useSelectedDate';
import { useStepLifecycle } from '../hooks/useStepLifecycle';
import { useYearlyTargetRefresh } from '../hooks/useYearlyTargetRefresh';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WaterScreen } from '../screens/water/WaterScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParams } from './routeParams';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useSelectedDateExpiry();
  useYearlyTargetRefresh();
  useReminderLifecycle();
  useStepLifecycle();
  useRecordingLifecycle();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Water" component={WaterScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
