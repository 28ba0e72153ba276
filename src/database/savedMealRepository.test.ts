import { createTestDatabase } from '../../test/createTestDatabase';
import { SAVED_BRUNCH } from '../../test/sampleEntries';
import type { SavedMeal } from '../domain/diary/savedMeal';
import {
  deleteSavedMeal,
  insertSavedMeals,
  selectSavedMeals,
  updateSavedMealName,
} from './savedMealRepository';

const OTHER_MEAL: SavedMeal = { ...SAVED_BRUNCH, id: 'other', name: 'after the gym' };

async function createDatabaseWith(savedMeals: SavedMeal[]) {
  const database = createTestDatabase();
  await insertSavedMeals(database, savedMeals);
  return database;
}

test('a saved meal round-trips with its items in order', async () => {
  const database = await createDatabaseWith([SAVED_BRUNCH]);

  expect(await selectSavedMeals(database)).toEqual([SAVED_BRUNCH]);
});

test('selectSavedMeals sorts by name, ignoring letter case', async () => {
  const database = await createDatabaseWith([SAVED_BRUNCH, OTHER_MEAL]);

  expect(await selectSavedMeals(database)).toEqual([OTHER_MEAL, SAVED_BRUNCH]);
});

test('updateSavedMealName renames only the given meal', async () => {
  const database = await createDatabaseWith([SAVED_BRUNCH, OTHER_MEAL]);

  await updateSavedMealName(database, { id: SAVED_BRUNCH.id, name: "Mum's brunch" });

  expect(await selectSavedMeals(database)).toEqual([
    OTHER_MEAL,
    { ...SAVED_BRUNCH, name: "Mum's brunch" },
  ]);
});

test('deleteSavedMeal also deletes the items of that meal', async () => {
  const database = await createDatabaseWith([SAVED_BRUNCH, OTHER_MEAL]);

  await deleteSavedMeal(database, SAVED_BRUNCH.id);

  const itemRows = await database.selectRows('SELECT DISTINCT savedMealId FROM savedMealItem');
  expect(itemRows).toEqual([{ savedMealId: OTHER_MEAL.id }]);
});
