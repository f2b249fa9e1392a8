import { shiftWallClock, type WallClock } from '@scuba-social/core/common';
import { type ByteView, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type ComputerDive, makeGas, requireWallClock, salvageProfile } from '../../dive/index.ts';
import {
  EMPTY_PROFILE,
  HEADER,
  HEADER_BYTES,
  hasShortProfile,
  LENGTH_SURPLUS,
  OSTC_4,
  OSTC_5,
  readFirmware,
} from './layout.ts';
import { GAS_SLOTS, OstcSampleReader } from './samples.ts';

const MARKER = { opening: 0xfafa, closing: 0xfbfb };
const FORMAT = { datedByEnd: 0x23, datedByStart: 0x24 };
const GAS = { bytes: 4, oxygen: 0, helium: 1, kind: 3 };
const GAS_KIND = { off: 0, start: 1 };
const LOOP_MODES = [1, 4];

export function parseOstcDive(raw: Uint8Array, model: string): ComputerDive {
  const dive = littleEndian(raw);
  const header = dive.slice(0, HEADER_BYTES);
  const isFramed = header.u16(0) === MARKER.opening && header.u16(HEADER.closingMarker) === MARKER.closing;
  ensure(isFramed, 'damaged', 'it is not an OSTC dive');

  const isOstc4 = model === OSTC_4 || model === OSTC_5;
  const isLoop = LOOP_MODES.includes(header.u8(HEADER.mode));
  const slots = header
    .slice(HEADER.gases, GAS_SLOTS * GAS.bytes)
    .rows(GAS.bytes)
    .map((row) => ({
      gas: makeGas(row.u8(GAS.oxygen), row.u8(GAS.helium), isLoop ? 'diluent' : 'oc'),
      kind: row.u8(GAS.kind),
    }));
  const startSlot = slots.findIndex(({ kind }) => kind === GAS_KIND.start);

  const reader = new OstcSampleReader({ firmware: isOstc4 ? null : readFirmware(header), isLoop, startSlot });
  const { profile, problems } = salvageProfile((into) => {
    const data = dive.slice(HEADER_BYTES);
    if (isEmptyProfile(data)) return;
    checkLengths(header, data, isOstc4);
    reader.read(data, into);
  });
  // Without the profile there is no telling which gases were changed to, so none is ruled out.
  const isSound = problems.length === 0;
  const listed = slots.filter(({ kind }, slot) => !isSound || kind !== GAS_KIND.off || reader.slotsChangedTo.has(slot));

  return {
    startAt: readStart(header),
    durationS: header.u16(HEADER.minutes) * 60 + header.u8(HEADER.seconds),
    maxDepthM: header.u16(HEADER.maxDepth) / 100,
    avgDepthM: header.u16(HEADER.avgDepth) / 100,
    minTempC: header.i16(HEADER.minTemperature) / 10,
    position: isSound ? reader.position : undefined,
    number: header.u16(HEADER.diveCount),
    gases: [...listed.map(({ gas }) => gas), ...(isSound ? reader.manualGases : [])],
    startGas: slots[startSlot]?.gas,
    tanks: profile.tankIds.map((id) => ({ id, gas: slots[id]?.gas })),
    profile,
    problems,
  };
}

function isEmptyProfile(data: ByteView): boolean {
  return [[], EMPTY_PROFILE.slice(-2), EMPTY_PROFILE].some(
    (form) => data.length === form.length && data.startsWith(form),
  );
}

/** The transfer has no checksum, and a profile that lost bytes on the way can still end in its marker. */
function checkLengths(header: ByteView, data: ByteView, isOstc4: boolean): void {
  const stated = header.u24(HEADER.length);
  const due = stated - LENGTH_SURPLUS;
  const isWhole = data.length === due || (hasShortProfile(header) && data.length === due - LENGTH_SURPLUS);
  ensure(isWhole, 'damaged', `${HEADER_BYTES + data.length} bytes arrived of ${HEADER_BYTES + due}`);
  ensure(data.u24(0) === (isOstc4 ? due : stated), 'damaged', 'its two lengths disagree');
}

function readStart(header: ByteView): WallClock {
  const format = header.u8(HEADER.format);
  ensure(format === FORMAT.datedByStart || format === FORMAT.datedByEnd, 'damaged', 'its format is unknown');
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = header.slice(HEADER.date).bytes;
  const date = requireWallClock({ year: 2000 + year, month, day, hour, minute });
  if (format === FORMAT.datedByStart) return date;
  return shiftWallClock(date, -60 * Math.floor(header.u16(HEADER.totalSeconds) / 60));
}
