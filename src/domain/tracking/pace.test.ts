import { createPoint } from '../../../test/sampleFixes';
import { DISPLAY_UNITS } from '../units/units';
import {
  calculateCurrentPace,
  calculateSplits,
  findFastestPace,
  formatDuration,
  formatPace,
  getPaceWindow,
} from './pace';
import type { TrackPoint } from './trackPoint';

function listRoundedSplits(points: TrackPoint[], totalMovingSec: number) {
  return calculateSplits(points, totalMovingSec, 1000).map(({ distanceM, movingSec }) => [
    Math.round(distanceM),
    Math.round(movingSec),
  ]);
}

test.each([
  [0, '0:00'],
  [307, '5:07'],
  [3599.6, '1:00:00'],
  [37_507, '10:25:07'],
])('formatDuration(%d) is %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [0.3596, 'metric', '6:00'],
  [0.3, 'imperial', '8:03'],
  [null, 'metric', '--:--'],
] as const)('formatPace of %s s/m in %s units is %s', (pace, system, expectedText) => {
  expect(formatPace(pace, DISPLAY_UNITS[system].distance)).toBe(expectedText);
});

test('calculateSplits interpolates the boundary and ends with the partial split', () => {
  const points = [createPoint(0, 0), createPoint(270, 900), createPoint(470, 1300)];

  expect(listRoundedSplits(points, 470)).toEqual([
    [1000, 320],
    [300, 150],
  ]);
});

test('calculateSplits cuts one long edge several times', () => {
  expect(listRoundedSplits([createPoint(0, 0), createPoint(750, 2500)], 750)).toEqual([
    [1000, 300],
    [1000, 300],
    [500, 150],
  ]);
});

test('calculateSplits excludes the time and distance of a pause', () => {
  const points = [
    createPoint(0, 0),
    createPoint(150, 500),
    createPoint(270, 650, { segment: 1, movingMs: 150_000 }),
    createPoint(450, 1250, { segment: 1, movingMs: 330_000 }),
  ];

  expect(listRoundedSplits(points, 330)[0]).toEqual([1000, 300]);
});

test('calculateSplits omits a remainder of a few meters', () => {
  expect(listRoundedSplits([createPoint(0, 0), createPoint(301, 1004)], 301)).toHaveLength(1);
});

test('findFastestPace ignores a faster partial split', () => {
  const splits = [
    { distanceM: 1000, movingSec: 300 },
    { distanceM: 20, movingSec: 2 },
  ];

  expect(findFastestPace(splits, 1000)).toBe(0.3);
});

test('findFastestPace uses a partial split when there is no full split', () => {
  expect(findFastestPace([{ distanceM: 500, movingSec: 200 }], 1000)).toBe(0.4);
});

test('the current pace covers only the last 30 seconds', () => {
  const points = [createPoint(0, 0), createPoint(100, 100), createPoint(130, 200)];

  expect(calculateCurrentPace(getPaceWindow(points), 130_000)).toBeCloseTo(0.3);
});

test.each([
  ['in the first seconds', [createPoint(0, 0), createPoint(4, 12)], 4000],
  ['after a stop', [createPoint(0, 0), createPoint(20, 60)], 40_000],
  ['just after a pause', [createPoint(0, 0), createPoint(20, 60, { segment: 1 })], 20_000],
])('there is no current pace %s', (_, points, time) => {
  expect(calculateCurrentPace(getPaceWindow(points), time)).toBeNull();
});
