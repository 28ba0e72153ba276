import {
  READ_CHUNK_BYTES,
  type CachedFile,
  type FileTransfer,
  type PickedFile,
} from '../../src/services/fileTransfer';

interface TextFile {
  name: string;
  text: string;
}

export function createPickedFile(
  name: string,
  text: string,
  chunkSizeBytes = READ_CHUNK_BYTES,
): PickedFile {
  const bytes = Buffer.from(text);
  return {
    name,
    sizeBytes: bytes.length,
    readText: async () => text,
    async *readChunks() {
      for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
        yield bytes.subarray(offset, offset + chunkSizeBytes);
      }
    },
  };
}

export class FakeFileTransfer implements FileTransfer {
  cachedFile: TextFile | null = null;
  readonly sharedFiles: TextFile[] = [];
  private pickedFile: PickedFile | null = null;

  /** Sets the file that `pickFile` returns. */
  setPickedFile(name: string, text: string): void {
    this.pickedFile = createPickedFile(name, text);
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }

  async writeJsonFile(name: string, chunks: AsyncIterable<string>): Promise<CachedFile> {
    this.cachedFile = null;
    let text = '';
    for await (const chunk of chunks) text += chunk;
    this.cachedFile = { name, text };
    return {
      name,
      sizeBytes: Buffer.byteLength(text),
      openShareSheet: async () => {
        this.sharedFiles.push({ name, text });
      },
    };
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFile = null;
  }
}
