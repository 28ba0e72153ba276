import pluralize from 'pluralize';
import { isCatalogDish } from '../food/catalogFood';
import type { FoodMatch } from './foodMatch';
import type { PortionOption } from './portionOption';
import { isPortionNoun, isSizeWord } from './portionWords';
import { matchesTerm } from './searchTerm';

/** Measures of loose food. "10 cashews" never means 10 of one of them. */
const BULK_NOUNS = new Set(
  'cup tablespoon teaspoon bowl plate serving handful can pack pot carton'.split(' '),
);
/** Parts of a larger item. "Half a melon" and "half a chicken" never mean half of one of them. */
const PART_NOUNS = new Set(
  'slice piece wedge square cube leaf tablespoon teaspoon cup handful breast thigh wing'.split(' '),
);
/** A higher count is of small pieces ("8 sushi"), or a weight without its unit ("150 rice"). */
const MAX_LARGE_PORTION_COUNT = 4;
const MAX_SMALL_PORTION_GRAMS = 30;
/** Matches the end of "Fish and chips", which does not make the name a plural. */
const ACCOMPANIMENT_PATTERN = / (?:and|with) .*/;

/** Whether the portion is one whole item of the food, such as "large egg" of "Boiled egg". */
function isItemOption({ noun }: PortionOption, { names }: FoodMatch): boolean {
  // An alias such as "turkey slices" does not make a slice the whole food.
  const comparedNames = isPortionNoun(noun) ? names.slice(0, 1) : names;
  return isSizeWord(noun) || comparedNames.some(({ headToken }) => headToken === noun);
}

/** A serving of a dish or an own food is a whole. A serving of a baguette is only a part of it. */
function isWholeOption({ noun }: PortionOption, { food }: FoodMatch): boolean {
  if (noun === 'serving') return food.source === 'user' || isCatalogDish(food);
  return !PART_NOUNS.has(noun);
}

function canCountOption(option: PortionOption, match: FoodMatch, count: number): boolean {
  const { food, terms } = match;
  const isNamedByQuery = terms.some((term) => matchesTerm(option.noun, term));
  if (isNamedByQuery || food.baseUnit === 'ml') return true;
  if (count < 1 && !isWholeOption(option, match)) return false;
  if (BULK_NOUNS.has(option.noun)) {
    const subject = food.name.replace(ACCOMPANIMENT_PATTERN, '');
    return count <= MAX_LARGE_PORTION_COUNT && pluralize.isSingular(subject);
  }
  const itemGrams = option.portion.amount / option.itemsPerPortion;
  return count <= MAX_LARGE_PORTION_COUNT || itemGrams <= MAX_SMALL_PORTION_GRAMS;
}

/**
 * Finds what a plain `count` counts: an item of the food ("2 eggs"), or else its default portion
 * ("2 coffees"), or else its pieces ("8 sushi"). Returns undefined when that would be a guess.
 */
export function findCountedOption(
  options: readonly PortionOption[],
  match: FoodMatch,
  count: number,
): PortionOption | undefined {
  return [
    ...options.filter((option) => isItemOption(option, match)),
    ...options.filter(({ portion }) => portion === match.food.portions[0]),
    ...options.filter(({ noun }) => noun === 'piece'),
  ].find((option) => canCountOption(option, match, count));
}
