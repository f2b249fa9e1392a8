import { searchWords, shiftWallClock } from '@scuba-social/core/common';
import type { Dive } from '@scuba-social/core/logbook';
import type { Sql } from '../../../account/device-store.ts';
import { findSavedValue } from '../../../account/saved-values.ts';
import type { SqlValue } from '../../../platform/sql/types.ts';
import { firstPositionAt, type LogTotals, type Shelf, TOTALS_KEY } from './dive-table.ts';

const DAY_S = 86_400;

export type SyncState = 'local' | 'synced' | 'error';

export interface LogEntry {
  dive: Dive;
  /** By start, from 1. A dive's number is this plus the diver's "dives before this log". Null outside the log. */
  rank: number | null;
  syncState: SyncState;
  /** Why the server refused the dive or one of its photos. */
  syncError: string | null;
  binnedAt: string | null;
  /** Pass the last entry's as `before` to read the next page. */
  position: number;
}

export interface LogFilter {
  shelf?: Shelf;
  text?: string;
  /** `YYYY-MM-DD`, both included. */
  from?: string;
  to?: string;
  favourites?: boolean;
  trip?: string;
  tag?: string;
}

export interface LogSummary extends LogTotals {
  draftCount: number;
  binCount: number;
}

export interface Trip {
  name: string;
  diveCount: number;
  bottomTimeMin: number;
  deepestM: number;
  firstStartAt: string;
  lastStartAt: string;
}

export interface Tag {
  name: string;
  diveCount: number;
}

type EntryRow = Omit<LogEntry, 'dive' | 'syncState'> & { doc: string; unsent: number };

const ENTRY_COLUMNS = `
  doc, dive.position, binned_at as binnedAt,
  (select rank from dive_rank where dive_rank.position = dive.position) as rank,
  exists (select 1 from outbox where subject_id = dive.id)
    or exists (select 1 from photo where subject_id = dive.id and state in ('queued', 'refused')) as unsent,
  coalesce(
    (select rejection from outbox where subject_id = dive.id and rejection is not null),
    (select max(refusal) from photo where subject_id = dive.id and state in ('queued', 'refused'))) as syncError`;

function toEntry({ doc, unsent, ...row }: EntryRow): LogEntry {
  const waiting = unsent ? 'local' : 'synced';
  return { ...row, dive: JSON.parse(doc) as Dive, syncState: row.syncError === null ? waiting : 'error' };
}

/** Newest first. Dives that start in the same second come in no set order. */
export async function listEntries(
  sql: Sql,
  filter: LogFilter,
  page: { before?: number; limit: number },
): Promise<LogEntry[]> {
  const words = searchWords(filter.text ?? '');
  // Walking the search index, rather than the dives, lets the query stop at its limit.
  const [source, position] =
    words.length > 0
      ? ['dive_search cross join dive on dive.position = dive_search.rowid', 'dive_search.rowid']
      : ['dive', 'dive.position'];
  const conditions: [string, SqlValue | undefined][] = [
    ['shelf = ?', filter.shelf ?? 'log'],
    ['dive_search match ?', words.map((word) => `"${word}"*`).join(' ') || undefined],
    [`${position} < cast(? as integer)`, page.before],
    [`${position} >= cast(? as integer)`, filter.from ? firstPositionAt(`${filter.from}T00:00:00`) : undefined],
    [
      `${position} < cast(? as integer)`,
      filter.to ? firstPositionAt(shiftWallClock(`${filter.to}T00:00:00`, DAY_S)) : undefined,
    ],
    ['favourite and ?', filter.favourites ? 1 : undefined],
    ['trip = ?', filter.trip],
    ['dive.position in (select position from dive_tag where tag = ?)', filter.tag],
  ];
  const given = conditions.filter((condition): condition is [string, SqlValue] => condition[1] !== undefined);
  const rows = await sql.all<EntryRow>(
    `select ${ENTRY_COLUMNS} from ${source} where ${given.map(([test]) => test).join(' and ')}
     order by ${position} desc limit ?`,
    ...given.map(([, value]) => value),
    page.limit,
  );
  return rows.map(toEntry);
}

export async function findEntry(sql: Sql, id: string): Promise<LogEntry | null> {
  const [row] = await sql.all<EntryRow>(`select ${ENTRY_COLUMNS} from dive where id = ?`, id);
  return row ? toEntry(row) : null;
}

export async function readAllDives(sql: Sql): Promise<Dive[]> {
  const rows = await sql.all<{ doc: string }>('select doc from dive order by start_at, id');
  return rows.map(({ doc }) => JSON.parse(doc) as Dive);
}

export async function readSummary(sql: Sql): Promise<LogSummary> {
  const [totals, [shelves]] = await Promise.all([
    findSavedValue<LogTotals>(sql, TOTALS_KEY),
    sql.all<Pick<LogSummary, 'draftCount' | 'binCount'>>(
      `select (select count(*) from dive where shelf = 'drafts') as draftCount,
              (select count(*) from dive where shelf = 'bin') as binCount`,
    ),
  ]);
  return { diveCount: 0, bottomTimeMin: 0, deepestM: null, draftCount: 0, binCount: 0, ...totals, ...shelves };
}

export function listTrips(sql: Sql): Promise<Trip[]> {
  return sql.all<Trip>(
    `select trip as name, count(*) as diveCount, sum(duration_min) as bottomTimeMin, max(max_depth_m) as deepestM,
       min(start_at) as firstStartAt, max(start_at) as lastStartAt
     from dive where trip is not null and shelf = 'log' group by trip order by lastStartAt desc`,
  );
}

export function listTags(sql: Sql): Promise<Tag[]> {
  return sql.all<Tag>(
    `select tag as name, count(*) as diveCount from dive_tag join dive_rank using (position)
     group by tag order by diveCount desc, tag`,
  );
}
