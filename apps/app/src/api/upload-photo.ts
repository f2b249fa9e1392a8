import { connection } from './connection';
import { send } from './send.ts';

/** Sending the same id again is harmless. */
export async function uploadPhoto(accountId: string, photoId: string, jpeg: Uint8Array): Promise<void> {
  const init = { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body: jpeg as Uint8Array<ArrayBuffer> };
  await send(new Request(`${connection.serverUrl}/api/media/${photoId}`, init), accountId);
}
