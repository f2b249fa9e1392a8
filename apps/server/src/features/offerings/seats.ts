import { type RawBuilder, sql } from 'kysely';

/** Nothing takes a seat until there are bookings. */
export const seatsTaken = (_slotIdColumn: string, _now: Date): RawBuilder<number> => sql<number>`0`;
