import { createSearchTerms } from './searchTerm';
import { correctTerm } from './spelling';

const VOCABULARY = ' chicken bread red breakfast egg beef beet 7up ';

test.each([
  ['a missing letter', 'chiken', ['chicken']],
  ['an extra letter', 'chickken', ['chicken']],
  ['a wrong letter', 'chickan', ['chicken']],
  ['a wrong first letter', 'vhicken', ['chicken']],
  ['swapped letters', 'chikcen', ['chicken']],
  ['an error in an incomplete word', 'chike', ['chicken']],
  ['several neighbors', 'bred', ['bread']],
  ['a known word', 'beet', ['beet']],
  ['two errors', 'chikan', ['chikan']],
  ['a short word', 'egh', ['egh']],
])('correctTerm handles %s', (_, word, expectedTokens) => {
  const [term] = createSearchTerms(word);

  expect(correctTerm(term!, VOCABULARY).tokens).toEqual(expectedTokens);
});
