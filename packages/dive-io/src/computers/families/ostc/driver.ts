import { type ByteView, join, littleEndian, toHex } from '../../binary/index.ts';
import { ComputerError, ensure, isFailure } from '../../computer-error.ts';
import { type Session, visitNewDives } from '../../family.ts';
import { ByteStream, type Transport, withRetries } from '../../transport/index.ts';
import { EMPTY_PROFILE, HEADER, HEADER_BYTES, hasShortProfile, LENGTH_SURPLUS, OSTC_4, OSTC_5 } from './layout.ts';

/** Neighbouring codes set the clock, change settings or reset the unit, so nothing else is ever sent. */
export const COMMAND = {
  start: 0xbb,
  hardware: 0x60,
  olderHardware: 0x6a,
  identity: 0x69,
  shortIndex: 0x6d,
  fullIndex: 0x61,
  dive: 0x66,
  leave: 0xff,
};
export const PROMPT = 0x4d;

const HARDWARE = { bytes: 5, kind: 1, model: 4, ostc4Kind: 0x3b, ostc5Model: 0x44 };
const IDENTITY = { bytes: 64, serial: 0 };
const SLOTS = 256;
const SHORT_SLOT = { bytes: 16, length: 0, date: 3, diveCount: 13 };
const FULL_SLOT = { ...HEADER, bytes: HEADER_BYTES };
const DATE_BYTES = 5;
/** Date, depth and duration, which the index and the dive both have. */
const SUMMARY_BYTES = 10;
const STORAGE_ADDRESS_BYTES = 6;
const DIVE_REPEATS = 2;

interface Slot {
  number: number;
  summary: Uint8Array;
  diveCount: number;
  profileBytes: number;
}

class OstcLink {
  readonly stream: ByteStream;
  readonly transport: Transport;

  constructor(transport: Transport) {
    this.transport = transport;
    this.stream = new ByteStream(transport);
  }

  /** False when this firmware lacks the command. */
  async begin(command: number): Promise<boolean> {
    await this.transport.send([command]);
    const echo = await this.stream.takeByte();
    ensure(echo === command || echo === PROMPT, 'protocol', 'wrong echo');
    return echo === command;
  }

  async finish(): Promise<void> {
    ensure((await this.stream.takeByte()) === PROMPT, 'protocol', 'a reply is out of step');
  }

  async ask(command: number, size: number): Promise<ByteView | null> {
    if (!(await this.begin(command))) return null;
    const data = await this.stream.take(size);
    await this.finish();
    return littleEndian(data);
  }
}

export async function connectOstc(transport: Transport): Promise<Session> {
  const link = new OstcLink(transport);
  await link.stream.settle();
  await link.ask(COMMAND.start, 0);
  const model = await findOstc4Model(link);
  const identity = await link.ask(COMMAND.identity, IDENTITY.bytes);
  ensure(identity, 'protocol', 'it does not identify itself');
  return {
    serial: String(identity.u16(IDENTITY.serial)),
    model,
    async walk(known, visit) {
      const dives = newestFirst(await readIndex(link), model !== undefined).map((slot) => {
        const fingerprint = toHex(slot.summary.subarray(0, DATE_BYTES));
        return { fingerprint, key: `${fingerprint}-${slot.diveCount}`, fetch: () => fetchDive(link, slot) };
      });
      await visitNewDives(dives, known, visit);
    },
    async leave() {
      await link.begin(COMMAND.leave);
    },
  };
}

/** Only the OSTC 4 and 5 tell their model. */
async function findOstc4Model(link: OstcLink): Promise<string | undefined> {
  const hardware = await link.ask(COMMAND.hardware, HARDWARE.bytes);
  const kind = hardware ? hardware.u8(HARDWARE.kind) : (await link.ask(COMMAND.olderHardware, 1))?.u8(0);
  if (kind !== HARDWARE.ostc4Kind) return undefined;
  return hardware?.u8(HARDWARE.model) === HARDWARE.ostc5Model ? OSTC_5 : OSTC_4;
}

/** The used slots, by number. */
async function readIndex(link: OstcLink): Promise<Slot[]> {
  const short = await link.ask(COMMAND.shortIndex, SLOTS * SHORT_SLOT.bytes);
  const index = short ?? (await link.ask(COMMAND.fullIndex, SLOTS * FULL_SLOT.bytes));
  ensure(index, 'protocol', 'it refuses to list its dives');
  const layout = short ? SHORT_SLOT : FULL_SLOT;
  return index.rows(layout.bytes).flatMap((row, number) => {
    if (row.isAll(0xff)) return [];
    const length = row.u24(layout.length);
    const surplus = !short && hasShortProfile(row) ? 2 * LENGTH_SURPLUS : LENGTH_SURPLUS;
    const summary = row.slice(layout.date, SUMMARY_BYTES).bytes;
    return { number, summary, diveCount: row.u16(layout.diveCount), profileBytes: length - surplus };
  });
}

/** The slots form a ring, in which older dives lie at falling numbers. */
function newestFirst(slots: Slot[], isOstc4: boolean): Slot[] {
  const counts = slots.map(({ diveCount }) => diveCount);
  const afterNewest = isOstc4 ? slots.length : counts.lastIndexOf(Math.max(...counts)) + 1;
  return [...slots.slice(afterNewest), ...slots.slice(0, afterNewest)].reverse();
}

/** Real units lose notifications. The computer is then back at its prompt, and can be asked again. */
async function fetchDive(link: OstcLink, slot: Slot): Promise<Uint8Array> {
  let wasAnswered = false;
  const transfer = async (): Promise<Uint8Array> => {
    wasAnswered = false;
    ensure(await link.begin(COMMAND.dive), 'protocol', 'it refuses to send a dive');
    wasAnswered = true;
    await link.transport.send([slot.number]);
    const header = littleEndian(await link.stream.take(HEADER_BYTES));
    const isOverwritten =
      header.u24(HEADER.length) === EMPTY_PROFILE.length + LENGTH_SURPLUS &&
      header.slice(HEADER.storageAddresses, STORAGE_ADDRESS_BYTES).isAll(0);
    const profile = await link.stream.take(isOverwritten ? EMPTY_PROFILE.length : slot.profileBytes);
    await link.finish();
    const matches =
      header.slice(HEADER.date).startsWith(slot.summary) && header.u16(HEADER.diveCount) === slot.diveCount;
    ensure(matches, 'protocol', 'the dive differs from its list entry');
    return join([header.bytes, profile]);
  };
  try {
    return await withRetries({ repeats: DIVE_REPEATS, recover: () => link.stream.settle() }, transfer);
  } catch (error) {
    if (!wasAnswered || !isFailure(error, 'timeout', 'protocol')) throw error;
    await link.stream.settle();
    throw new ComputerError('damaged', 'the dive never arrived whole', error);
  }
}
