import type { Dive } from '@scuba-social/core/logbook';
import type { Services, Tx } from '../../infra/index.ts';
import { anyOf } from '../../infra/index.ts';
import { deleteUnusedProfiles } from './profiles.ts';
import { type DiveRecord, findDives } from './read-dives.ts';
import { startNewEpochs } from './upkeep.ts';
import { saveDives, saveTombstones, type Tombstone } from './write-dives.ts';

declare module '../../infra/events.ts' {
  interface DomainEvents {
    /** `before` is null for a new dive, and `after` for one deleted for good. */
    'dives.changed': { userId: string; changes: { before: Dive | null; after: Dive | null }[] };
  }
}

export type LogServices = Pick<Services, 'clock' | 'events' | 'live'>;

/**
 * One user's log, locked for a transaction. Every change to a dive goes through here: `load`, then `put` and `remove` in
 * memory, then `save`. The lock is the user's counter row, so counters commit in order and no cursor skips a change.
 */
export class OpenLog {
  readonly userId: string;
  epoch: string;
  counter: number;
  readonly #tx: Tx;
  readonly #services: LogServices;
  readonly #dives = new Map<string, DiveRecord>();
  readonly #tombstones = new Map<string, Tombstone>();
  readonly #foreignIds = new Set<string>();
  /** Each changed id, with the dive as it was loaded. */
  readonly #changed = new Map<string, Dive | null>();

  static async lock(tx: Tx, services: LogServices, userId: string): Promise<OpenLog> {
    const lock = tx.selectFrom('syncCounters').selectAll().where('userId', '=', userId).forUpdate();
    let state = await lock.executeTakeFirst();
    if (!state) {
      await tx
        .insertInto('syncCounters')
        .values({ userId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      state = await lock.executeTakeFirstOrThrow();
    }
    return new OpenLog(tx, services, state);
  }

  private constructor(tx: Tx, services: LogServices, state: { userId: string; epoch: string; counter: number }) {
    this.#tx = tx;
    this.#services = services;
    this.userId = state.userId;
    this.epoch = state.epoch;
    this.counter = state.counter;
  }

  async load(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    const tombstones = await this.#tx
      .selectFrom('diveTombstones')
      .selectAll()
      .where('userId', '=', this.userId)
      .where('id', '=', anyOf(ids))
      .execute();
    for (const tombstone of tombstones) this.#tombstones.set(tombstone.id, tombstone);
    const twinIds = tombstones.flatMap((tombstone) => tombstone.duplicateOf ?? []);
    for (const record of await findDives(this.#tx, [...ids, ...twinIds])) {
      if (record.userId === this.userId) this.#dives.set(record.dive.id, record);
      else this.#foreignIds.add(record.dive.id);
    }
  }

  find(id: string): Dive | undefined {
    return this.#dives.get(id)?.dive;
  }

  loadedDives(): Dive[] {
    return [...this.#dives.values()].map((record) => record.dive);
  }

  /** The dive of which `id` turned out to be a copy. */
  findTwin(id: string): Dive | undefined {
    const twinId = this.#tombstones.get(id)?.duplicateOf;
    return twinId ? this.find(twinId) : undefined;
  }

  isAnotherUsers(id: string): boolean {
    return this.#foreignIds.has(id);
  }

  put(dive: Dive): void {
    const binnedAt = dive.binned ? (this.#dives.get(dive.id)?.binnedAt ?? this.#services.clock.now()) : null;
    this.#dives.set(dive.id, { dive, binnedAt, ...this.#stamp(dive.id, 1) });
    this.#tombstones.delete(dive.id);
  }

  remove(id: string, duplicateOf: string | null = null): void {
    this.#tombstones.set(id, { id, duplicateOf, ...this.#stamp(id, 1) });
    this.#dives.delete(id);
  }

  /** Has the devices fetch a dive or its tombstone again, unchanged. */
  resend(id: string): void {
    const known = this.#dives.get(id) ?? this.#tombstones.get(id);
    if (known) Object.assign(known, this.#stamp(id, 0));
  }

  async startNewEpoch(): Promise<void> {
    await startNewEpochs(this.#tx, this.userId);
    const { epoch } = await this.#tx
      .selectFrom('syncCounters')
      .select('epoch')
      .where('userId', '=', this.userId)
      .executeTakeFirstOrThrow();
    this.epoch = epoch;
  }

  async save(): Promise<void> {
    if (this.#changed.size === 0) return;
    const { userId, counter } = this;
    const ids = [...this.#changed.keys()];
    const changes = [...this.#changed]
      .map(([id, before]) => ({ before, after: this.find(id) ?? null }))
      .filter(({ before, after }) => before !== after);
    const purgedProfileIds = changes.flatMap(({ before, after }) => (after ? [] : (before?.profile?.id ?? [])));
    this.#changed.clear();

    await saveDives(
      this.#tx,
      userId,
      ids.flatMap((id) => this.#dives.get(id) ?? []),
    );
    await saveTombstones(
      this.#tx,
      userId,
      ids.flatMap((id) => this.#tombstones.get(id) ?? []),
    );
    await deleteUnusedProfiles(this.#tx, userId, purgedProfileIds);
    await this.#tx.updateTable('syncCounters').set({ counter }).where('userId', '=', userId).execute();
    if (changes.length > 0) await this.#services.events.emit(this.#tx, 'dives.changed', { userId, changes });
    this.#services.live.hint(this.#tx, [userId], { topic: 'logbook', id: String(counter) });
  }

  #stamp(id: string, revisions: number): Pick<DiveRecord, 'userId' | 'seq' | 'revision'> {
    if (!this.#changed.has(id)) this.#changed.set(id, this.find(id) ?? null);
    const revision = (this.#dives.get(id) ?? this.#tombstones.get(id))?.revision ?? 0;
    return { userId: this.userId, seq: ++this.counter, revision: revision + revisions };
  }
}
