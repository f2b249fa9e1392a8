import {
  type DiveChange,
  DUPLICATE_WINDOW_S,
  type Mutation,
  type MutationResult,
  mutationSchema,
  type SyncRequest,
  type SyncResponse,
} from '@scuba-social/core/logbook';
import { sql } from 'kysely';
import { anyOf, insertMany, type Services, type Tx, transact } from '../../infra/index.ts';
import { invalid, MutationApplier } from './mutations.ts';
import { type LogServices, OpenLog } from './open-log.ts';
import { withDiveRows } from './read-dives.ts';

const CHANGES_PER_PAGE = 500;

/** The user's dives that were first read at about the same start as one that the mutations create. */
async function findPossibleTwinIds(tx: Tx, userId: string, mutations: readonly Mutation[]): Promise<string[]> {
  const starts = mutations.flatMap((mutation) => (mutation.type === 'create' ? mutation.dive.origins : []));
  if (starts.length === 0) return [];
  const window = sql`make_interval(secs => ${DUPLICATE_WINDOW_S})`;
  const { rows } = await sql<{ id: string }>`
    select distinct near.dive_id as id
    from unnest(${[...new Set(starts.map((origin) => origin.startAt))]}::timestamp[]) as given (start_at),
    lateral (
      select dive_id from dive_origins
      where owner_id = ${userId} and start_at between given.start_at - ${window} and given.start_at + ${window}
      offset 0
    ) as near`.execute(tx);
  return rows.map((row) => row.id);
}

async function applyMutations(tx: Tx, log: OpenLog, request: SyncRequest, now: Date): Promise<MutationResult[]> {
  if (request.mutations.length === 0) return [];
  const { userId } = log;
  const parsed = request.mutations.map((given) => ({ given, ...mutationSchema.safeParse(given) }));
  const wellFormed = parsed.flatMap(({ data }) => data ?? []);
  await log.load([...wellFormed.map(({ diveId }) => diveId), ...(await findPossibleTwinIds(tx, userId, wellFormed))]);
  const seen = await tx
    .selectFrom('syncMutations')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', anyOf(wellFormed.map(({ id }) => id)))
    .execute();

  const settledIds = new Set(seen.map(({ id }) => id));
  const newlySettled: { userId: string; id: string }[] = [];
  const rejectedDiveIds = new Set<string>();
  const applier = new MutationApplier(log, { now, units: request.units });

  const results = parsed.map(({ given: { id, diveId }, data }): MutationResult => {
    if (settledIds.has(id)) {
      // The device lost our first reply, and with it the dive as the mutation left it.
      log.resend(diveId);
      return { id, status: 'duplicate' };
    }
    if (rejectedDiveIds.has(diveId)) return { id, ...invalid('An earlier change to this dive was refused.') };
    const outcome = data ? applier.apply(data) : invalid('The server cannot read this change. Update the app.');
    if (outcome.status === 'rejected') rejectedDiveIds.add(diveId);
    else {
      settledIds.add(id);
      newlySettled.push({ userId, id });
    }
    return { id, ...outcome };
  });

  if (newlySettled.length > 0) await insertMany(tx, 'syncMutations', newlySettled).execute();
  await log.save();
  return results;
}

async function readChanges(
  tx: Tx,
  log: OpenLog,
  cursor: number,
): Promise<Pick<SyncResponse, 'changes' | 'cursor' | 'more'>> {
  if (cursor === log.counter) return { changes: [], cursor, more: false };
  const { userId } = log;
  const dives = await tx
    .selectFrom('dives')
    .selectAll()
    .where('userId', '=', userId)
    .where('seq', '>', cursor)
    .orderBy('seq')
    .limit(CHANGES_PER_PAGE)
    .execute();
  const tombstones = await tx
    .selectFrom('diveTombstones')
    .selectAll()
    .where('userId', '=', userId)
    .where('seq', '>', cursor)
    .orderBy('seq')
    .limit(CHANGES_PER_PAGE)
    .execute();

  const page = [
    ...(await withDiveRows(tx, dives)).map((record) => ({ ...record, id: record.dive.id })),
    ...tombstones.map((tombstone) => ({ ...tombstone, dive: null, binnedAt: null })),
  ]
    .sort((a, b) => a.seq - b.seq)
    .slice(0, CHANGES_PER_PAGE);
  const restoredRevisions = new Map(dives.map(({ id, restoredRevision }) => [id, restoredRevision]));
  const changes = page.map(
    ({ id, revision, dive, binnedAt }): DiveChange => ({
      id,
      revision,
      restoredRevision: restoredRevisions.get(id) ?? revision,
      dive,
      binnedAt: binnedAt?.toISOString() ?? null,
    }),
  );
  const reached = page[CHANGES_PER_PAGE - 1]?.seq ?? log.counter;
  return { changes, cursor: reached, more: reached < log.counter };
}

export function syncLog(
  services: LogServices & Pick<Services, 'db'>,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  return transact(services.db, async (tx) => {
    const log = await OpenLog.lock(tx, services, userId);
    // A device cannot be ahead of the server unless the database has been rolled back.
    if (request.epoch === log.epoch && request.cursor > log.counter) await log.startNewEpoch();

    const sameEpoch = request.epoch === log.epoch;
    const results =
      sameEpoch || request.epoch === null ? await applyMutations(tx, log, request, services.clock.now()) : [];
    return { epoch: log.epoch, results, ...(await readChanges(tx, log, sameEpoch ? request.cursor : 0)) };
  });
}
