import { setTimeZone } from '../../../test/setTimeZone';
import { TEST_LOCALE } from '../../../test/testLocale';
import { createDateFormatter } from './dateFormatter';

const US_LOCALE = { ...TEST_LOCALE, languageTag: 'en-US', uses24HourClock: false };

test.each([
  ['2027-01-08', 'Today, 8 Jan'],
  ['2027-01-07', 'Yesterday, 7 Jan'],
  ['2027-01-05', 'Tue 5 Jan'],
  ['2026-12-05', '5 Dec 2026'],
])('formatDateTitle formats %s as %s', (date, expectedText) => {
  expect(createDateFormatter(TEST_LOCALE).formatDateTitle(date, '2027-01-08')).toBe(expectedText);
});

test('formatDate keeps the date in a time zone behind UTC', () => {
  setTimeZone('America/Los_Angeles');
  expect(createDateFormatter(US_LOCALE).formatDate('2027-01-08', 'dayMonth')).toBe('Jan 8');
});

test.each([
  ['14:05', TEST_LOCALE],
  ['2:05 PM', US_LOCALE],
])("formatTime follows the locale's clock: %s", (expectedText, locale) => {
  expect(createDateFormatter(locale).formatTime(Date.parse('2027-01-08T14:05'))).toBe(expectedText);
});
