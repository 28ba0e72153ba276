import type { FileTransfer, PickedFile } from '../src/services/fileTransfer';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export const browserFileTransfer: FileTransfer = { pickFile };
