import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { createProxyServer } from 'httpxy';

const SERVER_PATHS = /^\/(api|media)\//;

export async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Puts the server and Metro on one origin, as the server and the web build are, so that cookies work the same way. */
export function createDevProxy(targets: { server: string; metro: string }): Server {
  const proxy = createProxyServer();
  const route = ({ url = '/' }: IncomingMessage): { target: string } => ({
    target: SERVER_PATHS.test(url) ? targets.server : targets.metro,
  });
  return createServer((request, response) => {
    proxy.web(request, response, route(request)).catch(() => {
      if (!response.headersSent) response.writeHead(503, { refresh: '1' });
      response.end('Starting…');
    });
  }).on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket as Socket, route(request), head).catch(() => socket.destroy());
  });
}
