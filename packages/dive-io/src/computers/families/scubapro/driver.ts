import { type ByteView, fromHex, join, littleEndian, toHex, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import type { Session, VisitDive } from '../../family.ts';
import { ByteStream, type Transport } from '../../transport/index.ts';
import { SCUBAPRO_MODELS } from './models.ts';
import { DIVE_MARKER, HEADER, HEADER_BYTES } from './parser.ts';

export const COMMAND = {
  model: 0x10,
  hardware: 0x11,
  firmware: 0x13,
  serial: 0x14,
  clock: 0x1a,
  size: 0xc6,
  dives: 0xc4,
};
const AFTER_SINCE = [0x10, 0x27, 0x00, 0x00];
/** A length on some firmware and a counter on others, so it is dropped unseen. */
const PACKET_HEADER_BYTES = 1;
const WORD_BYTES = 4;

export async function connectScubapro(transport: Transport): Promise<Session> {
  const stream = new ByteStream(transport, PACKET_HEADER_BYTES);
  async function request(command: number, replyBytes: number, args: number[] = []): Promise<ByteView> {
    await transport.send([1 + args.length, command, ...args]);
    return littleEndian(await stream.take(replyBytes));
  }

  const modelCode = (await request(COMMAND.model, 1)).u8(0);
  await request(COMMAND.hardware, 1);
  await request(COMMAND.firmware, 1);
  const serial = (await request(COMMAND.serial, WORD_BYTES)).u32(0);
  await request(COMMAND.clock, WORD_BYTES);
  return {
    serial: String(serial),
    model: SCUBAPRO_MODELS.find(({ code }) => code === modelCode)?.name,
    async walk(known, visit) {
      const args = [...(known ? fromHex(known) : zeros(WORD_BYTES)), ...AFTER_SINCE];
      const size = (await request(COMMAND.size, WORD_BYTES, args)).u32(0);
      if (size === 0) return;
      const announced = (await request(COMMAND.dives, WORD_BYTES, args)).u32(0);
      ensure(announced === size + WORD_BYTES, 'protocol', 'a reply is out of step');
      await receiveDives(stream, size, visit);
    },
  };
}

/**
 * The dives come back to back with no checksum. One is handed on only once its length has landed on the next marker
 * or the end, so that a lost packet cannot splice two dives together.
 */
async function receiveDives(stream: ByteStream, size: number, visit: VisitDive): Promise<void> {
  const takeMarker = async (): Promise<void> =>
    ensure(
      littleEndian(await stream.take(DIVE_MARKER.length)).startsWith(DIVE_MARKER),
      'protocol',
      'a dive is misplaced',
    );

  await takeMarker();
  for (let left = size; left > 0; ) {
    const lengthBytes = await stream.take(WORD_BYTES);
    const length = littleEndian(lengthBytes).u32(0);
    ensure(length >= HEADER_BYTES && length <= left, 'protocol', 'a dive has an impossible length');
    const dive = join([DIVE_MARKER, lengthBytes, await stream.take(length - HEADER.start)]);
    left -= length;
    if (left > 0) await takeMarker();
    const fingerprint = toHex(dive.subarray(HEADER.start, HEADER.start + WORD_BYTES));
    await visit({ fingerprint, fetch: async () => dive }, null);
  }
}
