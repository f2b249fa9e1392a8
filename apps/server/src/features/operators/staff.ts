import { PROFILE_TOPIC } from '@scuba-social/core/accounts';
import { newId, newToken } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import {
  INVITATION_LIFE_DAYS,
  type Invitation,
  type InvitationKey,
  type Member,
  OPERATOR_TOPIC,
  type SentInvitation,
} from '@scuba-social/core/operators';
import { type Expression, type SqlBool, sql } from 'kysely';
import { DAY_S, type Db, type Live, type Services, secondsFromNow, type Tx } from '../../infra/index.ts';
import { hashToken } from '../accounts/index.ts';
import { hintMembers } from './members.ts';
import { requireOperator } from './queries.ts';

type Ports = Pick<Services, 'clock' | 'live' | 'events'>;
type Invitee = { email: string } | { userId: string };

export async function listMembers(db: Db, operatorId: string): Promise<Member[]> {
  const members = await db
    .selectFrom('operatorMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'displayName', 'avatarPhotoId', 'role', 'joinedAt'])
    .where('operatorId', '=', operatorId)
    .orderBy('role')
    .orderBy('displayName')
    .execute();
  return members.map((member) => ({ ...member, joinedAt: member.joinedAt.toISOString() }));
}

export async function listSentInvitations(db: Db, operatorId: string, now: Date): Promise<SentInvitation[]> {
  const invitations = await db
    .selectFrom('operatorInvitations as sent')
    .leftJoin('users', 'users.id', 'sent.userId')
    .select(['sent.id', 'expiresAt', sql<string>`coalesce(sent.email, users.display_name)`.as('invitee')])
    .where('operatorId', '=', operatorId)
    .where('expiresAt', '>', now)
    .orderBy('sent.id')
    .execute();
  return invitations.map((sent) => ({ ...sent, expiresAt: sent.expiresAt.toISOString() }));
}

/** Inviting someone again replaces their earlier link. The token is given once, and only its hash is kept. */
export async function inviteStaff(
  tx: Tx,
  { clock, live, events }: Ports,
  operatorId: string,
  invitee: Invitee,
): Promise<{ id: string; token: string }> {
  const user = await tx
    .selectFrom('users')
    .leftJoin('operatorMembers', (join) => join.onRef('userId', '=', 'users.id').on('operatorId', '=', operatorId))
    .select(['id', 'role'])
    .where((eb) => eb.and('email' in invitee ? { ...invitee, emailConfirmed: true } : { id: invitee.userId }))
    .executeTakeFirst();
  if (user?.role) throw new AppError('conflict', 'This person is already on your team.');

  const [id, token] = [newId(), newToken()];
  const link = { id, tokenHash: hashToken(token), expiresAt: secondsFromNow(clock, INVITATION_LIFE_DAYS * DAY_S) };
  await tx
    .insertInto('operatorInvitations')
    .values({ operatorId, ...invitee, ...link })
    .onConflict((conflict) =>
      conflict.columns(['email' in invitee ? 'email' : 'userId', 'operatorId']).doUpdateSet(link),
    )
    .execute();
  if (user) {
    live.hint(tx, [user.id], { topic: OPERATOR_TOPIC, id: operatorId });
    const { name, ownerId } = await requireOperator(tx, operatorId);
    await events.emit(tx, 'notification.requested', {
      kind: 'staff',
      to: [user.id],
      actorId: ownerId ?? undefined,
      title: `${name} has invited you to join its staff`,
      path: `/staff-invitation?id=${id}`,
      about: [id],
      key: operatorId,
      renew: true,
    });
  }
  return { id, token };
}

export async function withdrawInvitation(db: Db, operatorId: string, id: string): Promise<void> {
  await db.deleteFrom('operatorInvitations').where('operatorId', '=', operatorId).where('id', '=', id).execute();
}

/** An address counts only once confirmed: anyone can sign up with someone else's. */
const addressedTo = (userId: string): Expression<SqlBool> =>
  sql`(operator_invitations.user_id = ${userId}
    or operator_invitations.email = (select email from users where id = ${userId} and email_confirmed))`;

function openInvitations(db: Db, now: Date, which: Expression<SqlBool>): Promise<Invitation[]> {
  return db
    .selectFrom('operatorInvitations')
    .innerJoin('operators', 'operators.id', 'operatorId')
    .select(['operatorInvitations.id', 'operatorId', 'name as operatorName'])
    .where('expiresAt', '>', now)
    .where(which)
    .orderBy('operatorInvitations.id')
    .execute();
}

export function listInvitations(db: Db, userId: string, now: Date): Promise<Invitation[]> {
  return openInvitations(db, now, addressedTo(userId));
}

const invitationGone = (): AppError =>
  new AppError('not_found', 'This invitation has expired or has been used. Ask the shop for a new one.');

export async function requireInvitation(db: Db, userId: string, key: InvitationKey, now: Date): Promise<Invitation> {
  const which: Expression<SqlBool> =
    'token' in key
      ? sql`token_hash = ${hashToken(key.token)}`
      : sql`operator_invitations.id = ${key.id} and ${addressedTo(userId)}`;
  const [invitation] = await openInvitations(db, now, which);
  if (!invitation) throw invitationGone();
  return invitation;
}

/** Deleting it first lets only one of two people who hold the same link answer it. */
export async function useUpInvitation(
  tx: Tx,
  { clock, live, events }: Ports,
  userId: string,
  key: InvitationKey,
): Promise<Invitation> {
  const invitation = await requireInvitation(tx, userId, key, clock.now());
  const deleted = await tx.deleteFrom('operatorInvitations').where('id', '=', invitation.id).executeTakeFirst();
  if (!deleted.numDeletedRows) throw invitationGone();
  await hintMembers(tx, live, invitation.operatorId);
  await events.emit(tx, 'notification.withdrawn', { about: invitation.id });
  return invitation;
}

function hintPerson(tx: Tx, live: Live, operatorId: string, userId: string): void {
  live.hint(tx, [userId], { topic: PROFILE_TOPIC, id: userId });
  live.hint(tx, [userId], { topic: OPERATOR_TOPIC, id: operatorId });
}

export async function acceptInvitation(tx: Tx, ports: Ports, userId: string, key: InvitationKey): Promise<Invitation> {
  const invitation = await useUpInvitation(tx, ports, userId, key);
  const { operatorId, operatorName } = invitation;
  const joined = await tx
    .insertInto('operatorMembers')
    .values({ operatorId, userId, role: 'staff', joinedAt: ports.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  // Rolling back keeps the link good, for when an owner tries it before passing it on.
  if (!joined) throw new AppError('conflict', `You are already on the team at ${operatorName}.`);
  hintPerson(tx, ports.live, operatorId, userId);
  const { ownerId } = await requireOperator(tx, operatorId);
  const { displayName } = await tx
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  // With no actor, so that the owner hears of it whoever has blocked whom.
  await ports.events.emit(tx, 'notification.requested', {
    kind: 'staff',
    to: ownerId ? [ownerId] : [],
    title: `${displayName} has joined ${operatorName}`,
    path: `/business/${operatorId}/staff`,
    about: [invitation.id],
  });
  return invitation;
}

/** Sockets subscribe to nothing: each hint goes to the members of that moment, so the person's last one is this. */
export async function removeStaff(tx: Tx, { live, events }: Ports, operatorId: string, userId: string): Promise<void> {
  const removed = await tx
    .deleteFrom('operatorMembers')
    .where('operatorId', '=', operatorId)
    .where('userId', '=', userId)
    .returning('role')
    .executeTakeFirst();
  if (!removed) throw new AppError('not_found');
  if (removed.role === 'owner') throw new AppError('conflict', 'The owner cannot leave the shop.');
  // A second invitation would be a way back in.
  await tx.deleteFrom('operatorInvitations').where('operatorId', '=', operatorId).where(addressedTo(userId)).execute();
  hintPerson(tx, live, operatorId, userId);
  await hintMembers(tx, live, operatorId);
  // Those name the shop's customers.
  await events.emit(tx, 'notification.withdrawn', { about: operatorId, userIds: [userId] });
}

export async function sweepInvitations(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('operatorInvitations').where('expiresAt', '<=', now).execute();
}
