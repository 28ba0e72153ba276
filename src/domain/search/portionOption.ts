import type { Food, FoodPortion } from '../food/food';
import type { Serving } from '../food/serving';
import { parsePortionLabel } from '../food/portionLabel';
import { tokenizePortion } from './portionWords';

const HALF_PREFIX_PATTERN = /^half (?:an? )?/i;

/** A portion of a food, with its label in the form that typed measures are compared with. */
export interface PortionOption {
  portion: FoodPortion;
  /** The words before any qualifier: `cup` for "cup, chopped". */
  words: string[];
  /** The last of `words`. */
  noun: string;
  /** 2 for the label "2 biscuits", and 0.5 for "half chicken". */
  itemsPerPortion: number;
}

function createPortionOption(portion: FoodPortion): PortionOption {
  const { itemsPerPortion, itemLabel } = HALF_PREFIX_PATTERN.test(portion.label)
    ? { itemsPerPortion: 0.5, itemLabel: portion.label.replace(HALF_PREFIX_PATTERN, '') }
    : parsePortionLabel(portion.label);
  const words = tokenizePortion(itemLabel.replace(/[,(].*/, ''));
  return { portion, words, noun: words.at(-1) ?? '', itemsPerPortion };
}

/** Returns the portions of `food` in their order, except that the last used one is first. */
export function listPortionOptions(food: Food, lastServing: Serving | null): PortionOption[] {
  const isLastUsed = (portion: FoodPortion): boolean => portion.id === lastServing?.portion.id;
  return [...food.portions]
    .sort((left, right) => Number(isLastUsed(right)) - Number(isLastUsed(left)))
    .map(createPortionOption);
}

export function createServing(option: PortionOption, itemCount: number): Serving {
  return { portion: option.portion, quantity: itemCount / option.itemsPerPortion };
}
