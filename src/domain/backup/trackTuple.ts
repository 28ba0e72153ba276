import { z } from 'zod';
import { trackPointSchema, type TrackPoint } from '../tracking/trackPoint';

const { t, lat, lon, accuracyM, segment, movingMs } = trackPointSchema.shape;

const trackTupleSchema = z.tuple([t, lat, lon, accuracyM, segment, movingMs]);
type TrackTuple = z.infer<typeof trackTupleSchema>;

export const trackSchema = z
  .array(trackTupleSchema)
  .refine(
    (tuples) => new Set(tuples.map((tuple) => tuple[0])).size === tuples.length,
    't must be unique within a track',
  );

export function encodeTrackPoint(point: TrackPoint): TrackTuple {
  return [point.t, point.lat, point.lon, point.accuracyM, point.segment, point.movingMs];
}

export function decodeTrackPoint(tuple: TrackTuple): TrackPoint {
  const [t, lat, lon, accuracyM, segment, movingMs] = tuple;
  return { t, lat, lon, accuracyM, segment, movingMs };
}
