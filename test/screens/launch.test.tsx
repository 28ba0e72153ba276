import { screen } from '@testing-library/react-native';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { createSqlDatabase } from '../../src/database/sqlDatabase';
import { captureConsole } from '../captureConsole';
import { openNodeConnection } from '../createTestDatabase';
import { createTestServices } from '../createTestServices';
import { answerQuestions } from '../onboardingSteps';
import { pressButton, renderApp, renderOnboardedApp } from '../renderApp';

function renderWithConnection(openConnection: typeof openNodeConnection) {
  const database = createSqlDatabase(openConnection, MIGRATIONS);
  return renderApp({ ...createTestServices(), database });
}

test('Try again opens the app after a database failure', async () => {
  const openConnection = jest.fn(openNodeConnection);
  await renderWithConnection(openConnection.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN')));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await renderWithConnection(async () => {
    const connection = await openNodeConnection();
    await connection.runScript(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    return connection;
  });

  expect(screen.getByText('Update Oatmile to continue')).toBeOnTheScreen();
});

test('a render error shows the error screen', async () => {
  captureConsole('error');
  const services = createTestServices();
  jest.spyOn(services.clock, 'getTime').mockReturnValue(NaN);

  await renderApp(services);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('a stored profile restores a missing onboarding flag', async () => {
  const { onboardingFlag } = await renderOnboardedApp();
  expect(onboardingFlag.isComplete).toBe(true);
});

test('an onboarding flag without a profile leads to onboarding', async () => {
  const services = createTestServices();
  services.onboardingFlag.isComplete = true;

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('a failed write shows a message over the unchanged screen', async () => {
  captureConsole('error');
  const { database } = await renderApp(createTestServices());
  await answerQuestions();
  await database.runScript('PRAGMA query_only = ON');

  await pressButton('Start tracking');

  expect(screen.getByText('That didn’t save. Please try again.')).toBeOnTheScreen();
  expect(screen.getByText('Your daily plan is ready')).toBeOnTheScreen();
});
