import { deleteDatabaseAsync } from 'expo-sqlite';
import { MIGRATIONS } from '../src/database/migrations/migrations';
import type { SqlConnection } from '../src/database/sqlConnection';
import { createSqlDatabase } from '../src/database/sqlDatabase';
import { deviceOnboardingFlag } from '../src/services/device/deviceOnboardingFlag';
import { readDeviceLocale } from '../src/services/device/readDeviceLocale';
import { openSqliteConnection } from '../src/services/device/sqliteConnection';
import { browserFileTransfer } from './browserFileTransfer';
import { createPreviewFoodSource } from './createPreviewFoodSource';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakeClock } from './fakes/FakeClock';
import { persistPermissions } from './persistPermissions';
import {
  consumeScenarioRequest,
  getActiveScenarioName,
  getClockOffsetMs,
  storeClockOffsetMs,
} from './previewSession';
import { SCENARIOS } from './scenarios/scenarios';

const DATABASE_FILE_NAME = 'preview.db';

declare global {
  /** Lets Playwright and the browser console control the fakes. */
  var previewServices: FakeServices;
}

function failToOpenConnection(): Promise<SqlConnection> {
  return Promise.reject(new Error('SQLITE_CANTOPEN: simulated by scenario database_failure'));
}

/** Real SQLite and the real food catalog, with fakes for what a browser lacks. */
export async function createPreviewServices(): Promise<FakeServices> {
  const isNewScenario = consumeScenarioRequest();
  const scenario = SCENARIOS[getActiveScenarioName()];
  if (isNewScenario) await deleteDatabaseAsync(DATABASE_FILE_NAME);

  const database = createSqlDatabase(
    scenario.hasDatabaseFailure
      ? failToOpenConnection
      : () => openSqliteConnection(DATABASE_FILE_NAME),
    MIGRATIONS,
  );
  const services = createFakeServices(
    {
      database,
      clock: new FakeClock(getClockOffsetMs(), Date.now),
      foodSource: createPreviewFoodSource(database, scenario.hasFoodSourceFailure === true),
      fileTransfer: browserFileTransfer,
      onboardingFlag: deviceOnboardingFlag,
      locale: readDeviceLocale(),
      generateId: () => crypto.randomUUID(),
    },
    scenario.permission,
  );
  if (isNewScenario) await scenario.seedDatabase?.(services);
  // Fast GPS playback advances the clock, and a reload must not move it back.
  addEventListener('pagehide', () => storeClockOffsetMs(services.clock.getTime() - Date.now()));
  persistPermissions(services);
  globalThis.previewServices = services;
  return services;
}
