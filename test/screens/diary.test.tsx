import { screen } from '@testing-library/react-native';
import { insertActivities } from '../../src/database/activityRepository';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { createActivity } from '../../src/domain/tracking/activity';
import { captureConsole } from '../captureConsole';
import { seedProfile, TEST_DATE } from '../createStorageServices';
import { createTestServices } from '../createTestServices';
import { deleteEntryRow, getMealSection, listEntryNames, renderDiary } from '../diarySteps';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { createEntry, SOUP } from '../sampleEntries';

const PLANNED_SOUP = { ...SOUP, meal: 'dinner', status: 'planned' } as const;

test('each section totals its own entries', async () => {
  await renderDiary([createEntry(), createEntry(), createEntry({ ...SOUP, meal: 'lunch' })]);

  expect(getMealSection('breakfast').getByText('310 kcal · 25 g protein')).toBeOnTheScreen();
  expect(getMealSection('lunch').getByText('300 kcal · 20 g protein')).toBeOnTheScreen();
});

test('a day with planned entries shows its projected kcal and protein', async () => {
  await renderDiary([createEntry(), createEntry(PLANNED_SOUP)]);

  expect(screen.getByLabelText('Left after plan: 1,192 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Calories with plan: 455 of 1,647 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein with plan: 33 of 112 g')).toBeOnTheScreen();
});

test('the summary states what exercise adds to the target', async () => {
  const services = await seedProfile(createTestServices());
  const run = createActivity('run', 'run', services.clock.getTime());
  await insertActivities(services.database, [{ ...run, state: 'saved', kcal: 214 }]);
  await renderApp(services);

  await pressControl('tab', 'Diary');

  expect(screen.getByText('Exercise adds 214 kcal to your 1,647 target')).toBeOnTheScreen();
});

test('marking a meal eaten leaves the other meals planned', async () => {
  await renderDiary([
    createEntry(PLANNED_SOUP),
    createEntry(PLANNED_SOUP),
    createEntry({ meal: 'snack', status: 'planned' }),
  ]);

  await pressButton('Mark dinner eaten');

  expect(screen.getByLabelText('Eaten: 600 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Planned: 155 kcal')).toBeOnTheScreen();
});

test('Undo after marking a meal eaten reverts only its planned entries', async () => {
  const entries = [
    createEntry({ meal: 'dinner' }),
    createEntry(PLANNED_SOUP),
    createEntry(PLANNED_SOUP),
  ];
  const { database } = await renderDiary(entries);
  await pressButton('Mark dinner eaten');

  await pressButton('Undo');

  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual(entries);
});

test('after two deletions, Undo restores the entry that the toast names at its old index', async () => {
  await renderDiary(
    ['Toast', 'Latte', 'Apple', 'Pear'].map((foodName) => createEntry({ foodName })),
  );
  await deleteEntryRow('Apple');
  await deleteEntryRow('Latte');
  expect(screen.getByText('Latte deleted')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(listEntryNames()).toEqual(['Toast', 'Latte', 'Pear']);
});

test('a failed deletion keeps the row and reports the failure', async () => {
  captureConsole('error');
  const { database } = await renderDiary([createEntry()]);
  await database.runScript('PRAGMA query_only = ON');

  await deleteEntryRow('Boiled egg');

  expect(listEntryNames()).toEqual(['Boiled egg']);
  expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
});

test('deleting a meal leaves the other meals', async () => {
  await renderDiary([createEntry(), createEntry(), createEntry(PLANNED_SOUP)]);

  await pressButton('Breakfast options');
  await pressButton('Delete breakfast');

  expect(listEntryNames()).toEqual(['Soup']);
});

test('Undo restores every entry of a deleted day', async () => {
  await renderDiary([createEntry(), createEntry(PLANNED_SOUP)]);
  await pressButton('Day options');
  await pressButton('Delete this day’s food');
  expect(listEntryNames()).toEqual([]);

  await pressButton('Undo');

  expect(listEntryNames()).toEqual(['Boiled egg', 'Soup']);
});

test('the day menu has no action on the previous selection while a day loads', async () => {
  const { database } = await renderDiary([createEntry()]);
  jest.spyOn(database, 'selectRows').mockReturnValue(new Promise(() => {}));
  await pressControl('radio', /^Sunday/);

  await pressButton('Day options');

  expect(screen.getByRole('heading', { name: 'Tomorrow, 10 Jan' })).toBeOnTheScreen();
  expect(screen.queryByText('Delete this day’s food')).not.toBeOnTheScreen();
});

test('the calendar opens a date in another year', async () => {
  await renderDiary([createEntry({ date: '2026-01-20' })]);

  await pressButton('Calendar');
  await pressButton('Previous year');
  await pressControl('checkbox', / 20 January 2026/);

  expect(screen.getByRole('heading', { name: '20 Jan 2026' })).toBeOnTheScreen();
  expect(listEntryNames()).toEqual(['Boiled egg']);
});
