import { selectProfile } from '../../database/profileRepository';
import { selectDailySteps, upsertDailySteps } from '../../database/stepsRepository';
import {
  addDays,
  DAYS_PER_WEEK,
  listDates,
  toLocalDate,
  type LocalDate,
} from '../../domain/dates/localDate';
import type { DailySteps } from '../../domain/steps/dailySteps';
import { shouldStoreReading } from '../../domain/steps/stepHistory';
import type { Services } from '../../services/services';
import type { StepAccess } from '../../services/stepCounter';

type StepServices = Pick<Services, 'database' | 'clock' | 'stepCounter'>;

export interface StepStatus {
  access: StepAccess;
  /** True when `access` is `history` but no day could be read. */
  hasReadFailure: boolean;
}

/** Returns local midnight in epoch milliseconds. */
function getDayStartTime(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00`);
}

/** Copies the last 7 days, which is all that iOS retains, from the step counter to the database. */
export async function refreshSteps(services: StepServices): Promise<StepStatus> {
  const { database, clock, stepCounter } = services;
  const access = await stepCounter.getAccess();
  if (access !== 'history') return { access, hasReadFailure: false };

  const currentTime = clock.getTime();
  const today = toLocalDate(currentTime);
  const startDate = addDays(today, 1 - DAYS_PER_WEEK);
  const readings: DailySteps[] = [];
  for (const date of listDates(startDate, DAYS_PER_WEEK)) {
    const endTime = Math.min(getDayStartTime(addDays(date, 1)), currentTime);
    const steps = await stepCounter.countSteps(getDayStartTime(date), endTime);
    if (steps !== null) readings.push({ date, steps, source: 'history' });
  }

  await database.runTransaction(async (transaction) => {
    // All data can be deleted while the counter is being read.
    if ((await selectProfile(transaction)) === null) return;
    const storedRecords = await selectDailySteps(transaction, startDate, today);
    const recordsByDate = new Map(storedRecords.map((record) => [record.date, record]));
    await upsertDailySteps(
      transaction,
      readings.filter((reading) =>
        shouldStoreReading(reading, recordsByDate.get(reading.date), today),
      ),
    );
  });
  return { access, hasReadFailure: readings.length === 0 };
}
