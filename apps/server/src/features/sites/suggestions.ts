import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  type CorrectionInput,
  DEPTH_ORDER_MESSAGE,
  depthsInOrder,
  makeSite,
  type OwnSite,
  type Site,
  type SiteChanges,
  type SiteInput,
} from '@scuba-social/core/sites';
import type { Viewer } from '../../access/index.ts';
import { DAY_S, type RateLimit, type Services, type Tx, transact } from '../../infra/index.ts';
import { lockDirectory, setRevision } from './directory/revisions.ts';
import { requireListedSite, requireSite } from './queries.ts';

export type Decision = { status: 'approved'; reason?: undefined } | { status: 'rejected'; reason: string };

const SUGGESTIONS: RateLimit = {
  name: 'site-suggestions',
  max: 100,
  windowS: DAY_S,
  message: 'You can add or correct 100 sites a day.',
};

function applyChanges(site: Site, changes: SiteChanges): Partial<Site> {
  if (!depthsInOrder({ ...site, ...changes })) {
    throw new AppError('invalid_input', DEPTH_ORDER_MESSAGE, { fields: { maxDepthM: DEPTH_ORDER_MESSAGE } });
  }
  const moved = changes.lat !== undefined || changes.lng !== undefined;
  return { ...changes, approxPosition: site.approxPosition && !moved };
}

async function withdrawSuggestion(tx: Tx, siteId: string): Promise<void> {
  await tx.deleteFrom('siteSuggestions').where('siteId', '=', siteId).where('status', '=', 'pending').execute();
}

/**
 * Adds or edits a diver's own site, under an id that their device made. An edit replaces the waiting suggestion with a
 * new one, so that a moderator can approve only what they have seen.
 */
export async function saveOwnSite(
  { db, clock, limiter }: Services,
  viewer: Viewer,
  id: string,
  { suggest, ...fields }: SiteInput,
): Promise<OwnSite> {
  await limiter.consume(SUGGESTIONS, viewer.userId);
  return transact(db, async (tx) => {
    const status = suggest ? 'pending' : 'private';
    const saved = await tx
      .insertInto('sites')
      .values({ ...makeSite({ id, ...fields }), status, ownerId: viewer.userId })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ ...fields, status })
          .where('sites.ownerId', '=', viewer.userId),
      )
      .returning('id')
      .executeTakeFirst();
    if (!saved) throw new AppError('not_allowed');
    await withdrawSuggestion(tx, id);
    if (suggest) {
      const suggestion = { id: newId(), siteId: id, authorId: viewer.userId, note: '', createdAt: clock.now() };
      await tx.insertInto('siteSuggestions').values(suggestion).execute();
    }
    return requireSite(tx, viewer, id);
  });
}

export async function deleteOwnSite({ db }: Services, viewer: Viewer, id: string): Promise<void> {
  const { status } = await requireSite(db, viewer, id);
  if (status === 'listed') throw new AppError('not_allowed');
  await db.deleteFrom('sites').where('id', '=', id).where('ownerId', '=', viewer.userId).execute();
}

export async function suggestCorrection(
  { db, clock, limiter }: Services,
  viewer: Viewer,
  siteId: string,
  correction: CorrectionInput,
): Promise<{ id: string }> {
  applyChanges(await requireListedSite(db, siteId), correction.changes);
  await limiter.consume(SUGGESTIONS, viewer.userId);
  return db
    .insertInto('siteSuggestions')
    .values({ id: newId(), siteId, authorId: viewer.userId, ...correction, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function decideSuggestion(
  { db, clock, events, live }: Services,
  moderator: Viewer,
  suggestionId: string,
  decision: Decision,
): Promise<void> {
  return transact(db, async (tx) => {
    await lockDirectory(tx);
    // The site is locked before its suggestion, as it is when its owner edits or deletes it.
    const site = await tx
      .selectFrom('sites')
      .selectAll()
      .where('id', '=', tx.selectFrom('siteSuggestions').select('siteId').where('id', '=', suggestionId))
      .forNoKeyUpdate()
      .executeTakeFirst();
    const suggestion = await tx
      .updateTable('siteSuggestions')
      .set({ ...decision, decidedBy: moderator.userId, decidedAt: clock.now() })
      .where('id', '=', suggestionId)
      .where('status', '=', 'pending')
      .returning(['authorId', 'changes'])
      .executeTakeFirst();
    if (!site || !suggestion) throw new AppError('conflict', 'This was already decided, changed or withdrawn.');

    const { authorId, changes } = suggestion;
    const update = tx.updateTable('sites').where('id', '=', site.id);
    if (decision.status === 'approved') {
      await update.set(changes ? applyChanges(site, changes) : { status: 'listed', ownerId: null }).execute();
      await setRevision(tx, 'sites');
    } else if (!changes) {
      await update.set({ status: 'rejected' }).execute();
    }
    live.hint(tx, [authorId], { topic: 'sites', id: site.id });
    await events.emit(tx, 'notification.requested', {
      kind: 'moderation',
      to: [authorId],
      title: `${changes ? `Your correction to ${site.name}` : site.name} was ${decision.reason ? 'declined' : 'approved'}`,
      body: decision.reason,
      path: `/sites/${site.id}`,
      about: [suggestionId],
    });
    await events.emit(tx, 'moderator.decided', {
      moderatorId: moderator.userId,
      action: decision.status === 'approved' ? 'approve' : 'decline',
      subject: changes ? 'site correction' : 'new site',
      authorId,
      reason: decision.reason,
    });
  });
}
