import { tzOffset } from '@date-fns/tz';
import { COUNTRY_NAMES } from '@scuba-social/core/sites';
import { getTimezone, getTimezonesForCountry } from 'countries-and-timezones';
import { countries, type TCountryCode } from 'countries-list';
import { formatInstant, type Option } from '../../../ui/index.ts';

export const COUNTRY_OPTIONS: Option[] = Object.entries(COUNTRY_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));

/** The country's own first. Shops often price in another, such as euros in Egypt. */
export function currencyOptions(country: string): Option[] {
  const own = countries[country as TCountryCode]?.currency.slice(0, 1) ?? [];
  const all = Object.values(countries).flatMap(({ currency }) => currency.slice(0, 1));
  return [...new Set([...own, 'USD', 'EUR', ...all.sort()])].map((code) => ({ value: code, label: code }));
}

/** The tz database folds Kralendijk into Puerto Rico and Oslo into Berlin. An owner should find their own town's name. */
function zonesOf(country: string): string[] {
  const zones = getTimezonesForCountry(country, { deprecated: true }) ?? [];
  const ownName = (name: string): string | undefined =>
    zones.find((zone) => zone.aliasOf === name && /^(?!US|Canada|Etc)\w+\//.test(zone.name))?.name;
  return zones
    .filter(({ aliasOf }) => !aliasOf)
    .map(({ name, countries: [home] }) => (home === country ? name : (ownName(name) ?? name)));
}

/** Each with its clock, by which people know a zone. One that this device has not heard of is left out. */
export function timeZoneOptions(country: string, current = ''): Option[] {
  const now = new Date();
  return [...new Set([...zonesOf(country), current])]
    .filter((zone) => zone !== '' && !Number.isNaN(tzOffset(zone, now)))
    .map((zone) => ({
      value: zone,
      label: zone.replace(/.*\//, '').replaceAll('_', ' '),
      description: `${formatInstant(now, 'time', zone)} now`,
    }));
}

const deviceZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Blank where the device's time zone names no country. */
export function deviceCountry(): string {
  return getTimezone(deviceZone())?.countries[0] ?? '';
}

/** A time zone is filled in only where it cannot be wrong: the country's only one, or the one that the device is in. */
export function defaultsFor(country: string): { currency: string; timeZone: string } {
  const zones = timeZoneOptions(country).map(({ value }) => value);
  return {
    currency: currencyOptions(country)[0]?.value ?? '',
    timeZone: zones.find((zone) => zones.length === 1 || zone === deviceZone()) ?? '',
  };
}
