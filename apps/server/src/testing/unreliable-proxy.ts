import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

const TURNS = ['works', 'fails', 'works', 'is slow', 'loses the answer', 'works', 'repeats'] as const;
const SLOW_MS = 300;

/** Stands before a provider's fake, and treats each request in the next of these ways. */
export async function startUnreliableProxy(targetUrl: string) {
  let count = 0;
  const server = createServer(async (request, response) => {
    const turn = TURNS[count++ % TURNS.length];
    const body = await text(request).catch(() => undefined);
    if (body === undefined || turn === 'fails') return void response.writeHead(503).end();
    const headers = { 'idempotency-key': String(request.headers['idempotency-key'] ?? '') };
    const forward = () => fetch(targetUrl + request.url, { method: request.method, headers, body: body || null });
    if (turn === 'is slow') await setTimeout(SLOW_MS);
    if (turn === 'repeats') await forward();
    const answer = await forward();
    if (turn === 'loses the answer') return void response.destroy();
    response.writeHead(answer.status, { 'content-type': 'application/json' }).end(await answer.text());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: (): void => server.close().closeAllConnections(),
  };
}
