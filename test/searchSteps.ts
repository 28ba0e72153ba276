import { screen, within } from '@testing-library/react-native';
import { selectDiaryEntries } from '../src/database/diaryRepository';
import { seedProfile, TEST_DATE } from './createStorageServices';
import { createTestServices, type TestServices } from './createTestServices';
import { createTestFoodSource } from './fakes/FakeFoodSource';
import { fillField, pressButton, renderApp } from './renderApp';
import { SAMPLE_CATALOG } from './sampleCatalog';

/** An onboarded user whose food source holds `SAMPLE_CATALOG`. */
export async function createSearchServices(): Promise<TestServices> {
  const services = await seedProfile(createTestServices());
  return { ...services, foodSource: createTestFoodSource(services.database, SAMPLE_CATALOG) };
}

/** Opens Food Search from Today, for breakfast. */
export async function renderFoodSearch(services?: TestServices) {
  const appServices = await renderApp(services ?? (await createSearchServices()));
  await pressButton('Add food');
  return appServices;
}

export function typeQuery(text: string) {
  return fillField('Search foods', text);
}

export function listResultLabels(): string[] {
  return screen
    .queryAllByTestId('food-result')
    .map((row) => within(row).getAllByRole('button')[0]!.props.accessibilityLabel);
}

/** Returns the stored entries of `date` as `breakfast: Egg, 100 kcal`. */
export async function listLoggedFoods({ database }: TestServices, date = TEST_DATE) {
  const entries = await selectDiaryEntries(database, date);
  return entries.map(({ meal, foodName, kcal }) => `${meal}: ${foodName}, ${kcal} kcal`);
}
