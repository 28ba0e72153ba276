import { FOOD_NAME_MAX_LENGTH } from '../food/food';
import {
  parseLeadingAmount,
  parseLeadingQuantity,
  type Amount,
  type Interpretation,
} from './amount';

const MAX_AMOUNT_WORD_COUNT = 4;

/** The text for one food, with or without an amount. */
export interface FoodPhrase extends Interpretation {
  text: string;
  /**
   * Interpretations that take less of `text` as the amount, the longest `foodText` first. One of
   * them applies when its `foodText` is the name of a food, such as "quarter pounder".
   */
  alternatives: Interpretation[];
}

/** Finds the longest amount that ends `text`: "chicken 150g", "eggs x2", "pizza slice". */
function parseTrailingAmount(text: string): Interpretation | null {
  const words = text.replace(/[()]/g, '').split(' ');
  for (
    let index = Math.max(1, words.length - MAX_AMOUNT_WORD_COUNT);
    index < words.length;
    index++
  ) {
    const interpretation = parseLeadingAmount(words.slice(index).join(' ')).at(-1);
    if (interpretation?.foodText === '') {
      const foodText = words.slice(0, index).join(' ');
      return { amount: interpretation.amount, foodText: foodText.replace(/[ ,:-]+$/, '') };
    }
  }
  return null;
}

/** Combines the count in "2 bread slices" with the portion. Null when the two amounts conflict. */
function combineAmounts(leading: Amount | null, trailing: Amount | null): Amount | null {
  if (leading === null || trailing === null) return trailing;
  if (leading.kind === 'unit') return null;
  if (trailing.kind === 'unit') return leading.quantity === 1 ? trailing : null;
  if (trailing.quantity !== 1 && leading.quantity !== 1) return null;
  return {
    kind: 'portion',
    quantity: leading.quantity * trailing.quantity,
    words: [...leading.words, ...trailing.words],
  };
}

/** `text` must have passed through `normalizeQuantities`. */
export function parseFoodPhrase(text: string): FoodPhrase {
  const literal: Interpretation = { amount: null, foodText: text };
  // A single word is the start of a name: "can" of "cantaloupe", "ten" of "tenderloin".
  if (/^[a-z]*$/i.test(text)) return { ...literal, text, alternatives: [] };

  const interpretations = [literal, ...parseLeadingAmount(text)];
  const leading = interpretations.at(-1) ?? literal;
  const trailing = parseTrailingAmount(leading.foodText);
  const amount = trailing && combineAmounts(leading.amount, trailing.amount);
  return trailing && amount
    ? { amount, foodText: trailing.foodText, text, alternatives: interpretations }
    : { ...leading, text, alternatives: interpretations.slice(0, -1) };
}

/** Returns the name for a new food. It keeps a portion word that can belong to it: "Quest bar". */
export function suggestFoodName({ text, amount, foodText }: FoodPhrase): string {
  const hasClearAmount = amount?.kind === 'unit' || / of( |$)/i.test(text);
  const name = hasClearAmount ? foodText : (parseLeadingQuantity(text).at(-1)?.foodText ?? text);
  return name.slice(0, FOOD_NAME_MAX_LENGTH);
}
