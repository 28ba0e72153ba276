import fc from 'fast-check';
import { createRandomGenerator } from '../../../dev/random';
import { RouteSimulator } from '../../../dev/tracking/RouteSimulator';
import { createFix, TRACK_ORIGIN } from '../../../test/sampleFixes';
import { canSaveActivity, createActivity, type ActivityType } from './activity';
import { unprojectPoint } from './coordinate';
import { FILTER_POINT_COUNT, filterFixes } from './fixFilter';
import { applyPause, applyResume, createRecording } from './recording';
import type { LocationFix } from './trackPoint';

function filterFromStart(fixes: LocationFix[], type: ActivityType = 'walk') {
  return filterFixes(createRecording(createActivity('id', type, 0)), [], fixes);
}

function createFixes(count: number, getEastM: (second: number) => number) {
  return Array.from({ length: count }, (_, second) => createFix(second, getEastM(second)));
}

test.each([
  [30, 1],
  [30.1, 0],
  [0, 0],
  [-1, 0],
])('a fix with accuracyM %d gives %d points', (accuracyM, expectedCount) => {
  const { acceptedPoints } = filterFromStart([createFix(0, 0, { accuracyM })]);

  expect(acceptedPoints).toHaveLength(expectedCount);
});

test.each([
  ['walk', 39, 39],
  ['walk', 41, 0],
  ['run', 119, 119],
  ['run', 121, 0],
] as const)('a %s that covers %d m in 10 s counts %d m', (type, eastM, expectedM) => {
  const { recording } = filterFromStart([createFix(0, 0), createFix(10, eastM)], type);

  expect(recording.distanceM).toBeCloseTo(expectedM);
});

test('a batch is processed in time order', () => {
  const { recording } = filterFromStart([createFix(20, 20), createFix(0, 0), createFix(10, 10)]);

  expect(recording.distanceM).toBeCloseTo(20);
});

test('a fix with the time of the last point is ignored', () => {
  expect(filterFromStart([createFix(5, 0), createFix(5, 10)]).acceptedPoints).toHaveLength(1);
});

test('a cached fix from before the start is ignored', () => {
  expect(filterFromStart([createFix(-1, 0)]).acceptedPoints).toEqual([]);
});

test('a rejected fix still sets lastFixAt', () => {
  expect(filterFromStart([createFix(7, 0, { accuracyM: 80 })]).recording.lastFixAt).toBe(7000);
});

test('300 fixes within 4 m of one spot give under 10 m, which cannot be saved', () => {
  const generateRandom = createRandomGenerator(3);
  const fixes = Array.from({ length: 300 }, (_, second) => {
    const [radius, angle] = [4 * generateRandom(), 2 * Math.PI * generateRandom()];
    const offset = { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
    return createFix(second, 0, { ...unprojectPoint(offset, TRACK_ORIGIN), accuracyM: 8 });
  });

  const { distanceM } = filterFromStart(fixes).recording;

  expect(distanceM).toBeLessThan(10);
  expect(canSaveActivity({ distanceM, movingSec: 300 })).toBe(false);
});

test('one outlier after a long stop adds no distance', () => {
  const fixes = createFixes(300, (second) => (second === 290 ? 200 : 0));

  expect(filterFromStart(fixes).recording.distanceM).toBe(0);
});

test('two distant fixes in a row leave the segment unbroken', () => {
  const fixes = [createFix(0, 0), createFix(1, 500), createFix(2, 500), createFix(3, 6)];

  expect(filterFromStart(fixes).acceptedPoints.map((point) => point.segment)).toEqual([0, 0]);
});

test('a third distant fix in a row starts a segment and adds no distance', () => {
  const { recording } = filterFromStart(createFixes(4, (second) => (second === 0 ? 0 : 500)));

  expect(recording).toMatchObject({ segment: 1, distanceM: 0 });
});

test('a turnaround is measured to its furthest fix', () => {
  const eastDistancesM = [0, 3, 6, 9, 12, 15, 16, 13, 10, 7, 4];
  const fixes = eastDistancesM.map((eastM, second) => createFix(second, eastM));

  expect(filterFromStart(fixes).recording.distanceM).toBeCloseTo(16 + 12);
});

test('slow drift during a stop is not a turnaround', () => {
  const fixes = [createFix(0, 0), createFix(4, 6), createFix(30, 9), createFix(60, 3)];

  expect(filterFromStart(fixes).recording.distanceM).toBeCloseTo(6);
});

test('a fix from a pause that arrives after resuming is ignored', () => {
  const { recording, acceptedPoints } = filterFromStart([createFix(0, 0)]);
  const resumedRecording = applyResume(applyPause(recording, 10_000), 30_000);

  const result = filterFixes(resumedRecording, acceptedPoints, [createFix(20, 20)]);

  expect(result.acceptedPoints).toEqual([]);
});

test.each(['run', 'walk'] as const)('a generated %s is measured within 3 percent', (type) => {
  const property = fc.property(fc.integer({ min: 1, max: 1e6 }), (seed) => {
    const simulator = new RouteSimulator(type, seed);
    const fixes = Array.from({ length: 1200 }, (_, second) => simulator.generateFix(second * 1000));

    const { distanceM } = filterFromStart(fixes, type).recording;

    expect(Math.abs(distanceM / simulator.distanceM - 1)).toBeLessThan(0.03);
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test('the result does not depend on how fixes are batched', () => {
  const eastDistances = fc.array(fc.oneof(fc.nat(20), fc.constant(400)), { minLength: 30 });
  const property = fc.property(eastDistances, fc.nat(30), (eastDistancesM, splitIndex) => {
    const fixes = eastDistancesM.map((eastM, index) => createFix(2 * index, eastM));

    const first = filterFromStart(fixes.slice(0, splitIndex));
    const storedPoints = first.acceptedPoints.slice(-FILTER_POINT_COUNT);
    const second = filterFixes(first.recording, storedPoints, fixes.slice(splitIndex));

    const acceptedPoints = [...first.acceptedPoints, ...second.acceptedPoints];
    expect({ ...second, acceptedPoints }).toEqual(filterFromStart(fixes));
  });
  fc.assert(property, { seed: 1 });
});
