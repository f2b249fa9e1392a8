import { ACCOUNT_HEADER } from '@scuba-social/core/accounts';
import { VISIBILITIES } from '@scuba-social/core/common';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { openApiDocument } from '../index.ts';
import { startTestServer } from '../testing/index.ts';
import { anyone, anyoneOrSignedIn, moderator, role, signedIn, visibleTo } from './index.ts';
import { requireOwnOrigin } from './origin.ts';

const self = role('self', async (viewer, { params }) => (params.id === viewer.userId ? viewer : null));

function routes(api) {
  const response = z.object({ userId: z.string().nullable() });
  for (const [name, access] of Object.entries({ anyone, anyoneOrSignedIn, signedIn, moderator, self })) {
    api.post(`/probe/${name}/:id`, { access, response }, async ({ viewer }) => ({ userId: viewer?.userId ?? null }));
  }
}
const server = await startTestServer({ features: [{ routes }] });
afterAll(server.close);
const [ana, mod] = [await server.signUp(), await server.signUp({ isModerator: true })];

test.each([
  ['anyone', [null, null, null]],
  ['anyoneOrSignedIn', [null, ana.id, mod.id]],
  ['signedIn', ['unauthenticated', ana.id, mod.id]],
  ['moderator', ['unauthenticated', 'not_allowed', mod.id]],
  ['self', ['unauthenticated', ana.id, 'not_allowed']],
])('%s admits whom it says, and hands over the viewer', async (name, expected) => {
  const callers = [server.signedOut, ana, mod];
  const answers = await Promise.all(callers.map((caller) => caller.request('POST', `/api/probe/${name}/${ana.id}`)));
  expect(answers.map(({ body }) => body.error?.code ?? body.userId)).toEqual(expected);
});

test('does not start with a route that declares no access', async () => {
  const routes = (api) => api.fastify.get('/api/forgotten', async () => 'secret');
  await expect(startTestServer({ env: server.env, features: [{ routes }] })).rejects.toThrow(
    'GET /api/forgotten does not declare who may call it.',
  );
});

test('every route that is not public refuses a signed-out caller', async () => {
  const guarded = Object.entries((await openApiDocument()).paths).flatMap(([path, methods]) =>
    Object.entries(methods)
      .filter(([, operation]) => operation['x-access'] !== 'public')
      .map(([method]) => [method.toUpperCase(), path.replace(/\{\w+\}/g, ana.id)]),
  );
  expect(guarded.length).toBeGreaterThan(0);
  for (const [method, path] of guarded) {
    expect((await server.signedOut.request(method, path)).status, `${method} ${path}`).toBe(401);
  }
});

test('refuses a request that is made for another account', async () => {
  const as = async (id) =>
    (await ana.request('POST', '/api/probe/signedIn/1', undefined, { [ACCOUNT_HEADER]: id })).status;
  expect([await as(ana.id), await as(mod.id)]).toEqual([200, 401]);
});

test("refuses a write from another site's page", async () => {
  const from = async (origin) => (await server.signedOut.request('POST', '/api/probe/anyone/1', {}, { origin })).status;
  expect([await from(server.url), await from('https://other.example'), await from('null')]).toEqual([200, 403, 403]);
});

test.each([
  ['POST', { origin: 'https://dive.example', host: 'backend:8080' }, true],
  ['POST', { origin: 'http://dive.example', host: 'dive.example' }, false],
  ['POST', { origin: 'https://sub.dive.example', host: 'dive.example' }, false],
  ['POST', { origin: 'https://other.example', authorization: 'Bearer x' }, true],
  ['GET', { origin: 'https://other.example' }, true],
  ['GET', { origin: 'https://other.example', upgrade: 'websocket' }, false],
])('behind HTTPS, %s with %o is allowed: %s', (method, headers, allowed) => {
  const check = () => requireOwnOrigin({ method, headers }, 'https://dive.example');
  if (allowed) expect(check).not.toThrow();
  else expect(check).toThrow('Not allowed');
});

test('the audience is the owner, and for community and public any signed-in user', async () => {
  async function seenBy(viewer) {
    const shared = { ownerId: sql`${ana.id}::uuid`, visibility: sql.ref('level') };
    const query = sql`select level from unnest(${VISIBILITIES}::text[]) level where ${visibleTo(viewer, shared)}`;
    return (await query.execute(server.db)).rows.map((row) => row.level);
  }
  expect(await seenBy({ userId: ana.id })).toEqual(VISIBILITIES);
  expect(await seenBy({ userId: mod.id })).toEqual(['community', 'public']);
  expect(await seenBy(null)).toEqual([]);
});
