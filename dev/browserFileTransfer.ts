import {
  READ_CHUNK_BYTES,
  type CachedFile,
  type FileTransfer,
  type PickedFile,
} from '../src/services/fileTransfer';

async function* readChunks(file: File): AsyncIterable<Uint8Array> {
  for (let offset = 0; offset < file.size; offset += READ_CHUNK_BYTES) {
    yield new Uint8Array(await file.slice(offset, offset + READ_CHUNK_BYTES).arrayBuffer());
  }
}

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    readChunks: () => readChunks(file),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file) : null);
    });
    input.click();
  });
}

async function downloadFile(file: File): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function writeJsonFile(name: string, chunks: AsyncIterable<string>): Promise<CachedFile> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk]));
  const file = new File(parts, name, { type: 'application/json' });
  return { name, sizeBytes: file.size, openShareSheet: () => downloadFile(file) };
}

/** Sharing downloads the file. Files exist only in memory, so there is no cache to delete. */
export const browserFileTransfer: FileTransfer = {
  pickFile,
  writeJsonFile,
  deleteCachedFiles: () => Promise.resolve(),
};
