import { existsSync } from 'node:fs';
import { chmod, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { distanceKm, foldText } from '@scuba-social/core/common';
import type { Site } from '@scuba-social/core/sites';
import { type DirectoryReading, readDirectoryFile } from '@scuba-social/dive-io/directory';
import { importDirectory, type Services, withServices } from '@scuba-social/server';
import type { Outcome } from './check.ts';

const FILES = ['site-species.json', 'sites.json', 'species.json', 'survey-sites.json'];
const DUPLICATE_KM = 0.2;

function findDuplicates(sites: Site[]): string[] {
  const byName = new Map<string, Site[]>();
  return sites.flatMap((site) => {
    const namesakes = byName.get(foldText(site.name)) ?? [];
    byName.set(foldText(site.name), [...namesakes, site]);
    return namesakes.some((other) => distanceKm(site, other) <= DUPLICATE_KM) ? [`${site.name} is listed twice`] : [];
  });
}

async function importTwice({ db }: Services, readings: DirectoryReading[]): Promise<Outcome[]> {
  const first = await importDirectory(db, readings);
  const sites = await db.selectFrom('sites').selectAll().execute();
  const keys = new Set((await db.selectFrom('siteSources').select('key').execute()).map(({ key }) => key));
  const second = await importDirectory(db, readings);

  const lost = readings.flatMap((reading) => reading.sites).filter(({ key }) => !keys.has(key));
  const { unmatched } = first.surveys;
  return [
    {
      name: `first import: ${first.sites.added} sites, ${first.species.added} species and ${first.surveys.added} survey lists added`,
      faults: [
        ...lost.map(({ key }) => `${key} is missing`),
        ...(unmatched > 0 ? [`${unmatched} survey lists found no site`] : []),
        ...findDuplicates(sites),
      ],
    },
    {
      name: 'second import changes nothing',
      faults: Object.entries(second)
        .filter(([, { added, updated }]) => added + updated > 0)
        .map(([kind, { added, updated }]) => `${kind}: ${added} added, ${updated} updated`),
    },
  ];
}

/** The lists of sites and species under `data/`, imported twice into a new database. */
export default async function* checkDirectory(folder: string): AsyncIterable<Outcome> {
  const readings: DirectoryReading[] = [];
  for (const name of FILES.filter((file) => existsSync(join(folder, 'data', file)))) {
    const reading = readDirectoryFile({ name, bytes: await readFile(join(folder, 'data', name)) });
    readings.push(reading);
    yield { name, faults: reading.problems };
  }
  if (readings.length === 0) return;

  const dataDir = await mkdtemp(join(tmpdir(), 'scuba-corpus-'));
  try {
    // Under root, PostgreSQL runs as another user, who must be able to reach its folder.
    await chmod(dataDir, 0o711);
    yield* await withServices({ DATA_DIR: dataDir }, (services) => importTwice(services, readings));
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
}
