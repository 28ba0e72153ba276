import { resolveCsv } from '../../../test/weightCsv';

test.each([
  ['yesterday,80', 'invalidDate'],
  ['2027-01-10,80', 'futureDate'],
  ['2027-01-05,', 'missingWeight'],
  ['2027-01-05,0.0', 'missingWeight'],
  ['2027-01-05,7e1', 'invalidWeight'],
  ['2027-01-05,80 cm', 'invalidWeight'],
  ['2027-01-05,80,3', 'splitWeight'],
  ['2027-01-05,803', 'outOfRange'],
])('the row %j is skipped as %s', async (line, expectedReason) => {
  const { skippedRows } = await resolveCsv(`Date,kg\n\n${line}`);

  expect(skippedRows).toMatchObject([{ reason: expectedReason, row: { rowNumber: 3 } }]);
});

test.each([
  ['177 lbs', 80.286],
  ['12 st 9 lb', 80.286],
  ['12.5st', 79.379],
])('the unit in the cell %j overrides that of the column', async (text, expectedKg) => {
  const { readings } = await resolveCsv(`Date,kg\n2027-01-05,${text}`);

  expect(readings[0]?.weightKg).toBeCloseTo(expectedKg);
});

test.each([
  ['12-hour times', ['2027-01-05 1:00 PM,80', '2027-01-05 12:30 AM,81', '2027-01-05 9:00 AM,82']],
  ['no times, oldest first', ['2027-01-04,82', '2027-01-05,81', '2027-01-05,80']],
  ['no times, newest first', ['2027-01-05,80', '2027-01-05,81', '2027-01-04,82']],
])('the latest reading of a date wins in a file with %s', async (_, lines) => {
  const { readings } = await resolveCsv(['Date,kg', ...lines].join('\n'));

  expect(readings.at(-1)).toEqual({ date: '2027-01-05', weightKg: 80 });
});
