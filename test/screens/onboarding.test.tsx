import { fireEvent, screen } from '@testing-library/react-native';
import { selectProfile } from '../../src/database/profileRepository';
import { selectLatestWeightEntry } from '../../src/database/weightRepository';
import { TEST_DATE } from '../createStorageServices';
import { createTestServices } from '../createTestServices';
import { answerQuestions } from '../onboardingSteps';
import { fillField, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';
import { TEST_LOCALE } from '../testLocale';

test('a question without a selection shows an error', async () => {
  await renderApp(createTestServices());
  await answerQuestions(0);

  await pressButton('Continue');

  expect(screen.getByText('Choose one to continue')).toBeOnTheScreen();
});

test('an invalid height shows the range and keeps the typed text', async () => {
  await renderApp(createTestServices());
  await answerQuestions(2);

  await fillField('Height', '1.65');
  await pressButton('Continue');

  expect(screen.getByText('Enter a height between 100 and 250 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('1.65');
});

test('Back shows the previous answer', async () => {
  await renderApp(createTestServices());
  await answerQuestions(2);

  await pressButton('Back');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1990');
});

test('the unit system defaults to that of the locale', async () => {
  await renderApp({ ...createTestServices(), locale: { ...TEST_LOCALE, unitSystem: 'imperial' } });

  await answerQuestions(2);

  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('switching units converts the typed height', async () => {
  await renderApp(createTestServices());
  await answerQuestions(2);

  await fillField('Height', '182,5');
  await pressControl('radio', 'Imperial');

  expect(screen.getByLabelText('Feet')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Inches')).toHaveDisplayValue('0');
});

test('the return key in the feet field does not skip the inches', async () => {
  await renderApp(createTestServices());
  await answerQuestions(2);
  await pressControl('radio', 'Imperial');
  await fillField('Feet', '5');

  fireEvent(screen.getByLabelText('Feet'), 'submitEditing');
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'How tall are you?' })).toBeOnTheScreen();
});

test('a weight typed after switching units is validated in the new unit', async () => {
  await renderApp(createTestServices());
  await answerQuestions(3);

  await pressControl('radio', 'Imperial');
  await fillField('Current weight', '30');
  await pressButton('Continue');

  expect(screen.getByText('Enter a weight between 44.1 and 771.6 lb')).toBeOnTheScreen();
});

test('a goal under BMI 18.5 shows a caution', async () => {
  await renderApp(createTestServices());
  await answerQuestions(4);

  await fillField('Goal weight', '48');

  expect(screen.getByText('Below the normal range for your height')).toBeOnTheScreen();
});

test('no profile is stored before the plan is accepted', async () => {
  const { database } = await renderApp(createTestServices());

  await answerQuestions();

  expect(await selectProfile(database)).toBeNull();
});

test("accepting the plan stores the current weight as today's entry", async () => {
  const { database } = await renderApp(createTestServices());
  await answerQuestions();

  await pressButton('Start tracking');

  expect(await selectLatestWeightEntry(database)).toMatchObject({ date: TEST_DATE, weightKg: 70 });
});
