import type { Sql, StoreSchema, Transaction } from './device-store.ts';

export const outboxSchema: StoreSchema = {
  name: 'outbox',
  migrations: [
    `create table outbox (
       seq integer primary key autoincrement,
       id text not null unique,
       kind text not null,
       subject_id text not null,
       payload text not null,
       rejection text
     );
     create index outbox_by_subject on outbox (subject_id);
     create index outbox_rejected on outbox (subject_id) where rejection is not null;`,
  ],
};

/** At three bytes a character, a batch still fits a sync request. */
const MAX_BATCH_CHARACTERS = 3_000_000;

/** The changes of one kind that the server has yet to acknowledge, in the order made. Add one in the change's own transaction. */
export class Outbox<Entry extends { id: string }> {
  readonly #kind: string;
  readonly #subjectOf: (entry: Entry) => string;

  constructor(kind: string, subjectOf: (entry: Entry) => string) {
    this.#kind = kind;
    this.#subjectOf = subjectOf;
  }

  /** The topic that changes when there is something new to send. */
  get topic(): string {
    return `outbox:${this.#kind}`;
  }

  async add(tx: Transaction, entries: readonly Entry[]): Promise<void> {
    if (entries.length === 0) return;
    await tx.run(
      `insert into outbox (id, kind, subject_id, payload)
       select value ->> 0, ?, value ->> 1, value -> 2 from json_each(?) order by key`,
      this.#kind,
      JSON.stringify(entries.map((entry) => [entry.id, this.#subjectOf(entry), entry])),
    );
    tx.changed(this.topic);
  }

  /** The oldest entries. A rejected entry holds back the later ones on its subject, and no others. */
  async nextBatch(sql: Sql, limit: number): Promise<Entry[]> {
    const rows = await sql.all<{ payload: string }>(
      `select payload from outbox
       where kind = ? and subject_id not in (select subject_id from outbox where rejection is not null)
       order by seq limit ?`,
      this.#kind,
      limit,
    );
    const batch: Entry[] = [];
    let characters = 0;
    for (const { payload } of rows) {
      characters += payload.length;
      if (characters > MAX_BATCH_CHARACTERS && batch.length > 0) break;
      batch.push(JSON.parse(payload) as Entry);
    }
    return batch;
  }

  async bySubject(sql: Sql, subjectIds: readonly string[]): Promise<Map<string, Entry[]>> {
    const rows = await sql.all<{ subjectId: string; payload: string }>(
      `select subject_id as subjectId, payload from outbox
       where subject_id in (select value from json_each(?)) and kind = ? order by seq`,
      JSON.stringify(subjectIds),
      this.#kind,
    );
    const entries = new Map<string, Entry[]>();
    for (const { subjectId, payload } of rows) {
      entries.set(subjectId, [...(entries.get(subjectId) ?? []), JSON.parse(payload) as Entry]);
    }
    return entries;
  }

  async rejectedSubjectIds(sql: Sql): Promise<string[]> {
    const rows = await sql.all<{ id: string }>(
      'select distinct subject_id as id from outbox where rejection is not null and kind = ?',
      this.#kind,
    );
    return rows.map((row) => row.id);
  }

  remove(tx: Transaction, entries: readonly { id: string }[]): Promise<void> {
    const ids = JSON.stringify(entries.map((entry) => entry.id));
    return tx.run('delete from outbox where id in (select value from json_each(?))', ids);
  }

  reject(tx: Transaction, id: string, reason: string): Promise<void> {
    return tx.run('update outbox set rejection = ? where id = ?', reason, id);
  }

  async retryRejected(tx: Transaction): Promise<void> {
    await tx.run('update outbox set rejection = null where rejection is not null and kind = ?', this.#kind);
    tx.changed(this.topic);
  }
}
