import type { DiaryEntry } from '../diary/diaryEntry';
import { createQuickAddSnapshot } from '../diary/quickAdd';
import type { DaySummary } from '../nutrition/daySummary';
import { projectDaySummary } from './dayProjection';

function createNutrients(kcal: number) {
  return { kcal, proteinG: kcal / 10, carbG: kcal / 20, fatG: kcal / 50 };
}

const summary: DaySummary = {
  date: '2027-01-09',
  targets: createNutrients(2000),
  eaten: createNutrients(1000),
  planned: createNutrients(500),
  eatenEntryCount: 3,
  exerciseKcal: 0,
};

const savedEntry: DiaryEntry = {
  ...createQuickAddSnapshot(createNutrients(300)),
  id: 'entry',
  date: summary.date,
  meal: 'lunch',
  status: 'eaten',
  createdAt: 0,
};
const plannedEntry = { ...savedEntry, status: 'planned' } as const;

test.each([
  ['adds an eaten draft to the eaten entries', 'eaten', undefined, 1100],
  ['adds a planned draft to the eaten and planned entries', 'planned', undefined, 1600],
  ['subtracts the replaced entry', 'eaten', savedEntry, 800],
  ['subtracts a replaced planned entry from the plan', 'planned', plannedEntry, 1300],
  ['does not subtract a planned entry from the eaten entries', 'eaten', plannedEntry, 1100],
  [
    'does not subtract an entry of another date',
    'eaten',
    { ...savedEntry, date: '2027-01-08' },
    1100,
  ],
] as const)('projectDaySummary %s', (_, status, replacedEntry, expectedKcal) => {
  const draft = { ...createNutrients(100), status };

  expect(projectDaySummary(summary, draft, replacedEntry).eaten).toEqual(
    createNutrients(expectedKcal),
  );
});

test('projectDaySummary does not count planned entries as both eaten and planned', () => {
  expect(projectDaySummary(summary, plannedEntry).planned).toEqual(createNutrients(0));
});
