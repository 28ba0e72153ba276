import type { CatalogCandidate } from '../../domain/search/catalogEntry';
import type { SearchTerm } from '../../domain/search/searchTerm';
import { formatPlaceholders } from '../insertRows';
import type { SqlExecutor, SqlValue } from '../sqlConnection';

export const MAX_NAME_MATCH_COUNT = 40;
const MAX_DESCRIPTION_MATCH_COUNT = 15;
/** Sorts after every character of a token, so `prefix + LAST_CHARACTER` ends a prefix range. */
const LAST_CHARACTER = '\ue000';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** `clauses` is the constant SQL after `FROM catalogFood`; user input belongs in `parameters`. */
export async function selectCatalogFoods(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<CatalogCandidate[]> {
  const rows = await executor.selectRows<{ candidateJson: string }>(
    `SELECT candidateJson FROM catalogFood ${clauses}`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.candidateJson) as CatalogCandidate);
}

function createTermCondition({ prefix, tokens }: SearchTerm): SqlFragment {
  const otherTokens = tokens.filter((token) => !token.startsWith(prefix));
  const alternative =
    otherTokens.length > 0 ? `OR token IN (${formatPlaceholders(otherTokens.length)})` : '';
  return {
    sql: `(token BETWEEN ? AND ? ${alternative})`,
    parameters: [prefix, prefix + LAST_CHARACTER, ...otherTokens],
  };
}

/** Selects the `sortKey` of each food that has, for every term, a token that passes `filter`. */
function createMatchQuery(terms: readonly SearchTerm[], filter: 'isName' | 'TRUE'): SqlFragment {
  // The shortest term has the most rows. It is scanned, and only the others are materialized.
  const conditions = [...terms]
    .sort((left, right) => left.prefix.length - right.prefix.length)
    .map(createTermCondition);
  const [outerQuery, ...subqueries] = conditions.map(
    ({ sql }) => `SELECT sortKey FROM catalogToken WHERE ${sql} AND ${filter}`,
  );
  return {
    sql: [outerQuery, ...subqueries.map((sql) => `sortKey IN (${sql})`)].join(' AND '),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/**
 * Returns the most everyday foods that contain every one of `terms`: those that do so in their
 * names, with `preferredIds` first, and those that need their description.
 */
export function selectCandidates(
  executor: SqlExecutor,
  terms: readonly SearchTerm[],
  preferredIds: readonly string[],
): Promise<CatalogCandidate[]> {
  const nameMatches = createMatchQuery(terms, 'isName');
  const allMatches = createMatchQuery(terms, 'TRUE');
  return selectCatalogFoods(
    executor,
    `WHERE sortKey IN (
       SELECT * FROM (
         ${nameMatches.sql}
         ORDER BY sortKey NOT IN (
           SELECT sortKey FROM json_each(?) CROSS JOIN catalogFood ON catalogFood.id = value
         ), sortKey
         LIMIT ${MAX_NAME_MATCH_COUNT})
       UNION ALL
       SELECT * FROM (${allMatches.sql} ORDER BY sortKey LIMIT ${MAX_DESCRIPTION_MATCH_COUNT}))
     ORDER BY sortKey`,
    [...nameMatches.parameters, JSON.stringify(preferredIds), ...allMatches.parameters],
  );
}

export function selectCatalogFoodsById(
  executor: SqlExecutor,
  catalogIds: readonly string[],
): Promise<CatalogCandidate[]> {
  return selectCatalogFoods(
    executor,
    'JOIN json_each(?) AS request ON catalogFood.id = request.value ORDER BY request.key',
    [JSON.stringify(catalogIds)],
  );
}

export async function selectTokensByPrefix(
  executor: SqlExecutor,
  prefixes: readonly string[],
): Promise<string[]> {
  const rows = await executor.selectRows<{ token: string }>(
    `SELECT DISTINCT token FROM json_each(?)
     CROSS JOIN catalogToken ON token BETWEEN value AND value || ?`,
    [JSON.stringify(prefixes), LAST_CHARACTER],
  );
  return rows.map((row) => row.token);
}
