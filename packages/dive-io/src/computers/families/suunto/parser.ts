import { wallClockFromSeconds } from '@scuba-social/core/common';
import { littleEndian } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type ComputerDive, type ComputerTank, type Gas, type GasUse, makeGas, Profile } from '../../dive/index.ts';
import { readSbem } from './sbem.ts';

const START_BYTES = 4;
const ROOT = 'sml.DeviceLog.';
const NO_READING = 0xffff;
const NO_TEMPERATURE = -3000;
const GAS_USES = new Map<unknown, GasUse>([
  ['Diluent', 'diluent'],
  ['Oxygen', 'oxygen'],
]);

/** Gathers a dive from its values in the order of the file. Gas *n* is in tank *n*, counting from 1. */
class DiveBuilder {
  readonly profile = new Profile();
  readonly tanks: (ComputerTank & { gas: Gas })[] = [];
  readonly header: { serial?: string; maxDepthM?: number; avgDepthM?: number; startGasNumber?: number } = {};
  timeMs = 0;
  private depthM: number | null = null;
  private tempC: number | null = null;
  private pressureGasNumber = 0;

  take(path: string, value: number | string): void {
    if (path === 'Device.SerialNumber') this.header.serial = String(value);
    else if (path === 'Header.Diving.Gases.Gas.State') {
      this.tanks.push({ id: this.tanks.length + 1, gas: makeGas(0, 0, GAS_USES.get(value)) });
    } else if (typeof value === 'number' && Number.isFinite(value)) {
      this.takeSampleValue(path, value);
      this.takeHeaderValue(path, value);
    }
  }

  closeSample(): void {
    if (this.depthM !== null) this.profile.addSample(this.timeMs / 1000, this.depthM, this.tempC);
    this.depthM = null;
    this.tempC = null;
  }

  private takeSampleValue(path: string, value: number): void {
    switch (path) {
      case 'Samples.Sample.Time':
        this.closeSample();
        this.timeMs += Math.abs(value);
        break;
      case 'Samples.Sample.Depth':
        if (value !== NO_READING) this.depthM = value / 100;
        break;
      case 'Samples.Sample.Temperature':
        if (value > NO_TEMPERATURE) this.tempC = value / 10;
        break;
      case 'Samples.Sample.Cylinders.Cylinder.GasNumber':
        this.pressureGasNumber = value;
        break;
      case 'Samples.Sample.Cylinders.Cylinder.Pressure':
        if (value !== NO_READING) this.profile.addPressure(this.pressureGasNumber, this.timeMs / 1000, value / 100);
        break;
      case 'Samples.Sample.Events.GasSwitch.GasNumber':
        if (this.profile.samples.length === 0) this.header.startGasNumber = value;
        break;
    }
  }

  private takeHeaderValue(path: string, value: number): void {
    const tank = this.tanks.at(-1);
    if (path === 'Header.Depth.Max') this.header.maxDepthM = value;
    else if (path === 'Header.Depth.Avg') this.header.avgDepthM = value;
    // A negative value stands for "not set".
    else if (!tank || value < 0) return;
    else if (path === 'Header.Diving.Gases.Gas.Oxygen') tank.gas.o2Pct = value;
    else if (path === 'Header.Diving.Gases.Gas.Helium') tank.gas.hePct = value;
    else if (path === 'Header.Diving.Gases.Gas.TankSize') tank.volumeL = value;
    else if (path === 'Header.Diving.Gases.Gas.StartPressure') tank.startBar = value;
    else if (path === 'Header.Diving.Gases.Gas.EndPressure') tank.endBar = value;
  }
}

/** The raw dive is the start time, which names the file on the computer, and then the file. */
export function parseSuuntoDive(raw: Uint8Array): ComputerDive {
  const dive = littleEndian(raw);
  const builder = new DiveBuilder();
  readSbem(dive.slice(START_BYTES), (path, value) => builder.take(path.slice(ROOT.length), value));
  builder.closeSample();

  const { profile, header, tanks } = builder;
  ensure(profile.samples.length > 0 || header.maxDepthM !== undefined, 'damaged', 'it holds no dive');
  const gases = tanks.map(({ gas }) => gas);
  const withoutGas = profile.tankIds.filter((id) => id > tanks.length).map((id) => ({ id }));
  return {
    startAt: wallClockFromSeconds(dive.u32(0)),
    durationS: Math.floor(builder.timeMs / 1000),
    maxDepthM: profile.samples.reduce((max, { depthM }) => Math.max(max, depthM), header.maxDepthM ?? 0),
    avgDepthM: header.avgDepthM,
    serial: header.serial,
    gases,
    startGas: gases[(header.startGasNumber ?? 1) - 1],
    tanks: [...tanks, ...withoutGas],
    profile,
    problems: header.maxDepthM === undefined ? ['The dive has no summary, so it may have been cut short.'] : [],
  };
}
