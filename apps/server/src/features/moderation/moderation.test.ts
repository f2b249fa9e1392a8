import { newId } from '@scuba-social/core/common';
import { photoPath } from '@scuba-social/core/media';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { WRITING } from '../../access/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { holdSeats } from '../../workflows/booking/testing/index.ts';
import { uploadDives } from '../logbook/testing/index.ts';
import { openThread, say } from '../messages/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { befriend } from '../people/testing/index.ts';
import { fileReport } from '../reports/testing/index.ts';
import { siteInput } from '../sites/testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const mod = await server.signUp({ displayName: 'Mo', isModerator: true });

const flag = (user, type, id) => user.post('/api/flags', { type, id, reason: 'spam' });
const cases = async (status = 'open') => (await mod.get(`/api/moderation/cases?status=${status}&limit=100`)).items;
const caseWith = async (text) => (await cases()).find((item) => item.text.includes(text));
const decide = ({ id }, action, reason = 'It breaks the rules.') =>
  mod.post(`/api/moderation/cases/${id}/${action}`, { reason });
const post = (author, values) => author.post('/api/posts', { kind: 'social', visibility: 'community', ...values });
const shows = async (user, path, text) => JSON.stringify((await user.request('GET', path)).body).includes(text);

/** Each writes `text` where `reader` finds it at `path`. */
const WRITERS = {
  async post(author, _reader, text) {
    const { id } = await post(author, { text });
    return { id, path: `/api/posts/${id}` };
  },
  async comment(author, reader, text) {
    const path = `/api/comments/post/${(await post(reader, { text: 'Hello' })).id}`;
    return { id: (await author.post(path, { text })).id, path };
  },
  async report(author, _reader, text) {
    const { id } = await fileReport(author, { text });
    return { id, path: `/api/reports/${id}` };
  },
  async review(author, reader, text) {
    const path = `/api/reviews/site/${starterSiteId('silfra')}`;
    await author.put(`${path}/mine`, { rating: 1, text, photoIds: [] });
    return { id: (await reader.get(path)).items[0].id, path };
  },
  async message(author, reader, text) {
    await befriend(author, reader);
    const thread = await openThread(author, 'friend', reader.id);
    return { id: (await say(author, thread, text)).id, path: `/api/conversations/${thread.id}/messages` };
  },
  async dive(author, _reader, notes) {
    const [{ id }] = await uploadDives(author, [{ notes, visibility: 'community' }]);
    return { id, path: `/api/dives/${id}` };
  },
  async site(author, _reader, name) {
    const { id } = await author.put(`/api/sites/${newId()}`, siteInput({ name }));
    await mod.post(`/api/site-suggestions/${(await mod.get('/api/site-suggestions')).items[0].id}/approve`);
    return { id, path: '/api/directory/sites' };
  },
  async offering(_author, _reader, title) {
    const { id } = (await publishTrip(server, { title })).offering;
    return { id, path: `/api/offerings/${id}` };
  },
  async shop(_author, _reader, name) {
    const { id } = await openShop(server, { name });
    return { id, path: `/api/shops/${id}` };
  },
};

test.each(Object.keys(WRITERS))('a flagged %s is hidden and restored', async (type) => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  const text = `Cheap ${type} offer`;
  const { id, path } = await WRITERS[type](author, reader, text);

  await flag(reader, type, id);
  const flagged = await caseWith(text);
  expect(flagged).toMatchObject({ type, flagCount: 1, canHide: true });
  expect(await shows(reader, path, text)).toBe(true);

  await decide(flagged, 'hide');
  expect(await shows(reader, path, text)).toBe(false);
  await expect(flag(reader, type, id)).rejects.toMatchObject({ code: 'not_found' });

  await decide(flagged, 'restore');
  expect(await shows(reader, path, text)).toBe(true);
});

test('a moderator sees private content only where it was flagged, and as it was then', async () => {
  const [author, friend] = [await server.signUp(), await server.signUp()];
  await befriend(author, friend);
  const photoId = await author.uploadPhoto();
  const { id } = await post(author, { text: 'For friends only', visibility: 'friends', photoIds: [photoId] });
  const photoStatus = async (user) => (await user.request('GET', photoPath(author.id, photoId))).status;
  await expect(flag(mod, 'post', id)).rejects.toMatchObject({ code: 'not_found' });
  expect(await photoStatus(mod)).toBe(404);

  await flag(friend, 'post', id);
  await author.delete(`/api/posts/${id}`);

  expect(await caseWith('For friends only')).toMatchObject({ photoIds: [photoId] });
  expect([await photoStatus(mod), await photoStatus(friend)]).toEqual([200, 404]);
  expect(JSON.stringify(await cases())).not.toContain(friend.id);
  await expect(friend.get('/api/moderation/cases')).rejects.toMatchObject({ code: 'not_allowed' });
});

test('the author is told why but not by whom, and the audit log has both', async () => {
  const [author, reader] = [await server.signUp(), await server.signUp()];
  await flag(reader, 'post', (await post(author, { text: 'Ride the turtles' })).id);
  const flagged = await caseWith('Ride the turtles');

  await expect(decide(flagged, 'hide', ' ')).rejects.toMatchObject({ fields: { reason: 'Give a reason.' } });
  await decide(flagged, 'hide', 'Leave wildlife alone.');
  await expect(decide(flagged, 'hide')).rejects.toMatchObject({ code: 'conflict' });

  const decision = { action: 'hide', subject: 'post', excerpt: 'Ride the turtles', reason: 'Leave wildlife alone.' };
  const told = [await author.get('/api/me/standing'), await author.get('/api/notifications')];
  expect(told).toMatchObject([
    { items: [decision] },
    { items: [{ title: 'Your post was hidden', body: decision.reason }] },
  ]);
  expect(JSON.stringify(told)).not.toContain(mod.id);
  expect((await mod.get('/api/moderation/log')).items[0]).toMatchObject({
    ...decision,
    moderator: { id: mod.id },
    author: { id: author.id },
  });
});

test('what was kept comes back only for a new flagger or new words, and its author never hears', async () => {
  const [author, ben, cleo] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const { id } = await post(author, { text: 'Harmless words' });
  await flag(ben, 'post', id);
  await decide(await caseWith('Harmless words'), 'dismiss');

  await flag(ben, 'post', id);
  expect(await caseWith('Harmless words')).toBeUndefined();
  await flag(cleo, 'post', id);
  expect(await caseWith('Harmless words')).toMatchObject({ flagCount: 2 });

  await decide(await caseWith('Harmless words'), 'dismiss');
  await author.put(`/api/posts/${id}`, { kind: 'social', visibility: 'community', text: 'Harmful words' });
  await flag(ben, 'post', id);
  expect(await caseWith('Harmful words')).toBeDefined();
  expect((await author.get('/api/me/standing')).items).toEqual([]);
});

test('a suspended diver keeps their log and reaches nobody, until reinstated', async () => {
  const [troll, reader] = [await server.signUp({ displayName: 'Rude Name' }), await server.signUp()];
  const change = (action, { id } = troll) =>
    mod.post(`/api/moderation/users/${id}/${action}`, { reason: 'Your name.' });
  await flag(reader, 'profile', troll.id);
  expect(await caseWith('Rude Name')).toMatchObject({ canHide: false });

  await change('suspend');

  expect(await caseWith('Rude Name')).toBeUndefined();
  expect(await shows(reader, `/api/people/${troll.id}`, 'Rude Name')).toBe(false);
  await expect(post(troll, { text: 'Still here' })).rejects.toMatchObject({ code: 'not_allowed' });
  expect(await uploadDives(troll, [{}])).toHaveLength(1);
  expect(await troll.get('/api/me/standing')).toMatchObject({ suspended: true, items: [{ reason: 'Your name.' }] });
  expect((await mod.get('/api/moderation/suspended')).items).toMatchObject([{ id: troll.id }]);
  await expect(change('suspend', mod)).rejects.toMatchObject({ code: 'not_allowed' });

  await change('reinstate');
  expect(await shows(reader, `/api/people/${troll.id}`, 'Rude Name')).toBe(true);
});

test('a hidden offering takes no bookings, and its shop cannot publish it again', async () => {
  const { shop, path, offering, slot } = await publishTrip(server, { title: 'Shark feeding' });
  const diver = await server.signUp();
  await flag(diver, 'offering', offering.id);
  const flagged = await caseWith('Shark feeding');

  await decide(flagged, 'hide');
  await expect(shop.owner.put(`${path}/status`, { status: 'published' })).rejects.toMatchObject({
    code: 'not_allowed',
  });
  await expect(holdSeats(diver, slot)).rejects.toThrow();

  await decide(flagged, 'restore');
  expect(await holdSeats(diver, slot)).toMatchObject({ status: 'pending_payment' });
});

test('a feature’s own queue is counted, and its decisions are logged', async () => {
  await (await server.signUp()).put(`/api/sites/${newId()}`, siteInput());
  expect(await mod.get('/api/moderation/waiting')).toMatchObject({ sites: 1 });

  const [{ id }] = (await mod.get('/api/site-suggestions')).items;
  await mod.post(`/api/site-suggestions/${id}/reject`, { reason: 'That is on land.' });

  expect((await mod.get('/api/moderation/log')).items[0]).toMatchObject({
    action: 'decline',
    reason: 'That is on land.',
  });
});

test('writing of every kind counts towards one hourly limit', async () => {
  const [ana, ben] = [await server.signUp(), await server.signUp()];
  await Promise.all(Array.from({ length: WRITING.max - 1 }, () => server.services.limiter.consume(WRITING, ana.id)));

  await fileReport(ana);
  await expect(befriend(ana, ben)).rejects.toMatchObject({ code: 'rate_limited' });

  server.clock.advance({ hours: 1 });
  await befriend(ana, ben);
});

test('the copies in closed cases go after 90 days, and the log and the other cases stay', async () => {
  const count = async () =>
    Promise.all(['open', 'hidden', 'closed'].map(async (status) => (await cases(status)).length));
  const [open, hidden, closed] = await count();
  const log = (await mod.get('/api/moderation/log?limit=100')).items;
  expect(Math.min(open, hidden, closed)).toBeGreaterThan(0);

  server.clock.advance({ days: 91 });
  await server.runSchedule('moderation.sweep-cases');
  server.clock.advance({ days: -91 });

  expect(await count()).toEqual([open, hidden, 0]);
  expect((await mod.get('/api/moderation/log?limit=100')).items).toHaveLength(log.length);
});
