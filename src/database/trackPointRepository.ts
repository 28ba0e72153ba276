import type { TrackPoint } from '../domain/tracking/trackPoint';
import { insertRows } from './insertRows';
import type { SqlExecutor } from './sqlConnection';

/** A unit of 1e-7 degrees is about 1 cm. */
const UNITS_PER_DEGREE = 1e7;
const CM_PER_METER = 100;

const TRACK_POINT_COLUMNS = [
  'activityKey',
  't',
  'latE7',
  'lonE7',
  'accuracyCm',
  'segment',
  'movingMs',
] as const;

const FROM_ACTIVITY_POINTS =
  'FROM trackPoint WHERE activityKey = (SELECT activityKey FROM activity WHERE id = ?)';
const SELECT_ACTIVITY_POINTS = `
  SELECT t, latE7 / ${UNITS_PER_DEGREE}.0 AS lat, lonE7 / ${UNITS_PER_DEGREE}.0 AS lon,
    accuracyCm / ${CM_PER_METER}.0 AS accuracyM, segment, movingMs
  ${FROM_ACTIVITY_POINTS}`;

/** The activity must already be stored. */
export async function insertTrackPoints(
  executor: SqlExecutor,
  activityId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  if (points.length === 0) return;
  const [activity] = await executor.selectRows<{ activityKey: number }>(
    'SELECT activityKey FROM activity WHERE id = ?',
    [activityId],
  );
  if (activity === undefined) throw new Error(`No activity has id ${activityId}`);

  const rows = points.map(({ t, lat, lon, accuracyM, segment, movingMs }) => ({
    activityKey: activity.activityKey,
    t,
    latE7: Math.round(lat * UNITS_PER_DEGREE),
    lonE7: Math.round(lon * UNITS_PER_DEGREE),
    accuracyCm: Math.round(accuracyM * CM_PER_METER),
    segment,
    movingMs,
  }));
  await insertRows(executor, 'trackPoint', TRACK_POINT_COLUMNS, rows);
}

/** Returns the points of one activity that are later than `afterTime`, in time order. */
export function selectTrackPoints(
  executor: SqlExecutor,
  activityId: string,
  afterTime = -1,
): Promise<TrackPoint[]> {
  return executor.selectRows(`${SELECT_ACTIVITY_POINTS} AND t > ? ORDER BY t`, [
    activityId,
    afterTime,
  ]);
}

/** Returns the last `pointCount` points of one activity, in time order. */
export async function selectLastTrackPoints(
  executor: SqlExecutor,
  activityId: string,
  pointCount: number,
): Promise<TrackPoint[]> {
  const points = await executor.selectRows<TrackPoint>(
    `${SELECT_ACTIVITY_POINTS} ORDER BY t DESC LIMIT ?`,
    [activityId, pointCount],
  );
  return points.reverse();
}

/** Returns the time span of each segment that has more than one point. */
export function selectSegmentPeriods(
  executor: SqlExecutor,
  activityId: string,
): Promise<{ startTime: number; endTime: number }[]> {
  return executor.selectRows(
    `SELECT min(t) AS startTime, max(t) AS endTime ${FROM_ACTIVITY_POINTS}
     GROUP BY segment HAVING count(*) > 1`,
    [activityId],
  );
}
