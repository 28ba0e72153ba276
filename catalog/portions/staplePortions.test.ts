import { getUsdaFood, readUsdaFoods } from '../sources/usdaFoods';
import { resolveStaplePortion } from './staplePortions';

const foods = readUsdaFoods();
const rice = getUsdaFood(foods, '20045');
const friedEgg = getUsdaFood(foods, '01128');

describe('resolveStaplePortion', () => {
  test('relabels a USDA weight', () => {
    expect(resolveStaplePortion('large egg:46', friedEgg)).toEqual({
      label: 'large egg',
      amount: 46,
    });
  });

  test('derives a 300 ml bowl from the 158 g cup', () => {
    expect(resolveStaplePortion('bowl', rice).amount).toBeCloseTo(200.3, 1);
  });

  test('rejects a weight that USDA does not give', () => {
    expect(() => resolveStaplePortion('cup:150', rice)).toThrow('matches no USDA weight');
  });

  test('rejects a volume for a food with no density', () => {
    expect(() => resolveStaplePortion('bowl', friedEgg)).toThrow('needs a USDA volume measure');
  });

  test('rejects an unknown standard measure', () => {
    expect(() => resolveStaplePortion('bucket', rice)).toThrow('not in standardMeasures.csv');
  });
});
