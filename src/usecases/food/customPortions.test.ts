import { createStorageServices, TEST_DATE } from '../../../test/createStorageServices';
import { CATALOG_YOGHURT, YOGHURT_RECORD } from '../../../test/sampleCatalogFood';
import { BOILED_EGG } from '../../../test/sampleFoods';
import { selectFood } from '../../database/foodRepository';
import { createCatalogFood } from '../../domain/food/catalogFood';
import { getDefaultServing } from '../../domain/food/serving';
import type { StorageServices } from '../../services/services';
import { logFoods } from '../diary/logFoods';
import { addCustomPortion, removeCustomPortion } from './customPortions';

const portion = { id: 'my-bowl', label: 'my bowl', amount: 320 };

async function selectPortionLabels({ database }: StorageServices, foodId = CATALOG_YOGHURT.id) {
  return (await selectFood(database, foodId))?.portions.map(({ label }) => label);
}

test('addCustomPortion stores a catalog food with the portion last', async () => {
  const services = createStorageServices();

  await addCustomPortion(services, { food: CATALOG_YOGHURT, portion });

  expect(await selectPortionLabels(services)).toEqual(['pot', 'bowl', 'my bowl']);
});

test('addCustomPortion inserts the portion at index', async () => {
  const services = createStorageServices();

  await addCustomPortion(services, { food: BOILED_EGG, portion, index: 0 });

  expect(await selectPortionLabels(services, BOILED_EGG.id)).toEqual(['my bowl', '1 egg']);
});

test('removeCustomPortion leaves the other portions', async () => {
  const services = createStorageServices();
  await addCustomPortion(services, { food: CATALOG_YOGHURT, portion });

  await removeCustomPortion(services, { food: CATALOG_YOGHURT, portion });

  expect(await selectPortionLabels(services)).toEqual(['pot', 'bowl']);
});

test('a custom portion remains after the food is logged from an updated catalog', async () => {
  const services = createStorageServices();
  await addCustomPortion(services, { food: CATALOG_YOGHURT, portion });
  const food = createCatalogFood({ ...YOGHURT_RECORD, portions: 'tub:500' });

  const items = [{ food, serving: getDefaultServing(food) }];
  await logFoods(services, { date: TEST_DATE, meal: 'lunch', items });

  expect(await selectPortionLabels(services)).toEqual(['tub', 'my bowl']);
});
