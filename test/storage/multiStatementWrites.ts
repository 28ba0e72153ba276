import { SAMPLE_ANSWERS } from '../../dev/scenarios/sampleAnswers';
import { seedHistory } from '../../dev/scenarios/seedHistory';
import { selectActiveActivity } from '../../src/database/activityRepository';
import { upsertFood } from '../../src/database/foodRepository';
import { addDays, listDates } from '../../src/domain/dates/localDate';
import { deleteAllData } from '../../src/usecases/backup/deleteAllData';
import { copyEntries } from '../../src/usecases/diary/copyEntries';
import { logFoods } from '../../src/usecases/diary/logFoods';
import { saveMeal } from '../../src/usecases/diary/saveMeal';
import { addCustomPortion } from '../../src/usecases/food/customPortions';
import { saveOwnFood } from '../../src/usecases/food/saveOwnFood';
import { completeOnboarding } from '../../src/usecases/profile/completeOnboarding';
import { updateProfile } from '../../src/usecases/profile/updateProfile';
import { updateTargets } from '../../src/usecases/profile/updateTargets';
import { pauseRecording, startRecording } from '../../src/usecases/tracking/controlRecording';
import { finishRecording, saveActivity } from '../../src/usecases/tracking/finishRecording';
import { changeWeights } from '../../src/usecases/weight/changeWeights';
import { recordUnsavedRun, restoreText } from '../backupSteps';
import { seedProfile, TEST_DATE } from '../createStorageServices';
import type { TestServices } from '../createTestServices';
import exportFixture from '../fixtures/export-v1.json';
import { createEntry, SAVED_BRUNCH, SOUP } from '../sampleEntries';
import { BOILED_EGG, EGG_PORTION } from '../sampleFoods';

export interface WriteCase {
  name: string;
  seedDatabase?: (services: TestServices) => Promise<unknown>;
  runWrite: (services: TestServices) => Promise<unknown>;
}

const DAY_ENTRIES = [createEntry(), createEntry({ ...SOUP, meal: 'lunch' })];
const FOOD_ITEMS = [BOILED_EGG, { ...BOILED_EGG, id: 'duck-egg' }].map((food) => ({
  food,
  serving: { portion: EGG_PORTION, quantity: 2 },
}));
const FOOD_DRAFT = { ...BOILED_EGG, portions: [{ portionId: null, label: 'egg', amount: 60 }] };
/** More rows than one INSERT statement holds. */
const IMPORTED_READINGS = listDates(addDays(TEST_DATE, -699), 700).map((date) => ({
  date,
  weightKg: 75,
}));

async function seedRecording(services: TestServices) {
  await recordUnsavedRun(await seedProfile(services));
}

export const WRITE_CASES: WriteCase[] = [
  { name: 'onboarding', runWrite: (services) => completeOnboarding(services, SAMPLE_ANSWERS) },
  {
    name: 'editing the profile',
    seedDatabase: seedProfile,
    runWrite: (services) => updateProfile(services, { heightCm: 180 }),
  },
  {
    name: 'setting manual targets',
    seedDatabase: seedProfile,
    runWrite: (services) => updateTargets(services, { kcal: 1800, proteinG: 1, carbG: 2, fatG: 3 }),
  },
  {
    name: 'logging foods',
    seedDatabase: seedProfile,
    runWrite: (services) =>
      logFoods(services, { date: TEST_DATE, meal: 'lunch', items: FOOD_ITEMS }),
  },
  {
    name: 'adding a portion',
    seedDatabase: seedProfile,
    runWrite: (services) =>
      addCustomPortion(services, { food: BOILED_EGG, portion: { ...EGG_PORTION, id: 'large' } }),
  },
  {
    name: 'creating an own food',
    runWrite: (services) => saveOwnFood(services, { draft: FOOD_DRAFT }),
  },
  {
    name: 'editing an own food',
    seedDatabase: ({ database }) => upsertFood(database, BOILED_EGG),
    runWrite: (services) => saveOwnFood(services, { draft: FOOD_DRAFT, originalFood: BOILED_EGG }),
  },
  {
    name: 'saving a meal',
    runWrite: (services) => saveMeal(services, SAVED_BRUNCH),
  },
  {
    name: 'copying a day',
    seedDatabase: seedProfile,
    runWrite: (services) =>
      copyEntries(services, { entries: DAY_ENTRIES, dates: ['2027-01-10', '2027-01-11'] }),
  },
  {
    name: 'importing weights',
    seedDatabase: seedProfile,
    runWrite: (services) => changeWeights(services, { savedReadings: IMPORTED_READINGS }),
  },
  {
    name: 'starting a recording',
    runWrite: (services) => {
      // The fake tracker's own database read is not part of the write.
      jest.spyOn(services.locationTracker, 'startUpdates').mockResolvedValue();
      return startRecording(services, 'run');
    },
  },
  { name: 'pausing a recording', seedDatabase: seedRecording, runWrite: pauseRecording },
  {
    name: 'resuming a recording',
    seedDatabase: (services) => seedRecording(services).then(() => pauseRecording(services)),
    runWrite: (services) => startRecording(services, 'run'),
  },
  { name: 'finishing a recording', seedDatabase: seedRecording, runWrite: finishRecording },
  {
    name: 'storing location fixes',
    seedDatabase: seedRecording,
    runWrite: (services) => services.locationTracker.fastForward(20),
  },
  {
    name: 'saving an activity',
    seedDatabase: (services) => seedRecording(services).then(() => finishRecording(services)),
    runWrite: async (services) =>
      saveActivity(services, (await selectActiveActivity(services.database))!.id),
  },
  {
    name: 'restoring an export',
    seedDatabase: seedProfile,
    runWrite: (services) => restoreText(services, JSON.stringify(exportFixture)),
  },
  {
    name: 'deleting all data',
    seedDatabase: (services) => seedHistory(services, 1),
    runWrite: deleteAllData,
  },
];
