import type { LocalDate } from '../../domain/dates/localDate';
import type { WeightEntry } from '../../domain/weight/weightEntry';
import { AddWeightScreen } from '../../screens/progress/AddWeightScreen';
import { EditWeightScreen } from '../../screens/progress/EditWeightScreen';
import { WeightHistoryScreen } from '../../screens/progress/WeightHistoryScreen';
import { WeightImportScreen } from '../../screens/progress/WeightImportScreen';
import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export type ProgressParams = {
  AddWeight: { date: LocalDate } | undefined;
  EditWeight: { entry: WeightEntry };
  WeightHistory: undefined;
  WeightImport: undefined;
};

/** The full-width back swipe of iOS 26 would compete with a drag on the ruler or the chart. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };
const FORM_OPTIONS = { ...SLIDE_UP_OPTIONS, ...EDGE_SWIPE_OPTIONS };

export const progressRoutes = (
  <>
    <Stack.Screen name="AddWeight" component={AddWeightScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="EditWeight" component={EditWeightScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
    <Stack.Screen name="WeightImport" component={WeightImportScreen} options={EDGE_SWIPE_OPTIONS} />
  </>
);
