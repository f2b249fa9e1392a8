import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { type DirectoryReading, readDirectoryFile, requireSmallEnough } from '@scuba-social/dive-io/directory';
import { importDirectory, withServices } from '@scuba-social/server';

export interface DirectoryImportOptions {
  credit?: string;
  creditUrl?: string;
}

const PROBLEMS_SHOWN = 20;
const LABELS = { sites: 'Sites', species: 'Species', surveys: 'Species at sites' } as const;

async function read(path: string, { credit, creditUrl }: DirectoryImportOptions): Promise<DirectoryReading> {
  try {
    requireSmallEnough((await stat(path)).size);
    const name = basename(path);
    const reading = readDirectoryFile({ name, bytes: await readFile(path) });
    if (credit !== undefined || reading.credits.length === 0) {
      reading.credit({ text: credit ?? `Data from ${name}.`, url: creditUrl ?? null });
    }
    return reading;
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message} Nothing was imported.`, { cause });
  }
}

export async function directoryImport(paths: string[], options: DirectoryImportOptions): Promise<void> {
  if (options.creditUrl !== undefined && !/^https?:\/\//.test(options.creditUrl)) {
    throw new Error('--credit-url must start with https:// or http://');
  }
  const readings: DirectoryReading[] = [];
  for (const path of paths) {
    const reading = await read(path, options);
    const { problems } = reading;
    for (const problem of problems.slice(0, PROBLEMS_SHOWN)) console.error(`${path}: ${problem}`);
    if (problems.length > PROBLEMS_SHOWN) console.error(`${path}: and ${problems.length - PROBLEMS_SHOWN} more`);
    readings.push(reading);
  }

  const summary = await withServices(process.env, ({ db }) => importDirectory(db, readings));
  for (const kind of ['sites', 'species', 'surveys'] as const) {
    const { added, updated, unchanged, unmatched } = summary[kind];
    if (added + updated + unchanged + unmatched === 0) continue;
    const leftOut = unmatched > 0 ? `, ${unmatched} left out because their site is not in the directory` : '';
    console.log(`${LABELS[kind]}: ${added} added, ${updated} updated, ${unchanged} unchanged${leftOut}`);
  }
}
