import type { SigningRequest } from '@scuba-social/core/waivers';
import { formatInstant } from '../../ui/index.ts';

export function describeTrip({ title, startAt, timeZone }: SigningRequest): string {
  return `${title} · ${formatInstant(startAt, 'dateTime', timeZone)}`;
}
