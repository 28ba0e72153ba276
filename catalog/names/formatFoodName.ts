import pluralize from 'pluralize';

import { FOOD_NAME_MAX_LENGTH } from '../../src/domain/food/food';
import { applyRewrites } from '../rules';
import { extractBrand } from './brands';
import { capitalizeFirstLetter, normalizeCase, restoreProperNouns } from './letterCase';
import { classifyQualifier, GENERIC_FOOD_PATTERN, type QualifierRole } from './qualifiers';
import { STRUCTURE_RULES } from './structureRules';
import { PUNCTUATION_RULES, WORDING_RULES } from './wordingRules';

export interface FoodName {
  name: string;
  description: string;
}

/** A name under construction, and the qualifiers that it does not contain yet. */
interface NameDraft {
  name: string;
  qualifiers: string[];
}

/** Optional qualifiers are added only up to this length. */
const PREFERRED_NAME_LENGTH = 48;
const MAX_ADJECTIVE_COUNT = 2;
const MAX_SUFFIX_COUNT = 2;
const NOTE_PATTERN = /\(([^()]*)\)/g;
/** A comma, except inside a list such as "with egg, cheese and bacon". */
const QUALIFIER_SEPARATOR =
  /(?<!\bwith [a-z ]+(?:, [a-z ]+){0,3}), |, (?!(?:[a-z ]+, ){0,3}[a-z ]+ and (?!fat))/;
/** The position before a trailing phrase such as "with lettuce". */
const PHRASE_BOUNDARY = / (?=(?:with|in|on|made|for) )/;

function extractNotes(text: string): { text: string; notes: string[] } {
  return {
    text: applyRewrites(text.replace(NOTE_PATTERN, ' '), PUNCTUATION_RULES),
    notes: [...text.matchAll(NOTE_PATTERN)].map(([, note = '']) => note.trim()),
  };
}

function filterByRole(qualifiers: string[], ...roles: QualifierRole[]): string[] {
  return qualifiers.filter((qualifier) => roles.includes(classifyQualifier(qualifier)));
}

function excludeItems(items: string[], excludedItems: string[]): string[] {
  return items.filter((item) => !excludedItems.includes(item));
}

/** Puts the variety after a trademark ("Cheerios banana nut") or before a generic food. */
function joinVariety(draft: NameDraft): NameDraft {
  const [variety] = filterByRole(draft.qualifiers, 'variety');
  if (!variety) return draft;
  const qualifiers = excludeItems(draft.qualifiers, [variety]);

  const isProductLine =
    /^[A-Z]\S*( [^a-z\s]\S*)*$/.test(draft.name) || classifyQualifier(draft.name) === 'adjective';
  if (isProductLine) return joinVariety({ name: `${draft.name} ${variety}`, qualifiers });
  if (!GENERIC_FOOD_PATTERN.test(draft.name)) return draft;

  const containsFood = variety.toLowerCase().includes(pluralize.singular(draft.name));
  return { name: containsFood ? variety : `${variety} ${draft.name}`, qualifiers };
}

/** Moves the end of an overlong name to the qualifiers, at a phrase boundary if it has one. */
function truncateName(draft: NameDraft, maxLength: number): NameDraft {
  if (draft.name.length <= maxLength) return draft;
  const phraseIndex = draft.name.search(PHRASE_BOUNDARY);
  const splitIndex =
    phraseIndex > 0 && phraseIndex <= maxLength
      ? phraseIndex
      : draft.name.lastIndexOf(' ', maxLength);
  return {
    name: draft.name.slice(0, splitIndex),
    qualifiers: [draft.name.slice(splitIndex + 1), ...draft.qualifiers],
  };
}

/** Adds qualifiers while they fit: the last state, then adjectives, other states and phrases. */
function addQualifiers({ name, qualifiers }: NameDraft, maxLength: number): NameDraft {
  const formatName = (selection: string[]): string => {
    const ordered = qualifiers.filter((qualifier) => selection.includes(qualifier));
    const adjectives = filterByRole(ordered, 'adjective').reverse();
    const food = [...adjectives, name].join(' ');
    const suffixes = [
      ...filterByRole(ordered, 'phrase', 'variety'),
      ...filterByRole(ordered, 'state'),
    ];
    return [food, ...suffixes].join(', ').replace(`${food}, with`, `${food} with`);
  };
  const states = filterByRole(qualifiers, 'state').reverse();
  const suffixes = [...states, ...filterByRole(qualifiers, 'phrase', 'variety')];
  const candidates = new Set([
    ...states.slice(0, 1),
    ...filterByRole(qualifiers, 'adjective').slice(0, MAX_ADJECTIVE_COUNT),
    ...suffixes.slice(0, MAX_SUFFIX_COUNT),
  ]);

  const selection: string[] = [];
  for (const candidate of candidates) {
    const lengthLimit =
      candidate === states[0] ? maxLength : Math.min(maxLength, PREFERRED_NAME_LENGTH);
    if (formatName([...selection, candidate]).length <= lengthLimit) selection.push(candidate);
  }
  return { name: formatName(selection), qualifiers: excludeItems(qualifiers, selection) };
}

function containsPhrase(text: string, phrase: string): boolean {
  return ` ${text.replaceAll(',', '')} `.toLowerCase().includes(` ${phrase.toLowerCase()} `);
}

function formatSentence(text: string): string {
  return capitalizeFirstLetter(restoreProperNouns(applyRewrites(text, PUNCTUATION_RULES)));
}

/** Converts an inverted USDA name to a readable name, and a description with the remaining detail. */
export function formatFoodName(longName: string, nameOverride?: string): FoodName {
  const { brand, product } = extractBrand(longName);
  const reworded = extractNotes(applyRewrites(normalizeCase(product), WORDING_RULES));
  const restructured = extractNotes(applyRewrites(reworded.text, STRUCTURE_RULES));
  const [name = '', ...qualifiers] = new Set(restructured.text.split(QUALIFIER_SEPARATOR));

  const brandPrefix = brand ? `${brand} ` : '';
  const maxLength = FOOD_NAME_MAX_LENGTH - brandPrefix.length;
  const draft = addQualifiers(
    truncateName(joinVariety({ name, qualifiers }), maxLength),
    maxLength,
  );
  const finalName = nameOverride ?? formatSentence(brandPrefix + draft.name);
  const details = [...restructured.notes, ...draft.qualifiers, ...reworded.notes].filter(
    (detail) => !containsPhrase(finalName, detail),
  );
  return {
    name: finalName,
    description: formatSentence([...new Set(details)].join(', ')),
  };
}
