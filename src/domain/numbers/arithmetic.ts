/** Both bounds are inclusive. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Returns `value / total` clamped to [0, 1]. With `total` 0, any positive `value` gives 1. */
export function calculateFraction(value: number, total: number): number {
  if (value <= 0) return 0;
  return total <= 0 ? 1 : Math.min(1, value / total);
}
