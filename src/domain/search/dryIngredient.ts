import type { Interpretation } from './amount';
import { tokenizeText } from './tokens';

/** A larger weight is of the prepared food. */
const MAX_DRY_GRAMS = 100;

/** Keyed by the tokens of a food that is made up with water or milk. */
const DRY_INGREDIENT_NAMES = new Map([
  ['porridge', 'oats'],
  ['oatmeal', 'oats'],
  ['protein shake', 'protein powder'],
  ['hot chocolate', 'hot chocolate powder'],
]);

/** Returns the name of the food that was weighed: "40g porridge" is 40 g of oats. */
export function findDryIngredientName({ amount, foodText }: Interpretation): string | undefined {
  if (amount?.kind !== 'unit') return undefined;
  const { portions, factor } = amount.unit;
  if (portions.g === undefined) return undefined;
  const grams = amount.quantity * factor * portions.g.amount;
  if (grams > MAX_DRY_GRAMS) return undefined;
  return DRY_INGREDIENT_NAMES.get(tokenizeText(foodText).join(' '));
}
