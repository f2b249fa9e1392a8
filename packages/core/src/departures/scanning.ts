import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { readCardCode } from '../certifications/index.ts';
import type { PlannedDeparture } from './departure.ts';
import type { Manifest, Passenger } from './manifest.ts';

const PASS_PREFIX = 'seat:';

/** What a boarding pass's QR code holds. It is no secret: it means something only to a device that has the manifest. */
export const passCode = (participantId: string): string => PASS_PREFIX + participantId;

export const cardDigest = (qrToken: string): string => bytesToHex(sha256(qrToken));

export type Scan =
  | { outcome: 'here' | 'elsewhere'; passenger: Passenger; departure: PlannedDeparture; digest: string | null }
  | { outcome: 'unknown' };

/** Finds whose boarding pass or certification card was scanned: on this manifest, or else on the nearest in time. */
export function resolveScan(code: string, here: Manifest, others: readonly Manifest[]): Scan {
  const token = readCardCode(code);
  const digest = token ? cardDigest(token) : null;
  const isTheirs = ({ id, cardDigests }: Passenger): boolean =>
    digest === null ? passCode(id) === code.trim() : cardDigests.includes(digest);
  const distance = ({ departure }: Manifest): number =>
    Math.abs(Date.parse(departure.startAt) - Date.parse(here.departure.startAt));

  for (const { departure, passengers } of [here, ...[...others].sort((a, b) => distance(a) - distance(b))]) {
    const passenger = passengers.find(isTheirs);
    if (passenger)
      return { outcome: departure === here.departure ? 'here' : 'elsewhere', passenger, departure, digest };
  }
  return { outcome: 'unknown' };
}

export function describeBookedOn({ boat, title }: PlannedDeparture): string {
  return `Booked on ${boat?.name ?? title}`;
}
