import { scaleLinear } from 'd3-scale';
import { isInRange, type NumberRange } from '../../numbers/arithmetic';
import { calculateExtent } from '../../numbers/statistics';
import { convertToMetric, type DisplayUnit } from '../../units/units';

/** Without a minimum, a difference of 0.1 kg would fill the chart. */
const MIN_SPAN_KG = 1.5;
/** The goal is included while the data keeps at least this share of the axis. */
const MIN_DATA_SHARE = 0.5;
const TARGET_TICK_COUNT = 4;

export interface WeightAxis {
  rangeKg: NumberRange;
  /** Round values in the display unit, ascending. */
  tickValues: number[];
  isGoalInRange: boolean;
}

/** Widens `rangeKg` about its center to the minimum span. */
export function expandToMinSpan(rangeKg: NumberRange): NumberRange {
  const paddingKg = Math.max(0, MIN_SPAN_KG - (rangeKg.max - rangeKg.min)) / 2;
  return { min: rangeKg.min - paddingKg, max: rangeKg.max + paddingKg };
}

function includeNearbyGoal(rangeKg: NumberRange, goalKg: number): NumberRange {
  const rangeWithGoal = calculateExtent([rangeKg.min, rangeKg.max, goalKg]);
  const dataShare = (rangeKg.max - rangeKg.min) / (rangeWithGoal.max - rangeWithGoal.min);
  return dataShare >= MIN_DATA_SHARE ? rangeWithGoal : rangeKg;
}

/** `valuesKg` must not be empty. */
export function createWeightAxis(
  valuesKg: readonly number[],
  goalKg: number,
  unit: DisplayUnit,
): WeightAxis {
  const { min, max } = includeNearbyGoal(expandToMinSpan(calculateExtent(valuesKg)), goalKg);
  const scale = scaleLinear()
    .domain([min / unit.metricValue, max / unit.metricValue])
    .nice(TARGET_TICK_COUNT);
  const rangeKg = calculateExtent(scale.domain().map((value) => convertToMetric(value, unit)));
  return {
    rangeKg,
    tickValues: scale.ticks(TARGET_TICK_COUNT),
    isGoalInRange: isInRange(goalKg, rangeKg),
  };
}
