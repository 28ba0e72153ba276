import { upsertDiaryEntries } from '../../src/database/diaryRepository';
import { upsertFood } from '../../src/database/foodRepository';
import { insertSavedMeals } from '../../src/database/savedMealRepository';
import { countDaysBetween, type LocalDate } from '../../src/domain/dates/localDate';
import type { DiaryEntry, MealSlot } from '../../src/domain/diary/diaryEntry';
import { MEALS, type Meal } from '../../src/domain/diary/meal';
import { MEAL_VARIANTS, SAMPLE_FOODS, SAMPLE_SAVED_MEALS } from './sampleMeals';
import type { SeedContext } from './seedContext';

const MEAL_TIMES: Record<Meal, string> = {
  breakfast: '07:45',
  lunch: '12:45',
  snack: '16:00',
  dinner: '19:00',
};
const SKIPPED_DAY_PROBABILITY = 0.04;
/** The most recent days are never skipped, so the current week is always filled. */
const RECENT_DAY_COUNT = 7;

function isDateSkipped({ today, generateRandom }: SeedContext, date: LocalDate): boolean {
  const isRecent = countDaysBetween(date, today) < RECENT_DAY_COUNT;
  return !isRecent && generateRandom() < SKIPPED_DAY_PROBABILITY;
}

/** A meal later than `currentTime` is empty, except dinner, which is planned. */
function createMealEntries(context: SeedContext, { date, meal }: MealSlot): DiaryEntry[] {
  const { currentTime, generateId, generateRandom } = context;
  const mealTime = Date.parse(`${date}T${MEAL_TIMES[meal]}`);
  const isUpcoming = mealTime > currentTime;
  if (isUpcoming && meal !== 'dinner') return [];

  const variants = MEAL_VARIANTS[meal];
  const items = variants[Math.floor(generateRandom() * variants.length)] ?? [];
  const firstCreatedAt = Math.min(mealTime, currentTime) - items.length;
  return items.map((item, index) => ({
    ...item,
    id: generateId(),
    date,
    meal,
    status: isUpcoming ? 'planned' : 'eaten',
    createdAt: firstCreatedAt + index,
  }));
}

export async function seedDiary(context: SeedContext): Promise<void> {
  const { transaction, dates, currentTime, generateId } = context;
  const entries = dates
    .filter((date) => !isDateSkipped(context, date))
    .flatMap((date) => MEALS.flatMap((meal) => createMealEntries(context, { date, meal })));
  await upsertDiaryEntries(transaction, entries);

  for (const food of SAMPLE_FOODS) {
    const lastEntry = entries.findLast((entry) => entry.serving?.foodId === food.id);
    if (lastEntry === undefined && food.source === 'online') continue;
    await upsertFood(transaction, { ...food, lastUsedAt: lastEntry?.createdAt ?? null });
  }

  await insertSavedMeals(
    transaction,
    SAMPLE_SAVED_MEALS.map((meal) => ({ ...meal, id: generateId(), createdAt: currentTime })),
  );
}
