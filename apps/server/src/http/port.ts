import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { ERRORS, type ErrorBody } from '@scuba-social/core/errors';
import { StartupError } from '../infra/index.ts';

const CLOSE_GRACE_MS = 10_000;
/** Longer than the minute for which proxies keep an idle connection, so that they are the ones to close it. */
const KEEP_ALIVE_MS = 72_000;

/** A bound port. It answers 503 until it is given something to serve. */
export interface Port {
  server: Server;
  url: string;
  serve(listener: RequestListener): void;
  /** Lets the requests under way finish, for a while. */
  close(): Promise<void>;
}

const answerStarting: RequestListener = (_request, response) => {
  const body: ErrorBody = { error: { code: 'unavailable', message: 'The server is starting. Try again in a moment.' } };
  response.writeHead(ERRORS.unavailable.status, { 'content-type': 'application/json', 'retry-after': '1' });
  response.end(JSON.stringify(body));
};

function explain(error: NodeJS.ErrnoException, host: string, port: number, prefix: string): Error {
  const messages: Record<string, string> = {
    EADDRINUSE: `Port ${port} is already in use. Stop what is using it, or set ${prefix}PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set ${prefix}PORT to 1024 or above.`,
  };
  return new StartupError(messages[error.code ?? ''] ?? `Cannot listen on ${prefix}HOST ${host}: ${error.message}`);
}

/** `prefix` starts the names of the two settings, for messages. */
export async function bindPort(host: string, port: number, prefix = ''): Promise<Port> {
  let listener = answerStarting;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => listener(request, response));
  await once(server.listen(port, host), 'listening').catch((error) => {
    throw explain(error, host, port, prefix);
  });
  const shownHost = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return {
    server,
    url: `http://${isIPv6(shownHost) ? `[${shownHost}]` : shownHost}:${(server.address() as AddressInfo).port}`,
    serve(next) {
      listener = next;
    },
    async close() {
      // A connection that finishes its request after `close` would otherwise be kept alive.
      const reaper = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), CLOSE_GRACE_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(reaper);
      clearTimeout(deadline);
    },
  };
}
