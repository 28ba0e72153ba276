import { createEntry } from '../../../test/sampleEntries';
import { createDiaryDay, listRepeatableEntries } from './diaryDay';

const YESTERDAY = '2027-01-08';
const TODAY = '2027-01-09';
const TOMORROW = '2027-01-10';

test('createDiaryDay separates the entries of the date from those of the previous date', () => {
  const previousEntry = createEntry({ date: YESTERDAY });
  const entry = createEntry({ date: TODAY });

  expect(createDiaryDay(TODAY, [previousEntry, entry])).toEqual({
    date: TODAY,
    entries: [entry],
    previousDayEntries: [previousEntry],
  });
});

test('listRepeatableEntries includes only the meals that are empty', () => {
  const previousLunch = createEntry({ date: YESTERDAY, meal: 'lunch' });
  const day = createDiaryDay(TODAY, [
    createEntry({ date: YESTERDAY, meal: 'breakfast' }),
    previousLunch,
    createEntry({ date: TODAY, meal: 'breakfast' }),
  ]);

  expect(listRepeatableEntries(day, TODAY)).toEqual([previousLunch]);
});

test('listRepeatableEntries excludes a planned entry of a past date', () => {
  const day = createDiaryDay(TODAY, [createEntry({ date: YESTERDAY, status: 'planned' })]);

  expect(listRepeatableEntries(day, TODAY)).toEqual([]);
});

test("listRepeatableEntries includes today's planned entry for tomorrow", () => {
  const entry = createEntry({ date: TODAY, status: 'planned' });

  expect(listRepeatableEntries(createDiaryDay(TOMORROW, [entry]), TODAY)).toEqual([entry]);
});
