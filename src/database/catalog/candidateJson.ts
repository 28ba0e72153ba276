import type { BaseUnit } from '../../domain/food/food';
import type { CatalogCandidate } from '../../domain/search/catalogEntry';

/** Property names would be half of the JSON that each keystroke transfers and parses. */
type CandidateTuple = [
  id: string,
  name: string,
  description: string,
  emoji: string,
  portions: string,
  kcalPer100: number,
  proteinPer100: number,
  carbPer100: number,
  fatPer100: number,
  baseUnit: BaseUnit,
  gramsPerMl: number | null,
  rank: number | null,
  isBranded: 0 | 1,
  names: [tokens: string[], headToken: string][],
];

export function serializeCandidate(food: CatalogCandidate): string {
  const tuple: CandidateTuple = [
    food.id,
    food.name,
    food.description,
    food.emoji,
    food.portions,
    food.kcalPer100,
    food.proteinPer100,
    food.carbPer100,
    food.fatPer100,
    food.baseUnit,
    food.gramsPerMl,
    food.rank,
    food.isBranded,
    food.names.map(({ tokens, headToken }) => [tokens, headToken]),
  ];
  return JSON.stringify(tuple);
}

/** Reads by index, because array destructuring runs an iterator and is slow without a JIT. */
function decodeCandidate(tuple: CandidateTuple): CatalogCandidate {
  return {
    id: tuple[0],
    name: tuple[1],
    description: tuple[2],
    emoji: tuple[3],
    portions: tuple[4],
    kcalPer100: tuple[5],
    proteinPer100: tuple[6],
    carbPer100: tuple[7],
    fatPer100: tuple[8],
    baseUnit: tuple[9],
    gramsPerMl: tuple[10],
    rank: tuple[11],
    isBranded: tuple[12],
    names: tuple[13].map((name) => ({ tokens: name[0], headToken: name[1] })),
  };
}

/** Parses results of `serializeCandidate` that are joined by commas. */
export function parseCandidates(joinedJson: string): CatalogCandidate[] {
  return (JSON.parse(`[${joinedJson}]`) as CandidateTuple[]).map(decodeCandidate);
}
