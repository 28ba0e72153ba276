import type { SqlExecutor } from '../sqlConnection';

/** A date is the key of about ten diary entries, so a page holds at most a few hundred rows. */
const KEYS_PER_PAGE = 60;

/** Returns the records whose key is from `firstKey` to `lastKey` inclusive. */
export type RangeSelector<Row> = (
  executor: SqlExecutor,
  firstKey: string,
  lastKey: string,
) => Promise<Row[]>;

/** Reads all of `table` in ascending ranges of `keyColumn`, which must be an indexed TEXT column. */
export async function* readKeyPages<Row>(
  executor: SqlExecutor,
  table: string,
  keyColumn: string,
  selectRange: RangeSelector<Row>,
): AsyncIterable<Row[]> {
  let previousKey = '';
  while (true) {
    const rows = await executor.selectRows<{ key: string }>(
      `SELECT DISTINCT ${keyColumn} AS key FROM ${table}
       WHERE ${keyColumn} > ? ORDER BY ${keyColumn} LIMIT ${KEYS_PER_PAGE}`,
      [previousKey],
    );
    const [firstRow] = rows;
    const lastRow = rows.at(-1);
    if (firstRow === undefined || lastRow === undefined) return;
    yield await selectRange(executor, firstRow.key, lastRow.key);
    previousKey = lastRow.key;
  }
}
