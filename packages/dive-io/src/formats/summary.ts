import type { ImportedDive } from '@scuba-social/core/logbook';

/** A dive as `scuba-social convert --to json` prints it: its key figures under flat names, then everything else. */
export interface DiveSummary extends Omit<ImportedDive, 'startAt' | 'waterTempC'> {
  localStart: string;
  sampleCount: number;
  minTempC: number | null;
  /** The distinct oxygen percentages of the dive's gases. */
  o2Pct: number[] | null;
  /** Of the first tank that has a pressure. */
  startBar: number | null;
  endBar: number | null;
}

function summarise({ startAt, waterTempC, tanks, samples, ...rest }: ImportedDive): DiveSummary {
  const o2Pct = [...new Set(tanks.flatMap((tank) => tank.o2Pct ?? []))].sort((a, b) => a - b);
  const gauged = tanks.find((tank) => tank.startBar !== null || tank.endBar !== null);
  return {
    localStart: startAt,
    sampleCount: samples.length,
    minTempC: waterTempC,
    o2Pct: o2Pct.length > 0 ? o2Pct : null,
    startBar: gauged?.startBar ?? null,
    endBar: gauged?.endBar ?? null,
    ...rest,
    tanks,
    samples,
  };
}

/** Oldest first. Dives that start together keep their order. */
export function inStartOrder(dives: readonly ImportedDive[]): ImportedDive[] {
  return [...dives].sort((a, b) => Number(a.startAt > b.startAt) - Number(a.startAt < b.startAt));
}

export const summariseDives = (dives: readonly ImportedDive[]): DiveSummary[] => inStartOrder(dives).map(summarise);
