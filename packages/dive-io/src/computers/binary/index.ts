export { bytesToHex as toHex, hexToBytes as fromHex } from '@noble/hashes/utils';
export * from './byte-view.ts';
export * from './checksums.ts';
export * from './numbers.ts';
