import { splitWords, stemWord } from './tokens';

test.each([
  ['Crème fraîche', ['creme', 'fraiche']],
  ['Äpfel', ['apfel']],
  ["Mum’s O'Brien", ['mums', 'obrien']],
  ['2% milk, semi-skimmed', ['2%', 'milk', 'semi', 'skimmed']],
  ['Борщ', ['борщ']],
  ['寿司', ['寿司']],
  ['" _ * 🥚', []],
])('splitWords splits %s', (text, expectedWords) => {
  expect(splitWords(text)).toEqual(expectedWords);
});

test.each([
  ['egg', 'eggs'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['chilli', 'chillies'],
  ['tomato', 'tomatoes'],
  ['taco', 'tacos'],
  ['peach', 'peaches'],
  ['quiche', 'quiches'],
  ['glass', 'glasses'],
  ['leaf', 'leaves'],
  ['olive', 'olives'],
  ['pie', 'pies'],
])('stemWord gives %s and %s one token', (singular, plural) => {
  expect(stemWord(plural)).toBe(stemWord(singular));
});
