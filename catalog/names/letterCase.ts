const PROPER_NOUNS = `
  Alaska Native, Alaskan, Alaska, Alfredo, American, America's, Anjou, Apache, Asian, Atlantic, Australian,
  Bartlett, BBQ, Belgian, BLT, Bosc, Boston, Brazil, Brussels, Cabernet Franc, Cabernet Sauvignon, Caesar, California, Canada,
  Canadian, Chinese, Cornish, Danish, Denver, Dijon, Dungeness, Dutch, English, European, Florida, French,
  Fuji, Gala, German, Golden Delicious, Granny Smith, Greek, Greenland, Hawaiian, Hawaii, Hopi, Hungarian,
  Northern Plains Indians, Indian, Irish, Italian, Japanese, Jerusalem, Klamath, Latino, Manhattan, McChicken, McFlurry,
  McGriddles, McMuffin, McNuggets, Mediterranean, Mexican, Moroccan, Navajo, New England, New York,
  New Zealand, Pacific, Polish, Red Delicious, Russian, Salisbury, Salvadoran, Scotch, Shoshone Bannock, Spanish, Swiss,
  Tahitian, Thai, Thousand Island, TLC, Tuscan, USDA, Vienna, Vietnamese, Wagyu, Little Debbie, Muscle Milk,
  Nasoya, Pop-Tarts, Cheez-It, Special K, EAS, DHA, Oreo,
  Arizona, Oregon, Christmas, Halloween, Jewish, July, Monterey, Virginia, Valencia, GoLean, M&M's, Ritz, Cheshire, Santa Fe
`
  .trim()
  .split(/,\s+/);

const PROPER_NOUNS_BY_LOWER_CASE = new Map(PROPER_NOUNS.map((noun) => [noun.toLowerCase(), noun]));
const PROPER_NOUN_PATTERN = new RegExp(`\\b(${PROPER_NOUNS.join('|')})\\b`, 'gi');
const CAPITALS_WORD_PATTERN = /^(?!(AND|OF|WITH|TO|THE|BY|IN)$)[A-Z][A-Z']*$/;

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower-cases `text`, except that a word in capitals (a trademark) keeps its first letter. */
export function normalizeCase(text: string): string {
  return text.replace(/[A-Za-z][A-Za-z']*/g, (word) =>
    CAPITALS_WORD_PATTERN.test(word)
      ? capitalizeFirstLetter(word.toLowerCase())
      : word.toLowerCase(),
  );
}

export function restoreProperNouns(text: string): string {
  return text.replace(
    PROPER_NOUN_PATTERN,
    (noun) => PROPER_NOUNS_BY_LOWER_CASE.get(noun.toLowerCase()) ?? noun,
  );
}
