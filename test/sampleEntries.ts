import { randomUUID } from 'node:crypto';
import type { DiaryEntry } from '../src/domain/diary/diaryEntry';
import { createFoodSnapshot } from '../src/domain/diary/foodSnapshot';
import { createQuickAddSnapshot } from '../src/domain/diary/quickAdd';
import type { SavedMeal } from '../src/domain/diary/savedMeal';
import { TEST_DATE } from './createStorageServices';
import { BOILED_EGG, EGG_PORTION } from './sampleFoods';

/** 155 kcal and 12.6 g protein. */
export const TWO_EGGS = createFoodSnapshot(BOILED_EGG, { portion: EGG_PORTION, quantity: 2 });

export const SOUP = createQuickAddSnapshot({ kcal: 300, proteinG: 20, carbG: 35, fatG: 9 }, 'Soup');

export const SAVED_BRUNCH: SavedMeal = {
  id: 'brunch',
  name: 'Brunch',
  createdAt: 1,
  items: [TWO_EGGS, SOUP],
};

let entryCount = 0;

/** Defaults to `TWO_EGGS` eaten at breakfast on `TEST_DATE`. Entries sort in call order. */
export function createEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  entryCount += 1;
  return {
    ...TWO_EGGS,
    id: randomUUID(),
    date: TEST_DATE,
    meal: 'breakfast',
    status: 'eaten',
    createdAt: entryCount,
    ...overrides,
  };
}
