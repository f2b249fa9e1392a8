import { type ByteView, bits, littleEndian, signedBits } from '../../binary/index.ts';
import { ensure } from '../../computer-error.ts';
import { type ComputerTank, type Gas, makeGas, type Profile } from '../../dive/index.ts';

/** The first byte of each range of one-byte codes. */
const SHORT = { remainingTime: 0x80, pressure: 0xa0, temperature: 0xb0, repeat: 0xc0 };
const LONG = {
  gas: 0xf0,
  depth: 0xf1,
  temperature: 0xf3,
  firstPressure: 0xf4,
  lastPressure: 0xf6,
  wideGas: 0xf9,
  block: 0xfb,
};
/** How many bytes follow each of the codes F0 to FA. */
const LONG_DATA_BYTES = [1, 2, 1, 2, 2, 2, 2, 1, 2, 1, 8];
const BLOCK = { kind: 1, oxygen: 2, helium: 4, startPressure: 6, endPressure: 8 };
const GAS_BLOCK_KINDS = { first: 32, last: 41 };
const NO_PRESSURE = 0xffff;
const UNIT = { depthMbar: 2, tempC: 0.4, sampleBar: 1 / 4, blockBar: 1 / 128 };

export const mbarToMetres = (mbar: number, density: number): number => (mbar * 10) / density;

/** Follows the codes that update the current values. A value is null until its first absolute code. */
export class ScubaproSampleReader {
  /** Both by the computer's number for the gas, in order of appearance. */
  readonly gases = new Map<number, Gas>();
  readonly tanks = new Map<number, ComputerTank>();
  startGasNumber = 0;
  private readonly profile: Profile;
  private readonly settings: { intervalS: number; density: number };
  private tSec = 0;
  private surface: number | null = null;
  private depth = 0;
  private temperature: number | null = null;
  private pressure: number | null = null;
  private tankNumber = 0;

  constructor(profile: Profile, settings: { intervalS: number; density: number }) {
    this.profile = profile;
    this.settings = settings;
  }

  /** `stream` is big-endian. */
  read(stream: ByteView): void {
    for (let offset = 0; offset < stream.length; ) {
      const code = stream.u8(offset++);
      if (code < LONG.gas) {
        this.takeShort(code);
        continue;
      }
      const size = code === LONG.block ? stream.u8(offset) : LONG_DATA_BYTES[code - LONG.gas];
      ensure(size, 'damaged', 'it holds an unknown code');
      this.takeLong(code, stream.slice(offset, size));
      offset += size;
    }
  }

  private takeShort(code: number): void {
    const range = code & 0xf0;
    if (code < SHORT.remainingTime) {
      this.depth += signedBits(code, 0, 6);
      this.makeSamples(1);
    } else if (range === SHORT.pressure && this.pressure !== null) this.pressure += signedBits(code, 0, 3);
    else if (range === SHORT.temperature && this.temperature !== null) this.temperature += signedBits(code, 0, 3);
    else if (range === SHORT.repeat) this.makeSamples(bits(code, 0, 3));
  }

  private takeLong(code: number, data: ByteView): void {
    if (code === LONG.depth) {
      this.depth = data.u16(0);
      this.surface ??= this.depth;
      this.makeSamples(1);
    } else if (code >= LONG.firstPressure && code <= LONG.lastPressure) {
      this.tankNumber = bits(data.u16(0), 12, 15);
      this.pressure = bits(data.u16(0), 0, 11);
      this.useGas(this.tankNumber);
    } else if (code === LONG.temperature) this.temperature = data.i16(0);
    else if (code === LONG.gas) this.useGas(bits(data.u8(0), 5, 6));
    else if (code === LONG.wideGas) this.useGas(bits(data.u8(0), 4, 7));
    else if (code === LONG.block && data.length > BLOCK.kind) this.takeBlock(littleEndian(data.bytes));
  }

  private useGas(number: number): void {
    if (this.tSec === 0) this.startGasNumber = number;
  }

  private takeBlock(block: ByteView): void {
    const kind = block.u8(BLOCK.kind);
    if (kind < GAS_BLOCK_KINDS.first || kind > GAS_BLOCK_KINDS.last) return;
    const id = kind - GAS_BLOCK_KINDS.first;
    const gas = makeGas(block.u16(BLOCK.oxygen), block.u16(BLOCK.helium));
    if ((gas.o2Pct || gas.hePct) && !this.gases.has(id)) this.gases.set(id, gas);
    const start = block.u16(BLOCK.startPressure);
    const end = block.u16(BLOCK.endPressure);
    if (!(start || end) || start === NO_PRESSURE || end === NO_PRESSURE || this.tanks.has(id)) return;
    this.tanks.set(id, { id, gas: this.gases.get(id), startBar: start * UNIT.blockBar, endBar: end * UNIT.blockBar });
  }

  private makeSamples(count: number): void {
    for (let made = 0; made < count; made++) {
      if (this.surface !== null) {
        const depthM = mbarToMetres((this.depth - this.surface) * UNIT.depthMbar, this.settings.density);
        this.profile.addSample(this.tSec, depthM, this.temperature === null ? null : this.temperature * UNIT.tempC);
        if (this.pressure !== null)
          this.profile.addPressure(this.tankNumber, this.tSec, this.pressure * UNIT.sampleBar);
      }
      this.tSec += this.settings.intervalS;
    }
  }
}
