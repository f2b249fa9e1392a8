import { searchWords, wallClockSeconds } from '@scuba-social/core/common';
import { type Dive, durationMin } from '@scuba-social/core/logbook';
import type { Sql, Transaction } from '../../../account/device-store.ts';
import { saveValue } from '../../../account/saved-values.ts';
import { LOGBOOK_TOPIC } from './schema.ts';

/** Room for a whole import whose dives share one date and have no time. */
const POSITIONS_PER_SECOND = 2 ** 15;
export const TOTALS_KEY = 'logbook.totals';

export type Shelf = 'log' | 'drafts' | 'bin';

/** A dive as this device shows it: the server's last word, with the outbox applied on top. */
export interface StoredDive {
  dive: Dive;
  /** The server's revision at its last word, or 0 if it has given none. */
  revision: number;
  binnedAt: string | null;
}

export interface LogTotals {
  diveCount: number;
  bottomTimeMin: number;
  deepestM: number | null;
}

interface Placement {
  id: string;
  position: number;
  startAt: string;
  shelf: Shelf;
}

export function firstPositionAt(startAt: string): number {
  return wallClockSeconds(startAt) * POSITIONS_PER_SECOND;
}

function shelfOf(dive: Dive): Shelf {
  if (dive.binned) return 'bin';
  return dive.draft ? 'drafts' : 'log';
}

function searchableWords(dive: Dive): string {
  const species = dive.sightings.flatMap((sighting) => [sighting.commonName, sighting.scientificName]);
  const texts = [
    dive.siteName,
    dive.notes,
    dive.trip,
    ...dive.tags,
    ...dive.buddies.map((buddy) => buddy.name),
    ...species,
  ];
  return searchWords(texts.join(' ')).join(' ');
}

export async function readDives(sql: Sql, ids: readonly string[]): Promise<Map<string, StoredDive>> {
  const rows = await sql.all<{ id: string; doc: string; revision: number; binnedAt: string | null }>(
    'select id, doc, revision, binned_at as binnedAt from dive where id in (select value from json_each(?))',
    JSON.stringify(ids),
  );
  return new Map(rows.map(({ id, doc, ...rest }) => [id, { dive: JSON.parse(doc) as Dive, ...rest }]));
}

async function takeOut(tx: Transaction, ids: readonly string[]): Promise<Placement[]> {
  const placements = await tx.all<Placement>(
    `delete from dive where id in (select value from json_each(?))
     returning id, position, start_at as startAt, shelf`,
    JSON.stringify(ids),
  );
  if (placements.length === 0) return placements;
  const positions = JSON.stringify(placements.map(({ position }) => position));
  await tx.run('delete from dive_search where rowid in (select value from json_each(?))', positions);
  await tx.run('delete from dive_tag where position in (select value from json_each(?))', positions);
  return placements;
}

/** A dive whose start is unchanged keeps its position; any other takes the next free one in its second. */
async function place(tx: Transaction, dives: readonly Dive[], before: readonly Placement[]): Promise<Placement[]> {
  const lastTaken = await tx.all<{ first: number; last: number | null }>(
    `select value as first, (select max(position) from dive where position >= value and position < value + ?) as last
     from json_each(?)`,
    POSITIONS_PER_SECOND,
    JSON.stringify([...new Set(dives.map((dive) => firstPositionAt(dive.startAt)))]),
  );
  const nextFree = new Map(lastTaken.map(({ first, last }) => [first, last === null ? first : last + 1]));
  for (const { startAt, position } of before) {
    const first = firstPositionAt(startAt);
    nextFree.set(first, Math.max(nextFree.get(first) ?? first, position + 1));
  }
  const previous = new Map(before.map((placement) => [placement.id, placement]));
  return dives.map((dive) => {
    const placement = { id: dive.id, startAt: dive.startAt, shelf: shelfOf(dive) };
    const old = previous.get(dive.id);
    if (old?.startAt === dive.startAt) return { ...placement, position: old.position };
    const first = firstPositionAt(dive.startAt);
    const position = nextFree.get(first) ?? first;
    nextFree.set(first, position + 1);
    return { ...placement, position };
  });
}

async function putIn(tx: Transaction, rows: readonly (StoredDive & Placement)[]): Promise<void> {
  await tx.run(
    `insert into dive select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
       value ->> 7, value ->> 8, value ->> 9, value ->> 10, value -> 11 from json_each(?)`,
    JSON.stringify(
      rows.map(({ position, shelf, dive, revision, binnedAt }) => [
        ...[position, dive.id, dive.startAt, shelf, dive.favourite, dive.trip, durationMin(dive.durationS ?? 0)],
        ...[dive.maxDepthM, dive.profile?.id, revision, binnedAt, dive],
      ]),
    ),
  );
  await tx.run(
    'insert into dive_search (rowid, words) select value ->> 0, value ->> 1 from json_each(?) order by 1',
    JSON.stringify(rows.map(({ position, dive }) => [position, searchableWords(dive)])),
  );
  await tx.run(
    'insert or ignore into dive_tag select value ->> 0, value ->> 1 from json_each(?)',
    JSON.stringify(rows.flatMap(({ position, dive }) => dive.tags.map((tag) => [tag, position]))),
  );
}

/** Ranks the log again from the earliest dive that entered it, left it or moved in it. */
async function renumber(tx: Transaction, before: readonly Placement[], after: readonly Placement[]): Promise<void> {
  const inLog = (placements: readonly Placement[]): Map<string, string> =>
    new Map(
      placements
        .filter(({ shelf }) => shelf === 'log')
        .map(({ id, position, startAt }) => [`${id} ${position}`, startAt]),
    );
  const [was, is] = [inLog(before), inLog(after)];
  const [fromStart] = [...was, ...is]
    .filter(([key]) => was.has(key) !== is.has(key))
    .map(([, startAt]) => startAt)
    .sort();
  if (fromStart === undefined) return;

  await tx.run('delete from dive_rank where position >= ?', firstPositionAt(fromStart));
  await tx.run(
    `insert into dive_rank
     select position, (select count(*) from dive_rank) + row_number() over (order by start_at, id)
     from dive indexed by dive_in_order where shelf = 'log' and start_at >= ?`,
    fromStart,
  );
}

async function recount(tx: Transaction): Promise<void> {
  const [totals] = await tx.all<LogTotals>(
    `select count(*) as diveCount, coalesce(sum(duration_min), 0) as bottomTimeMin, max(max_depth_m) as deepestM
     from dive indexed by dive_in_order where shelf = 'log'`,
  );
  await saveValue(tx, TOTALS_KEY, totals);
}

/** The one way in which dives are stored and removed, so that search, tags, numbers and totals never fall behind. */
export async function writeDives(
  tx: Transaction,
  { put = [], removeIds = [] }: { put?: readonly StoredDive[]; removeIds?: readonly string[] },
): Promise<void> {
  if (put.length + removeIds.length === 0) return;
  const dives = put.map(({ dive }) => dive);
  const before = await takeOut(tx, [...dives.map((dive) => dive.id), ...removeIds]);
  const after = await place(tx, dives, before);
  await putIn(
    tx,
    put.map((stored, index) => ({ ...stored, ...(after[index] as Placement) })),
  );
  await renumber(tx, before, after);
  await recount(tx);
  tx.changed(LOGBOOK_TOPIC);
}

/** For dives on which the server's word changes nothing that is shown. */
export function writeRevisions(tx: Transaction, dives: readonly StoredDive[]): Promise<void> {
  return tx.run(
    `update dive set revision = confirmed.value ->> 1, binned_at = confirmed.value ->> 2
     from json_each(?) as confirmed where dive.id = confirmed.value ->> 0`,
    JSON.stringify(dives.map(({ dive, revision, binnedAt }) => [dive.id, revision, binnedAt])),
  );
}
