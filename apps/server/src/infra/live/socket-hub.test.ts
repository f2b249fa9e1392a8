import { EventEmitter } from 'node:events';
import { SIGNED_OUT_CLOSE_CODE } from '@scuba-social/core/live';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { BEATS_PER_RECHECK, HEARTBEAT_MS, MAX_SOCKETS_PER_USER, SocketHub } from './socket-hub.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function connect(hub, { answers = true, signedIn = true, bufferedAmount = 0 } = {}) {
  const end = (how) => socket.emit('close', Object.assign(socket, { ended: how }));
  const socket = Object.assign(new EventEmitter(), {
    bufferedAmount,
    send: vi.fn(),
    ping: () => answers && socket.emit('pong'),
    close: end,
    terminate: () => end('terminated'),
  });
  hub.add(socket, { userId: 'ana', sessionId: 'phone', isStillSignedIn: async () => signedIn });
  return socket;
}

test('drops a socket that goes silent or outlives its sign-in', async () => {
  const hub = new SocketHub();
  const sockets = [connect(hub), connect(hub, { answers: false }), connect(hub, { signedIn: false })];
  await vi.advanceTimersByTimeAsync(HEARTBEAT_MS * BEATS_PER_RECHECK);

  expect(sockets.map((socket) => socket.ended)).toEqual([undefined, 'terminated', SIGNED_OUT_CLOSE_CODE]);
  expect(vi.getTimerCount()).toBe(1);
});

test('drops a client that does not read, rather than buffer for it', () => {
  const hub = new SocketHub();
  const [slow, quick] = [connect(hub, { bufferedAmount: 1e6 }), connect(hub)];
  hub.deliver({ kind: 'hint', to: ['ana'], hint: { topic: 'reef', id: '1' } });

  expect(slow.ended).toBe('terminated');
  expect(quick.send).toHaveBeenCalledExactlyOnceWith('{"topic":"reef","id":"1"}');
});

test("closes a user's oldest socket past the limit", () => {
  const hub = new SocketHub();
  const sockets = Array.from({ length: MAX_SOCKETS_PER_USER + 1 }, () => connect(hub));
  expect(sockets.filter((socket) => socket.ended)).toEqual([sockets[0]]);
});
