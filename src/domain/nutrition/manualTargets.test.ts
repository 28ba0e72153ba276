import {
  calculateBalancingCarbG,
  calculateMacroEnergy,
  calculateMacroSurplusKcal,
  manualTargetsFormSchema,
} from './manualTargets';

const VALID_FIELDS = { kcal: '1800', proteinG: '120', carbG: '195', fatG: '60' };

test('calculateMacroEnergy counts 4, 4 and 9 kcal a gram', () => {
  expect(calculateMacroEnergy({ proteinG: 112, carbG: 176, fatG: 55 })).toEqual({
    totalKcal: 1647,
    kcalByMacro: { proteinG: 448, carbG: 704, fatG: 495 },
  });
});

test.each([
  [1808, 0],
  [1792, 0],
  [1809, 9],
  [1500, -300],
])('calculateMacroSurplusKcal of %d against 1800 is %d', (macroKcal, expectedKcal) => {
  expect(calculateMacroSurplusKcal(macroKcal, 1800)).toBe(expectedKcal);
});

test.each([
  ['kcal', '1200', true],
  ['kcal', '1,800', true],
  ['kcal', '1199', false],
  ['carbG', '0', true],
  ['carbG', '', false],
  ['fatG', '-5', false],
])('manualTargetsFormSchema with %s "%s" succeeds: %s', (field, text, isValid) => {
  const result = manualTargetsFormSchema.safeParse({ ...VALID_FIELDS, [field]: text });

  expect(result.success).toBe(isValid);
});

test('calculateBalancingCarbG returns null instead of a negative amount', () => {
  expect(calculateBalancingCarbG(20, 100)).toBeNull();
});
