import { selectDiaryEntries } from '../src/database/diaryRepository';
import { upsertFood } from '../src/database/foodRepository';
import type { Food } from '../src/domain/food/food';
import type { UnitSystem } from '../src/domain/units/units';
import type { StorageServices } from '../src/services/services';
import { seedProfile, TEST_DATE } from './createStorageServices';
import { createTestServices } from './createTestServices';
import { createTestFoodSource } from './fakes/FakeFoodSource';
import { fillField, pressButton, pressControl, renderApp } from './renderApp';
import { YOGHURT_RECORD } from './sampleCatalogFood';

/** Launches the app on Today, with `ownFoods` stored and one yoghurt in the catalog. */
export async function renderWithFoods(ownFoods: readonly Food[], unit: UnitSystem = 'metric') {
  const services = await seedProfile(createTestServices(), { unit });
  for (const food of ownFoods) await upsertFood(services.database, food);
  const foodSource = createTestFoodSource(services.database, [YOGHURT_RECORD]);
  return renderApp({ ...services, foodSource });
}

/** Presses the search result, diary entry or own food whose label starts with `foodName`. */
export function pressFoodRow(foodName: string) {
  return pressButton(new RegExp(`^${foodName},`));
}

/** Starts on any tab. */
export async function openPortionPicker(foodName: string) {
  await pressButton('Add food');
  await fillField('Search foods', foodName);
  await pressFoodRow(foodName);
}

/** Starts on any tab. */
export async function openOwnFoods() {
  await pressControl('tab', 'Today');
  await pressButton('Settings');
  await pressButton('Your foods');
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
}

export function selectEntries({ database }: StorageServices, date = TEST_DATE) {
  return selectDiaryEntries(database, date);
}
