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

export class JobQueue {
  readonly #boss: PgBoss;
  readonly #clock: Clock;
  readonly #log: Log;
  readonly #workers = new Map<string, Worker>();
  readonly #pollers = new Map<Lane | 'schedules', Poller>();

  constructor(pool: pg.Pool, clock: Clock, log: Log) {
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
    const delayS = runAt ? Math.ceil((runAt.getTime() - this.#clock.now().getTime()) / 1000) : 0;
    await this.#boss.send(job.lane, { name: job.name, payload, runAt } satisfies Envelope, {
      ...RETRIES,
      ...(delayS > 0 && { startAfter: delayS }),
      db: { executeSql: (text, values) => tx.executeQuery(CompiledQuery.raw(text, values)) },
    });
    tx.afterCommit(() => this.#pollers.get(job.lane)?.wake());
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
      const step = async (): Promise<boolean> => (await this.runBatch(lane)).length > 0;
      this.#pollers.set(lane, startPoller(step, POLL_MS, onError));
    }
    const step = (): Promise<boolean> => this.enqueueSchedules().then(() => false);
    this.#pollers.set('schedules', startPoller(step, MINUTE_S * 1000, onError));
  }

  /** Enqueues each schedule that no server has yet enqueued in its current period. */
  async enqueueSchedules(): Promise<void> {
    for (const { name, everyS } of this.schedules) {
      const once = { singletonKey: name, singletonSeconds: everyS, retryLimit: 0 };
      await this.#boss.send('bulk', { name } satisfies Envelope, once);
    }
  }

  /** Runs a few of the jobs that are due, and tells how each went. */
  async runBatch(lane: Lane): Promise<PromiseSettledResult<void>[]> {
    const jobs = await this.#boss.fetch<Envelope>(lane, { batchSize: CONCURRENCY[lane] });
    return Promise.allSettled(jobs.map((job) => this.#run(lane, job)));
  }

  /** Waits for the jobs that are running. */
  async close(): Promise<void> {
    await Promise.all([...this.#pollers.values()].map((poller) => poller.stop()));
    await this.#boss.stop({ graceful: false });
  }

  async #run(lane: Lane, { id, data }: PgBoss.Job<Envelope>): Promise<void> {
    try {
      const worker = this.#workers.get(data.name);
      // During an upgrade a newer server may have enqueued it, and can take it on a later try.
      if (!worker) throw new Error(`No worker is named ${data.name}.`);
      await worker.run(data.payload);
      await this.#boss.complete(lane, id);
    } catch (err) {
      this.#log.error({ err, job: data.name, jobId: id }, 'A job failed');
      await this.#boss.fail(lane, id);
      throw err;
    }
  }
}
