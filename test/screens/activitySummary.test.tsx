import { screen } from '@testing-library/react-native';
import { selectActiveActivity } from '../../src/database/activityRepository';
import { captureConsole } from '../captureConsole';
import { pressButton, pressControl } from '../renderApp';
import { createTrackingServices } from '../trackingServices';
import { relaunchAfterKill, startWalk, walkEast } from '../trackingSteps';

async function finishWalk(distanceM = 1500, durationSec = 1080) {
  const services = await startWalk(await createTrackingServices());
  await walkEast(services, { distanceM, durationSec });
  await pressButton('Finish');
  return services;
}

test('the summary lists the full splits and the partial one', async () => {
  await finishWalk();

  expect(screen.getByLabelText('Split 1: 12:00 per km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 0.50 km: 12:00 per km')).toBeOnTheScreen();
});

test('a short walk says why it cannot be saved', async () => {
  await finishWalk(40, 90);

  expect(screen.getByText('A walk needs at least 50 m and 60 seconds.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('Resume continues a finished walk', async () => {
  const services = await finishWalk();
  services.clock.advanceTime(30_000);

  await pressButton('Resume');
  await walkEast(services, { startM: 1500 });

  expect(screen.getByLabelText('Distance: 2.00 km')).toBeOnTheScreen();
});

test('cancelling Discard keeps the walk', async () => {
  const { database } = await finishWalk();

  await pressButton('Discard walk');
  await pressButton('Cancel');

  expect(await selectActiveActivity(database)).toMatchObject({ state: 'finished' });
});

test('confirming Discard deletes the walk and returns to the tab', async () => {
  const { database } = await finishWalk();

  await pressButton('Discard walk');
  await pressButton('Discard');

  expect(await selectActiveActivity(database)).toBeNull();
  expect(screen.getByText('No runs or walks yet')).toBeOnTheScreen();
});

test('saving after midnight names the day that gets the kcal', async () => {
  const services = await createTrackingServices();
  services.clock.setTime('2027-01-09T23:58');
  await walkEast(await startWalk(services));
  await pressButton('Finish');

  await pressButton('Save');

  expect(screen.getByText('Nice walk! 25 kcal added to yesterday.')).toBeOnTheScreen();
});

test('a failed save keeps the summary open', async () => {
  const { database } = await finishWalk();
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  captureConsole('error');

  await pressButton('Save');

  expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a relaunch reopens the summary of an unsaved walk', async () => {
  const services = await finishWalk();

  await relaunchAfterKill(services, 600_000);

  expect(screen.getByLabelText('Moving time: 18:00')).toBeOnTheScreen();
});

test('deleting a saved walk takes its kcal off the day', async () => {
  await finishWalk();
  await pressButton('Save');

  await pressButton(/^Morning walk, Today/);
  await pressButton('Delete walk');
  await pressButton('Delete');
  await pressControl('tab', 'Today');

  expect(screen.getByLabelText('1,647 kcal left')).toBeOnTheScreen();
});
