import { createHash } from 'node:crypto';
import { BUNDLED_CREDITS, type DirectoryData } from '@scuba-social/core/sites';
import { STARTER_SITES } from '@scuba-social/core/starter-sites';
import { STARTER_SPECIES } from '@scuba-social/core/starter-species';
import { type Db, type Tx, transact } from '../../../infra/index.ts';
import { importSites } from './import-sites.ts';
import { importSpecies, importSurveys } from './import-species.ts';
import { lockDirectory, readRevision, setRevision } from './revisions.ts';
import type { Tally } from './tally.ts';
import { upsert } from './upsert.ts';

export type ImportSummary = Record<'sites' | 'species' | 'surveys', Tally>;

async function mergeAll(tx: Tx, files: DirectoryData[]): Promise<ImportSummary> {
  await lockDirectory(tx);
  const all = <Kind extends keyof DirectoryData>(kind: Kind): DirectoryData[Kind][number][] =>
    files.flatMap<DirectoryData[Kind][number]>((file) => file[kind]);
  const credits = new Map(all('credits').map((credit) => [credit.text, credit]));
  await upsert(tx, 'directoryCredits', 'text', [...credits.values()]);
  const sites = await importSites(tx, all('sites'));
  const species = await importSpecies(tx, all('species'));
  return { sites, species, surveys: await importSurveys(tx, all('surveys')) };
}

/** Merges the files into the directory: all of them or nothing, in whatever order they are given. */
export function importDirectory(db: Db, files: DirectoryData[]): Promise<ImportSummary> {
  return transact(db, (tx) => mergeAll(tx, files));
}

/** The starter lists are one more source, merged again whenever a release has changed them. */
export async function loadStarterLists(db: Db): Promise<void> {
  const starter: DirectoryData = {
    sites: STARTER_SITES.map(({ id, ...values }) => ({ source: 'starter', key: `starter-${id}`, id, values })),
    species: [...STARTER_SPECIES],
    surveys: [],
    credits: [...BUNDLED_CREDITS],
  };
  const hash = createHash('sha256').update(JSON.stringify(starter)).digest('base64url');
  if ((await readRevision(db, 'starter')) === hash) return;
  await transact(db, async (tx) => {
    await mergeAll(tx, [starter]);
    await setRevision(tx, 'starter', hash);
  });
}
