import { tokenizeText } from './tokens';

const CANONICAL_WORDS = new Map(
  Object.entries({
    tbsp: 'tablespoon',
    tbs: 'tablespoon',
    tblsp: 'tablespoon',
    tsp: 'teaspoon',
    tin: 'can',
    tub: 'pot',
    packet: 'pack',
    bag: 'pack',
    portion: 'serving',
    helping: 'serving',
    pc: 'piece',
    pcs: 'piece',
    filet: 'fillet',
    big: 'large',
    lg: 'large',
    med: 'medium',
    regular: 'medium',
    two: '2',
    three: '3',
    six: '6',
  }),
);

/** Returns the tokens of a portion label or a typed measure, with one spelling for each measure. */
export function tokenizePortion(text: string): string[] {
  return tokenizeText(text).map((token) => CANONICAL_WORDS.get(token) ?? token);
}

const SIZE_WORDS = new Set(
  tokenizePortion(
    `my extra small medium large mini tiny jumbo huge giant massive thin thick heaped heaping level
     share sharing family footlong tall grande venti`,
  ),
);
const PORTION_NOUNS = new Set(
  tokenizePortion(
    `cup tablespoon teaspoon spoon spoonful bowl plate glass mug pint can bottle carton jar pot
     pack sachet pouch box serving handful scoop ladle splash dash drizzle dollop pinch knob pat
     shot slice piece wedge square cube stick strip bar block rasher fillet clove floret spear
     stalk sprig leaf head cob ear link loaf`,
  ),
);
/** These are sizes before one word ("whole pizza"), but not before two ("whole wheat pasta"). */
const AMBIGUOUS_SIZE_PATTERN = /^(?:whole|double|single) \S+$/i;
const NAMED_SIZE_PATTERN = /^(?:bite|fun|snack|treat|king|family)[ -]?sized?(?= |$)/i;
const NAME_START_PATTERN = /^(?:whole (?:wheat|grain|meal)|extra (?!large|small|thick|thin))/i;

export function isSizeWord(token: string): boolean {
  return SIZE_WORDS.has(token);
}

export function isPortionNoun(token: string): boolean {
  return PORTION_NOUNS.has(token);
}

/** Returns how many of the first words of `text` name a portion: sizes, then one noun. */
function countPortionWords(text: string): number {
  if (NAME_START_PATTERN.test(text)) return 0;
  if (AMBIGUOUS_SIZE_PATTERN.test(text)) return 1;
  const [namedSize] = NAMED_SIZE_PATTERN.exec(text) ?? [];
  if (namedSize !== undefined) return namedSize.split(' ').length;
  const words = text.toLowerCase().split(' ');
  const tokens = words.map((word) => tokenizePortion(word).join(' '));
  const linkIndex = words.indexOf('of');
  if (linkIndex > 0 && (words[0] === 'my' || isPortionNoun(tokens[linkIndex - 1] ?? ''))) {
    return linkIndex + 1;
  }
  const nounIndex = tokens.findIndex((token) => !isSizeWord(token));
  if (nounIndex < 0) return words.length;
  return isPortionNoun(tokens[nounIndex] ?? '') ? nounIndex + 1 : nounIndex;
}

/** Splits "large bowl of rice" into the words `large`, `bowl` and the text "rice". */
export function splitPortionWords(text: string): { words: string[]; foodText: string } {
  const words = text.split(' ');
  const portionWordCount = countPortionWords(text);
  return {
    words: tokenizePortion(words.slice(0, portionWordCount).join(' ')),
    foodText: words.slice(portionWordCount).join(' '),
  };
}
