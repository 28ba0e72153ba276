import type { CatalogRecord } from '../food/catalogFood';
import type { Popularity } from './ranking';
import { createSearchName, type SearchName } from './searchName';
import { tokenizeText } from './tokens';

/** Exceeds the number of rows, and therefore every rank. */
const MAX_ROW_COUNT = 20_000;
/** Exceeds the length of every name. */
const BRANDED_PRIORITY_OFFSET = 100;

/** Where a token occurs. The token table is ordered by it, so a search can read staples alone. */
export const TOKEN_TIERS = {
  stapleName: 0,
  stapleDescription: 1,
  otherName: 2,
  otherDescription: 3,
} as const;

/** One line of `assets/foods.csv`. */
export interface CatalogCsvRow extends CatalogRecord, Popularity {
  aliases: string;
  /** Null for a food in grams. */
  gramsPerMl: number | null;
}

/** A catalog food with everything that search needs. */
export interface CatalogCandidate extends Omit<CatalogCsvRow, 'aliases'> {
  names: SearchName[];
}

export interface CatalogEntry {
  candidate: CatalogCandidate;
  /** Unique. Ascending order is staples by rank, then generic foods, then brands, shortest first. */
  sortKey: number;
  tiersByToken: Map<string, number>;
}

export function createCatalogEntry(row: CatalogCsvRow, rowIndex: number): CatalogEntry {
  const { aliases, ...record } = row;
  const names = [row.name, ...aliases.split('|').filter(Boolean)].map(createSearchName);
  const [nameTier, descriptionTier] =
    row.rank === null
      ? [TOKEN_TIERS.otherName, TOKEN_TIERS.otherDescription]
      : [TOKEN_TIERS.stapleName, TOKEN_TIERS.stapleDescription];
  const tiersByToken = new Map<string, number>();
  for (const token of tokenizeText(row.description)) tiersByToken.set(token, descriptionTier);
  for (const token of names.flatMap((name) => name.tokens)) tiersByToken.set(token, nameTier);
  const priority =
    row.rank ?? MAX_ROW_COUNT + row.isBranded * BRANDED_PRIORITY_OFFSET + row.name.length;
  return {
    candidate: { ...record, names },
    sortKey: priority * MAX_ROW_COUNT + rowIndex,
    tiersByToken,
  };
}
