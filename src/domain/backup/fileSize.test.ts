import { TEST_LOCALE } from '../../../test/testLocale';
import { createNumberFormatter } from '../locale/numberFormatter';
import { formatFileSize } from './fileSize';

test.each([
  [640, '1 KB'],
  [612_300, '613 KB'],
  [4_240_000, '4.2 MB'],
  [1_000_000_000, '1 GB'],
])('formatFileSize formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes, createNumberFormatter(TEST_LOCALE))).toBe(expectedText);
});
