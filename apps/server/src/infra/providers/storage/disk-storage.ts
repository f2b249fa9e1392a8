import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFileDurably } from '../../durable-file.ts';
import type { Storage } from './storage.ts';

export function createDiskStorage(root: string): Storage {
  function pathOf(key: string): string {
    if (!/^[\w-]+(\/[\w-]+)*(\.\w+)+$/.test(key)) throw new Error(`${key} is not a storage key.`);
    return join(root, key);
  }
  return {
    put: async (key, bytes) => writeFileDurably(pathOf(key), bytes, { replace: true }),
    find: async (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    delete: async (key) => rm(pathOf(key), { force: true }),
  };
}
