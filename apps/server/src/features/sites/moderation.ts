import { sql } from 'kysely';
import type { Flaggable, ModeratorQueues } from '../../access/index.ts';
import { lockDirectory, setRevision } from './directory/revisions.ts';

/** Only a listed site, which has no author: nobody else can see a diver's own. */
export const flaggableSites: Flaggable = {
  type: 'site',
  async find(db, _viewer, id) {
    const site = await db
      .selectFrom('sites')
      .select(sql<string>`concat_ws(E'\n', name, description, safety_notes)`.as('text'))
      .where((eb) => eb.and({ id, status: 'listed', hidden: false }))
      .executeTakeFirst();
    return site && { authorId: null, text: site.text.trim(), photoIds: [] };
  },
  async setHidden(tx, { live }, id, hidden) {
    await lockDirectory(tx);
    await tx.updateTable('sites').set({ hidden }).where('id', '=', id).execute();
    await setRevision(tx, 'sites');
    live.hint(tx, 'everyone', { topic: 'sites', id });
  },
};

export const siteQueues: ModeratorQueues = {
  sites: sql`(select count(*) from site_suggestions where status = 'pending')`,
};
