import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

afterEach(() => {
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }));
});

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'oatmile-'));
  directories.push(directory);
  return directory;
}
