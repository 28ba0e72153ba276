import { act, screen } from '@testing-library/react-native';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { seedProfile } from '../createStorageServices';
import { createTestServices, type TestServices } from '../createTestServices';
import { listEntryNames, renderToday } from '../diarySteps';
import {
  advanceTimers,
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../renderApp';
import { createEntry } from '../sampleEntries';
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
