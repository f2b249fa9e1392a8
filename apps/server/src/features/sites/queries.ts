import { AppError } from '@scuba-social/core/errors';
import { type OwnSite, type Site, siteSchema } from '@scuba-social/core/sites';
import type { Viewer } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';

export const SITE_COLUMNS = siteSchema.keyof().options;

/** A site that the viewer may see: a listed one, or their own. Use it to check any site id from a client. */
export async function requireSite(db: Db, viewer: Pick<Viewer, 'userId'> | null, id: string): Promise<OwnSite> {
  const site = await db
    .selectFrom('sites')
    .select([...SITE_COLUMNS, 'status'])
    .where('id', '=', id)
    .where('hidden', '=', false)
    .where((eb) => eb.or([eb('status', '=', 'listed'), eb('ownerId', '=', viewer?.userId ?? null)]))
    .executeTakeFirst();
  if (!site) throw new AppError('not_found', 'This site is not in the directory.');
  return site;
}

/** For what others will see, such as a review, a report or a post: a private site must not leak through it. */
export async function requireListedSite(db: Db, id: string): Promise<Site> {
  return requireSite(db, null, id);
}

/** An import asks for the hidden ones too, so that it does not add them again. */
export function listedSites(db: Db, { withHidden = false } = {}): Promise<Site[]> {
  const listed = db.selectFrom('sites').select(SITE_COLUMNS).where('status', '=', 'listed');
  return (withHidden ? listed : listed.where('hidden', '=', false)).execute();
}

export function ownSites(db: Db, userId: string): Promise<OwnSite[]> {
  return db
    .selectFrom('sites')
    .select([...SITE_COLUMNS, 'status'])
    .where('ownerId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
}
