import { type ByteView, join, littleEndian, littleEndianBytes, toHex, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import type { Session } from '../../family.ts';
import { COMMAND, type MaresLink } from './link.ts';
import { HEADER } from './object-parser.ts';

type ObjectId = readonly [index: number, subIndex: number];

export const OBJECT = {
  model: [0x2000, 2],
  serial: [0x2000, 4],
  diveCount: [0x2008, 1],
  header: (dive: number): ObjectId => [0x3000 + dive, 2],
  profile: (dive: number): ObjectId => [0x3000 + dive, 3],
} as const;
export const OPEN = { request: 0x40, segmented: 0x41, whole: 0x42, bytes: 16, content: 4 };
export const SEGMENT_BYTES = { stream: 124, packet: 241 };

const SERIAL_DIGITS = 6;

export async function openObjects(link: MaresLink): Promise<Session> {
  async function readRequired(id: ObjectId): Promise<ByteView> {
    const object = await readObject(link, id);
    ensure(object, 'protocol', 'it lacks a record that every Mares has');
    return object;
  }

  await readRequired(OBJECT.model);
  const serial = (await readRequired(OBJECT.serial)).text().slice(-SERIAL_DIGITS);
  return {
    serial,
    async walk(known, visit) {
      const count = (await readRequired(OBJECT.diveCount)).u16(0);
      for (let index = 0; index < count; index++) {
        const header = await readRequired(OBJECT.header(index));
        const fingerprint = toHex(header.slice(HEADER.start, 4).bytes);
        if (fingerprint === known) return;
        // Without a profile the header still makes a dive, and the parser says what is missing.
        const fetch = async (): Promise<Uint8Array> =>
          join([header.bytes, (await readObject(link, OBJECT.profile(index)))?.bytes ?? []]);
        await visit({ fingerprint, fetch }, known ? null : count);
      }
    },
  };
}

async function readObject(link: MaresLink, [index, subIndex]: ObjectId): Promise<ByteView | null> {
  const id = [...littleEndianBytes(index, 2), subIndex];
  const opened = await link.request({
    command: COMMAND.open,
    args: [OPEN.request, ...id, ...zeros(OPEN.bytes - OPEN.content)],
    size: OPEN.bytes,
    isSound: (reply) => reply.slice(1).startsWith(id),
  });
  if (opened.u8(0) === OPEN.whole) return opened.slice(OPEN.content);
  if (opened.u8(0) !== OPEN.segmented) return null;

  const segments: Uint8Array[] = [];
  for (let left = opened.u32(OPEN.content); left > 0; ) {
    const parity = segments.length % 2;
    const segment = await link.request({
      command: parity ? COMMAND.oddSegment : COMMAND.evenSegment,
      size: 1 + Math.min(left, link.isStream ? SEGMENT_BYTES.stream : SEGMENT_BYTES.packet),
      mayBeShorter: !link.isStream,
      isSound: (reply) => reply.length > 1 && reply.u8(0) >> 4 === parity,
    });
    segments.push(segment.slice(1).bytes);
    left -= segment.length - 1;
  }
  return littleEndian(join(segments));
}
