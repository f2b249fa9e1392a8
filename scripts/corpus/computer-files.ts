import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

export async function listComputerFiles(folder: string, suffix: string): Promise<{ name: string; path: string }[]> {
  const computers = join(folder, 'computers');
  const names = existsSync(computers) ? await readdir(computers, { recursive: true }) : [];
  return names
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => ({ name, path: join(computers, name) }));
}

export async function readJson<T>(path: string): Promise<T> {
  return JSON.parse(await readFile(path, 'utf8'));
}
