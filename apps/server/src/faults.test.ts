import { EventEmitter, once } from 'node:events';
import { chmod, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newId } from '@scuba-social/core/common';
import { aDive } from '@scuba-social/core/logbook/testing';
import { sumMinor } from '@scuba-social/core/money';
import { expect, onTestFinished, test, vi } from 'vitest';
import { publishTrip } from './features/offerings/testing/index.ts';
import { openShop } from './features/operators/testing/index.ts';
import { createLog, NoticeChannel } from './infra/index.ts';
import { startFakeStripe } from './infra/providers/payments/testing/fake-stripe.ts';
import { balanceOf } from './ledger/index.ts';
import { createClient, startEmbeddedDatabase, startTestServer } from './testing/index.ts';
import { startServerProcess } from './testing/server-process.ts';
import { startUnreliableProxy } from './testing/unreliable-proxy.ts';
import { partyOf } from './workflows/booking/testing/index.ts';

const KILLS = Number(process.env.FAULT_KILLS ?? 1);
const KILLS_PER_OTHER_FAULT = 7;
/** In each round, one diver more than there are seats. */
const SEATS = 3;
const DEPOSIT_MINOR = 5000;
const PATIENCE = { timeout: 120_000, interval: 100 };

/** Two servers and a PostgreSQL that can be killed, and a third server that only sets the stage. */
async function startInstallation() {
  const dataDir = await mkdtemp(join(tmpdir(), 'scuba-faults-'));
  onTestFinished(() => rm(dataDir, { recursive: true, force: true }));
  await chmod(dataDir, 0o711);
  const database = await startEmbeddedDatabase({ dataDir, log: createLog('silent') });
  onTestFinished(database.stop);
  const stripe = await startFakeStripe();
  onTestFinished(stripe.close);
  const proxy = await startUnreliableProxy(stripe.env.STRIPE_API_URL);
  onTestFinished(proxy.close);
  const stage = await startTestServer({
    env: { ...stripe.env, DATABASE_URL: database.url, DATA_DIR: dataDir, LOG_LEVEL: 'silent' },
  });
  onTestFinished(stage.close);
  const start = () => startServerProcess({ ...stage.env, STRIPE_API_URL: proxy.url });
  const servers = await Promise.all([start(), start()]);
  onTestFinished(() => Promise.all(servers.map((server) => server.close())));

  const faults = {
    async killServer(round) {
      await servers[round % 2].kill();
      servers[round % 2] = await start();
    },
    async crashDatabase() {
      const pidFile = await readFile(join(dataDir, 'database/cluster/postmaster.pid'), 'utf8');
      // PostgreSQL's "immediate" stop: it ends every process at once, and recovers from its log when it starts again.
      process.kill(Number.parseInt(pidFile, 10), 'SIGQUIT');
    },
    cutListeners: () => NoticeChannel.reconnectAll(stage.db),
  };
  return { stage, stripe, servers, faults };
}

test('loses and doubles nothing through killed servers, a crashed database and an unreliable provider', {
  timeout: 300_000 + KILLS * 60_000,
}, async () => {
  const { stage, stripe, servers, faults } = await startInstallation();
  const shop = await openShop(stage);
  stripe.finishOnboarding(stripe.all('account')[0].id);
  await shop.owner.post(`${shop.path}/payout-account`);
  const { addSlot } = await publishTrip(stage, { shop });
  const requests = new EventEmitter();
  let sent = 0;

  /** As the app does: the same request again, to either server, until one of them gives a verdict. */
  const insist = (headers, method, path, body, isFinal = (_body) => true) =>
    vi.waitFor(async () => {
      const answering = createClient(servers[sent++ % 2].url, headers).request(method, path, body);
      requests.emit(`sent ${sent}`);
      const answer = await answering;
      if (answer.status >= 500 || !isFinal(answer.body)) throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
      return answer.body;
    }, PATIENCE);

  async function pay(headers, booking) {
    const { payment } = await insist(headers, 'POST', `/api/bookings/${booking.id}/payments`, { kind: 'deposit' });
    const poll = (isFinal) => insist(headers, 'GET', `/api/payments/${payment.id}`, undefined, isFinal);
    const sessionId = (await poll(({ checkoutUrl }) => checkoutUrl)).checkoutUrl.split('/').at(-1);
    stripe.enterCard(sessionId, 'accepted');
    const event = stripe.event('checkout.session.completed', sessionId);
    await Promise.all([1, 2].map(() => insist(event.headers, 'POST', '/api/payments/webhook', event.body)));
    await poll(({ status }) => status === 'succeeded');
  }

  async function diveDay({ id, headers }, slot) {
    const post = (path, body) => insist(headers, 'POST', path, body);
    const dive = aDive({ notes: id });
    const mutations = [{ id: newId(), version: 1, type: 'create', diveId: dive.id, dive }];
    const thread = await post('/api/conversations', { type: 'shop', id: shop.id });
    const [booking] = await Promise.all([
      post('/api/bookings', { id: newId(), slotId: slot.id, participants: partyOf(1) }),
      post('/api/sync', { epoch: null, cursor: 0, units: 'metric', mutations }),
      post('/api/posts', { kind: 'social', text: id, visibility: 'public', requestId: newId() }),
      post(`/api/conversations/${thread.id}/messages`, { text: id, requestId: newId() }),
    ]);
    if (booking.error) return expect(booking.error.code).toBe('not_enough_seats');
    await pay(headers, booking);
  }

  const plan = Array.from({ length: KILLS }, (_, kill) =>
    kill % KILLS_PER_OTHER_FAULT === 0 ? ['cutListeners', 'killServer', 'crashDatabase'] : ['killServer'],
  ).flat();
  const rounds = [];
  for (const [round, fault] of plan.entries()) {
    const divers = await Promise.all(Array.from({ length: SEATS + 1 }, () => stage.signUp()));
    rounds.push({ fault, divers, slot: await addSlot({ capacity: SEATS, startsInHours: 24 * (8 + round) }) });
  }
  for (const [round, { fault, divers, slot }] of rounds.entries()) {
    // A round sends 35 requests or more, so each fault strikes at another point of one.
    const striking = once(requests, `sent ${sent + 6 + ((round * 11) % 29)}`).then(() => faults[fault](round));
    await Promise.all([striking, ...divers.map((diver) => diveDay(diver, slot))]);
  }

  const { db } = stage;
  const diverIds = rounds.flatMap(({ divers }) => divers.map(({ id }) => id)).sort();
  for (const [table, column] of Object.entries({ dives: 'notes', posts: 'text', messages: 'text' })) {
    const rows = await vi.waitFor(() => db.selectFrom(table).select(column).execute(), PATIENCE);
    expect(rows.map((row) => row[column]).sort(), table).toEqual(diverIds);
  }
  const bookings = await db.selectFrom('bookings').select(['slotId', 'status']).orderBy('slotId').execute();
  expect(bookings).toEqual(
    rounds.flatMap(({ slot }) => Array(SEATS).fill({ slotId: slot.id, status: 'deposit_paid' })),
  );
  const takenMinor = bookings.length * DEPOSIT_MINOR;
  expect(sumMinor(stripe.all('checkout.session'), (session) => session.amount_total)).toBe(takenMinor);
  expect(await balanceOf(db, { operatorId: shop.id, currency: 'USD' }, 'card')).toBe(takenMinor);
  expect(sumMinor(await db.selectFrom('ledgerAccounts').selectAll().execute(), (row) => row.balanceMinor)).toBe(0);
});
