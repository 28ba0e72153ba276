import { createTestDatabase } from '../../../test/createTestDatabase';
import { TEST_LOCALE } from '../../../test/testLocale';
import { insertActivities } from '../../database/activityRepository';
import { listDates } from '../../domain/dates/localDate';
import { createActivity, type Activity } from '../../domain/tracking/activity';
import { FIRST_PAGE_END_DATE, readHistoryPage } from './readHistoryPage';

/** One run a day, for the 4 weeks from Monday 4 January 2027. */
async function createHistory(firstWeekday = 1) {
  const database = createTestDatabase();
  const activities = listDates('2027-01-04', 28).map((date): Activity => ({
    ...createActivity(date, 'run', Date.parse(`${date}T08:00`)),
    state: 'saved',
  }));
  await insertActivities(database, activities);
  return { database, locale: { ...TEST_LOCALE, firstWeekday } };
}

test('a page ends with a whole week', async () => {
  const { weeks } = await readHistoryPage(await createHistory(), FIRST_PAGE_END_DATE);

  expect(weeks.at(-1)).toMatchObject({ weekStart: '2027-01-11', activities: { length: 7 } });
});

test('the next page continues with the previous week', async () => {
  const services = await createHistory();
  const { nextEndDate } = await readHistoryPage(services, FIRST_PAGE_END_DATE);

  expect(await readHistoryPage(services, nextEndDate!)).toMatchObject({
    weeks: [{ weekStart: '2027-01-04', activities: { length: 7 } }],
    nextEndDate: null,
  });
});

test("weeks start on the locale's first weekday", async () => {
  const { weeks } = await readHistoryPage(await createHistory(0), FIRST_PAGE_END_DATE);

  expect(weeks[0]).toMatchObject({ weekStart: '2027-01-31', activities: { length: 1 } });
});

test('the history reads no track points', async () => {
  const services = await createHistory();
  await services.database.runScript('DROP TABLE trackPoint');

  expect((await readHistoryPage(services, FIRST_PAGE_END_DATE)).weeks).toHaveLength(3);
});
