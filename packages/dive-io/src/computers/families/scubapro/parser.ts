import { wallClockFromSeconds } from '@scuba-social/core/common';
import { bigEndian, hasBit, littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type ComputerDive, salvageProfile, YEAR_2000_S } from '../../dive/index.ts';
import { mbarToMetres, ScubaproSampleReader } from './samples.ts';

export const DIVE_MARKER = [0xa5, 0xa5, 0x5a, 0x5a];
export const HEADER_BYTES = 84;
export const HEADER = {
  length: 4,
  start: 8,
  utcOffset: 16,
  maxMbar: 22,
  minutes: 26,
  minTemperature: 30,
  settings: 68,
};

const SETTING_BIT = { freedive: 7, saltWater: 20 };
const DENSITY = { salt: 1025, fresh: 1000 };
const INTERVAL_S = { scuba: 4, freedive: 1 };
const START_TICKS_PER_SECOND = 2;
const UTC_OFFSET_UNIT_MIN = 15;

export function parseScubaproDive(raw: Uint8Array): ComputerDive {
  const header = littleEndian(raw).slice(0, HEADER_BYTES);
  ensure(header.startsWith(DIVE_MARKER), 'damaged', 'it is not a Scubapro dive');
  const settings = header.u32(HEADER.settings);
  const density = hasBit(settings, SETTING_BIT.saltWater) ? DENSITY.salt : DENSITY.fresh;
  const intervalS = hasBit(settings, SETTING_BIT.freedive) ? INTERVAL_S.freedive : INTERVAL_S.scuba;
  const utcOffsetMin = header.i8(HEADER.utcOffset) * UTC_OFFSET_UNIT_MIN;
  const startUtcS = YEAR_2000_S + Math.floor(header.u32(HEADER.start) / START_TICKS_PER_SECOND);

  // Gases and tanks are described within the samples, so they stand or fall with them.
  let equipment: Pick<ComputerDive, 'gases' | 'startGas' | 'tanks'> = { gases: [], tanks: [] };
  const { profile, problems } = salvageProfile((into) => {
    const stated = header.u32(HEADER.length);
    ensure(raw.length === stated, 'damaged', `it has ${raw.length} bytes and states ${stated}`);
    const reader = new ScubaproSampleReader(into, { intervalS, density });
    reader.read(bigEndian(raw).slice(HEADER_BYTES));
    const { gases, tanks, startGasNumber } = reader;
    equipment = { gases: [...gases.values()], startGas: gases.get(startGasNumber), tanks: [...tanks.values()] };
  });
  return {
    startAt: wallClockFromSeconds(startUtcS + utcOffsetMin * 60),
    utcOffsetMin,
    durationS: header.u16(HEADER.minutes) * 60,
    maxDepthM: mbarToMetres(header.u16(HEADER.maxMbar), density),
    minTempC: header.i16(HEADER.minTemperature) / 10,
    ...equipment,
    profile,
    problems,
  };
}
