import type { Position } from '@scuba-social/core/common';
import { type ByteView, bits, hasBit } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type Gas, listGas, makeGas, type Profile } from '../../dive/index.ts';
import { firmwareVersion } from './layout.ts';

export const GAS_SLOTS = 5;

const PREAMBLE = { interval: 3, channelCount: 4, channels: 5, channelBytes: 3 };
const END_MARKER = [0xfd, 0xfd];
const SAMPLE = { depth: 0, flag: 2, extra: 3 };
const MORE_BIT = 7;
const EVENT = { manualGas: 4, gasChange: 5, setPoint: 6, bailout: 8, heading: 9, position: 10, scrubber: 11 };
/** The size of each event's data, in the order in which it is stored. */
const EVENT_DATA_BYTES = [
  [EVENT.manualGas, 2],
  [EVENT.gasChange, 1],
  [EVENT.setPoint, 1],
  [EVENT.bailout, 2],
  [EVENT.heading, 2],
  [EVENT.position, 8],
  [EVENT.scrubber, 2],
] as const;
const CHANNEL = { temperature: 0, oxygenCells: 3, pressure: 6 };
const PLACEHOLDER_POSITION = { lat: 47.77, lng: 8.99 };

type FirmwareRange = readonly [first: number, last: number];
const PRESSURE_IN_TENTHS: FirmwareRange[] = [[firmwareVersion(10, 40), firmwareVersion(10, 50)]];
const MAY_OMIT_OXYGEN_CELLS: FirmwareRange[] = [
  [firmwareVersion(3, 3), firmwareVersion(3, 8)],
  [firmwareVersion(10, 57), firmwareVersion(10, 63)],
];

export interface DiveSettings {
  /** Null on an OSTC 4 or 5, which has none of the others' quirks. */
  firmware: number | null;
  isLoop: boolean;
  startSlot: number;
}

interface Channel {
  kind: number;
  size: number;
  divisor: number;
}

/** Reads a profile, and keeps what its events say about the whole dive. Tanks go by their gas slot. */
export class OstcSampleReader {
  readonly slotsChangedTo = new Set<number>();
  readonly manualGases: Gas[] = [];
  position: Position | undefined;
  private readonly settings: DiveSettings;
  private slot: number;

  constructor(settings: DiveSettings) {
    this.settings = settings;
    this.slot = settings.startSlot;
  }

  read(data: ByteView, profile: Profile): void {
    const end = data.length - END_MARKER.length;
    ensure(data.slice(end).startsWith(END_MARKER), 'damaged', 'it has no end marker');
    const intervalS = data.u8(PREAMBLE.interval);
    const declared = data.slice(PREAMBLE.channels, data.u8(PREAMBLE.channelCount) * PREAMBLE.channelBytes);
    const channels = declared
      .rows(PREAMBLE.channelBytes)
      .map((row): Channel => ({ kind: row.u8(0), size: row.u8(1), divisor: row.u8(2) }));
    const samples = data.slice(0, end);

    for (let offset = PREAMBLE.channels + declared.length, count = 1; offset < end; count++) {
      const flag = samples.u8(offset + SAMPLE.flag);
      const extra = samples.slice(offset + SAMPLE.extra, bits(flag, 0, 6));
      const values = this.readChannels(hasBit(flag, MORE_BIT) ? this.readEvents(extra) : extra, channels, count);
      const temperature = values.get(CHANNEL.temperature);
      const tSec = count * intervalS;
      profile.addSample(tSec, samples.u16(offset + SAMPLE.depth) / 100, temperature ? temperature.i16(0) / 10 : null);
      const pressure = values.get(CHANNEL.pressure)?.u16(0);
      if (pressure) profile.addPressure(this.slot, tSec, this.hasQuirk(PRESSURE_IN_TENTHS) ? pressure / 10 : pressure);
      offset += SAMPLE.extra + extra.length;
    }
  }

  /** Returns what follows the events. */
  private readEvents(extra: ByteView): ByteView {
    let offset = 1;
    while (hasBit(extra.u8(offset - 1), MORE_BIT)) offset++;
    const events = offset === 1 ? extra.u8(0) : extra.u16(0);
    for (const [event, size] of EVENT_DATA_BYTES) {
      if (!hasBit(events, event)) continue;
      this.takeEvent(event, extra.slice(offset, size));
      offset += size;
    }
    return extra.slice(offset);
  }

  private takeEvent(event: number, data: ByteView): void {
    const { isLoop, firmware } = this.settings;
    if (event === EVENT.manualGas || event === EVENT.bailout) {
      const use = isLoop && event === EVENT.manualGas ? 'diluent' : 'oc';
      listGas(this.manualGases, makeGas(data.u8(0), data.u8(1), use));
    } else if (event === EVENT.gasChange) {
      const number = data.u8(0);
      this.slot = (firmware === null && isLoop && number > GAS_SLOTS ? number - GAS_SLOTS : number) - 1;
      ensure(this.slot >= 0 && this.slot < GAS_SLOTS, 'damaged', `it changes to gas ${number}`);
      this.slotsChangedTo.add(this.slot);
    } else if (event === EVENT.position) {
      const position = { lng: data.f32(0), lat: data.f32(4) };
      const { lat, lng } = PLACEHOLDER_POSITION;
      if (position.lat !== Math.fround(lat) || position.lng !== Math.fround(lng)) this.position ??= position;
    }
  }

  /** The values that are due in this sample, by kind. */
  private readChannels(data: ByteView, channels: Channel[], count: number): Map<number, ByteView> {
    const values = new Map<number, ByteView>();
    let offset = 0;
    for (const channel of channels) {
      if (channel.divisor === 0 || count % channel.divisor !== 0) continue;
      const fits = offset + channel.size <= data.length;
      if (!fits && channel.kind === CHANNEL.oxygenCells && this.hasQuirk(MAY_OMIT_OXYGEN_CELLS)) {
        channel.divisor = 0;
        continue;
      }
      ensure(fits, 'damaged', `sample ${count} is too short`);
      if (channel.size > 0) values.set(channel.kind, data.slice(offset, channel.size));
      offset += channel.size;
    }
    return values;
  }

  private hasQuirk(ranges: FirmwareRange[]): boolean {
    const { firmware } = this.settings;
    return firmware !== null && ranges.some(([first, last]) => firmware >= first && firmware <= last);
  }
}
