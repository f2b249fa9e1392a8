import { SIGNED_OUT_CLOSE_CODE } from '@scuba-social/core/live';
import type { WebSocket } from 'ws';
import type { Notice } from './notice.ts';

export const HEARTBEAT_MS = 30_000;
/** Catches a sign-in that expired, and a sign-out whose notice was lost. */
export const BEATS_PER_RECHECK = 10;
/** Clients have nothing to send but pings and pongs. */
export const MAX_FRAMES_PER_BEAT = 60;
export const MAX_SOCKETS_PER_USER = 20;
const MAX_BUFFERED_BYTES = 256 * 1024;
const RESTART_CLOSE_CODE = 1012;
const POLICY_CLOSE_CODE = 1008;

export interface Subscriber {
  userId: string;
  sessionId: string;
  isStillSignedIn(): Promise<boolean>;
}

/** This server's sockets, by user. */
export class SocketHub {
  readonly #users = new Map<string, Map<WebSocket, Subscriber>>();

  add(socket: WebSocket, subscriber: Subscriber): void {
    const sockets = this.#users.get(subscriber.userId) ?? new Map<WebSocket, Subscriber>();
    this.#users.set(subscriber.userId, sockets.set(socket, subscriber));
    // The oldest go, since they are the likeliest to be dead already.
    for (const old of [...sockets.keys()].slice(0, -MAX_SOCKETS_PER_USER)) old.close(POLICY_CLOSE_CODE);
    socket.on('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.#users.delete(subscriber.userId);
    });
    watch(socket, subscriber);
  }

  deliver(notice: Notice): void {
    if (notice.kind === 'disconnect') {
      for (const [socket, { sessionId }] of this.#users.get(notice.userId) ?? []) {
        if (sessionId === (notice.sessionId ?? sessionId)) socket.close(SIGNED_OUT_CLOSE_CODE);
      }
      return;
    }
    const message = JSON.stringify(notice.hint);
    for (const userId of notice.to === 'everyone' ? this.#users.keys() : notice.to) {
      for (const socket of this.#users.get(userId)?.keys() ?? []) {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(message);
      }
    }
  }

  /** Makes every client reconnect, which checks its sign-in again and makes it refetch what it may have missed. */
  closeAll(): void {
    for (const sockets of this.#users.values()) for (const socket of sockets.keys()) socket.close(RESTART_CLOSE_CODE);
  }
}

/** Drops a socket that goes silent, floods, or outlives its sign-in. */
function watch(socket: WebSocket, subscriber: Subscriber): void {
  let frames = 0;
  let beats = 0;
  for (const event of ['message', 'ping', 'pong']) {
    socket.on(event, () => {
      if (++frames > MAX_FRAMES_PER_BEAT) socket.terminate();
    });
  }
  const heartbeat = setInterval(async () => {
    if (beats > 0 && frames === 0) return socket.terminate();
    frames = 0;
    socket.ping();
    if (++beats % BEATS_PER_RECHECK !== 0) return;
    await subscriber.isStillSignedIn().then(
      (signedIn) => signedIn || socket.close(SIGNED_OUT_CLOSE_CODE),
      () => socket.close(RESTART_CLOSE_CODE),
    );
  }, HEARTBEAT_MS);
  socket.on('close', () => clearInterval(heartbeat));
}
