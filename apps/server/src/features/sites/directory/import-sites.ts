import { isDeepStrictEqual } from 'node:util';
import { newId } from '@scuba-social/core/common';
import { type KnownSite, mergeSite, SiteMatcher, type SourceSite } from '@scuba-social/core/sites';
import type { Database, Tx } from '../../../infra/index.ts';
import { listedSites } from '../queries.ts';
import { setRevision } from './revisions.ts';
import { emptyTally, type Tally } from './tally.ts';
import { upsert } from './upsert.ts';

export async function importSites(tx: Tx, records: SourceSite[]): Promise<Tally> {
  const tally = emptyTally();
  if (records.length === 0) return tally;

  const known = new Map<string, KnownSite>();
  for (const site of await listedSites(tx, { withHidden: true })) known.set(site.id, { site, sources: new Set() });
  const links = new Map((await tx.selectFrom('siteSources').selectAll().execute()).map((link) => [link.key, link]));
  for (const { siteId, source } of links.values()) known.get(siteId)?.sources.add(source);
  const matcher = new SiteMatcher();
  for (const entry of known.values()) matcher.add(entry);

  // Where two records could be one known site, the nearer one is.
  const nearestFirst = [...new Map(records.map((record) => [record.key, record])).values()]
    .map((record) => ({ record, km: matcher.find(record)?.distanceKm ?? Number.MAX_VALUE }))
    .sort((a, b) => a.km - b.km);

  const changedSites = new Set<KnownSite>();
  const changedLinks: Database['siteSources'][] = [];
  for (const { record } of nearestFirst) {
    const { key, source, values, id } = record;
    const link = links.get(key);
    // A record that brings its own id must get a site with that id, because devices already use it.
    let entry = known.get(link?.siteId ?? id ?? '') ?? (id ? undefined : matcher.find(record)?.known);
    if (entry) {
      const merged = mergeSite(entry.site, values, link?.imported);
      const isChanged = !isDeepStrictEqual(merged, entry.site);
      tally[isChanged ? 'updated' : 'unchanged']++;
      if (isChanged) changedSites.add(Object.assign(entry, { site: merged }));
    } else {
      entry = { site: { ...values, id: id ?? newId() }, sources: new Set() };
      matcher.add(entry);
      changedSites.add(entry);
      tally.added++;
    }
    entry.sources.add(source);
    if (!isDeepStrictEqual(link?.imported, values)) {
      changedLinks.push({ key, source, siteId: entry.site.id, imported: values });
    }
  }

  const rows = [...changedSites].map(({ site }) => site);
  await upsert(tx, 'sites', 'id', rows);
  await upsert(tx, 'siteSources', 'key', changedLinks);
  if (rows.length > 0) await setRevision(tx, 'sites');
  return tally;
}
