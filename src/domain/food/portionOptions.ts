import type { UnitSystem } from '../units/units';
import type { BaseUnit, Portion } from './food';
import { isUnitPortion, UNIT_PORTIONS } from './serving';

/** Includes `label` and `amount`, because an entry can hold an earlier version of a portion. */
export function getPortionKey({ id, label, amount }: Portion): string {
  return `${id}|${label}|${amount}`;
}

/** Imperial also gets the metric unit, which nutrition labels print. */
export function listUnitPortions(baseUnit: BaseUnit, unitSystem: UnitSystem): Portion[] {
  const metricPortion = UNIT_PORTIONS.metric[baseUnit];
  return unitSystem === 'metric'
    ? [metricPortion]
    : [UNIT_PORTIONS.imperial[baseUnit], metricPortion];
}

/** Returns `portions` without duplicates, with the named portions before the unit portions. */
export function listPortionOptions(portions: readonly Portion[]): Portion[] {
  const portionsByKey = new Map(portions.map((portion) => [getPortionKey(portion), portion]));
  const uniquePortions = [...portionsByKey.values()];
  return [
    ...uniquePortions.filter((portion) => !isUnitPortion(portion)),
    ...uniquePortions.filter(isUnitPortion),
  ];
}
