import { type Expression, type SqlBool, sql } from 'kysely';
import type { PersonalData } from '../../access/index.ts';

/** The user's own seats, and those of their guests who have no account. */
const ofTheirSeats = (userId: string): Expression<SqlBool> => sql`participant_id in (
  select id from participants where user_id = ${userId} or (user_id is null and payer_id = ${userId})
)`;

export const personalData: PersonalData = {
  exported: { emergencyContacts: ofTheirSeats, logConsents: 'userId', offeredDives: 'userId' },
  // The shop's safety records, which name its other customers.
  withheld: ['departures', 'rollCalls'],
  async erase(tx, _services, userId) {
    await tx.deleteFrom('emergencyContacts').where(ofTheirSeats(userId)).execute();
  },
};
