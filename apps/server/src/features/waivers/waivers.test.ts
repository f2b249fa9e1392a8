import { isMinorOn } from '@scuba-social/core/waivers';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { paidBooking } from '../../workflows/booking/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { waivers } from './index.ts';
import { signatureOf, tokenOf, WAIVER } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const visitor = server.signedOut;

async function groupWithWaiver() {
  const trip = await paidBooking(server, { party: [{ name: 'Ana' }, { name: 'Ben' }] });
  const { shop, booking } = trip;
  const form = await shop.owner.post(`${shop.path}/waiver-forms`, WAIVER);
  const [own, guest] = booking.participants.map(({ id }) => `/participants/${id}`);
  const atShop = (seat) => shop.owner.get(`${shop.path}${seat}/waiver`);
  const linkTo = async (seat) => tokenOf(await shop.owner.post(`${shop.path}${seat}/waiver-link`));
  return { ...trip, form, own, guest, atShop, linkTo };
}

test('a yes waits for a doctor’s clearance, and cannot be signed away', async () => {
  const { shop, diver, form, own, atShop } = await groupWithWaiver();
  const staff = await shop.hire();
  const clear = () => staff.post(`${shop.path}${own}/clearance`, { doctor: 'Dr Reed', issuedOn: '2020-01-02' });
  expect((await atShop(own)).state).toEqual({ waiver: 'missing', medical: 'unanswered', emergencyContact: null });
  await expect(clear()).rejects.toMatchObject({ code: 'conflict' });

  await diver.post(`/api${own}/waiver`, signatureOf(form, { answers: [false, true] }));
  await expect(diver.post(`/api${own}/waiver`, signatureOf(form))).rejects.toMatchObject({ code: 'conflict' });
  expect((await atShop(own)).state).toMatchObject({ waiver: 'signed', medical: 'needs_clearance' });

  await clear();
  expect(await atShop(own)).toMatchObject({
    state: { medical: 'cleared', emergencyContact: { name: 'Kim Shore' } },
    signed: { clearance: { doctor: 'Dr Reed', recordedBy: 'Sam Staff', recordedAt: server.clock.now().toISOString() } },
  });
});

test('only the participant and the shop see medical answers', async () => {
  const { shop, diver, booking, form, own, guest, atShop, linkTo } = await groupWithWaiver();
  const token = tokenOf(await diver.post(`/api${guest}/waiver-link`));
  await visitor.post('/api/waiver-links/sign', { token, ...signatureOf(form, { answers: [true, false] }) });
  await diver.post(`/api${own}/waiver`, signatureOf(form, { answers: [false, true] }));

  expect((await diver.get(`/api${own}/waiver`)).signed.answers).toEqual([false, true]);
  expect((await atShop(guest)).signed.answers).toEqual([true, false]);

  // The lead who paid, the holder of a link, a stranger, a moderator and another shop.
  await expect(diver.get(`/api${guest}/waiver`)).rejects.toMatchObject({ code: 'not_found' });
  const shown = [
    await diver.get(`/api/bookings/${booking.id}/waivers`),
    await visitor.post('/api/waiver-links/read', { token: await linkTo(guest) }),
  ];
  expect(shown).toMatchObject([[{ isSigned: true }, { isSigned: true }], { isSigned: true }]);
  expect(JSON.stringify(shown)).not.toMatch(/answers|medical|Kim Shore/);
  for (const other of [await server.signUp(), await server.signUp({ isModerator: true })]) {
    await expect(other.get(`/api${own}/waiver`)).rejects.toMatchObject({ code: 'not_found' });
    await expect(other.get(`${shop.path}${own}/waiver`)).rejects.toMatchObject({ code: 'not_allowed' });
  }
  const rival = await openShop(server);
  await expect(rival.owner.get(`${rival.path}${own}/waiver`)).rejects.toMatchObject({ code: 'not_found' });

  // Someone who takes the guest's seat afterwards.
  const later = await server.signUp();
  await server.db.updateTable('participants').set({ userId: later.id }).where('id', '=', guest.slice(-36)).execute();
  expect((await later.get(`/api${guest}/waiver`)).signed).toBeNull();
});

test('a link expires after seven days, and the database does not hold it', async () => {
  const { guest, linkTo } = await groupWithWaiver();
  const token = await linkTo(guest);
  expect(await visitor.post('/api/waiver-links/read', { token })).toMatchObject({
    participantName: 'Ben',
    form: WAIVER,
  });
  expect(JSON.stringify(await server.db.selectFrom('waiverLinks').selectAll().execute())).not.toContain(token);

  server.clock.advance({ days: 7 });

  await expect(visitor.post('/api/waiver-links/read', { token })).rejects.toMatchObject({ code: 'not_found' });
});

test('a guardian signs for a minor', async () => {
  const { form, guest, atShop, linkTo } = await groupWithWaiver();
  const birthDate = `${server.clock.now().getUTCFullYear() - 12}-03-01`;
  const child = { token: await linkTo(guest), ...signatureOf(form, { birthDate, signedName: 'ben' }) };

  const { body } = await visitor.request('POST', '/api/waiver-links/sign', child);
  expect(Object.keys(body.error.fields)).toEqual(['guardianRelation', 'signedName']);

  await visitor.post('/api/waiver-links/sign', { ...child, signedName: 'Ana', guardianRelation: 'Mother' });
  expect((await atShop(guest)).signed).toMatchObject({ signedName: 'Ana', guardianRelation: 'Mother' });
});

test.each([
  ['2009-06-10', '2027-06-09', true],
  ['2009-06-10', '2027-06-10', false],
  ['2008-02-29', '2026-02-28', true],
  ['2008-02-29', '2026-03-01', false],
])('born %s, a minor on %s: %s', (birthDate, day, isMinor) => {
  expect(isMinorOn(birthDate, day)).toBe(isMinor);
});

test('a signature keeps its version, and one for a replaced version is refused', async () => {
  const { shop, diver, form, own, guest, atShop, linkTo } = await groupWithWaiver();
  await diver.post(`/api${own}/waiver`, signatureOf(form));

  const next = await shop.owner.post(`${shop.path}/waiver-forms`, { ...WAIVER, text: 'New words', questions: [] });

  expect(next.version).toBe(2);
  expect(await atShop(own)).toMatchObject({ state: { medical: 'clear' }, signed: { form: { version: 1, ...WAIVER } } });
  const stale = { token: await linkTo(guest), ...signatureOf(form) };
  await expect(visitor.post('/api/waiver-links/sign', stale)).rejects.toMatchObject({ code: 'conflict' });
  await shop.owner.delete(`${shop.path}/waiver-forms/current`);
  expect((await atShop(guest)).state.waiver).toBe('not_needed');
});

test('a seat is unsigned again once it is renamed or staff set its waiver aside, and the shop keeps the old one', async () => {
  const { shop, diver, booking, form, own, guest, atShop, linkTo } = await groupWithWaiver();
  const token = await linkTo(guest);
  await visitor.post('/api/waiver-links/sign', { token, ...signatureOf(form) });
  await diver.post(`/api${own}/waiver`, signatureOf(form));

  await diver.put(`/api/bookings/${booking.id}${guest}`, { name: 'Cleo' });
  await shop.owner.delete(`${shop.path}${own}/waiver`);

  for (const seat of [own, guest]) {
    expect(await atShop(seat)).toMatchObject({ state: { waiver: 'missing' }, signed: null, earlier: [{ form }] });
  }
  await expect(visitor.post('/api/waiver-links/read', { token })).rejects.toMatchObject({ code: 'not_found' });
});

test('a signed waiver is in the diver’s download, and stays with the shop when the account goes', async () => {
  const { diver, form, own, atShop } = await groupWithWaiver();
  await diver.post(`/api${own}/waiver`, signatureOf(form, { answers: [true, false] }));
  const { value: file } = await waivers.personalData.files(server.services, diver.id).next();
  expect(JSON.parse(file.content)).toMatchObject([{ answers: [true, false], form: WAIVER }]);

  await server.db.deleteFrom('users').where('id', '=', diver.id).execute();

  expect((await atShop(own)).signed).toMatchObject({ answers: [true, false] });
});
