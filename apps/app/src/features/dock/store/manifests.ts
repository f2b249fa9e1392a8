import type { DockAction, Manifest } from '@scuba-social/core/departures';
import type { Account, DeviceModule } from '../../../account/account.ts';
import type { SyncLoop } from '../../../account/sync-loop.ts';
import { dockOutbox, dropExpired, MANIFESTS_TOPIC, MIGRATIONS, WANTED_TOPIC } from './tables.ts';

/** A manifest outside today and tomorrow stays this long after it was last open. */
export const WANTED_MS = 3_600_000;

/** The server's last word, and what this device has done since. */
export interface StoredManifest {
  manifest: Manifest;
  unsent: DockAction[];
  refusals: { id: string; reason: string }[];
}

/** The manifests on this device. An action commits to the outbox, and never waits for the network. */
export class Manifests {
  readonly sync: SyncLoop;
  readonly #account: Account;

  constructor(account: Account, worksAtAShop: () => boolean) {
    this.#account = account;
    const topics = [dockOutbox.topic, WANTED_TOPIC, 'live:bookings', 'live:departures', 'live:operators'];
    this.sync = account.addSyncLoop(topics, async () => {
      // Most accounts work at no shop, and never load the code that syncs.
      if (!worksAtAShop() && !(await this.#holdsAny())) return;
      const { syncManifests } = await import('./sync.ts');
      await syncManifests(account);
    });
  }

  async read(operatorId: string): Promise<StoredManifest[]> {
    return this.#account.store.transaction(async (tx) => {
      const rows = await tx.all<{ id: string; doc: string }>(
        "select slot_id as id, doc from manifest where operator_id = ? order by doc ->> '$.departure.startAt', slot_id",
        operatorId,
      );
      const queued = await dockOutbox.bySubject(
        tx,
        rows.map(({ id }) => id),
      );
      const refusals = await tx.all<{ id: string; slotId: string; reason: string }>(
        'select id, slot_id as slotId, reason from manifest_refusal order by id',
      );
      return rows.map(({ id, doc }) => ({
        manifest: JSON.parse(doc) as Manifest,
        unsent: queued.get(id)?.map(({ action }) => action) ?? [],
        refusals: refusals.filter(({ slotId }) => slotId === id),
      }));
    });
  }

  record(operatorId: string, actions: readonly DockAction[]): Promise<void> {
    return this.#account.store.transaction(async (tx) => {
      await dockOutbox.add(
        tx,
        actions.map((action) => ({ id: action.id, operatorId, action })),
      );
      tx.changed(MANIFESTS_TOPIC);
    });
  }

  /** Has the next sync fetch a manifest, whatever its day. */
  want(operatorId: string, slotId: string): Promise<void> {
    const until = this.#account.now().getTime() + WANTED_MS;
    return this.#account.store.transaction(async (tx) => {
      await tx.run('insert or replace into manifest_wanted values (?, ?, ?)', slotId, operatorId, until);
      tx.changed(WANTED_TOPIC);
    });
  }

  dismissRefusal(id: string): Promise<void> {
    return this.#account.store.transaction(async (tx) => {
      await tx.run('delete from manifest_refusal where id = ?', id);
      tx.changed(MANIFESTS_TOPIC);
    });
  }

  /** Needs no signal, so it also runs when the app starts. */
  async dropExpired(): Promise<void> {
    const { store, now } = this.#account;
    if (await this.#holdsAny()) await store.transaction((tx) => dropExpired(tx, now()));
  }

  async #holdsAny(): Promise<boolean> {
    const held = await this.#account.store.all(
      'select 1 from manifest union all select 1 from manifest_wanted limit 1',
    );
    return held.length > 0;
  }
}

export function manifestsModuleFor(worksAtAShop: () => boolean): DeviceModule<Manifests> {
  return {
    name: 'manifests',
    migrations: MIGRATIONS,
    open(account) {
      const manifests = new Manifests(account, worksAtAShop);
      // A store that is closed at once is swept at its next opening.
      manifests.dropExpired().catch(() => undefined);
      return manifests;
    },
  };
}
