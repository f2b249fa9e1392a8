import { formatCardCode } from '@scuba-social/core/certifications';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { cancelShare, holdSeats, payShare } from '../../workflows/booking/testing/index.ts';
import { publishTrip } from '../offerings/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { addCard, cardInput } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const mod = await server.signUp({ isModerator: true });

const pathOf = (card) => `/api/certifications/${card.id}`;
const scan = (shop, staff, code) => staff.post(`${shop.path}/certification-scans`, { code });
const requestFor = async (card) =>
  (await mod.get('/api/verification-requests?limit=100')).items.find((request) => request.card.id === card.id);

async function holderWithPhoto() {
  const ana = await server.signUp({ displayName: 'Ana' });
  const card = await addCard(ana, { photoId: await ana.uploadPhoto() });
  const seesPhoto = async (user) => (await user.request('GET', `/media/${ana.id}/${card.photoId}.jpg`)).status === 200;
  return { ana, card, seesPhoto };
}

describe('a wallet', () => {
  test('holds cards of any agency, the highest first, and ranks only those in the catalogue', async () => {
    const ana = await server.signUp();
    await addCard(ana, { agency: 'GUE', level: 'Fundamentals' });
    await addCard(ana, { agency: 'NAUI', level: 'Scuba Diver' });
    await addCard(ana, { agency: 'CMAS', level: '2 star' });

    expect(await ana.get('/api/certifications')).toMatchObject([
      { agency: 'CMAS', tier: 3, verifyStatus: 'unverified', qrToken: expect.stringMatching(/^\w{21}$/) },
      { agency: 'NAUI', tier: 1 },
      { agency: 'GUE', tier: null },
    ]);
  });

  test('refuses a future date, and a photo that is someone else’s', async () => {
    const [ana, ben] = [await server.signUp(), await server.signUp()];

    await expect(addCard(ana, { issuedOn: '2999-01-01' })).rejects.toMatchObject({
      fields: { issuedOn: 'The issue date cannot be in the future.' },
    });
    await expect(addCard(ana, { photoId: await ben.uploadPhoto() })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('is closed to everyone else', async () => {
    const { ana, card } = await holderWithPhoto();
    const ben = await server.signUp();

    for (const attempt of [
      () => ben.put(pathOf(card), cardInput({ level: 'Instructor' })),
      () => ben.delete(pathOf(card)),
      () => ben.post(`${pathOf(card)}/verification`),
      () => ben.get(`${pathOf(card)}/scans`),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });
    }
    expect(await ana.get('/api/certifications')).toEqual([card]);
  });
});

describe('a scan', () => {
  test('shows staff the card, and the holder who scanned it, once for each visit', async () => {
    const { ana, card } = await holderWithPhoto();
    const shop = await openShop(server);
    const staff = await shop.hire();

    const shown = await scan(shop, staff, card.qrToken);
    await scan(shop, staff, formatCardCode(card.qrToken).toLowerCase());

    expect(shown).toMatchObject({
      holderName: 'Ana Maria Reyes',
      holder: { id: ana.id },
      level: 'Open Water',
      photoId: null,
    });
    expect((await ana.get(`${pathOf(card)}/scans`)).items).toMatchObject([
      { operatorName: 'Lantern Divers', staffName: 'Sam Staff' },
    ]);
    expect((await ana.get('/api/notifications')).items).toMatchObject([{ title: 'Lantern Divers scanned your card' }]);
  });

  test('is for staff alone, and finds nothing once the card is deleted', async () => {
    const { ana, card } = await holderWithPhoto();
    const shop = await openShop(server);
    await expect(scan(shop, await server.signUp(), card.qrToken)).rejects.toMatchObject({ code: 'not_allowed' });

    await ana.delete(pathOf(card));

    for (const code of [card.qrToken, '', '\0']) {
      await expect(scan(shop, shop.owner, code)).rejects.toMatchObject({ code: 'not_found' });
    }
  });
});

describe('verification', () => {
  test('needs a photo, is decided once, and is lost by an edit', async () => {
    const { ana, card } = await holderWithPhoto();
    await expect(ana.post(`${pathOf(await addCard(ana))}/verification`)).rejects.toThrow('Add a photo');
    await ana.post(`${pathOf(card)}/verification`);
    const approve = `/api/verification-requests/${(await requestFor(card)).id}/approve`;

    await expect(ana.post(approve)).rejects.toMatchObject({ code: 'not_allowed' });
    await mod.post(approve);

    await expect(mod.post(approve)).rejects.toMatchObject({ code: 'conflict' });
    expect(await ana.put(pathOf(card), card)).toMatchObject({ verifyStatus: 'verified' });
    expect(await ana.put(pathOf(card), { ...card, level: 'Instructor' })).toMatchObject({
      verifyStatus: 'unverified',
      qrToken: card.qrToken,
    });
  });

  test('never lands on a card that changed while the moderator read it', async () => {
    const { ana, card } = await holderWithPhoto();
    await ana.post(`${pathOf(card)}/verification`);
    const read = await requestFor(card);

    await ana.put(pathOf(card), { ...card, level: 'Instructor' });
    await ana.post(`${pathOf(card)}/verification`);

    await expect(mod.post(`/api/verification-requests/${read.id}/approve`)).rejects.toThrow('has changed');
  });

  test('gives the holder the reason for a rejection, which asking again does not undo', async () => {
    const { ana, card } = await holderWithPhoto();
    await ana.post(`${pathOf(card)}/verification`);

    await mod.post(`/api/verification-requests/${(await requestFor(card)).id}/reject`, {
      reason: 'The number differs.',
    });

    await expect(ana.post(`${pathOf(card)}/verification`)).rejects.toThrow('Correct the card');
    expect(await ana.get('/api/certifications')).toMatchObject([
      { verifyStatus: 'rejected', rejectionReason: 'The number differs.' },
    ]);
    expect((await ana.get('/api/notifications')).items).toMatchObject([
      { title: 'Your PADI Open Water card was rejected', body: 'The number differs.' },
    ]);
  });

  test('of a moderator’s own card is left to another', async () => {
    const card = await addCard(mod, { photoId: await mod.uploadPhoto() });
    await mod.post(`${pathOf(card)}/verification`);

    await expect(mod.post(`/api/verification-requests/${(await requestFor(card)).id}/approve`)).rejects.toThrow(
      'Another moderator',
    );
    expect(await mod.get('/api/certifications')).toMatchObject([{ verifyStatus: 'pending' }]);
  });
});

describe('a card’s photo', () => {
  test('is seen by a moderator only while the card awaits a decision', async () => {
    const { ana, card, seesPhoto } = await holderWithPhoto();
    expect([await seesPhoto(ana), await seesPhoto(mod), await seesPhoto(server.signedOut)]).toEqual([
      true,
      false,
      false,
    ]);

    await ana.post(`${pathOf(card)}/verification`);
    expect([await seesPhoto(mod), await seesPhoto(await server.signUp())]).toEqual([true, false]);

    await mod.post(`/api/verification-requests/${(await requestFor(card)).id}/approve`);
    expect(await seesPhoto(mod)).toBe(false);
  });

  test('is seen by the shop whose seat it is linked to, until the seat is cancelled', async () => {
    const { ana, card, seesPhoto } = await holderWithPhoto();
    const [{ shop, slot }, rival] = [await publishTrip(server), await openShop(server)];
    const staff = await shop.hire();
    const booking = await payShare(server, ana, await holdSeats(ana, slot, [{ certId: card.id }]), 'full');
    await scan(rival, rival.owner, card.qrToken);

    expect([await seesPhoto(staff), await seesPhoto(rival.owner)]).toEqual([true, false]);
    expect(await staff.get(`${shop.path}/certifications/${card.id}`)).toMatchObject({ photoId: card.photoId });
    await expect(rival.owner.get(`${rival.path}/certifications/${card.id}`)).rejects.toMatchObject({
      code: 'not_found',
    });

    await cancelShare(ana, booking);
    expect(await seesPhoto(staff)).toBe(false);
  });

  test('is seen by a booked shop that scans it, until a day after the trip', async () => {
    const { ana, card, seesPhoto } = await holderWithPhoto();
    const { shop, slot } = await publishTrip(server);
    await payShare(server, ana, await holdSeats(ana, slot), 'full');
    expect(await seesPhoto(shop.owner)).toBe(false);

    expect(await scan(shop, shop.owner, card.qrToken)).toMatchObject({ photoId: card.photoId });
    expect(await seesPhoto(shop.owner)).toBe(true);

    server.clock.advance({ days: 1, seconds: (Date.parse(slot.endAt) - server.clock.now().getTime()) / 1000 });
    expect(await seesPhoto(shop.owner)).toBe(false);
  });
});
