import { createFix } from '../../../test/sampleFixes';
import {
  createTrackingServices,
  selectRecordedPoints,
  travelEast,
} from '../../../test/trackingServices';
import { selectRecording } from '../../database/recordingRepository';
import { calculateMovingSec } from '../../domain/tracking/recording';
import { pauseRecording, startRecording } from './controlRecording';
import { readLiveRecording } from './readLiveRecording';
import { recordLocationFixes } from './recordLocationFixes';

async function createWalk() {
  const services = await createTrackingServices();
  await startRecording(services, 'walk');
  return { services, startSec: services.clock.getTime() / 1000 };
}

test('a first fix at 0,0 is left out of the distance and the map bounds', async () => {
  const { services, startSec } = await createWalk();
  await recordLocationFixes(services, [createFix(startSec, 0, { lat: 0, lon: 0 })]);

  await travelEast(services, { distanceM: 1000, durationSec: 720 });

  const { recording, route } = (await readLiveRecording(services, null))!;
  expect(Math.abs(recording.distanceM - 1000)).toBeLessThan(10);
  expect(route!.bounds.max.x - route!.bounds.min.x).toBeCloseTo(recording.distanceM, 0);
});

test('overlapping calls store each fix once', async () => {
  const { services, startSec } = await createWalk();
  const fixes = [0, 10, 20].map((offset) => createFix(startSec + offset, offset));

  await Promise.all([
    recordLocationFixes(services, fixes.slice(0, 2)),
    recordLocationFixes(services, fixes.slice(1)),
  ]);

  expect(await selectRecordedPoints(services)).toHaveLength(3);
});

test('fixes during a pause are ignored, and the updates continue', async () => {
  const { services } = await createWalk();
  await pauseRecording(services);

  await travelEast(services);

  expect(await selectRecordedPoints(services)).toEqual([]);
  expect(services.locationTracker.isUpdating).toBe(true);
});

test('a signal gap in a live process counts as moving time', async () => {
  const { services } = await createWalk();
  await travelEast(services);
  services.clock.advanceTime(300_000);

  await travelEast(services, { startM: 900 });

  const recording = await selectRecording(services.database);
  expect(calculateMovingSec(recording!, services.clock.getTime())).toBe(360 + 300 + 360);
});

test('a process that restarts within a minute continues the recording', async () => {
  const { services } = await createWalk();
  await travelEast(services);
  services.locationTracker.restartProcess(30_000);

  await travelEast(services, { startM: 540 });

  expect((await selectRecording(services.database))!.distanceM).toBeCloseTo(1040, 0);
});

test('a process that restarts later pauses at the last fix and stops the updates', async () => {
  const { services } = await createWalk();
  await travelEast(services);
  services.locationTracker.restartProcess(600_000);

  await travelEast(services, { startM: 900 });

  expect(await selectRecording(services.database)).toMatchObject({
    state: 'paused',
    previousMovingMs: 360_000,
  });
  expect(services.locationTracker.isUpdating).toBe(false);
});

test('a fix without a recording stops the updates', async () => {
  const services = await createTrackingServices();
  await services.locationTracker.startUpdates();

  await travelEast(services);

  expect(services.locationTracker.isUpdating).toBe(false);
});

test('reading only the new points gives the same result as reading them all', async () => {
  const { services } = await createWalk();
  await travelEast(services);
  const previous = await readLiveRecording(services, null);
  await travelEast(services, { startM: 500 });

  expect(await readLiveRecording(services, previous)).toEqual(
    await readLiveRecording(services, null),
  );
});
