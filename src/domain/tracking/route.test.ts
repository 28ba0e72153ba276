import { createPoint } from '../../../test/sampleFixes';
import { calculateDistanceM } from './coordinate';
import { extendRoute, listRouteLines } from './route';
import { createThumbnailPath } from './routeThumbnail';
import { fitViewport } from './routeViewport';
import type { TrackPoint } from './trackPoint';

function listEastDistances(points: TrackPoint[]) {
  return listRouteLines(extendRoute(null, points)!).map((line) =>
    line.map(({ x }) => Math.round(x)),
  );
}

test('calculateDistanceM gives 343.6 km from London to Paris', () => {
  const distanceM = calculateDistanceM(
    { lat: 51.5074, lon: -0.1278 },
    { lat: 48.8566, lon: 2.3522 },
  );

  expect(distanceM / 1000).toBeCloseTo(343.6, 1);
});

test('no line crosses a pause', () => {
  const points = [
    createPoint(0, 0),
    createPoint(360, 500),
    createPoint(480, 650, { segment: 1 }),
    createPoint(840, 1150, { segment: 1 }),
  ];

  expect(listEastDistances(points)).toEqual([
    [0, 500],
    [650, 1150],
  ]);
});

test('simplification keeps the far end of an out-and-back line', () => {
  const points = [0, 50, 100, 50, 0].map((eastM, index) => createPoint(index, eastM));

  expect(listEastDistances(points)).toEqual([[0, 100, 0]]);
});

test('a route across the antimeridian is continuous', () => {
  const points = [179.9995, -179.9995].map((lon, index) => createPoint(index, 0, { lat: 0, lon }));

  expect(listEastDistances(points)).toEqual([[0, 111]]);
});

test('a new point on a long route leaves completedLines untouched', () => {
  const points = Array.from({ length: 1000 }, (_, index) => createPoint(index, 6 * index));
  const route = extendRoute(null, points)!;

  const extendedRoute = extendRoute(route, [createPoint(1000, 6000)])!;

  expect(extendedRoute.completedLines).toBe(route.completedLines);
  expect(extendedRoute.currentLine.length).toBeLessThanOrEqual(40);
});

test.each([
  ['no points', [], ''],
  ['one point', [createPoint(0, 0)], ''],
  ['a line eastwards', [createPoint(0, 0), createPoint(60, 200)], 'M0 50L100 50'],
])('createThumbnailPath of %s', (_, points, expectedPath) => {
  expect(createThumbnailPath(points)).toBe(expectedPath);
});

test('fitViewport centers the bounds inside the padding', () => {
  const bounds = { min: { x: 0, y: 0 }, max: { x: 1000, y: 0 } };
  const padding = { top: 100, bottom: 0, horizontal: 50 };

  expect(fitViewport(bounds, { width: 300, height: 300 }, padding)).toEqual({
    x: -250,
    y: -1000,
    width: 1500,
    height: 1500,
    metersPerPoint: 5,
  });
});
