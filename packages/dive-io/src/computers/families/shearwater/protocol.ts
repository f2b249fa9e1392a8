import type { GattProfile } from '../../transport/index.ts';

const CHARACTERISTIC = '27b7570b-359e-45a3-91bb-cf7e70049bd2';

export const SHEARWATER_PROFILE = {
  service: 'fe25c237-0ece-443c-b0aa-e02033e7029d',
  write: [CHARACTERISTIC],
  notify: [CHARACTERISTIC],
} satisfies GattProfile;

export const APP_ADDRESS = 0x01;
export const COMPUTER_ADDRESS = 0xff;
/** Each packet opens with the number of packets in its message, and its own index. */
export const PACKET_HEADER_BYTES = 2;
export const MESSAGE_HEADER_BYTES = 4;

export const REQUEST = { identify: 0x22, open: 0x35, block: 0x36, close: 0x37, write: 0x2e };
/** Added to a request's first byte in its reply. */
export const ACCEPTED = 0x40;
export const REFUSED = 0x7f;
export const IDENTIFIER = { serial: 0x8010, firmware: 0x8011, model: 0x8060, logFormat: 0x8021 };
export const TRANSFER_MODE = { plain: 0x00, compressed: 0x10 };

export const NATIVE_LOG_BASE = 0x80000000;
export const MANIFEST = { address: 0xe0000000, pageBytes: 1536, entryBytes: 32 };
export const ENTRY = { marker: 0, fingerprint: 4, address: 20 };
export const ENTRY_MARKER = { dive: 0xa5c4, deleted: 0x5a23 };
export const FINGERPRINT_IN_DIVE = 12;

export function messageBytes(to: number, from: number, payload: readonly number[]): number[] {
  return [to, from, payload.length + 1, 0, ...payload];
}
