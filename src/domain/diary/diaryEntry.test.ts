import { createEntry, SOUP } from '../../../test/sampleEntries';
import { diaryEntrySchema, getDefaultStatus } from './diaryEntry';

test.each([
  ['2027-01-08', 'eaten'],
  ['2027-01-09', 'eaten'],
  ['2027-01-10', 'planned'],
])('getDefaultStatus for %s on 2027-01-09 returns %s', (date, expectedStatus) => {
  expect(getDefaultStatus(date, '2027-01-09')).toBe(expectedStatus);
});

test('diaryEntrySchema accepts a quick-add entry without a serving', () => {
  const entry = createEntry(SOUP);

  expect(diaryEntrySchema.parse(entry)).toEqual(entry);
});

test.each([{ date: '2027-02-30' }, { meal: 'brunch' }, { status: 'skipped' }, { kcal: -1 }])(
  'diaryEntrySchema rejects %j',
  (invalidFields) => {
    expect(diaryEntrySchema.safeParse({ ...createEntry(), ...invalidFields }).success).toBe(false);
  },
);
