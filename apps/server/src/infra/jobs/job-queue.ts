import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import { type Clock, DAY_S, HOUR_S, MINUTE_S } from '../clock.ts';
import type { Tx } from '../database/index.ts';
import type { Log } from '../log.ts';
import { type Job, LANES, type Lane, type Worker } from './job.ts';
import { type Poller, startPoller } from './poller.ts';

const POLL_MS = 2000;
const CONCURRENCY: Record<Lane, number> = { prompt: 4, bulk: 1 };
/** The delay doubles with each try, so the last comes some hours after the first. */
const RETRIES = { retryLimit: 10, retryDelay: 10, retryBackoff: true, expireInSeconds: 15 * MINUTE_S };

/** What is stored for each job. A lane is one pg-boss queue, since every queue costs a table and a poll. */
interface Envelope {
  name: string;
  payload?: unknown;
  runAt?: Date | undefined;
}

type Outcome = { status: 'done' } | { status: 'failed'; error: unknown };

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #pool: pg.Pool;
  readonly #clock: Clock;
  readonly #log: Log;
  readonly #workers = new Map<string, Worker>();
  readonly #pollers = new Map<Poller, Lane | 'schedules'>();

  constructor(pool: pg.Pool, clock: Clock, log: Log) {
    this.#pool = pool;
    this.#clock = clock;
    this.#log = log;
    this.#boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      schedule: false,
      // A finished run is what stops a schedule from running twice in its period, so it must outlast the longest.
      archiveCompletedAfterSeconds: DAY_S + HOUR_S,
      deleteAfterDays: 7,
    });
    this.#boss.on('error', (err) => log.error({ err }, 'The job queue failed'));
  }

  /** The job exists if and only if `tx` commits. */
  async enqueue<Payload>(tx: Tx, job: Job<Payload>, payload: Payload, { runAt }: { runAt?: Date } = {}): Promise<void> {
    // pg-boss goes by real time, so what it is told is the wait.
    const waitMs = runAt ? runAt.getTime() - this.#clock.now().getTime() : 0;
    await this.#boss.send(job.lane, { name: job.name, payload, runAt } satisfies Envelope, {
      ...RETRIES,
      ...(waitMs > 0 && { startAfter: new Date(Date.now() + waitMs) }),
      db: { executeSql: (text, values) => tx.executeQuery(CompiledQuery.raw(text, values)) },
    });
    if (waitMs <= 0) tx.afterCommit(() => this.#wake(job.lane));
  }

  register(worker: Worker): void {
    if (this.#workers.has(worker.name)) throw new Error(`Two workers are named ${worker.name}.`);
    this.#workers.set(worker.name, worker);
  }

  get schedules(): Worker[] {
    return [...this.#workers.values()].filter((worker) => worker.everyS !== undefined);
  }

  /** Creates or migrates the queue's tables. Jobs can be enqueued from here on. */
  async open(): Promise<void> {
    await this.#boss.start();
    for (const lane of LANES) await this.#boss.createQueue(lane);
  }

  startWorking(): void {
    const onError = (err: unknown): void => this.#log.error({ err }, 'The job queue failed');
    for (const lane of LANES) {
      const step = async (): Promise<boolean> => (await this.runNext(lane)) !== undefined;
      for (let slot = 0; slot < CONCURRENCY[lane]; slot++) this.#pollers.set(startPoller(step, POLL_MS, onError), lane);
    }
    const step = (): Promise<boolean> => this.enqueueSchedules().then(() => false);
    this.#pollers.set(startPoller(step, MINUTE_S * 1000, onError), 'schedules');
  }

  /** Enqueues each schedule that no server has yet enqueued in its current period. */
  async enqueueSchedules(): Promise<void> {
    for (const { name, everyS } of this.schedules) {
      const once = { singletonKey: name, singletonSeconds: everyS, retryLimit: 0 };
      await this.#boss.send('bulk', { name } satisfies Envelope, once);
    }
  }

  /** Runs one job and tells how it went, or gives undefined if none is due. */
  async runNext(lane: Lane): Promise<Outcome | undefined> {
    const [job] = await this.#boss.fetch<Envelope>(lane);
    if (!job) return undefined;
    const { name, payload } = job.data;
    try {
      const worker = this.#workers.get(name);
      // During an upgrade a newer server may have enqueued it, and can take it on a later try.
      if (!worker) throw new Error(`No worker is named ${name}.`);
      await worker.run(payload);
    } catch (error) {
      this.#log.error({ err: error, job: name, jobId: job.id }, 'A job failed');
      await this.#boss.fail(lane, job.id);
      return { status: 'failed', error };
    }
    await this.#boss.complete(lane, job.id);
    return { status: 'done' };
  }

  /** `due` jobs wait for a worker, `retrying` ones have failed before, and `failed` ones gave up in the last day. */
  async countByState(): Promise<Record<string, number>> {
    const { rows } = await this.#pool.query(`select
      count(*) filter (where state = 'created' and start_after <= now()) as due,
      count(*) filter (where state = 'active') as running,
      count(*) filter (where state = 'retry') as retrying,
      count(*) filter (where state = 'failed') as failed
      from pgboss.job`);
    return rows[0];
  }

  /** Waits for the jobs that are running. */
  async close(): Promise<void> {
    await Promise.all([...this.#pollers.keys()].map((poller) => poller.stop()));
    await this.#boss.stop({ graceful: false });
  }

  #wake(lane: Lane): void {
    for (const [poller, itsLane] of this.#pollers) if (itsLane === lane) poller.wake();
  }
}
