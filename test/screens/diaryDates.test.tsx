import { act, screen } from '@testing-library/react-native';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { seedProfile } from '../createStorageServices';
import { createTestServices, type TestServices } from '../createTestServices';
import { listEntryNames, renderToday } from '../diarySteps';
import {
  fillFields,
  openPortionPicker,
  pressFoodRow,
  renderWithFoods,
  selectEntries,
} from '../foodSteps';
import {
  advanceTimers,
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import { createEntry } from '../sampleEntries';
import { BOILED_EGG } from '../sampleFoods';
import { setTimeZone } from '../setTimeZone';

async function renderAppAt(timeZone: string, isoTime: string) {
  setTimeZone(timeZone);
  const services = createTestServices();
  services.clock.setTime(isoTime);
  return renderApp(await seedProfile(services));
}

/** From Food Search, logs 300 kcal. */
async function submitQuickAdd() {
  await pressButton('Quick add');
  await fillField('Calories', '300');
  await pressButton(/^Add to /);
}

async function resumeAppAt({ clock, operatingSystem }: TestServices, isoTime: string) {
  clock.setTime(isoTime);
  act(() => operatingSystem.emitForeground());
  await flushUpdates();
}

async function selectEntryDates({ database }: TestServices) {
  const entries = await selectDiaryEntries(database, '2027-01-01', '2027-01-31');
  return entries.map(({ date }) => date);
}

test.each([
  ['America/Los_Angeles', '2027-01-09T23:30-08:00'],
  ['Pacific/Auckland', '2027-01-09T00:30+13:00'],
])('an entry logged in %s at %s is dated 9 January', async (timeZone, isoTime) => {
  const services = await renderAppAt(timeZone, isoTime);

  await pressButton('Add a meal');
  await submitQuickAdd();

  expect(await selectEntryDates(services)).toEqual(['2027-01-09']);
});

test('Today shows the new day when the app stays open past midnight', async () => {
  const { clock } = await renderToday([createEntry()]);

  clock.setTime('2027-01-10T00:00');
  await advanceTimers(1000);
  await flushUpdates();

  expect(screen.getByRole('radio', { name: /^Sunday/ })).toBeChecked();
  expect(screen.getByLabelText('1,647 kcal left')).toBeOnTheScreen();
  expect(listEntryNames()).toEqual([]);
});

test('after resuming past midnight, an entry goes to the new day, not the selected one', async () => {
  const services = await renderToday();
  await pressControl('radio', /^Monday/);

  await resumeAppAt(services, '2027-01-10T07:00');
  await pressButton('Add food');
  await submitQuickAdd();

  expect(await selectEntryDates(services)).toEqual(['2027-01-10']);
});

test('Food Search logs to the new day when it stays open overnight', async () => {
  const services = await renderToday();
  await pressButton('Add food');

  await resumeAppAt(services, '2027-01-10T07:00');
  await submitQuickAdd();

  expect(await selectEntryDates(services)).toEqual(['2027-01-10']);
});

test('Food Search for an earlier date keeps that date overnight', async () => {
  const services = await renderToday();
  await pressControl('radio', /^Monday/);
  await pressButton('Add food');

  await resumeAppAt(services, '2027-01-10T07:00');
  await submitQuickAdd();

  expect(await selectEntryDates(services)).toEqual(['2027-01-04']);
});

test('the Portion Picker logs its quantity to the new day when it stays open overnight', async () => {
  const services = await renderWithFoods([BOILED_EGG]);
  await openPortionPicker('Boiled egg');
  await fillField('Quantity', '2');

  await resumeAppAt(services, '2027-01-10T12:00');
  await pressButton('Add to lunch');

  expect(await selectEntries(services, '2027-01-10')).toMatchObject([{ kcal: 155 }]);
});

test('the Portion Picker keeps a chosen meal past midnight', async () => {
  const services = await renderWithFoods([BOILED_EGG]);
  await openPortionPicker('Boiled egg');
  await pressControl('radio', 'Dinner');

  await resumeAppAt(services, '2027-01-10T00:01');
  await pressButton('Add to dinner');

  expect(await selectEntries(services, '2027-01-10')).toMatchObject([{ meal: 'dinner' }]);
});

test('a plan for tomorrow stays planned in the Portion Picker past midnight', async () => {
  const services = await renderWithFoods([BOILED_EGG]);
  await pressControl('radio', /^Sunday/);
  await openPortionPicker('Boiled egg');

  await resumeAppAt(services, '2027-01-10T00:01');
  await pressButton('Add to breakfast');

  expect(await selectEntries(services, '2027-01-10')).toMatchObject([{ status: 'planned' }]);
});

test('Quick add logs to the new day when it stays open overnight', async () => {
  const services = await renderToday();
  await pressButton('Add food');
  await pressButton('Quick add');
  await fillField('Calories', '300');

  await resumeAppAt(services, '2027-01-10T07:00');
  await pressButton('Add to breakfast');

  expect(await selectEntryDates(services)).toEqual(['2027-01-10']);
});

test('a food whose form stays open overnight is logged to the new day', async () => {
  const services = await renderToday();
  await pressButton('Add food');
  await pressButton('Create food');
  await fillFields({ Name: 'Bar', Calories: '400' });

  await resumeAppAt(services, '2027-01-10T07:00');
  await pressButton('Save food');
  await pressButton('Add to breakfast');

  expect(await selectEntryDates(services)).toEqual(['2027-01-10']);
});

test('an entry keeps its date when Entry Edit stays open overnight', async () => {
  const services = await renderToday([createEntry()]);
  await pressFoodRow('Boiled egg');

  await resumeAppAt(services, '2027-01-10T07:00');
  await pressButton('Save');

  expect(await selectEntryDates(services)).toEqual(['2027-01-09']);
});
