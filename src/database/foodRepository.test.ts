import { createTestDatabase } from '../../test/createTestDatabase';
import { CATALOG_YOGHURT } from '../../test/sampleCatalogFood';
import { BOILED_EGG, EGG_PORTION } from '../../test/sampleFoods';
import type { Food } from '../domain/food/food';
import { deleteFood, selectFood, selectOwnFoods, upsertFood } from './foodRepository';

async function createFoodDatabase(...foods: Food[]) {
  const database = createTestDatabase();
  for (const food of foods) await upsertFood(database, food);
  return database;
}

test('selectFood returns a stored food with its portions in order', async () => {
  const database = await createFoodDatabase(BOILED_EGG, CATALOG_YOGHURT);

  expect(await selectFood(database, CATALOG_YOGHURT.id)).toEqual(CATALOG_YOGHURT);
});

test('upsertFood replaces the values and portions of a stored food', async () => {
  const portions = [{ ...EGG_PORTION, id: 'duck-egg', amount: 70 }];
  const editedFood = { ...BOILED_EGG, name: `O'Brien's "egg"; --`, portions };

  const database = await createFoodDatabase(BOILED_EGG, editedFood);

  expect(await selectOwnFoods(database)).toEqual([editedFood]);
});

test('selectOwnFoods excludes catalog foods', async () => {
  const database = await createFoodDatabase(BOILED_EGG, CATALOG_YOGHURT);

  expect(await selectOwnFoods(database)).toEqual([BOILED_EGG]);
});

test('selectOwnFoods sorts by name, ignoring case and accents', async () => {
  const foods = ['Zopf', 'bagel', 'Äpfel'].map((name) => ({ ...BOILED_EGG, id: name, name }));

  const ownFoods = await selectOwnFoods(await createFoodDatabase(...foods));

  expect(ownFoods.map(({ name }) => name)).toEqual(['Äpfel', 'bagel', 'Zopf']);
});

test('deleteFood removes the food with its portions', async () => {
  const database = await createFoodDatabase(BOILED_EGG);

  await deleteFood(database, BOILED_EGG.id);

  expect(await selectFood(database, BOILED_EGG.id)).toBeNull();
  expect(await database.selectRows('SELECT * FROM portion')).toEqual([]);
});
