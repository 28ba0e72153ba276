import { createStorageServices } from '../../../test/createStorageServices';
import { CATALOG_YOGHURT } from '../../../test/sampleCatalogFood';
import { selectFood, selectOwnFoods, upsertFood } from '../../database/foodRepository';
import type { FoodDraft } from '../../domain/food/ownFood';
import { saveOwnFood } from './saveOwnFood';

const draft: FoodDraft = {
  name: 'Farm yoghurt',
  description: '',
  emoji: '🥣',
  baseUnit: 'g',
  kcalPer100: 80,
  proteinPer100: 4,
  carbPer100: 5,
  fatPer100: 5,
  portions: [{ portionId: null, label: 'jar', amount: 140 }],
};

test('saveOwnFood stores a new own food', async () => {
  const services = createStorageServices();

  const food = await saveOwnFood(services, { draft });

  expect(await selectOwnFoods(services.database)).toEqual([food]);
});

test('saveOwnFood updates an own food under its id', async () => {
  const services = createStorageServices();
  const originalFood = await saveOwnFood(services, { draft });

  await saveOwnFood(services, { draft: { ...draft, kcalPer100: 90 }, originalFood });

  expect(await selectOwnFoods(services.database)).toMatchObject([
    { id: originalFood.id, kcalPer100: 90 },
  ]);
});

test('saveOwnFood stores an edited catalog food as an own food with its remoteId', async () => {
  const services = createStorageServices();

  await saveOwnFood(services, { draft, originalFood: CATALOG_YOGHURT });

  expect(await selectOwnFoods(services.database)).toMatchObject([
    { name: 'Farm yoghurt', remoteId: CATALOG_YOGHURT.remoteId },
  ]);
});

test('saveOwnFood leaves the stored catalog food unchanged', async () => {
  const services = createStorageServices();
  await upsertFood(services.database, CATALOG_YOGHURT);

  await saveOwnFood(services, { draft, originalFood: CATALOG_YOGHURT });

  expect(await selectFood(services.database, CATALOG_YOGHURT.id)).toEqual(CATALOG_YOGHURT);
});
