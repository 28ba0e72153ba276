import { fireEvent, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { selectRequiredProfile } from '../../src/database/profileRepository';
import { TEST_DATE } from '../createStorageServices';
import { pressButton, pressControl } from '../renderApp';
import { createRegularReadings } from '../sampleWeights';
import { deleteWeightRow, getWeightChart, readWeightsByDate, renderProgress } from '../weightSteps';

async function countChartElements(entryCount: number) {
  const weightsKg = Array.from({ length: entryCount }, (_, index) => 90 + (index % 3));
  await renderProgress(createRegularReadings(weightsKg, TEST_DATE));
  await pressControl('radio', 'All');
  fireEvent(getWeightChart(), 'layout', { nativeEvent: { layout: { width: 326 } } });
  const elements = getWeightChart()
    .findByType(Svg)
    .findAll(() => true);
  screen.unmount();
  return elements.length;
}

test('the headline is the 7-day average with its weigh-in count', async () => {
  await renderProgress(createRegularReadings([68, 69, 70], TEST_DATE));

  expect(screen.getByLabelText('7-day average: 69.0 kg')).toBeOnTheScreen();
  expect(screen.getByText('3 weigh-ins in the last 7 days')).toBeOnTheScreen();
});

test('the change since the start compares the latest weight with the first', async () => {
  await renderProgress(createRegularReadings([80, 82, 79], TEST_DATE));

  expect(screen.getByLabelText('Since start: −1.0 kg')).toBeOnTheScreen();
});

test('a steady loss shows its weekly rate and the goal date', async () => {
  await renderProgress(createRegularReadings([70, 69.5, 69], TEST_DATE, 7));

  expect(screen.getByText('−0.5 kg a week')).toBeOnTheScreen();
  expect(screen.getByLabelText('At this pace: Mid Apr')).toBeOnTheScreen();
});

test('too few weigh-ins show what the rate needs instead of a rate', async () => {
  await renderProgress(createRegularReadings([70, 69], TEST_DATE));

  expect(screen.getByText(/need 3 recent weigh-ins/)).toBeOnTheScreen();
  expect(screen.queryByText(/kg a week/)).toBeNull();
});

test('a period without entries offers the older ones', async () => {
  await renderProgress(createRegularReadings([70, 69], '2026-10-20'));

  await pressButton('Show all');

  expect(getWeightChart()).toHaveAccessibleName(/19 Oct 2026 to 9 Jan: 2 weigh-ins/);
});

test('a stale history shows the last weigh-in instead of an average', async () => {
  await renderProgress(createRegularReadings([70, 69], '2027-01-02'));

  expect(screen.getByLabelText('Last weigh-in, 2 Jan: 69.0 kg')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^7-day average/)).toBeNull();
});

test('the chart has as many SVG elements for ten years as for one month', async () => {
  expect(await countChartElements(3650)).toBe(await countChartElements(30));
});

test('68 kg at 165 cm puts the marker in the overweight band', async () => {
  await renderProgress([{ date: TEST_DATE, weightKg: 68 }]);

  expect(screen.getByLabelText('BMI: 25.0')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /marker in the Overweight band/ })).toBeOnTheScreen();
});

test("deleting today's weight returns BMI and the protein target to yesterday's", async () => {
  await renderProgress(createRegularReadings([70, 170], TEST_DATE));

  await deleteWeightRow('170.0 kg');
  await pressControl('tab', 'Today');

  expect(screen.getByText('BMI 25.7 · Overweight')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Protein/)).toHaveTextContent(/\/112 g/);
});

test('deleting the only weight hides BMI', async () => {
  await renderProgress();

  await deleteWeightRow('70.0 kg');

  expect(screen.getByRole('button', { name: 'Add a weigh-in' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^BMI/)).toBeNull();
});

test('Undo in the history restores the deleted weight', async () => {
  const services = await renderProgress(createRegularReadings([70, 69.6], TEST_DATE));
  await pressButton('History');
  await deleteWeightRow('69.6 kg');

  await pressButton('Undo');

  expect(await readWeightsByDate(services)).toEqual({ '2027-01-08': 70, '2027-01-09': 69.6 });
});

test('Maintain ends the celebration when the weight equals the goal', async () => {
  const { database } = await renderProgress(createRegularReadings([63, 62], TEST_DATE));

  await pressButton('Maintain 62.0 kg');

  expect(screen.queryByText('You reached your goal!')).toBeNull();
  expect(await selectRequiredProfile(database)).toMatchObject({
    goalWeightKg: 62,
    goalDirection: 'maintain',
    goalSetDate: TEST_DATE,
  });
});

test('Set a new goal opens the goal weight editor', async () => {
  await renderProgress(createRegularReadings([63, 61.9], TEST_DATE));

  await pressButton('Set a new goal');

  expect(screen.getByLabelText('Goal weight')).toHaveDisplayValue('62');
});

test('a history row shows the change from the previous weigh-in', async () => {
  await renderProgress(createRegularReadings([70, 69.6], TEST_DATE));

  await pressButton('History');

  expect(screen.getByRole('button', { name: '69.6 kg' })).toHaveTextContent(/−0\.4 kg/);
});
