import pluralize from 'pluralize';

import { PORTION_AMOUNT_RANGE } from '../../src/domain/food/food';
import type { CatalogPortion } from '../catalogRow';
import { getFoodGroup } from '../foodGroups';
import { findRuleValue, type Rule } from '../rules';
import type { UsdaFood } from '../sources/usdaFoods';
import { calculateDensity, selectBaseUnit } from './density';
import { normalizeMeasure } from './normalizeMeasure';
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
    [/^(?!.*\b(prepared|cooked)).*\b(condensed|dry|powder|uncooked|raw)\b|granola|germ/i, []],
    [
      /\bsoups?\b|^cereals|^(rice|pasta|noodles|spaghetti|macaroni)\b.*\b(cooked|prepared)/i,
      ['bowl'],
    ],
  ],
};

/** Sort order of labels, lowest first. An unlisted label names one whole item, such as "bagel". */
const LABEL_PRIORITIES: Rule<number>[] = [
  [/^medium (?!head|melon|slice|leaf)/, 0],
  [/^serving$/, 2],
  [/^cup/, 4],
  [/^tablespoon/, 5],
  [/^teaspoon/, 6],
  [/\b(pack|box|can|jar|head|bunch|joint|bird|chicken|melon|loaf|leaf|sprig|block)$/, 7],
  [/^(extra|large|small|mini|jumbo|thin|thick|medium|\w+ size) /, 3],
];
const WHOLE_ITEM_PRIORITY = 1;
const DEFAULT_PORTION_MAX_AMOUNT = 620;

/** USDA names that start with the plural of a countable food, or with "Egg". */
const COUNTABLE_GROUP_CODES = ['0900', '1100'];
const COUNTABLE_NAME_PATTERN =
  /\b(egg(?=,| *$)|muffin|cookie|biscuit|roll|pretzel|pastry|wafer|sandwich|burrito|taco|salad|sundae|cone|oyster|clam|mussel|prawn|sardine)|burger/i;

function getFoodNoun(food: UsdaFood, name: string): string {
  if (!COUNTABLE_GROUP_CODES.includes(food.groupCode)) {
    return COUNTABLE_NAME_PATTERN.exec(name)?.[0].toLowerCase() ?? 'piece';
  }
  const lastWord = /([a-z-]+)(?:,|$)/.exec(name.toLowerCase())?.[1];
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
  return food.measures
    .flatMap((measure) => normalizeMeasure(measure, foodNoun) ?? [])
    .map(({ label, grams }) => ({ label, amount: grams / gramsPerBaseUnit }))
    .filter(
      ({ amount }) => amount >= PORTION_AMOUNT_RANGE.min && amount <= PORTION_AMOUNT_RANGE.max,
    )
    .sort((first, second) => getPriority(first) - getPriority(second));
}

/**
 * Returns the portions of a food that is not a staple. The default is the first portion that is
 * small enough for one sitting; a food with none gets the standard serving of its group.
 */
export function derivePortions(food: UsdaFood, name: string): CatalogPortion[] {
  const { maxDefaultKcal, servingMeasureId } = getFoodGroup(food.groupCode);
  const portions = [...createVesselPortions(food), ...createUsdaPortions(food, name)];
  const maxAmount = Math.min(
    DEFAULT_PORTION_MAX_AMOUNT,
    (maxDefaultKcal / food.nutrientsPer100Grams.kcal) * 100,
  );
  const defaultPortion =
    portions.find(({ label, amount }) => label === 'serving' || amount <= maxAmount) ??
    createStandardPortion(servingMeasureId, food);

  return [defaultPortion, ...portions].filter(
    (portion, index, all) => all.findIndex(({ label }) => label === portion.label) === index,
  );
}
