import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Factory } from '@journeyapps/wa-sqlite';
import loadSqlite from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs';
import type { SqlDriver } from '../types.ts';
import { wasmConnection } from '../wasm-connection.ts';

const wasmPath = createRequire(import.meta.url).resolve('@journeyapps/wa-sqlite/dist/wa-sqlite.wasm');

/** Like a file on a device, it keeps its content when closed, so a test can open it again as a restarted app would. */
export async function openMemoryDriver(): Promise<SqlDriver> {
  // An engine of its own, since one engine's calls share scratch memory and must not interleave.
  const sqlite = Factory(await loadSqlite({ wasmBinary: await readFile(wasmPath) }));
  const connection = wasmConnection(sqlite, await sqlite.open_v2(':memory:'));
  return { ...connection, close: async () => {}, destroy: connection.close };
}
