import { daySchema } from '@scuba-social/core/offerings';
import {
  dashboardSchema,
  dayCloseInputSchema,
  dayTakingsSchema,
  paymentAnalyticsSchema,
  type ReportRange,
  reportRangeSchema,
} from '@scuba-social/core/takings';
import { type Api, viewerOf } from '../../access/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { operatorOwner, operatorParams, requireBooks } from '../operators/index.ts';
import { readPaymentAnalytics } from './analytics.ts';
import { readDashboard } from './dashboard.ts';
import { closeDay, readDayTakings } from './day-close.ts';
import { writeLedgerCsv } from './ledger-csv.ts';

const forRange = { access: operatorOwner, params: operatorParams, query: reportRangeSchema };
const forDay = { access: operatorOwner, params: operatorParams.extend({ day: daySchema }) };

export function routes(api: Api, { db, clock }: Services): void {
  api.get(
    '/operators/:operatorId/dashboard',
    { summary: 'Revenue, bookings and occupancy over time', ...forRange, response: dashboardSchema },
    async ({ params, query }) => readDashboard(db, await requireBooks(db, params.operatorId), query),
  );

  api.get(
    '/operators/:operatorId/revenue/analytics',
    { summary: 'Payments by offering, method and outcome', ...forRange, response: paymentAnalyticsSchema },
    async ({ params, query }) => readPaymentAnalytics(db, await requireBooks(db, params.operatorId), query),
  );

  api.get(
    '/operators/:operatorId/revenue/days/:day',
    { summary: 'A day’s takings by payment method', ...forDay, response: dayTakingsSchema },
    async ({ params }) => readDayTakings(db, await requireBooks(db, params.operatorId), params.day),
  );

  api.post(
    '/operators/:operatorId/revenue/days/:day/closes',
    { summary: 'Close a day with the cash that was counted', ...forDay, body: dayCloseInputSchema },
    ({ viewer: { userId }, params: { operatorId, day }, body }) =>
      transact(db, async (tx) => closeDay(tx, clock, await requireBooks(tx, operatorId), { ...body, day, userId })),
  );

  api.fastify.get<{ Querystring: ReportRange }>(
    '/api/operators/:operatorId/revenue/csv',
    {
      config: { access: operatorOwner },
      exposeHeadRoute: false,
      schema: { summary: 'The ledger as CSV', params: operatorParams, querystring: reportRangeSchema },
    },
    async (request, reply) => {
      const books = await requireBooks(db, viewerOf(request, operatorOwner).operatorId);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment')
        .send(await writeLedgerCsv(db, books, request.query));
    },
  );
}
