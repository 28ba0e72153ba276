import { existsSync, readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { File, openHandles, Paths } from '../../../test/fakes/expoFileSystem';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { MAX_BACKUP_BYTES } from '../../domain/backup/fileSize';
import { READ_CHUNK_BYTES } from '../fileTransfer';
import { createDeviceFileTransfer } from './deviceFileTransfer';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  Paths.cache = `file://${createTemporaryDirectory()}`;
});

/** Makes the picker return `weights.csv` as `platform` does. Returns the file's path. */
function setPickerResult(platform: 'ios' | 'android', content: string) {
  jest.replaceProperty(Platform, 'OS', platform);
  const filePath = path.join(createTemporaryDirectory(), 'weights.csv');
  writeFileSync(filePath, content);
  const result = new File(`${platform === 'ios' ? 'file' : 'content'}://${filePath}`);
  File.pickFileAsync.mockResolvedValue({ result, canceled: false });
  return filePath;
}

function listCachedFiles() {
  const entries = readdirSync(Paths.cache.replace('file://', ''), {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

async function* generateChunks(...chunks: (string | Error)[]) {
  for (const chunk of chunks) {
    if (chunk instanceof Error) throw chunk;
    yield chunk;
  }
}

test('pickFile resolves to null when the picker is cancelled', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await createDeviceFileTransfer().pickFile()).toBeNull();
});

describe.each(['ios', 'android'] as const)('a file picked on %s', (platform) => {
  test('has its display name and size', async () => {
    setPickerResult(platform, 'Crème');

    const file = await createDeviceFileTransfer().pickFile();

    expect(file).toMatchObject({ name: 'weights.csv', sizeBytes: 6 });
  });

  test('is decoded as UTF-8', async () => {
    setPickerResult(platform, 'Crème');

    const file = await createDeviceFileTransfer().pickFile();

    expect(await file!.readText()).toBe('Crème');
  });

  test('is read in chunks', async () => {
    setPickerResult(platform, 'a'.repeat(READ_CHUNK_BYTES + 5));
    const file = await createDeviceFileTransfer().pickFile();

    const chunkLengths = [];
    for await (const chunk of file!.readChunks()) chunkLengths.push(chunk.length);

    expect(chunkLengths).toEqual([READ_CHUNK_BYTES, 5]);
  });
});

test('a read that stops early closes its handle', async () => {
  setPickerResult('android', 'a'.repeat(2 * READ_CHUNK_BYTES));
  const file = await createDeviceFileTransfer().pickFile();
  const iterator = file!.readChunks()[Symbol.asyncIterator]();
  await iterator.next();

  await iterator.return!();

  expect(openHandles.size).toBe(0);
});

test('a picked file over the size limit is not copied', async () => {
  truncateSync(setPickerResult('android', ''), MAX_BACKUP_BYTES + 1);

  await createDeviceFileTransfer().pickFile();

  expect(listCachedFiles()).toEqual([]);
});

test.each([
  ["keeps the user's document on Android", 'android', true],
  ["deletes the picker's temporary copy on iOS", 'ios', false],
] as const)('deleteCachedFiles %s', async (_, platform, shouldExist) => {
  const filePath = setPickerResult(platform, '{}');
  const fileTransfer = createDeviceFileTransfer();
  await fileTransfer.pickFile();

  await fileTransfer.deleteCachedFiles();

  expect(existsSync(filePath)).toBe(shouldExist);
});

test('deleteCachedFiles deletes the written file and the picked copy', async () => {
  setPickerResult('android', '{}');
  const fileTransfer = createDeviceFileTransfer();
  await fileTransfer.pickFile();
  await fileTransfer.writeJsonFile('export.json', generateChunks('{}'));

  await fileTransfer.deleteCachedFiles();

  expect(listCachedFiles()).toEqual([]);
});

test('the written chunks are shared as a JSON file URI', async () => {
  const chunks = generateChunks('["🥚"', ']');
  const file = await createDeviceFileTransfer().writeJsonFile('export.json', chunks);

  await file.openShareSheet();

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(readFileSync(uri.replace('file://', ''), 'utf8')).toBe('["🥚"]');
  expect(options).toMatchObject({ mimeType: 'application/json' });
});

test('a written file replaces the previous one', async () => {
  const fileTransfer = createDeviceFileTransfer();
  await fileTransfer.writeJsonFile('first.json', generateChunks('1'));

  await fileTransfer.writeJsonFile('second.json', generateChunks('2'));

  expect(listCachedFiles()).toEqual(['second.json']);
});

test('a failed write leaves no partial file', async () => {
  const chunks = generateChunks('[', new Error('Cancelled'));

  const write = createDeviceFileTransfer().writeJsonFile('export.json', chunks);

  await expect(write).rejects.toThrow('Cancelled');
  expect(listCachedFiles()).toEqual([]);
});
