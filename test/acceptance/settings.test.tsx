import { screen } from '@testing-library/react-native';
import { createSeededServices } from '../backupSteps';
import { readAllRows } from '../databaseSnapshot';
import { pressButton, renderApp } from '../renderApp';
import { confirmDeleteAllData } from '../settingsSteps';

test('acceptance check 12: deleting all data returns to onboarding with no records', async () => {
  const { database } = await renderApp(await createSeededServices());
  await pressButton('Settings');

  await confirmDeleteAllData();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await readAllRows(database)).toEqual([]);
});
