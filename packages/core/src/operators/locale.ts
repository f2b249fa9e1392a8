import currencyNumbers from 'countries-list/minimal/currencies.numeric.min.json' with { type: 'json' };
import * as z from 'zod';
import { COUNTRY_NAMES, sitePlace } from '../sites/site.ts';

/** An ISO 3166 code. */
export const countrySchema = z.string().refine((code) => Object.hasOwn(COUNTRY_NAMES, code), 'Choose a country.');

/** An ISO 4217 code that exists. */
export const shopCurrencySchema = z
  .string()
  .refine((code) => Object.hasOwn(currencyNumbers, code), 'Choose a currency.');

/** "Tulamben, Indonesia". */
export function shopPlace({ location, country }: { location: string; country: string }): string {
  return sitePlace({ region: location, country });
}

function isTimeZone(name: string): boolean {
  // Intl takes an offset such as +02:00 too, which would not follow daylight saving.
  if (!/^[A-Z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** An IANA name, such as `Atlantic/Azores`. */
export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Choose a time zone.');
