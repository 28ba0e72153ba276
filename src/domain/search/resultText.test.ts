import { BOILED_EGG } from '../../../test/sampleFoods';
import { needsDescription } from './resultText';

const egg = { food: BOILED_EGG, serving: null };
const otherEgg = { food: { ...BOILED_EGG, id: 'other' }, serving: null };

test('a catalog result needs its description', () => {
  expect(needsDescription(egg, { kind: 'catalog', results: [egg] })).toBe(true);
});

test('a recent food needs no description', () => {
  expect(needsDescription(egg, { kind: 'recent', results: [egg] })).toBe(false);
});

test('recent foods of one name need their descriptions', () => {
  expect(needsDescription(egg, { kind: 'recent', results: [egg, otherEgg] })).toBe(true);
});
