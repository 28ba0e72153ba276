import type { BaseUnit } from '../../src/domain/food/food';
import type { Rule } from '../rules';
import type { UsdaFood, UsdaMeasure } from '../sources/usdaFoods';

/** Millilitres per USDA volume unit, most precise first. Whipped and dry-yield cups are excluded. */
const VOLUME_UNITS: Rule<number>[] = [
  [
    /^cups?\b(?!.*(whipped$|dry,? (yields|mix)|in shell|with hulls|fl oz size))|^serving,? \(?(1 cup|8 (fl |fluid )?oz)/,
    236.588,
  ],
  [/^serving,? 1\/2 cup/, 118.294],
  [/^fl oz/, 29.5735],
  [/^(tbsp|tablespoon)/, 14.7868],
  [/^(tsp|teaspoon)/, 4.92892],
  [/^ml/, 1],
  [/^can, 8.4 fl oz/, 248.417],
  [/^serving, 8.3 fl oz/, 245.46],
];

const DRINK_DENSITY_RANGE = { min: 0.9, max: 1.2 } as const;
const BEVERAGE_GROUP_CODE = '1400';
const DRINK_PATTERN =
  /^(milk\b|eggnog|kefir|soymilk|beverage|alcoholic|cream, (fluid|half)|nuts, coconut (water|milk))|^[^,]*\b(juice|nectar|smoothie|drink)\b|, soymilk|\bV8\b|tomato juice(?<!in tomato juice)/i;
const NON_DRINK_PATTERN =
  /^(?!.*(prepared|\bdiluted)).*(powder|milk, dry|dried|dry mix|frozen concentrate|dessert, frozen)/i;

/** Returns g/ml from the first USDA volume measure, or `undefined` when there is none. */
export function calculateDensity(measures: UsdaMeasure[]): number | undefined {
  for (const [pattern, unitMl] of VOLUME_UNITS) {
    const measure = measures.find(({ text }) => pattern.test(text));
    if (measure) return measure.grams / measure.quantity / unitMl;
  }
  return undefined;
}

export interface UnitConversion {
  baseUnit: BaseUnit;
  gramsPerBaseUnit: number;
}

/** Selects ml for a drink whose density is in `DRINK_DENSITY_RANGE`, and g for any other food. */
export function selectBaseUnit({ groupCode, longName, measures }: UsdaFood): UnitConversion {
  const isDrink =
    (groupCode === BEVERAGE_GROUP_CODE || DRINK_PATTERN.test(longName)) &&
    !NON_DRINK_PATTERN.test(longName);
  const density = calculateDensity(measures) ?? 0;
  return isDrink && density >= DRINK_DENSITY_RANGE.min && density <= DRINK_DENSITY_RANGE.max
    ? { baseUnit: 'ml', gramsPerBaseUnit: density }
    : { baseUnit: 'g', gramsPerBaseUnit: 1 };
}
