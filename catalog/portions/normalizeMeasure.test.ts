import { parseMeasure } from '../sources/usdaFoods';
import { normalizeMeasure } from './normalizeMeasure';

describe('normalizeMeasure', () => {
  test.each([
    ['.5 fillet', 'fillet', 120],
    ['2 tbsp', 'tablespoon', 30],
    ['3 cookies', 'cookie', 20],
    ['5 leaves', 'leaf', 12],
    ['1 medium, (7" to 7-7/8" long)', 'medium banana', 60],
    ['1 cup, slices', 'cup, sliced', 60],
    ['1 NLEA serving', 'serving', 60],
    ['6 inch, sub', 'six-inch sub', 60],
  ])('converts 60 g of "%s" to "%s" of %d g', (measure, label, grams) => {
    expect(normalizeMeasure(parseMeasure(measure, 60), 'banana')).toEqual({ label, grams });
  });

  test.each(['3 oz', '1 fl oz', '1 lb', '1 cubic inch', '1 unit, (yield from 1 lb raw meat)'])(
    'omits "%s"',
    (measure) => {
      expect(normalizeMeasure(parseMeasure(measure, 60), 'banana')).toBeUndefined();
    },
  );
});
