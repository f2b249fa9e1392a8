import { fahrenheitToCelsius, feetToMetres, psiToBar } from '@scuba-social/core/units';
import { type ByteView, bits, hasBit } from '../../binary/index.ts';
import { type Gas, listGas, makeGas, Profile } from '../../dive/index.ts';
import { RECORD, type ShearwaterLog } from './layouts.ts';

export const SAMPLE = { depth: 1, oxygen: 8, helium: 9, status: 12, temperature: 14, tank2: 20, tank1: 28 };
export const OPEN_CIRCUIT_BIT = 4;
export const PSI_PER_UNIT = 2;
/** Pressure words from here up say why there is no reading. */
export const NO_READING = 0xfff0;
/** Transmitters 1 to 4 are tanks 0 to 3. */
export const LOOP_TANK = { diluent: 4, oxygen: 5 };

const MORE_PRESSURES = { tank3: 1, tank4: 3, diluent: 5, oxygen: 7 };
const FREEDIVE = { sampleBytes: 8, mbar: 1, temperature: 3 };
const SINCE_VERSION = { transmitters: 7, moreTransmitters: 13, loopSensors: 14 };
const NEGATIVE_TEMPERATURE_BIAS = 102;
const GRAVITY = 9.80665;

export interface ShearwaterSamples {
  profile: Profile;
  /** In order of first use. */
  breathed: Gas[];
  wasOnLoop: boolean;
}

export function depthInMetres(log: ShearwaterLog, depth: number): number {
  return log.isImperial ? feetToMetres(depth) : depth;
}

export function readSamples(log: ShearwaterLog): ShearwaterSamples {
  const result: ShearwaterSamples = { profile: new Profile(), breathed: [], wasOnLoop: false };
  const { profile } = result;
  const nextTimeS = (): number => Math.round((profile.samples.length + 1) * log.intervalS * 1000) / 1000;
  const addPressure = (tankId: number, units: number): void => {
    if (units > 0) profile.addPressure(tankId, profile.lastTimeS, psiToBar(units * PSI_PER_UNIT));
  };
  const addTransmitter = (tankId: number, word: number): void =>
    addPressure(tankId, word < NO_READING ? bits(word, 0, 11) : 0);

  function readSample(record: ByteView, isAvelo: boolean): void {
    profile.addSample(nextTimeS(), depthInMetres(log, record.u16(SAMPLE.depth) / 10), readTempC(log, record));
    const isOnLoop = !isAvelo && !hasBit(record.u8(SAMPLE.status), OPEN_CIRCUIT_BIT);
    result.wasOnLoop ||= isOnLoop;
    const gas = makeGas(record.u8(SAMPLE.oxygen), record.u8(SAMPLE.helium), isOnLoop ? 'diluent' : 'oc');
    if (gas.o2Pct || gas.hePct) listGas(result.breathed, gas);
    if (log.version < SINCE_VERSION.transmitters) return;
    addTransmitter(0, record.u16(SAMPLE.tank1));
    if (!isAvelo) addTransmitter(1, record.u16(SAMPLE.tank2));
  }

  function readMorePressures(record: ByteView): void {
    if (log.version < SINCE_VERSION.moreTransmitters) return;
    addTransmitter(2, record.u16(MORE_PRESSURES.tank3));
    addTransmitter(3, record.u16(MORE_PRESSURES.tank4));
    if (log.version < SINCE_VERSION.loopSensors) return;
    addPressure(LOOP_TANK.diluent, record.u16(MORE_PRESSURES.diluent));
    addPressure(LOOP_TANK.oxygen, record.u16(MORE_PRESSURES.oxygen));
  }

  function readFreediveSamples(record: ByteView): void {
    for (const sample of record.rows(FREEDIVE.sampleBytes)) {
      if (sample.isAll(0)) return;
      const waterPascal = (sample.u16(FREEDIVE.mbar) - log.surfaceMbar) * 100;
      profile.addSample(nextTimeS(), waterPascal / (log.density * GRAVITY), sample.i16(FREEDIVE.temperature) / 10);
    }
  }

  for (const record of log.records) {
    const type = record.u8(0);
    if (type === RECORD.sample || type === RECORD.aveloSample) readSample(record, type === RECORD.aveloSample);
    else if (type === RECORD.morePressures) readMorePressures(record);
    else if (type === RECORD.freedive) readFreediveSamples(record);
  }
  return result;
}

function readTempC(log: ShearwaterLog, record: ByteView): number {
  const stored = record.i8(SAMPLE.temperature);
  const degrees = stored < 0 ? Math.min(0, stored + NEGATIVE_TEMPERATURE_BIAS) : stored;
  return log.isImperial ? fahrenheitToCelsius(degrees) : degrees;
}
