import { z } from 'zod';

export const MAX_ACCURACY_M = 30;

/** An accepted location fix. `t` identifies it within its activity. */
export const trackPointSchema = z.object({
  /** Epoch milliseconds. */
  t: z.int().nonnegative(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(MAX_ACCURACY_M),
  /** Points of different segments are not joined: no line is drawn and no distance is counted. */
  segment: z.int().nonnegative(),
  /** The activity's moving time at `t`. */
  movingMs: z.int().nonnegative(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** A position as the device reports it. `accuracyM` is 0 or negative when it is unknown. */
export type LocationFix = Pick<TrackPoint, 't' | 'lat' | 'lon' | 'accuracyM'>;
