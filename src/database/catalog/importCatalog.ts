import { createCatalogEntry, type CatalogEntry } from '../../domain/search/catalogEntry';
import { insertRows } from '../insertRows';
import type { SqlExecutor } from '../sqlConnection';
import type { SqlDatabase } from '../sqlDatabase';
import { serializeCandidate } from './candidateJson';
import { parseCatalogCsv } from './parseCatalogCsv';

/** Increase it when tokenization or the stored rows change, so that phones import again. */
const INDEX_FORMAT_VERSION = 3;
const FOOD_COLUMNS = ['sortKey', 'id', 'tokenText', 'candidateJson'] as const;

export interface CatalogAsset {
  /** Identifies the content of the CSV without reading it. */
  readVersion: () => Promise<string>;
  readText: () => Promise<string>;
}

async function insertEntries(transaction: SqlExecutor, entries: CatalogEntry[]): Promise<void> {
  const foodRows = entries.map(({ sortKey, candidate, tiersByToken }) => ({
    sortKey,
    id: candidate.id,
    tokenText: ` ${[...tiersByToken.keys()].join(' ')} `,
    candidateJson: serializeCandidate(candidate),
  }));
  await insertRows(transaction, 'catalogFood', FOOD_COLUMNS, foodRows);
  // One JSON parameter binds much faster than three parameters for each token.
  const tokensBySortKey = entries.map(({ sortKey, tiersByToken }) => [
    sortKey,
    Object.fromEntries(tiersByToken),
  ]);
  await transaction.runStatement(
    `INSERT INTO catalogToken (tier, token, sortKey)
     SELECT token.value, token.key, entry.value ->> 0
     FROM json_each(?) AS entry, json_each(entry.value, '$[1]') AS token`,
    [JSON.stringify(tokensBySortKey)],
  );
}

/**
 * Replaces the content of `catalogDatabase` with `asset`, unless it already holds that version.
 * The rows and the version commit together, so an interrupted import starts again.
 */
export async function importCatalog(
  catalogDatabase: SqlDatabase,
  asset: CatalogAsset,
): Promise<void> {
  const version = `${INDEX_FORMAT_VERSION}:${await asset.readVersion()}`;
  const [storedRow] = await catalogDatabase.selectRows<{ version: string }>(
    'SELECT version FROM catalogImport',
  );
  if (storedRow?.version === version) return;

  const csvText = await asset.readText();
  await catalogDatabase.runTransaction(async (transaction) => {
    await transaction.runScript(
      'DELETE FROM catalogImport; DELETE FROM catalogToken; DELETE FROM catalogFood;',
    );
    let rowCount = 0;
    await parseCatalogCsv(csvText, async (rows) => {
      const entries = rows.map((row, index) => createCatalogEntry(row, rowCount + index));
      rowCount += rows.length;
      await insertEntries(transaction, entries);
    });
    await transaction.runStatement(
      `INSERT INTO catalogImport (version, vocabulary)
       SELECT ?, group_concat(token, ' ') FROM (SELECT DISTINCT token FROM catalogToken)`,
      [version],
    );
  });
}
