import type { TestServices } from '../../../test/createTestServices';
import { createTrackingServices, travelEast } from '../../../test/trackingServices';
import { selectActivity } from '../../database/activityRepository';
import { selectDaySummaries } from '../../database/daySummaryRepository';
import { pauseRecording, startRecording } from './controlRecording';
import { discardActivity, finishRecording, saveActivity } from './finishRecording';

/** Records 6 minutes of walking, which is 24.5 kcal. Resolves to the activity's id. */
async function finishWalk(services: TestServices, distanceM = 500) {
  await startRecording(services, 'walk');
  await travelEast(services, { distanceM });
  return finishRecording(services);
}

test('finishing stops the location updates', async () => {
  const services = await createTrackingServices();

  await finishWalk(services);

  expect(services.locationTracker.isUpdating).toBe(false);
});

test('the steps of an activity exclude its pauses', async () => {
  const services = await createTrackingServices();
  services.stepCounter.countSteps = async (startTime, endTime) => (endTime - startTime) / 1000;
  await startRecording(services, 'walk');
  await travelEast(services);
  await pauseRecording(services);
  services.clock.advanceTime(120_000);

  const activityId = await finishWalk(services);

  expect(await selectActivity(services.database, activityId)).toMatchObject({ steps: 720 });
});

test('steps are null when the counter cannot be read', async () => {
  const services = await createTrackingServices();
  services.stepCounter.hasReadFailure = true;

  const activityId = await finishWalk(services);

  expect(await selectActivity(services.database, activityId)).toMatchObject({ steps: null });
});

test('an activity that crosses midnight counts on its start date', async () => {
  const services = await createTrackingServices();
  services.clock.setTime('2027-01-09T23:58');

  await saveActivity(services, await finishWalk(services));

  const summaries = await selectDaySummaries(services.database, '2027-01-09', 2);
  expect(summaries.map((summary) => summary.exerciseKcal)).toEqual([25, 0]);
});

test('saveActivity refuses an activity under 50 m', async () => {
  const services = await createTrackingServices();
  const activityId = await finishWalk(services, 40);

  await expect(saveActivity(services, activityId)).rejects.toThrow('long enough');
});

test('discarding deletes the track points', async () => {
  const services = await createTrackingServices();

  await discardActivity(services, await finishWalk(services));

  expect(await services.database.selectRows('SELECT * FROM trackPoint')).toEqual([]);
});

test('deleting a past activity leaves the current recording running', async () => {
  const services = await createTrackingServices();
  const pastActivityId = await finishWalk(services);
  await saveActivity(services, pastActivityId);
  await startRecording(services, 'run');

  await discardActivity(services, pastActivityId);

  expect(services.locationTracker.isUpdating).toBe(true);
});
