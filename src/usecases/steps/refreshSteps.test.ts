import { FakeStepCounter } from '../../../dev/fakes/FakeStepCounter';
import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { setTimeZone } from '../../../test/setTimeZone';
import { addLiveSteps, selectDailySteps } from '../../database/stepsRepository';
import { listDates } from '../../domain/dates/localDate';
import { refreshSteps } from './refreshSteps';

async function createFixture(stepCount: number | null) {
  const storageServices = await seedProfile(createStorageServices());
  const stepCounter = new FakeStepCounter(storageServices, 'granted');
  return {
    services: { ...storageServices, stepCounter },
    countSteps: jest.spyOn(stepCounter, 'countSteps').mockResolvedValue(stepCount),
    readRecords: () => selectDailySteps(storageServices.database, '2000-01-01', '2100-01-01'),
  };
}

test('stores the last 7 days', async () => {
  const { services, readRecords } = await createFixture(5000);

  await refreshSteps(services);

  expect(await readRecords()).toEqual(
    listDates('2027-01-03', 7).map((date) => ({ date, steps: 5000, source: 'history' })),
  );
});

test('reads a day with a DST change from local midnight to local midnight', async () => {
  setTimeZone('Europe/Berlin');
  const { services, countSteps } = await createFixture(5000);
  services.clock.setTime('2027-03-29T08:00');

  await refreshSteps(services);

  expect(countSteps).toHaveBeenCalledWith(
    Date.parse('2027-03-27T23:00Z'),
    Date.parse('2027-03-28T22:00Z'),
  );
});

test('reports a failed range query and stores no zero', async () => {
  const { services, readRecords } = await createFixture(null);

  const status = await refreshSteps(services);

  expect(status).toEqual({ access: 'history', hasReadFailure: true });
  expect(await readRecords()).toEqual([]);
});

test.each([null, 0, 1200])('a reading of %s keeps a higher stored count', async (stepCount) => {
  const { services, countSteps, readRecords } = await createFixture(5000);
  await refreshSteps(services);
  countSteps.mockResolvedValue(stepCount);

  await refreshSteps(services);

  expect((await readRecords()).map((record) => record.steps)).toEqual(Array(7).fill(5000));
});

test('stores a reading of 0 only for today', async () => {
  const { services, readRecords } = await createFixture(0);

  await refreshSteps(services);

  expect(await readRecords()).toEqual([{ date: TEST_DATE, steps: 0, source: 'history' }]);
});

test('a whole day replaces a live count', async () => {
  const { services, readRecords } = await createFixture(5000);
  await addLiveSteps(services.database, TEST_DATE, 40);

  await refreshSteps(services);

  expect(await readRecords()).toContainEqual({ date: TEST_DATE, steps: 5000, source: 'history' });
});

test('live steps are not added to a whole day', async () => {
  const { services, readRecords } = await createFixture(5000);
  await refreshSteps(services);

  await addLiveSteps(services.database, TEST_DATE, 40);

  expect(await readRecords()).toContainEqual({ date: TEST_DATE, steps: 5000, source: 'history' });
});

test('neither source stores a count once the profile is deleted', async () => {
  const { services, readRecords } = await createFixture(5000);
  await services.database.runStatement('DELETE FROM profile');

  await refreshSteps(services);
  await addLiveSteps(services.database, TEST_DATE, 40);

  expect(await readRecords()).toEqual([]);
});
