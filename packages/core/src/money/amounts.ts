import * as z from 'zod';
import { AppError } from '../errors/index.ts';
import { smallestStepMinor } from './currency.ts';

/** Large enough for a liveaboard priced in rupiah, and small enough that any sum we make stays exact. */
export const MAX_AMOUNT_MINOR = 100_000_000_000;

export const amountMinorSchema = z
  .int('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(MAX_AMOUNT_MINOR, 'This amount is too large.');

/** Refuses typed amounts, given by field, that would leave a payment or a refund that no card can carry. */
export function requireWholeSteps(amountsMinor: Record<string, number>, currency: string): void {
  const message = `In ${currency}, the third decimal must be 0.`;
  const faulty = Object.entries(amountsMinor).filter(([, amount]) => amount % smallestStepMinor(currency) !== 0);
  if (faulty.length === 0) return;
  throw new AppError('invalid_input', message, {
    fields: Object.fromEntries(faulty.map(([field]) => [field, message])),
  });
}

/**
 * `amountMinor × part ÷ whole`, rounded half up to the currency's smallest step. The product may pass 2^53, so it is
 * taken in BigInt.
 */
export function shareOf(amountMinor: number, part: number, whole: number, currency: string): number {
  if (whole === 0) return 0;
  const step = BigInt(smallestStepMinor(currency));
  const doubled = (BigInt(amountMinor) * BigInt(part) * BigInt(2)) / (BigInt(whole) * step);
  return Number(((doubled + BigInt(1)) / BigInt(2)) * step);
}

export function percentOf(amountMinor: number, percent: number, currency: string): number {
  return shareOf(amountMinor, percent, 100, currency);
}

export function sumMinor<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Splits an amount in proportion to `weights`. Rounding the running total makes the parts add up exactly. */
export function splitAmount(amountMinor: number, weights: readonly number[], currency: string): number[] {
  const whole = sumMinor(weights, (weight) => weight);
  let weighed = 0;
  let given = 0;
  return weights.map((weight) => {
    weighed += weight;
    const part = shareOf(amountMinor, weighed, whole, currency) - given;
    given += part;
    return part;
  });
}
