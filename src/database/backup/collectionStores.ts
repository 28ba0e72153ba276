import {
  COLLECTION_NAMES,
  type BackupRecords,
  type CollectionName,
  type RecordBatch,
} from '../../domain/backup/backupFormat';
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

type CollectionStores = { [Name in CollectionName]: CollectionStore<BackupRecords[Name]> };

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
export const COLLECTION_STORES: CollectionStores = {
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

function insertCollection<Name extends CollectionName>(
  transaction: SqlExecutor,
  name: Name,
  batch: RecordBatch,
): Promise<void> {
  return COLLECTION_STORES[name].insertRecords(transaction, batch[name]);
}

export async function insertBatch(transaction: SqlExecutor, batch: RecordBatch): Promise<void> {
  for (const name of COLLECTION_NAMES) await insertCollection(transaction, name, batch);
}
