import type { CatalogRecord } from '../food/catalogFood';
import type { Popularity } from './ranking';
import { createSearchName, type SearchName } from './searchName';
import { tokenizeText } from './tokens';

/** Exceeds the number of rows, and therefore every rank. */
const MAX_ROW_COUNT = 20_000;
/** Exceeds the length of every name. */
const BRANDED_PRIORITY_OFFSET = 100;

/** One line of `assets/foods.csv`. */
export interface CatalogCsvRow extends CatalogRecord, Popularity {
  aliases: string;
}

/** A catalog food with everything that ranking needs. */
export interface CatalogCandidate extends CatalogRecord, Popularity {
  names: SearchName[];
}

export interface CatalogEntry {
  candidate: CatalogCandidate;
  /** Unique. Ascending order is staples by rank, then generic foods, then brands, shortest first. */
  sortKey: number;
  nameTokens: string[];
  /** Excludes `nameTokens`. */
  descriptionTokens: string[];
}

export function createCatalogEntry(row: CatalogCsvRow, rowIndex: number): CatalogEntry {
  const { aliases, ...record } = row;
  const names = [row.name, ...aliases.split('|').filter(Boolean)].map(createSearchName);
  const nameTokens = new Set(names.flatMap((name) => name.tokens));
  const descriptionTokens = new Set(
    tokenizeText(row.description).filter((token) => !nameTokens.has(token)),
  );
  const priority =
    row.rank ?? MAX_ROW_COUNT + row.isBranded * BRANDED_PRIORITY_OFFSET + row.name.length;
  return {
    candidate: { ...record, names },
    sortKey: priority * MAX_ROW_COUNT + rowIndex,
    nameTokens: [...nameTokens],
    descriptionTokens: [...descriptionTokens],
  };
}
