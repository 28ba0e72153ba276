import type { Food } from '../../src/domain/food/food';

const OWN_FOOD_DEFAULTS = {
  description: '',
  source: 'user',
  remoteId: null,
  lastUsedAt: null,
  baseUnit: 'g',
} as const;

export const SAMPLE_OWN_FOODS: readonly Food[] = [
  {
    ...OWN_FOOD_DEFAULTS,
    id: 'sample-turkey-chilli',
    name: 'Mum’s turkey chilli',
    emoji: '🌶️',
    kcalPer100: 108,
    proteinPer100: 11,
    carbPer100: 8.5,
    fatPer100: 3.2,
    portions: [{ id: 'sample-turkey-chilli:bowl', label: 'bowl', amount: 350, isCustom: true }],
  },
  {
    ...OWN_FOOD_DEFAULTS,
    id: 'sample-protein-bar',
    name: 'Gym protein bar',
    emoji: '🍫',
    kcalPer100: 362,
    proteinPer100: 36,
    carbPer100: 28,
    fatPer100: 12,
    portions: [{ id: 'sample-protein-bar:bar', label: 'bar', amount: 55, isCustom: true }],
  },
  {
    ...OWN_FOOD_DEFAULTS,
    id: 'sample-bircher',
    name: 'Homemade bircher',
    emoji: '🥣',
    kcalPer100: 121,
    proteinPer100: 7,
    carbPer100: 16,
    fatPer100: 3.2,
    portions: [{ id: 'sample-bircher:jar', label: 'jar', amount: 240, isCustom: true }],
  },
];
