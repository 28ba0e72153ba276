import pluralize from 'pluralize';
import type { NumberFormatter } from '../locale/numberFormatter';
import type { BaseUnit } from './food';
import { calculateServingAmount, isUnitPortion, UNIT_PORTIONS, type Serving } from './serving';
import type { UnitSystem } from '../units/units';

const FRACTION_GLYPHS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);

/** Matches a label that counts items (`1 egg`, `2 biscuits`), unlike `330 ml can`. */
const COUNTED_LABEL_PATTERN = /^(\d{1,2})\s+(?!(?:g|ml|cl|oz|fl|inch|cm)\b)([^\d\s].*)$/i;
/** Captures the text before the head noun, the head noun, and the qualifier after it. */
const HEAD_NOUN_PATTERN = /^(.*?)([^\s,(]+)((?:\s*[,(]|\s+(?:of|with|without|in)\s).*)?$/i;
const INVARIANT_WORD_PATTERN =
  /^(small|medium|large|jumbo|mini|regular|whole|each|tbsp|tsp|oz|g|ml)$|[^a-z]$/i;

/** Formats a quantity with quarters as fractions: `2`, `½`, `1¼`. */
export function formatQuantity(quantity: number, formatter: NumberFormatter): string {
  const glyph = FRACTION_GLYPHS.get(quantity % 1);
  if (glyph === undefined) return formatter.formatTrimmedNumber(quantity, 2);
  return quantity < 1 ? glyph : `${Math.floor(quantity)}${glyph}`;
}

function inflectLabel(label: string, inflectWord: (word: string) => string): string {
  return label.replace(HEAD_NOUN_PATTERN, (_, prefix: string, noun: string, qualifier = '') =>
    INVARIANT_WORD_PATTERN.test(noun) ? label : `${prefix}${inflectWord(noun)}${qualifier}`,
  );
}

/** Formats a serving as people say it: `2 large eggs`, `1½ bowls`, `137 g`. */
export function formatServing({ portion, quantity }: Serving, formatter: NumberFormatter): string {
  if (isUnitPortion(portion)) {
    return `${formatter.formatTrimmedNumber(quantity, 1)} ${portion.label}`;
  }
  const [, itemsPerPortion = '1', itemLabel = portion.label] =
    COUNTED_LABEL_PATTERN.exec(portion.label) ?? [];
  const itemCount = quantity * Number(itemsPerPortion);
  const countText = formatQuantity(itemCount, formatter);

  if (/^[\d¼½¾]/.test(itemLabel))
    return itemCount === 1 ? itemLabel : `${countText} × ${itemLabel}`;
  if (itemCount > 1) return `${countText} ${inflectLabel(itemLabel, pluralize.plural)}`;
  const isPluralLabel = Number(itemsPerPortion) > 1;
  return `${countText} ${isPluralLabel ? inflectLabel(itemLabel, pluralize.singular) : itemLabel}`;
}

/** Formats the weight or volume of a serving: `300 g`, `8.5 fl oz`. */
export function formatServingAmount(
  serving: Serving,
  baseUnit: BaseUnit,
  unitSystem: UnitSystem,
  formatter: NumberFormatter,
): string {
  const portion = UNIT_PORTIONS[unitSystem][baseUnit];
  const quantity = calculateServingAmount(serving) / portion.amount;
  return formatServing({ portion, quantity }, formatter);
}
