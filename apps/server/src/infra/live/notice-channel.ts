import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import pg from 'pg';
import { connectionOptions, type Db } from '../database/index.ts';
import { type Poller, startPoller } from '../jobs/poller.ts';
import type { Log } from '../log.ts';
import { type Notice, packNotices } from './notice.ts';

const CHANNEL = 'live';
const CONNECTION_NAME = 'scuba-social live';
const CHECK_MS = 1000;
const QUERY_TIMEOUT_MS = 20_000;
const MAX_UNSENT = 50_000;

/**
 * Carries notices between servers on one connection of its own. A NOTIFY inside a write transaction would make
 * all commits queue behind each other, so notices are sent afterwards, in batches.
 */
export class NoticeChannel extends EventEmitter<{ notice: [Notice]; reconnected: [] }> {
  readonly #url: string;
  readonly #log: Log;
  #client: pg.Client | undefined;
  #poller: Poller | undefined;
  #unsent: Notice[] = [];

  constructor(url: string, log: Log) {
    super();
    this.#url = url;
    this.#log = log;
  }

  /** Cuts every server's channel. Each then has its clients reconnect, and so read everything afresh. */
  static async reconnectAll(db: Db): Promise<void> {
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = ${CONNECTION_NAME} and datname = current_database() and usename = current_user`.execute(
      db,
    );
  }

  async open(): Promise<void> {
    this.#client = await this.#connect();
    this.#poller = startPoller(
      () => this.#exchange(),
      CHECK_MS,
      (err) => this.#log.warn({ err }, 'Live updates are interrupted'),
    );
  }

  send(notice: Notice): void {
    if (this.#unsent.length < MAX_UNSENT) this.#unsent.push(notice);
    this.#poller?.wake();
  }

  async close(): Promise<void> {
    await this.#poller?.stop();
    if (this.#client) await this.#exchange().catch((err) => this.#log.warn({ err }, 'Some live updates were not sent'));
    await this.#client?.end();
  }

  /** Sends what is waiting. With nothing to send, the same query shows whether the connection still stands. */
  async #exchange(): Promise<boolean> {
    if (!this.#client) {
      this.#client = await this.#connect();
      this.emit('reconnected');
    }
    const client = this.#client;
    const notices = this.#unsent.splice(0);
    try {
      await client.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL,
        packNotices(notices),
      ]);
    } catch (error) {
      // What the database itself refused would be refused again.
      const refused = error instanceof pg.DatabaseError && error.severity === 'ERROR';
      if (!refused) this.#unsent = notices.concat(this.#unsent);
      this.#client = undefined;
      await client.end();
      throw error;
    }
    return this.#unsent.length > 0;
  }

  async #connect(): Promise<pg.Client> {
    const client = new pg.Client({
      ...connectionOptions(this.#url),
      application_name: CONNECTION_NAME,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', () => this.#poller?.wake());
    client.on('notification', ({ payload = '[]' }) => {
      for (const notice of JSON.parse(payload) as Notice[]) this.emit('notice', notice);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return client;
  }
}
