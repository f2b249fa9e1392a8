import { type ByteView, bits, hasBit, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { AIR_O2_PCT, type ComputerDive, type Gas, makeGas } from '../../dive/index.ts';
import { readStart } from './dates.ts';
import { M4 } from './memory-maps.ts';
import { type DiveLayout, I200C, PELAGIC_MODELS, SECOND_I200C } from './models.ts';
import { readFreediveSamples, readScubaSamples, sixteenthsToMetres, tenthsToMetres } from './samples.ts';

const CLASSIC = { interval: 23, intervalWithD3: 31, intervalsS: [2, 15, 30, 60], maxDepthInFooter: 4 };
/** The first of these bits that is set cuts the list to one, two or three gases. */
const M4_GAS_LIMIT = { offset: 57, bits: [2, 3, 4] };
const NEW_MAX_DEPTH_IN_FOOTER = 10;
const I330R = { mode: 2, freediveMode: 2, interval: 100, airO2Pct: 20 };
const DSX = { mode: 45, firstGaugeMode: 3, interval: 548, oxygen: 649, helium: 697, bytesPerMode: 16, gases: 6 };

export function parsePelagicDive(raw: Uint8Array, model: string): ComputerDive {
  const dive = littleEndian(raw);
  const layout = requireLayout(dive, model);
  const isFreedive = layout.kind === 'i330R' && dive.u8(I330R.mode) === I330R.freediveMode;
  const profile = isFreedive
    ? readFreediveSamples(dive, layout)
    : readScubaSamples(dive, layout, readInterval(dive, layout));
  const gases = isFreedive ? [] : readGases(dive, layout);
  const footer = dive.slice(dive.length - layout.footerBytes);
  return {
    startAt: readStart(dive, layout.date),
    durationS: profile.lastTimeS,
    maxDepthM: layout.kind
      ? tenthsToMetres(footer.u16(NEW_MAX_DEPTH_IN_FOOTER))
      : sixteenthsToMetres(footer.u16(CLASSIC.maxDepthInFooter)),
    gases,
    tanks: profile.tankIds.map((id) => ({ id, gas: gases[id - 1] })),
    profile,
    problems: hasStatedLength(dive, layout)
      ? []
      : ['The dive is not as long as its entry says. Check its depth and time.'],
  };
}

function hasStatedLength(dive: ByteView, { memory }: DiveLayout): boolean {
  return memory.locate(dive)?.bytes === dive.length - memory.entryBytes;
}

/** Two different computers are sold as the i200C. Their entries give the profile's length in different ways. */
function requireLayout(dive: ByteView, model: string): DiveLayout {
  const layout = PELAGIC_MODELS.find(({ name }) => name === model);
  ensure(layout, 'unsupported', model);
  const isSecondI200c = layout === I200C && !hasStatedLength(dive, I200C) && hasStatedLength(dive, SECOND_I200C);
  return isSecondI200c ? SECOND_I200C : layout;
}

function readInterval(dive: ByteView, { kind, date }: DiveLayout): number {
  const intervalS = kind
    ? dive.u8(kind === 'DSX' ? DSX.interval : I330R.interval)
    : CLASSIC.intervalsS[bits(dive.u8(date === 'D3' ? CLASSIC.intervalWithD3 : CLASSIC.interval), 0, 1)];
  ensure(intervalS, 'damaged', 'it has no sample interval');
  return intervalS;
}

function readGases(dive: ByteView, { kind, oxygen, memory }: DiveLayout): Gas[] {
  const readO2Pct = (offset: number): number => {
    const stored = dive.u8(offset);
    return stored === 0 || (kind === 'i330R' && stored === I330R.airO2Pct) ? AIR_O2_PCT : stored;
  };
  if (kind === 'DSX') {
    const mode = dive.u8(DSX.mode);
    const places = Array.from({ length: DSX.gases }, (_, gas) => mode * DSX.bytesPerMode + gas);
    if (mode >= DSX.firstGaugeMode) return [];
    return places.map((place) => makeGas(readO2Pct(DSX.oxygen + place), dive.u8(DSX.helium + place)));
  }
  const limit = memory === M4 ? M4_GAS_LIMIT.bits.findIndex((bit) => hasBit(dive.u8(M4_GAS_LIMIT.offset), bit)) + 1 : 0;
  return oxygen.slice(0, limit || oxygen.length).map((offset) => makeGas(readO2Pct(offset)));
}
