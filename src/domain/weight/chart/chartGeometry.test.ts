import {
  createReadings,
  createRegularReadings,
  KILOGRAM,
  POUND,
} from '../../../../test/sampleWeights';
import { setTimeZone } from '../../../../test/setTimeZone';
import type { WeightReading } from '../weightEntry';
import { createChartGeometry, findNearestPoint } from './chartGeometry';
import { getPeriodStartDate, type ChartPeriod } from './chartPeriod';
import { listTrendSegments } from './trendSegments';

const TODAY = '2027-01-09';

function createGeometry(
  readings: readonly WeightReading[],
  { period = 30 as ChartPeriod, goalKg = 40, unit = KILOGRAM } = {},
) {
  const endDate = readings.at(-1)!.date;
  const range = { startDate: getPeriodStartDate(period, readings[0]!.date, endDate), endDate };
  const options = { range, goalKg, unit, width: 310, height: 180 };
  return createChartGeometry(listTrendSegments(readings, range), options);
}

function countSubpaths(path: string) {
  return path.split('M').length - 1;
}

test.each(['2027-04-10', '2027-11-10'])(
  '30 daily weights that end on %s in Berlin are 30 evenly spaced points',
  (endDate) => {
    setTimeZone('Europe/Berlin');

    const { points } = createGeometry(createRegularReadings(Array(30).fill(70), endDate));

    const expectedXs = Array.from({ length: 30 }, (_, index) => expect.closeTo(10 + index * 10));
    expect(points.map((point) => point.x)).toEqual(expectedXs);
  },
);

describe.each([[[62, 62.4, 62.8]], [[70, 70]], [[70]]])('the All chart of %j', (weightsKg) => {
  const geometry = createGeometry(createRegularReadings(weightsKg, TODAY), { period: 'all' });

  test('has distinct weight labels', () => {
    const labels = geometry.weightTicks.map((tick) => tick.value.toFixed(1));

    expect(labels.length).toBeGreaterThanOrEqual(3);
    expect([...new Set(labels)]).toEqual(labels);
  });

  test('has no NaN in a path', () => {
    expect(Object.values(geometry.paths).join()).not.toContain('NaN');
  });
});

test('the first visible average includes readings from before the range', () => {
  const readings = createReadings({ '2026-12-10': 80, '2026-12-11': 70, [TODAY]: 70 });

  expect(createGeometry(readings).points[0]?.day.averageKg).toBe(75);
});

test('weekly readings form one line with a vertex for each reading', () => {
  const { paths, points } = createGeometry(createRegularReadings([72, 71, 70], TODAY, 7));

  expect(countSubpaths(paths.line)).toBe(1);
  expect(points).toHaveLength(3);
});

test('the line breaks at a day without an average', () => {
  const readings = createReadings({
    '2026-12-30': 72,
    '2026-12-31': 71,
    '2027-01-08': 70,
    [TODAY]: 70,
  });

  expect(countSubpaths(createGeometry(readings).paths.line)).toBe(2);
});

test.each([
  [68.5, true],
  [62, false],
])('for weights of 70 to 72 kg, a goal of %d kg has a line: %s', (goalKg, expected) => {
  const { goalY } = createGeometry(createRegularReadings([72, 70], TODAY), { goalKg });

  expect(goalY !== null).toBe(expected);
});

test('weight ticks are round in pounds', () => {
  const { weightTicks } = createGeometry(createRegularReadings([73, 70], TODAY), { unit: POUND });

  expect(weightTicks.map((tick) => tick.value)).toEqual([154, 156, 158, 160, 162]);
});

test.each([
  [30, 'dayMonth'],
  [90, 'month'],
  [500, 'shortMonthYear'],
  [3650, 'year'],
])('%d days have date ticks in the style %s', (dayCount, expectedStyle) => {
  const readings = createRegularReadings([70, 70], TODAY, dayCount - 1);

  expect(createGeometry(readings, { period: 'all' }).dateTickStyle).toBe(expectedStyle);
});

test('the line of ten years has at most one vertex for every 2 points of width', () => {
  const readings = createRegularReadings(Array(3650).fill(70), TODAY);

  const { paths, width } = createGeometry(readings, { period: 'all' });

  expect(paths.line.split('C').length).toBeLessThanOrEqual(width / 2);
});

test('findNearestPoint selects the closer side of a gap', () => {
  const { points } = createGeometry(createRegularReadings([72, 70], TODAY, 20));

  expect(findNearestPoint(points, 150).day.weightKg).toBe(72);
});
