import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { selectProfile } from '../../src/database/profileRepository';
import { KG_PER_POUND } from '../../src/domain/units/units';
import { fillField, pressButton, pressControl } from '../renderApp';
import { renderSettings } from '../settingsSteps';

async function openManualTargets() {
  await renderSettings();
  await pressButton(/^Daily targets/);
  await pressControl('radio', 'Manual');
}

test.each<[string, () => Promise<void>, string]>([
  ['Sex', () => pressControl('radio', 'Male'), '1,904'],
  ['Birth year', () => fillField('Birth year', '1980'), '1,570'],
  ['Height', () => fillField('Height', '175'), '1,744'],
  ['Goal weight', () => fillField('Goal weight', '75'), '2,447'],
  ['Activity level', () => pressControl('radio', 'Very active'), '2,132'],
])('editing %s updates the automatic target', async (rowTitle, enterValue, expectedKcal) => {
  await renderSettings();
  await pressButton(new RegExp(`^${rowTitle},`));

  await enterValue();
  await pressButton('Save');

  expect(screen.getByLabelText(`Daily targets, Automatic, ${expectedKcal} kcal`)).toBeOnTheScreen();
});

test('leaving an edited field asks before discarding it', async () => {
  await renderSettings();
  await pressButton(/^Goal weight,/);
  await fillField('Goal weight', '60');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('233 lb is unchanged after switching units and saving ten times', async () => {
  const { database } = await renderSettings({ unit: 'imperial' });
  await pressButton(/^Goal weight,/);
  await fillField('Goal weight', '233');
  await pressButton('Save');

  for (let saveIndex = 0; saveIndex < 10; saveIndex++) {
    await pressControl('radio', saveIndex % 2 === 0 ? 'Metric' : 'Imperial');
    await pressButton(/^Goal weight,/);
    await pressButton('Save');
  }

  expect(screen.getByLabelText('Goal weight, 233.0 lb')).toBeOnTheScreen();
  expect(await selectProfile(database)).toMatchObject({ goalWeightKg: 233 * KG_PER_POUND });
});

test('182.5 cm shows as 6 ft 0 in after switching to imperial', async () => {
  await renderSettings({ heightCm: 182.5 });

  await pressControl('radio', 'Imperial');

  expect(screen.getByLabelText('Height, 6 ft 0 in')).toBeOnTheScreen();
});

test('a change of units applies to Today at once', async () => {
  await renderSettings();

  await pressControl('radio', 'Imperial');
  await pressButton('Back');

  expect(screen.getByText('154.3 lb')).toBeOnTheScreen();
});

test('the water goal is edited in a sheet', async () => {
  await renderSettings();
  await pressButton(/^Water goal/);

  await fillField('Daily goal', '3000');
  await pressButton('Save goal');

  expect(screen.getByLabelText('Water goal, 3,000 ml')).toBeOnTheScreen();
});

test('manual targets show the kcal that the macros add up to', async () => {
  await openManualTargets();

  await fillField('Protein', '150');

  expect(screen.getByLabelText('Your macros add up to: 1,799 kcal')).toBeOnTheScreen();
  expect(screen.getByText('152 kcal above your calorie target')).toBeOnTheScreen();
});

test('the macro total can be saved as the manual calorie target', async () => {
  await openManualTargets();
  await fillField('Protein', '150');

  await pressButton('Set calories to 1,799');
  await pressButton('Save');

  expect(screen.getByLabelText('Daily targets, Manual, 1,799 kcal')).toBeOnTheScreen();
});

test('carbs can take up the rest of a manual calorie target', async () => {
  await openManualTargets();
  await fillField('Calories', '2047');

  await pressButton('Set carbs to 276 g');

  expect(screen.getByText('Matches your calorie target')).toBeOnTheScreen();
});

test('a manual target under 1200 kcal is refused at the field', async () => {
  await openManualTargets();

  await fillField('Calories', '900');
  await pressButton('Save');

  expect(screen.getByText('Enter 1200 to 10000 kcal')).toBeOnTheScreen();
});

test('About shows the version of package.json', async () => {
  await renderSettings();

  await pressButton(/^About/);

  expect(screen.getByText('Credits')).toBeOnTheScreen();
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});
