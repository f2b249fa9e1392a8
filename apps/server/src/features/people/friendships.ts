import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type Friendship, MAX_FRIEND_REQUESTS_A_DAY, PEOPLE_TOPIC } from '@scuba-social/core/people';
import { sql } from 'kysely';
import { areFriends } from '../../access/index.ts';
import {
  anyOf,
  type Clock,
  DAY_S,
  type Database,
  type Db,
  type Services,
  secondsFromNow,
  type Tx,
  transact,
} from '../../infra/index.ts';
import { requirePerson } from './person.ts';

type Ports = Pick<Services, 'db' | 'clock' | 'events' | 'live'>;
type FriendRequest = Database['friendRequests'];

/** Both users are locked, in id order, so that crossing requests, a block and the daily limit cannot race. */
function betweenTwo<Result>({ db, live }: Ports, ids: string[], work: (tx: Tx) => Promise<Result>): Promise<Result> {
  return transact(db, async (tx) => {
    if (ids[0] === ids[1]) throw new AppError('invalid_input', 'Choose someone other than yourself.');
    const users = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', anyOf(ids))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    if (users.length < ids.length) throw new AppError('not_found');
    // Neither is told who the other is: one may have just blocked the other.
    for (const id of ids) live.hint(tx, [id], { topic: PEOPLE_TOPIC, id });
    return work(tx);
  });
}

function closeRequest(
  tx: Tx,
  fromId: string,
  toId: string,
  status: Friendship['status'],
): Promise<FriendRequest | undefined> {
  return tx
    .updateTable('friendRequests')
    .set({ status })
    .where((eb) => eb.and({ fromId, toId, status: 'pending' }))
    .returningAll()
    .executeTakeFirst();
}

async function drop(
  tx: Tx,
  { events }: Ports,
  fromId: string,
  toId: string,
  status: Friendship['status'],
): Promise<void> {
  const request = await closeRequest(tx, fromId, toId, status);
  if (request) await events.emit(tx, 'notification.withdrawn', { about: request.id });
}

async function accept(
  tx: Tx,
  { clock, events }: Ports,
  fromId: string,
  toId: string,
): Promise<FriendRequest | undefined> {
  const request = await closeRequest(tx, fromId, toId, 'accepted');
  if (!request) return undefined;
  const createdAt = clock.now();
  await tx
    .insertInto('friendships')
    .values([
      { userId: fromId, friendId: toId, createdAt },
      { userId: toId, friendId: fromId, createdAt },
    ])
    .execute();
  const { displayName } = await requirePerson(tx, { userId: fromId }, toId);
  await events.emit(tx, 'notification.seen', { about: request.id, userIds: [toId] });
  await events.emit(tx, 'notification.requested', {
    kind: 'friend_accepted',
    to: [fromId],
    actorId: toId,
    title: `${displayName} accepted your friend request`,
    path: `/people/${toId}`,
    about: [request.id],
  });
  return request;
}

async function endFriendship(tx: Tx, ids: string[]): Promise<void> {
  await tx.deleteFrom('friendships').where('userId', '=', anyOf(ids)).where('friendId', '=', anyOf(ids)).execute();
}

async function isFriend(db: Db, userId: string, otherId: string): Promise<boolean> {
  const { rows } = await sql`select where ${areFriends(userId, otherId)}`.execute(db);
  return rows.length > 0;
}

async function requireRequestsLeft(tx: Tx, clock: Clock, fromId: string): Promise<void> {
  const { sent } = await tx
    .selectFrom('friendRequests')
    .select((eb) => eb.fn.countAll<number>().as('sent'))
    .where('fromId', '=', fromId)
    .where('createdAt', '>', secondsFromNow(clock, -DAY_S))
    .executeTakeFirstOrThrow();
  if (sent >= MAX_FRIEND_REQUESTS_A_DAY) {
    throw new AppError(
      'rate_limited',
      `You can send ${MAX_FRIEND_REQUESTS_A_DAY} friend requests a day. Try again tomorrow.`,
    );
  }
}

/** Asking again changes nothing, and asking someone who has already asked you accepts their request. */
export async function requestFriend(ports: Ports, fromId: string, toId: string): Promise<Friendship> {
  const request = await betweenTwo(ports, [fromId, toId], async (tx) => {
    await requirePerson(tx, { userId: fromId }, toId);
    if (await isFriend(tx, fromId, toId)) throw new AppError('conflict', 'You are already friends.');
    const pending = { fromId, toId, status: 'pending' } as const;
    const earlier =
      (await accept(tx, ports, toId, fromId)) ??
      (await tx
        .selectFrom('friendRequests')
        .selectAll()
        .where((eb) => eb.and(pending))
        .executeTakeFirst());
    if (earlier) return earlier;

    await requireRequestsLeft(tx, ports.clock, fromId);
    const created = { id: newId(), ...pending, createdAt: ports.clock.now() };
    await tx.insertInto('friendRequests').values(created).execute();
    const { displayName } = await requirePerson(tx, { userId: toId }, fromId);
    await ports.events.emit(tx, 'notification.requested', {
      kind: 'friend_request',
      to: [toId],
      actorId: fromId,
      title: `${displayName} wants to be friends`,
      path: `/people/${fromId}`,
      about: [created.id],
    });
    return created;
  });
  return { ...request, createdAt: request.createdAt.toISOString() };
}

export function acceptRequest(ports: Ports, toId: string, fromId: string): Promise<void> {
  return betweenTwo(ports, [fromId, toId], async (tx) => {
    if ((await accept(tx, ports, fromId, toId)) || (await isFriend(tx, fromId, toId))) return;
    throw new AppError('not_found', 'This request has been withdrawn.');
  });
}

export function declineRequest(ports: Ports, toId: string, fromId: string): Promise<void> {
  return betweenTwo(ports, [fromId, toId], (tx) => drop(tx, ports, fromId, toId, 'declined'));
}

export function withdrawRequest(ports: Ports, fromId: string, toId: string): Promise<void> {
  return betweenTwo(ports, [fromId, toId], (tx) => drop(tx, ports, fromId, toId, 'withdrawn'));
}

export function unfriend(ports: Ports, userId: string, friendId: string): Promise<void> {
  return betweenTwo(ports, [userId, friendId], (tx) => endFriendship(tx, [userId, friendId]));
}

/** Works on anyone, and ends the friendship and any request between the two. */
export function block(ports: Ports, blockerId: string, blockedId: string): Promise<void> {
  return betweenTwo(ports, [blockerId, blockedId], async (tx) => {
    await tx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: ports.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endFriendship(tx, [blockerId, blockedId]);
    await drop(tx, ports, blockerId, blockedId, 'blocked');
    await drop(tx, ports, blockedId, blockerId, 'blocked');
  });
}

export function unblock(ports: Ports, blockerId: string, blockedId: string): Promise<void> {
  return betweenTwo(ports, [blockerId, blockedId], async (tx) => {
    await tx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blockerId, blockedId }))
      .execute();
  });
}

export async function sweepRequests(db: Db, clock: Clock): Promise<void> {
  await db
    .deleteFrom('friendRequests')
    .where('status', '<>', 'pending')
    .where('createdAt', '<=', secondsFromNow(clock, -DAY_S))
    .execute();
}
