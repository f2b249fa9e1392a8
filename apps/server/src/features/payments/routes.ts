import { idSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type CheckoutStyle, checkoutStyleSchema, paymentSchema } from '@scuba-social/core/money';
import { z } from 'zod';
import { type Api, anyone, signedIn } from '../../access/index.ts';
import type { PaymentProvider, Services } from '../../infra/index.ts';
import { requirePayment, requirePaymentProvider, toPayment } from './queries.ts';
import { followNotice } from './reconcile.ts';
import { pollPayment } from './settle-payment.ts';

function checkoutStyle(provider: PaymentProvider | null): CheckoutStyle {
  if (!provider) return 'none';
  return provider.isTest ? 'test_card' : 'hosted';
}

export function routes(api: Api, services: Services): void {
  const { db, providers } = services;

  api.get(
    '/payments/checkout',
    { summary: 'How this server takes a card', access: anyone, response: z.object({ style: checkoutStyleSchema }) },
    async () => ({ style: checkoutStyle(providers.payments) }),
  );

  api.get(
    '/payments/:id',
    {
      summary: 'One of my payments, checked with the provider while it is processing',
      access: signedIn,
      params: z.object({ id: idSchema }),
      response: paymentSchema,
    },
    async ({ viewer, params }) => {
      const payment = await requirePayment(db, params.id);
      if (payment.payerId !== viewer.userId) throw new AppError('not_found');
      return toPayment(await pollPayment(services, payment), viewer.userId);
    },
  );

  api.fastify.register(async (scope) => {
    // The signature covers the bytes as they were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post<{ Body: Buffer | undefined }>(
      '/api/payments/webhook',
      { config: { access: anyone }, schema: { summary: 'Events signed by the payment provider' } },
      async ({ body, headers }, reply) => {
        const notice = requirePaymentProvider(providers).readWebhook(body ?? Buffer.alloc(0), headers);
        if (notice) await followNotice(services, notice);
        return reply.code(204).send();
      },
    );
  });
}
