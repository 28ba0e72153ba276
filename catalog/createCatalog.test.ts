import { readFileSync } from 'node:fs';

import { createCatalogFood } from '../src/domain/food/catalogFood';
import { foodSchema } from '../src/domain/food/food';
import { CATALOG_PATH, type CatalogRow, serializeCatalog } from './catalogRow';
import { createCatalog, removeDuplicateRows } from './createCatalog';

const rows = createCatalog();
const dishRows = rows.filter((row) => row.id.startsWith('dish-'));

function getRow(id: string): CatalogRow {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Error(`id ${id} is not in the catalog`);
  return row;
}

function getLabels(row: CatalogRow): string[] {
  return createCatalogFood(row).portions.map(({ label }) => label);
}

function findDuplicates(values: string[]): string[] {
  const sortedValues = [...values].sort();
  return sortedValues.filter((value, index) => value === sortedValues[index - 1]);
}

function findIds(predicate: (row: CatalogRow) => boolean, source = rows): string[] {
  return source.filter(predicate).map((row) => row.id);
}

describe('createCatalog', () => {
  test('assets/foods.csv equals the output of npm run build:catalog', () => {
    const committedLines = readFileSync(CATALOG_PATH, 'utf8').split('\n');
    const builtLines = serializeCatalog(rows).split('\n');
    expect(builtLines.find((line, index) => line !== committedLines[index])).toBeUndefined();
    expect(committedLines.length).toBe(builtLines.length);
  });

  test('contains at least 8,000 USDA foods', () => {
    expect(rows.length - dishRows.length).toBeGreaterThanOrEqual(8000);
  });

  test('every row passes foodSchema', () => {
    expect(findIds((row) => !foodSchema.safeParse(createCatalogFood(row)).success)).toEqual([]);
  });

  test('ids are unique', () => {
    expect(findDuplicates(rows.map((row) => row.id))).toEqual([]);
  });

  test('name and description together are unique', () => {
    expect(findDuplicates(rows.map((row) => `${row.name}|${row.description}`))).toEqual([]);
  });

  test('ranked foods have unique names', () => {
    expect(findDuplicates(rows.filter((row) => row.rank !== null).map((row) => row.name))).toEqual(
      [],
    );
  });

  test('no name has a long word in capitals, a parenthesis or a trailing connective', () => {
    expect(
      findIds((row) => /[A-Z]{4}|[()"]| (and|with|in|of|or|from)(,|$)/.test(row.name)),
    ).toEqual([]);
  });

  test('excludes baby foods', () => {
    expect(findIds((row) => /babyfood|infant formula/i.test(row.name))).toEqual([]);
  });

  test('portion labels are lower-case words with at most one qualifier', () => {
    const labelPattern = /^\p{Ll}[\p{Ll} -]*(, (\p{Ll}+|UK|US))?$/u;
    expect(rows.flatMap(getLabels).filter((label) => !labelPattern.test(label))).toEqual([]);
  });

  test('portion labels are unique within a food', () => {
    expect(findIds((row) => findDuplicates(getLabels(row)).length > 0)).toEqual([]);
  });

  test('every dish is described as a typical recipe', () => {
    expect(findIds((row) => !row.description.startsWith('Typical recipe'), dishRows)).toEqual([]);
  });

  test.each([
    ['usda-01129', 'Boiled egg', 155, 'large egg:50'],
    ['usda-01123', 'Egg', 143, 'large egg:50'],
    ['usda-09040', 'Banana', 89, 'medium banana:118'],
    ['usda-05064', 'Chicken breast', 165, 'breast:172'],
    ['usda-09038', 'Avocado', 167, 'avocado:136'],
  ])('%s is %s with %d kcal per 100 g and the default %s', (id, name, kcalPer100, portion) => {
    expect(getRow(id)).toMatchObject({ name, kcalPer100, baseUnit: 'g' });
    expect(getRow(id).portions.split('|')[0]).toBe(portion);
  });

  test('converts whole milk from 61 kcal per 100 g and 244 g per cup to ml', () => {
    expect(getRow('usda-01077')).toMatchObject({ baseUnit: 'ml', kcalPer100: 62.9 });
  });
});

describe('removeDuplicateRows', () => {
  const row = { ...getRow('usda-09040'), rank: null };

  test('removes a row with the same name and nutrient values', () => {
    expect(removeDuplicateRows([row, { ...row, description: 'With salt' }])).toEqual([row]);
  });

  test('keeps a row with the same name and different nutrient values', () => {
    expect(
      removeDuplicateRows([row, { ...row, description: 'Dried', kcalPer100: 346 }]),
    ).toHaveLength(2);
  });
});
