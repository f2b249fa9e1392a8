import { strFromU8, unzipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { createOutbox, startTestServer } from '../../testing/index.ts';
import { cancelShare } from '../../workflows/booking/testing/index.ts';
import { click, openAdvertiser } from './testing/index.ts';

const outbox = createOutbox();
const server = await startTestServer({ providers: outbox.providers });
afterAll(server.close);

async function download(user, name: string) {
  const { body } = await user.request('GET', '/api/me/export');
  return JSON.parse(strFromU8(unzipSync(body)[`${name}.json`]));
}

async function deleteAccount(user, phone: string) {
  await server.db.updateTable('users').set({ email: null, phone }).where('id', '=', user.id).execute();
  await server.signedOut.post('/api/auth/phone/send-code', { phone });
  await user.post('/api/me/deletion', { secret: outbox.lastCode(phone) });
}

test('a diver and an owner can each download and erase what marketing keeps, and the totals stay', async () => {
  const shop = await openAdvertiser(server);
  const diver = await shop.subscriber();
  const promoted = await shop.run();
  await click(diver, promoted);
  await shop.run({ kind: 'email' });
  await server.runJobs();

  expect(await download(diver, 'shop-news-consents')).toMatchObject([{ optedIn: true }]);
  expect(await download(diver, 'campaign-visits')).toHaveLength(2);
  expect(await download(diver, 'mail-from-shops')).toMatchObject([{ subject: 'Mantas are back' }]);
  expect(await download(shop.owner, 'campaigns')).toHaveLength(2);

  await cancelShare(diver, await server.db.selectFrom('bookings').select('id').executeTakeFirstOrThrow());
  await deleteAccount(diver, '+447400123450');
  expect(await server.db.selectFrom('campaignVisits').selectAll().execute()).toEqual([]);
  expect(await shop.read(promoted)).toMatchObject({ days: [{ clicks: 1, spentMinor: 25 }] });

  await deleteAccount(shop.owner, '+447400123451');
  const erased = { status: 'ended', name: '', subject: '', body: '' };
  expect(await server.db.selectFrom('campaigns').selectAll().execute()).toMatchObject([erased, erased]);
});
