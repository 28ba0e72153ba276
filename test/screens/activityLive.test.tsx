import { screen } from '@testing-library/react-native';
import { selectActiveActivity } from '../../src/database/activityRepository';
import type { LocationAccess } from '../../src/services/locationTracker';
import { emitForeground } from '../emitForeground';
import { pressButton } from '../renderApp';
import { createTrackingServices } from '../trackingServices';
import { advanceToNextPoll, relaunchAfterKill, startWalk, walkEast } from '../trackingSteps';

async function startWalkWithAccess(access: LocationAccess) {
  const services = await createTrackingServices();
  services.locationTracker.permission = access;
  return startWalk(services);
}

test('the explanation comes before the system prompt, and a grant starts the walk', async () => {
  const { locationTracker } = await startWalkWithAccess('undetermined');
  expect(locationTracker.permission).toBe('undetermined');

  await pressButton('Continue');

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
});

test.each([
  ['denied', 'Location access is off'],
  ['approximate', 'Precise location is off'],
] as const)('the answer %s is explained and starts nothing', async (answer, expectedTitle) => {
  const { locationTracker, database } = await startWalkWithAccess('undetermined');
  locationTracker.promptAnswer = answer;

  await pressButton('Continue');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(await selectActiveActivity(database)).toBeNull();
});

test('turning location services on in the settings makes the walk startable', async () => {
  const { locationTracker, operatingSystem } = await startWalkWithAccess('servicesOff');

  await pressButton('Open settings');
  await emitForeground({ operatingSystem });
  await pressButton('Start walk');

  expect(locationTracker.isUpdating).toBe(true);
});

test('the live figures follow the fixes, in the chosen units', async () => {
  const services = await startWalk(await createTrackingServices({ unit: 'imperial' }));

  await walkEast(services);

  for (const label of ['Distance: 0.31 mi', 'Time: 6:00', 'Pace /mi: 19:19', 'kcal: 25']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('Weak GPS shows when the fixes stop', async () => {
  const services = await startWalk(await createTrackingServices());
  await walkEast(services);

  services.clock.advanceTime(15_000);
  await advanceToNextPoll();

  expect(screen.getByText('Weak GPS')).toBeOnTheScreen();
});

test.each([
  ['servicesOff', 'Location services are off'],
  ['approximate', 'Precise location is off'],
  ['denied', 'Location access is off'],
  ['undetermined', 'Location access is off'],
] as const)('access that becomes %s during a walk shows "%s"', async (access, expectedTitle) => {
  const services = await startWalk(await createTrackingServices());

  services.locationTracker.permission = access;
  await emitForeground(services);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a pause shows the average pace', async () => {
  await walkEast(await startWalk(await createTrackingServices()));

  await pressButton('Pause');

  expect(screen.getByLabelText('Average /km: 12:00')).toBeOnTheScreen();
});

test('recording continues on the tabs, and the bar leads back', async () => {
  const services = await startWalk(await createTrackingServices());
  await pressButton('Minimise');

  await walkEast(services);
  await pressButton(/6:00 · 0\.50 km/);

  expect(screen.getByLabelText('Distance: 0.50 km')).toBeOnTheScreen();
});

test('a relaunch within a minute says that the time kept running', async () => {
  const services = await startWalk(await createTrackingServices());

  await relaunchAfterKill(services, 5000);

  expect(screen.getByText('Oatmile closed, but your time kept running.')).toBeOnTheScreen();
});

test('resuming after a kill excludes the time and distance of the gap', async () => {
  const services = await startWalk(await createTrackingServices());
  await walkEast(services);
  await relaunchAfterKill(services, 600_000);

  await pressButton('Resume');
  await walkEast(services, { startM: 1200 });

  expect(screen.getByLabelText('Distance: 1.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 12:00')).toBeOnTheScreen();
});

test.each([
  ['unavailable', 1],
  ['offline', 0],
] as const)(
  'a map that is %s is replaced by the plain route',
  async (status, expectedNoteCount) => {
    const services = await createTrackingServices();
    Object.assign(services.mapProvider, { status, StreetMap: jest.fn() });

    await walkEast(await startWalk(services));

    expect(screen.getByRole('img', { name: 'Your route so far' })).toBeOnTheScreen();
    expect(screen.queryAllByText('Map unavailable')).toHaveLength(expectedNoteCount);
    expect(services.mapProvider.StreetMap).not.toHaveBeenCalled();
  },
);

test('the plain route shows while the street map has not loaded', async () => {
  const services = await createTrackingServices();
  services.mapProvider.StreetMap = jest.fn();

  await walkEast(await startWalk(services));

  expect(screen.getByRole('img', { name: 'Your route so far' })).toBeOnTheScreen();
});
