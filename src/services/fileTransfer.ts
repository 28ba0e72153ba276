export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the whole file as UTF-8. */
  readText: () => Promise<string>;
}

export interface FileTransfer {
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
