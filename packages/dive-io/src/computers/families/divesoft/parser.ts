import type { Position } from '@scuba-social/core/common';
import { type ByteView, bits, hasBit, littleEndian, signedBits } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import {
  type ComputerDive,
  type ComputerTank,
  type Gas,
  type GasUse,
  listGas,
  makeGas,
  type Profile,
  salvageProfile,
} from '../../dive/index.ts';
import { LOOP_MODES, RECORD_BYTES, readHeader, readSerial } from './header.ts';

const CLASS = { sample: 0, configuration: 6, measurement: 7 };
const EVENT_CLASSES = [1, 2, 3, 4, 5, 9];
const CONFIGURATION = { serial: 3, tank: 7, diluents: 9 };
const MEASUREMENT = { position: 4, pressures: 7 };
const SAMPLE = { depth: 4, temperatureWord: 8, subtypesWithTemperature: [0, 1023] };
const EVENT = { number: 4, oxygen: 6, helium: 7, mode: 8 };
const EVENT_NUMBER = { gas: 5, diluent: 23, modeChange: 24 };
const TANK = { oxygen: 4, helium: 5, volume: 6, transmitter: 10, gasNumber: 11 };
const LOOP_GAS_USES: Record<number, GasUse> = { 10: 'oxygen', 11: 'diluent' };
const FIRST_LOOP_GAS = 10;
const DILUENT_BYTES = 3;
const CONTENT = 4;
const BAR_PER_UNIT = 2;
const ONE_LITRE_ML = 1000;
const MAX_STEP_BACK_S = 5;

interface DiveRecord {
  kind: number;
  subtype: number;
  tSec: number;
  view: ByteView;
}

export function parseDivesoftDive(raw: Uint8Array): ComputerDive {
  const dive = littleEndian(raw);
  const header = readHeader(dive);
  const rows = dive.slice(header.bytes).rows(RECORD_BYTES);
  const records = rows.filter((row) => !row.isAll(0xff)).map(toRecord);
  const select = (kind: number, subtype: number): ByteView[] =>
    records.filter((record) => record.kind === kind && record.subtype === subtype).map(({ view }) => view);

  const tanks = readTanks(select(CLASS.configuration, CONFIGURATION.tank));
  const gases = tanks.map(({ gas }) => gas);
  for (const record of select(CLASS.configuration, CONFIGURATION.diluents)) {
    for (const diluent of record.slice(CONTENT).rows(DILUENT_BYTES)) {
      if (hasBit(diluent.u8(2), 0)) listGas(gases, makeGas(diluent.u8(0), diluent.u8(1), 'diluent'));
    }
  }
  const startDiluent = header.startDiluent && listGas(gases, header.startDiluent);
  const changes = records.flatMap((record) => {
    const gas = findEventGas(record);
    return gas ? { tSec: record.tSec, gas: listGas(gases, gas) } : [];
  });

  const [serial] = select(CLASS.configuration, CONFIGURATION.serial);
  const [position] = select(CLASS.measurement, MEASUREMENT.position);
  return {
    ...header.summary,
    serial: header.summary.serial ?? (serial && readSerial(serial, CONTENT)),
    position: position && readPosition(position),
    gases,
    startGas: startDiluent ?? changes.find(({ tSec }) => tSec === 0)?.gas,
    tanks,
    ...salvageProfile((profile) => {
      ensure(rows.length >= header.recordCount, 'damaged', `it has ${rows.length} of ${header.recordCount} records`);
      for (const moment of groupBySecond(records)) readMoment(moment, tanks, profile);
    }),
  };
}

function toRecord(view: ByteView): DiveRecord {
  const word = view.u32(0);
  return { kind: bits(word, 0, 3), tSec: bits(word, 4, 20), subtype: bits(word, 21, 30), view };
}

type Tank = ComputerTank & { gas: Gas; transmitter: number };

function readTanks(records: ByteView[]): Tank[] {
  let previous = -1;
  return records.map((record, id) => {
    const stored = record.u8(TANK.gasNumber);
    const gasNumber = stored < FIRST_LOOP_GAS && stored <= previous ? stored + FIRST_LOOP_GAS : stored;
    previous = gasNumber;
    return {
      id,
      gas: makeGas(record.u8(TANK.oxygen), record.u8(TANK.helium), LOOP_GAS_USES[gasNumber]),
      volumeL: toLitres(record.u16(TANK.volume)),
      transmitter: record.u8(TANK.transmitter),
    };
  });
}

/** Stored in tenths of a litre, but in millilitres by a Liberty with the older header. No cylinder is in both ranges. */
function toLitres(stored: number): number {
  return stored >= ONE_LITRE_ML ? stored / ONE_LITRE_ML : stored / 10;
}

function findEventGas({ kind, view }: DiveRecord): Gas | undefined {
  const number = view.u16(EVENT.number);
  if (!EVENT_CLASSES.includes(kind) || !Object.values(EVENT_NUMBER).includes(number)) return undefined;
  const isDiluent =
    number === EVENT_NUMBER.modeChange ? LOOP_MODES.includes(view.u8(EVENT.mode)) : number === EVENT_NUMBER.diluent;
  return makeGas(view.u8(EVENT.oxygen), view.u8(EVENT.helium), isDiluent ? 'diluent' : 'oc');
}

function readPosition(record: ByteView): Position {
  return { lat: record.i32(CONTENT) / 1e6, lng: record.i32(CONTENT + 4) / 1e6 };
}

/** A record that is slightly late is left out. */
function groupBySecond(records: DiveRecord[]): Map<number, DiveRecord[]> {
  const moments = new Map<number, DiveRecord[]>();
  let latestS = 0;
  for (const record of records) {
    ensure(record.tSec >= latestS - MAX_STEP_BACK_S, 'damaged', 'its time runs backwards');
    if (record.tSec < latestS) continue;
    latestS = record.tSec;
    const moment = moments.get(latestS);
    if (moment) moment.push(record);
    else moments.set(latestS, [record]);
  }
  return moments;
}

/** Where two records of one second give the same value, the later stands. */
function readMoment([tSec, records]: [number, DiveRecord[]], tanks: Tank[], profile: Profile): void {
  let depthM: number | null = null;
  let tempC: number | null = null;
  const pressures = new Map<number, number>();
  for (const { kind, subtype, view } of records) {
    if (kind === CLASS.sample) {
      depthM = view.u16(SAMPLE.depth) / 100;
      const hasTemperature = SAMPLE.subtypesWithTemperature.includes(subtype);
      if (hasTemperature) tempC = signedBits(view.u32(SAMPLE.temperatureWord), 20, 29) / 10;
    } else if (kind === CLASS.measurement && subtype === MEASUREMENT.pressures) {
      view.slice(CONTENT).bytes.forEach((units, transmitter) => {
        const tank = tanks.find((each) => each.transmitter === transmitter);
        if (tank && units !== 0 && units !== 0xff) pressures.set(tank.id, units * BAR_PER_UNIT);
      });
    }
  }
  if (depthM !== null) profile.addSample(tSec, depthM, tempC);
  for (const [tankId, bar] of pressures) profile.addPressure(tankId, tSec, bar);
}
