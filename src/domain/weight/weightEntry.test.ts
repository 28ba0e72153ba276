import { KILOGRAM, POUND } from '../../../test/sampleWeights';
import { createWeightFieldSchema } from './weightEntry';

test.each([
  ['93,5', 93.5],
  ['20', 20],
  ['350', 350],
])('the weight field reads %j as %d kg', (text, expectedKg) => {
  expect(createWeightFieldSchema(KILOGRAM).parse(text)).toBe(expectedKg);
});

test.each(['', '7e1', '70kg5', '19.9', '350.1'])('the weight field refuses %j', (text) => {
  const { error } = createWeightFieldSchema(KILOGRAM).safeParse(text);

  expect(error?.issues[0]?.message).toBe('Enter a weight between 20 and 350 kg');
});

test('an unchanged weight in pounds keeps the stored kilograms', () => {
  expect(createWeightFieldSchema(POUND, 70).parse('154.3')).toBe(70);
});
