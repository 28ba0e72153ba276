import { screen } from '@testing-library/react-native';
import { getMealSection } from '../diarySteps';
import { fillFields, pressFoodRow } from '../foodSteps';
import { fillField, pressButton, renderOnboardedApp } from '../renderApp';

async function renderQuickAdd() {
  await renderOnboardedApp();
  await pressButton('Add food');
  await pressButton('Quick add');
}

test('Quick add logs the typed name, kcal and protein', async () => {
  await renderQuickAdd();
  await fillFields({ Calories: '450', Protein: '30', 'Name (optional)': 'Brunch out' });

  await pressButton('Add to breakfast');

  expect(
    getMealSection('breakfast').getByLabelText('Brunch out, 30 g protein, 450 kcal'),
  ).toBeOnTheScreen();
});

test('Quick add without kcal shows the range', async () => {
  await renderQuickAdd();

  await pressButton('Add to breakfast');

  expect(screen.getByText('Enter between 1 and 10000 kcal')).toBeOnTheScreen();
});

test('kcal above what is left show the excess', async () => {
  await renderQuickAdd();

  await fillField('Calories', '1767');

  expect(screen.getByText('120 kcal over after this')).toBeOnTheScreen();
});

test('Quick add starts with the name and kcal that were typed in Food Search', async () => {
  await renderOnboardedApp();
  await pressButton('Add food');
  await fillField('Search foods', 'Office cake 350 kcal');

  await pressFoodRow('Office cake');

  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Office cake');
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('350');
});
