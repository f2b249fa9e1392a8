import { hash } from 'node:crypto';
import { newId } from '@scuba-social/core/common';
import { aDive } from '@scuba-social/core/logbook/testing';
import fc from 'fast-check';
import { afterAll, expect, test, vi } from 'vitest';
import { publishTrip } from './features/offerings/testing/index.ts';
import { openShop } from './features/operators/testing/index.ts';
import { fileReport } from './features/reports/testing/index.ts';
import { siteInput } from './features/sites/testing/index.ts';
import { badValues, goodValue } from './testing/bad-values.ts';
import { befriend, createOutbox, startTestServer, uploadDives } from './testing/index.ts';
import { holdSeats, payShare } from './workflows/booking/testing/index.ts';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
/** Bad requests for each operation. The largest has some hundreds. */
const RUNS = Number(process.env.PROPERTY_RUNS ?? 16);
const TRIES_FOR_A_GOOD_REQUEST = 12;
/** Written only where the caller may not read. */
const PRIVATE = 'Zanzibarnacle';
/** Replaced by a new id in each request, which would otherwise be taken for a retry of the one before. */
const FRESH_ID = '01890000-0000-7000-8000-00000000f1e5';

const server = await startTestServer({ providers: createOutbox().providers });
afterAll(server.close);
// A limit would answer in place of the handlers.
vi.spyOn(server.services.limiter, 'consume').mockResolvedValue();

/** A shop's owner with one of everything, and the ids by what the API calls them. */
async function furnish(text, visibility) {
  const shop = await openShop(server);
  const { owner } = shop;
  const [friend, staff] = [await server.signUp(), await shop.hire()];
  await befriend(owner, friend);
  const { offering, slot } = await publishTrip(server, { shop, capacity: 100 });
  const booking = await payShare(server, owner, await holdSeats(owner, slot, [{}, { name: text }]), 'deposit');
  const site = newId();
  await owner.put(`/api/sites/${site}`, siteInput({ description: text, suggest: false }));
  const [dive] = await uploadDives(owner, [{ notes: text, visibility }]);
  const post = await owner.post('/api/posts', { kind: 'social', text, visibility });
  const conversation = await owner.post('/api/conversations', { type: 'friend', id: friend.id });
  const message = await owner.post(`/api/conversations/${conversation.id}/messages`, { text, requestId: newId() });
  const ids = {
    operator: shop.id,
    user: friend.id,
    member: staff.id,
    offering: offering.id,
    slot: slot.id,
    booking: booking.id,
    participant: booking.participants[0].id,
    site,
    dive: dive.id,
    post: post.id,
    report: (await fileReport(owner)).id,
    conversation: conversation.id,
    message: message.id,
  };
  return { owner, friend, ids, code: booking.groupCode };
}

const { owner: caller, friend, ids: own, code } = await furnish('Mantas', 'public');
const stranger = await furnish(PRIVATE, 'private');
await server.db.updateTable('users').set({ isModerator: true }).where('id', '=', caller.id).execute();
await friend.post('/api/flags', { type: 'post', id: own.post, reason: 'spam' });
const photoId = await caller.uploadPhoto();
const listedSite = (await caller.get('/api/sites?limit=1')).items[0].id;
const ids = {
  ...own,
  ...{ site: listedSite, target: listedSite, parent: own.post, shop: own.operator, owner: caller.id },
  ...{ people: own.user, friend: own.user, block: own.user, diver: own.user, author: own.user, request: FRESH_ID },
};

const inDays = (days) => new Date(server.clock.now().getTime() + days * 86_400_000).toISOString().slice(0, 19);
const TEXT_BY_NAME = [
  [/^code$/, code],
  [/^e?mail$/i, `${FRESH_ID}@example.com`],
  [/^country$/, 'US'],
  [/^currency$/, 'USD'],
  [/^timeZone$/, 'America/New_York'],
  [/^phone$/, '+14155550123'],
  [/^website$/, 'https://dive.example.org'],
  [/^password$/, 'a long enough password'],
  [/^start(At)?$/, inDays(9)],
  [/^end(At)?$/, inDays(10)],
];

/** Where the description does not say enough to make one up. */
const GOOD_BODIES = {
  '/api/reports': { type: 'conditions', severity: 'danger', lat: 0, lng: 0, text: 'Surge', waterTempC: 20 },
  '/api/sync': {
    epoch: null,
    cursor: 0,
    units: 'metric',
    mutations: [{ id: FRESH_ID, version: 1, type: 'create', diveId: FRESH_ID, dive: aDive({ id: FRESH_ID }) }],
  },
};

function sourcesFor(path) {
  let state = (hash('sha256', `${SEED} ${path}`, 'buffer').readUInt32LE() % 2_147_483_646) + 1;
  return {
    random() {
      state = (state * 48_271) % 2_147_483_647;
      return state / 2_147_483_647;
    },
    foreignId: (id) => stranger.ids[Object.keys(ids).find((noun) => ids[noun] === id)] ?? stranger.owner.id,
    likely(name, { type, format, pattern, minimum = 0, maximum = 10 }) {
      if (type === 'number' || type === 'integer') {
        // The price, the deposit and the balance, for the routes that ask what the caller was shown.
        if (name.endsWith('Minor')) return [20_000, 5000, 15_000][Math.floor(this.random() * 3)];
        return Math.min(Math.max(minimum, 10), maximum);
      }
      const noun = name === 'id' ? path.match(/([\w-]+?)s?\/\{id\}/)?.[1] : name.replace(/Ids?$/, '');
      // Some records are made under an id that the client chose.
      if (format === 'uuid') return name === 'id' && this.random() < 0.2 ? FRESH_ID : (ids[noun] ?? FRESH_ID);
      if (format === 'email') return `${FRESH_ID}@example.com`;
      if (format === 'date') return inDays(/^(to|until|end)/.test(name) ? 12 : -1).slice(0, 10);
      if (format === 'date-time') return `${inDays(9)}Z`;
      const likely = [TEXT_BY_NAME.find(([names]) => names.test(name))?.[1], 'Reef', photoId];
      const fitting = likely.find((text) => text && new RegExp(pattern ?? '').test(text));
      return fitting ?? fc.sample(fc.stringMatching(new RegExp(pattern)), { seed: SEED, numRuns: 1 })[0];
    },
  };
}

function requestSchema({ parameters = [], requestBody }) {
  const partOf = (place) => {
    const given = parameters.filter((parameter) => parameter.in === place);
    const properties = Object.fromEntries(given.map(({ name, schema }) => [name, schema]));
    return { type: 'object', properties, required: given.filter((one) => one.required).map(({ name }) => name) };
  };
  const body = requestBody?.content['application/json']?.schema;
  const properties = { params: partOf('path'), query: partOf('query'), ...(body && { body }) };
  return { type: 'object', properties, required: Object.keys(properties) };
}

/** Half of a surrogate pair goes into an address as the bytes that it would have. */
const encode = (value) =>
  encodeURIComponent(String(value).slice(0, 1200).replaceAll('\ud800', '\ue000')).replaceAll('%EE%80%80', '%ED%A0%80');

async function send({ method, path }, request) {
  const { params, query, body } = JSON.parse(JSON.stringify(request ?? {}).replaceAll(FRESH_ID, newId())) ?? {};
  const search = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}=${encode(one)}`),
  );
  const url = `${path.replace(/\{(\w+)\}/g, (_, name) => encode(params?.[name]))}?${search.join('&')}`;
  const answer = await caller.request(method, url, method === 'GET' ? undefined : body);
  const isLeak = !Buffer.isBuffer(answer.body) && JSON.stringify(answer.body ?? '').includes(PRIVATE);
  const sent = `${method} ${url.slice(0, 300)} ${JSON.stringify(body)?.replace(/[^"]{60,}/g, '…')}`;
  expect.soft(answer.status, sent).toBeLessThan(500);
  expect.soft(isLeak, `Another user's data in the answer to ${sent}`).toBe(false);
  // So that a route added later is called with real ids too.
  const id = answer.body?.id ?? answer.body?.items?.[0]?.id;
  if (id) ids[path.match(/([\w-]+?)s?$/)?.[1]] ??= id;
  return answer.status;
}

/** Changes first, so that reads meet what they stored. What takes something away comes last, and the shop after its parts. */
function turnOf({ method, path }) {
  if (path.endsWith('/sign-out')) return 1000;
  if (method === 'DELETE') return 900 - path.length;
  if (method === 'GET') return 100 + path.length;
  if (/deletion|cancel|suspend|block|hide|status|attendance|pause|close/.test(path)) return 500;
  return path.split('/').length;
}

const operations = Object.entries((await caller.get('/api/openapi.json')).paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, method: method.toUpperCase(), path })),
  )
  .sort((a, b) => turnOf(a) - turnOf(b));
const succeeded = new Set();

test.each(operations)('$method $path answers bad input without failing or leaking', async (operation) => {
  const sources = sourcesFor(operation.path);
  const schema = requestSchema(operation);
  let good: unknown;
  for (let tries = 0, best = Infinity; tries < TRIES_FOR_A_GOOD_REQUEST && best > 299; tries++) {
    const request = goodValue(sources, schema, '', [1, 0.5, 0][tries % 3]);
    request.body = GOOD_BODIES[operation.path] ?? request.body;
    const status = await send(operation, request);
    // One that its handler refuses has still come further than one that its schema refuses.
    const rank = { 409: 301, 404: 302 }[status] ?? status;
    if (rank < best) [good, best] = [request, rank];
    if (status < 300) succeeded.add(operation);
  }

  const bad = [...badValues(sources, schema, '', good)].map((request) => ({ request, turn: sources.random() }));
  for (const { request } of bad.sort((a, b) => a.turn - b.turn).slice(0, RUNS)) await send(operation, request);
});

test('got through to most handlers, and left no job that fails', async () => {
  expect(succeeded.size).toBeGreaterThan(150);
  await server.runJobs();
});
