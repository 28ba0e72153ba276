import type { LocalDate } from '../../domain/dates/localDate';
import { PastWaterScreen } from '../../screens/water/PastWaterScreen';
import { ReminderSettingsScreen } from '../../screens/water/ReminderSettingsScreen';
import { Stack } from '../stack';

export type WaterParams = {
  ReminderSettings: undefined;
  PastWater: { date: LocalDate };
};

export const waterRoutes = (
  <>
    <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
    <Stack.Screen name="PastWater" component={PastWaterScreen} />
  </>
);
