import { afterAll, beforeEach, expect, test } from 'vitest';
import type { Mail } from '../../infra/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { MAIL_BATCH_SIZE, MAIL_RETRY_S, MAX_MAIL_ATTEMPTS, sendBatch } from './mail-out.ts';
import { type Advertiser, openAdvertiser } from './testing/index.ts';

let sent: Mail[] = [];
let beforeAnswer: (mail: Mail) => Promise<void>;
const providers = {
  mail: {
    async send(mail: Mail) {
      await beforeAnswer(mail);
      sent.push(mail);
    },
  },
};
const server = await startTestServer({ providers, env: { LOG_LEVEL: 'silent' } });
afterAll(server.close);
beforeEach(() => {
  sent = [];
  beforeAnswer = async () => {};
});

const subscribers = (shop: Advertiser, count: number) =>
  Promise.all(Array.from({ length: count }, () => shop.subscriber()));
const addresses = () => sent.map(({ to }) => to).sort();
const emailsOf = (divers: { email: string }[]) => divers.map(({ email }) => email).sort();
async function retry(on = server) {
  server.clock.advance({ seconds: MAIL_RETRY_S });
  await on.runSchedule('marketing.advance');
  await on.runJobs();
}

test('goes only to this shop’s customers who opted in, at a confirmed address', async () => {
  const [shop, rival] = [await openAdvertiser(server), await openAdvertiser(server)];
  const [wanted, leaver] = await subscribers(shop, 2);
  await shop.book(await server.signUp());
  await (await server.signUp()).put(`/api/me/shop-news/${shop.shop.id}`, { optedIn: true });
  await shop.subscriber({ emailConfirmed: false });
  await shop.book(await rival.subscriber());
  const campaign = await shop.draft({ kind: 'email' });
  expect(campaign.recipientsLeft).toBe(2);
  await expect(shop.owner.post(`${shop.pathOf(campaign)}/start`, { unitPriceMinor: 2, recipients: 1 })).rejects.toThrow(
    'new quote',
  );

  await shop.start(campaign);
  await leaver.put(`/api/me/shop-news/${shop.shop.id}`, { optedIn: false });
  await shop.subscriber();
  await server.runJobs();

  expect(addresses()).toEqual([wanted.email]);
  expect(await shop.read(campaign)).toMatchObject({
    status: 'ended',
    stopReason: 'sent',
    spentMinor: 2,
    days: [{ views: 1 }],
  });
});

test('markup stays text, and a subject cannot add a header', async () => {
  const shop = await openAdvertiser(server);
  await shop.subscriber();
  const markup = '<img src=x onerror=alert(1)> & <b>{{name}}</b>';

  await expect(shop.draft({ kind: 'email', subject: 'Hi\r\nBcc: all@example.com' })).rejects.toMatchObject({
    fields: { subject: 'Keep the subject on one line.' },
  });
  await shop.run({ kind: 'email', subject: markup, body: markup });
  await server.runJobs();

  expect(sent).toMatchObject([{ subject: `Lantern Divers: ${markup}`, text: expect.stringContaining(markup) }]);
  expect(sent[0]).not.toHaveProperty('html');
});

test.each([
  new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  new Blob(['--b\r\nContent-Disposition: form-data; name="List-Unsubscribe"\r\n\r\nOne-Click\r\n--b--'], {
    type: 'multipart/form-data; boundary=b',
  }),
])('a mail provider’s post unsubscribes, and opening the link does not (%#)', async (body) => {
  const shop = await openAdvertiser(server);
  const diver = await shop.subscriber();
  await shop.run({ kind: 'email' });
  await server.runJobs();
  const { headers, text } = sent[0];
  const { pathname } = new URL(headers['List-Unsubscribe'].slice(1, -1));
  expect(headers['List-Unsubscribe-Post']).toBe('List-Unsubscribe=One-Click');

  const opened = await server.signedOut.request('GET', pathname);
  expect(text).toContain(`Unsubscribe: ${opened.headers.get('location')}`);
  expect(await diver.get('/api/me/shop-news')).toMatchObject([{ optedIn: true }]);

  expect((await fetch(server.url + pathname, { method: 'POST', body })).status).toBe(204);
  expect(await diver.get('/api/me/shop-news')).toMatchObject([{ optedIn: false }]);
});

test('the link to book counts a free click, and the booking that follows', async () => {
  const shop = await openAdvertiser(server);
  const diver = await shop.subscriber();
  const campaign = await shop.run({ kind: 'email' });
  await server.runJobs();

  const opened = await server.signedOut.request('GET', new URL(sent[0].text.match(/book: (\S+)/)[1]).pathname);
  const slot = await shop.addSlot({ startsInHours: 48 });
  await shop.book(diver, slot);

  expect(opened.headers.get('location')).toContain(`/offerings/${shop.offering.id}`);
  expect((await shop.read(campaign)).days).toMatchObject([{ views: 1, clicks: 1, bookings: 1, spentMinor: 2 }]);
});

test('charges each message once across an outage, jobs that run twice, and a server that dies while sending', async () => {
  const shop = await openAdvertiser(server);
  const divers = await subscribers(shop, MAIL_BATCH_SIZE + 5);
  const campaign = await shop.run({ kind: 'email' });
  const mailOut = { operatorId: shop.shop.id, campaignId: campaign.id };
  beforeAnswer = () => Promise.reject(new Error('The provider is down.'));
  await server.runJobs();
  expect(sent).toEqual([]);

  // The third message is delivered, and its job never hears of it.
  server.clock.advance({ seconds: MAIL_RETRY_S });
  await new Promise<void>((died) => {
    beforeAnswer = async (mail) => {
      if (sent.length < 2) return;
      sent.push(mail);
      died();
      await new Promise(() => {});
    };
    void sendBatch(server.services, mailOut);
  });

  beforeAnswer = async () => {};
  const restarted = await startTestServer({ providers, clock: server.clock, env: server.env });
  server.clock.advance({ seconds: MAIL_RETRY_S });
  await Promise.all([sendBatch(restarted.services, mailOut), sendBatch(restarted.services, mailOut)]);
  await retry(restarted).finally(restarted.close);

  expect(addresses()).toEqual([...emailsOf(divers), sent[2].to].sort());
  expect(new Set(sent.map(({ headers }) => headers['Message-ID'])).size).toBe(divers.length);
  expect(await shop.read(campaign)).toMatchObject({ status: 'ended', spentMinor: 2 * divers.length });
  expect(await shop.balance()).toBe(1000 - 2 * divers.length);
});

test('gives back the price of a message that is never accepted', async () => {
  const shop = await openAdvertiser(server);
  const [refused, reached] = await subscribers(shop, 2);
  beforeAnswer = async ({ to }) => {
    if (to === refused.email) throw new Error('550 No such user');
  };
  await shop.run({ kind: 'email' });
  await server.runJobs();

  for (let attempt = 0; attempt <= MAX_MAIL_ATTEMPTS; attempt++) await retry();

  expect(addresses()).toEqual([reached.email]);
  expect(await shop.balance()).toBe(998);
});

test('pauses when the wallet runs out, and goes on from there', async () => {
  const shop = await openAdvertiser(server, 5);
  const divers = await subscribers(shop, 4);
  const campaign = await shop.run({ kind: 'email' });
  await server.runJobs();
  expect(await shop.read(campaign)).toMatchObject({ status: 'paused', spentMinor: 4, recipientsLeft: 2 });

  await shop.topUp(3);
  await shop.start(campaign);
  await server.runJobs();

  expect(addresses()).toEqual(emailsOf(divers));
  expect(await shop.read(campaign)).toMatchObject({ status: 'ended', stopReason: 'sent', spentMinor: 8 });
});
