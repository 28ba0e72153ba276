import fc from 'fast-check';
import type { RecordBatch } from '../src/domain/backup/backupFormat';
import { fromDayIndex } from '../src/domain/dates/localDate';
import { MEALS } from '../src/domain/diary/meal';

function createDouble(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

function createUniqueArray<Item>(item: fc.Arbitrary<Item>, key: keyof Item) {
  return fc.uniqueArray(item, { selector: (value) => value[key], maxLength: 6 });
}

const id = fc.noBias(fc.noShrink(fc.uuid()));
const date = fc.integer({ min: 20_000, max: 20_020 }).map(fromDayIndex);
const timestamp = fc.integer({ min: 0, max: 4e12 });
const specialCharacter = fc.constantFrom(...`"'\\\n\t%_,]}\u2028\uFEFF`);
/** Starts and ends with a letter, because forms trim their text. */
const text = fc
  .array(fc.oneof(specialCharacter, fc.constantFrom('a', 'é', '米', '🥚')), { maxLength: 15 })
  .map((characters) => `x${characters.join('')}x`);

const macroGrams = createDouble(0, 33);
const macros = { proteinG: macroGrams, carbG: macroGrams, fatG: macroGrams };
const portion = { id, label: text, amount: createDouble(1, 2000) };
const density = {
  baseUnit: fc.constantFrom('g', 'ml'),
  kcalPer100: createDouble(0, 900),
  proteinPer100: macroGrams,
  carbPer100: macroGrams,
  fatPer100: macroGrams,
};
const snapshot = {
  ...macros,
  kcal: createDouble(0, 10_000),
  foodName: text,
  emoji: text,
  serving: fc.option(
    fc.record({
      ...density,
      foodId: id,
      portion: fc.record(portion),
      quantity: createDouble(0.01, 2000),
    }),
  ),
};

const food = fc.record({
  ...density,
  id,
  name: text,
  description: text,
  emoji: text,
  source: fc.constantFrom('user', 'online'),
  remoteId: fc.option(id),
  lastUsedAt: fc.option(timestamp),
  portions: fc.array(fc.record({ ...portion, isCustom: fc.boolean() }), { maxLength: 4 }),
});

const diaryEntry = fc.record({
  ...snapshot,
  id,
  date,
  meal: fc.constantFrom(...MEALS),
  status: fc.constantFrom('planned', 'eaten'),
  createdAt: timestamp,
});

const savedMeal = fc.record({
  id,
  name: text,
  createdAt: timestamp,
  items: fc.array(fc.record(snapshot), { minLength: 1, maxLength: 4 }),
});

const trackTuple = fc.tuple(
  timestamp,
  createDouble(-90, 90),
  createDouble(-180, 180),
  createDouble(0, 30),
  fc.nat(5),
  fc.nat(),
);

const activity = fc.record({
  id,
  type: fc.constantFrom('run', 'walk'),
  state: fc.constant('saved'),
  date,
  startedAt: timestamp,
  endedAt: timestamp,
  movingSec: fc.nat(),
  distanceM: createDouble(50, 100_000),
  kcal: createDouble(0, 5000),
  steps: fc.option(fc.nat()),
  thumbnailPath: fc.constantFrom('', 'M0 0L100 50'),
  track: createUniqueArray(trackTuple, 0),
});

const dailyTargets = fc.record({ ...macros, effectiveDate: date, kcal: createDouble(1200, 9000) });
const dailySteps = fc.record({ date, steps: fc.nat(), source: fc.constantFrom('history', 'live') });

export const recordBatchArbitrary: fc.Arbitrary<RecordBatch> = fc.record({
  dailyTargets: createUniqueArray(dailyTargets, 'effectiveDate'),
  weightEntries: createUniqueArray(
    fc.record({ id, date, weightKg: createDouble(20, 350) }),
    'date',
  ),
  foods: createUniqueArray(food, 'id'),
  diaryEntries: createUniqueArray(diaryEntry, 'id'),
  savedMeals: createUniqueArray(savedMeal, 'id'),
  waterLogs: createUniqueArray(
    fc.record({ id, date, timestamp, ml: createDouble(10, 2000) }),
    'id',
  ),
  dailySteps: createUniqueArray(dailySteps, 'date'),
  activities: createUniqueArray(activity, 'id'),
});
