import { screen } from '@testing-library/react-native';
import { pressButton } from '../renderApp';
import { getWeightChart, renderProgress, submitWeight } from '../weightSteps';

test('acceptance check 9: a second weight for a date replaces the first after a prompt', async () => {
  await renderProgress();
  await submitWeight('70');

  await submitWeight('69');
  expect(screen.getByText(/logged 70\.0 kg for 9 Jan\. It will become 69\.0 kg/)).toBeOnTheScreen();
  await pressButton('Replace');

  expect(getWeightChart()).toHaveAccessibleName(/: 1 weigh-in\. The 7-day average is 69\.0 kg/);
  expect(screen.getByLabelText('BMI: 25.3')).toBeOnTheScreen();
  expect(screen.getByText('Overweight')).toBeOnTheScreen();
});
