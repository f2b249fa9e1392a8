import { readdir } from 'node:fs/promises';
import { newId } from '@scuba-social/core/common';
import { BLANK_JOB_PROFILE } from '@scuba-social/core/jobs';
import { someSamples } from '@scuba-social/core/logbook/testing';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createOutbox } from '../../features/accounts/testing/outbox.ts';
import { addCard } from '../../features/certifications/testing/index.ts';
import { applyFor, postJob } from '../../features/job-board/testing/index.ts';
import { uploadDives } from '../../features/logbook/testing/index.ts';
import { openThread, say } from '../../features/messages/testing/index.ts';
import { publishTrip } from '../../features/offerings/testing/index.ts';
import { openShop } from '../../features/operators/testing/index.ts';
import { befriend } from '../../features/people/testing/index.ts';
import { fileReport } from '../../features/reports/testing/index.ts';
import { siteInput } from '../../features/sites/testing/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { holdSeats, paidBooking, payShare } from '../booking/testing/index.ts';

const outbox = createOutbox();
const server = await startTestServer({ providers: outbox.providers });
afterAll(server.close);

let phones = 0;
/** Turns the account into one that signs in by phone, whose code costs no password hash. */
async function deletionBy(user) {
  const phone = `+44740012345${phones++}`;
  await server.db.updateTable('users').set({ email: null, phone }).where('id', '=', user.id).execute();
  await server.signedOut.post('/api/auth/phone/send-code', { phone });
  return (secret = outbox.lastCode(phone)) => user.post('/api/me/deletion', { secret });
}

/** A diver who has written `mark` in every place that takes words, and whom a friend has written about. */
async function livedInAccount(mark) {
  const [user, friend] = [await server.signUp({ displayName: 'Leaving Diver', region: mark }), await server.signUp()];
  await befriend(user, friend);
  const photoIds = [await user.uploadPhoto()];
  const publish = (author, text, values = {}) =>
    author.post('/api/posts', { kind: 'social', visibility: 'public', text, ...values });
  const buddy = ({ id }) => [{ id: newId(), name: 'Buddy', userId: id }];

  await uploadDives(user, [
    { notes: mark, visibility: 'public', samples: someSamples({ count: 5 }), buddies: buddy(friend) },
  ]);
  const [friendsDive] = await uploadDives(friend, [{ notes: 'Only mine', buddies: buddy(user) }]);
  const [own, theirs] = [await publish(user, mark, { photoIds }), await publish(friend, 'Hello')];
  await user.post(`/api/comments/post/${theirs.id}`, { text: mark });
  await friend.post(`/api/comments/post/${own.id}`, { text: 'Nice' });
  await fileReport(user, { text: mark, siteId: starterSiteId('silfra'), photoIds });
  await user.put(`/api/reviews/site/${starterSiteId('silfra')}/mine`, { rating: 5, text: mark, photoIds });
  await user.put(`/api/sites/${newId()}`, siteInput({ name: mark }));
  const thread = await openThread(user, 'friend', friend.id);
  await say(user, thread, mark, photoIds);
  await say(friend, thread, 'See you there');
  await friend.post('/api/flags', { type: 'post', id: own.id, reason: 'other' });
  await user.post('/api/flags', { type: 'post', id: theirs.id, reason: 'other', note: mark });

  const employer = await openShop(server);
  await employer.hire(user);
  await say(user, await openThread(friend, 'shop', employer.id), mark);
  const { slot, shop } = await publishTrip(server);
  const booking = await payShare(server, user, await holdSeats(user, slot), 'full');
  await server.runJobs();
  return { user, friend, friendsDive, photoIds, shop, booking };
}

async function tablesThatMention(text) {
  const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(server.db);
  const found = [];
  for (const { tablename } of rows) {
    const matches = await sql`select from ${sql.id(tablename)} stored where strpos(stored::text, ${text}) > 0`.execute(
      server.db,
    );
    if (matches.rows.length > 0) found.push(tablename);
  }
  return found;
}

async function filesOf({ id }) {
  const paths = await readdir(server.env.DATA_DIR, { recursive: true });
  return paths.filter((path) => path.includes(id) && path.endsWith('.jpg'));
}

test('the download holds all that the user wrote, with photos and profiles, and no secret', async () => {
  const { user, photoIds } = await livedInAccount('Downloaded words');

  const { body, headers } = await user.request('GET', '/api/me/export');

  expect(headers.get('transfer-encoding')).toBe('chunked');
  const files = unzipSync(body);
  const read = (name) => JSON.parse(strFromU8(files[`${name}.json`]));
  const written = Object.keys(files).filter((name) => strFromU8(files[name]).includes('Downloaded words'));
  expect(written.sort()).toEqual(
    ['comments', 'content-flags', 'dives', 'messages', 'posts', 'reports', 'reviews', 'sites', 'users'].map(
      (name) => `${name}.json`,
    ),
  );
  expect(read('messages')).toContainEqual(expect.objectContaining({ text: 'See you there' }));
  expect(read('payments')).toMatchObject([{ amountMinor: 20_000, status: 'succeeded' }]);
  expect(read(`dive-profiles/${read('dives')[0].profile.id}`)).toHaveLength(5);
  const photo = await user.request('GET', `/media/${user.id}/${photoIds[0]}.jpg`);
  expect(Buffer.from(files[`photos/${photoIds[0]}.jpg`])).toEqual(photo.body);
  expect(body.toString()).not.toMatch(/Only mine|tokenHash|password/);
});

test('a deleted account leaves no row or file of its content, and the shop keeps its money records', async () => {
  const { user, friend, friendsDive, shop, booking } = await livedInAccount('Erased words');
  const remove = await deletionBy(user);
  const socket = await user.openSocket();
  expect((await tablesThatMention(user.id)).length).toBeGreaterThan(20);
  expect(await filesOf(user)).toHaveLength(3);

  await expect(remove('wrong')).rejects.toMatchObject({ fields: { secret: expect.any(String) } });
  await remove();
  await server.runJobs();

  expect([await tablesThatMention(user.id), await tablesThatMention('Erased words'), await filesOf(user)]).toEqual([
    [],
    [],
    [],
  ]);
  expect(await socket.closed).toBe(4401);
  await expect(user.get('/api/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  const { changes } = await friend.post('/api/sync', { epoch: null, cursor: 1, units: 'metric', mutations: [] });
  expect(changes).toMatchObject([{ dive: { id: friendsDive.id, buddies: [{ name: 'Buddy', userId: null }] } }]);
  expect(await shop.owner.get(`${shop.path}/bookings/${booking.id}`)).toMatchObject({
    leadUserId: null,
    paidMinor: 20_000,
  });
});

test('an owner must first see to open bookings, and then the shop closes and its divers keep their receipts', async () => {
  const { shop, diver, booking, offering } = await paidBooking(server, {
    description: 'Owner’s words',
    startsInHours: 1,
  });
  expect((await shop.owner.get('/api/me/deletion')).obstacles).toEqual([expect.stringContaining('1 open booking.')]);
  await expect((await deletionBy(shop.owner))()).rejects.toMatchObject({ code: 'conflict' });

  server.clock.advance({ days: 1 });
  await (await deletionBy(shop.owner))();

  expect([await tablesThatMention(shop.owner.id), await tablesThatMention('Owner’s words')]).toEqual([[], []]);
  await expect(diver.get(`/api/offerings/${offering.id}`)).rejects.toMatchObject({ code: 'not_found' });
  expect(await diver.get(`/api/bookings/${booking.id}`)).toMatchObject({
    operatorName: 'Lantern Divers',
    paidMinor: 20_000,
  });
});

test('cards and a job search are in the download, and go with the account, as an owner’s posts do', async () => {
  const [shop, ana] = [await openShop(server), await server.signUp()];
  const [job, card] = [await postJob(shop), await addCard(ana)];
  const scan = () => shop.owner.post(`${shop.path}/certification-scans`, { code: card.qrToken });
  await scan();
  await ana.put('/api/me/job-profile', BLANK_JOB_PROFILE);
  await ana.post('/api/me/job-searches', { q: 'guide' });
  await applyFor(ana, job);

  const files = unzipSync((await ana.request('GET', '/api/me/export')).body);
  for (const name of [
    'certifications',
    'certification-scans',
    'job-profiles',
    'saved-job-searches',
    'job-applications',
  ]) {
    expect(JSON.parse(strFromU8(files[`${name}.json`])), name).toHaveLength(1);
  }

  await (await deletionBy(ana))();
  await expect(scan()).rejects.toMatchObject({ code: 'not_found' });
  expect(await shop.owner.get(`${shop.path}/jobs/${job.id}`)).toMatchObject({ applicantCount: 0 });
  await (await deletionBy(shop.owner))();
  expect(await server.db.selectFrom('jobPosts').select('id').where('id', '=', job.id).execute()).toEqual([]);
});
