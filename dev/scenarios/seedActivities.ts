import { insertActivities } from '../../src/database/activityRepository';
import { selectRequiredProfile } from '../../src/database/profileRepository';
import { insertTrackPoints } from '../../src/database/trackPointRepository';
import { countDaysBetween, getWeekday, type LocalDate } from '../../src/domain/dates/localDate';
import { calculateActivityKcal, type ActivityType } from '../../src/domain/tracking/activity';
import { calculateDistanceM, unprojectPoint } from '../../src/domain/tracking/coordinate';
import { createThumbnailPath } from '../../src/domain/tracking/routeThumbnail';
import type { TrackPoint } from '../../src/domain/tracking/trackPoint';
import { STEP_LENGTH_M } from '../fakes/sampleSteps';
import { TYPICAL_SPEED_MPS } from '../tracking/RouteSimulator';
import { GRID_ORIGIN } from '../tracking/streetGrid';
import { generateStreetLoop, getLoopPosition } from '../tracking/streetLoop';
import type { SeedContext } from './seedContext';

interface Routine {
  type: ActivityType;
  startTime: string;
  lengthM: number;
  probability: number;
}

const TODAY_ROUTINE: Routine = { type: 'run', startTime: '06:50', lengthM: 4200, probability: 1 };
/** Keyed by weekday. The probabilities add up to about two activities a week. */
const WEEKLY_ROUTINES: Partial<Record<number, Routine>> = {
  0: { type: 'walk', startTime: '13:40', lengthM: 5200, probability: 0.55 },
  1: { type: 'run', startTime: '18:05', lengthM: 5400, probability: 0.75 },
  3: { type: 'walk', startTime: '12:20', lengthM: 2900, probability: 0.65 },
};
/** A track stops short of its start, so that both markers show. */
const LOOP_FRACTION = 0.97;
const MAX_START_DELAY_MS = 25 * 60_000;
/** Older tracks are sparse, so that ten years are seeded in seconds. */
const DETAILED_DAY_COUNT = 21;
const POINT_SPACING_M = { detailed: 12, sparse: 100 };

function generateTrack(
  { generateRandom }: SeedContext,
  routine: Routine,
  startedAt: number,
  spacingM: number,
): { points: TrackPoint[]; distanceM: number; movingSec: number } {
  const loop = generateStreetLoop(routine.lengthM * (0.8 + 0.4 * generateRandom()), generateRandom);
  const meanSpeedMps = TYPICAL_SPEED_MPS[routine.type] * (0.94 + 0.12 * generateRandom());
  const speedPhase = 2 * Math.PI * generateRandom();
  const points: TrackPoint[] = [];
  let distanceM = 0;
  let movingMs = 0;
  for (
    let loopDistanceM = 0;
    loopDistanceM < loop.lengthM * LOOP_FRACTION;
    loopDistanceM += spacingM
  ) {
    const coordinate = unprojectPoint(getLoopPosition(loop, loopDistanceM), GRID_ORIGIN);
    const edgeLengthM = calculateDistanceM(points.at(-1) ?? coordinate, coordinate);
    const speedMps = meanSpeedMps * (1 + 0.07 * Math.sin(speedPhase + distanceM / 520));
    distanceM += edgeLengthM;
    movingMs += Math.round((1000 * edgeLengthM) / speedMps);
    points.push({ ...coordinate, t: startedAt + movingMs, accuracyM: 5, segment: 0, movingMs });
  }
  return { points, distanceM, movingSec: Math.ceil(movingMs / 1000) };
}

async function seedActivity(
  context: SeedContext,
  date: LocalDate,
  routine: Routine,
  weightKg: number,
): Promise<void> {
  const { transaction, today, currentTime, generateId, generateRandom } = context;
  const { type, startTime } = routine;
  const startedAt =
    Date.parse(`${date}T${startTime}`) + Math.round(generateRandom() * MAX_START_DELAY_MS);
  const isDetailed = countDaysBetween(date, today) < DETAILED_DAY_COUNT;
  const spacingM = POINT_SPACING_M[isDetailed ? 'detailed' : 'sparse'];
  const { points, distanceM, movingSec } = generateTrack(context, routine, startedAt, spacingM);
  const endedAt = startedAt + movingSec * 1000;
  if (endedAt > currentTime) return;

  const id = generateId();
  await insertActivities(transaction, [
    {
      id,
      type,
      state: 'saved',
      date,
      startedAt,
      endedAt,
      movingSec,
      distanceM,
      kcal: calculateActivityKcal(type, weightKg, movingSec),
      steps: Math.round(distanceM / STEP_LENGTH_M[type]),
      thumbnailPath: createThumbnailPath(points),
    },
  ]);
  await insertTrackPoints(transaction, id, points);
}

export async function seedActivities(context: SeedContext): Promise<void> {
  const { currentWeightKg } = await selectRequiredProfile(context.transaction);
  for (const date of context.dates) {
    const routine = date === context.today ? TODAY_ROUTINE : WEEKLY_ROUTINES[getWeekday(date)];
    if (routine !== undefined && context.generateRandom() < routine.probability) {
      await seedActivity(context, date, routine, currentWeightKg);
    }
  }
}
