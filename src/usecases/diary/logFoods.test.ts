import { createStorageServices, TEST_DATE } from '../../../test/createStorageServices';
import { SOUP, TWO_EGGS } from '../../../test/sampleEntries';
import { BOILED_EGG, EGG_PORTION } from '../../../test/sampleFoods';
import { selectDiaryEntries } from '../../database/diaryRepository';
import { selectFood, upsertFood } from '../../database/foodRepository';
import type { Food } from '../../domain/food/food';
import { logFoods, logSnapshots } from './logFoods';

const BREAKFAST = { date: TEST_DATE, meal: 'breakfast' } as const;
const SERVING = { portion: EGG_PORTION, quantity: 2 };
const CATALOG_EGG: Food = { ...BOILED_EGG, source: 'online', remoteId: 'egg', portions: [] };

test('logFoods stores an entry with the nutrients of the serving', async () => {
  const services = createStorageServices();

  await logFoods(services, { ...BREAKFAST, items: [{ food: BOILED_EGG, serving: SERVING }] });

  expect(await selectDiaryEntries(services.database, TEST_DATE)).toMatchObject([
    { ...BREAKFAST, foodName: 'Boiled egg', kcal: 155, proteinG: 12.6, status: 'eaten' },
  ]);
});

test('logFoods stores a catalog food with the time of use', async () => {
  const services = createStorageServices();

  await logFoods(services, { ...BREAKFAST, items: [{ food: CATALOG_EGG, serving: SERVING }] });

  expect(await selectFood(services.database, CATALOG_EGG.id)).toEqual({
    ...CATALOG_EGG,
    lastUsedAt: services.clock.getTime(),
  });
});

test('logFoods keeps the custom portions of a catalog food', async () => {
  const services = createStorageServices();
  await upsertFood(services.database, { ...CATALOG_EGG, portions: [EGG_PORTION] });

  await logFoods(services, { ...BREAKFAST, items: [{ food: CATALOG_EGG, serving: SERVING }] });

  expect((await selectFood(services.database, CATALOG_EGG.id))?.portions).toEqual([EGG_PORTION]);
});

test.each([
  { date: '2027-01-10', status: undefined, expectedStatus: 'planned' },
  { date: '2027-01-10', status: 'eaten', expectedStatus: 'eaten' },
  { date: TEST_DATE, status: 'planned', expectedStatus: 'planned' },
] as const)(
  'logSnapshots on $date with status $status stores $expectedStatus',
  async ({ date, status, expectedStatus }) => {
    const services = createStorageServices();

    await logSnapshots(services, { date, meal: 'lunch', status, snapshots: [SOUP] });

    expect(await selectDiaryEntries(services.database, date)).toMatchObject([
      { status: expectedStatus },
    ]);
  },
);

test('logSnapshots appends after existing entries when the clock has moved back', async () => {
  const services = createStorageServices();
  await logSnapshots(services, { ...BREAKFAST, snapshots: [SOUP] });
  services.clock.advanceTime(-3_600_000);

  await logSnapshots(services, { ...BREAKFAST, snapshots: [TWO_EGGS] });

  expect(await selectDiaryEntries(services.database, TEST_DATE)).toMatchObject([SOUP, TWO_EGGS]);
});

test('logSnapshots sets lastUsedAt of the stored food', async () => {
  const services = createStorageServices();
  await upsertFood(services.database, BOILED_EGG);

  await logSnapshots(services, { ...BREAKFAST, snapshots: [TWO_EGGS] });

  const food = await selectFood(services.database, BOILED_EGG.id);
  expect(food?.lastUsedAt).toBe(services.clock.getTime());
});

test('logSnapshots does not recreate a deleted food', async () => {
  const services = createStorageServices();

  await logSnapshots(services, { ...BREAKFAST, snapshots: [TWO_EGGS] });

  expect(await selectFood(services.database, BOILED_EGG.id)).toBeNull();
});
