import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActivityParams } from './routes/activityRoutes';
import type { DiaryParams } from './routes/diaryRoutes';
import type { FoodParams } from './routes/foodRoutes';
import type { OnboardingParams } from './routes/onboardingRoutes';
import type { ProgressParams } from './routes/progressRoutes';
import type { SearchParams } from './routes/searchRoutes';
import type { SettingsParams } from './routes/settingsRoutes';
import type { WaterParams } from './routes/waterRoutes';

export type TabParams = {
  Today: undefined;
  Diary: undefined;
  Water: undefined;
  Activity: undefined;
  Progress: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & OnboardingParams &
  SearchParams &
  FoodParams &
  DiaryParams &
  WaterParams &
  ActivityParams &
  ProgressParams &
  SettingsParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
