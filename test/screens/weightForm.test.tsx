import { fireEvent, screen } from '@testing-library/react-native';
import { KG_PER_POUND } from '../../src/domain/units/units';
import { captureConsole } from '../captureConsole';
import { TEST_DATE } from '../createStorageServices';
import { advanceTimers, fillField, flushUpdates, pressButton, pressControl } from '../renderApp';
import { createRegularReadings } from '../sampleWeights';
import { readWeightsByDate, renderProgress, submitWeight } from '../weightSteps';

const YESTERDAY_READING = { date: '2027-01-08', weightKg: 70 };

async function pickDate(name: RegExp) {
  await pressButton(/^Date/);
  await pressControl('checkbox', name);
}

test("Today's card logs a weight in 3 actions, starting from the last weight", async () => {
  const services = await renderProgress([YESTERDAY_READING]);
  await pressControl('tab', 'Today');

  await pressButton('Add weight');
  fireEvent(screen.getByLabelText('Weight ruler'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await flushUpdates();
  await pressButton('Save');

  expect(await readWeightsByDate(services)).toMatchObject({ [TEST_DATE]: 69.9 });
  expect(screen.getByText('69.9 kg')).toBeOnTheScreen();
});

test('typing moves the ruler and previews the new average', async () => {
  await renderProgress([YESTERDAY_READING]);
  await pressButton('Add weight');

  await fillField('Weight', '69,4');

  expect(screen.getByLabelText('Weight ruler')).toHaveAccessibilityValue({ text: '69.4 kg' });
  expect(screen.getByLabelText('New 7-day average: 69.7 kg')).toBeOnTheScreen();
});

test('text that is not a weight is refused at the field', async () => {
  await renderProgress();

  await submitWeight('70kg5');

  expect(screen.getByText('Enter a weight between 20 and 350 kg')).toBeOnTheScreen();
});

test('a weight typed in pounds is stored in kilograms', async () => {
  const services = await renderProgress([YESTERDAY_READING], { unit: 'imperial' });

  await submitWeight('153');

  expect(await readWeightsByDate(services)).toMatchObject({ [TEST_DATE]: 153 * KG_PER_POUND });
});

test('the calendar disables future dates', async () => {
  await renderProgress();
  await pressButton('Add weight');

  await pressButton(/^Date/);

  expect(screen.getByRole('checkbox', { name: / 10 January/ })).toBeDisabled();
});

test('declining the large-change question saves nothing and keeps the text', async () => {
  const services = await renderProgress([YESTERDAY_READING]);
  await submitWeight('170');

  await pressButton('Change it');

  expect(await readWeightsByDate(services)).toEqual({ '2027-01-08': 70 });
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('170');
});

test('editing a weight needs no replace confirmation', async () => {
  const services = await renderProgress();
  await pressButton('70.0 kg');

  await fillField('Weight', '69.5');
  await pressButton('Save');

  expect(await readWeightsByDate(services)).toEqual({ [TEST_DATE]: 69.5 });
});

test('moving an entry onto an occupied date replaces that entry after confirmation', async () => {
  const services = await renderProgress(createRegularReadings([70, 69], TEST_DATE));
  await pressButton('69.0 kg');
  await pickDate(/ 8 January/);

  await pressButton('Save');
  await pressButton('Replace');

  expect(await readWeightsByDate(services)).toEqual({ '2027-01-08': 69 });
});

test('a form left open past midnight saves to the new day', async () => {
  const services = await renderProgress();
  await pressButton('Add weight');
  services.clock.setTime('2027-01-10T00:01');
  await advanceTimers(1000);

  await pressButton('Save');

  expect(await readWeightsByDate(services)).toEqual({ [TEST_DATE]: 70, '2027-01-10': 70 });
});

test('reaching the goal from Today opens the celebration', async () => {
  await renderProgress([{ ...YESTERDAY_READING, weightKg: 62.4 }]);
  await pressControl('tab', 'Today');

  await submitWeight('62');

  expect(screen.getByText('You reached your goal!')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed weight', async () => {
  const { database } = await renderProgress([YESTERDAY_READING]);
  await database.runScript('PRAGMA query_only = ON');
  captureConsole('error');

  await submitWeight('69.5');

  expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.5');
});

test("Today's card logs a weight for the selected past day", async () => {
  const services = await renderProgress();
  await pressControl('tab', 'Today');
  await pressControl('radio', /^Friday/);

  await submitWeight('70.4');

  expect(await readWeightsByDate(services)).toEqual({ '2027-01-08': 70.4, [TEST_DATE]: 70 });
});
