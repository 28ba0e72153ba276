import { parseFoodPhrase, suggestFoodName } from './foodPhrase';
import { parseFoodQuery } from './foodQuery';

test.each([
  ['2 eggs', 2],
  ['  2   eggs ', 2],
  ['2eggs', 2],
  ['2x eggs', 2],
  ['2×eggs', 2],
  ['eggs x2', 2],
  ['Two eggs', 2],
  ['a couple of eggs', 2],
  ['1,5 eggs', 1.5],
  ['1.5 eggs', 1.5],
  ['1½ eggs', 1.5],
  ['1 1/2 eggs', 1.5],
  ['one and a half eggs', 1.5],
  ['two eggs and a half', 2.5],
  ['.5 eggs', 0.5],
  ['¾ eggs', 0.75],
  ['three quarters of eggs', 0.75],
  ['half a dozen eggs', 6],
  ['1,500 g eggs', 1500],
  ['1.250 kg eggs', 1.25],
  ['1.125 oz eggs', 1.125],
  ['2 x 60g eggs', 120],
  ['eggs (120 g)', 120],
])('parseFoodQuery reads the quantity of "%s"', (text, expectedQuantity) => {
  expect(parseFoodQuery(text).phrases).toMatchObject([
    { foodText: 'eggs', amount: { quantity: expectedQuantity } },
  ]);
});

test.each(['2% milk', '7up', 'v8', 'half and half', 'mac and cheese', 'can', 'ten', 'a'])(
  'parseFoodQuery finds no amount in "%s"',
  (text) => {
    expect(parseFoodQuery(text).phrases).toMatchObject([{ amount: null }]);
  },
);

test.each([
  ['2 eggs, 1 slice toast and a banana', ['2 eggs', '1 slice toast', 'a banana']],
  ['2 eggs,1 toast', ['2 eggs', '1 toast']],
  ['1,5 cups rice + 0,5 l milk', ['1,5 cups rice', '0,5 l milk']],
  ['fish and chips and a coke', ['fish and chips', 'a coke']],
  ['coffee with 2 sugars', ['coffee', '2 sugars']],
  ['an egg and a half cup of rice', ['an egg', 'a half cup of rice']],
  ['chicken 150g, rice 200g', ['chicken 150g', 'rice 200g']],
  ['chicken 150g rice 200g', ['chicken 150g', 'rice 200g']],
  ['150g chicken 200g rice', ['150g chicken', '200g rice']],
  ['2 eggs, 2 rashers, 1 toast', ['2 eggs', '2 rashers', '1 toast']],
  ['chicken, 150g', ['chicken, 150g']],
  ['fruit and nut bar', ['fruit and nut bar']],
  ['two 8 oz steaks', ['two 8 oz steaks']],
  ['1 can 7 up', ['1 can 7 up']],
])('parseFoodQuery splits "%s" only where a new amount follows', (text, expectedTexts) => {
  expect(parseFoodQuery(text).phrases.map((phrase) => phrase.text)).toEqual(expectedTexts);
});

test.each(['2 eggs,', '2 eggs an', '2 eggs and', '2 eggs and a', '2 eggs, 1', '2 eggs, 100g'])(
  'parseFoodQuery ignores the unfinished second food of "%s"',
  (text) => {
    expect(parseFoodQuery(text).phrases).toMatchObject([{ text: '2 eggs' }]);
  },
);

test.each([
  ['350', { kcal: 350, name: '' }],
  ['350 kcal', { kcal: 350, name: '' }],
  ['350cal', { kcal: 350, name: '' }],
  ['1,200 calories', { kcal: 1200, name: '' }],
  ['350 kcal of pizza', { kcal: 350, name: 'pizza' }],
  ['Office cake 350 kcal', { kcal: 350, name: 'Office cake' }],
  ['350 g', null],
  ['2 calzones', null],
  ['2 eggs and 100 kcal', null],
])('parseFoodQuery reads the quick add of "%s"', (text, expectedOffer) => {
  expect(parseFoodQuery(text).quickAdd).toEqual(expectedOffer);
});

test.each([
  ['Nana’s stew', 'Nana’s stew'],
  ['200g Nana’s stew', 'Nana’s stew'],
  ['2 bowls Nana’s stew', 'Nana’s stew'],
  ['bowl of Nana’s stew', 'Nana’s stew'],
  ['Quest bar', 'Quest bar'],
  ['Mini Babybel', 'Mini Babybel'],
  ['Omega 3', 'Omega 3'],
])('suggestFoodName names "%s" as "%s"', (text, expectedName) => {
  expect(suggestFoodName(parseFoodPhrase(text))).toBe(expectedName);
});
