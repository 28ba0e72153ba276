import { createNumberFieldSchema } from './numberField';

const message = 'Out of range';
const schema = createNumberFieldSchema({ range: { min: 20, max: 5000 }, message });

test.each([
  ['93,5', 93.5],
  [' 93.5 ', 93.5],
  ['70.', 70],
  ['1,650', 1650],
  ['1 650', 1650],
  ['1.650,5', 1650.5],
  ['70,250', 70.25],
])('a number field reads %j as %d', (text, expectedValue) => {
  expect(schema.parse(text)).toBe(expectedValue);
});

test.each(['', '7e1', '70kg5', '-70', '0x50', 'Infinity', '70,5,5', '19.9', '5001'])(
  'a number field refuses %j',
  (text) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(message);
  },
);

test('a number field names both values of ambiguous text', () => {
  const amountSchema = createNumberFieldSchema({ range: { min: 1, max: 2000 }, message });
  expect(amountSchema.safeParse('1,500').error?.issues[0]?.message).toContain('1500 or 1.5');
});

describe('an integer field', () => {
  const range = { min: 1, max: 2000 };
  const integerSchema = createNumberFieldSchema({ range, message, isInteger: true });

  test('reads a separator before 3 digits as a thousands separator', () => {
    expect(integerSchema.parse('1,000')).toBe(1000);
  });

  test('refuses a fraction', () => {
    expect(integerSchema.safeParse('1.5').success).toBe(false);
  });
});

test('an empty field yields emptyValue when it is set', () => {
  const range = { min: 0, max: 100 };
  expect(createNumberFieldSchema({ range, message, emptyValue: 0 }).parse(' ')).toBe(0);
});
