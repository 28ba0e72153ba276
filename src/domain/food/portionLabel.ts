import pluralize from 'pluralize';

/** Matches a label that counts items (`1 egg`, `2 biscuits`, `a bowl`), unlike `330 ml can`. */
const COUNTED_LABEL_PATTERN =
  /^(?:([1-9]\d?)|an?|one)\s+(?!(?:k?g|[mc]?l|oz|fl|lb|inch|cm|x)\b)([^\d\s].*)$/i;
/** Matches a label that cannot follow a number: `330 ml can`, `my bowl`, `half a pizza`. */
const UNCOUNTABLE_LABEL_PATTERN =
  /^(?:[\d¼½¾⅓⅔]|(?:my|our|his|her|the|\S+['’]s|(?:half|quarter) an?)\s)/i;
/** Captures the text before the head noun, the head noun, and the qualifier after it. */
const HEAD_NOUN_PATTERN =
  /^(.*?)([^\s,(]+)((?:\s*[,(]|\s+(?:of|with|without|in|from|for|at)\s).*)?$/i;
/** Matches adjectives, participles, unit symbols, and words that do not end in a Latin letter. */
const INVARIANT_WORD_PATTERN =
  /^(small|medium|large|big|jumbo|mini|regular|whole|full|thin|thick|each|tbsp|tsp|oz|k?g|ml)$|[^e]ed$|[^a-z]$/i;
/** British spellings that `pluralize` lacks. */
const IRREGULAR_PLURALS = new Map([
  ['chilli', 'chillies'],
  ['mango', 'mangoes'],
]);
/** Captures the singular of the plurals that `pluralize` would end in `y`. */
const IRREGULAR_SINGULAR_PATTERN = /^((?:cook|brown|blond|toast|smooth|vegg)ie|chilli)e?s$/i;

interface PortionLabel {
  itemsPerPortion: number;
  /** The label without its leading count. */
  itemLabel: string;
}

export function parsePortionLabel(label: string): PortionLabel {
  const [, countText = '1', itemLabel = label] = COUNTED_LABEL_PATTERN.exec(label) ?? [];
  return { itemsPerPortion: Number(countText), itemLabel };
}

export function isCountableLabel(itemLabel: string): boolean {
  return !UNCOUNTABLE_LABEL_PATTERN.test(itemLabel);
}

function inflectLabel(label: string, inflectWord: (word: string) => string): string {
  return label.replace(HEAD_NOUN_PATTERN, (_, prefix: string, noun: string, qualifier = '') =>
    INVARIANT_WORD_PATTERN.test(noun) ? label : `${prefix}${inflectWord(noun)}${qualifier}`,
  );
}

export function pluralizeLabel(itemLabel: string): string {
  return inflectLabel(itemLabel, (noun) => IRREGULAR_PLURALS.get(noun) ?? pluralize.plural(noun));
}

export function singularizeLabel(itemLabel: string): string {
  return inflectLabel(
    itemLabel,
    (noun) => IRREGULAR_SINGULAR_PATTERN.exec(noun)?.[1] ?? pluralize.singular(noun),
  );
}
