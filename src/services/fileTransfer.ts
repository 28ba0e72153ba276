export const READ_CHUNK_BYTES = 64 * 1024;

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the whole file as UTF-8. */
  readText: () => Promise<string>;
  /** Reads the file from its start, at most `READ_CHUNK_BYTES` at a time. */
  readChunks: () => AsyncIterable<Uint8Array>;
}

export interface CachedFile {
  name: string;
  sizeBytes: number;
  /** Resolves when the share sheet closes. The SDK does not report whether the user cancelled. */
  openShareSheet: () => Promise<void>;
}

export interface FileTransfer {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes `chunks` to the cache as UTF-8, replacing the previous file. A failure leaves none. */
  writeJsonFile: (name: string, chunks: AsyncIterable<string>) => Promise<CachedFile>;
  /** Deletes the written file and the copy of the picked file. */
  deleteCachedFiles: () => Promise<void>;
}
