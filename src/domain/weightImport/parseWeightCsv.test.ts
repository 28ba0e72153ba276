import { createReadings, createRegularReadings } from '../../../test/sampleWeights';
import { resolveCsv } from '../../../test/weightCsv';
import { KG_PER_POUND } from '../units/units';
import { parseWeightCsv } from './parseWeightCsv';

const PLAIN_CSV = 'Date,Weight (kg)\n2026-11-03,102.3\n2026-11-04,101.9\n';

test.each([
  ['a spreadsheet', 'My weight\n\nDate;Weight\n5.1.2027;80,3\n;\n', { unit: 'kg' }],
  [
    'Libra',
    '#Version: 6\n#Units: kg\n\n#date;weight;weight trend\n2027-01-05T06:30:00.000Z;80.3;80.5',
    {},
  ],
  [
    'Withings',
    'Date,"Weight (kg)","Fat mass (kg)"\n"2027-01-05 08:45:51",80.3,\n"2027-01-05 07:00:00",81,21',
    {},
  ],
  [
    'openScale',
    'bone,dateTime,weight\n0.0,2027-01-05 07:00,80.3\n0.0,2027-01-05 09:00,0.0',
    { unit: 'kg' },
  ],
  [
    'openScale with a time column',
    'DATE,TIME,WEIGHT\n2027-01-05,19:00,80.3\n2027-01-05,07:00,81\n2027-01-05,08:00,82',
    { unit: 'kg' },
  ],
  ['MyFitnessPal', 'Date,Weight\n2027-01-05,80.3', { unit: 'kg' }],
  [
    'Fitbit',
    'Body\nDate,Weight,BMI,Fat\n"05-01-2027","80.3","25","20"\n\nActivities\nDate,Minutes\n"06-01-2027","90"',
    { unit: 'kg', dateOrder: 'dayFirst' },
  ],
  [
    'Renpho',
    'Date, Time, Optimal Weight(kg), Weight(kg)\n05/01/2027,10:01:59,70,80.30',
    { dateOrder: 'dayFirst' },
  ],
  [
    'Garmin',
    'Time,Weight,Change,\n" Jan 5, 2027",\n9:02 PM,80.3 kg,0.2 kg,\n7:12 AM,80.1 kg,0.1 kg,',
    {},
  ],
  [
    'Google Fit',
    'Date,Step count,Average weight (kg),Max weight (kg),Min weight (kg)\n2027-01-05,90,80.5,80.7,80.3',
    {},
  ],
  [
    'Cronometer',
    'Day,Metric,Unit,Amount\n2027-01-05,Weight (Apple Health),kg,80.3\n2027-01-06,Body Fat,%,25',
    {},
  ],
  ['Health Auto Export', 'Date/Time,Weight & Body Mass (kg)\n2027-01-05 00:00:00,80.3', {}],
  [
    'a table of several quantities',
    'type,startDate,value,unit\nBodyMass,2027-01-05,80.3,kg\nLeanBodyMass,2027-01-06,60,kg',
    {},
  ],
] as const)('the layout of %s is read', async (_, text, answers) => {
  const { readings } = await resolveCsv(text, answers);

  expect(readings).toEqual([{ date: '2027-01-05', weightKg: 80.3 }]);
});

test.each([
  ['tabs', PLAIN_CSV.replaceAll(',', '\t')],
  ['semicolons and decimal commas', PLAIN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
  ['quoted decimal commas', PLAIN_CSV.replace(/(\d+)\.(\d)/g, '"$1,$2"')],
  ['a title row', `Weight log; by date, 2026\n\n${PLAIN_CSV}`],
  ['a BOM', `\uFEFF${PLAIN_CSV}`],
  ['CRLF', PLAIN_CSV.replaceAll('\n', '\r\n')],
  ['CR', PLAIN_CSV.replaceAll('\n', '\r')],
  ['mixed line ends', PLAIN_CSV.replace('\n', '\r\n')],
  ['a number beside the header', PLAIN_CSV.replace('(kg)', '(kg),Goal,90')],
  [
    'a note that is also a column name',
    PLAIN_CSV.replace('2026-11-03,102.3', 'Nov 3 2026,102.3 kg,day'),
  ],
  ['upper case', PLAIN_CSV.toUpperCase()],
  ['full-width digits', PLAIN_CSV.replace('102', '１０２')],
])('a file saved with %s gives the same readings', async (_, text) => {
  expect(await resolveCsv(text)).toEqual({
    readings: createReadings({ '2026-11-03': 102.3, '2026-11-04': 101.9 }),
    skippedRows: [],
  });
});

test('a file with both units is read from the finer pounds column', async () => {
  const { readings } = await resolveCsv(
    'date,delta_pounds,kilograms,pounds\n2027-01-05,50,113,249',
  );

  expect(readings[0]?.weightKg).toBe(249 * KG_PER_POUND);
});

test.each([
  ['Stone,Pounds', '12,9', 177],
  ['Weight (st),lbs', '12,9', 177],
  ['Weight (st),lbs', '12,', 168],
  ['Weight (st),Weight (lb)', '12.6,177', 177],
  ['St,Lb,Pounds', '12,9,177.4', 177.4],
])('the columns %j with the cells %j are %d lb', async (names, cells, expectedPounds) => {
  const { readings } = await resolveCsv(`Date,${names}\n2027-01-05,${cells}`);

  expect(readings[0]?.weightKg).toBeCloseTo(expectedPounds * KG_PER_POUND);
});

test('a row with a day counter is not read as a header', async () => {
  const { readings } = await resolveCsv(
    'Day,Date,Weight\nDay 1,Jan 5 2027,80.3 kg\nDay 2,Jan 6 2027,\nDay 3,Jan 7 2027,80 kg',
  );

  expect(readings).toEqual(createReadings({ '2027-01-05': 80.3, '2027-01-07': 80 }));
});

test('a file of many chunks loses and repeats no row', async () => {
  const readings = createRegularReadings(Array(3650).fill(80.5), '2027-01-05');
  const lines = readings.map(({ date, weightKg }) => `"${date}","${weightKg}","two\nlines"`);

  const result = await resolveCsv(['Date,kg,Note', ...lines].join('\n'));

  expect(result).toEqual({ readings, skippedRows: [] });
});

test.each([
  'Weight trend',
  'Average weight',
  'Goal weight',
  'Fat mass (kg)',
  'Weight %',
  'Weight change (lb)',
])('the column %j is not read as weight', async (name) => {
  expect(await parseWeightCsv(`Date,${name}\n2027-01-05,80`)).toEqual({
    refusal: { cause: 'noHeader' },
  });
});

test.each([
  ['is empty', '', { cause: 'noRows' }],
  ['has only a header', 'Date,Weight\n', { cause: 'noRows' }],
  ['has no header', '2027-01-05,80', { cause: 'noHeader' }],
  ['is UTF-16', Buffer.from(`\uFEFF${PLAIN_CSV}`, 'utf16le').toString(), { cause: 'notUtf8' }],
  [
    'has an open quote',
    `${PLAIN_CSV}2026-11-05,"101\n2026-11-06,100`,
    { cause: 'unbalancedQuote', rowNumber: 4 },
  ],
])('a file that %s is refused', async (_, text, expectedRefusal) => {
  expect(await parseWeightCsv(text)).toEqual({ refusal: expectedRefusal });
});
