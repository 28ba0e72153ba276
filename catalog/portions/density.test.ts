import { getUsdaFood, readUsdaFoods } from '../sources/usdaFoods';
import { selectBaseUnit } from './density';

const foods = readUsdaFoods();

describe('selectBaseUnit', () => {
  test.each([
    ['milk', '01077', 'ml'],
    ['a drink made from powder', '14194', 'ml'],
    ['a frozen concentrate', '09214', 'g'],
    ['fruit tinned in juice', '09238', 'g'],
    ['a shake with a density below 0.9', '14347', 'g'],
    ['a drink with no volume measure', '14185', 'g'],
  ])('%s (%s) uses %s', (_title, ndbNumber, expectedUnit) => {
    expect(selectBaseUnit(getUsdaFood(foods, ndbNumber)).baseUnit).toBe(expectedUnit);
  });
});
