import { type Payout, payoutBalanceSchema, payoutInputSchema, payoutSchema } from '@scuba-social/core/takings';
import type { Api } from '../../access/index.ts';
import { fetchPage, pageQuerySchema, pageSchema, type Services } from '../../infra/index.ts';
import { operatorOwner, operatorParams, requireBooks } from '../operators/index.ts';
import { openPayout, readBalance } from './request.ts';
import { settlePayout } from './settle.ts';
import type { PayoutRow } from './tables.ts';

const forOwner = { access: operatorOwner, params: operatorParams };
const toPayout = (row: PayoutRow): Payout => ({ ...row, createdAt: row.createdAt.toISOString() });

export function routes(api: Api, services: Services): void {
  const { db, providers } = services;
  const payouts = db.selectFrom('payouts').selectAll();

  api.get(
    '/operators/:operatorId/payouts/balance',
    { summary: 'What can be paid out', ...forOwner, response: payoutBalanceSchema },
    async ({ params }) => ({
      ...(await readBalance(db, await requireBooks(db, params.operatorId))),
      isTest: providers.payments?.isTest ?? false,
    }),
  );

  api.get(
    '/operators/:operatorId/payouts',
    { summary: 'Payouts, newest first', ...forOwner, query: pageQuerySchema, response: pageSchema(payoutSchema) },
    async ({ params, query }) => {
      const page = await fetchPage(payouts.where('operatorId', '=', params.operatorId), 'id', query);
      return { ...page, items: page.items.map(toPayout) };
    },
  );

  api.post(
    '/operators/:operatorId/payouts',
    { summary: 'Pay out to the bank', ...forOwner, body: payoutInputSchema, response: payoutSchema, status: 201 },
    async ({ params, body }) => {
      await openPayout(services, params.operatorId, body);
      const payout = payouts.where('id', '=', body.id);
      await settlePayout(services, await payout.executeTakeFirstOrThrow());
      return toPayout(await payout.executeTakeFirstOrThrow());
    },
  );
}
