import { screen } from '@testing-library/react-native';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { insertSavedMeals, selectSavedMeals } from '../../src/database/savedMealRepository';
import { captureConsole } from '../captureConsole';
import { getMealSection, listEntryNames, renderDiary } from '../diarySteps';
import { advanceTimers, fillField, pressButton, pressControl } from '../renderApp';
import { createEntry, SAVED_BRUNCH, SOUP, TWO_EGGS } from '../sampleEntries';

async function saveBreakfast(name: string) {
  await pressButton('Breakfast options');
  await pressButton(/^Save as a meal/);
  await fillField('Meal name', name);
  await pressButton('Save');
}

async function renderSavedMeals(savedMeals = [SAVED_BRUNCH]) {
  const services = await renderDiary();
  await insertSavedMeals(services.database, savedMeals);
  await pressButton('Day options');
  await pressButton(/^Saved meals/);
  return services;
}

test('saving a meal stores its foods under the typed name', async () => {
  const { database } = await renderDiary([createEntry(), createEntry(SOUP)]);

  await saveBreakfast('Sunday brunch');

  expect(await selectSavedMeals(database)).toMatchObject([
    { name: 'Sunday brunch', items: [TWO_EGGS, SOUP] },
  ]);
});

test('a name that is already in use shows an error at the field', async () => {
  const { database } = await renderDiary([createEntry()]);
  await insertSavedMeals(database, [SAVED_BRUNCH]);

  await saveBreakfast('brunch');

  expect(screen.getByText('You already have a meal with this name')).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  captureConsole('error');
  const { database } = await renderDiary([createEntry()]);
  await database.runScript('PRAGMA query_only = ON');

  await saveBreakfast('Sunday brunch');

  expect(screen.getByLabelText('Meal name')).toHaveDisplayValue('Sunday brunch');
});

test('without saved meals, the screen shows its empty state', async () => {
  await renderSavedMeals([]);

  expect(screen.getByText('No saved meals yet')).toBeOnTheScreen();
});

test('logging a saved meal shows its foods in the selected meal of the Diary', async () => {
  await renderSavedMeals();

  await pressControl('radio', 'Lunch');
  await pressButton('Log Brunch');

  expect(getMealSection('lunch').getByText('455 kcal · 33 g protein')).toBeOnTheScreen();
});

test('Undo removes every entry of a logged saved meal', async () => {
  await renderSavedMeals();
  await pressButton('Log Brunch');
  expect(listEntryNames()).toEqual(['Boiled egg', 'Soup']);

  await pressButton('Undo');

  expect(listEntryNames()).toEqual([]);
});

test('the screen logs to the new day when it stays open overnight', async () => {
  const { clock, database } = await renderSavedMeals();
  clock.setTime('2027-01-10T12:30');
  await advanceTimers(1000);

  await pressButton('Log Brunch');

  expect(await selectDiaryEntries(database, '2027-01-10')).toMatchObject([
    { meal: 'lunch' },
    { meal: 'lunch' },
  ]);
});

test('a renamed meal is listed under its new name', async () => {
  await renderSavedMeals();

  await pressButton('Brunch options');
  await pressButton('Rename');
  await fillField('Meal name', 'Big breakfast');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Big breakfast' })).toBeOnTheScreen();
});

test('closing the name sheet asks before it discards a typed name', async () => {
  await renderSavedMeals();
  await pressButton('Brunch options');
  await pressButton('Rename');
  await fillField('Meal name', 'Big breakfast');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Meal name')).toHaveDisplayValue('Big breakfast');
});

test('Undo restores a deleted saved meal with its foods', async () => {
  const { database } = await renderSavedMeals();
  await pressButton('Brunch options');
  await pressButton(/^Delete/);
  expect(await selectSavedMeals(database)).toEqual([]);

  await pressButton('Undo');

  expect(await selectSavedMeals(database)).toEqual([SAVED_BRUNCH]);
});
