import { fireEvent, screen, within } from '@testing-library/react-native';
import { upsertDiaryEntries } from '../src/database/diaryRepository';
import type { DiaryEntry } from '../src/domain/diary/diaryEntry';
import type { Meal } from '../src/domain/diary/meal';
import { seedProfile } from './createStorageServices';
import { createTestServices } from './createTestServices';
import { flushUpdates, pressControl, renderApp } from './renderApp';

/** Launches the app on Today, with the profile of `seedProfile` and `entries` stored. */
export async function renderToday(entries: readonly DiaryEntry[] = []) {
  const services = await seedProfile(createTestServices());
  await upsertDiaryEntries(services.database, entries);
  return renderApp(services);
}

export async function renderDiary(entries: readonly DiaryEntry[] = []) {
  const services = await renderToday(entries);
  await pressControl('tab', 'Diary');
  return services;
}

export function getMealSection(meal: Meal) {
  return within(screen.getByTestId(`meal-section-${meal}`));
}

/** Uses the row's accessibility action, which calls the same handler as the swipe. */
export async function deleteEntryRow(foodName: string) {
  const row = screen.getByRole('button', { name: new RegExp(`^${foodName},`) });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await flushUpdates();
}

/** Returns the food names of the visible rows, in screen order. Each row's label starts with one. */
export function listEntryNames(): string[] {
  return screen
    .queryAllByTestId('diary-entry')
    .map((row) => within(row).getByRole('button', { name: /kcal/ }))
    .map((button) => button.props.accessibilityLabel.split(',')[0]);
}
