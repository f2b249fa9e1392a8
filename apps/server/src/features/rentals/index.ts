import { sql } from 'kysely';
import type { Feature } from '../../feature.ts';
import { reserveForSeats, reserveSizes } from './reserve.ts';
import { routes } from './routes.ts';
import { migrations } from './tables.ts';

export { readGearStates } from './packing.ts';

export const rentals: Feature = {
  migrations,
  routes,
  listeners: ({ clock }) => ({
    'seats.taking': (tx, seats) => reserveForSeats(tx, clock, seats),
    'seat.resizing': (tx, change) => reserveSizes(tx, clock, change),
  }),
  personalData: {
    exported: { gearLoans: (userId) => sql`participant_id in (select id from participants where user_id = ${userId})` },
  },
};
