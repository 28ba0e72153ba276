import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../renderApp';
import { createTrackingServices, selectRecordedPoints } from '../trackingServices';
import { relaunchAfterKill, startWalk, walkEast } from '../trackingSteps';

test('acceptance check 10: a 1 km walk excludes its pause and adds its kcal to Today', async () => {
  const services = await startWalk(await createTrackingServices());

  await walkEast(services, { distanceM: 500, durationSec: 360 });
  await pressButton('Pause');
  await walkEast(services, { startM: 500, distanceM: 150, durationSec: 120 });
  await pressButton('Resume');
  await walkEast(services, { startM: 650, distanceM: 500, durationSec: 360 });
  await pressButton('Finish');

  expect(screen.getByText('1.00 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Moving time: 12:00')).toBeOnTheScreen();

  await pressButton('Save');
  await pressControl('tab', 'Today');

  expect(screen.getByLabelText('Exercise: 49 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('1,696 kcal left')).toBeOnTheScreen();
});

test.each([5, 3600])(
  'acceptance check 11: a relaunch %d s after a force-quit prompts, with the points kept',
  async (downtimeSec) => {
    const services = await startWalk(await createTrackingServices());
    await walkEast(services);
    const expectedPoints = await selectRecordedPoints(services);

    await relaunchAfterKill(services, downtimeSec * 1000);

    expect(screen.getByText('Resume or finish your walk?')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Resume|Finish)$/ })).toHaveLength(2);
    expect(screen.getByLabelText('Distance: 0.50 km')).toBeOnTheScreen();
    expect(await selectRecordedPoints(services)).toEqual(expectedPoints);
  },
);
