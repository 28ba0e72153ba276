import { captureConsole } from '../../../test/captureConsole';
import { createTrackingServices } from '../../../test/trackingServices';
import { selectActiveActivity } from '../../database/activityRepository';
import { renewLocationUpdates, startRecording } from './controlRecording';

test('two starts at once create one activity', async () => {
  const services = await createTrackingServices();

  await Promise.all([startRecording(services, 'run'), startRecording(services, 'walk')]);

  expect(await services.database.selectRows('SELECT type FROM activity')).toEqual([
    { type: 'run' },
  ]);
});

test('the recording is paused when the system refuses to start the updates', async () => {
  const services = await createTrackingServices();
  jest.spyOn(services.locationTracker, 'startUpdates').mockRejectedValue(new Error('refused'));
  captureConsole('warn');

  await startRecording(services, 'run');

  expect(await selectActiveActivity(services.database)).toMatchObject({ state: 'paused' });
});

test('renewLocationUpdates restores a lost subscription', async () => {
  const services = await createTrackingServices();
  await startRecording(services, 'run');
  await services.locationTracker.stopUpdates();

  await renewLocationUpdates(services);

  expect(services.locationTracker.isUpdating).toBe(true);
});

test('renewLocationUpdates does nothing without a recording', async () => {
  const services = await createTrackingServices();

  await renewLocationUpdates(services);

  expect(services.locationTracker.isUpdating).toBe(false);
});
