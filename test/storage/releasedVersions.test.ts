import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { countRecords, countTrackPoints } from '../../src/database/backup/recordCounts';
import { selectDaySummaries } from '../../src/database/daySummaryRepository';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { selectProfile } from '../../src/database/profileRepository';
import { selectRecording } from '../../src/database/recordingRepository';
import { createSqlDatabase } from '../../src/database/sqlDatabase';
import { BACKUP_VERSION } from '../../src/domain/backup/backupFormat';
import { exportText, restoreText } from '../backupSteps';
import { createTestDatabase, openNodeConnection } from '../createTestDatabase';
import { createTestServices } from '../createTestServices';
import { createTemporaryDirectory } from '../temporaryDirectory';

/** Holds files as released versions wrote them. Never regenerate one; add the next version's. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

async function openDatabaseFixture() {
  const filePath = path.join(createTemporaryDirectory(), 'records.db');
  copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.db'), filePath);
  const database = createSqlDatabase(() => openNodeConnection(filePath), MIGRATIONS);
  return { ...createTestServices(), database };
}

async function restoreExportFixture() {
  const services = createTestServices();
  await restoreText(services, readFileSync(path.join(FIXTURE_DIRECTORY, 'export-v1.json'), 'utf8'));
  return services;
}

test('the current database and export versions have fixtures', () => {
  expect(readdirSync(FIXTURE_DIRECTORY)).toEqual(
    expect.arrayContaining([`database-v${MIGRATIONS.length}.db`, `export-v${BACKUP_VERSION}.json`]),
  );
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const { database } = await openDatabaseFixture();

  expect(await database.selectRows(sql)).toEqual(await createTestDatabase().selectRows(sql));
});

describe.each([
  ['database', openDatabaseFixture],
  ['export', restoreExportFixture],
])('a version 1 %s', (_, loadFixture) => {
  test('keeps its profile', async () => {
    const { database } = await loadFixture();

    expect(await selectProfile(database)).toMatchObject({ heightCm: 165, goalWeightKg: 62 });
  });

  test('keeps its records', async () => {
    const { database } = await loadFixture();

    expect(await countRecords(database)).toMatchObject({
      dailyTargets: 1,
      weightEntries: 1,
      foods: 1,
      diaryEntries: 2,
      savedMeals: 1,
      waterLogs: 1,
      dailySteps: 1,
      activities: 1,
    });
  });

  test("keeps its day's totals", async () => {
    const { database } = await loadFixture();

    expect(await selectDaySummaries(database, '2027-01-09', 1)).toMatchObject([
      { targets: { kcal: 1647 }, eaten: { kcal: 155 }, planned: { kcal: 300 }, exerciseKcal: 23 },
    ]);
  });
});

test('a version 1 export keeps its track points', async () => {
  const { database } = await restoreExportFixture();

  expect(await countTrackPoints(database)).toBe(49);
});

test('a version 1 database keeps its unsaved recording', async () => {
  const { database } = await openDatabaseFixture();

  expect(await selectRecording(database)).toMatchObject({ type: 'run', state: 'recording' });
});

test('a version 1 database and its export hold the same records', async () => {
  const expectedText = await exportText(await restoreExportFixture());

  expect(await exportText(await openDatabaseFixture())).toBe(expectedText);
});
