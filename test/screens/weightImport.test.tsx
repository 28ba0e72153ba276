import { screen } from '@testing-library/react-native';
import { KG_PER_POUND } from '../../src/domain/units/units';
import type { TestServices } from '../createTestServices';
import { pressButton, pressControl } from '../renderApp';
import { getWeightChart, readWeightsByDate, renderProgress } from '../weightSteps';

const CONFLICTING_CSV = 'Date,Weight (kg)\n2026-03-01,74\n2027-01-09,71\nTotal,145';

async function chooseFile(services: TestServices, text: string) {
  services.fileTransfer.setPickedFile('weights.csv', text);
  await pressButton(/^Import weights/);
  await pressButton('Choose a CSV file');
  return services;
}

test('an import keeps the weights of existing dates', async () => {
  const services = await chooseFile(await renderProgress(), CONFLICTING_CSV);

  await pressButton('Import 1 weigh-in');

  expect(await readWeightsByDate(services)).toEqual({ '2026-03-01': 74, '2027-01-09': 70 });
});

test('an import replaces existing weights when the user chooses so', async () => {
  const services = await chooseFile(await renderProgress(), CONFLICTING_CSV);

  await pressControl('switch', /^Replace my weigh-ins/);
  await pressButton('Import 2 weigh-ins');

  expect(await readWeightsByDate(services)).toEqual({ '2026-03-01': 74, '2027-01-09': 71 });
});

test('Undo import removes the new weights and restores the replaced ones', async () => {
  const services = await chooseFile(await renderProgress(), CONFLICTING_CSV);
  await pressControl('switch', /^Replace my weigh-ins/);
  await pressButton('Import 2 weigh-ins');

  await pressButton('Undo import');

  expect(await readWeightsByDate(services)).toEqual({ '2027-01-09': 70 });
});

test('the preview gives the reason for a skipped row', async () => {
  await chooseFile(await renderProgress(), CONFLICTING_CSV);

  await pressControl('radio', '1 skipped');

  expect(screen.getByLabelText('Date not recognised, Row 4 · Total · 145')).toBeOnTheScreen();
});

test('Progress shows the whole history after an import', async () => {
  await chooseFile(await renderProgress(), CONFLICTING_CSV);
  await pressButton('Import 1 weigh-in');

  await pressButton('See my progress');

  expect(getWeightChart()).toHaveAccessibleName(/1 Mar 2026 to 9 Jan: 2 weigh-ins/);
});

test('a second import of the same file has nothing to write', async () => {
  const text = 'Date,Weight (lb)\n2026-03-01,163.25';
  const services = await chooseFile(await renderProgress(), text);
  await pressButton('Import 1 weigh-in');
  await pressButton('See my progress');

  await chooseFile(services, text);

  expect(screen.getByText('There’s nothing new to import.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('an ambiguous unit and date order are asked for', async () => {
  const services = await chooseFile(await renderProgress(), 'Date,Weight\n03/04/2026,188');

  await pressControl('radio', /^Pounds/);
  await pressButton('Continue');
  await pressControl('radio', /^Month first/);
  await pressButton('Continue');
  await pressButton('Import 1 weigh-in');

  expect(await readWeightsByDate(services)).toMatchObject({ '2026-03-04': 188 * KG_PER_POUND });
});

test('a file without usable rows is refused with the reasons', async () => {
  await chooseFile(await renderProgress(), 'Date,Weight (kg)\n2030-01-01,70');

  expect(screen.getByText('No usable weigh-ins')).toBeOnTheScreen();
  expect(screen.getByText('Date is in the future')).toBeOnTheScreen();
});

test('a file over 10 MB is refused', async () => {
  await chooseFile(await renderProgress(), ' '.repeat(10_000_001));

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
});
