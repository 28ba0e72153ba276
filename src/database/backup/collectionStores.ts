import type { BackupRecords, CollectionName } from '../../domain/backup/backupFormat';
import { decodeTrackPoint, encodeTrackPoint } from '../../domain/backup/trackTuple';
import { insertActivities, selectSavedActivities } from '../activityRepository';
import { selectDiaryEntries, upsertDiaryEntries } from '../diaryRepository';
import { selectFoods, upsertFood } from '../foodRepository';
import { insertSavedMeals, selectSavedMeals } from '../savedMealRepository';
import type { SqlExecutor } from '../sqlConnection';
import { selectDailySteps, upsertDailySteps } from '../stepsRepository';
import { upsertTargets } from '../targetsRepository';
import { insertTrackPoints, selectTrackPoints } from '../trackPointRepository';
import { insertWaterLogs, selectWaterLogs } from '../waterRepository';
import { upsertWeightEntries } from '../weightRepository';
import { readKeyPages } from './readKeyPages';

interface CollectionStore<Item> {
  readPages: (executor: SqlExecutor) => AsyncIterable<Item[]>;
  insertRecords: (transaction: SqlExecutor, records: readonly Item[]) => Promise<void>;
}

/** Pages a table whose rows are its records. */
function readRowPages<Row>(
  executor: SqlExecutor,
  table: string,
  keyColumn: string,
): AsyncIterable<Row[]> {
  const sql = `SELECT * FROM ${table} WHERE ${keyColumn} BETWEEN ? AND ? ORDER BY ${keyColumn}`;
  return readKeyPages(executor, table, keyColumn, (_, ...keys) =>
    executor.selectRows<Row>(sql, keys),
  );
}

/** How each collection of an export is read from and written to the database. */
export const COLLECTION_STORES: { [Name in CollectionName]: CollectionStore<BackupRecords[Name]> } =
  {
    dailyTargets: {
      readPages: (executor) => readRowPages(executor, 'dailyTargets', 'effectiveDate'),
      insertRecords: upsertTargets,
    },
    weightEntries: {
      readPages: (executor) => readRowPages(executor, 'weightEntry', 'date'),
      insertRecords: upsertWeightEntries,
    },
    foods: {
      readPages: (executor) =>
        readKeyPages(executor, 'food', 'id', (_, ...keys) =>
          selectFoods(executor, 'WHERE id BETWEEN ? AND ? ORDER BY id', keys),
        ),
      async insertRecords(transaction, foods) {
        for (const food of foods) await upsertFood(transaction, food);
      },
    },
    diaryEntries: {
      readPages: (executor) => readKeyPages(executor, 'diaryEntry', 'date', selectDiaryEntries),
      insertRecords: upsertDiaryEntries,
    },
    savedMeals: {
      async *readPages(executor) {
        yield await selectSavedMeals(executor);
      },
      insertRecords: insertSavedMeals,
    },
    waterLogs: {
      readPages: (executor) =>
        readKeyPages(executor, 'waterLog', 'date', async (_, ...dates) =>
          (await selectWaterLogs(executor, ...dates)).reverse(),
        ),
      insertRecords: insertWaterLogs,
    },
    dailySteps: {
      readPages: (executor) => readKeyPages(executor, 'dailySteps', 'date', selectDailySteps),
      insertRecords: upsertDailySteps,
    },
    activities: {
      async *readPages(executor) {
        for (const activity of await selectSavedActivities(executor)) {
          const points = await selectTrackPoints(executor, activity.id);
          yield [{ ...activity, track: points.map(encodeTrackPoint) }];
        }
      },
      async insertRecords(transaction, activities) {
        await insertActivities(transaction, activities);
        for (const { id, track } of activities) {
          await insertTrackPoints(transaction, id, track.map(decodeTrackPoint));
        }
      },
    },
  };
