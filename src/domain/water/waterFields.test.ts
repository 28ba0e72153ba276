import { DISPLAY_UNITS } from '../units/units';
import { createWaterAmountFieldSchema, createWaterGoalFieldSchema } from './waterFields';

const MILLILITER = DISPLAY_UNITS.metric.volume;
const FLUID_OUNCE = DISPLAY_UNITS.imperial.volume;

test.each([
  { text: '10', unit: MILLILITER, expectedMl: 10 },
  { text: '2,000', unit: MILLILITER, expectedMl: 2000 },
  { text: '330,4', unit: MILLILITER, expectedMl: 330 },
  { text: '12', unit: FLUID_OUNCE, expectedMl: 354.88 },
  { text: '67.6', unit: FLUID_OUNCE, expectedMl: 1999.17 },
])('the amount $text $unit.symbol is $expectedMl ml', ({ text, unit, expectedMl }) => {
  expect(createWaterAmountFieldSchema(unit).parse(text)).toBeCloseTo(expectedMl);
});

test.each(['', '9', '2001', '-250', '1e3', '250ml'])('the amount "%s" is refused', (text) => {
  const { error } = createWaterAmountFieldSchema(MILLILITER).safeParse(text);

  expect(error?.issues[0]?.message).toBe('Enter an amount between 10 and 2000 ml');
});

test('an imperial amount error states the range in fl oz', () => {
  const { error } = createWaterAmountFieldSchema(FLUID_OUNCE).safeParse('250');

  expect(error?.issues[0]?.message).toBe('Enter an amount between 0.4 and 67.6 fl oz');
});

test.each(['499', '6001'])('the goal %s ml is refused', (text) => {
  expect(createWaterGoalFieldSchema(MILLILITER, 2450).safeParse(text).success).toBe(false);
});

test('a goal in fl oz becomes whole ml', () => {
  expect(createWaterGoalFieldSchema(FLUID_OUNCE, 2450).parse('64')).toBe(1893);
});

test('an unchanged goal in fl oz keeps the stored ml', () => {
  expect(createWaterGoalFieldSchema(FLUID_OUNCE, 2450).parse('82.8')).toBe(2450);
});
