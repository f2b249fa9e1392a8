import type { ByteView } from '../../binary/index.ts';

export const OSTC_4 = 'Heinrichs Weikamp OSTC 4';
export const OSTC_5 = 'Heinrichs Weikamp OSTC 5';

export const HEADER_BYTES = 256;
export const HEADER = {
  storageAddresses: 2,
  format: 8,
  length: 9,
  date: 12,
  maxDepth: 17,
  minutes: 19,
  seconds: 21,
  minTemperature: 22,
  gases: 28,
  firmware: 48,
  avgDepth: 73,
  totalSeconds: 75,
  diveCount: 80,
  mode: 82,
  closingMarker: 254,
};
/** The stated length counts this much more than the profile has. */
export const LENGTH_SURPLUS = 3;
/** All that is left of a profile that has been overwritten. */
export const EMPTY_PROFILE = [0x08, 0x00, 0x00, 0xfd, 0xfd];

export const firmwareVersion = (major: number, minor: number): number => major * 1000 + minor;

/** Comparable with `firmwareVersion`. The OSTC 4 and 5 number their firmware apart. */
export function readFirmware(header: ByteView): number {
  return firmwareVersion(header.u8(HEADER.firmware), header.u8(HEADER.firmware + 1));
}

/** Firmware before 0.93 sends three bytes fewer for the same stated length. */
export function hasShortProfile(header: ByteView): boolean {
  return readFirmware(header) < firmwareVersion(0, 93);
}
