import type { SourceSurveys } from '@scuba-social/core/sites';
import { type Species, SpeciesMerger } from '@scuba-social/core/species';
import type { Database, Db, Tx } from '../../../infra/index.ts';
import { setRevision } from './revisions.ts';
import { emptyTally, outcomeOf, type Tally } from './tally.ts';
import { upsert } from './upsert.ts';

export function allSpecies(db: Db): Promise<Species[]> {
  return db.selectFrom('species').selectAll().orderBy('canonicalName').execute();
}

export async function importSpecies(tx: Tx, records: Species[]): Promise<Tally> {
  const tally = emptyTally();
  if (records.length === 0) return tally;
  const merger = new SpeciesMerger(await allSpecies(tx));
  const changed = new Map<string, Species>();
  for (const record of records) {
    const { before, after } = merger.merge(record);
    const outcome = outcomeOf(before, after);
    tally[outcome]++;
    if (outcome !== 'unchanged') changed.set(after.canonicalName, after);
  }
  await upsert(tx, 'species', 'canonicalName', [...changed.values()]);
  if (changed.size > 0) await setRevision(tx, 'species');
  return tally;
}

/** Where several records are about one site, the one with the most surveys stands. */
export async function importSurveys(tx: Tx, records: SourceSurveys[]): Promise<Tally> {
  const tally = emptyTally();
  if (records.length === 0) return tally;
  const species = new SpeciesMerger(await allSpecies(tx));
  const links = await tx.selectFrom('siteSources').select(['key', 'siteId']).execute();
  const siteIds = new Map(links.map(({ key, siteId }) => [key, siteId]));
  const stored = new Map((await tx.selectFrom('siteSurveys').selectAll().execute()).map((row) => [row.siteId, row]));

  const done = new Set<string>();
  const changed: Database['siteSurveys'][] = [];
  for (const { siteKey, species: seen, ...surveys } of records.toSorted((a, b) => b.surveyCount - a.surveyCount)) {
    const siteId = siteIds.get(siteKey);
    if (siteId === undefined || done.has(siteId)) {
      tally[siteId === undefined ? 'unmatched' : 'unchanged']++;
      continue;
    }
    done.add(siteId);
    const counts = new Map<string, number>();
    for (const { name, seenCount } of seen.toSorted((a, b) => b.seenCount - a.seenCount)) {
      const canonicalName = species.find(name)?.canonicalName ?? name;
      if (!counts.has(canonicalName)) counts.set(canonicalName, seenCount);
    }
    const row = { siteId, ...surveys, species: [...counts.keys()], seenCounts: [...counts.values()] };
    const outcome = outcomeOf(stored.get(siteId), row);
    tally[outcome]++;
    if (outcome !== 'unchanged') changed.push(row);
  }
  await upsert(tx, 'siteSurveys', 'siteId', changed);
  return tally;
}
