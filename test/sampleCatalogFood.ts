import { createCatalogFood } from '../src/domain/food/catalogFood';
import type { CatalogCsvRow } from '../src/domain/search/catalogEntry';

export const YOGHURT_RECORD: CatalogCsvRow = {
  id: 'usda-01116',
  name: 'Natural yoghurt',
  description: 'Whole milk',
  aliases: '',
  emoji: '🥣',
  rank: 1,
  isBranded: 0,
  baseUnit: 'g',
  gramsPerMl: null,
  kcalPer100: 61,
  proteinPer100: 3.47,
  carbPer100: 4.66,
  fatPer100: 3.25,
  portions: 'pot:170|bowl:200',
};

export const CATALOG_YOGHURT = createCatalogFood(YOGHURT_RECORD);
