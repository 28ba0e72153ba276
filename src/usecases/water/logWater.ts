import { selectRequiredProfile } from '../../database/profileRepository';
import { insertWaterLogs, selectWaterLogs } from '../../database/waterRepository';
import { sumWaterMl, waterLogSchema, type WaterLog } from '../../domain/water/waterLog';
import { isWaterGoalReached } from '../../domain/water/waterProgress';
import type { StorageServices } from '../../services/services';

interface LogWaterResult {
  log: WaterLog;
  /** True only for the log that takes its day from under the goal to the goal. */
  completesGoal: boolean;
}

export function logWater(
  { database, clock, generateId }: StorageServices,
  input: Pick<WaterLog, 'date' | 'ml'>,
): Promise<LogWaterResult> {
  return database.runTransaction(async (transaction) => {
    const log = waterLogSchema.parse({ ...input, id: generateId(), timestamp: clock.getTime() });
    const profile = await selectRequiredProfile(transaction);
    const previousMl = sumWaterMl(await selectWaterLogs(transaction, log.date));
    await insertWaterLogs(transaction, [log]);
    const completesGoal =
      !isWaterGoalReached(previousMl, profile) && isWaterGoalReached(previousMl + log.ml, profile);
    return { log, completesGoal };
  });
}
