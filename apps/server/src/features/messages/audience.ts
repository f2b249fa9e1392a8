import { type Expression, type RawBuilder, type SqlBool, sql } from 'kysely';
import { areFriends, seesPerson } from '../../access/index.ts';
import type { Side } from './tables.ts';

// Each of these is for a query over `conversations`.

export interface Reader {
  userId: string;
}

const userId = sql.ref('conversations.userId');
const friendId = sql.ref('conversations.friendId');

export const sideOf = (reader: Reader): RawBuilder<Side> =>
  sql`(case when ${userId} = ${reader.userId} then 'user' else 'other' end)`;

/** For a query that also has `operator_members`: those who read this conversation for the shop. */
export const staffsIt: Expression<SqlBool> = sql`(operator_members.operator_id = conversations.operator_id
  and operator_members.user_id <> ${userId} and (operator_members.role = 'owner' or not conversations.owner_only))`;

/** A block or a suspension takes a conversation between friends out of sight of both. */
export const isOwn = (reader: Reader): Expression<SqlBool> =>
  sql`((${userId} = ${reader.userId} or ${friendId} = ${reader.userId})
    and (${friendId} is null or ${seesPerson({ userId }, friendId)}))`;

/** The membership is read each time, so someone who leaves a shop loses its threads at once. */
export const isStaffed = (reader: Reader): Expression<SqlBool> =>
  sql`exists (select from operator_members where operator_members.user_id = ${reader.userId} and ${staffsIt})`;

export const readableBy = (reader: Reader): Expression<SqlBool> => sql`(${isOwn(reader)} or ${isStaffed(reader)})`;

/** For a shop, a block between the diver and its owner ends the talk; one with an employee does not. */
export const takesMessages: RawBuilder<boolean> = sql`(case when ${friendId} is not null then ${areFriends(userId, friendId)}
  else exists (select from operators where operators.id = conversations.operator_id and operators.owner_id is not null
    and ${seesPerson({ userId }, sql.ref('operators.ownerId'))}) end)`;

/** For a query that also has `messages`. */
export const isShownTo = (reader: Reader): Expression<SqlBool> =>
  sql`(not messages.hidden or messages.sender_id = ${reader.userId})`;
