import * as z from 'zod';

/** An ISO 4217 code, in capitals. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.');

// Stored amounts depend on these, so they are not read from Intl, whose answer varies between devices and releases.
// They are ISO 4217's, except for the ariary, whose fifths no card network carries.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** 100 for dollars, 1 for yen. */
export function minorPerUnit(currency: string): number {
  return 10 ** currencyDecimals(currency);
}

/** Cards carry only two of a currency's three decimals, so whatever is paid or refunded in one is a multiple of 10. */
export function smallestStepMinor(currency: string): number {
  return currencyDecimals(currency) === 3 ? 10 : 1;
}
