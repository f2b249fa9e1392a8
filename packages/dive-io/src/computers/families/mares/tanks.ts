import type { ByteView } from '../../binary/index.ts';
import type { ComputerTank, Gas } from '../../dive/index.ts';

/** With a start of 0, these end pressures mean that there is no transmitter. */
const UNSET_END_PRESSURES = [0, 36_000];
export const UNITS_PER_BAR = 100;

/** From each gas's start and end pressure, up to the first gas without a transmitter. */
export function readTanks(pressures: ByteView[], gases: Gas[]): ComputerTank[] {
  const tanks: ComputerTank[] = [];
  for (const [id, pair] of pressures.entries()) {
    const [start, end] = [pair.u16(0), pair.u16(2)];
    if (start === 0 && UNSET_END_PRESSURES.includes(end)) break;
    tanks.push({ id, gas: gases[id], startBar: start / UNITS_PER_BAR, endBar: end / UNITS_PER_BAR });
  }
  return tanks;
}
