import { screen } from '@testing-library/react-native';
import { captureConsole } from '../captureConsole';
import { pressButton } from '../renderApp';
import { listLoggedFoods, renderFoodSearch, typeQuery } from '../searchSteps';

test('Add all logs every food of the query', async () => {
  const services = await renderFoodSearch();
  await typeQuery('2 eggs, 1 slice toast and a banana');

  await pressButton('Add all · 250 kcal');

  expect(await listLoggedFoods(services)).toEqual([
    'breakfast: Egg, 100 kcal',
    'breakfast: Toast, 30 kcal',
    'breakfast: Banana, 120 kcal',
  ]);
});

test('foods without an amount are logged at their default portions', async () => {
  const services = await renderFoodSearch();
  await typeQuery('toast and banana');

  await pressButton('Add all · 150 kcal');

  expect(await listLoggedFoods(services)).toEqual([
    'breakfast: Toast, 30 kcal',
    'breakfast: Banana, 120 kcal',
  ]);
});

test('one Undo removes everything that Add all logged', async () => {
  const services = await renderFoodSearch();
  await typeQuery('2 eggs and a banana');
  await pressButton(/^Add all/);

  await pressButton('Undo');

  expect(await listLoggedFoods(services)).toEqual([]);
});

test('another match can replace a food and keeps the typed amount', async () => {
  const services = await renderFoodSearch();
  await typeQuery('2 eggs and a banana');

  await pressButton('Change the food for 2 eggs');
  await pressButton(/^Fried egg,/);
  await pressButton(/^Add all/);

  expect(await listLoggedFoods(services)).toContain('breakfast: Fried egg, 200 kcal');
});

test('foods that cannot be logged stay in the query', async () => {
  await renderFoodSearch();
  await typeQuery('2 eggs, a glass of banana and 1 xyzzy');

  await pressButton('Add 1 of 3 · 100 kcal');

  expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('a glass of banana, 1 xyzzy');
});

test('a food saved in Portion Picker leaves the query', async () => {
  await renderFoodSearch();
  await typeQuery('2 eggs, a glass of banana and 1 toast');

  await pressButton('Banana, Choose an amount');
  await pressButton('Add to breakfast');

  expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('2 eggs, 1 toast');
});

test('leaving Portion Picker without saving keeps the query', async () => {
  await renderFoodSearch();
  await typeQuery('2 eggs and a banana');

  await pressButton(/^Banana,/);
  await pressButton('Back');

  expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('2 eggs and a banana');
});

test('a failed write keeps the query', async () => {
  captureConsole('error');
  const { database } = await renderFoodSearch();
  await typeQuery('2 eggs and a banana');
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton(/^Add all/);

  expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('2 eggs and a banana');
});
