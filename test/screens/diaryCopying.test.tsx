import { fireEvent, screen } from '@testing-library/react-native';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { captureConsole } from '../captureConsole';
import { TEST_DATE } from '../createStorageServices';
import { listEntryNames, renderDiary } from '../diarySteps';
import { flushUpdates, pressButton, pressControl } from '../renderApp';
import { createEntry, SOUP } from '../sampleEntries';

const YESTERDAY_ENTRIES = [
  createEntry({ date: '2027-01-08' }),
  createEntry({ ...SOUP, date: '2027-01-08', meal: 'lunch' }),
];
const TODAY_ENTRIES = [createEntry(), createEntry({ ...SOUP, meal: 'dinner' })];

async function copyDayToTwoDates() {
  await pressButton('Day options');
  await pressButton(/^Copy day/);
  await pressControl('checkbox', / 11 January/);
  await pressControl('checkbox', / 13 January/);
  await pressButton('Copy to 2 days');
}

test('Same as yesterday adds only the entries of that meal', async () => {
  await renderDiary(YESTERDAY_ENTRIES);

  await pressButton(/^Same as yesterday · 300 kcal/);

  expect(listEntryNames()).toEqual(['Soup']);
});

test('a double tap on Same as yesterday adds the meal once', async () => {
  await renderDiary(YESTERDAY_ENTRIES);
  const button = screen.getByRole('button', { name: /^Same as yesterday · 155 kcal/ });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(listEntryNames()).toEqual(['Boiled egg']);
});

test('Fill empty meals skips a meal that has entries', async () => {
  await renderDiary([...YESTERDAY_ENTRIES, createEntry({ foodName: 'Toast' })]);

  await pressButton('Day options');
  await pressButton(/^Fill empty meals/);

  expect(listEntryNames()).toEqual(['Toast', 'Soup']);
});

test("dinner can be copied to tomorrow's lunch", async () => {
  const { database } = await renderDiary(TODAY_ENTRIES);

  await pressButton('Dinner options');
  await pressButton(/^Copy dinner/);
  await pressControl('radio', 'Lunch');
  await pressControl('checkbox', / 10 January/);
  await pressButton('Copy to tomorrow');

  expect(await selectDiaryEntries(database, '2027-01-10')).toMatchObject([
    { foodName: 'Soup', meal: 'lunch', status: 'planned' },
  ]);
});

test('a day is copied to each selected date', async () => {
  const { database } = await renderDiary(TODAY_ENTRIES);

  await copyDayToTwoDates();

  expect(await selectDiaryEntries(database, '2027-01-10', '2027-01-31')).toMatchObject([
    { date: '2027-01-11', meal: 'breakfast' },
    { date: '2027-01-11', meal: 'dinner' },
    { date: '2027-01-13', meal: 'breakfast' },
    { date: '2027-01-13', meal: 'dinner' },
  ]);
});

test('Undo removes the copies from every date', async () => {
  const { database } = await renderDiary(TODAY_ENTRIES);
  await copyDayToTwoDates();

  await pressButton('Undo');

  expect(await selectDiaryEntries(database, TEST_DATE, '2027-01-31')).toEqual(TODAY_ENTRIES);
});

test('a failed copy keeps the sheet open with its selected dates', async () => {
  captureConsole('error');
  const { database } = await renderDiary(TODAY_ENTRIES);
  await database.runScript('PRAGMA query_only = ON');

  await copyDayToTwoDates();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
