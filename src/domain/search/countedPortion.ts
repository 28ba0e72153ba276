import pluralize from 'pluralize';
import type { FoodMatch } from './foodMatch';
import { isPortionNoun, isSizeWord } from './portionWords';
import type { PortionOption } from './portionOption';

/** Measures of loose food. "10 cashews" never means 10 of one of them. */
const BULK_NOUNS = new Set(
  'cup tablespoon teaspoon bowl plate serving handful can pack pot carton'.split(' '),
);
/** Parts of a larger item. "Half a melon" never means half of one of them. */
const PART_NOUNS = new Set('slice piece wedge square cube leaf tablespoon teaspoon cup'.split(' '));
/** A higher count of a bulk measure is more likely a weight without its unit. */
const MAX_BULK_COUNT = 4;

export function isPieceOption({ noun }: PortionOption): boolean {
  return !BULK_NOUNS.has(noun);
}

/** Whether the portion is one whole item of the food, such as "large egg" of "Boiled egg". */
function isItemOption({ noun, words }: PortionOption, { names }: FoodMatch): boolean {
  if (words.includes('half')) return false;
  // An alias such as "turkey slices" does not make a slice the whole food.
  const comparedNames = isPortionNoun(noun) ? names.slice(0, 1) : names;
  return isSizeWord(noun) || comparedNames.some(({ headToken }) => headToken === noun);
}

function isCountOfDefault(option: PortionOption, { food }: FoodMatch, count: number): boolean {
  if (food.baseUnit === 'ml') return true;
  if (count < 1 && PART_NOUNS.has(option.noun)) return false;
  if (isPieceOption(option)) return true;
  const isPluralFood = pluralize.singular(food.name) !== food.name;
  return count <= MAX_BULK_COUNT && !isPluralFood;
}

/**
 * Finds what a plain `count` counts: an item of the food ("2 eggs"), or else its default portion
 * ("2 coffees"). Returns undefined when that would be a guess.
 */
export function findCountedOption(
  options: readonly PortionOption[],
  match: FoodMatch,
  count: number,
): PortionOption | undefined {
  const itemOption = options.find((option) => isItemOption(option, match));
  if (itemOption !== undefined) return itemOption;
  return options.find(
    (option) => option.portion === match.food.portions[0] && isCountOfDefault(option, match, count),
  );
}
