import { z } from 'zod';
import type { Clock } from '../../clock.ts';
import { parseEnvironment, type Settings } from '../../config/index.ts';
import { chooseProvider } from '../choose-provider.ts';
import { createLocalPaymentProvider } from './local-payment-provider.ts';
import type { PaymentProvider } from './payment-provider.ts';
import { createStripePaymentProvider } from './stripe-payment-provider.ts';

export { LOCAL_CONFIRMATION_DELAY_S } from './local-payment-provider.ts';
export type * from './payment-provider.ts';

const stripeSchema = z
  .object({
    STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'must be a secret key, which starts with sk_ or rk_'),
    STRIPE_WEBHOOK_SECRET: z.string(),
    STRIPE_CONNECT_WEBHOOK_SECRET: z.string().optional(),
    STRIPE_API_URL: z.url().default('https://api.stripe.com'),
  })
  .transform((env) => ({
    secretKey: env.STRIPE_SECRET_KEY,
    webhookSecrets: [env.STRIPE_WEBHOOK_SECRET, env.STRIPE_CONNECT_WEBHOOK_SECRET].flatMap((secret) => secret ?? []),
    apiUrl: env.STRIPE_API_URL,
  }));

export function choosePaymentProvider(
  settings: Pick<Settings, 'env' | 'reachable'>,
  clock: Clock,
): PaymentProvider | null {
  return chooseProvider(settings, 'PAYMENT_PROVIDER', {
    local: () => createLocalPaymentProvider(clock),
    stripe: () => createStripePaymentProvider(parseEnvironment(stripeSchema, settings.env)),
  });
}
