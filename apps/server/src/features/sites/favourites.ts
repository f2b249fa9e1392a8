import type { Viewer } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';
import { requireSite } from './queries.ts';

export async function favouriteSiteIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db.selectFrom('siteFavourites').select('siteId').where('userId', '=', userId).execute();
  return rows.map((row) => row.siteId);
}

export async function addFavourite(db: Db, viewer: Viewer, siteId: string): Promise<void> {
  await requireSite(db, viewer, siteId);
  await db
    .insertInto('siteFavourites')
    .values({ userId: viewer.userId, siteId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavourite(db: Db, viewer: Viewer, siteId: string): Promise<void> {
  await db.deleteFrom('siteFavourites').where('userId', '=', viewer.userId).where('siteId', '=', siteId).execute();
}
