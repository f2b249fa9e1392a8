import { isLogged } from '@scuba-social/core/logbook';
import { DIVE_TAGS_TOPIC, type DiveTag } from '@scuba-social/core/shared-dives';
import { sql } from 'kysely';
import { areFriends, seesPerson, type Viewer } from '../../access/index.ts';
import {
  anyOf,
  type Db,
  type DomainEvents,
  fetchPage,
  type Page,
  type PageQuery,
  type Services,
  type Tx,
} from '../../infra/index.ts';
import { isLoggedDive } from '../logbook/index.ts';
import { personOf, requirePerson } from '../people/index.ts';
import { copyInLog, diveSummaryOf } from './queries.ts';

type Ports = Pick<Services, 'events' | 'live'>;
type Tag = { diveId: string; userId: string };

function dropTags(tx: Tx, diveIds: string[]): Promise<Tag[]> {
  return tx
    .deleteFrom('diveTags')
    .where('diveId', '=', anyOf(diveIds))
    .where('removed', '=', false)
    .where(
      sql<boolean>`not exists (select from dive_buddies named where (named.dive_id, named.user_id) = (dive_tags.dive_id, dive_tags.user_id))`,
    )
    .returning(['diveId', 'userId'])
    .execute();
}

function addTags(tx: Tx, ownerId: string, diveIds: string[]): Promise<Tag[]> {
  const buddy = sql.ref('diveBuddies.userId');
  const friends = tx
    .selectFrom('diveBuddies')
    .select(['diveId', 'userId'])
    .where('diveId', '=', anyOf(diveIds))
    .where(areFriends(ownerId, buddy))
    .where(seesPerson({ userId: ownerId }, buddy));
  return tx
    .insertInto('diveTags')
    .columns(['diveId', 'userId'])
    .expression(friends)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['diveId', 'userId'])
    .execute();
}

/**
 * The user id on a dive's buddy is only its owner's claim, made offline. It becomes a tag if the two are friends, and
 * otherwise stays a plain name, so no dive is ever refused or altered on account of it.
 */
export async function followBuddies(
  tx: Tx,
  { events, live }: Ports,
  { userId, changes }: DomainEvents['dives.changed'],
): Promise<void> {
  const naming = changes.filter(({ before, after }) =>
    [before, after].some((dive) => dive?.buddies.some((buddy) => buddy.userId)),
  );
  if (naming.length === 0) return;
  const dives = naming.flatMap(({ after }) => after ?? []);
  const dropped = await dropTags(
    tx,
    dives.map(({ id }) => id),
  );
  const added = await addTags(
    tx,
    userId,
    dives.filter(isLogged).map(({ id }) => id),
  );

  for (const tag of dropped) {
    await events.emit(tx, 'notification.withdrawn', { about: tag.diveId, userIds: [tag.userId], kind: 'buddy_tag' });
  }
  // One entry for each friend, however many dives. It quotes nothing of the dive, which they may not be allowed to see.
  for (const [friendId, diveId] of new Map(added.map((tag) => [tag.userId, tag.diveId]))) {
    const { displayName } = await requirePerson(tx, { userId }, userId);
    await events.emit(tx, 'notification.requested', {
      kind: 'buddy_tag',
      to: [friendId],
      actorId: userId,
      title: `${displayName} tagged you as a buddy`,
      path: '/people/tagged',
      about: [diveId],
    });
  }
  for (const id of new Set([...added, ...dropped].map((tag) => tag.userId)))
    live.hint(tx, [id], { topic: DIVE_TAGS_TOPIC, id });
}

export function listTags(db: Db, viewer: Viewer, page: PageQuery): Promise<Page<DiveTag>> {
  const owner = sql.ref('tagged.userId');
  const query = db
    .selectFrom('diveTags')
    .innerJoin('dives as tagged', 'tagged.id', 'diveTags.diveId')
    .select(['tagged.id', personOf(owner).as('owner'), diveSummaryOf(viewer, sql.ref('tagged.id')).as('dive')])
    .select(copyInLog.as('copyId'))
    .where('diveTags.userId', '=', viewer.userId)
    .where('removed', '=', false)
    .where(sql<boolean>`exists (select from dives where id = tagged.id and ${isLoggedDive})`)
    .where(seesPerson(viewer, owner));
  return fetchPage(query, 'tagged.id', page);
}

export async function removeTag(db: Db, { userId }: Viewer, diveId: string): Promise<void> {
  await db
    .updateTable('diveTags')
    .set({ removed: true })
    .where((eb) => eb.and({ diveId, userId }))
    .execute();
}
