import { createStorageServices, seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { setTimeZone } from '../../../test/setTimeZone';
import { selectWaterLogs } from '../../database/waterRepository';
import { getToday } from '../../services/clock';
import { logWater } from './logWater';

test('a log made at 01:00 in Berlin keeps its date in New York', async () => {
  setTimeZone('Europe/Berlin');
  const services = await seedProfile(createStorageServices());
  services.clock.setTime('2027-01-09T01:00');
  const { log } = await logWater(services, { date: getToday(services.clock), ml: 250 });

  setTimeZone('America/New_York');

  expect(await selectWaterLogs(services.database, '2027-01-09')).toEqual([log]);
});

test('only the log that reaches the goal completes it', async () => {
  const services = await seedProfile(createStorageServices());
  const results = [];

  for (const ml of [2000, 450, 250])
    results.push(await logWater(services, { date: TEST_DATE, ml }));

  expect(results.map((result) => result.completesGoal)).toEqual([false, true, false]);
});

test.each([9, 2001, NaN])('%d ml is rejected and not stored', async (ml) => {
  const services = await seedProfile(createStorageServices());

  await expect(logWater(services, { date: TEST_DATE, ml })).rejects.toThrow('ml');

  expect(await selectWaterLogs(services.database, TEST_DATE)).toEqual([]);
});
