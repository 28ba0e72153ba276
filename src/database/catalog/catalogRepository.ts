import { TOKEN_TIERS, type CatalogCandidate } from '../../domain/search/catalogEntry';
import { getSharedPrefix, type SearchTerm } from '../../domain/search/searchTerm';
import type { SqlExecutor, SqlValue } from '../sqlConnection';
import { parseCandidates } from './candidateJson';

export const MAX_CANDIDATE_COUNT = 25;
/** Sorts after every character of a token, so `prefix + LAST_CHARACTER` ends a prefix range. */
const LAST_CHARACTER = '\ue000';

const ALL_TIERS = Object.values(TOKEN_TIERS);
/** The many dishes that list "onion" in their description must not displace foods of that name. */
const SINGLE_TERM_TIERS = ALL_TIERS.filter((tier) => tier !== TOKEN_TIERS.stapleDescription);

/** `clauses` is the constant SQL after `FROM catalogFood`; user input belongs in `parameters`. */
export async function selectCatalogFoods(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<CatalogCandidate[]> {
  // One JSON text reaches JavaScript several times faster than the same data as rows and columns.
  const [row] = await executor.selectRows<{ json: string | null }>(
    `SELECT group_concat(candidateJson) AS json
     FROM (SELECT candidateJson FROM catalogFood ${clauses})`,
    parameters,
  );
  return parseCandidates(row?.json ?? '');
}

/** Returns the substrings of `tokenText` of which a matching food has at least one. */
function listTokenPatterns({ prefix, tokens }: SearchTerm): string[] {
  const otherTokens = tokens.filter((token) => !token.startsWith(prefix));
  return [` ${prefix}`, ...otherTokens.map((token) => ` ${token} `)];
}

/**
 * Scans the token range of the longest term, which has the fewest rows, and checks the other terms
 * on those foods. SQLite stops after the first of `tiers` that completes the result.
 */
function selectCandidatesInTiers(
  executor: SqlExecutor,
  terms: readonly SearchTerm[],
  tiers: readonly number[],
): Promise<CatalogCandidate[]> {
  const rangePrefix = terms
    .map(getSharedPrefix)
    .reduce((longest, prefix) => (prefix.length > longest.length ? prefix : longest));
  const patternGroups = terms
    .map(listTokenPatterns)
    .filter(([prefixPattern]) => prefixPattern !== ` ${rangePrefix}`);
  const filters = patternGroups.map(
    (patterns) => `AND (${patterns.map(() => 'instr(tokenText, ?)').join(' OR ')})`,
  );
  return selectCatalogFoods(
    executor,
    `WHERE sortKey IN (
       SELECT sortKey FROM catalogToken
       ${filters.length > 0 ? 'CROSS JOIN catalogFood USING (sortKey)' : ''}
       WHERE tier IN (${tiers.join()}) AND token BETWEEN ? AND ? ${filters.join(' ')}
       ORDER BY tier, sortKey LIMIT ${MAX_CANDIDATE_COUNT})`,
    [rangePrefix, rangePrefix + LAST_CHARACTER, ...patternGroups.flat()],
  );
}

/** Returns the most everyday foods that contain every one of `terms`, which must not be empty. */
export async function selectCandidates(
  executor: SqlExecutor,
  terms: readonly SearchTerm[],
): Promise<CatalogCandidate[]> {
  const candidates =
    terms.length === 1 ? await selectCandidatesInTiers(executor, terms, SINGLE_TERM_TIERS) : [];
  return candidates.length > 0 ? candidates : selectCandidatesInTiers(executor, terms, ALL_TIERS);
}

/** Returns the foods in the order of `catalogIds`, and omits an id that the catalog lacks. */
export async function selectCatalogFoodsById(
  executor: SqlExecutor,
  catalogIds: readonly string[],
): Promise<CatalogCandidate[]> {
  const foods = await selectCatalogFoods(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(catalogIds),
  ]);
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  return catalogIds.flatMap((id) => foodsById.get(id) ?? []);
}

export async function selectVocabulary(executor: SqlExecutor): Promise<string> {
  const [row] = await executor.selectRows<{ vocabulary: string }>(
    'SELECT vocabulary FROM catalogImport',
  );
  return row?.vocabulary ?? '';
}
