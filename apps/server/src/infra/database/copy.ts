import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { from, to } from 'pg-copy-streams';
import type { Log } from '../log.ts';
import { createDb, type Tx, transact } from './database.ts';
import { createPool } from './pool.ts';

/** Streams rows to and from gzipped files in the text format of `COPY`, which every version of PostgreSQL reads. */
export interface Copier {
  toFile(query: string, path: string): Promise<void>;
  /** `target` is a table and its columns. */
  fromFile(target: string, path: string): Promise<void>;
}

/** Like `transact`, on a connection of its own, with a copier that works inside the transaction. */
export async function transactWithCopy<Result>(
  url: string,
  log: Log,
  work: (tx: Tx, copy: Copier) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(url, 1, log);
  try {
    // Kysely hides its connection. In a pool of one, it can only be this.
    const client = await pool.connect();
    client.release();
    const copy: Copier = {
      toFile: (query, path) =>
        pipeline(
          client.query(to(`copy (${query}) to stdout`)),
          createGzip(),
          createWriteStream(path, { mode: 0o600, flush: true }),
        ),
      fromFile: (target, path) =>
        pipeline(createReadStream(path), createGunzip(), client.query(from(`copy ${target} from stdin`))),
    };
    return await transact(createDb(pool), (tx) => work(tx, copy));
  } finally {
    await pool.end();
  }
}
