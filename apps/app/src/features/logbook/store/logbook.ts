import { AppError } from '@scuba-social/core/errors';
import {
  applyEdit,
  type Dive,
  diffDives,
  diveSchema,
  findBlockingProblem,
  type Mutation,
  type PackedProfile,
  type Sample,
  withOrderedRows,
} from '@scuba-social/core/logbook';
import type { Account, DeviceModule } from '../../../account/account.ts';
import type { Transaction } from '../../../account/device-store.ts';
import type { SyncLoop } from '../../../account/sync-loop.ts';
import { dropAttachments, forgetUnusedPhotos, queuePhotosOf } from './attachments.ts';
import { createMutation, diveOutbox, editMutation, enqueue, purgeMutation } from './dive-outbox.ts';
import { findEntry, type LogEntry, type LogFilter, listEntries, readAllDives } from './dive-queries.ts';
import { syncDives } from './dive-sync.ts';
import { readDives, type StoredDive, writeDives } from './dive-table.ts';
import { downloadProfiles } from './profile-sync.ts';
import { addProfiles, readSamples, WANTED_PROFILES_TOPIC, wantProfiles } from './profile-table.ts';
import { LOGBOOK_MIGRATIONS, LOGBOOK_TOPIC } from './schema.ts';

const LIVE_TOPIC = 'live:logbook';

export interface LogbookWrite {
  /** New dives. Their photos are ids from `account.photos.hold`. */
  add?: readonly Dive[];
  /** Each is applied as the difference between the two, so it keeps what a sync has changed since `before` was read. */
  edit?: readonly { before: Dive; after: Dive }[];
  /** The samples of profiles that these dives refer to for the first time. */
  profiles?: readonly PackedProfile[];
}

/** The diver's log on this device. A write commits together with its outbox entries, and never waits for the network. */
export class Logbook {
  readonly sync: SyncLoop;
  readonly #account: Account;

  constructor(account: Account) {
    this.#account = account;
    this.sync = account.addSyncLoop([diveOutbox.topic, LIVE_TOPIC], () => syncDives(account));
    account.addSyncLoop([WANTED_PROFILES_TOPIC, LIVE_TOPIC], () => downloadProfiles(account));
  }

  list(filter: LogFilter, page: { before?: number; limit: number }): Promise<LogEntry[]> {
    return listEntries(this.#account.store, filter, page);
  }

  find(id: string): Promise<LogEntry | null> {
    return findEntry(this.#account.store, id);
  }

  /** Oldest first, with drafts and the bin. */
  readAll(): Promise<Dive[]> {
    return readAllDives(this.#account.store);
  }

  /** By profile id. One that has yet to be downloaded is absent. */
  readSamples(profileIds: readonly string[]): Promise<Map<string, Sample[]>> {
    return readSamples(this.#account.store, profileIds);
  }

  /** All or nothing; throws if a dive that is neither a draft nor binned would break a rule. `alongside` joins the transaction. */
  write(write: LogbookWrite, alongside?: (tx: Transaction) => Promise<void>): Promise<void> {
    return this.#account.store.transaction(async (tx) => {
      await this.#write(tx, write);
      await alongside?.(tx);
    });
  }

  change(ids: readonly string[], change: (dive: Dive) => Dive): Promise<void> {
    return this.#account.store.transaction(async (tx) => {
      const stored = [...(await readDives(tx, ids)).values()];
      await this.#write(tx, { edit: stored.map(({ dive }) => ({ before: dive, after: change(dive) })) });
    });
  }

  bin(ids: readonly string[]): Promise<void> {
    return this.change(ids, (dive) => ({ ...dive, binned: true }));
  }

  /** A dive that breaks a rule comes back as a draft. */
  restore(ids: readonly string[]): Promise<void> {
    return this.change(ids, (dive) => {
      const restored = { ...dive, binned: false };
      return this.#findProblem(restored) ? { ...restored, draft: true } : restored;
    });
  }

  /** Deletes binned dives for good. */
  purge(ids: readonly string[]): Promise<void> {
    return this.#account.store.transaction(async (tx) => {
      const dives = [...(await readDives(tx, ids)).values()].map(({ dive }) => dive).filter((dive) => dive.binned);
      await writeDives(tx, { removeIds: dives.map((dive) => dive.id) });
      await enqueue(
        tx,
        dives.map((dive) => purgeMutation(dive.id)),
      );
      await dropAttachments(tx, this.#account.photos, dives);
    });
  }

  /** Sends again whatever failed or was refused. */
  async retry(): Promise<void> {
    await this.#account.store.transaction(async (tx) => {
      await diveOutbox.retryRejected(tx);
      await this.#account.photos.retryRefused(tx);
      tx.changed(LOGBOOK_TOPIC);
    });
    await this.#account.sync();
  }

  #findProblem(dive: Dive): { field: string; message: string } | undefined {
    return findBlockingProblem(dive, { now: this.#account.now(), units: this.#account.units() });
  }

  #requireValid(dive: Dive): void {
    const issue = diveSchema.safeParse(dive).error?.issues[0];
    const problem = issue ? { field: issue.path.join('.'), message: issue.message } : this.#findProblem(dive);
    if (problem) throw new AppError('invalid_input', problem.message, { fields: { [problem.field]: problem.message } });
  }

  async #write(tx: Transaction, { add = [], edit = [], profiles = [] }: LogbookWrite): Promise<void> {
    const stored = await readDives(
      tx,
      edit.map(({ before }) => before.id),
    );
    const written = new Map<string, StoredDive>();
    const mutations: Mutation[] = [];
    const newPhotos: Pick<Dive, 'id' | 'photos'>[] = [];
    const removedPhotoIds: string[] = [];
    const newProfileIds: string[] = [];

    const create = (given: Dive): void => {
      // Only the server stamps a dive, so one that is imported or copied comes without.
      const dive = withOrderedRows({ ...given, stamp: null });
      written.set(dive.id, { dive, revision: 0, binnedAt: null });
      mutations.push(createMutation(dive));
      newPhotos.push(dive);
    };
    for (const dive of add) create(dive);
    for (const { before, after } of edit) {
      const change = diffDives(before, after);
      if (!change) continue;
      const current = written.get(before.id) ?? stored.get(before.id);
      if (!current) {
        // It was deleted for good, on another device, while it was open here.
        create(after);
        continue;
      }
      const mutation = editMutation(before.id, change);
      written.set(before.id, { ...current, dive: applyEdit(current.dive, change, mutation.id) });
      mutations.push(mutation);
      newPhotos.push({
        id: before.id,
        photos: after.photos.filter(({ id }) => !before.photos.some((old) => old.id === id)),
      });
      removedPhotoIds.push(...(change.rows.photos?.remove ?? []));
      if (change.to.profile) newProfileIds.push(change.to.profile.id);
    }
    for (const { dive } of written.values()) this.#requireValid(dive);

    await addProfiles(tx, profiles);
    await wantProfiles(tx, newProfileIds);
    await writeDives(tx, { put: [...written.values()] });
    await enqueue(tx, mutations);
    await queuePhotosOf(tx, this.#account.photos, newPhotos);
    await forgetUnusedPhotos(tx, this.#account.photos, removedPhotoIds);
  }
}

export const logbookModule: DeviceModule<Logbook> = {
  name: 'logbook',
  migrations: LOGBOOK_MIGRATIONS,
  open: (account) => new Logbook(account),
};
