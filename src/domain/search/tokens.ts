const IGNORED_MARK_PATTERN = /[\u0300-\u036f'’`]/g;
/** Everything except digits, `%` and the letters of any script. */
const WORD_BOUNDARY_PATTERN = /[^a-z0-9%\u00df-\u1fff\u3040-\ud7ff]+/;
const STOP_WORDS = new Set(['and', 'with', 'of', 'in', 'on', 'the', 'n']);

/** The first matching rule applies. */
const STEM_RULES: readonly (readonly [RegExp, string])[] = [
  // This plural names another food than its singular.
  [/^chocolates$/, '$&'],
  [/(..[^aeiou])(?:ies|ie|is|ys|y)$/, '$1i'],
  [/(..(?:ch|sh|ss|x|o))es?$/, '$1'],
  [/(.[al])ves$/, '$1f'],
  [/(..[^s])s$/, '$1'],
];

/** Returns the lower-case words of `text`, without accents and apostrophes. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARK_PATTERN, '')
    .split(WORD_BOUNDARY_PATTERN)
    .filter((word) => word !== '');
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Maps the singular and the plural of `word` to one token, such as `berri` or `tomato`. */
export function stemWord(word: string): string {
  const rule = STEM_RULES.find(([pattern]) => pattern.test(word));
  return rule === undefined ? word : word.replace(...rule);
}

export function tokenizeText(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(stemWord);
}
