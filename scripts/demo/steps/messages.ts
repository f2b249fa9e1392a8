import { newId } from '@scuba-social/core/common';
import type { Recipient } from '@scuba-social/core/messages';
import { dataOf } from '../api.ts';
import type { CastName } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture, type Subject } from '../pictures/index.ts';
import type { World } from '../world.ts';

type Line = [by: CastName, text: string, photo?: Subject];

interface Talk {
  /** A friend, or the shop that this person owns, or the first speaker's latest booking there. */
  to: ['friend' | 'shop' | 'booking', CastName];
  hoursAgo: number;
  lines: [Line, ...Line[]];
}

// biome-ignore format: one message a line, oldest conversation first
const TALKS: Talk[] = [
  { to: ['friend', 'nami'], hoursAgo: 75, lines: [
    ['marina', 'Which lens did you use on the wreck?'],
    ['nami', 'A 60 mm, with one strobe pulled right in.', 'butterflyfish'],
    ['marina', 'Beautiful. I am borrowing that idea.'],
  ] },
  { to: ['shop', 'wayan'], hoursAgo: 50, lines: [
    ['marina', 'Is Manta Point all right for a buddy with twelve dives?'],
    ['wayan', 'Yes, on a calm day. It is shallow, and we give them a guide of their own.'],
  ] },
  { to: ['booking', 'olivia'], hoursAgo: 27, lines: [
    ['bruno', 'Could I have a 15 litre tank? I am heavy on air.'],
    ['sam', 'Done. It will have your name on it.'],
  ] },
  { to: ['friend', 'sam'], hoursAgo: 20, lines: [
    ['finn', 'Are you diving this weekend?'],
    ['sam', 'Sunday, off the beach. Come along and we will sort out your weights.'],
  ] },
  { to: ['shop', 'olivia'], hoursAgo: 5, lines: [
    ['tess', 'Do you fill nitrox on Sundays? We would come by at about eight.'],
  ] },
  { to: ['friend', 'wayan'], hoursAgo: 2, lines: [
    ['marina', 'Are they still at the cleaning station?'],
    ['wayan', 'Every morning this week. This one followed us back to the boat.', 'manta'],
    ['marina', 'Keep me a place in March!'],
    ['wayan', 'The first week has the best tides. Shall I hold two?'],
  ] },
];
const MINUTES_APART = 7;

async function recipientOf(
  { people, services: { db } }: World,
  { to: [type, name], lines: [[diver]] }: Talk,
): Promise<Recipient> {
  if (type === 'friend') return { type, id: people[name].id };
  const shop = await db
    .selectFrom('operators')
    .select('id')
    .where('ownerId', '=', people[name].id)
    .executeTakeFirstOrThrow();
  const booking = await db
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.and({ operatorId: shop.id, leadUserId: people[diver].id }))
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return type === 'booking' && booking ? { type, id: booking.id } : { type: 'shop', id: shop.id };
}

/** Whoever answers has read what came before, so only each conversation's last message is unread. */
export async function seedMessages(world: World): Promise<void> {
  const { people, clock, random } = world;
  for (const talk of TALKS) {
    clock.set(new Date());
    clock.advance({ hours: -talk.hoursAgo });
    const body = await recipientOf(world, talk);
    const { id } = await dataOf(people[talk.lines[0][0]].api.POST('/api/conversations', { body }));
    const params = { path: { id } };
    for (const [by, text, subject] of talk.lines) {
      const { api } = people[by];
      const photoIds = subject ? [await uploadPhoto(people[by], await drawPicture(random, { subject }))] : [];
      const sent = await dataOf(
        api.POST('/api/conversations/{id}/messages', { params, body: { requestId: newId(), text, photoIds } }),
      );
      await api.POST('/api/conversations/{id}/read', { params, body: { messageId: sent.id } });
      clock.advance({ minutes: MINUTES_APART });
    }
  }
}
