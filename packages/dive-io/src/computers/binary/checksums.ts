import crc16kermit from 'crc/calculators/crc16kermit';
import signedCrc32 from 'crc/calculators/crc32';

export { default as crc16Ccitt } from 'crc/calculators/crc16ccitt';
export { default as crc16Modbus } from 'crc/calculators/crc16modbus';
export { default as crc16Xmodem } from 'crc/calculators/crc16xmodem';

/** X-25 is Kermit with the initial value and the result inverted. */
export function crc16X25(bytes: Uint8Array): number {
  return crc16kermit(bytes, 0xffff) ^ 0xffff;
}

export function crc32(bytes: Uint8Array): number {
  return signedCrc32(bytes) >>> 0;
}

export function byteSum(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum + byte, 0);
}
