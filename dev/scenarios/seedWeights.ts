import { upsertWeightEntries } from '../../src/database/weightRepository';
import { DAYS_PER_WEEK } from '../../src/domain/dates/localDate';
import { roundToDecimals } from '../../src/domain/numbers/arithmetic';
import type { WeightEntry } from '../../src/domain/weight/weightEntry';
import { syncCurrentWeight } from '../../src/usecases/profile/saveProfile';
import { sampleNormal } from '../random';
import { SAMPLE_ANSWERS } from './sampleAnswers';
import type { SeedContext } from './seedContext';

const DIET_DAY_COUNT = 90;
const DAILY_LOSS_KG = 0.35 / DAYS_PER_WEEK;
const MISSED_DAY_PROBABILITY = 0.12;
const NOISE_DEVIATION_KG = 0.24;
/** Retained water persists for days, so each day keeps part of the previous day's noise. */
const NOISE_AUTOCORRELATION = 0.15;
/** The newest entries update the targets on their own dates, as they do in daily use. */
const SYNCED_ENTRY_COUNT = 14;
/** Whole half-cycles, so that every wave is 0 on the day on which the diet starts. */
const WAVES = [
  { amplitudeKg: 4.5, halfCycleCount: 1 },
  { amplitudeKg: 3.2, halfCycleCount: 5 },
  { amplitudeKg: 0.9, halfCycleCount: 19 },
];
/** The waves of a shorter history are smaller in proportion, so that no day jumps by kilograms. */
const FULL_AMPLITUDE_DAY_COUNT = 3560;

function calculateTrendKg(dayOffset: number, dietStartOffset: number): number {
  const startKg = SAMPLE_ANSWERS.currentWeightKg;
  if (dayOffset >= dietStartOffset) return startKg - (dayOffset - dietStartOffset) * DAILY_LOSS_KG;
  const phase = (Math.PI * dayOffset) / dietStartOffset;
  const waveKg = WAVES.reduce(
    (totalKg, wave) => totalKg + wave.amplitudeKg * Math.sin(phase * wave.halfCycleCount),
    0,
  );
  return startKg + (waveKg * dietStartOffset) / FULL_AMPLITUDE_DAY_COUNT;
}

/** Adds a weight for the dates after the first, whose entry comes from onboarding. */
export async function seedWeights(context: SeedContext): Promise<void> {
  const { transaction, dates, today, generateId, generateRandom } = context;
  const dietStartOffset = Math.max(0, dates.length - DIET_DAY_COUNT);
  const entries: WeightEntry[] = [];
  let noiseKg = 0;

  for (const [dayOffset, date] of dates.entries()) {
    noiseKg = noiseKg * NOISE_AUTOCORRELATION + sampleNormal(generateRandom, NOISE_DEVIATION_KG);
    const isMissed =
      dayOffset > dietStartOffset && date !== today && generateRandom() < MISSED_DAY_PROBABILITY;
    if (dayOffset === 0 || isMissed) continue;
    const weightKg = roundToDecimals(calculateTrendKg(dayOffset, dietStartOffset) + noiseKg, 1);
    entries.push({ id: generateId(), date, weightKg });
  }

  await upsertWeightEntries(transaction, entries.slice(0, -SYNCED_ENTRY_COUNT));
  for (const entry of entries.slice(-SYNCED_ENTRY_COUNT)) {
    await upsertWeightEntries(transaction, [entry]);
    await syncCurrentWeight(transaction, entry.date);
  }
}
