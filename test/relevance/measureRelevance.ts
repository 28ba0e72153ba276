import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { SearchServices } from '../../src/usecases/search/readFoodSource';
import { searchFoods } from '../../src/usecases/search/searchFoods';

const TOP_RESULT_COUNT = 3;

/** `expectedName` is a pattern for the whole name, before any plural ending or comma. */
interface LabelledQuery {
  query: string;
  expectedName: string;
}

/** Reads a file of model-labelled queries from this directory. */
export function readLabelledQueries(fileName: string): LabelledQuery[] {
  const csvText = readFileSync(path.join(__dirname, fileName), 'utf8');
  return Papa.parse<LabelledQuery>(csvText, { header: true, skipEmptyLines: true }).data;
}

/** Describes each of `labelledQueries` whose expected food is not among the first three results. */
export async function listMisses(
  services: SearchServices,
  labelledQueries: readonly LabelledQuery[],
): Promise<string[]> {
  const misses: string[] = [];
  for (const { query, expectedName } of labelledQueries) {
    const { sections } = await searchFoods(services, query);
    const topNames = sections
      .flatMap((section) => section.results.map(({ food }) => food.name))
      .slice(0, TOP_RESULT_COUNT);
    const namePattern = new RegExp(`^(${expectedName})(e?s)?(,.*)?$`, 'i');
    if (!topNames.some((name) => namePattern.test(name))) {
      misses.push(`${query}: ${topNames.join(' | ')}`);
    }
  }
  return misses;
}
