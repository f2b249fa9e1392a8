import { wallClockAt } from '@scuba-social/core/common';
import type { ImportedDive, Tank } from '@scuba-social/core/logbook';
import { roundTo } from '@scuba-social/core/units';
import FitParser, { FitEncoder, getFitGarminProductDisplayName, type ParsedFit } from 'fit-file-parser';
import { completeDive } from './reading/complete.ts';
import type { Entry } from './reading/entry.ts';
import { CUT_SHORT, type Log, unreadable } from './reading/log.ts';
import { NOT_KEPT } from './reading/not-kept.ts';
import { Profile } from './reading/profile.ts';
import { isUtcOffset } from './reading/start.ts';
import { FIRST_GAS_WITHIN_S, type Gas, makeTank } from './reading/tanks.ts';

type Messages = NonNullable<ParsedFit['messages']>;
type Message<Name extends keyof Messages> = NonNullable<Messages[Name]>[number];
type Session = Partial<Message<'session'>>;

const DATA_LENGTH_AT = 4;
const SIGNATURE_AT = 8;
const SIGNATURE = '.FIT';
const CRC_LENGTH = 2;
/** The most that a record can hold: 255 fields of its own and 255 of a developer's, of 255 bytes each. */
const MAX_RECORD_LENGTH = 2 * 255 * 255;

export function isFit(bytes: Uint8Array): boolean {
  return [...SIGNATURE].every((letter, index) => bytes[SIGNATURE_AT + index] === letter.charCodeAt(0));
}

/** A file that is cut short is padded with FIT's "no value" and given its true length, so that its records can be read. */
function parse(bytes: Uint8Array): { messages: Messages; isWhole: boolean; isIntact: boolean } {
  const headerLength = bytes[0] ?? 0;
  const dataEnd = headerLength + new DataView(bytes.buffer, bytes.byteOffset).getUint32(DATA_LENGTH_AT, true);
  const isWhole = dataEnd > headerLength && dataEnd <= bytes.length;
  const content = new Uint8Array(bytes.length + (isWhole ? 0 : MAX_RECORD_LENGTH)).fill(0xff, bytes.length);
  content.set(bytes);
  if (!isWhole) new DataView(content.buffer).setUint32(DATA_LENGTH_AT, bytes.length - headerLength, true);
  let messages: Messages | undefined;
  try {
    new FitParser().parse(content.buffer, (_error, data) => {
      messages = data?.messages;
    });
  } catch {
    // The decoder's own words, such as an offset out of range, would not help a diver.
  }
  if (!messages) throw unreadable('The FIT file is damaged.');
  // The last record was completed by the padding.
  if (!isWhole) messages.record?.pop();
  const isIntact = isWhole && FitEncoder.calculateCRC(bytes.subarray(0, dataEnd + CRC_LENGTH)) === 0;
  return { messages, isWhole, isIntact };
}

// The decoder gives a field whatever type the file declares for it, so a damaged file can hold anything.
const secondsOf = (time: unknown): number => (time instanceof Date ? time.getTime() / 1000 : Number.NaN);
const numberOf = (value: unknown, decimals = 3): number | null =>
  Number.isFinite(value) ? roundTo(Number(value), decimals) : null;
const indexOf = (index: unknown): unknown => (index instanceof Object && 'value' in index ? index.value : index);

function findUtcOffset(messages: Messages): number | null {
  const clock = messages.activity?.[0] ?? messages.timestamp_correlation?.[0];
  const offsetMin = Math.round((secondsOf(clock?.local_timestamp) - secondsOf(clock?.timestamp)) / 60) + 0;
  return isUtcOffset(offsetMin) ? offsetMin : null;
}

/** Gives the messages that fall within a session, each with its time from the session's start. */
type During = <Timed extends { timestamp?: unknown }>(messages: Timed[] | undefined) => (Timed & { tSec: number })[];

function readGases(messages: Messages, during: During): Gas[] {
  const gases = messages.dive_gas ?? [];
  const switches = during(messages.event).filter(({ event }) => event === 'dive_gas_switched');
  const breathed = switches.map(({ data }) => gases.find((gas) => indexOf(gas.message_index) === data));
  if (!switches[0] || switches[0].tSec > FIRST_GAS_WITHIN_S)
    breathed.unshift(gases.find(({ status }) => status === 'enabled') ?? gases[0]);
  return breathed.flatMap((gas) => {
    const o2Pct = numberOf(gas?.oxygen_content);
    return o2Pct ? [{ o2Pct, hePct: numberOf(gas?.helium_content) ?? 0 }] : [];
  });
}

function readProfile(messages: Messages, during: During, entry: Entry): { profile: Profile; tanks: Tank[] } {
  const updates = during(messages.tank_update);
  const summaries = new Map(messages.tank_summary?.map((summary) => [summary.sensor, summary]));
  const sensors = [...new Set([...summaries.keys(), ...updates.map(({ sensor }) => sensor)])];
  const profile = new Profile(entry);
  let next = 0;
  for (const record of during(messages.record)) {
    for (let update = updates[next]; update && update.tSec <= record.tSec; update = updates[++next]) {
      profile.addPressure(sensors.indexOf(update.sensor), numberOf(update.pressure));
    }
    profile.addTemperature(numberOf(record.temperature));
    profile.addDepth(record.tSec, numberOf(record.depth));
  }
  const tanks = sensors.map((sensor) =>
    makeTank({
      startBar: numberOf(summaries.get(sensor)?.start_pressure) || null,
      endBar: numberOf(summaries.get(sensor)?.end_pressure) || null,
    }),
  );
  return { profile, tanks };
}

function readComputer(messages: Messages): Pick<ImportedDive, 'computerModel' | 'computerSerial'> {
  const file = messages.file_id?.[0];
  // A Descent Mk1 can call itself a fenix 5X in its file id, but not here.
  const product = numberOf(
    messages.device_info?.find(({ device_index }) => String(device_index) === 'creator')?.product ?? file?.product,
  );
  const garminName =
    file?.manufacturer === 'garmin' && product ? `Garmin ${getFitGarminProductDisplayName(product) ?? ''}` : null;
  return {
    computerModel: typeof file?.product_name === 'string' ? file.product_name : garminName,
    computerSerial: numberOf(file?.serial_number)?.toString() ?? null,
  };
}

function readSession(
  messages: Messages,
  session: Session,
  next: Session | undefined,
  entry: Entry,
  log: Log,
): ImportedDive {
  const startS = secondsOf(session.start_time ?? messages.record?.[0]?.timestamp);
  if (!(startS > 0 && startS < 2 ** 33)) throw unreadable('It has no date.');
  const untilS = secondsOf(next?.start_time) || Number.POSITIVE_INFINITY;
  const during: During = (timed = []) =>
    timed
      .filter(({ timestamp }) => secondsOf(timestamp) >= startS && secondsOf(timestamp) < untilS)
      .map((message) => ({ ...message, tSec: secondsOf(message.timestamp) - startS }));
  const summary = messages.dive_summary?.find(
    ({ reference_mesg, reference_index }) =>
      reference_mesg === 'session' && (indexOf(reference_index) ?? 0) === (indexOf(session.message_index) ?? 0),
  );
  const utcOffsetMin = findUtcOffset(messages);
  if (utcOffsetMin === null) entry.flag('The file gives no local time, so the start is in UTC.');
  const { profile, tanks } = readProfile(messages, during, entry);
  return completeDive(
    {
      startAt: wallClockAt(new Date(startS * 1000), utcOffsetMin ?? 0),
      timeKnown: true,
      utcOffsetMin,
      durationS: numberOf(summary?.bottom_time ?? session.total_timer_time) || null,
      maxDepthM: numberOf(summary?.max_depth ?? session.max_depth) || null,
      avgDepthM: numberOf(summary?.avg_depth ?? session.avg_depth) || null,
      position: entry.position(
        numberOf(session.start_position_lat ?? session.end_position_lat, 6)?.toString(),
        numberOf(session.start_position_long ?? session.end_position_long, 6)?.toString(),
      ),
      tanks,
      gasesBreathed: String(session.sub_sport).startsWith('apnea') ? [] : readGases(messages, during),
      // Suunto's number, which is in the session, counts the dives of a series and not of the log.
      number: numberOf(summary?.dive_number),
      ...readComputer(messages),
    },
    profile,
    log,
  );
}

function reportNotKept({ record = [], event = [] }: Messages, log: Log): void {
  if (record.some(({ heart_rate }) => heart_rate)) log.notKept.add(NOT_KEPT.heartRate);
  if (record.some(({ n2_load, ndl_time }) => n2_load || ndl_time)) log.notKept.add(NOT_KEPT.deco);
  if (event.some(({ event: kind }) => String(kind).startsWith('dive_'))) log.notKept.add(NOT_KEPT.events);
}

/** A Garmin or Suunto activity. Each diving session is one dive, a series of breath-hold descents too. */
export function readFit(bytes: Uint8Array, log: Log): void {
  const { messages, isWhole, isIntact } = parse(bytes);
  if (!isWhole) log.warnings.add(CUT_SHORT.file);
  else if (!isIntact) log.warnings.add("The file's checksum is wrong, so some values may be too.");
  // Some models write the session last, so a file that is cut short has none.
  const hasDepths = messages.record?.some(({ depth }) => depth);
  const sessions: Session[] = messages.session ?? (hasDepths ? [{ sport: 'diving' }] : []);
  sessions.forEach((session, index) => {
    if (session.sport !== 'diving') return;
    log.add((entry) => {
      if (!isWhole) entry.flag(CUT_SHORT.entry);
      return readSession(messages, session, sessions[index + 1], entry, log);
    });
  });
  if (log.dives.length > 0) reportNotKept(messages, log);
}
