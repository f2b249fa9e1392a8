import * as z from 'zod';
import { minorPerUnit } from '../money/index.ts';
import type { CampaignKind } from './campaign.ts';

const priceSchema = z.int().positive();
export const pricesSchema = z.object({
  clickMinor: priceSchema,
  emailMinor: priceSchema,
  featuredDayMinor: priceSchema,
});
export type Prices = z.infer<typeof pricesSchema>;

/** By currency. A shop whose currency is not in it cannot run campaigns. */
export type PriceList = Record<string, Prices>;

const PRICE_NAMES = { payg: 'clickMinor', email: 'emailMinor', featured: 'featuredDayMinor' } as const;

export function unitPriceOf(prices: Prices, kind: CampaignKind): number {
  return prices[PRICE_NAMES[kind]];
}

/** A round amount that stands for one dollar in the default prices. These are price points, not exchange rates. */
// biome-ignore format: a table
const PRICE_POINTS = {
  USD: 1, EUR: 1, GBP: 0.8, CHF: 1, CAD: 1.4, AUD: 1.6, NZD: 1.6, SGD: 1.4, HKD: 8, TWD: 32, CNY: 8, JPY: 160,
  KRW: 1400, IDR: 16_000, MYR: 4, PHP: 60, THB: 36, VND: 24_000, INR: 80, LKR: 300, MVR: 16, FJD: 2, PGK: 4,
  XPF: 120, EGP: 48, AED: 4, SAR: 4, ILS: 4, JOD: 0.8, OMR: 0.4, TRY: 40, ZAR: 20, KES: 120, TZS: 2400, MUR: 48,
  SCR: 16, MXN: 20, BRL: 6, COP: 4000, CLP: 1000, CRC: 500, HNL: 24, BZD: 2, BSD: 1, KYD: 0.8, XCD: 2.8, DOP: 60,
  SEK: 10, NOK: 10, DKK: 8, ISK: 140, PLN: 4, CZK: 24,
};

export const DEFAULT_PRICES: PriceList = Object.fromEntries(
  Object.entries(PRICE_POINTS).map(([currency, point]) => {
    const price = (dollars: number): number => Math.round(dollars * point * minorPerUnit(currency));
    return [currency, { clickMinor: price(0.25), emailMinor: price(0.02), featuredDayMinor: price(2) }];
  }),
);
