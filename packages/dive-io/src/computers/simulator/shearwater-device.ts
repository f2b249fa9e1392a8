import { type ByteView, bigEndian, bigEndianBytes, hasBit, split, textBytes, zeros } from '../binary/index.ts';
import { CODE_BITS, END_CODE, LITERAL, ROW_BYTES } from '../families/shearwater/compression.ts';
import {
  ACCEPTED,
  APP_ADDRESS,
  COMPUTER_ADDRESS,
  ENTRY,
  ENTRY_MARKER,
  FINGERPRINT_IN_DIVE,
  IDENTIFIER,
  MANIFEST,
  MESSAGE_HEADER_BYTES,
  messageBytes,
  NATIVE_LOG_BASE,
  PACKET_HEADER_BYTES,
  REFUSED,
  REQUEST,
  SHEARWATER_PROFILE,
} from '../families/shearwater/protocol.ts';
import { frame, SLIP, unescapeFrame } from '../transport/index.ts';
import type { ShearwaterUnit } from './shearwater-dive.ts';
import type { VirtualDevice } from './virtual-device.ts';

const BLOCK_BYTES = { plain: 128, compressed: 144 };
const PACKET_DATA_BYTES = 75;
const ADDRESS_IN_REQUEST = 3;
const OUT_OF_RANGE = 0x31;

function compress(dive: Uint8Array): Uint8Array {
  const codes: number[] = [];
  dive.forEach((value, index) => {
    const byte = value ^ (dive[index - ROW_BYTES] ?? 0);
    const run = codes.at(-1) ?? LITERAL;
    if (byte !== 0) codes.push(LITERAL + byte);
    else if (run < LITERAL - 1) codes[codes.length - 1] = run + 1;
    else codes.push(1);
  });
  codes.push(END_CODE);
  const { compressed } = BLOCK_BYTES;
  const packed = new Uint8Array(Math.ceil((codes.length * CODE_BITS) / 8 / compressed) * compressed);
  for (let bit = 0; bit < codes.length * CODE_BITS; bit++) {
    const isSet = hasBit(codes[Math.floor(bit / CODE_BITS)] ?? 0, CODE_BITS - 1 - (bit % CODE_BITS));
    if (isSet) packed[bit >> 3] = (packed[bit >> 3] ?? 0) | (0x80 >> (bit % 8));
  }
  return packed;
}

/** A dive's address is its index. The list ends in at least one blank entry. */
function manifestPages(dives: readonly Uint8Array[]): Uint8Array[] {
  const { pageBytes, entryBytes } = MANIFEST;
  const manifest = new Uint8Array(Math.ceil(((dives.length + 1) * entryBytes) / pageBytes) * pageBytes);
  dives.forEach((dive, index) => {
    const entry = manifest.subarray((dives.length - 1 - index) * entryBytes);
    entry.set(bigEndianBytes(ENTRY_MARKER.dive, 2), ENTRY.marker);
    entry.set(dive.subarray(FINGERPRINT_IN_DIVE, FINGERPRINT_IN_DIVE + 4), ENTRY.fingerprint);
    entry.set(bigEndianBytes(index, 4), ENTRY.address);
  });
  return split(manifest, pageBytes);
}

/** A Shearwater that holds these dives, oldest first. It lists the `lost` ones but refuses to send them. */
export function makeShearwaterDevice(
  unit: ShearwaterUnit,
  dives: readonly Uint8Array[],
  lost: readonly Uint8Array[] = [],
): VirtualDevice {
  const identifiers = new Map<number, Iterable<number>>([
    [IDENTIFIER.serial, textBytes(unit.serial)],
    [IDENTIFIER.firmware, textBytes('V1')],
    [IDENTIFIER.model, [unit.modelCode]],
    [IDENTIFIER.logFormat, [1, ...bigEndianBytes(NATIVE_LOG_BASE, 4), ...zeros(4)]],
  ]);

  function start(notify: (packet: number[]) => void): (packet: Uint8Array) => void {
    const pages = manifestPages(dives);
    let blocks: Uint8Array[] = [];

    function open(address: number): number[] | null {
      const page = address === MANIFEST.address && pages.shift();
      const dive = dives[address - NATIVE_LOG_BASE];
      if (page) blocks = split(page, BLOCK_BYTES.plain);
      else if (dive && !lost.includes(dive)) blocks = split(compress(dive), BLOCK_BYTES.compressed);
      else return null;
      return [0x10, 2 + (blocks[0]?.length ?? 0)];
    }

    function answer(request: ByteView): number[] | null {
      const args = request.slice(1).bytes;
      if (request.u8(0) === REQUEST.open) return open(request.u32(ADDRESS_IN_REQUEST));
      if (request.u8(0) === REQUEST.close) return [0];
      const data = request.u8(0) === REQUEST.identify ? identifiers.get(request.u16(1)) : blocks.shift();
      return data ? [...args, ...data] : null;
    }

    return (packet) => {
      const message = unescapeFrame(SLIP, packet.subarray(PACKET_HEADER_BYTES, -1));
      const request = bigEndian(message).slice(MESSAGE_HEADER_BYTES);
      const command = request.u8(0);
      if (command === REQUEST.write) return;
      const data = answer(request);
      const payload = data ? [command + ACCEPTED, ...data] : [REFUSED, command, OUT_OF_RANGE];
      const pieces = split(frame(SLIP, messageBytes(APP_ADDRESS, COMPUTER_ADDRESS, payload)), PACKET_DATA_BYTES);
      for (const [index, piece] of pieces.entries()) notify([pieces.length, index, ...piece]);
    };
  }

  return { advertisedName: unit.advertisedName, profile: SHEARWATER_PROFILE, start };
}
