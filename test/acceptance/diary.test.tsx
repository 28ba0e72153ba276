import { screen } from '@testing-library/react-native';
import { selectDiaryEntries } from '../../src/database/diaryRepository';
import { MEALS } from '../../src/domain/diary/meal';
import { TEST_DATE } from '../createStorageServices';
import { createTestServices } from '../createTestServices';
import { deleteEntryRow, getMealSection, renderDiary } from '../diarySteps';
import { answerQuestions } from '../onboardingSteps';
import { advanceTimers, pressButton, renderApp } from '../renderApp';
import { createEntry, SOUP } from '../sampleEntries';

test('acceptance check 1: onboarding leads to Today with the calorie and protein targets', async () => {
  await renderApp(createTestServices());

  await answerQuestions();
  await pressButton('Start tracking');

  expect(screen.getByLabelText('Target: 1,647 kcal')).toHaveTextContent(/1,647/);
  expect(screen.getByLabelText(/^Protein: /)).toHaveTextContent(/0\/112 g/);
});

test('acceptance check 2: each section of an empty diary says so and has an add action', async () => {
  await renderDiary();

  for (const meal of MEALS) {
    const section = getMealSection(meal);
    expect(section.getByText('Nothing logged yet')).toBeOnTheScreen();
    expect(section.getByRole('button', { name: `Add to ${meal}` })).toBeEnabled();
  }
});

test('acceptance check 4: a planned entry counts only after Mark eaten', async () => {
  await renderDiary([createEntry(), createEntry({ ...SOUP, meal: 'dinner', status: 'planned' })]);
  expect(screen.getByLabelText('Eaten: 155 kcal')).toBeOnTheScreen();

  await pressButton('Mark eaten: Soup');

  expect(screen.getByLabelText('Eaten: 455 kcal')).toBeOnTheScreen();
});

test('acceptance check 5: Undo within 5 s restores a deleted entry with the same values', async () => {
  const entry = createEntry();
  const { database } = await renderDiary([entry]);
  await deleteEntryRow('Boiled egg');
  expect(screen.queryByText('Boiled egg')).toBeNull();

  await advanceTimers(4500);
  await pressButton('Undo');

  expect(screen.getByLabelText('Boiled egg, 2 eggs · 100 g, 155 kcal')).toBeOnTheScreen();
  expect(await selectDiaryEntries(database, TEST_DATE)).toEqual([entry]);
});
