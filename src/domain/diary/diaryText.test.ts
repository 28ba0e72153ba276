import { createEntry, SOUP, TWO_EGGS } from '../../../test/sampleEntries';
import { BOILED_EGG } from '../../../test/sampleFoods';
import { TEST_LOCALE } from '../../../test/testLocale';
import { UNIT_PORTIONS } from '../food/serving';
import { createDateFormatter } from '../locale/dateFormatter';
import { createNumberFormatter } from '../locale/numberFormatter';
import {
  formatDateSelection,
  formatDiaryTitle,
  formatMealTotals,
  formatPortionWithAmount,
  formatRepeatLabel,
} from './diaryText';
import { createFoodSnapshot } from './foodSnapshot';

const TODAY = '2027-01-09';
const formatter = { ...createNumberFormatter(TEST_LOCALE), ...createDateFormatter(TEST_LOCALE) };
const eatenEggs = createEntry();
const plannedSoup = createEntry({ ...SOUP, status: 'planned' });
const weighedEgg = createFoodSnapshot(BOILED_EGG, {
  portion: UNIT_PORTIONS.metric.g,
  quantity: 137,
});

test.each([
  { entries: [], expectedText: 'Nothing logged yet' },
  { entries: [eatenEggs, eatenEggs], expectedText: '310 kcal · 25 g protein' },
  { entries: [plannedSoup], expectedText: '300 kcal planned' },
  { entries: [eatenEggs, plannedSoup], expectedText: '155 kcal · 300 kcal planned' },
])('formatMealTotals returns $expectedText', ({ entries, expectedText }) => {
  expect(formatMealTotals(entries, formatter)).toBe(expectedText);
});

test('formatMealTotals sums the rounded kcal of its rows', () => {
  const entry = createEntry({ kcal: 77.5 });

  expect(formatMealTotals([entry, entry], formatter)).toMatch(/^156 kcal/);
});

test.each([
  { snapshot: TWO_EGGS, unitSystem: 'metric', expectedText: '2 eggs · 100 g' },
  { snapshot: TWO_EGGS, unitSystem: 'imperial', expectedText: '2 eggs · 3.5 oz' },
  { snapshot: weighedEgg, unitSystem: 'metric', expectedText: '137 g' },
  { snapshot: SOUP, unitSystem: 'metric', expectedText: '20 g protein' },
  {
    snapshot: { ...SOUP, proteinG: 0, carbG: 0, fatG: 0 },
    unitSystem: 'metric',
    expectedText: 'Calories only',
  },
] as const)(
  'formatPortionWithAmount returns $expectedText',
  ({ snapshot, unitSystem, expectedText }) => {
    expect(formatPortionWithAmount(snapshot, unitSystem, formatter)).toBe(expectedText);
  },
);

test.each([
  [['2027-01-10'], 'tomorrow'],
  [['2027-01-13'], 'Wed 13 Jan'],
  [['2027-01-10', '2027-01-13'], '2 days'],
])('formatDateSelection of %j returns %s', (dates, expectedText) => {
  expect(formatDateSelection(dates, TODAY, formatter)).toBe(expectedText);
});

test.each([
  ['2027-01-09', 'Same as yesterday'],
  ['2027-01-10', 'Same as today'],
  ['2027-01-08', 'Same as Thu 7 Jan'],
])('formatRepeatLabel for %s returns %s', (date, expectedText) => {
  expect(formatRepeatLabel(date, TODAY, formatter)).toBe(expectedText);
});

test.each([
  ['2027-01-09', 'Today, 9 Jan'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-13', '13 Jan'],
  ['2026-01-13', '13 Jan 2026'],
])('formatDiaryTitle writes %s on a narrow screen as %j', (date, expectedTitle) => {
  expect(formatDiaryTitle(date, '2027-01-09', formatter, { isNarrow: true })).toBe(expectedTitle);
});
