import { activitySchema, calculateActivityKcal, canSaveActivity } from './activity';

test.each([
  ['run', 343],
  ['walk', 122.5],
] as const)('a 30-minute %s at 70 kg burns %d kcal', (type, expectedKcal) => {
  expect(calculateActivityKcal(type, 70, 1800)).toBeCloseTo(expectedKcal);
});

test.each([
  [50, 60, true],
  [49.9, 600, false],
  [500, 59, false],
])('canSaveActivity with %d m in %d s is %s', (distanceM, movingSec, expected) => {
  expect(canSaveActivity({ distanceM, movingSec })).toBe(expected);
});

test.each(['L1 2', 'M1', 'M1 2<script>'])('activitySchema refuses thumbnailPath %s', (path) => {
  expect(activitySchema.shape.thumbnailPath.safeParse(path).success).toBe(false);
});
