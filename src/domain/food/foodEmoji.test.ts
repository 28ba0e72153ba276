import { suggestFoodEmoji } from './foodEmoji';

test.each([
  ['Boiled eggs', '🥚'],
  ['Banana bread', '🍞'],
  ['Chicken soup with rice', '🍲'],
  ['Eggplant', '🍽️'],
  ['', '🍽️'],
])('suggestFoodEmoji(%j) is %s', (name, expectedEmoji) => {
  expect(suggestFoodEmoji(name)).toBe(expectedEmoji);
});
