import { type ByteView, bits, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type ComputerDive, makeGas, type Profile, requireWallClock, salvageProfile } from '../../dive/index.ts';
import {
  checkHeader,
  DOUBTFUL_HEADER,
  ENTRY,
  findHeaderLayout,
  type HeaderLayout,
  IDENTITY,
  MODE,
  requireLayout,
} from './layouts.ts';

const PREFIX = { identityBytes: 0, entryBytes: 1, bytes: 2 };
const WORD_BYTES = 2;
const WORD_KIND = { sample: 0, freediveSample: 1, surface: 2, temperature: 3 };
/** By rate, from 1. */
const INTERVALS_S = [0.5, 1, 2, 5];
const DEFAULT_INTERVAL_S = { freedive: 2, other: 5 };
const FIRST_LAYOUT_WITH_DEEP_FREEDIVES = 4;

/** A dive cannot be read without its layout and mode, so the raw dive opens with the identity and the list entry. */
export function parseCressiDive(raw: Uint8Array): ComputerDive {
  const file = littleEndian(raw);
  const identity = file.slice(PREFIX.bytes, file.u8(PREFIX.identityBytes));
  const entry = file.slice(PREFIX.bytes + identity.length, file.u8(PREFIX.entryBytes));
  const dive = file.slice(PREFIX.bytes + identity.length + entry.length);
  const layout = requireLayout(identity);
  const mode = entry.u8(ENTRY.mode);
  const header = findHeaderLayout(layout, entry);
  ensure(header, 'damaged', `mode ${mode} is unknown`);
  checkHeader(dive, header, entry, layout);

  const sampleBytes = dive.u16(header.wordCount) * WORD_BYTES;
  const intervalS = findInterval(dive, header, mode);
  if (header === DOUBTFUL_HEADER) {
    ensure(intervalS && header.bytes + sampleBytes === dive.length, 'damaged', 'its header has an unknown form');
  }
  const [month = 0, day = 0, hour = 0, minute = 0] = dive.slice(header.date + 2).bytes;
  const oxygen = [...(header.oxygen ?? []).map((offset) => dive.u8(offset)), 0];
  return {
    startAt: requireWallClock({ year: dive.u16(header.date), month, day, hour, minute }),
    durationS: dive.u16(header.duration),
    maxDepthM: dive.u16(header.maxDepth) / 10,
    number: dive.u16(0),
    serial: String(identity.u32(IDENTITY.serial)),
    gases: oxygen.slice(0, oxygen.indexOf(0)).map((o2Pct) => makeGas(o2Pct)),
    tanks: [],
    ...salvageProfile((profile) => {
      ensure(intervalS, 'damaged', 'its sample rate is unknown');
      readWords(dive.slice(header.bytes, sampleBytes), { intervalS, layout }, profile);
    }),
  };
}

function findInterval(dive: ByteView, header: HeaderLayout, mode: number): number | undefined {
  if (header.rate !== undefined) return INTERVALS_S[dive.u8(header.rate) - 1];
  return mode === MODE.freedive ? DEFAULT_INTERVAL_S.freedive : DEFAULT_INTERVAL_S.other;
}

function readWords(
  words: ByteView,
  { intervalS, layout }: { intervalS: number; layout: number },
  profile: Profile,
): void {
  let tSec = 0;
  let tempC: number | null = null;
  for (let offset = 0; offset < words.length; offset += WORD_BYTES) {
    const kind = bits(words.u16(offset), 0, 1);
    const value = bits(words.u16(offset), 2, 15);
    if (kind === WORD_KIND.temperature) {
      tempC = value / 10;
      continue;
    }
    if (kind === WORD_KIND.surface) {
      if (value > intervalS) profile.addSample(tSec + intervalS, 0);
      tSec += value;
      profile.addSample(tSec, 0, tempC);
    } else {
      const isWide = kind === WORD_KIND.freediveSample && layout >= FIRST_LAYOUT_WITH_DEEP_FREEDIVES;
      tSec += intervalS;
      profile.addSample(tSec, bits(value, 0, isWide ? 11 : 10) / 10, tempC);
    }
    tempC = null;
  }
}
