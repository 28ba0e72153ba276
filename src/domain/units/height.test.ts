import { formatHeight } from './height';

test.each([
  [182.5, '6 ft 0 in'],
  [165, '5 ft 5 in'],
])('formatHeight shows %d cm as %s in imperial', (heightCm, expectedText) => {
  expect(formatHeight(heightCm, 'imperial')).toBe(expectedText);
});
