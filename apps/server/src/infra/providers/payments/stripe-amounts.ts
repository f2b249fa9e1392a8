import { AppError } from '@scuba-social/core/errors';
import { formatMoney, smallestStepMinor } from '@scuba-social/core/money';

// From https://docs.stripe.com/currencies.

/** These have no decimals, but Stripe counts them in hundredths all the same. */
const SENT_IN_HUNDREDTHS = ['ISK', 'UGX'];

/** Where a currency is not listed, Stripe converts the amount and decides for itself. */
// biome-ignore format: a table
const SMALLEST_CHARGE_MINOR: Record<string, number> = {
  USD: 50, AED: 200, AUD: 50, BRL: 50, CAD: 50, CHF: 50, CZK: 1500, DKK: 250, EUR: 50, GBP: 30, HKD: 400, HUF: 17_500,
  INR: 50, JPY: 50, MXN: 1000, MYR: 200, NOK: 300, NZD: 50, PLN: 200, RON: 200, SEK: 300, SGD: 50, THB: 1000,
};

export function toStripeAmount(amountMinor: number, currency: string): number {
  return SENT_IN_HUNDREDTHS.includes(currency) ? amountMinor * 100 : amountMinor;
}

export function fromStripeAmount(amount: number, currency: string): number {
  return amount / toStripeAmount(1, currency);
}

export function requireChargeable(amountMinor: number, currency: string): void {
  const smallestMinor = SMALLEST_CHARGE_MINOR[currency] ?? 1;
  if (amountMinor < smallestMinor) {
    throw new AppError('invalid_input', `The smallest card payment is ${formatMoney(smallestMinor, currency, 'en')}.`);
  }
  if (amountMinor % smallestStepMinor(currency) !== 0) {
    throw new AppError('invalid_input', `A card payment in ${currency} can have only two decimals.`);
  }
}
