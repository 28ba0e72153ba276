import { hasValidMacroSum } from '../src/domain/food/food';
import { calculateNutrientDensity } from './nutrientDensity';

describe('calculateNutrientDensity', () => {
  test('scales the nutrients to 100 of the base unit', () => {
    expect(
      calculateNutrientDensity({ kcal: 150, proteinG: 10, carbG: 5, fatG: 2.5 }, 250, 'ml'),
    ).toEqual({
      baseUnit: 'ml',
      kcalPer100: 60,
      proteinPer100: 4,
      carbPer100: 2,
      fatPer100: 1,
    });
  });

  test('limits a 902 kcal fat to 900', () => {
    expect(
      calculateNutrientDensity({ kcal: 902, proteinG: 0, carbG: 0, fatG: 100 }, 100, 'g')
        .kcalPer100,
    ).toBe(900);
  });

  test('limits the macro sum to 100', () => {
    const density = calculateNutrientDensity(
      { kcal: 884, proteinG: 0.11, carbG: 0, fatG: 99.98 },
      100,
      'g',
    );
    expect(hasValidMacroSum(density)).toBe(true);
  });
});
