import pluralize from 'pluralize';

import { PORTION_AMOUNT_RANGE } from '../../src/domain/food/food';
import type { CatalogPortion } from '../catalogRow';
import { getFoodGroup } from '../foodGroups';
import { findRuleValue, type Rule } from '../rules';
import type { UsdaFood } from '../sources/usdaFoods';
import { calculateDensity, selectBaseUnit } from './density';
import { createCountedServing, normalizeMeasure } from './normalizeMeasure';
import { createStandardPortion } from './standardMeasures';

/** Standard measure ids by USDA name, for foods in ml and in g. The first match applies. */
const VESSEL_RULES: Record<'ml' | 'g', Rule<string[]>[]> = {
  ml: [
    [/distilled, |liqueur/i, ['single', 'double']],
    [/wine, (table|rose|light|non)/i, ['wine-glass', 'wine-bottle']],
    [/(?<!root )beer|hard cider/i, ['pint', 'beer-bottle']],
    [/^cream|evaporated|(lemon|lime) juice|^nuts, coconut milk|cooking|sour mix/i, ['tablespoon']],
    [/^alcoholic/i, []],
    [/^(?!.*ready.to.drink).*\b(coffee|tea|cocoa)\b/i, ['mug']],
    [/./, ['glass']],
  ],
  g: [
    [/^spices/i, ['teaspoon']],
    [/^(margarine|salad dressing|cream substitute, liquid|sour cream|vinegar)/i, ['tablespoon']],
    [/^ice creams/i, ['ice-cream-scoop']],
    [/^(rennin|flan|puddings?|egg custards).*prepared/i, ['serving-113']],
    [
      /^(?!.*\b(prepared|diluted)).*frozen concentrate|^(sauce|dip|jams|jellies|syrups?|toppings?)\b/i,
      ['tablespoon'],
    ],
    [/^gravy(?!.*(dry|instant))/i, ['serving-55', 'tablespoon']],
    [/^(?!.*\b(prepared|cooked)).*\b(condensed|dry|powder|uncooked|raw)\b|granola|germ/i, []],
    [
      /\bsoups?\b|^cereals|^(rice|pasta|noodles|spaghetti|macaroni)\b.*\b(cooked|prepared)/i,
      ['bowl'],
    ],
  ],
};

/** Standard measure ids by name, for foods that their group's serving does not suit. */
const SERVING_RULES: Rule<string>[] = [
  [/ice cream|frozen yoghurt/i, 'serving-85'],
  [/yoghurt/i, 'yoghurt-pot'],
  [/kefir|^(?!.*\bdry\b).*\bsoup\b/i, 'serving-240'],
];

/** Sort order of labels, lowest first. An unlisted label names one whole item, such as "bagel". */
const LABEL_PRIORITIES: Rule<number>[] = [
  [/^medium (?!head|melon|slice|leaf)/, 0],
  [/^serving$/, 2],
  [/^cup|^half$/, 4],
  [/^tablespoon/, 5],
  [/^teaspoon/, 6],
  [/\b(pack|box|can|jar|head|bunch|joint|melon|loaf|leaf|sprig|block)$/, 7],
  [/^(extra|large|small|mini|jumbo|thin|thick|medium|\w+ size) /, 3],
];
const WHOLE_ITEM_PRIORITY = 1;

const DEFAULT_PORTION_MAX_AMOUNT = 620;
/** A portion below both limits, such as one cracker, is the default only as a last resort. */
const SMALL_PORTION_LIMITS = { amount: 28, kcal: 30 } as const;
/** Outside ready meals, these portions above `BULK_PORTION_MIN_AMOUNT` feed several people. */
const BULK_LABEL_PATTERN = /\b(pack|box|joint|head|bunch)$/;
const BULK_PORTION_MIN_AMOUNT = 200;
const READY_MEAL_GROUP_CODE = '2200';
const SPOON_LABEL_PATTERN = /spoon/;

/** Fruit and vegetables, whose names end in a countable noun. */
const COUNTABLE_GROUP_CODES = ['0900', '1100'];
const COUNTABLE_NAME_PATTERN =
  /\b(egg(?=,| *$)|muffin|cookie|biscuit|roll|pretzel|pastry|wafer|sandwich|burrito|taco(?! bell)|salad|sundae|cone|oyster|clam|mussel|prawn|sardine)|burger(?! king)/i;

function getFoodNoun(food: UsdaFood, name: string): string {
  if (!COUNTABLE_GROUP_CODES.includes(food.groupCode)) {
    return COUNTABLE_NAME_PATTERN.exec(name)?.[0].toLowerCase() ?? 'serving';
  }
  const lastWord = /([a-z-]+)(?:,| with|$)/.exec(name.toLowerCase())?.[1];
  return pluralize.singular(lastWord ?? 'piece');
}

function getPriority({ label }: CatalogPortion): number {
  return findRuleValue(label, LABEL_PRIORITIES) ?? WHOLE_ITEM_PRIORITY;
}

function createVesselPortions(food: UsdaFood): CatalogPortion[] {
  if (calculateDensity(food.measures) === undefined) return [];
  const measureIds =
    findRuleValue(food.longName, VESSEL_RULES[selectBaseUnit(food).baseUnit]) ?? [];
  return measureIds.map((measureId) => createStandardPortion(measureId, food));
}

function createUsdaPortions(food: UsdaFood, name: string): CatalogPortion[] {
  const { gramsPerBaseUnit } = selectBaseUnit(food);
  const foodNoun = getFoodNoun(food, name);
  return [
    ...food.measures.flatMap((measure) => normalizeMeasure(measure, foodNoun) ?? []),
    ...food.measures.flatMap((measure) => createCountedServing(measure, foodNoun) ?? []),
  ]
    .map(({ label, grams }) => ({ label, amount: grams / gramsPerBaseUnit }))
    .sort((first, second) => getPriority(first) - getPriority(second));
}

/** Selects the first portion that suits one sitting, or a standard serving when there is none. */
function selectDefaultPortion(
  portions: CatalogPortion[],
  food: UsdaFood,
  name: string,
): CatalogPortion {
  const { maxDefaultKcal, servingMeasureId } = getFoodGroup(food.groupCode);
  const calculateKcal = (amount: number): number => (amount * food.nutrientsPer100Grams.kcal) / 100;
  const fitsOneSitting = ({ amount }: CatalogPortion): boolean =>
    amount <= DEFAULT_PORTION_MAX_AMOUNT && calculateKcal(amount) <= maxDefaultKcal;
  const isBulk = ({ label, amount }: CatalogPortion): boolean =>
    food.groupCode !== READY_MEAL_GROUP_CODE &&
    BULK_LABEL_PATTERN.test(label) &&
    amount > BULK_PORTION_MIN_AMOUNT;
  const isSmallItem = ({ label, amount }: CatalogPortion): boolean =>
    !SPOON_LABEL_PATTERN.test(label) &&
    amount < SMALL_PORTION_LIMITS.amount &&
    calculateKcal(amount) < SMALL_PORTION_LIMITS.kcal;

  const candidates = portions.filter(
    (portion) => portion.label === 'serving' || (fitsOneSitting(portion) && !isBulk(portion)),
  );
  const candidate = candidates.find((portion) => !isSmallItem(portion)) ?? candidates[0];
  if (candidate) return candidate;

  const serving = createStandardPortion(
    findRuleValue(name, SERVING_RULES) ?? servingMeasureId,
    food,
  );
  return fitsOneSitting(serving) ? serving : createStandardPortion('serving-30', food);
}

/** Returns the portions of a food that is not a staple, with unique labels and the default first. */
export function derivePortions(food: UsdaFood, name: string): CatalogPortion[] {
  const portions = [...createVesselPortions(food), ...createUsdaPortions(food, name)].filter(
    ({ amount }) => amount >= PORTION_AMOUNT_RANGE.min && amount <= PORTION_AMOUNT_RANGE.max,
  );
  return [selectDefaultPortion(portions, food, name), ...portions].filter(
    (portion, index, all) => all.findIndex(({ label }) => label === portion.label) === index,
  );
}
