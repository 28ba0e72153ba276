import { upsertReminderSettings } from '../../src/database/reminderRepository';
import { insertWaterLogs } from '../../src/database/waterRepository';
import { DEFAULT_REMINDER_SETTINGS } from '../../src/domain/reminders/reminderSettings';
import { sampleNormal } from '../random';
import type { SeedContext } from './seedContext';

const USUAL_DRINKS = [
  { time: '07:50', ml: 500 },
  { time: '10:15', ml: 250 },
  { time: '12:30', ml: 500 },
  { time: '13:45', ml: 250 },
  { time: '16:00', ml: 330 },
  { time: '17:45', ml: 250 },
  { time: '19:20', ml: 400 },
  { time: '21:10', ml: 250 },
];
const SKIP_PROBABILITY = 0.12;
const TIME_DEVIATION_MS = 10 * 60_000;

export async function seedWater(context: SeedContext): Promise<void> {
  const { transaction, dates, currentTime, generateId, generateRandom } = context;
  const logs = dates.flatMap((date) =>
    USUAL_DRINKS.filter(() => generateRandom() > SKIP_PROBABILITY).map(({ time, ml }) => {
      const offsetMs = Math.round(sampleNormal(generateRandom, TIME_DEVIATION_MS));
      return { id: generateId(), date, timestamp: Date.parse(`${date}T${time}`) + offsetMs, ml };
    }),
  );
  const pastLogs = logs.filter((log) => log.timestamp <= currentTime);
  await insertWaterLogs(transaction, pastLogs);
  await upsertReminderSettings(transaction, { ...DEFAULT_REMINDER_SETTINGS, enabled: true });
}
