import fc from 'fast-check';
import { KILOGRAM, POUND } from '../../../test/sampleWeights';
import { convertRangeFromMetric, convertToMetric } from '../units/units';
import { calculateBandFraction, calculateBmi, calculateNormalRangeKg, classifyBmi } from './bmi';

test.each([
  [50, 18.4, 'underweight'],
  [50.3, 18.5, 'normal'],
  [68, 25, 'overweight'],
  [69, 25.3, 'overweight'],
  [81.6, 30, 'obese'],
])('%d kg at 165 cm is BMI %d, %s', (weightKg, expectedBmi, expectedCategory) => {
  const bmi = calculateBmi(weightKg, 165);

  expect([bmi, classifyBmi(bmi)]).toEqual([expectedBmi, expectedCategory]);
});

test.each([
  [9, 0],
  [25, 0],
  [27.5, 0.5],
  [80, 1],
])('BMI %d is at %d of its band', (bmi, expectedFraction) => {
  expect(calculateBandFraction(bmi)).toBe(expectedFraction);
});

test('both ends of the displayed normal range are classified as normal', () => {
  const heightArbitrary = fc.integer({ min: 100, max: 250 });
  const property = fc.property(
    heightArbitrary,
    fc.constantFrom(KILOGRAM, POUND),
    (heightCm, unit) => {
      const { min, max } = convertRangeFromMetric(calculateNormalRangeKg(heightCm), unit);
      const categories = [min, max].map((value) =>
        classifyBmi(calculateBmi(convertToMetric(value, unit), heightCm)),
      );
      expect(categories).toEqual(['normal', 'normal']);
    },
  );

  fc.assert(property, { seed: 7 });
});

test('the normal range at 165 cm is 50.3 to 67.9 kg', () => {
  expect(convertRangeFromMetric(calculateNormalRangeKg(165), KILOGRAM)).toEqual({
    min: 50.3,
    max: 67.9,
  });
});
