import { wallClockSeconds } from '../common/index.ts';
import { compareByStart, type Dive } from './dive.ts';
import { MAX_DURATION_MIN } from './rules.ts';

const DAY_S = MAX_DURATION_MIN * 60;

function spanS(dive: Dive): { startS: number; endS: number } {
  const startS = wallClockSeconds(dive.startAt);
  return { startS, endS: startS + Math.min(Math.max(dive.durationS ?? 0, 1), DAY_S) };
}

/** One computer cannot record one dive twice, so its dives never count as overlapping each other. */
function shareComputer(a: Dive, b: Dive): boolean {
  return a.origins.some(
    ({ computerSerial }) => computerSerial && b.origins.some((other) => other.computerSerial === computerSerial),
  );
}

/** Finds records that were under water at the same time, and so are probably one dive. */
export class OverlapIndex {
  readonly #byDay = new Map<number, { dive: Dive; startS: number; endS: number }[]>();

  add(dive: Dive): void {
    if (!dive.timeKnown || dive.binned) return;
    const span = spanS(dive);
    const day = Math.floor(span.startS / DAY_S);
    const dives = this.#byDay.get(day) ?? [];
    dives.push({ dive, ...span });
    this.#byDay.set(day, dives);
  }

  find(dive: Dive): Dive | undefined {
    if (!dive.timeKnown || dive.binned) return undefined;
    const { startS, endS } = spanS(dive);
    const day = Math.floor(startS / DAY_S);
    for (const near of [day, day - 1, day + 1]) {
      const found = this.#byDay
        .get(near)
        ?.find((other) => other.startS < endS && startS < other.endS && !shareComputer(dive, other.dive));
      if (found) return found.dive;
    }
    return undefined;
  }
}

/** Each dive that overlaps an earlier one, paired with it. */
export function findOverlappingPairs(dives: readonly Dive[]): [Dive, Dive][] {
  const index = new OverlapIndex();
  const pairs: [Dive, Dive][] = [];
  for (const dive of [...dives].sort(compareByStart)) {
    const earlier = index.find(dive);
    if (earlier) pairs.push([earlier, dive]);
    else index.add(dive);
  }
  return pairs;
}
