import { createCatalogEntry, type CatalogEntry } from '../../domain/search/catalogEntry';
import { insertRows } from '../insertRows';
import type { SqlExecutor } from '../sqlConnection';
import type { SqlDatabase } from '../sqlDatabase';
import { parseCatalogCsv } from './parseCatalogCsv';

/** Increase it when tokenization or `CatalogEntry` changes, so that phones import again. */
const INDEX_FORMAT_VERSION = 1;

export interface CatalogAsset {
  /** Identifies the content of the CSV without reading it. */
  readVersion: () => Promise<string>;
  readText: () => Promise<string>;
}

/** `tokensBySortKey` is one JSON parameter, which binds much faster than one for each value. */
async function insertTokens(
  transaction: SqlExecutor,
  tokensBySortKey: readonly [number, string[]][],
  isName: boolean,
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO catalogToken (token, sortKey, isName)
     SELECT token.value, entry.value ->> 0, ?
     FROM json_each(?) AS entry, json_each(entry.value, '$[1]') AS token`,
    [Number(isName), JSON.stringify(tokensBySortKey)],
  );
}

async function insertEntries(transaction: SqlExecutor, entries: CatalogEntry[]): Promise<void> {
  const foodRows = entries.map(({ sortKey, candidate }) => ({
    sortKey,
    id: candidate.id,
    candidateJson: JSON.stringify(candidate),
  }));
  await insertRows(transaction, 'catalogFood', ['sortKey', 'id', 'candidateJson'], foodRows);
  await insertTokens(
    transaction,
    entries.map((entry) => [entry.sortKey, entry.nameTokens]),
    true,
  );
  await insertTokens(
    transaction,
    entries.map((entry) => [entry.sortKey, entry.descriptionTokens]),
    false,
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
    'SELECT version FROM catalogVersion',
  );
  if (storedRow?.version === version) return;

  const csvText = await asset.readText();
  await catalogDatabase.runTransaction(async (transaction) => {
    await transaction.runScript(
      'DELETE FROM catalogVersion; DELETE FROM catalogToken; DELETE FROM catalogFood;',
    );
    let rowCount = 0;
    await parseCatalogCsv(csvText, async (rows) => {
      const entries = rows.map((row, index) => createCatalogEntry(row, rowCount + index));
      rowCount += rows.length;
      await insertEntries(transaction, entries);
    });
    await transaction.runStatement('INSERT INTO catalogVersion (version) VALUES (?)', [version]);
  });
}
