import { sumNutrients } from './nutrients';

test('sumNutrients adds the rounded kcal of each item', () => {
  const item = { kcal: 77.5, proteinG: 0, carbG: 0, fatG: 0 };
  expect(sumNutrients([item, item]).kcal).toBe(156);
});
