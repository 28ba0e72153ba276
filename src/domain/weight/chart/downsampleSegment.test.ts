import { downsampleSegment } from './downsampleSegment';

function downsampleWeights(weightsKg: number[], bucketDayCount: number) {
  const segment = weightsKg.map((weightKg, dayIndex) => ({
    dayIndex,
    weightKg,
    averageKg: 70,
    readingCount: 7,
  }));
  return downsampleSegment(segment, bucketDayCount).map((day) => day.weightKg);
}

test('downsampleSegment keeps the ends and the extremes in date order', () => {
  expect(downsampleWeights([70, 71, 75, 70.5, 65, 69, 70.2], 7)).toEqual([70, 75, 65, 70.2]);
});

test.each([1, 2])('downsampleSegment keeps every day with bucketDayCount %d', (bucketDayCount) => {
  const weightsKg = [70, 71, 72, 72, 71, 70];
  expect(downsampleWeights(weightsKg, bucketDayCount)).toEqual(weightsKg);
});
