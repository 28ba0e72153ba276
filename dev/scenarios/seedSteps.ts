import { upsertDailySteps } from '../../src/database/stepsRepository';
import type { DailySteps } from '../../src/domain/steps/dailySteps';
import { countSampleSteps } from '../fakes/sampleSteps';
import type { SeedContext } from './seedContext';

export function seedSteps({ transaction, dates, currentTime }: SeedContext): Promise<void> {
  const records = dates.map((date): DailySteps => {
    const startTime = Date.parse(`${date}T00:00`);
    const endTime = Math.min(Date.parse(`${date}T23:59`), currentTime);
    return { date, steps: countSampleSteps(startTime, endTime), source: 'history' };
  });
  return upsertDailySteps(transaction, records);
}
