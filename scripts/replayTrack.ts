import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { FakeLocationTracker } from '../dev/fakes/FakeLocationTracker';
import { selectRecording } from '../src/database/recordingRepository';
import { selectTrackPoints } from '../src/database/trackPointRepository';
import { roundToDecimals } from '../src/domain/numbers/arithmetic';
import { activitySchema, type ActivityType } from '../src/domain/tracking/activity';
import { calculateMovingSec } from '../src/domain/tracking/recording';
import { trackPointSchema } from '../src/domain/tracking/trackPoint';
import { pauseRecording, startRecording } from '../src/usecases/tracking/controlRecording';
import { createStorageServices } from '../test/createStorageServices';

const USAGE = 'Usage: npm run replay:track -- FILE run|walk';
const DEFAULT_ACCURACY_M = 5;

const argumentsSchema = z.tuple([z.string(), activitySchema.shape.type]);
const trackRowSchema = z.object({
  time_s: z.number().nonnegative(),
  lat: trackPointSchema.shape.lat,
  lon: trackPointSchema.shape.lon,
  accuracy_m: z.number().nullable(),
  segment: z.int(),
});
type TrackRow = z.infer<typeof trackRowSchema>;

function readTrackRows(filePath: string): TrackRow[] {
  const { data } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  if (data.length === 0) throw new Error(`${filePath} has no data rows`);
  return data.map((row, index) => {
    const result = trackRowSchema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(`${filePath}, data row ${index + 1}:\n${z.prettifyError(result.error)}`);
  });
}

/** Delivers one fix per row. A change of `segment` is a pause between the two rows. */
async function replayTrack(rows: readonly TrackRow[], type: ActivityType): Promise<object> {
  const storageServices = createStorageServices();
  const { database, clock } = storageServices;
  const locationTracker = new FakeLocationTracker(storageServices, 'granted');
  locationTracker.isPlaybackAutomatic = false;
  const services = { ...storageServices, locationTracker };
  const startTime = clock.getTime();

  for (const [index, { time_s, lat, lon, accuracy_m, segment }] of rows.entries()) {
    const t = startTime + Math.round(time_s * 1000);
    const isSegmentStart = segment !== rows[index - 1]?.segment;
    if (isSegmentStart) await pauseRecording(services);
    clock.advanceTime(Math.max(0, t - clock.getTime()));
    if (isSegmentStart) await startRecording(services, type);
    await locationTracker.emitFixes([{ t, lat, lon, accuracyM: accuracy_m ?? DEFAULT_ACCURACY_M }]);
  }

  const recording = await selectRecording(database);
  if (recording === null) throw new Error('rows must not be empty');
  return {
    distanceM: roundToDecimals(recording.distanceM, 1),
    movingSec: calculateMovingSec(recording, clock.getTime()),
    fixCount: rows.length,
    pointCount: (await selectTrackPoints(database, recording.activityId)).length,
  };
}

async function runCommand(): Promise<void> {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) throw new Error(USAGE);
  const [filePath, type] = parsedArguments.data;
  console.log(JSON.stringify(await replayTrack(readTrackRows(filePath), type)));
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
