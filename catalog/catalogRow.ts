import path from 'node:path';

import Papa from 'papaparse';

import type { CatalogCsvRow } from '../src/domain/search/catalogEntry';
import type { UnitConversion } from './portions/density';

export const CATALOG_PATH = path.join(__dirname, '..', 'assets', 'foods.csv');

export interface CatalogPortion {
  label: string;
  /** In the food's `baseUnit`. */
  amount: number;
}

/** One line of `assets/foods.csv`, with the column that the app does not read. */
export interface CatalogRow extends CatalogCsvRow {
  ndbNumber: string;
}

const COLUMNS: (keyof CatalogRow)[] = [
  'id',
  'ndbNumber',
  'name',
  'description',
  'aliases',
  'emoji',
  'rank',
  'isBranded',
  'kcalPer100',
  'proteinPer100',
  'carbPer100',
  'fatPer100',
  'baseUnit',
  'gramsPerMl',
  'portions',
];

/** Amounts below this keep one decimal; larger amounts are rounded to an integer. */
const DECIMAL_AMOUNT_LIMIT = 20;

export function encodePortions(portions: CatalogPortion[]): string {
  return portions
    .map(({ label, amount }) => {
      const decimalCount = amount < DECIMAL_AMOUNT_LIMIT ? 1 : 0;
      return `${label}:${Number(amount.toFixed(decimalCount))}`;
    })
    .join('|');
}

export function encodeDensity({ baseUnit, gramsPerBaseUnit }: UnitConversion): number | null {
  return baseUnit === 'ml' ? Number(gramsPerBaseUnit.toFixed(3)) : null;
}

export function serializeCatalog(rows: CatalogRow[]): string {
  return `${Papa.unparse(rows, { columns: COLUMNS, newline: '\n' })}\n`;
}
