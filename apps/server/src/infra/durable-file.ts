import { randomUUID } from 'node:crypto';
import { link, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/**
 * Once this resolves the file is on disk, and no reader ever sees a part of it. Only this user can read it.
 * With `replace: false`, the first of several writers wins.
 */
export async function writeFileDurably(
  path: string,
  content: Uint8Array | string,
  { replace }: { replace: boolean },
): Promise<void> {
  const folder = dirname(path);
  const firstCreated = await mkdir(folder, { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    await (replace ? rename : link)(draft, path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
  // A new entry survives a power cut only once the folder that lists it is synced, and the same goes for new folders.
  const top = firstCreated ? dirname(firstCreated) : folder;
  for (let path = folder; path.length > top.length; path = dirname(path)) await syncFolder(path);
  await syncFolder(top);
}
