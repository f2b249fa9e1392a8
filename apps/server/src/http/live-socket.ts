import websocket from '@fastify/websocket';
import { AppError } from '@scuba-social/core/errors';
import { LIVE_PATH } from '@scuba-social/core/live';
import type { FastifyInstance } from 'fastify';
import { type Authenticator, signedIn, viewerOf } from '../access/index.ts';
import { type NoticeChannel, SocketHub } from '../infra/index.ts';

/** A client that does not answer a close must not hold up a shutdown. */
const SOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 2000 };

/** Register it before any hook that can refuse a request: the plugin closes only the refused sockets that it has seen. */
export async function acceptSockets(app: FastifyInstance): Promise<void> {
  // What a client does wrong on its socket is no fault of the server's, and is not logged.
  await app.register(websocket, { options: SOCKET_OPTIONS, errorHandler: (_error, socket) => socket.terminate() });
  app.addHook('onRequest', (request, _reply, done) => {
    done(request.ws && request.routeOptions.url !== LIVE_PATH ? new AppError('not_found') : undefined);
  });
}

export function addLiveRoute(app: FastifyInstance, notices: NoticeChannel, authenticate: Authenticator): void {
  const hub = new SocketHub();
  notices.on('notice', (notice) => hub.deliver(notice));
  notices.on('reconnected', () => hub.closeAll());

  app.get(LIVE_PATH, { websocket: true, config: { access: signedIn } }, (socket, request) => {
    const { userId, sessionId } = viewerOf(request, signedIn);
    const { headers } = request;
    hub.add(socket, { userId, sessionId, isStillSignedIn: async () => (await authenticate(headers)) !== null });
  });
}
