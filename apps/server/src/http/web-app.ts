import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { AppError } from '@scuba-social/core/errors';
import type { FastifyInstance } from 'fastify';
import { anyone } from '../access/index.ts';
import { StartupError } from '../infra/index.ts';
import { POLICY_MARK } from './content-policy.ts';

/** The build puts a hash of the content in the name of each file here. */
const HASHED = /^assets\//;
/** An unknown API route, or a path that leaves the folder. */
const NOT_OURS = /^(api|media)(\/|$)|(^|\/)\.\.(\/|$)|^\/|[\0\\]/;
/** A missing file must not be answered with the app's page. */
const FILE = /\.\w+$/;

/** Serves the web build, and its page for any path that may be one of the app's screens. */
export async function serveWebApp(
  app: FastifyInstance,
  webDir: string,
  policy: Record<string, string[]>,
): Promise<void> {
  if (!existsSync(join(webDir, 'index.html'))) throw new StartupError(`WEB_DIR: ${webDir} holds no index.html`);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: policy },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true, cacheControl: false });

  const route = { config: { access: anyone }, schema: { hide: true } };
  app.get('/sw.js', route, async (_request, reply) => {
    const script = await readFile(join(webDir, 'sw.js'), 'utf8').catch((cause) => {
      throw new AppError('not_found', undefined, { cause });
    });
    reply.header('cache-control', 'no-cache').type('text/javascript; charset=utf-8');
    return script.replace(POLICY_MARK, hash('sha256', JSON.stringify(policy)));
  });
  app.get<{ Params: { '*': string } }>('/*', route, (request, reply) => {
    const path = request.params['*'];
    if (NOT_OURS.test(path)) throw new AppError('not_found');
    reply.header('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(FILE.test(path) ? path : 'index.html');
  });
}
