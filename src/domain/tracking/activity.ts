import { z } from 'zod';
import { localDateSchema, toLocalDate } from '../dates/localDate';

export const MIN_SAVED_DISTANCE_M = 50;
export const MIN_SAVED_MOVING_SEC = 60;

const SECONDS_PER_HOUR = 3600;
const MET_BY_TYPE = { run: 9.8, walk: 3.5 } as const;
/** The native SVG parser throws on a malformed path, so a restored one is checked. */
const THUMBNAIL_PATH_PATTERN = /^(M\d+ \d+(L\d+ \d+)*)*$/;

/** A saved activity. Timestamps are epoch milliseconds. */
export const activitySchema = z.object({
  id: z.string().min(1),
  type: z.enum(['run', 'walk']),
  state: z.literal('saved'),
  /** The local date of `startedAt`. */
  date: localDateSchema,
  startedAt: z.int().nonnegative(),
  endedAt: z.int().nonnegative().nullable(),
  movingSec: z.int().nonnegative(),
  distanceM: z.number().nonnegative(),
  kcal: z.number().nonnegative(),
  steps: z.int().nonnegative().nullable(),
  /** The result of `createThumbnailPath`, stored so that lists read no track points. */
  thumbnailPath: z.string().regex(THUMBNAIL_PATH_PATTERN),
});
export type SavedActivity = z.infer<typeof activitySchema>;
export type ActivityType = SavedActivity['type'];

/** `movingSec`, `kcal`, `steps` and `thumbnailPath` are calculated when the activity is finished. */
export interface Activity extends Omit<SavedActivity, 'state'> {
  state: 'recording' | 'paused' | 'finished' | 'saved';
}

export function createActivity(id: string, type: ActivityType, startedAt: number): Activity {
  return {
    id,
    type,
    state: 'recording',
    date: toLocalDate(startedAt),
    startedAt,
    endedAt: null,
    movingSec: 0,
    distanceM: 0,
    kcal: 0,
    steps: null,
    thumbnailPath: '',
  };
}

export function calculateActivityKcal(
  type: ActivityType,
  weightKg: number,
  movingSec: number,
): number {
  return (MET_BY_TYPE[type] * weightKg * movingSec) / SECONDS_PER_HOUR;
}

export function canSaveActivity(activity: Pick<Activity, 'distanceM' | 'movingSec'>): boolean {
  return activity.distanceM >= MIN_SAVED_DISTANCE_M && activity.movingSec >= MIN_SAVED_MOVING_SEC;
}
