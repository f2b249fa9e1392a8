import { wrap } from 'comlink';
import type { OpenInWorker } from './sql.worker.ts';
import type { SqlDriver } from './types.ts';

const WORKER_URL = '/dist/sql-worker.js';

function deleteIndexedDb(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.deleteDatabase(name);
    request.onsuccess = () => resolve();
    // Another tab still has it open. That tab follows the sign-out, and the deletion then goes through.
    request.onblocked = () => resolve();
    request.onerror = () => reject(request.error);
  });
}

export async function openDriver(name: string): Promise<SqlDriver> {
  if (!isSecureContext) throw new Error('Open the app over HTTPS: browsers keep a logbook only for a secure address.');
  // Asks the browser not to evict unsynced dives when the disk runs low. It may decline.
  void navigator.storage.persist();

  const worker = new Worker(WORKER_URL, { type: 'module' });
  const failedToLoad = new Promise<never>((_, reject) => {
    worker.onerror = () => reject(new Error('The storage engine could not be loaded.'));
  });
  const connection = await Promise.race([wrap<OpenInWorker>(worker)(name), failedToLoad]);
  const channel = new BroadcastChannel(name);

  const close = async (): Promise<void> => {
    await connection.close();
    channel.close();
    worker.terminate();
  };
  return {
    exec: (sql) => connection.exec(sql),
    all: (sql, params) => connection.all(sql, params),
    close,
    destroy: () => close().then(() => deleteIndexedDb(name)),
    windows: {
      tell: (topics) => channel.postMessage(topics),
      listen: (listener) =>
        channel.addEventListener('message', (event: MessageEvent<string[]>) => listener(event.data)),
    },
  };
}
