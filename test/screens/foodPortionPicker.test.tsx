import { fireEvent, screen } from '@testing-library/react-native';
import { captureConsole } from '../captureConsole';
import { getMealSection } from '../diarySteps';
import { openPortionPicker, renderWithFoods, selectEntries } from '../foodSteps';
import { fillField, flushUpdates, pressButton, pressControl } from '../renderApp';
import { BOILED_EGG } from '../sampleFoods';

async function renderEggPicker(unit?: 'imperial') {
  const services = await renderWithFoods([BOILED_EGG], unit);
  await openPortionPicker('Boiled egg');
  return services;
}

test('1,5 eggs shows 116 kcal, its macros and what is left of the day', async () => {
  await renderEggPicker();

  await fillField('Quantity', '1,5');

  expect(screen.getByLabelText('116 kcal, 1,531 kcal left after this')).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein: 9.5 g')).toBeOnTheScreen();
});

test('the stepper changes the quantity by a quarter', async () => {
  await renderEggPicker();

  await pressButton('Increase quantity');

  expect(screen.getByText('1¼ eggs')).toBeOnTheScreen();
});

test('the stepper returns a quantity above the range to the maximum', async () => {
  await renderEggPicker();
  await fillField('Quantity', '25');

  await pressButton('Decrease quantity');

  expect(screen.getByText('20 eggs')).toBeOnTheScreen();
});

test('selecting Grams keeps the weight of the serving', async () => {
  await renderEggPicker();
  await pressControl('radio', '3');

  await pressControl('radio', /^Grams/);

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('150');
});

test('in imperial, the weight of a named portion is in ounces', async () => {
  await renderEggPicker('imperial');

  await pressControl('radio', '2');

  expect(screen.getByText('3.5 oz · 155 kcal')).toBeOnTheScreen();
});

test('an amount in ounces is stored with its nutrients', async () => {
  const services = await renderEggPicker('imperial');

  await pressControl('radio', /^Ounces/);
  await fillField('Quantity', '4');
  await pressButton('Add to breakfast');

  const [entry] = await selectEntries(services);
  expect(entry.kcal).toBeCloseTo(175.77);
});

test('a quantity out of range shows the range and keeps the typed text', async () => {
  await renderEggPicker();

  await fillField('Quantity', '21');
  await pressButton('Add to breakfast');

  expect(screen.getByText('Enter a quantity between 0.25 and 20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('21');
});

test('the chosen meal and Planned are stored', async () => {
  const services = await renderEggPicker();

  await pressControl('radio', 'Dinner');
  await pressControl('switch', 'Planned');
  await pressButton('Add to dinner');

  expect(await selectEntries(services)).toMatchObject([{ meal: 'dinner', status: 'planned' }]);
});

test('saving on a future date shows a planned entry in the Diary of that date', async () => {
  await renderWithFoods([BOILED_EGG]);
  await pressControl('radio', /Sunday.* 10 January/);
  await openPortionPicker('Boiled egg');

  await pressButton('Add to breakfast');

  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(getMealSection('breakfast').getByLabelText('Mark eaten: Boiled egg')).toBeOnTheScreen();
});

test('saving shows a toast whose Undo removes the entry', async () => {
  const services = await renderEggPicker();
  await pressButton('Add to breakfast');
  expect(screen.getByText('Boiled egg added to breakfast')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await selectEntries(services)).toEqual([]);
});

test('two quick presses of the save button store one entry', async () => {
  const services = await renderEggPicker();
  const saveButton = screen.getByRole('button', { name: 'Add to breakfast' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await selectEntries(services)).toHaveLength(1);
});

test('a failed save keeps the picker open with its quantity', async () => {
  const services = await renderEggPicker();
  captureConsole('error');
  await fillField('Quantity', '3');
  await services.database.runScript('PRAGMA query_only = ON');

  await pressButton('Add to breakfast');

  expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
});

test('a food without portions opens at 100 g', async () => {
  await renderWithFoods([{ ...BOILED_EGG, portions: [] }]);

  await openPortionPicker('Boiled egg');

  expect(screen.getByRole('radio', { name: /^Grams/ })).toBeChecked();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('100');
});
