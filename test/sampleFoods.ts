import type { Food, FoodPortion } from '../src/domain/food/food';

export const EGG_PORTION: FoodPortion = {
  id: 'egg-portion',
  label: '1 egg',
  amount: 50,
  isCustom: true,
};

export const BOILED_EGG: Food = {
  id: 'boiled-egg',
  name: 'Boiled egg',
  description: '',
  emoji: '🥚',
  source: 'user',
  remoteId: null,
  lastUsedAt: null,
  baseUnit: 'g',
  kcalPer100: 155,
  proteinPer100: 12.6,
  carbPer100: 1.1,
  fatPer100: 10.6,
  portions: [EGG_PORTION],
};
