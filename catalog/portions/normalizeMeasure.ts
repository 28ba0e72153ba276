import { applyRewrites, createAlternation, type Rule } from '../rules';
import type { UsdaMeasure } from '../sources/usdaFoods';

export interface UnitMeasure {
  label: string;
  grams: number;
}

/** Exact amounts, which the app always offers, and yields and whole birds, which nobody serves. */
const EXCLUDED_PATTERN =
  /^(oz|fl oz|lb|g|grams?|ml|milliliter|liter|quart|cubic inch|recipe|raw pr g|pint|chicken|bird|duck|goose|turkey|guinea|pheasant)\b|from 1 lb|amount (of|to)|dry,? yields|^fruit,? yields|cup,? crumbs|with hulls|in shell|fl oz size/;

/** USDA writes a sub's length as its quantity: "6 inch, sub". */
const SUB_LABELS_BY_LENGTH: Record<number, string> = { 6: 'six-inch sub', 12: 'footlong sub' };

const TEXT_REWRITES: Rule[] = [
  [/\(.*/, ''],
  [/\btbsp\b/, 'tablespoon'],
  [/\btsp\b/, 'teaspoon'],
  [/\b(package|pkg)\b/, 'pack'],
  [/\benvelope\b/, 'sachet'],
  [/\b(links?|franks?)\b/, 'sausage'],
  [/\bfloweret/, 'floret'],
  [/\bfilet/, 'fillet'],
  [/\bpattie\b/, 'patty'],
  [/\bbscuit/, 'biscuit'],
  [/\b(donut|donettes)/, 'doughnut'],
  [/\bcorndog/, 'corn dog'],
  [/\bjigger/, 'shot'],
  [/\bpita/, 'pitta'],
  [/^entr[eé]e/, 'meal'],
  [/^roast\b/, 'joint'],
  [/^ear\b/, 'cob'],
  [/^(portion|individual,? *$)/, 'serving'],
  [/(large|small) (curd|chips|pieces)/, ''],
  [/^serving.*fun size.*/, 'small serving'],
  [/^beets?\b/, 'beetroot'],
  [/miniature/, 'mini'],
  [/^(lea|hal)ves/, '$1f'],
  [/^berries/, 'berry'],
];

const SIZE_PATTERN =
  /\b(extra large|extra small|large|medium|small|mini|jumbo|thin|thick|fun size|king size|snack size)\b/;

const UNIT_NOUNS = createAlternation(`
  cup, tablespoon, teaspoon, serving, piece, slice, steak, pack, packet, sachet, can, joint, fillet,
  cookie, bar, chop, cracker, container, patty, drumstick, thigh, pizza, sandwich, breast, pastry,
  sausage, wing, egg roll, roll, cake, pie crust, pie, leg, pouch, muffin, biscuit, bottle,
  bag, leaf, strip, back, potato, cob, waffle, half, box, rib, order, pepper,
  burger, crust, chip, pancake, head, frankfurter, scoop, bagel, root, meal, rack, block, stick,
  burrito, neck, skin, pod, cube, stalk, doughnut, medallion, bean, pitta, tortilla, liver, shoot,
  shot, croissant, twist, matzo, cone, heart, egg, pad, bunch, spear, bowl, loaf, sundae, shell,
  enchilada, pat, bulb, floret, sprout, sprig, glass, cocktail, nugget, eclair, brownie, sheet,
  wafer, cutlet, shank, taco, breadstick, wrap, corn dog, crisp, flower, ring, berry,
  carton, melon, meatball, tube, cupcake, bun, square, jar, pretzel, rusk, tablet, wrapper, tart,
  gizzard, hotcake, nut, kernel, quesadilla, tamale, puff, wedge, ball, mushroom, artichoke, prune,
  tomato, onion, cherry, gherkin, crab, lobster, olive, date, fish, pocket, stem,
  ladyfinger, saltine, crayfish
`);
const UNIT_PATTERN = new RegExp(`\\b(${UNIT_NOUNS})(?:e?s)?\\b`);

const SMALL_ITEM_MAX_GRAMS = 25;
const COUNTED_SERVING_GRAMS = { min: 14, max: 120 } as const;

/** Units that mean one whole food. */
const WHOLE_FOOD_PATTERN = /^(fruit|item|each|unit)\b/;
const SPOON_OR_CUP_PATTERN = /^(cup|tablespoon|teaspoon)$/;
const QUALIFIER_PATTERN =
  /\b(chopped|sliced|diced|shredded|grated|mashed|crumbled|crushed|melted|whipped|ground|pureed|cubed|halved|whole)\b/;
const QUALIFIER_REWRITES: Rule[] = [
  [/slices/, 'sliced'],
  [/cubes/, 'cubed'],
  [/halves/, 'halved'],
];

/** Returns the whole of a measure that counts several items, such as "27 crackers", as a serving. */
export function createCountedServing(
  measure: UsdaMeasure,
  foodNoun: string,
): UnitMeasure | undefined {
  const unit = normalizeMeasure(measure, foodNoun);
  const isSeveralSmallItems = unit && unit.grams < SMALL_ITEM_MAX_GRAMS && measure.quantity > 2;
  const isServingWeight =
    measure.grams >= COUNTED_SERVING_GRAMS.min && measure.grams <= COUNTED_SERVING_GRAMS.max;
  return isSeveralSmallItems && isServingWeight
    ? { label: 'serving', grams: measure.grams }
    : undefined;
}

function findUnitNoun(text: string, foodNoun: string): string | undefined {
  if (WHOLE_FOOD_PATTERN.test(text) && !text.startsWith('each, ')) return foodNoun;
  const unit = UNIT_PATTERN.exec(text)?.[1];
  if (unit) return unit;
  return SIZE_PATTERN.test(text) || text.startsWith(foodNoun) ? foodNoun : undefined;
}

/**
 * Converts a USDA measure to the label and weight of exactly one unit, or to `undefined` when it is
 * not a household portion. `foodNoun` completes a measure with no noun: "large" becomes "large egg".
 */
export function normalizeMeasure(measure: UsdaMeasure, foodNoun: string): UnitMeasure | undefined {
  if (EXCLUDED_PATTERN.test(measure.text)) return undefined;

  const subLabel = measure.text.startsWith('inch') && SUB_LABELS_BY_LENGTH[measure.quantity];
  if (subLabel) return { label: subLabel, grams: measure.grams };

  const text = applyRewrites(measure.text, TEXT_REWRITES);
  const noun = findUnitNoun(text, foodNoun);
  if (!noun) return undefined;

  const grams = measure.grams / measure.quantity;
  if (SPOON_OR_CUP_PATTERN.test(noun)) {
    const qualifier = QUALIFIER_PATTERN.exec(applyRewrites(text, QUALIFIER_REWRITES))?.[0];
    return { label: qualifier ? `${noun}, ${qualifier}` : noun, grams };
  }
  const size = SIZE_PATTERN.exec(text)?.[0];
  return { label: size ? `${size} ${noun}` : noun, grams };
}
