import { TEST_LOCALE } from '../../../test/testLocale';
import { DISPLAY_UNITS } from '../units/units';
import { createNumberFormatter } from './numberFormatter';

const formatter = createNumberFormatter(TEST_LOCALE);
const commaFormatter = createNumberFormatter({
  ...TEST_LOCALE,
  decimalSeparator: ',',
  groupingSeparator: '.',
});

test("formatNumber uses the locale's separators", () => {
  expect(commaFormatter.formatNumber(1234567.84, 1)).toBe('1.234.567,8');
});

test.each([
  [0.26, '+0.3'],
  [-120, '−120.0'],
  [-0.04, '0.0'],
])('formatSignedNumber(%d, 1) returns %s', (value, expectedText) => {
  expect(formatter.formatSignedNumber(value, 1)).toBe(expectedText);
});

test('formatFieldNumber has no grouping separator', () => {
  expect(commaFormatter.formatFieldNumber(1650.5, 2)).toBe('1650,5');
});

test('formatWithUnit converts from the metric value', () => {
  expect(formatter.formatWithUnit(70, DISPLAY_UNITS.imperial.weight)).toBe('154.3 lb');
});
