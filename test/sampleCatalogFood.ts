import { createCatalogFood, type CatalogRecord } from '../src/domain/food/catalogFood';

export const YOGHURT_RECORD: CatalogRecord = {
  id: 'usda-01116',
  name: 'Natural yoghurt',
  description: 'Whole milk',
  emoji: '🥣',
  baseUnit: 'g',
  kcalPer100: 61,
  proteinPer100: 3.47,
  carbPer100: 4.66,
  fatPer100: 3.25,
  portions: 'pot:170|bowl:200',
};

export const CATALOG_YOGHURT = createCatalogFood(YOGHURT_RECORD);
