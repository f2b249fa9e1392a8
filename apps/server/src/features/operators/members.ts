import { idSchema } from '@scuba-social/core/common';
import { type MemberRole, type Membership, OPERATOR_TOPIC } from '@scuba-social/core/operators';
import { z } from 'zod';
import { type Access, role, type Viewer } from '../../access/index.ts';
import type { Db, Live, Tx } from '../../infra/index.ts';

export interface OperatorViewer extends Viewer {
  operatorId: string;
  role: MemberRole;
}

export const operatorParams = z.object({ operatorId: idSchema });

export async function findMemberRole(db: Db, operatorId: string, userId: string): Promise<MemberRole | undefined> {
  const member = await db
    .selectFrom('operatorMembers')
    .select('role')
    .where('operatorId', '=', operatorId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.role;
}

/** The membership is read on every request, so removing someone takes effect at once. */
function operatorRule(name: string, admitted: MemberRole[]): Access<OperatorViewer> {
  return role(name, async (viewer, { db, params }) => {
    const operatorId = operatorParams.safeParse(params).data?.operatorId;
    if (!operatorId) return null;
    const held = await findMemberRole(db, operatorId, viewer.userId);
    return held && admitted.includes(held) ? { ...viewer, operatorId, role: held } : null;
  });
}

/** The owner and the staff of the shop in the path's `:operatorId`. */
export const operatorMember = operatorRule('operator-member', ['owner', 'staff']);
export const operatorOwner = operatorRule('operator-owner', ['owner']);

/** Whom to hint or notify. Read it in the transaction that hints, so that someone just removed hears nothing. */
export async function memberIds(db: Db, operatorId: string): Promise<string[]> {
  const members = await db
    .selectFrom('operatorMembers')
    .select('userId')
    .where('operatorId', '=', operatorId)
    .execute();
  return members.map(({ userId }) => userId);
}

export async function hintMembers(tx: Tx, live: Live, operatorId: string): Promise<void> {
  live.hint(tx, await memberIds(tx, operatorId), { topic: OPERATOR_TOPIC, id: operatorId });
}

/** The user's own shop comes first. */
export function listMemberships(db: Db, userId: string): Promise<Membership[]> {
  return db
    .selectFrom('operatorMembers')
    .innerJoin('operators', 'operators.id', 'operatorId')
    .select(['operatorId', 'name', 'role'])
    .where('userId', '=', userId)
    .orderBy('role')
    .orderBy('joinedAt')
    .execute();
}
