import { OPERATOR_TOPIC } from '@scuba-social/core/operators';
import { sql } from 'kysely';
import type { Flaggable } from '../../access/index.ts';
import { isOpen } from './queries.ts';

export const flaggableShops: Flaggable = {
  type: 'shop',
  find: (db, _viewer, id) =>
    db
      .selectFrom('operators')
      .select([
        'ownerId as authorId',
        sql<string>`concat_ws(E'\n', name, description, nullif(website, ''))`.as('text'),
        'photoIds',
      ])
      .where('id', '=', id)
      .where(isOpen)
      .executeTakeFirst(),
  async setHidden(tx, { live }, id, hidden) {
    await tx.updateTable('operators').set({ hidden }).where('id', '=', id).execute();
    live.hint(tx, 'everyone', { topic: OPERATOR_TOPIC, id });
  },
};
