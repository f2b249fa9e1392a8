import type { ImportedDive } from '@scuba-social/core/logbook';
import type { DeviceModule } from '../../../account/account.ts';
import type { DeviceStore, Transaction } from '../../../account/device-store.ts';

// This file is in the app's first bundle, so it knows nothing of drivers and parsers.

export const COMPUTERS_TOPIC = 'computers';

// A dive is `waiting` for the diver, `skipped` as one that the log has, or `done`. A done one keeps only its key, so
// that it is not fetched again.
const MIGRATIONS = [
  `create table computer (
     id text primary key,
     model text not null,
     serial text not null,
     device_id text not null,
     advertised_name text not null,
     fingerprint text,
     connected_at text not null
   );
   create table computer_access (advertised_name text primary key, code text not null);
   create table computer_dive (
     id integer primary key,
     computer_id text not null,
     key text not null,
     state text not null check (state in ('waiting', 'skipped', 'done')),
     preview text,
     raw blob,
     unique (computer_id, key)
   );
   create index computer_dive_by_state on computer_dive (state);`,
];

export interface Computer {
  id: string;
  model: string;
  serial: string;
  deviceId: string;
  advertisedName: string;
  /** When it was last reached, as an instant. */
  connectedAt: string;
}

/** What the list shows of a dive, or why it cannot be read. */
export type Preview =
  | {
      dive: Pick<ImportedDive, 'number' | 'startAt' | 'durationS' | 'maxDepthM' | 'computerSerial' | 'problems'>;
      sparkline: string;
    }
  | { dive: null; damage: string };

export interface InboxDive {
  id: number;
  computer: Pick<Computer, 'model' | 'serial' | 'deviceId'>;
  preview: Preview;
}

const IN_IDS = 'id in (select value from json_each(?))';

/** The diver's computers, and the dives that have come from them and are not yet in the log. */
export class ComputerInbox {
  readonly #store: DeviceStore;

  constructor(store: DeviceStore) {
    this.#store = store;
  }

  listComputers(): Promise<Computer[]> {
    return this.#store.all(
      `select id, model, serial, device_id as deviceId, advertised_name as advertisedName, connected_at as connectedAt
       from computer order by connected_at desc`,
    );
  }

  /** Resolves to the fingerprint that it has reached. */
  remember({ id, model, serial, deviceId, advertisedName, connectedAt }: Computer): Promise<string | null> {
    return this.#change(async (tx) => {
      const [row] = await tx.all<{ fingerprint: string | null }>(
        `insert into computer values (?1, ?2, ?3, ?4, ?5, null, ?6)
         on conflict (id) do update set model = ?2, device_id = ?4, advertised_name = ?5, connected_at = ?6
         returning fingerprint`,
        ...[id, model, serial, deviceId, advertisedName, connectedAt],
      );
      return row?.fingerprint ?? null;
    });
  }

  forget({ id, advertisedName }: Computer): Promise<void> {
    return this.#change(async (tx) => {
      await tx.run('delete from computer_dive where computer_id = ?', id);
      await tx.run('delete from computer_access where advertised_name = ?', advertisedName);
      await tx.run('delete from computer where id = ?', id);
    });
  }

  moveFingerprint(computerId: string, fingerprint: string): Promise<void> {
    return this.#store.transaction((tx) =>
      tx.run('update computer set fingerprint = ? where id = ?', fingerprint, computerId),
    );
  }

  /** By name, because it is needed before the computer tells its serial. The names of such computers are unique. */
  async findAccessCode(advertisedName: string): Promise<string | null> {
    const [row] = await this.#store.all<{ code: string }>(
      'select code from computer_access where advertised_name = ?',
      advertisedName,
    );
    return row?.code ?? null;
  }

  keepAccessCode(advertisedName: string, code: string): Promise<void> {
    return this.#store.transaction((tx) =>
      tx.run('insert or replace into computer_access values (?, ?)', advertisedName, code),
    );
  }

  async has(computerId: string, key: string): Promise<boolean> {
    return (
      (await this.#store.all('select 1 from computer_dive where computer_id = ? and key = ?', computerId, key)).length >
      0
    );
  }

  put(computerId: string, key: string, raw: Uint8Array, preview: Preview): Promise<void> {
    return this.#change((tx) =>
      tx.run(
        `insert into computer_dive (computer_id, key, state, preview, raw) values (?1, ?2, 'waiting', ?3, ?4)
         on conflict (computer_id, key) do update set state = 'waiting', preview = ?3, raw = ?4`,
        ...[computerId, key, JSON.stringify(preview), raw],
      ),
    );
  }

  /** Newest first, and those that cannot be read last. */
  async listDives(): Promise<InboxDive[]> {
    const rows = await this.#store.all<InboxDive['computer'] & { id: number; preview: string }>(
      `select dive.id, preview, model, serial, device_id as deviceId
       from computer_dive dive join computer on computer.id = dive.computer_id
       where state in ('waiting', 'skipped') order by preview ->> '$.dive.startAt' desc, dive.id`,
    );
    return rows.map(({ id, preview, ...computer }) => ({ id, computer, preview: JSON.parse(preview) }));
  }

  async findRaw(id: number): Promise<Uint8Array | null> {
    const [row] = await this.#store.all<{ raw: Uint8Array | null }>('select raw from computer_dive where id = ?', id);
    return row?.raw ?? null;
  }

  markSkipped(ids: readonly number[]): Promise<void> {
    return this.#change((tx) =>
      tx.run(`update computer_dive set state = 'skipped' where state = 'waiting' and ${IN_IDS}`, JSON.stringify(ids)),
    );
  }

  remove(ids: readonly number[]): Promise<void> {
    return this.#store.transaction((tx) => markDone(tx, ids));
  }

  #change<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.#store.transaction((tx) => {
      tx.changed(COMPUTERS_TOPIC);
      return work(tx);
    });
  }
}

export function markDone(tx: Transaction, ids: readonly number[]): Promise<void> {
  tx.changed(COMPUTERS_TOPIC);
  return tx.run(
    `update computer_dive set state = 'done', preview = null, raw = null where ${IN_IDS}`,
    JSON.stringify(ids),
  );
}

export const computersModule: DeviceModule<ComputerInbox> = {
  name: 'computers',
  migrations: MIGRATIONS,
  open: ({ store }) => new ComputerInbox(store),
  async countUnsynced(store) {
    const [row] = await store.all<{ count: number }>(
      "select count(*) as count from computer_dive where state = 'waiting'",
    );
    return row?.count ?? 0;
  },
};
