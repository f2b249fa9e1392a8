import { MAX_MUTATIONS_PER_SYNC, type Mutation, type SyncResponse } from '@scuba-social/core/logbook';
import { dequal } from 'dequal';
import type { Account } from '../../../account/account.ts';
import type { Sql, Transaction } from '../../../account/device-store.ts';
import { findSavedValue, saveValue } from '../../../account/saved-values.ts';
import { dataOf } from '../../../api/data-of.ts';
import { diveOutbox } from './dive-outbox.ts';
import { uploadProfiles } from './profile-sync.ts';
import { LOGBOOK_TOPIC } from './schema.ts';
import { applyChanges, applyResults, offerDives } from './sync-reply.ts';

const PROGRESS_KEY = 'logbook.sync';

interface Progress {
  epoch: string | null;
  cursor: number;
  /** The server was restored from a backup. Nothing is sent until its whole log has been compared with this one. */
  recovering: boolean;
}

async function readProgress(sql: Sql): Promise<Progress> {
  return (await findSavedValue<Progress>(sql, PROGRESS_KEY)) ?? { epoch: null, cursor: 0, recovering: false };
}

/** Whether the server has ever answered, and so whether an empty log is really empty. */
export async function hasSynced(sql: Sql): Promise<boolean> {
  return (await readProgress(sql)).epoch !== null;
}

/** Ticks off the dives that a restored server still has, and after its last page offers it the rest. */
async function recover(tx: Transaction, account: Account, reply: SyncResponse): Promise<void> {
  const ids = JSON.stringify(reply.changes.map((change) => change.id));
  await tx.run('delete from dive_unconfirmed where id in (select value from json_each(?))', ids);
  if (reply.more) return;
  const lost = await tx.all<{ id: string }>('delete from dive_unconfirmed returning id');
  await offerDives(
    tx,
    account.photos,
    lost.map(({ id }) => id),
  );
}

async function applyReply(
  tx: Transaction,
  account: Account,
  asked: Progress,
  sent: readonly Mutation[],
  reply: SyncResponse,
): Promise<void> {
  // Another window got its reply first. This one may be older, and whatever it says will be said again.
  if (!dequal(await readProgress(tx), asked)) return;

  const restored = asked.epoch !== null && asked.epoch !== reply.epoch;
  if (restored) await tx.run('insert or ignore into dive_unconfirmed select id from dive');
  const recovering = restored || asked.recovering;

  await applyResults(tx, account.photos, sent, reply.results);
  await applyChanges(tx, account.photos, reply.changes, recovering);
  if (recovering) await recover(tx, account, reply);

  const progress: Progress = { epoch: reply.epoch, cursor: reply.cursor, recovering: recovering && reply.more };
  if (!dequal(progress, asked)) await saveValue(tx, PROGRESS_KEY, progress);
  if (asked.epoch === null) tx.changed(LOGBOOK_TOPIC);
}

/** Sends the outbox and takes in the server's changes, until neither side has more. */
export async function syncDives(account: Account): Promise<void> {
  const { store, api } = account;
  for (let more = true; ; ) {
    const progress = await readProgress(store);
    const mutations = progress.recovering ? [] : await diveOutbox.nextBatch(store, MAX_MUTATIONS_PER_SYNC);
    if (!more && mutations.length === 0) return;
    // Profiles go first, so that a device that hears of a dive can always fetch its samples.
    await uploadProfiles(account);

    const body = { epoch: progress.epoch, cursor: progress.cursor, units: account.units(), mutations };
    const reply = await dataOf(api.POST('/api/sync', { body }));
    const isNews = reply.epoch !== progress.epoch || reply.cursor !== progress.cursor || reply.results.length > 0;
    if (isNews || progress.recovering)
      await store.transaction((tx) => applyReply(tx, account, progress, mutations, reply));
    const reached = await readProgress(store);
    more = reply.more || reached.cursor < reply.cursor;
  }
}
