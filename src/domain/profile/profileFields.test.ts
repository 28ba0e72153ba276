import { createBirthYearFieldSchema, createHeightFormSchema } from './profileFields';

function parseImperialHeight(feet: string, inches: string, storedCm?: number) {
  const schema = createHeightFormSchema('imperial', storedCm);
  return schema.safeParse({ centimeters: '', feet, inches }).data?.heightCm;
}

test.each([
  ['1916', false],
  ['1917', true],
  ['2009', true],
  ['2010', false],
  ['90', false],
])('birth year %s is valid in 2027: %s', (text, expectedValidity) => {
  expect(createBirthYearFieldSchema('2027-01-09').safeParse(text).success).toBe(expectedValidity);
});

test.each([
  ['5', '10', 177.8],
  ['6', '', 182.88],
  ['5', '4,5', 163.83],
])('%j ft %j in is %d cm', (feet, inches, expectedCm) => {
  expect(parseImperialHeight(feet, inches)).toBeCloseTo(expectedCm);
});

test.each([
  ['', '10'],
  ['5.10', ''],
  ['9', '0'],
  ['5', 'x'],
  ['5', '16'],
])('%j ft %j in is refused', (feet, inches) => {
  expect(parseImperialHeight(feet, inches)).toBeUndefined();
});

test('an unchanged imperial height returns storedCm', () => {
  expect(parseImperialHeight('6', '0', 182.5)).toBe(182.5);
});
