import { findMismatchedMacroKcal } from './nutrientFields';

test.each([
  ['values that agree', ['155', '12.6', '1.1', '10.6'], null],
  ['no macros', ['155', '', '', ''], null],
  ['a shortfall with an unknown macro', ['400', '10', '20', ''], null],
  ['a small absolute difference', ['15', '1', '6', '0'], null],
  ['empty kcal', ['', '50', '10', '10'], null],
  ['kilojoules typed as kcal', ['650', '12', '1', '10'], 142],
  ['an excess with an unknown macro', ['50', '', '', '20'], 180],
])('findMismatchedMacroKcal with %s', (_, [kcal, proteinG, carbG, fatG], expectedKcal) => {
  expect(findMismatchedMacroKcal({ kcal, proteinG, carbG, fatG })).toBe(expectedKcal);
});
