import { screen } from '@testing-library/react-native';
import { IMPORT_NOTICE_DELAY_MS } from '../../src/components/search/CatalogImportNotice';
import { captureConsole } from '../captureConsole';
import type { TestServices } from '../createTestServices';
import { advanceTimers, flushUpdates, pressButton, pressControl } from '../renderApp';
import {
  createSearchServices,
  listLoggedFoods,
  listResultLabels,
  renderFoodSearch,
  typeQuery,
} from '../searchSteps';

const SLOW_SEARCH_MS = 2000;

function delayNextSearch({ foodSource }: TestServices) {
  const { searchFoods } = foodSource;
  jest.spyOn(foodSource, 'searchFoods').mockImplementationOnce(async (text) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_SEARCH_MS));
    return searchFoods(text);
  });
}

test('each row shows the typed amount with its kcal and protein', async () => {
  await renderFoodSearch();

  await typeQuery('2 eggs');

  expect(listResultLabels()).toEqual([
    'Egg, 2 large · 100 kcal · 10 g protein',
    'Fried egg, 2 large · 200 kcal · 10 g protein',
    'Omelette, Typical recipe, 2 servings · 200 kcal · 20 g protein',
  ]);
});

test('the plus logs the amount shown and stays in search', async () => {
  const services = await renderFoodSearch();
  await typeQuery('2 eggs');

  await pressButton('Add Fried egg');

  expect(await listLoggedFoods(services)).toEqual(['breakfast: Fried egg, 200 kcal']);
  expect(screen.getByText('1 added · 200 kcal')).toBeOnTheScreen();
});

test('a logged row keeps its position', async () => {
  await renderFoodSearch();
  await typeQuery('egg');

  await pressButton('Add Fried egg');

  expect(listResultLabels()[1]).toMatch(/^Fried egg, .*, 1 added$/);
});

test('Undo removes only the last addition', async () => {
  const services = await renderFoodSearch();
  await pressButton('Add Toast');
  await pressButton('Add Banana');

  await pressButton('Undo');

  expect(await listLoggedFoods(services)).toEqual(['breakfast: Toast, 30 kcal']);
});

test('an entry of an earlier visit cannot be undone', async () => {
  await renderFoodSearch();
  await pressButton('Add Toast');
  await pressButton('Done');

  await pressButton('Add food');

  expect(screen.getByText('Your usual breakfast')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the header switches the meal that is logged to', async () => {
  const services = await renderFoodSearch();
  await pressButton('Add to breakfast');
  await pressControl('radio', 'Snack');

  await pressButton('Add Banana');

  expect(await listLoggedFoods(services)).toEqual(['snack: Banana, 120 kcal']);
});

test('a row opens Portion Picker with the amount shown', async () => {
  const services = await renderFoodSearch();
  await typeQuery('3 small eggs');

  await pressButton(/^Egg,/);
  await pressButton('Add to breakfast');

  expect(await listLoggedFoods(services)).toEqual(['breakfast: Egg, 120 kcal']);
});

test('a portion that the food lacks opens Portion Picker and logs nothing', async () => {
  const services = await renderFoodSearch();
  await typeQuery('glass of banana');

  await pressButton('Choose an amount of Banana');

  expect(screen.getByRole('button', { name: 'Edit food' })).toBeOnTheScreen();
  expect(await listLoggedFoods(services)).toEqual([]);
});

test('a number of kcal logs a quick add', async () => {
  const services = await renderFoodSearch();
  await typeQuery('350 kcal');

  await pressButton('Add 350 kcal');

  expect(await listLoggedFoods(services)).toEqual(['breakfast: Quick add, 350 kcal']);
});

test('a quick add outside the range shows the range instead of a plus', async () => {
  await renderFoodSearch();

  await typeQuery('35000');

  expect(listResultLabels()).toEqual(['Quick add, Enter between 1 and 10,000 kcal']);
  expect(screen.queryByRole('button', { name: 'Add 35,000 kcal' })).toBeNull();
});

test('a query without a match offers Create food with its name', async () => {
  await renderFoodSearch();
  await typeQuery('200g Zwiebelkuchen');

  await pressButton('Create “Zwiebelkuchen”');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zwiebelkuchen');
});

test('a slow response does not replace a newer one', async () => {
  delayNextSearch(await renderFoodSearch());
  await typeQuery('egg');
  await typeQuery('banana');

  await advanceTimers(SLOW_SEARCH_MS);
  await flushUpdates();

  expect(listResultLabels()).toEqual(['Banana, 1 banana · 120 kcal · 12 g protein']);
});

test('a row of the previous query cannot be logged', async () => {
  const services = await renderFoodSearch();
  await typeQuery('2 eggs');
  delayNextSearch(services);
  await typeQuery('3 eggs');

  await pressButton('Add Egg');

  expect(await listLoggedFoods(services)).toEqual([]);
});

test('a long catalog import is explained', async () => {
  const services = await createSearchServices();
  services.foodSource.waitUntilReady = () => new Promise(() => {});
  await renderFoodSearch(services);

  await advanceTimers(IMPORT_NOTICE_DELAY_MS);

  expect(screen.getByText('Getting the food list ready')).toBeOnTheScreen();
});

test('only the last query typed during the catalog import is searched', async () => {
  const services = await renderFoodSearch();
  services.foodSource.waitUntilReady = () =>
    new Promise((resolve) => setTimeout(resolve, SLOW_SEARCH_MS));
  const searchFoods = jest.spyOn(services.foodSource, 'searchFoods');
  await typeQuery('ban');
  await typeQuery('banana');

  await advanceTimers(SLOW_SEARCH_MS);

  expect(searchFoods.mock.calls).toEqual([['banana']]);
});

test('the failure banner repeats the search', async () => {
  captureConsole('warn');
  const { foodSource } = await renderFoodSearch();
  jest.spyOn(foodSource, 'searchFoods').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await typeQuery('banana');

  await pressButton(/Online search unavailable/);

  expect(listResultLabels()).toHaveLength(1);
});

test('Recent logs a food again at its last amount', async () => {
  const services = await renderFoodSearch();
  await typeQuery('3 eggs');
  await pressButton('Add Egg');
  await pressButton('Recent');

  await pressButton('Add Egg');

  expect(await listLoggedFoods(services)).toEqual(Array(2).fill('breakfast: Egg, 150 kcal'));
});

test('Recent explains an empty history', async () => {
  await renderFoodSearch();

  await pressButton('Recent');

  expect(screen.getByText('No recent foods yet')).toBeOnTheScreen();
});
