import type { FileTransfer, PickedFile } from '../../src/services/fileTransfer';

export class FakeFileTransfer implements FileTransfer {
  private pickedFile: PickedFile | null = null;

  /** Sets the file that `pickFile` returns. */
  setPickedFile(name: string, text: string): void {
    this.pickedFile = { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickedFile;
  }
}
