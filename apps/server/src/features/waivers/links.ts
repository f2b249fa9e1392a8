import { newToken } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { SIGNING_LINK_LIFE_DAYS, type SigningLink } from '@scuba-social/core/waivers';
import { DAY_S, type RateLimit, type Services, secondsFromNow } from '../../infra/index.ts';
import { hashToken } from '../accounts/index.ts';
import type { ParticipantRow } from '../bookings/index.ts';

const LINKS: RateLimit = {
  name: 'waiver-links',
  max: 50,
  windowS: DAY_S,
  message: 'This person has had 50 links today. Use one of those.',
};

/** Earlier links stay good, so the shop's does not undo the one that a friend sent. Only the hash is kept. */
export async function createSigningLink(
  { db, clock, config, limiter }: Services,
  seat: ParticipantRow,
): Promise<SigningLink> {
  await limiter.consume(LINKS, seat.id);
  const token = newToken();
  const expiresAt = secondsFromNow(clock, SIGNING_LINK_LIFE_DAYS * DAY_S);
  await db
    .insertInto('waiverLinks')
    .values({ tokenHash: hashToken(token), participantId: seat.id, participantName: seat.name, expiresAt })
    .execute();
  return { url: `${config.publicUrl}/waiver?token=${token}`, expiresAt: expiresAt.toISOString() };
}

export async function requireLinkedSeat({ db, clock }: Services, token: string): Promise<ParticipantRow> {
  const seat = await db
    .selectFrom('waiverLinks')
    .innerJoin('participants', 'participants.id', 'participantId')
    .selectAll('participants')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .whereRef('participantName', '=', 'name')
    .where('state', '<>', 'cancelled')
    .executeTakeFirst();
  if (!seat) throw new AppError('not_found', 'This link has expired. Ask the shop for a new one.');
  return seat;
}

export async function dropExpiredLinks({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('waiverLinks').where('expiresAt', '<=', clock.now()).execute();
}
