import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import Stripe from 'stripe';

type Params = Record<string, string>;
// biome-ignore lint/suspicious/noExplicitAny: objects of several kinds, as JSON
type StripeObject = Record<string, any>;

const SHORTEST_CHECKOUT_S = 30 * 60;
const LONGEST_CHECKOUT_S = 24 * 3600;

class Refusal extends Error {
  type = 'invalid_request_error';
}

export type FakeStripe = Awaited<ReturnType<typeof startFakeStripe>>;

/** The part of Stripe's HTTP API that we call, written from its reference, with the refusals that it documents. */
export async function startFakeStripe() {
  const objects = new Map<string, StripeObject>();
  const replies = new Map<string, { request: string; reply: StripeObject }>();
  const requests: { path: string; params: Params; headers: IncomingMessage['headers'] }[] = [];
  const all = (object: string): StripeObject[] => [...objects.values()].filter((one) => one.object === object);

  function create(prefix: string, fields: StripeObject): StripeObject {
    const object = { id: `${prefix}_${objects.size}`, ...fields };
    objects.set(object.id, object);
    return object;
  }
  function find(id = ''): StripeObject {
    const object = objects.get(id);
    if (!object) throw new Refusal(`No such object: '${id}'`);
    return object;
  }

  const routes: Record<string, (params: Params, id?: string) => StripeObject> = {
    'POST /v1/checkout/sessions'(params) {
      const lifetimeS = Number(params.expires_at) - Date.now() / 1000;
      if (lifetimeS < SHORTEST_CHECKOUT_S || lifetimeS > LONGEST_CHECKOUT_S) throw new Refusal('Invalid expires_at.');
      const destination = params['payment_intent_data[transfer_data][destination]'];
      if (destination && !find(destination).charges_enabled) throw new Refusal('The account cannot take charges.');
      const amount_total = Number(params['line_items[0][price_data][unit_amount]']);
      const fields = {
        amount_total,
        currency: params['line_items[0][price_data][currency]'],
        client_reference_id: params.client_reference_id,
        metadata: { description: params['metadata[description]'] },
        created: Math.floor(Date.now() / 1000),
        status: 'open',
        payment_status: 'unpaid',
        payment_intent: null,
      };
      const session = create('cs', { object: 'checkout.session', ...fields });
      return Object.assign(session, { url: `https://checkout.example/${session.id}` });
    },
    'GET /v1/checkout/sessions': (params) => ({
      object: 'list',
      has_more: false,
      data: all('checkout.session').filter(
        ({ status, created }) => status === params.status && created >= Number(params['created[gte]']),
      ),
    }),
    'GET /v1/checkout/sessions/:id'(params, id) {
      const session = find(id);
      const isExpanded = params['expand[0]'] === 'payment_intent' && session.payment_intent;
      return isExpanded ? { ...session, payment_intent: find(session.payment_intent) } : session;
    },
    'POST /v1/checkout/sessions/:id/expire'(_params, id) {
      if (find(id).status !== 'open') throw new Refusal('Only an open Checkout Session can be expired.');
      return Object.assign(find(id), { status: 'expired' });
    },
    'POST /v1/refunds'({ payment_intent, ...params }) {
      const [intent, amount] = [find(payment_intent), Number(params.amount)];
      if (amount > intent.unrefunded) throw new Refusal('The refund is greater than the unrefunded amount.');
      intent.unrefunded -= amount;
      const metadata = { refundId: params['metadata[refundId]'] };
      return create('re', { object: 'refund', status: 'succeeded', amount, payment_intent, metadata });
    },
    'GET /v1/refunds': (params) => ({
      object: 'list',
      has_more: false,
      data: all('refund').filter((refund) => refund.payment_intent === params.payment_intent),
    }),
    'GET /v1/refunds/:id': (_params, id) => find(id),
    'POST /v1/accounts': () => create('acct', { object: 'account', charges_enabled: false, payouts_enabled: false }),
    'GET /v1/accounts/:id': (_params, id) => find(id),
    'POST /v1/account_links': (params) => ({ url: `https://connect.example/${find(params.account).id}` }),
    'POST /v1/payouts': () => create('po', { object: 'payout', status: 'pending' }),
    'GET /v1/payouts/:id': (_params, id) => find(id),
  };

  async function answer(request: IncomingMessage): Promise<StripeObject> {
    const { pathname: path, search } = new URL(request.url ?? '', 'http://stripe');
    const body = await text(request);
    const params = Object.fromEntries(new URLSearchParams(body || search));
    requests.push({ path, params, headers: request.headers });
    const key = String(request.headers['idempotency-key'] ?? '');
    const earlier = replies.get(key);
    if (earlier?.request === path + body) return earlier.reply;
    if (earlier)
      throw Object.assign(new Refusal('This key was used with other parameters.'), { type: 'idempotency_error' });

    const id = /[a-z]+_\d+/.exec(path)?.[0];
    const route = routes[`${request.method} ${id ? path.replace(id, ':id') : path}`];
    if (!route) throw new Refusal(`Unrecognized request URL (${request.method}: ${path}).`);
    const reply = structuredClone(route(params, id));
    if (key) replies.set(key, { request: path + body, reply });
    return reply;
  }

  const server = createServer((request, response) => {
    response.setHeader('content-type', 'application/json');
    answer(request).then(
      (reply) => response.end(JSON.stringify(reply)),
      ({ type, message }: Refusal) => response.writeHead(400).end(JSON.stringify({ error: { type, message } })),
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const env = {
    PAYMENT_PROVIDER: 'stripe',
    STRIPE_SECRET_KEY: 'sk_test_fake',
    STRIPE_WEBHOOK_SECRET: 'whsec_platform',
    STRIPE_CONNECT_WEBHOOK_SECRET: 'whsec_connect',
    STRIPE_API_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };

  return {
    env,
    requests,
    all,
    /** The payer gives a card on the hosted page. A declined one leaves the page open. */
    enterCard(sessionId: string, card: 'accepted' | 'declined'): void {
      const session = find(sessionId);
      const last_payment_error = card === 'declined' ? { message: 'Your card was declined.' } : null;
      session.payment_intent = create('pi', { last_payment_error, unrefunded: session.amount_total }).id;
      if (card === 'accepted') Object.assign(session, { status: 'complete', payment_status: 'paid' });
    },
    finishOnboarding: (accountId: string) =>
      Object.assign(find(accountId), { charges_enabled: true, payouts_enabled: true }),
    arrive: (payoutId: string) => Object.assign(find(payoutId), { status: 'paid' }),
    forgetIdempotencyKeys: () => replies.clear(),
    /** An event about the object as it is now, signed by Stripe's own library. */
    event(type: string, id: string, { secret = env.STRIPE_WEBHOOK_SECRET, ageS = 0 } = {}) {
      const payload = JSON.stringify({ id: 'evt_1', object: 'event', type, data: { object: find(id) } }, null, 2);
      const timestamp = Math.floor(Date.now() / 1000) - ageS;
      const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
      return {
        body: Buffer.from(payload),
        headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
      };
    },
    close(): void {
      server.close().closeAllConnections();
    },
  };
}
