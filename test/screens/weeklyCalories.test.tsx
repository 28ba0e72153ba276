import { screen } from '@testing-library/react-native';
import { upsertDiaryEntries } from '../../src/database/diaryRepository';
import { listDates } from '../../src/domain/dates/localDate';
import { seedProfile } from '../createStorageServices';
import { createTestServices } from '../createTestServices';
import { pressButton, pressControl, renderApp } from '../renderApp';
import { createEntry } from '../sampleEntries';

async function renderWeeklyCalories(dates: readonly string[], kcal: number) {
  const services = await seedProfile(createTestServices());
  const entries = dates.map((date) => createEntry({ date, kcal }));
  await upsertDiaryEntries(services.database, entries);
  await renderApp(services);
  await pressControl('tab', 'Progress');
}

test('the weekly average leaves out empty days and states the day count', async () => {
  await renderWeeklyCalories(listDates('2027-01-04', 5), 1650);

  expect(screen.getByLabelText(/^Daily average: 1,650/)).toBeOnTheScreen();
  expect(screen.getByText('Averaged over 5 days')).toBeOnTheScreen();
});

test("an earlier week shows each day against that day's target", async () => {
  await renderWeeklyCalories(['2026-12-29'], 1800);

  await pressButton('Earlier week');

  expect(
    screen.getByRole('img', { name: 'Calories by day: Tue 1,800 of 1,647' }),
  ).toBeOnTheScreen();
});
