import * as z from 'zod';
import { idSchema } from '../common/index.ts';

export const paymentStatusSchema = z.enum(['processing', 'succeeded', 'failed']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const paymentKindSchema = z.enum(['deposit', 'full', 'balance', 'top_up']);
export type PaymentKind = z.infer<typeof paymentKindSchema>;

/** Only `card` goes through the payment provider, and so only it can enter a payout. */
export const paymentMethodSchema = z.enum(['card', 'cash', 'terminal']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  deposit: 'Deposit',
  full: 'Full payment',
  balance: 'Balance',
  top_up: 'Top-up',
};

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card online',
  cash: 'Cash',
  terminal: 'Card terminal',
};

export const paymentSchema = z.object({
  id: idSchema,
  kind: paymentKindSchema,
  method: paymentMethodSchema,
  amountMinor: z.int(),
  currency: z.string(),
  status: paymentStatusSchema,
  /** Why it failed, in words for the payer. */
  failure: z.string().nullable(),
  /** The provider's page, while a hosted checkout is open. */
  checkoutUrl: z.string().nullable(),
  isTest: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const refundSchema = z.object({
  id: idSchema,
  paymentId: idSchema,
  amountMinor: z.int(),
  status: paymentStatusSchema,
  createdAt: z.iso.datetime(),
});
export type Refund = z.infer<typeof refundSchema>;

/** How this server takes a card: with its own test form, on the provider's page, or not at all. */
export const checkoutStyleSchema = z.enum(['test_card', 'hosted', 'none']);
export type CheckoutStyle = z.infer<typeof checkoutStyleSchema>;

export const TEST_PAYMENTS_NOTICE = 'Test payments: no money moves';
export const TEST_CARDS = { accepted: '4242 4242 4242 4242', declined: '4000 0000 0000 0002' } as const;

/** All that leaves the device of a number typed into the test form, in case it is a real one. */
export const testCardLast4Schema = z.string().regex(/^\d{4}$/);
