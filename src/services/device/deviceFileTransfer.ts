import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MAX_BACKUP_BYTES } from '../../domain/backup/fileSize';
import {
  READ_CHUNK_BYTES,
  type CachedFile,
  type FileTransfer,
  type PickedFile,
} from '../fileTransfer';

const JSON_FILE_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function recreateDirectory(directory: Directory): void {
  deleteDirectory(directory);
  directory.create();
}

/**
 * Android returns the user's own document as a `content://` URI. Its `name` is a document id, and
 * its handle needs a seekable provider and does not retain the file descriptor, so it is copied.
 * iOS returns a temporary copy, which is moved to where `deleteCachedFiles` finds it.
 */
async function cachePickedFile(file: File, directory: Directory): Promise<File> {
  recreateDirectory(directory);
  await (Platform.OS === 'ios' ? file.move(directory) : file.copy(directory));
  const [cachedFile] = directory.list();
  if (!(cachedFile instanceof File)) throw new Error(`No copy of ${file.uri} in ${directory.uri}`);
  return cachedFile;
}

async function* readChunks(file: File): AsyncIterable<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    let chunk = handle.readBytes(READ_CHUNK_BYTES);
    while (chunk.length > 0) {
      yield chunk;
      chunk = handle.readBytes(READ_CHUNK_BYTES);
    }
  } finally {
    handle.close();
  }
}

async function pickFile(directory: Directory): Promise<PickedFile | null> {
  // There is no MIME filter, because Android providers disagree on the types of JSON and CSV.
  const { result } = await File.pickFileAsync();
  if (result === null) return null;
  // Every caller refuses a larger file without reading it.
  const file = result.size > MAX_BACKUP_BYTES ? result : await cachePickedFile(result, directory);
  return {
    name: file.name,
    sizeBytes: file.size,
    // `File.text` guesses the encoding on iOS.
    readText: async () => new TextDecoder().decode(await file.bytes()),
    readChunks: () => readChunks(file),
  };
}

/** Uses a handle, because an appending `File.write` raises an NSException on a full iOS disk. */
async function writeChunks(file: File, chunks: AsyncIterable<string>): Promise<void> {
  const encoder = new TextEncoder();
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    for await (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

async function writeJsonFile(
  directory: Directory,
  name: string,
  chunks: AsyncIterable<string>,
): Promise<CachedFile> {
  recreateDirectory(directory);
  const file = new File(directory, name);
  try {
    await writeChunks(file, chunks);
  } catch (error) {
    deleteDirectory(directory);
    throw error;
  }
  // The file outlives the share sheet: on Android the receiving app can read it later.
  return { name, sizeBytes: file.size, openShareSheet: () => shareAsync(file.uri, JSON_FILE_TYPE) };
}

export function createDeviceFileTransfer(): FileTransfer {
  const importDirectory = new Directory(Paths.cache, 'imports');
  const exportDirectory = new Directory(Paths.cache, 'exports');
  return {
    pickFile: () => pickFile(importDirectory),
    writeJsonFile: (name, chunks) => writeJsonFile(exportDirectory, name, chunks),
    deleteCachedFiles: async () => [importDirectory, exportDirectory].forEach(deleteDirectory),
  };
}
