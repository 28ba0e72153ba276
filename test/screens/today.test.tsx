import { screen } from '@testing-library/react-native';
import { listEntryNames, renderToday } from '../diarySteps';
import { pressButton, pressControl } from '../renderApp';
import { createEntry, SOUP } from '../sampleEntries';

test('an empty day shows "Nothing logged yet" with an add-meal button', async () => {
  await renderToday();

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a meal' })).toBeEnabled();
});

test('the remaining calories exclude planned entries', async () => {
  await renderToday([createEntry(), createEntry({ ...SOUP, status: 'planned' })]);

  expect(screen.getByLabelText('1,492 kcal left')).toBeOnTheScreen();
});

test('a day over its target shows the excess', async () => {
  await renderToday([createEntry({ ...SOUP, kcal: 1767 })]);

  expect(screen.getByLabelText('120 kcal over')).toBeOnTheScreen();
});

test('the week strip states the calories of a day over its target', async () => {
  await renderToday([createEntry({ ...SOUP, kcal: 2044, date: '2027-01-08' })]);

  expect(screen.getByRole('radio', { name: /^Friday/ })).toHaveProp(
    'accessibilityHint',
    '2,044 of 1,647 kcal eaten',
  );
});

test('each macro card compares the eaten grams with its target', async () => {
  await renderToday([createEntry({ ...SOUP, proteinG: 120, carbG: 100, fatG: 60 })]);

  expect(screen.getByLabelText('Protein: 120 of 112 g, Goal met')).toBeOnTheScreen();
  expect(screen.getByLabelText('Carbs: 100 of 176 g, 76 g left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fat: 60 of 55 g, 5 g over')).toBeOnTheScreen();
});

test('the newest entry is listed first', async () => {
  await renderToday([createEntry(), createEntry({ ...SOUP, meal: 'lunch' })]);

  expect(listEntryNames()).toEqual(['Soup', 'Boiled egg']);
});

test('planned entries are grouped under their meals, in meal order', async () => {
  await renderToday([
    createEntry({ ...SOUP, meal: 'dinner', status: 'planned' }),
    createEntry({ meal: 'lunch', status: 'planned' }),
  ]);

  const headings = screen.getAllByRole('heading', { name: /^Planned/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Planned lunch', 'Planned dinner']);
  expect(listEntryNames()).toEqual(['Boiled egg', 'Soup']);
});

test('selecting another day shows its name and its calories', async () => {
  await renderToday([createEntry({ date: '2027-01-08' })]);

  await pressControl('radio', /^Friday/);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByLabelText('1,492 kcal left')).toBeOnTheScreen();
});

test('Back to today selects the current date again', async () => {
  await renderToday();
  await pressControl('radio', /^Monday/);

  await pressButton('Back to today');

  expect(screen.getByRole('radio', { name: /^Saturday/ })).toBeChecked();
});

test('the Diary link opens the Diary tab', async () => {
  await renderToday([createEntry()]);

  await pressButton('Diary');

  expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
});
