import type { Nutrients } from '../nutrition/nutrients';
import type { FoodSnapshot } from './foodSnapshot';

export const QUICK_ADD_KCAL_RANGE = { min: 1, max: 10_000 } as const;

const DEFAULT_NAME = 'Quick add';

export function createQuickAddSnapshot(nutrients: Nutrients, name = ''): FoodSnapshot {
  return { ...nutrients, foodName: name || DEFAULT_NAME, emoji: '⚡', serving: null };
}
