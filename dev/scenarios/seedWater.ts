import { selectRequiredProfile } from '../../src/database/profileRepository';
import { upsertReminderSettings } from '../../src/database/reminderRepository';
import { insertWaterLogs } from '../../src/database/waterRepository';
import { DEFAULT_REMINDER_SETTINGS } from '../../src/domain/reminders/reminderSettings';
import { convertToMetric, DISPLAY_UNITS } from '../../src/domain/units/units';
import { sampleNormal } from '../random';
import type { SeedContext } from './seedContext';

/** Each amount is in the volume unit of its system. */
const USUAL_DRINKS = [
  { time: '07:50', metric: 500, imperial: 16 },
  { time: '10:15', metric: 250, imperial: 8 },
  { time: '12:30', metric: 500, imperial: 16 },
  { time: '13:45', metric: 250, imperial: 8 },
  { time: '16:00', metric: 330, imperial: 12 },
  { time: '17:45', metric: 250, imperial: 8 },
  { time: '19:20', metric: 400, imperial: 14 },
  { time: '21:10', metric: 250, imperial: 8 },
];
const SKIP_PROBABILITY = 0.12;
const TIME_DEVIATION_MS = 10 * 60_000;

export async function seedWater(context: SeedContext): Promise<void> {
  const { transaction, dates, currentTime, generateId, generateRandom } = context;
  const { unit } = await selectRequiredProfile(transaction);
  const logs = dates.flatMap((date) =>
    USUAL_DRINKS.filter(() => generateRandom() > SKIP_PROBABILITY).map(({ time, ...amounts }) => {
      const ml = convertToMetric(amounts[unit], DISPLAY_UNITS[unit].volume);
      const offsetMs = Math.round(sampleNormal(generateRandom, TIME_DEVIATION_MS));
      return { id: generateId(), date, timestamp: Date.parse(`${date}T${time}`) + offsetMs, ml };
    }),
  );
  const pastLogs = logs.filter((log) => log.timestamp <= currentTime);
  await insertWaterLogs(transaction, pastLogs);
  await upsertReminderSettings(transaction, { ...DEFAULT_REMINDER_SETTINGS, enabled: true });
}
