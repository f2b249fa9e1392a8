import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { openApiDocument } from '../../index.ts';
import { startTestServer } from '../../testing/index.ts';
import { openShop } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const shop = await openShop(server);
const callers = {
  owner: shop.owner,
  staff: await shop.hire(),
  otherOwner: (await openShop(server)).owner,
  removedStaff: await shop.hire(),
  diver: await server.signUp(),
  moderator: await server.signUp({ isModerator: true }),
};
await shop.owner.delete(`${shop.path}/members/${callers.removedStaff.id}`);

const ADMITTED = { 'operator-member': ['owner', 'staff'], 'operator-owner': ['owner'] };
/** A route that has one of these in its path is the owner's, whatever it declares. */
const OWNERS_BUSINESS = /payout|revenue|analytics|dashboard|wallet|campaign|marketing|invitation/;

// Read from the API's own description, so that a route added later is tested too.
const routes = Object.entries((await openApiDocument()).paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      rule: operation['x-access'],
    })),
  )
  .filter(({ path, rule }) => path.startsWith('/api/operators/') || rule in ADMITTED);

test('finds routes under both rules, and under no other', () => {
  expect(new Set(routes.map(({ rule }) => rule))).toEqual(new Set(Object.keys(ADMITTED)));
});

test('keeps payouts, revenue and marketing from staff', () => {
  expect(routes.filter(({ path, rule }) => OWNERS_BUSINESS.test(path) && rule !== 'operator-owner')).toEqual([]);
});

test.each(routes)('$method $path admits $rule', async ({ method, path, rule }) => {
  // Other ids name nothing, so those admitted are told of bad input or a missing record, and change nothing.
  const url = path.replace('{operatorId}', shop.id).replace(/\{\w+\}/g, newId());
  const admitted = [];
  for (const [name, caller] of Object.entries(callers)) {
    const { status, body } = await caller.request(method, url);
    if (status === 403) expect(body.error).toEqual({ code: 'not_allowed', message: 'Not allowed' });
    else admitted.push(name);
    expect(status).toBeLessThan(500);
  }
  expect(admitted).toEqual(ADMITTED[rule]);
});
