import { MANIFEST_KEPT_HOURS, MAX_ACTIONS_PER_SYNC, MAX_WANTED_MANIFESTS } from '@scuba-social/core/departures';
import type { Account } from '../../../account/account.ts';
import { dataOf } from '../../../api/data-of.ts';
import { dockOutbox, dropExpired, type QueuedAction } from './tables.ts';

const HOUR_MS = 3_600_000;

async function syncShop({ api, store, now }: Account, operatorId: string, queued: QueuedAction[]): Promise<void> {
  const wanted = await store.all<{ id: string }>(
    'select slot_id as id from manifest_wanted where operator_id = ? order by until desc limit ?',
    ...[operatorId, MAX_WANTED_MANIFESTS],
  );
  const { refusals, manifests } = await dataOf(
    api.POST('/api/operators/{operatorId}/manifests/sync', {
      params: { path: { operatorId } },
      body: { actions: queued.map(({ action }) => action), slotIds: wanted.map(({ id }) => id) },
    }),
  );
  // One transaction, so that a check-in never leaves the outbox before the manifest shows it.
  await store.transaction(async (tx) => {
    await dockOutbox.remove(tx, queued);
    await tx.run('delete from manifest where operator_id = ?', operatorId);
    for (const manifest of manifests) {
      const { id, endAt } = manifest.departure;
      const keepUntil = Date.parse(endAt) + MANIFEST_KEPT_HOURS * HOUR_MS;
      await tx.run(
        'insert or replace into manifest values (?, ?, ?, ?)',
        id,
        operatorId,
        keepUntil,
        JSON.stringify(manifest),
      );
    }
    for (const { id, slotId, reason } of refusals) {
      await tx.run('insert or replace into manifest_refusal values (?, ?, ?)', id, slotId, reason);
    }
    await dropExpired(tx, now());
  });
}

/** Sends what was done at the dock, fetches each shop's manifests, and forgets the shops that the user has left. */
export async function syncManifests(account: Account): Promise<void> {
  const { api, store, now } = account;
  const { memberships } = await dataOf(api.GET('/api/me/memberships'));
  const operatorIds = memberships.map(({ operatorId }) => operatorId);
  let batch: QueuedAction[];
  do {
    const queued = await dockOutbox.nextBatch(store, MAX_ACTIONS_PER_SYNC);
    await store.transaction(async (tx) => {
      await dockOutbox.remove(
        tx,
        queued.filter(({ operatorId }) => !operatorIds.includes(operatorId)),
      );
      await tx.run(
        'delete from manifest where operator_id not in (select value from json_each(?))',
        JSON.stringify(operatorIds),
      );
      await dropExpired(tx, now());
    });
    for (const id of operatorIds)
      await syncShop(
        account,
        id,
        queued.filter(({ operatorId }) => operatorId === id),
      );
    batch = queued;
  } while (batch.length === MAX_ACTIONS_PER_SYNC);
}
