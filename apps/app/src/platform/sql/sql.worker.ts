import { Factory } from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/wa-sqlite-async.mjs';
import { IDBBatchAtomicVFS } from '@journeyapps/wa-sqlite/src/examples/IDBBatchAtomicVFS.js';
import { expose, proxy } from 'comlink';
import { type WasmConnection, wasmConnection } from './wasm-connection.ts';

/** The package's types leave out this factory. */
interface VfsFactory {
  create(name: string, module: unknown, options: { lockPolicy: 'exclusive' }): Promise<SQLiteVFS>;
}

// Each page is one IndexedDB request, so large pages make few; the cache must hold a whole import batch.
const PAGE_SIZE = 'pragma page_size = 16384';
const PRAGMAS = 'pragma cache_size = -65536; pragma temp_store = memory';

async function open(name: string): Promise<WasmConnection> {
  const module: unknown = await loadSqlite();
  const sqlite = Factory(module);
  sqlite.vfs_register(
    await (IDBBatchAtomicVFS as unknown as VfsFactory).create(name, module, { lockPolicy: 'exclusive' }),
    true,
  );
  const connection = wasmConnection(sqlite, await sqlite.open_v2(name));
  // Refused once the database has content. Asking first would race with another tab that is creating it.
  await connection.exec(PAGE_SIZE).catch(() => undefined);
  await connection.exec(PRAGMAS);
  return proxy(connection);
}

export type OpenInWorker = typeof open;

expose(open);
