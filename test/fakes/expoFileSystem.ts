import fs from 'node:fs';
import path from 'node:path';

// A mock of expo-file-system on Node's file system. `content://PATH` stands for an Android document:
// as on a phone, its `name` is an id, and a provider that cannot seek has no handle.

export const Paths = { cache: '' };
export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };
export const openHandles = new Set<number>();

class FileSystemEntry {
  uri: string;

  constructor(...parts: (string | FileSystemEntry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get localPath() {
    return this.uri.replace(/^\w+:\/\//, '');
  }

  get exists() {
    return fs.existsSync(this.localPath);
  }

  delete() {
    fs.rmSync(this.localPath, { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  create() {
    fs.mkdirSync(this.localPath);
  }

  list() {
    return fs.readdirSync(this.localPath).map((name) => new File(this, name));
  }
}

export class File extends FileSystemEntry {
  static pickFileAsync = jest.fn();

  get name() {
    return this.uri.startsWith('content:') ? 'msf:1042' : path.basename(this.uri);
  }

  get size() {
    return fs.statSync(this.localPath).size;
  }

  create() {
    fs.writeFileSync(this.localPath, '', { flag: 'wx' });
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.localPath));
  }

  async copy(directory: Directory) {
    const targetPath = path.join(directory.localPath, path.basename(this.uri));
    fs.copyFileSync(this.localPath, targetPath, fs.constants.COPYFILE_EXCL);
  }

  async move(directory: Directory) {
    await this.copy(directory);
    this.delete();
    this.uri = `${directory.uri}/${path.basename(this.uri)}`;
  }

  open(mode: string) {
    if (this.uri.startsWith('content:')) throw new Error(`ESPIPE: illegal seek, ${this.uri}`);
    const descriptor = fs.openSync(this.localPath, mode);
    openHandles.add(descriptor);
    return {
      readBytes(length: number) {
        const buffer = new Uint8Array(length);
        return buffer.subarray(0, fs.readSync(descriptor, buffer));
      },
      writeBytes(bytes: Uint8Array) {
        fs.writeSync(descriptor, bytes);
      },
      close() {
        fs.closeSync(descriptor);
        openHandles.delete(descriptor);
      },
    };
  }
}
