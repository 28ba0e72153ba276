import path from 'node:path';

import Papa from 'papaparse';

import type { CatalogRecord } from '../src/domain/food/catalogFood';

export const CATALOG_PATH = path.join(__dirname, '..', 'assets', 'foods.csv');

export interface CatalogPortion {
  label: string;
  /** In the food's `baseUnit`. */
  amount: number;
}

/** One line of `assets/foods.csv`. */
export interface CatalogRow extends CatalogRecord {
  ndbNumber: string;
  aliases: string;
  rank: number | null;
  isBranded: 0 | 1;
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

export function serializeCatalog(rows: CatalogRow[]): string {
  return `${Papa.unparse(rows, { columns: COLUMNS, newline: '\n' })}\n`;
}
