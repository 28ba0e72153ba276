import { screen } from '@testing-library/react-native';
import { getMealSection } from '../diarySteps';
import { fillFields } from '../foodSteps';
import { fillField, pressButton, pressControl, renderOnboardedApp } from '../renderApp';

test('acceptance check 3: 2 eggs of a created food take 155 kcal off the day', async () => {
  await renderOnboardedApp();
  expect(screen.getByLabelText('1,647 kcal left')).toBeOnTheScreen();

  await pressButton('Add food');
  await pressButton('Create food');
  await fillFields({
    Name: 'Boiled egg',
    Calories: '155',
    'Portion 1 name': '1 egg',
    'Portion 1 size': '50',
  });
  await pressButton('Save food');
  await fillField('Quantity', '2');
  await pressButton('Add to breakfast');

  expect(
    getMealSection('breakfast').getByLabelText('Boiled egg, 2 eggs · 100 g, 155 kcal'),
  ).toBeOnTheScreen();
  await pressControl('tab', 'Today');
  expect(screen.getByLabelText('1,492 kcal left')).toBeOnTheScreen();
});
