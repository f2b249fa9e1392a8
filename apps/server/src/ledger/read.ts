import type { PaymentMethod } from '@scuba-social/core/money';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../infra/index.ts';
import type { Account, EntryKind } from './accounts.ts';
import type { Books } from './post.ts';

type Owner = Pick<Books, 'operatorId' | 'currency'>;

export async function balanceOf(db: Db, { operatorId, currency }: Owner, account: Account): Promise<number> {
  const row = await db
    .selectFrom('ledgerAccounts')
    .select('balanceMinor')
    .where('operatorId', '=', operatorId)
    .where('currency', '=', currency)
    .where('account', '=', account)
    .executeTakeFirst();
  return row?.balanceMinor ?? 0;
}

interface Dimensions {
  day: string;
  itemId: string | null;
  method: PaymentMethod | null;
}

export interface Revenue<By extends keyof Dimensions> {
  key: Dimensions[By];
  receivedMinor: number;
  refundedMinor: number;
  feesMinor: number;
  /** Money received less refunds. */
  revenueMinor: number;
}

const total = (kind: EntryKind): RawBuilder<number> =>
  sql`coalesce(sum(amount_minor) filter (where kind = ${kind}), 0)::bigint`;

/** Both days are the operator's, and are included. The cost follows the number of days, not of bookings. */
export async function revenueBy<By extends keyof Dimensions>(
  db: Db,
  { operatorId, currency }: Owner,
  by: By,
  days: { from: string; to: string },
): Promise<Revenue<By>[]> {
  const { rows } = await sql<Revenue<By>>`
    select ${sql.ref(by)} as key, ${total('sale')} as received_minor, ${total('refund')} as refunded_minor,
      ${total('fee')} as fees_minor, ${total('sale')} - ${total('refund')} as revenue_minor
    from ledger_days
    where operator_id = ${operatorId} and currency = ${currency} and day between ${days.from} and ${days.to}
      and kind in ('sale', 'refund', 'fee')
    group by 1 order by 1
  `.execute(db);
  return rows;
}
