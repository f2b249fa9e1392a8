import { INVITATION_LIFE_DAYS } from '@scuba-social/core/operators';
import { afterAll, expect, test, vi } from 'vitest';
import { createOutbox, startTestServer } from '../../testing/index.ts';
import { holdSeats, paidBooking } from '../../workflows/booking/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from './testing/index.ts';

const outbox = createOutbox();
const server = await startTestServer({ providers: outbox.providers });
afterAll(server.close);

async function invite(shop, email) {
  const { id, url, mailed } = await shop.owner.post(`${shop.path}/invitations`, { email });
  return { id, mailed, token: new URL(url).searchParams.get('token') };
}
const accept = (user, key) => user.post('/api/invitations/accept', key);
const titles = async (user) => (await user.get('/api/notifications')).items.map(({ title }) => title);

test('the owner of one shop is invited by address, and works at another', async () => {
  const [own, other] = [await openShop(server), await openShop(server, { name: 'Reef Runners' })];
  const { id, mailed } = await invite(other, ` ${own.owner.email.toUpperCase()} `);
  expect(mailed).toBe(true);
  expect(await titles(own.owner)).toEqual(['Reef Runners has invited you to join its staff']);

  await accept(own.owner, { id });

  expect(await own.owner.get('/api/me/memberships')).toMatchObject({
    memberships: [
      { operatorId: own.id, role: 'owner' },
      { operatorId: other.id, role: 'staff' },
    ],
    invitations: [],
  });
  expect(await own.owner.get('/api/me')).toMatchObject({ role: 'operator_owner', operatorId: own.id });
  expect(await own.owner.get(other.path)).toMatchObject({
    role: 'staff',
    payoutAccountId: null,
    staffIds: [own.owner.id],
  });
  expect(await titles(other.owner)).toEqual(['Olive Owner has joined Reef Runners']);
});

test('an unconfirmed address does not claim an invitation', async () => {
  const shop = await openShop(server);
  const squatter = await server.signUp({ emailConfirmed: false });
  const { id } = await invite(shop, squatter.email);

  expect((await squatter.get('/api/me/memberships')).invitations).toEqual([]);
  await expect(accept(squatter, { id })).rejects.toMatchObject({ code: 'not_found' });
});

test('a link admits one person, and survives the owner trying it', async () => {
  const shop = await openShop(server);
  const { token } = await invite(shop, 'new@example.com');
  await expect(accept(shop.owner, { token })).rejects.toMatchObject({ code: 'conflict' });

  const people = [await server.signUp(), await server.signUp(), await server.signUp()];
  const answers = await Promise.allSettled(people.map((person) => accept(person, { token })));

  expect(answers.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await shop.owner.get(`${shop.path}/members`)).toMatchObject([{ role: 'owner' }, { role: 'staff' }]);
});

test('a link stops working when replaced, withdrawn, declined or old', async () => {
  const [shop, sam] = [await openShop(server), await server.signUp()];
  const isDead = ({ token }) => expect(accept(sam, { token })).rejects.toMatchObject({ code: 'not_found' });
  const [replaced, withdrawn] = [await invite(shop, 'a@example.com'), await invite(shop, 'a@example.com')];
  const [declined, old] = [await invite(shop, 'b@example.com'), await invite(shop, 'c@example.com')];
  await shop.owner.delete(`${shop.path}/invitations/${withdrawn.id}`);
  await sam.post('/api/invitations/decline', { token: declined.token });

  for (const invitation of [replaced, withdrawn, declined]) await isDead(invitation);
  server.clock.advance({ days: INVITATION_LIFE_DAYS });
  await isDead(old);
});

test('the owner still gets the link when the mail fails', async () => {
  vi.spyOn(outbox.providers.mail, 'send').mockRejectedValueOnce(new Error('The relay is down'));
  const { mailed, token } = await invite(await openShop(server), 'new@example.com');

  expect(mailed).toBe(false);
  await accept(await server.signUp(), { token });
});

test('removal ends access at once, and the open socket hears no more of the shop', async () => {
  const { shop, slot } = await publishTrip(server);
  const sam = await shop.hire();
  const socket = await sam.openSocket();
  const heard = (topic) => socket.hints.filter((hint) => hint.topic === topic).length;
  await holdSeats(await server.signUp(), slot);
  await vi.waitFor(() => expect(heard('bookings')).toBe(1));

  await shop.owner.delete(`${shop.path}/members/${sam.id}`);
  await holdSeats(await server.signUp(), slot);
  // Hints keep their order, so this one arrives after any about the booking.
  server.services.live.hint(server.db, [sam.id], { topic: 'last', id: sam.id });

  await vi.waitFor(() => expect(heard('last')).toBe(1));
  expect(heard('bookings')).toBe(1);
  await expect(sam.get(`${shop.path}/bookings`)).rejects.toMatchObject({ code: 'not_allowed' });
  expect(await sam.get('/api/me')).toMatchObject({ role: 'diver', operatorId: null });
});

test('notifications about the shop’s customers leave with the job', async () => {
  const shop = await openShop(server);
  const sam = await shop.hire();
  await paidBooking(server, { shop });
  expect(await titles(sam)).not.toEqual([]);

  await shop.owner.delete(`${shop.path}/members/${sam.id}`);

  expect(await titles(sam)).toEqual([]);
});

test('staff can leave, and the owner cannot', async () => {
  const shop = await openShop(server);
  const sam = await shop.hire();
  expect(await sam.get('/api/me')).toMatchObject({ role: 'operator_staff', operatorId: shop.id });

  await sam.delete(`/api/me/memberships/${shop.id}`);

  await expect(shop.owner.delete(`/api/me/memberships/${shop.id}`)).rejects.toMatchObject({ code: 'conflict' });
  expect(await shop.owner.get(`${shop.path}/members`)).toMatchObject([{ id: shop.owner.id }]);
});

test('sweeps away the address in an invitation that has expired', async () => {
  const shop = await openShop(server);
  await invite(shop, 'early@example.com');
  server.clock.advance({ days: INVITATION_LIFE_DAYS });
  await invite(shop, 'late@example.com');

  await server.runSchedule('operators.sweep-invitations');

  expect(await server.db.selectFrom('operatorInvitations').select('email').execute()).toEqual([
    { email: 'late@example.com' },
  ]);
});
