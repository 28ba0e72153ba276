import { fireEvent, screen } from '@testing-library/react-native';
import { selectOwnFoods } from '../../src/database/foodRepository';
import { fillFields, openOwnFoods, renderWithFoods } from '../foodSteps';
import { flushUpdates, pressButton } from '../renderApp';
import { BOILED_EGG } from '../sampleFoods';

async function deleteOnlyFood() {
  const services = await renderWithFoods([BOILED_EGG]);
  await openOwnFoods();
  fireEvent(screen.getByRole('button', { name: /^Boiled egg,/ }), 'accessibilityAction');
  await flushUpdates();
  return services;
}

test('a food created from the list appears in it', async () => {
  await renderWithFoods([]);
  await openOwnFoods();
  await pressButton('Create food');

  await fillFields({ Name: 'Lentil soup', Calories: '72' });
  await pressButton('Save food');

  expect(screen.getByLabelText('Lentil soup, 72 kcal per 100 g')).toBeOnTheScreen();
});

test('deleting the last own food shows the empty state', async () => {
  await deleteOnlyFood();

  expect(screen.getByText('No foods of your own yet')).toBeOnTheScreen();
});

test('Undo restores a deleted own food with its portions', async () => {
  const services = await deleteOnlyFood();

  await pressButton('Undo');

  expect(await selectOwnFoods(services.database)).toEqual([BOILED_EGG]);
});
