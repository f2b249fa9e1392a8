import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import type { ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';

type Message = ExpoPushMessage & { to: string };
type Fault = NonNullable<ExpoPushErrorReceipt['details']>['error'];
type Reply = [status: number, body: object];

const MAX_MESSAGES = 100;
const MAX_MESSAGE_BYTES = 4096;

const failure = (error: Fault) => ({ status: 'error', message: 'It was not sent.', details: { error } });
const refusal = (status: number, code: string, details?: object): Reply => [
  status,
  { errors: [{ code, message: code, details }] },
];

/** Expo's push service as its documentation and SDK describe it. Tests set its faults by token. */
export async function startFakeExpo() {
  const tokenByReceipt = new Map<string, string>();
  const fake = {
    /** The messages that it accepted, by request. */
    batches: [] as Message[][],
    authorization: undefined as string | undefined,
    /** Statuses with which to answer the next requests. */
    outages: [] as number[],
    ticketFaults: new Map<string, Fault>(),
    receiptFaults: new Map<string, Fault>(),
    foreignTokens: new Set<string>(),
    receiptsReady: true,
  };

  function send(messages: Message[]): Reply {
    if (messages.length > MAX_MESSAGES) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const tokens = messages.map(({ to }) => to);
    const foreign = tokens.filter((token) => fake.foreignTokens.has(token));
    if (foreign.length > 0 && foreign.length < tokens.length) {
      const own = tokens.filter((token) => !foreign.includes(token));
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', { '@us/app': own, '@them/app': foreign });
    }
    const faultOf = (message: Message): Fault =>
      Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES
        ? 'MessageTooBig'
        : fake.ticketFaults.get(message.to);
    fake.batches.push(messages.filter((message) => !faultOf(message)));
    const data = messages.map((message) => {
      if (faultOf(message)) return failure(faultOf(message));
      const id = crypto.randomUUID();
      tokenByReceipt.set(id, message.to);
      return { status: 'ok', id };
    });
    return [200, { data }];
  }

  function receipts({ ids }: { ids: string[] }): Reply {
    const entries = (fake.receiptsReady ? ids : []).map((id) => {
      const fault = fake.receiptFaults.get(tokenByReceipt.get(id) ?? '');
      return [id, fault ? failure(fault) : { status: 'ok' }];
    });
    return [200, { data: Object.fromEntries(entries) }];
  }

  async function answer(request: IncomingMessage): Promise<Reply> {
    const body = await json(request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request);
    fake.authorization = request.headers.authorization;
    const outage = fake.outages.shift();
    if (outage) return refusal(outage, 'UNAVAILABLE');
    if (request.url === '/--/api/v2/push/send') return send(body as Message[]);
    if (request.url === '/--/api/v2/push/getReceipts') return receipts(body as { ids: string[] });
    return refusal(404, 'NOT_FOUND');
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(fake, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sentTo: (token: string): Message[] => fake.batches.flat().filter(({ to }) => to === token),
    close: () => server.close(),
  });
}
