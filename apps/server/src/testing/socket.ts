import { once } from 'node:events';
import { type Hint, LIVE_PATH } from '@scuba-social/core/live';
import { WebSocket } from 'ws';

/** An open socket, with the hints that it has received and a promise of its close code. */
export async function openSocket(baseUrl: string, headers: Record<string, string>, query = '') {
  const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + LIVE_PATH + query, { headers });
  const hints: Hint[] = [];
  socket.on('message', (data) => hints.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('error', () => socket.terminate());
  await once(socket, 'open');
  return { socket, hints, closed };
}
