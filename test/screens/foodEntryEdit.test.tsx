import { screen } from '@testing-library/react-native';
import { getMealSection, renderDiary } from '../diarySteps';
import {
  fillFields,
  openOwnFoods,
  openPortionPicker,
  pressFoodRow,
  renderWithFoods,
  selectEntries,
} from '../foodSteps';
import { fillField, pressButton, pressControl } from '../renderApp';
import { createEntry, SOUP } from '../sampleEntries';
import { BOILED_EGG } from '../sampleFoods';

async function renderEntryEditor(entry = createEntry()) {
  const services = await renderDiary([entry]);
  await pressFoodRow(entry.foodName);
  return services;
}

async function logEggs(quantity: string) {
  const services = await renderWithFoods([BOILED_EGG]);
  await openPortionPicker('Boiled egg');
  await fillField('Quantity', quantity);
  await pressButton('Add to breakfast');
  return services;
}

async function editEggFood() {
  await openOwnFoods();
  await pressFoodRow('Boiled egg');
  await fillFields({ Name: 'Duck egg', Calories: '185', 'Portion 1 size': '60' });
  await pressButton('Save food');
}

async function returnFromOwnFoods() {
  await pressButton('Back');
  await pressButton('Back');
  await pressControl('tab', 'Diary');
}

test('an entry opens with its snapshot after its food is edited', async () => {
  await logEggs('2');
  await editEggFood();
  await returnFromOwnFoods();

  await pressButton('Boiled egg, 2 eggs · 100 g, 155 kcal');

  expect(screen.getByRole('radio', { name: '1 egg, 50 g' })).toBeChecked();
  expect(screen.getByLabelText('155 kcal, 1,492 kcal left after this')).toBeOnTheScreen();
});

test('an entry is recalculated from its snapshot after its food is edited and deleted', async () => {
  const services = await logEggs('2');
  await editEggFood();
  await pressFoodRow('Duck egg');
  await pressButton('Delete food');
  await returnFromOwnFoods();

  await pressButton('Boiled egg, 2 eggs · 100 g, 155 kcal');
  await fillField('Quantity', '3');
  await pressButton('Save');

  expect(await selectEntries(services)).toMatchObject([{ foodName: 'Boiled egg', kcal: 232.5 }]);
});

test('3.5 eggs remain 271 kcal after reopening and saving', async () => {
  const services = await logEggs('3.5');
  const expectedEntries = await selectEntries(services);

  await pressButton('Boiled egg, 3½ eggs · 175 g, 271 kcal');
  await pressButton('Save');

  expect(screen.getByLabelText('Boiled egg, 3½ eggs · 175 g, 271 kcal')).toBeOnTheScreen();
  expect(await selectEntries(services)).toEqual(expectedEntries);
});

test('a changed portion and meal show in the Diary', async () => {
  await renderEntryEditor();

  await pressControl('radio', /^Grams/);
  await fillField('Quantity', '137');
  await pressControl('radio', 'Lunch');
  await pressButton('Save');

  expect(getMealSection('lunch').getByLabelText('Boiled egg, 137 g, 212 kcal')).toBeOnTheScreen();
});

test('an entry that moves to a future date becomes planned', async () => {
  const services = await renderEntryEditor();

  await pressButton(/^Date/);
  await pressControl('checkbox', /12 January/);
  await pressButton('Save');

  expect(screen.getByText(/^Boiled egg moved to Tue,? 12 Jan$/)).toBeOnTheScreen();
  expect(await selectEntries(services, '2027-01-12')).toMatchObject([{ status: 'planned' }]);
});

test('Delete entry closes the editor without asking about unsaved edits', async () => {
  await renderEntryEditor();
  await fillField('Quantity', '3');

  await pressButton('Delete entry');

  expect(getMealSection('breakfast').getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('Undo restores an entry that the editor deleted', async () => {
  const entry = createEntry();
  const services = await renderEntryEditor(entry);
  await pressButton('Delete entry');

  await pressButton('Undo');

  expect(await selectEntries(services)).toEqual([entry]);
});

test.each([
  ['quantity', () => fillField('Quantity', '3')],
  ['meal', () => pressControl('radio', 'Lunch')],
])('Back asks before discarding a changed %s', async (_, changeEntry) => {
  await renderEntryEditor();
  await changeEntry();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back closes an unchanged editor without asking', async () => {
  await renderEntryEditor();

  await pressButton('Back');

  expect(screen.getByLabelText('Eaten: 155 kcal')).toBeOnTheScreen();
});

test('a quick-add entry is edited through its typed values', async () => {
  const entry = createEntry(SOUP);
  const services = await renderEntryEditor(entry);

  await fillField('Calories', '340');
  await pressButton('Save');

  expect(await selectEntries(services)).toEqual([{ ...entry, kcal: 340 }]);
});
