import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { createReadings, createRegularReadings } from '../../../test/sampleWeights';
import { selectRequiredProfile } from '../../database/profileRepository';
import { selectTargets } from '../../database/targetsRepository';
import { selectFirstWeightEntry } from '../../database/weightRepository';
import { changeWeights } from './changeWeights';

test('a new latest weight updates the targets', async () => {
  const services = await seedProfile(createStorageServices());

  await changeWeights(services, { savedReadings: createReadings({ [TEST_DATE]: 65 }) });

  expect(await selectTargets(services.database, TEST_DATE)).toMatchObject({ proteinG: 104 });
});

test('a weight for an earlier date leaves the current weight unchanged', async () => {
  const services = await seedProfile(createStorageServices());

  await changeWeights(services, { savedReadings: createReadings({ '2027-01-01': 75 }) });

  expect(await selectRequiredProfile(services.database)).toMatchObject({ currentWeightKg: 70 });
});

test('only the write that first reaches the goal reports it', async () => {
  const services = await seedProfile(createStorageServices());
  const changes = { savedReadings: createReadings({ [TEST_DATE]: 62 }) };

  expect(await changeWeights(services, changes)).toEqual({ hasJustReachedGoal: true });
  expect(await changeWeights(services, changes)).toEqual({ hasJustReachedGoal: false });
});

test('a failure in the last batch of a large write rolls back every batch', async () => {
  const services = await seedProfile(createStorageServices());
  await services.database.runScript(`
    CREATE TRIGGER rejectDate BEFORE INSERT ON weightEntry WHEN NEW.date = '2027-01-01'
    BEGIN SELECT RAISE(ABORT, 'simulated failure'); END`);
  const savedReadings = createRegularReadings(Array(2000).fill(80), '2027-01-01');

  await expect(changeWeights(services, { savedReadings })).rejects.toThrow('simulated failure');

  expect(await selectFirstWeightEntry(services.database)).toMatchObject({ date: TEST_DATE });
});
