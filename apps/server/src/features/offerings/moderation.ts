import { sql } from 'kysely';
import type { Flaggable } from '../../access/index.ts';
import { hintOffering } from './editing.ts';
import { readableBy } from './queries.ts';

export const flaggableOfferings: Flaggable = {
  type: 'offering',
  find: (db, viewer, id) =>
    db
      .selectFrom('offerings')
      .innerJoin('operators', 'operators.id', 'offerings.operatorId')
      .select([
        'operators.ownerId as authorId',
        sql<string>`concat_ws(E'\n', offerings.title, offerings.description)`.as('text'),
        'offerings.photoIds',
      ])
      .where('offerings.id', '=', id)
      .where('offerings.status', '<>', 'draft')
      .where(readableBy(viewer))
      .executeTakeFirst(),

  /** A hidden offering is archived, so it takes no new bookings and keeps those that it has. */
  async setHidden(tx, { live }, id, hidden) {
    const offering = await tx
      .updateTable('offerings')
      .set((eb) => {
        const shownStatus = eb.fn.coalesce('statusBeforeHiding', 'status');
        return hidden
          ? { status: 'archived', statusBeforeHiding: shownStatus }
          : { status: shownStatus, statusBeforeHiding: null };
      })
      .where('id', '=', id)
      .returning(['id', 'operatorId', 'status'])
      .executeTakeFirst();
    if (offering) await hintOffering(tx, live, offering);
  },
};
