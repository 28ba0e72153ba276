import { screen } from '@testing-library/react-native';
import { selectDailySteps } from '../../src/database/stepsRepository';
import type { StepAccess } from '../../src/services/stepCounter';
import { seedProfile, TEST_DATE } from '../createStorageServices';
import { createTestServices } from '../createTestServices';
import { emitForeground } from '../emitForeground';
import { advanceTimers, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

async function renderSteps(access: StepAccess, stepCount: number | null = 6482) {
  const services = await seedProfile(createTestServices());
  services.stepCounter.setAccess(access);
  const countSteps = jest.spyOn(services.stepCounter, 'countSteps').mockResolvedValue(stepCount);
  await renderApp(services);
  return { services, countSteps };
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

test('permission is requested from the card, not at launch', async () => {
  const { services } = await renderSteps('undetermined');
  expect(services.stepCounter.access).toBe('undetermined');

  await pressButton(/Count steps$/);

  expect(getButton('Steps: 6,482')).toBeOnTheScreen();
});

test.each(['denied', 'unavailable'] as const)('%s access shows no count', async (access) => {
  await renderSteps(access);

  expect(screen.getByText('Step counting not available')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const { services } = await renderSteps('denied');

  await pressButton(/Allow access$/);

  expect(services.operatingSystem.openSettingsCount).toBe(1);
});

test('the count refreshes on foreground', async () => {
  const { services, countSteps } = await renderSteps('history');
  countSteps.mockResolvedValue(7000);

  await emitForeground(services);

  expect(getButton('Steps: 7,000')).toBeOnTheScreen();
});

test('the count refreshes while the card is visible', async () => {
  const { countSteps } = await renderSteps('history');
  countSteps.mockResolvedValue(6500);

  await advanceTimers(15_000);
  await flushUpdates();

  expect(getButton('Steps: 6,500')).toBeOnTheScreen();
});

test('the count refreshes as soon as a card becomes visible again', async () => {
  const { countSteps } = await renderSteps('history');
  await pressControl('tab', 'Water');
  countSteps.mockResolvedValue(9000);

  await pressControl('tab', 'Today');

  expect(getButton('Steps: 9,000')).toBeOnTheScreen();
});

test('the counter is not polled while no card is visible', async () => {
  const { countSteps } = await renderSteps('history');
  await pressControl('tab', 'Water');
  countSteps.mockClear();

  await advanceTimers(30_000);

  expect(countSteps).not.toHaveBeenCalled();
});

test('a failed range query shows no count instead of 0', async () => {
  await renderSteps('history', null);

  expect(getButton('Steps: no count')).toBeOnTheScreen();
});

test('the weekly card retries a failed range query', async () => {
  const { countSteps } = await renderSteps('history', null);
  await pressControl('tab', 'Activity');
  countSteps.mockResolvedValue(7340);

  await pressButton(/^Your steps didn’t update/);

  expect(screen.getByText('7,340 a day over 6 full days')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Steps by day: Sun 7,340;.* Sat 7,340$/)).toBeOnTheScreen();
});

test('a live count is not titled as the total of the day', async () => {
  const { services } = await renderSteps('live');

  services.stepCounter.emitSteps(30);
  services.stepCounter.emitSteps(12);
  await flushUpdates();

  expect(getButton('Steps while Oatmile is open: 42')).toBeOnTheScreen();
});

test('live steps after midnight go to the new day', async () => {
  const { clock, database, stepCounter } = (await renderSteps('live')).services;
  stepCounter.emitSteps(30);

  clock.setTime('2027-01-10T00:00');
  stepCounter.emitSteps(12);
  await flushUpdates();

  const records = await selectDailySteps(database, TEST_DATE, '2027-01-10');
  expect(records.map((record) => record.steps)).toEqual([30, 12]);
});

test('setting up Health Connect switches from the live count to whole days', async () => {
  await renderSteps('live');
  await pressControl('tab', 'Activity');

  await pressButton('Set up Health Connect');

  expect(screen.getByText('6,482 steps today')).toBeOnTheScreen();
});
