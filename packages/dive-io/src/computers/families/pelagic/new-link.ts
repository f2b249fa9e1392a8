import { hasBit, join } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import type { Transport } from '../../transport/index.ts';

export const FLAG = { read: 0x00, first: 0x40, second: 0x80, closing: 0xc0 };
export const STATUS = { ready: 1, done: 2, refused: 13 };

const MARKER = 0xcd;
const HEADER = { check: 3, bytes: 5 };
const CHECK_CONSTANTS = [0x12, 0x24, 0x48, 0x90, 0x32, 0x64, 0xc8, 0x82];
const CHECK_TABLE = Uint8Array.from({ length: 256 }, (_, value) =>
  CHECK_CONSTANTS.reduce((mixed, constant, bit) => (hasBit(value, bit) ? mixed ^ constant : mixed), 0),
);

function checkByte(packet: Uint8Array): number {
  return packet.reduce((running, byte, index) => CHECK_TABLE[running ^ (index === HEADER.check ? 0 : byte)] ?? 0, 0);
}

export interface NewPacket {
  flag: number;
  command: number;
  payload: ArrayLike<number>;
}

export function encodePacket({ flag, command, payload }: NewPacket): Uint8Array {
  const packet = join([[MARKER, flag, command, 0, payload.length], payload]);
  packet[HEADER.check] = checkByte(packet);
  return packet;
}

export function decodePacket(bytes: Uint8Array): NewPacket & { payload: Uint8Array } {
  const [marker, flag = 0, command = 0, check, length = 0] = bytes;
  const packet = bytes.subarray(0, HEADER.bytes + length);
  ensure(marker === MARKER && packet.length === HEADER.bytes + length, 'protocol', 'malformed packet');
  ensure(check === checkByte(packet), 'protocol', 'wrong checksum');
  return { flag, command, payload: packet.subarray(HEADER.bytes) };
}

/** Sends one packet, and gathers the data packets up to the closing one, which has the status. */
export async function exchange(
  transport: Transport,
  request: NewPacket,
): Promise<{ status: number; data: Uint8Array }> {
  await transport.send(encodePacket(request));
  const pieces: Uint8Array[] = [];
  for (;;) {
    const { flag, command, payload } = decodePacket(await transport.receive());
    ensure(command === request.command, 'protocol', 'a reply is out of step');
    if ((flag & FLAG.closing) === FLAG.closing) return { status: payload[0] ?? 0, data: join(pieces) };
    pieces.push(payload);
  }
}

/** An exchange that must bring this much data and end in this status. */
export async function demand(
  transport: Transport,
  request: NewPacket,
  size: number,
  status: number,
): Promise<Uint8Array> {
  const reply = await exchange(transport, request);
  ensure(reply.status === status, 'protocol', `status ${reply.status}`);
  ensure(reply.data.length === size, 'protocol', 'a reply has the wrong size');
  return reply.data;
}
