import { screen } from '@testing-library/react-native';
import { selectOwnFoods } from '../../src/database/foodRepository';
import { fillFields, openPortionPicker, renderWithFoods } from '../foodSteps';
import { fillField, pressButton, pressControl } from '../renderApp';
import { BOILED_EGG } from '../sampleFoods';

const MACRO_SUM_MESSAGE = /^Protein, carbs and fat can’t add up to more than 100 g/;

async function renderNewFoodForm() {
  const services = await renderWithFoods([]);
  await pressButton('Add food');
  await pressButton('Create food');
  return services;
}

async function renderCatalogFoodForm() {
  const services = await renderWithFoods([]);
  await openPortionPicker('Natural yoghurt');
  await pressButton('Edit food');
  return services;
}

test('invalid fields show their messages and keep the typed text', async () => {
  await renderNewFoodForm();

  await fillFields({ Calories: '901', 'Portion 1 size': '2001' });
  await pressButton('Save food');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Give this food a name',
    'Enter between 0 and 900 kcal',
    'Name this portion',
    'Enter an amount between 1 and 2000 g',
  ]);
  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('901');
});

test('the macro sum error shows until a macro is corrected', async () => {
  await renderNewFoodForm();
  await fillFields({ Name: 'Bar', Calories: '400', Protein: '60', Carbs: '60' });
  await pressButton('Save food');
  expect(screen.getByText(MACRO_SUM_MESSAGE)).toBeOnTheScreen();

  await fillField('Protein', '6');

  expect(screen.queryByText(MACRO_SUM_MESSAGE)).not.toBeOnTheScreen();
});

test('kcal that disagree with the macros show a note that does not block saving', async () => {
  const services = await renderNewFoodForm();
  await fillFields({ Name: 'Bar', Calories: '50', Fat: '20' });
  expect(screen.getByText(/^These macros come to about 180 kcal/)).toBeOnTheScreen();

  await pressButton('Save food');

  expect(await selectOwnFoods(services.database)).toMatchObject([{ kcalPer100: 50 }]);
});

test('a drink typed per serving opens in the picker as one serving', async () => {
  await renderNewFoodForm();
  await pressControl('radio', 'ml');
  await pressControl('radio', 'Per serving');
  await fillFields({ Name: 'Cola', 'Serving size': '330', Calories: '139' });

  await pressButton('Save food');

  expect(screen.getByText('330 ml · 139 kcal')).toBeOnTheScreen();
});

test('the form states that a food without a portion is logged by weight', async () => {
  await renderNewFoodForm();

  expect(screen.getByText('Without a portion, you’ll log this by weight.')).toBeOnTheScreen();
});

test('added portion rows are stored and removed rows are not', async () => {
  const services = await renderCatalogFoodForm();
  await pressButton('Add a portion');
  await fillFields({ 'Portion 3 name': 'tub', 'Portion 3 size': '500' });
  await pressButton('Remove portion 1');

  await pressButton('Save food');

  const [food] = await selectOwnFoods(services.database);
  expect(food.portions).toMatchObject([{ label: 'bowl' }, { label: 'tub' }]);
});

test('a chosen emoji replaces the suggested one', async () => {
  const services = await renderNewFoodForm();
  await pressButton('Choose an icon');
  await pressControl('radio', 'sandwich');
  await fillFields({ Name: 'Egg', Calories: '155' });

  await pressButton('Save food');

  expect(await selectOwnFoods(services.database)).toMatchObject([{ emoji: '🥪' }]);
});

test('Back from the picker of a new food leads to Food Search', async () => {
  await renderNewFoodForm();
  await fillFields({ Name: 'Bar', Calories: '400' });
  await pressButton('Save food');

  await pressButton('Back');

  expect(screen.getByLabelText('Search foods')).toBeOnTheScreen();
});

test('the picker keeps its quantity and shows the values of an edited food', async () => {
  await renderWithFoods([BOILED_EGG]);
  await openPortionPicker('Boiled egg');
  await fillField('Quantity', '2');
  await pressButton('Edit food');

  await fillFields({ Calories: '150', 'Portion 1 size': '60' });
  await pressButton('Save food');

  expect(screen.getByText('120 g · 180 kcal')).toBeOnTheScreen();
});

test('the picker changes an exact amount to the new base unit of an edited food', async () => {
  await renderWithFoods([{ ...BOILED_EGG, portions: [] }]);
  await openPortionPicker('Boiled egg');
  await pressButton('Edit food');

  await pressControl('radio', 'ml');
  await pressButton('Save food');

  expect(screen.getByText('100 ml')).toBeOnTheScreen();
});

test('a corrected catalog food replaces the original in Food Search', async () => {
  await renderCatalogFoodForm();
  await fillField('Calories', '100');
  await pressButton('Save food');

  await pressButton('Back');

  expect(screen.getByTestId('food-result')).toHaveTextContent(/170 kcal/);
});

test('saving an unchanged catalog food makes no copy', async () => {
  const services = await renderCatalogFoodForm();

  await pressButton('Save food');

  expect(screen.getByLabelText('Quantity')).toBeOnTheScreen();
  expect(await selectOwnFoods(services.database)).toEqual([]);
});

test('Keep editing returns to the form with its text', async () => {
  await renderNewFoodForm();
  await fillField('Name', 'Bar');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bar');
});
