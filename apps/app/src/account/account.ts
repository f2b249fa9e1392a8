import type { Units } from '@scuba-social/core/units';
import type { Api } from '../api/client.ts';
import type { SqlDriver } from '../platform/sql/types.ts';
import { DeviceStore, type StoreSchema } from './device-store.ts';
import { outboxSchema } from './outbox.ts';
import { PHOTO_QUEUE_TOPIC, PhotoStore, photoSchema, type UploadPhoto } from './photo-store.ts';
import { savedValuesSchema } from './saved-values.ts';
import { SyncLoop } from './sync-loop.ts';

/** A feature's own tables in the device store, and the object through which it uses them. */
export interface DeviceModule<Service = unknown> extends StoreSchema {
  open(account: Account): Service;
  /** Work that exists only on this device and is not in the outbox or the photo queue, which are counted already. */
  countUnsynced?(store: DeviceStore): Promise<number>;
}

export interface AccountPorts {
  id: string;
  driver: SqlDriver;
  /** Speaks for this account alone, whoever is signed in by the time a request leaves. */
  api: Api;
  uploadPhoto: UploadPhoto;
  now(): Date;
  units(): Units;
  modules: readonly DeviceModule[];
}

/** Everything that one account keeps on this device, and the background work that syncs it. */
export class Account {
  readonly id: string;
  readonly api: Api;
  readonly store: DeviceStore;
  readonly photos: PhotoStore;
  readonly photoUploads: SyncLoop;
  readonly now: () => Date;
  readonly units: () => Units;
  readonly #services = new Map<DeviceModule, unknown>();
  readonly #loops: { loop: SyncLoop; topics: readonly string[] }[] = [];
  #closing: Promise<void> | null = null;

  static async open(ports: AccountPorts): Promise<Account> {
    const store = new DeviceStore(ports.driver);
    await store
      .migrate([savedValuesSchema, outboxSchema, photoSchema, ...ports.modules])
      .catch(async (error: unknown) => {
        await store.close({ wipe: false });
        throw error;
      });
    return new Account(ports, store);
  }

  private constructor(ports: AccountPorts, store: DeviceStore) {
    this.id = ports.id;
    this.api = ports.api;
    this.now = ports.now;
    this.units = ports.units;
    this.store = store;
    this.photos = new PhotoStore(store, ports.uploadPhoto);
    this.photoUploads = this.addSyncLoop([PHOTO_QUEUE_TOPIC], () => this.photos.uploadQueued());
    for (const module of ports.modules) this.#services.set(module, module.open(this));
    store.onChange((topics) => void this.sync(topics));
  }

  service<Service>(module: DeviceModule<Service>): Service {
    if (!this.#services.has(module)) throw new Error(`The device module "${module.name}" is not registered.`);
    return this.#services.get(module) as Service;
  }

  /** Runs `work` when the device comes online, and when the store or a live hint (`live:TOPIC`) names one of `topics`. */
  addSyncLoop(topics: readonly string[], work: () => Promise<void>): SyncLoop {
    const loop = new SyncLoop(work);
    this.#loops.push({ loop, topics });
    return loop;
  }

  setSyncEnabled(enabled: boolean): void {
    for (const { loop } of this.#loops) loop.setEnabled(enabled && !this.#closing);
  }

  /** Runs the loops on these topics, or all of them. */
  async sync(topics?: readonly string[]): Promise<void> {
    const due = this.#loops.filter((entry) => !topics || entry.topics.some((topic) => topics.includes(topic)));
    await Promise.all(due.map(({ loop }) => loop.request()));
  }

  /** How many dives and other things exist, as they are now, on this device alone. */
  async unsyncedCount(): Promise<number> {
    const [unsent] = await this.store.all<{ count: number }>(
      `select count(*) as count from (
         select subject_id from outbox union select subject_id from photo where state in ('queued', 'refused'))`,
    );
    const others = await Promise.all(
      [...this.#services.keys()].map((module) => module.countUnsynced?.(this.store) ?? 0),
    );
    return others.reduce((total, count) => total + count, unsent?.count ?? 0);
  }

  /** A wipe is skipped while there is unsynced work, which another window may have added since it was last counted. */
  close({ wipe }: { wipe: boolean }): Promise<void> {
    this.setSyncEnabled(false);
    this.#closing ??= (async () => this.store.close({ wipe: wipe && (await this.unsyncedCount()) === 0 }))();
    return this.#closing;
  }

  /** For an account that has been deleted: wipes the device, unsynced work included. */
  erase(): Promise<void> {
    this.setSyncEnabled(false);
    this.#closing ??= this.store.close({ wipe: true });
    return this.#closing;
  }
}
