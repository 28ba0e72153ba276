import { selectWeightEntriesUntil } from '../../src/database/weightRepository';
import { createStorageServices, TEST_DATE } from '../../test/createStorageServices';
import { seedHistory } from './seedHistory';

test('a history that starts 2 days before the diet stays near the start weight', async () => {
  const services = createStorageServices();

  await seedHistory(services, 92);

  const entries = await selectWeightEntriesUntil(services.database, TEST_DATE, 92);
  expect(Math.max(...entries.map((entry) => entry.weightKg))).toBeLessThan(71);
});
