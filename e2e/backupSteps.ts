import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { tapButton } from './fixtures';

interface FileContent {
  name: string;
  buffer: Buffer;
}

/** Call it on the Export screen. */
export async function downloadExport(page: Page): Promise<FileContent> {
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Export and share');
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Call it on the Restore screen. */
export async function chooseExport(page: Page, file: FileContent) {
  const chooserEvent = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a|another) file$/);
  await (await chooserEvent).setFiles({ ...file, mimeType: 'application/json' });
}
