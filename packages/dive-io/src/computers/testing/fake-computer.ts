import { wallClockSeconds } from '@scuba-social/core/common';
import { littleEndianBytes } from '../binary/index.ts';
import { YEAR_2000_S } from '../dive/index.ts';
import type { Family } from '../family.ts';
import type { DivePlan } from '../simulator/dive-plan.ts';
import type { VirtualDevice } from '../simulator/virtual-device.ts';
import type { GattProfile } from '../transport/index.ts';

export interface FakeComputer {
  model: string;
  /** What sets this fake apart from others of its model. */
  variant?: string;
  intervalS: number;
  /** Whether every byte that it sends is under a checksum. */
  hasChecksums: boolean;
  /** Plans and raw dives are oldest first. */
  load(plans: DivePlan[]): { device: VirtualDevice; raws: Uint8Array[] };
}

export const le = (value: number, size = 2): number[] => littleEndianBytes(Math.round(value), size);

/** Zeros, with these bytes at these offsets. */
export function block(size: number, fields: Record<number, ArrayLike<number>> = {}): Uint8Array {
  const bytes = new Uint8Array(size);
  for (const [offset, value] of Object.entries(fields)) bytes.set(value, Number(offset));
  return bytes;
}

export function dateOf({ startAt }: DivePlan): Record<'year' | 'month' | 'day' | 'hour' | 'minute', number> {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0] = startAt.split(/\D/).map(Number);
  return { year, month, day, hour, minute };
}

export const secondsSince2000 = ({ startAt }: DivePlan): number => wallClockSeconds(startAt) - YEAR_2000_S;

export function profileOf(family: Family, index = 0): GattProfile {
  const profile = family.profiles[index];
  if (!profile) throw new Error(`${family.id} has no profile ${index}`);
  return profile;
}

/** A driver must send nothing that could change the computer, so a fake fails on whatever it does not expect. */
export function unexpected(command: number | undefined): never {
  throw new Error(`Unexpected command ${command}`);
}

/** A computer's memory, blank where nothing was written. */
export class FakeMemory {
  private readonly bytes = new Map<number, number>();

  write(address: number, data: ArrayLike<number>, ring = { start: 0, end: Number.POSITIVE_INFINITY }): number {
    let next = address;
    for (const byte of Array.from(data)) {
      this.bytes.set(next, byte);
      next = next + 1 === ring.end ? ring.start : next + 1;
    }
    return next;
  }

  read(address: number, size: number): Uint8Array {
    return Uint8Array.from({ length: size }, (_, index) => this.bytes.get(address + index) ?? 0xff);
  }
}
