import pg from 'pg';
import type { Log } from '../log.ts';

const CONNECT_TIMEOUT_MS = 30_000;

function parseSafeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${text} does not fit a JavaScript number.`);
  return value;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, parseSafeInteger);
// Neither is an instant, and a Date would read it in this machine's zone.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.TIMESTAMP, (text) => text.replace(' ', 'T'));

export function connectionOptions(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling costs more than any of our queries takes to run.
    options: '-c jit=off -c TimeZone=UTC -c DateStyle=ISO',
  };
}

/** Connects on first use. */
export function createPool(url: string, size: number, log: Log): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(url), max: size });
  // An `error` event with no listener would end the process. The pool drops the connection and opens another.
  pool.on('connect', (client) =>
    client.on('error', (err) => {
      if (!pool.ending) log.warn({ err }, 'Lost a database connection');
    }),
  );
  pool.on('error', () => {});
  return pool;
}
