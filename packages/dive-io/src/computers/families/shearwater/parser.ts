import { wallClockFromSeconds } from '@scuba-social/core/common';
import { hasBit, toHex } from '../../binary/index.ts';
import { type ComputerDive, type ComputerTank, type Gas, isSameGas, makeGas } from '../../dive/index.ts';
import { FINAL, RECORD, readLog, type ShearwaterLog } from './layouts.ts';
import { depthInMetres, LOOP_TANK, readSamples } from './samples.ts';

const LOOP_MODES = [0, 4, 5];
const FREEDIVE_MODE = 7;
const FIRST_DILUENT_SLOT = 5;

export function parseShearwaterDive(raw: Uint8Array, model: string): ComputerDive {
  const log = readLog(raw, model);
  const { profile, breathed, wasOnLoop } = readSamples(log);
  const isLoop = log.mode === null ? wasOnLoop : LOOP_MODES.includes(log.mode);
  const isFreedive =
    log.mode === null ? log.records.some((record) => record.u8(0) === RECORD.freedive) : log.mode === FREEDIVE_MODE;
  const gases = isFreedive ? [] : listGases(log, breathed).filter(({ use }) => isLoop || use === 'oc');
  const startGas = gases.find((gas) => breathed[0] && isSameGas(gas, breathed[0]));
  return {
    startAt: wallClockFromSeconds(log.startS),
    utcOffsetMin: log.utcOffsetMin,
    durationS: log.durationS,
    maxDepthM: depthInMetres(log, log.maxDepth),
    position: log.position,
    number: log.number,
    serial: log.final && toHex(log.final.slice(FINAL.serial, 4).bytes).toUpperCase(),
    gases,
    startGas,
    tanks: profile.tankIds.map((id) => describeTank(id, startGas)),
    profile,
  };
}

/** The slots that are switched on or were breathed, then breathed mixes that are in no slot. */
function listGases(log: ShearwaterLog, breathed: Gas[]): Gas[] {
  const slots = Array.from(log.oxygen, (o2Pct, slot) =>
    makeGas(o2Pct, log.helium[slot], slot < FIRST_DILUENT_SLOT ? 'oc' : 'diluent'),
  );
  const used = breathed.map((gas) => slots.find((slot) => isSameGas(slot, gas)) ?? gas);
  return [
    ...slots.filter((gas, slot) => (gas.o2Pct || gas.hePct) && (hasBit(log.enabledGases, slot) || used.includes(gas))),
    ...used.filter((gas) => !slots.includes(gas)),
  ];
}

/** The log ties no transmitter to a gas. On open circuit the first is taken to be on the gas that the dive began on. */
function describeTank(id: number, startGas: Gas | undefined): ComputerTank {
  if (id === LOOP_TANK.oxygen) return { id, name: 'Oxygen' };
  if (id === LOOP_TANK.diluent) return { id, name: 'Diluent', gas: startGas?.use === 'diluent' ? startGas : undefined };
  return id === 0 && startGas?.use === 'oc' ? { id, gas: startGas } : { id, name: `Transmitter ${id + 1}` };
}
