import type { CatalogCsvRow } from '../src/domain/search/catalogEntry';

/** An unranked generic food of 100 kcal and 10 g protein per 100 g, unless `fields` differ. */
export function createCatalogRow(name: string, fields: Partial<CatalogCsvRow> = {}): CatalogCsvRow {
  return {
    id: name,
    name,
    description: '',
    aliases: '',
    emoji: '🍽️',
    rank: null,
    isBranded: 0,
    kcalPer100: 100,
    proteinPer100: 10,
    carbPer100: 10,
    fatPer100: 2,
    baseUnit: 'g',
    gramsPerMl: null,
    portions: 'serving:100',
    ...fields,
  };
}

/** Banana and Toast have their real ids, which makes them popular foods for breakfast. */
export const SAMPLE_CATALOG = [
  createCatalogRow('Banana', { id: 'usda-09040', rank: 1, portions: 'banana:120' }),
  createCatalogRow('Egg', { rank: 2, portions: 'large egg:50|small egg:40' }),
  createCatalogRow('Toast', { id: 'usda-18070', rank: 3, portions: 'slice:30' }),
  createCatalogRow('Natural yoghurt', { rank: 4, aliases: 'yogurt', portions: 'pot:150|bowl:300' }),
  createCatalogRow('Fried egg', { rank: 5, kcalPer100: 200, portions: 'large egg:50' }),
  createCatalogRow('Butter', { rank: 6, portions: 'teaspoon:5' }),
  createCatalogRow('Peanut butter', { rank: 7, portions: 'teaspoon:5' }),
  createCatalogRow('Omelette', { rank: 8, description: 'Typical recipe: eggs and butter' }),
];
