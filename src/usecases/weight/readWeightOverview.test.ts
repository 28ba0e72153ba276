import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { createReadings, createRegularReadings } from '../../../test/sampleWeights';
import type { WeightReading } from '../../domain/weight/weightEntry';
import { changeWeights } from './changeWeights';
import { readWeightOverview } from './readWeightOverview';

async function readOverview(savedReadings: readonly WeightReading[], goalSetDate = TEST_DATE) {
  const services = await seedProfile(createStorageServices());
  await changeWeights(services, { savedReadings });
  return readWeightOverview(services.database, goalSetDate, TEST_DATE);
}

test.each([
  ['2026-06-01', 75],
  ['2026-07-01', 75],
  ['2019-01-01', 90],
])('a goal set on %s starts at %d kg', async (goalSetDate, expectedKg) => {
  const readings = createReadings({ '2020-01-01': 90, '2026-06-01': 75 });

  expect((await readOverview(readings, goalSetDate))?.startEntry.weightKg).toBe(expectedKg);
});

test('ten years of entries yield only those of the last 97 days', async () => {
  const overview = await readOverview(createRegularReadings(Array(3650).fill(70), TEST_DATE));

  expect(overview?.trendEntries).toHaveLength(97);
});

test('an entry dated tomorrow after westward travel stays in the trend', async () => {
  const overview = await readOverview(createReadings({ '2027-01-10': 69 }));

  expect(overview?.trendEntries.at(-1)?.weightKg).toBe(69);
});
