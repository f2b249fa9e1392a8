import { type ByteView, bigEndianBytes, join, littleEndian, textBytes, toHex, zeros } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type FoundDive, type Session, visitNewDives } from '../../family.ts';
import { ByteStream, type Transport } from '../../transport/index.ts';
import { checkHeader, DATE_BYTES, ENTRY, entryLayout, findHeaderLayout, IDENTITY, requireLayout } from './layouts.ts';
import { CRESSI_MODELS } from './models.ts';

export const IDENTITY_CHARACTERISTICS = [3, 4, 5].map((digit) => `6e40000${digit}-b5a3-f393-e0a9-e50e24dc10b8`);
export const COMMAND = { logbook: 0x02, dive: 0x03 };
export const BLOCK_BYTES = 512;
export const END_OF_TRANSFER = [...textBytes('EOT xmodem'), ...zeros(6)];

/** Without this pause before each request, most transfers fail. */
const REQUEST_PAUSE_MS = 2000;
const LENGTH_BYTES = 2;

export async function connectCressi(transport: Transport): Promise<Session> {
  const parts: Uint8Array[] = [];
  for (const uuid of IDENTITY_CHARACTERISTICS) parts.push(await transport.read(uuid));
  const identity = littleEndian(join(parts));
  const layout = requireLayout(identity);
  const stream = new ByteStream(transport);

  async function request(bytes: number[]): Promise<ByteView> {
    await stream.settle(REQUEST_PAUSE_MS);
    await transport.send(bytes);
    const length = littleEndian(await stream.take(LENGTH_BYTES)).u16(0);
    const blocks = await stream.take(Math.ceil((LENGTH_BYTES + length) / BLOCK_BYTES) * BLOCK_BYTES - LENGTH_BYTES);
    const end = littleEndian(await stream.take(END_OF_TRANSFER.length));
    ensure(end.startsWith(END_OF_TRANSFER), 'protocol', 'a transfer has no end');
    return littleEndian(blocks).slice(0, length);
  }

  function toFoundDive(entry: ByteView): FoundDive {
    const number = entry.u16(ENTRY.number);
    const fingerprint = toHex(entry.slice(entryLayout(layout).date, DATE_BYTES).bytes);
    const fetch = async (): Promise<Uint8Array> => {
      const dive = await request([COMMAND.dive, ...bigEndianBytes(number, 2)]);
      const header = findHeaderLayout(layout, entry);
      if (header) checkHeader(dive, header, entry, layout);
      return join([[identity.length, entry.length], identity.bytes, entry.bytes, dive.bytes]);
    };
    // Freedives can share a minute, and so a fingerprint.
    return { fingerprint, key: `${fingerprint}-${number}`, fetch };
  }

  return {
    serial: String(identity.u32(IDENTITY.serial)),
    model: CRESSI_MODELS.find(({ code }) => code === identity.u8(IDENTITY.model))?.name,
    async walk(known, visit) {
      const entries = (await request([COMMAND.logbook, 0])).rows(entryLayout(layout).bytes).reverse();
      const end = entries.findIndex((entry) => entry.u16(ENTRY.number) === 0);
      await visitNewDives((end < 0 ? entries : entries.slice(0, end)).map(toFoundDive), known, visit);
    },
  };
}
