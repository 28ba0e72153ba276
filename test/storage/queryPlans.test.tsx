import { seedHistory } from '../../dev/scenarios/seedHistory';
import type { SqlValue } from '../../src/database/sqlConnection';
import { createTestServices, type TestServices } from '../createTestServices';
import { createTestFoodSource } from '../fakes/FakeFoodSource';
import { fillField, pressButton, pressControl, renderApp } from '../renderApp';
import { SAMPLE_CATALOG } from '../sampleCatalog';

/** Matches a scan of a table that grows with every day of use. */
const DAILY_TABLE_SCAN_PATTERN =
  /^SCAN (diaryEntry|waterLog|weightEntry|dailyTargets|dailySteps|activity|trackPoint)\b/;

/** Records every later statement with its parameters, also inside transactions. */
async function recordStatements({ database }: TestServices) {
  const parametersBySql = new Map<string, readonly SqlValue[] | undefined>();
  const connection = await database.runTransaction(async (transaction) => transaction);
  for (const methodName of ['selectRows', 'runStatement'] as const) {
    const callMethod = connection[methodName];
    jest.spyOn(connection, methodName).mockImplementation((sql, parameters) => {
      parametersBySql.set(sql, parameters);
      return callMethod(sql, parameters);
    });
  }
  return parametersBySql;
}

async function visitDailyScreens() {
  await pressButton('Add food');
  await fillField('Search foods', '2 eggs');
  await pressButton('Add Egg');
  await pressButton('Done');
  await pressControl('radio', /^Thursday/);
  for (const tabName of ['Diary', 'Water', 'Activity', 'Progress']) {
    await pressControl('tab', tabName);
  }
}

/** An unfiltered scan in index order stops at its LIMIT, so its cost is constant. */
function isBoundedScan(sql: string, planSteps: string[]) {
  const isSorted = planSteps.some((step) => step.includes('TEMP B-TREE'));
  return sql.includes('LIMIT') && !sql.includes('WHERE') && !isSorted;
}

test('no query of the tabs or of food logging scans a table of daily records', async () => {
  const services = createTestServices('granted');
  await seedHistory(services, 30);
  const parametersBySql = await recordStatements(services);
  await renderApp({
    ...services,
    foodSource: createTestFoodSource(services.database, SAMPLE_CATALOG),
  });
  await visitDailyScreens();

  const scanningStatements: string[] = [];
  for (const [sql, parameters] of [...parametersBySql]) {
    const plan = await services.database.selectRows<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    const planSteps = plan.map((row) => row.detail);
    const hasScan = planSteps.some((step) => DAILY_TABLE_SCAN_PATTERN.test(step));
    if (hasScan && !isBoundedScan(sql, planSteps)) scanningStatements.push(sql);
  }

  expect(parametersBySql.size).toBeGreaterThan(0);
  expect(scanningStatements).toEqual([]);
});
