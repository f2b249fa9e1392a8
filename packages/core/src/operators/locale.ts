import { countries, type TCountryCode } from 'countries-list';
import { z } from 'zod';

/** ISO 3166 codes. */
export const COUNTRY_CODES: readonly string[] = Object.keys(countries);
export const countrySchema = z.string().refine((code) => COUNTRY_CODES.includes(code), 'Choose a country.');

export function countryName(code: string): string {
  return countries[code as TCountryCode]?.name ?? code;
}

/** The currency that a shop in this country most likely charges in. */
export function homeCurrency(countryCode: string): string | undefined {
  return countries[countryCode as TCountryCode]?.currency[0];
}

/** The first two of each country, which leaves out most accounting units. */
export const CURRENCY_CODES: readonly string[] = [
  ...new Set(Object.values(countries).flatMap(({ currency }) => currency.slice(0, 2))),
].sort();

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
