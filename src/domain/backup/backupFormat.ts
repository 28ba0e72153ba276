import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import { diaryEntrySchema } from '../diary/diaryEntry';
import { savedMealSchema } from '../diary/savedMeal';
import { foodSchema } from '../food/food';
import { dailyTargetsSchema } from '../nutrition/targets';
import { profileSchema } from '../profile/profile';
import { reminderSettingsSchema } from '../reminders/reminderSettings';
import { dailyStepsSchema } from '../steps/dailySteps';
import { activitySchema } from '../tracking/activity';
import { waterLogSchema } from '../water/waterLog';
import { weightEntrySchema } from '../weight/weightEntry';
import { trackSchema } from './trackTuple';

/** docs/export-format.md describes the format, and when `BACKUP_VERSION` changes. */
export const BACKUP_FORMAT = 'oatmile-export';
export const BACKUP_VERSION = 1;

/** Narrows a timestamp from a file to what an INTEGER column and `Date` can hold. */
const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The top-level properties that are not collections. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportDate: localDateSchema,
  profile: profileSchema.safeExtend({ createdAt: timestampSchema }),
  reminderSettings: reminderSettingsSchema.nullable(),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

const recordsSchema = z.object({
  dailyTargets: dailyTargetsSchema,
  weightEntries: weightEntrySchema,
  foods: foodSchema.safeExtend({ lastUsedAt: timestampSchema.nullable() }),
  diaryEntries: diaryEntrySchema.safeExtend({ createdAt: timestampSchema }),
  savedMeals: savedMealSchema.safeExtend({ createdAt: timestampSchema }),
  waterLogs: waterLogSchema.safeExtend({ timestamp: timestampSchema }),
  dailySteps: dailyStepsSchema,
  activities: activitySchema.safeExtend({
    startedAt: timestampSchema,
    endedAt: timestampSchema.nullable(),
    track: trackSchema,
  }),
});

/** The element type of each top-level array. */
export type BackupRecords = z.infer<typeof recordsSchema>;
export type CollectionName = keyof BackupRecords;
export const COLLECTION_NAMES = recordsSchema.keyof().options;
export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<BackupRecords[Name]> } =
  recordsSchema.shape;

export type RecordBatch = { [Name in CollectionName]: BackupRecords[Name][] };
export type RecordCounts = Record<CollectionName, number>;

export interface BackupSummary extends BackupHeader {
  recordCounts: RecordCounts;
}

/** Returns an object that holds a new `createValue()` for each collection. */
export function createCollectionMap<Value>(
  createValue: () => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, createValue()]);
  return Object.fromEntries(entries);
}
