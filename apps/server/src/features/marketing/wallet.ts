import { hash } from 'node:crypto';
import { AppError } from '@scuba-social/core/errors';
import type { Statement, TopUpInput, Wallet } from '@scuba-social/core/marketing';
import { type Payment, requireWholeSteps, sumMinor } from '@scuba-social/core/money';
import { sql } from 'kysely';
import { type Db, type Services, transact } from '../../infra/index.ts';
import { balanceOf } from '../../ledger/index.ts';
import { type OperatorViewer, requireOperator } from '../operators/index.ts';
import { openCardPayment, paymentsFor, pollPayment, toPayment } from '../payments/index.ts';
import { countSubscribers } from './consents.ts';
import { requirePrices } from './settings.ts';
import { lockWallet } from './spending.ts';

const TOP_UP_PURPOSE = 'wallet';

/** PostgreSQL reads 32 hexadecimal digits as a UUID. */
const derivedId = (seed: string): string => hash('sha256', seed).slice(0, 32);

/** Asks the provider about a top-up that is under way, so polling this is enough to see it arrive. */
export async function describeWallet(services: Services, { operatorId, userId }: OperatorViewer): Promise<Wallet> {
  const { db } = services;
  const { currency } = await requireOperator(db, operatorId);
  const latest = await db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ operatorId, payerId: userId, purpose: TOP_UP_PURPOSE }))
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    latestTopUp: latest ? toPayment(await pollPayment(services, latest), userId) : null,
    balanceMinor: await balanceOf(db, { operatorId, currency }, 'wallet'),
    subscriberCount: await countSubscribers(db, operatorId),
  };
}

/** Starts the payment. The wallet is credited when the provider confirms it. */
export async function topUp(
  services: Services,
  { operatorId, userId }: OperatorViewer,
  { id, amountMinor, testCardLast4 }: TopUpInput,
): Promise<Payment> {
  const payment = await transact(services.db, async (tx) => {
    const { currency, timeZone } = await lockWallet(tx, services, operatorId);
    requirePrices(services.config, currency);
    requireWholeSteps({ amountMinor }, currency);
    // Payments are found by their reference, so the client's id must not be able to name a booking.
    const referenceId = derivedId(`${operatorId}:${id}`);
    const [earlier] = await paymentsFor(tx, [referenceId]);
    if (earlier && earlier.amountMinor !== amountMinor) throw new AppError('conflict');
    if (earlier) return earlier;
    return openCardPayment(tx, services, {
      ...{ operatorId, currency, timeZone, referenceId, amountMinor, testCardLast4 },
      purpose: TOP_UP_PURPOSE,
      kind: 'top_up',
      description: 'Marketing wallet top-up',
      payerId: userId,
      itemId: null,
      payoutAccountId: null,
      returnPath: `/business/${operatorId}/marketing`,
    });
  });
  return toPayment(await pollPayment(services, payment), userId);
}

/** `month` is by the shop's clock. */
export async function readStatement(db: Db, operatorId: string, month: string): Promise<Statement> {
  const firstDay = `${month}-01`;
  // All that came before the month is summed into one row, which has no day.
  const { rows } = await sql<Omit<Statement['lines'][number], 'day'> & { day: string | null }>`
    with changes as (
      select day, item_id, case kind when 'top_up' then amount_minor else -amount_minor end as change_minor
      from ledger_days where operator_id = ${operatorId} and kind in ('top_up', 'spend')
    )
    select day, item_id as campaign_id, campaigns.name as campaign_name, change_minor
    from changes left join campaigns on campaigns.id = item_id
    where day >= ${firstDay} and day < ${firstDay}::date + interval '1 month' and change_minor <> 0
    union all
    select null, null, null, coalesce(sum(change_minor), 0)::bigint from changes where day < ${firstDay}
    order by day desc, campaign_name`.execute(db);
  return {
    openingMinor: rows.find(({ day }) => day === null)?.changeMinor ?? 0,
    closingMinor: sumMinor(rows, (row) => row.changeMinor),
    lines: rows.flatMap(({ day, ...line }) => (day === null ? [] : [{ day, ...line }])),
  };
}
