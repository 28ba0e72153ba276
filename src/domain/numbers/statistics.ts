import type { NumberRange } from './arithmetic';

/** `values` must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** Returns the smallest and the largest of `values`, which must not be empty. */
export function calculateExtent(values: readonly number[]): NumberRange {
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}
