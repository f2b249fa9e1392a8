import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import { sql } from 'kysely';
import type { Flaggable } from '../../access/index.ts';
import { isDiveVisibleTo } from './read-dives.ts';

/** A hidden dive stays in its owner's log, and is shown to nobody else whatever its visibility. */
export const flaggableDives: Flaggable = {
  type: 'dive',
  find: (db, viewer, id) =>
    db
      .selectFrom('dives')
      .select([
        'userId as authorId',
        sql<string>`concat_ws(E'\n', nullif(site_name, ''), nullif(notes, ''))`.as('text'),
        sql<string[]>`array(select id from dive_photos where dive_id = dives.id order by "order")`.as('photoIds'),
      ])
      .where('id', '=', id)
      .where(isDiveVisibleTo(viewer))
      .executeTakeFirst(),
  async setHidden(tx, { events, live }, id, hidden) {
    await tx.updateTable('dives').set({ hidden }).where('id', '=', id).execute();
    if (hidden) await events.emit(tx, 'notification.withdrawn', { about: id });
    live.hint(tx, 'everyone', { topic: PEOPLE_TOPIC, id: 'everyone' });
  },
};
