import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { setIdentity } from './identity.ts';
import { send } from './send.ts';

let answer: RequestListener;
const server = createServer((request, response) => answer(request, response));
await once(server.listen(0, '127.0.0.1'), 'listening');
const onRefused = vi.fn();

beforeEach(() => setIdentity({ accountId: 'ana', token: 'secret', onRefused: onRefused.mockClear() }));
afterEach(() => vi.useRealTimers());
afterAll(() => void server.close().closeAllConnections());

const get = (accountId?: string) =>
  send(new Request(`http://127.0.0.1:${(server.address() as AddressInfo).port}/api/me`), accountId);

test('names the account and sends its token', async () => {
  answer = ({ headers }, response) => response.end(JSON.stringify(headers));
  expect(await (await get()).json()).toMatchObject({ 'x-account-id': 'ana', authorization: 'Bearer secret' });
});

test("a refusal expires the sign-in, unless it was of an earlier account's request", async () => {
  answer = (_request, response) => response.writeHead(401).end('{"error":{"code":"unauthenticated","message":"No"}}');

  await expect(get('ben')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onRefused).not.toHaveBeenCalled();
  await expect(get()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onRefused).toHaveBeenCalledOnce();
});

test.each<[string, RequestListener]>([
  ['a dropped connection', (request) => request.socket.destroy()],
  ["a proxy's error", (_request, response) => response.writeHead(502).end('Bad gateway')],
  ["a proxy's own 401", (_request, response) => response.writeHead(401).end()],
  [
    "a hotel's sign-in page",
    (_request, response) => response.writeHead(200, { 'content-type': 'text/html' }).end('<p>'),
  ],
  ['silence', () => vi.advanceTimersByTime(20_000)],
])('%s is an unreachable server, and leaves the sign-in alone', async (_name, listener) => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  answer = listener;

  await expect(get()).rejects.toMatchObject({ name: 'AppError', code: 'unavailable' });
  expect(onRefused).not.toHaveBeenCalled();
});
