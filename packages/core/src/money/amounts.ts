import * as z from 'zod';

/** Large enough for a liveaboard priced in rupiah, and small enough that any sum we make stays exact. */
export const MAX_AMOUNT_MINOR = 100_000_000_000;

export const amountMinorSchema = z
  .int('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(MAX_AMOUNT_MINOR, 'This amount is too large.');

/** `amountMinor × part ÷ whole`, rounded half up. The product may pass 2^53, so it is taken in BigInt. */
export function shareOf(amountMinor: number, part: number, whole: number): number {
  if (whole === 0) return 0;
  const doubled = (BigInt(amountMinor) * BigInt(part) * BigInt(2)) / BigInt(whole);
  return Number((doubled + BigInt(1)) / BigInt(2));
}

export function percentOf(amountMinor: number, percent: number): number {
  return shareOf(amountMinor, percent, 100);
}

export function sumMinor<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Splits an amount in proportion to `weights`. Rounding the running total makes the parts add up exactly. */
export function splitAmount(amountMinor: number, weights: readonly number[]): number[] {
  const whole = sumMinor(weights, (weight) => weight);
  let weighed = 0;
  let given = 0;
  return weights.map((weight) => {
    weighed += weight;
    const part = shareOf(amountMinor, weighed, whole) - given;
    given += part;
    return part;
  });
}
