import { createUnitFieldSchema, DISPLAY_UNITS } from './units';

const options = {
  unit: DISPLAY_UNITS.imperial.weight,
  metricRange: { min: 20, max: 350 },
  subject: 'a weight',
};

test('a unit field converts the typed value without rounding', () => {
  expect(createUnitFieldSchema(options).parse('233')).toBeCloseTo(105.68702221, 8);
});

test('a unit field returns storedValue for the text that displays it', () => {
  expect(createUnitFieldSchema({ ...options, storedValue: 70 }).parse('154.3')).toBe(70);
});

test('a unit field states its range in the display unit', () => {
  expect(createUnitFieldSchema(options).safeParse('44').error?.issues[0]?.message).toBe(
    'Enter a weight between 44.1 and 771.6 lb',
  );
});

test('a unit field accepts a storedValue that rounds outside the display range', () => {
  const schema = createUnitFieldSchema({
    unit: DISPLAY_UNITS.imperial.volume,
    metricRange: { min: 500, max: 6000 },
    subject: 'a goal',
    storedValue: 500,
  });
  expect(schema.parse('16.9')).toBe(500);
});
