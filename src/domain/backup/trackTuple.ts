import { z } from 'zod';
import { trackPointSchema, type TrackPoint } from '../tracking/trackPoint';

const { t, lat, lon, accuracyM, segment, movingMs } = trackPointSchema.shape;

const trackTupleSchema = z.tuple([t, lat, lon, accuracyM, segment, movingMs]);
type TrackTuple = z.infer<typeof trackTupleSchema>;

/** Compiled, because ten years hold about a million tuples. */
const trackTuplesSchema = z.compile(
  z
    .array(trackTupleSchema)
    .refine(
      (tuples) => new Set(tuples.map((tuple) => tuple[0])).size === tuples.length,
      't must be unique within a track',
    ),
);

/**
 * A file holds each track as a string of JSON. The streaming parser reads that as one token, which
 * is several times faster than 14 tokens a point, and the native `JSON.parse` reads the numbers.
 */
export function serializeTrack(tuples: readonly TrackTuple[]): string {
  return JSON.stringify(tuples);
}

/** Parses the output of `serializeTrack`. */
export const trackSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch (error) {
      context.addIssue(`track must contain JSON: ${String(error)}`);
      return z.NEVER;
    }
  })
  .pipe(trackTuplesSchema);

export function encodeTrackPoint(point: TrackPoint): TrackTuple {
  return [point.t, point.lat, point.lon, point.accuracyM, point.segment, point.movingMs];
}

export function decodeTrackPoint(tuple: TrackTuple): TrackPoint {
  const [t, lat, lon, accuracyM, segment, movingMs] = tuple;
  return { t, lat, lon, accuracyM, segment, movingMs };
}
