import { createSeededServices, exportText } from '../../../test/backupSteps';
import { seedProfile, TEST_DATE } from '../../../test/createStorageServices';
import { createTestServices } from '../../../test/createTestServices';
import { createPickedFile } from '../../../test/fakes/FakeFileTransfer';
import { countRecords } from '../../database/backup/recordCounts';
import { MAX_BACKUP_BYTES } from '../../domain/backup/fileSize';
import { readBackup } from './readBackup';

const CHUNK_SIZE_BYTES = 500;

let validText: string;

beforeAll(async () => {
  validText = await exportText(await createSeededServices());
});

function readText(text: string) {
  return readBackup(createPickedFile('export.json', text, CHUNK_SIZE_BYTES));
}

/** Returns `validText` with `value` at `path`, such as `foods[0].name`. */
function replaceValue(path: string, value: unknown) {
  const document = JSON.parse(validText);
  const keys = path.match(/\w+/g)!;
  keys.slice(0, -1).reduce((parent, key) => parent[key], document)[keys.at(-1)!] = value;
  return JSON.stringify(document);
}

test('the summary has the export date and the record counts', async () => {
  const services = await createSeededServices();

  const summary = await readText(await exportText(services));

  expect(summary.exportDate).toBe(TEST_DATE);
  expect(summary.recordCounts).toEqual(await countRecords(services.database));
});

test.each([
  ['an empty file', ''],
  ['CSV', 'Date,Weight\n2027-01-05,172.8'],
  ['a JSON number', '42'],
  ['a JSON array', '[{"format":"oatmile-export"}]'],
  ['an object without a format', '{"version":1,"foods":[{"title":"Egg"}]}'],
  ['another format', '{"format":"other-app","version":9}'],
])('%s is refused as foreign', async (_, text) => {
  await expect(readText(text)).rejects.toMatchObject({ reason: 'foreign' });
});

test('a newer version is refused', async () => {
  const text = replaceValue('version', 2);

  await expect(readText(text)).rejects.toMatchObject({ reason: 'newerVersion' });
});

test('a newer version is the reported cause when unknown records precede it', async () => {
  const foods = Array(100).fill({ newField: true });
  const text = JSON.stringify({ foods, format: 'oatmile-export', version: 2 });

  await expect(readText(text)).rejects.toMatchObject({ reason: 'newerVersion' });
});

test('a file cut at any offset after its format is refused as truncated', async () => {
  const text = (await exportText(await seedProfile(createTestServices()))).trimEnd();

  for (let length = text.indexOf(','); length < text.length; length += 1) {
    await expect(readText(text.slice(0, length))).rejects.toMatchObject({ reason: 'truncated' });
  }
});

test('a truncated file is recognized by its records when its format comes last', async () => {
  const { weightEntries } = JSON.parse(validText);
  const text = JSON.stringify({ weightEntries }).slice(0, -1);

  await expect(readText(text)).rejects.toMatchObject({ reason: 'truncated' });
});

test.each<[string, () => string]>([
  ['a syntax error', () => validText.replace('"foods":[', '"foods":[,')],
  ['text after the JSON value', () => validText + validText],
])('%s is refused as malformed', async (_, createText) => {
  await expect(readText(createText())).rejects.toMatchObject({ reason: 'malformed' });
});

test.each<[string, unknown]>([
  ['version', '1'],
  ['profile', undefined],
  ['profile.heightCm', 17],
  ['reminderSettings.intervalMin', 0],
  ['dailyTargets', []],
  ['weightEntries[0].date', '2027-02-30'],
  ['foods[0].kcalPer100', 901],
  ['diaryEntries', undefined],
  ['diaryEntries', { first: {} }],
  ['diaryEntries[2].kcal', -1],
  ['diaryEntries[0].createdAt', 0.5],
  ['savedMeals[0].items', []],
  ['waterLogs[0].timestamp', 9e15],
  ['dailySteps[0]', null],
  ['activities[0].state', 'recording'],
  ['activities[0].track', '[[1,51.5,'],
])('%s set to %j is refused with its path', async (path, value) => {
  const text = replaceValue(path, value);

  await expect(readText(text)).rejects.toMatchObject({ reason: 'invalid', path });
});

test('a repeated id is refused', async () => {
  const path = 'diaryEntries[1].id';
  const text = replaceValue(path, JSON.parse(validText).diaryEntries[0].id);

  await expect(readText(text)).rejects.toMatchObject({ reason: 'invalid', path });
});

test('two weights on one date are refused', async () => {
  const entries = ['a', 'b'].map((id) => ({ id, date: TEST_DATE, weightKg: 70 }));
  const text = replaceValue('weightEntries', entries);

  await expect(readText(text)).rejects.toMatchObject({ path: 'weightEntries[1].date' });
});

test('a latitude out of range is refused with its path', async () => {
  const text = replaceValue('activities[0].track', '[[1,51.5,0,5,0,0],[2,91,0,5,0,1]]');

  await expect(readText(text)).rejects.toMatchObject({
    reason: 'invalid',
    path: 'activities[0].track[1][1]',
  });
});

test('two track points with one time are refused', async () => {
  const text = replaceValue('activities[0].track', '[[1,51.5,0,5,0,0],[1,51.6,0,5,0,0]]');

  await expect(readText(text)).rejects.toThrow('activities[0].track: t must be unique');
});

test('a file over the size limit is refused without being read', async () => {
  const readChunks = jest.fn();
  const file = { ...createPickedFile('a.json', ''), sizeBytes: MAX_BACKUP_BYTES + 1, readChunks };

  await expect(readBackup(file)).rejects.toMatchObject({ reason: 'tooLarge' });

  expect(readChunks).not.toHaveBeenCalled();
});
