import { encodePortions } from '../catalogRow';
import { getUsdaFood, readUsdaFoods } from '../sources/usdaFoods';
import { derivePortions } from './derivePortions';

const foods = readUsdaFoods();

describe('derivePortions', () => {
  test.each([
    ['a drink is a glass', '09221', 'Tangerine juice', 'glass:250'],
    ['a soup is a bowl', '06015', 'Chicken soup', 'bowl:311'],
    ['an oil is a tablespoon', '04055', 'Palm oil', 'tablespoon:13.6'],
    ['a whole joint is a standard serving', '10213', 'Pork sirloin joint', 'serving:85'],
    ['small crackers is a serving', '28280', 'Cheez-It crackers', 'serving:30'],
    [
      'a Burger King side is not a burger',
      '21509',
      'Burger King onion rings',
      'medium serving:117',
    ],
  ])('the default of %s', (_title, ndbNumber, name, expectedPortion) => {
    const portions = derivePortions(getUsdaFood(foods, ndbNumber), name);
    expect(encodePortions(portions.slice(0, 1))).toBe(expectedPortion);
  });
});
