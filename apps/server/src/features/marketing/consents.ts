import { AppError } from '@scuba-social/core/errors';
import type { ShopNews } from '@scuba-social/core/marketing';
import { type RawBuilder, sql } from 'kysely';
import type { Clock, Db } from '../../infra/index.ts';
import { isOpen } from '../operators/index.ts';

/** A query of the `id` and `email` of those whom an open shop may write to: customers who opted in, at a confirmed address. */
export function subscribersOf(operatorId: string): RawBuilder<{ id: string; email: string }> {
  return sql`
    select users.id, users.email from shop_news_consents consent join users on users.id = consent.user_id
    where consent.operator_id = ${operatorId} and consent.opted_in and users.email_confirmed and users.email is not null
      and exists (select from operators where operators.id = ${operatorId} and ${isOpen})
      and (${hasSeat('user_id', operatorId)} or ${hasSeat('payer_id', operatorId)})`;
}

const hasSeat = (as: 'user_id' | 'payer_id', operatorId: string): RawBuilder<boolean> =>
  sql`exists (select from participants
    where ${sql.ref(as)} = users.id and participants.operator_id = ${operatorId} and state = 'confirmed')`;

export async function countSubscribers(db: Db, operatorId: string): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from (${subscribersOf(operatorId)}) subscriber`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}

/** The open shops that the diver has booked with or has answered. */
export async function listShopNews(db: Db, userId: string): Promise<ShopNews[]> {
  const { rows } = await sql<ShopNews>`
    select operators.id as operator_id, operators.name, coalesce(consent.opted_in, false) as opted_in
    from operators
    left join shop_news_consents consent on consent.operator_id = operators.id and consent.user_id = ${userId}
    where ${isOpen} and operators.id in (
      select operator_id from participants where user_id = ${userId} or payer_id = ${userId}
      union select operator_id from shop_news_consents where user_id = ${userId})
    order by operators.name`.execute(db);
  return rows;
}

export async function setConsent(
  db: Db,
  clock: Clock,
  consent: { userId: string; operatorId: string; optedIn: boolean },
): Promise<void> {
  const answer = { optedIn: consent.optedIn, changedAt: clock.now() };
  await db
    .insertInto('shopNewsConsents')
    .values({ ...consent, ...answer })
    .onConflict((conflict) => conflict.columns(['userId', 'operatorId']).doUpdateSet(answer))
    .execute();
}

export interface MailLink extends ShopNews {
  campaignId: string;
  userId: string;
  offeringId: string | null;
  timeZone: string;
}

/** What the token in a message's links stands for. */
export async function requireMailLink(db: Db, token: string): Promise<MailLink> {
  const link = await db
    .selectFrom('campaignMails')
    .innerJoin('campaigns', 'campaigns.id', 'campaignId')
    .innerJoin('operators', 'operators.id', 'campaigns.operatorId')
    .innerJoin('shopNewsConsents as consent', (join) =>
      join.onRef('consent.userId', '=', 'campaignMails.userId').onRef('consent.operatorId', '=', 'operators.id'),
    )
    .select([
      'campaignId',
      'consent.userId',
      'consent.operatorId',
      'optedIn',
      'offeringId',
      'operators.name',
      'timeZone',
    ])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!link) throw new AppError('not_found');
  return link;
}
