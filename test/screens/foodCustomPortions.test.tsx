import { screen } from '@testing-library/react-native';
import { fillFields, openPortionPicker, renderWithFoods } from '../foodSteps';
import { pressButton } from '../renderApp';

async function fillPortionSheet() {
  await renderWithFoods([]);
  await openPortionPicker('Natural yoghurt');
  await pressButton('Add portion, your own');
  await fillFields({ 'Portion name': 'my bowl', 'Portion size': '320' });
}

async function addBowlToCatalogFood() {
  await fillPortionSheet();
  await pressButton('Add portion');
}

async function removeBowl() {
  await pressButton('Add portion, your own');
  await pressButton('Remove my bowl');
  await pressButton('Close');
}

test('a new custom portion is selected', async () => {
  await addBowlToCatalogFood();

  expect(screen.getByRole('radio', { name: 'My bowl, 320 g' })).toBeChecked();
});

test('removing the selected custom portion selects the default portion', async () => {
  await addBowlToCatalogFood();

  await removeBowl();

  expect(screen.getByRole('radio', { name: 'Pot, 170 g' })).toBeChecked();
});

test('Undo restores a removed custom portion', async () => {
  await addBowlToCatalogFood();
  await removeBowl();

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'My bowl, 320 g' })).toBeOnTheScreen();
});

test('closing the portion sheet asks before discarding its text', async () => {
  await fillPortionSheet();

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
