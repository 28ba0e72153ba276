import type { NumberFormatter } from '../locale/numberFormatter';
import type { UnitSystem } from '../units/units';
import type { BaseUnit, Portion } from './food';
import {
  isCountableLabel,
  parsePortionLabel,
  pluralizeLabel,
  singularizeLabel,
} from './portionLabel';
import {
  calculateDisplayAmount,
  isBaseUnitPortion,
  isUnitPortion,
  UNIT_PORTIONS,
  type Serving,
} from './serving';

const FRACTION_GLYPHS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);

const UNIT_TITLES = new Map([
  [UNIT_PORTIONS.metric.g.id, 'Grams'],
  [UNIT_PORTIONS.metric.ml.id, 'Millilitres'],
  [UNIT_PORTIONS.imperial.g.id, 'Ounces'],
  [UNIT_PORTIONS.imperial.ml.id, 'Fluid ounces'],
]);

/** Formats a quantity with quarters as fractions: `2`, `½`, `1¼`. */
export function formatQuantity(quantity: number, formatter: NumberFormatter): string {
  const glyph = FRACTION_GLYPHS.get(quantity % 1);
  if (glyph === undefined) return formatter.formatTrimmedNumber(quantity, 2);
  return quantity < 1 ? glyph : `${Math.floor(quantity)}${glyph}`;
}

/** Formats a portion without a quantity: `Large egg`, `Grams`. */
export function formatPortionTitle({ id, label }: Portion): string {
  return UNIT_TITLES.get(id) ?? label.charAt(0).toUpperCase() + label.slice(1);
}

/** Formats a serving as people say it: `2 large eggs`, `1½ bowls`, `137 g`, `2 × my bowl`. */
export function formatServing({ portion, quantity }: Serving, formatter: NumberFormatter): string {
  if (isUnitPortion(portion)) {
    const decimalCount = isBaseUnitPortion(portion) ? 1 : 2;
    return `${formatter.formatTrimmedNumber(quantity, decimalCount)} ${portion.label}`;
  }
  const { itemsPerPortion, itemLabel } = parsePortionLabel(portion.label);
  const itemCount = quantity * itemsPerPortion;
  const countText = formatQuantity(itemCount, formatter);

  if (!isCountableLabel(itemLabel)) return `${countText} × ${itemLabel}`;
  if (itemCount > 1) return `${countText} ${pluralizeLabel(itemLabel)}`;
  return `${countText} ${itemsPerPortion > 1 ? singularizeLabel(itemLabel) : itemLabel}`;
}

/** Formats the weight or volume of a serving: `300 g`, `8.5 fl oz`, `0.04 oz`. */
export function formatServingAmount(
  serving: Serving,
  baseUnit: BaseUnit,
  unitSystem: UnitSystem,
  formatter: NumberFormatter,
): string {
  const portion = UNIT_PORTIONS[unitSystem][baseUnit];
  return formatServing({ portion, quantity: calculateDisplayAmount(serving, portion) }, formatter);
}
