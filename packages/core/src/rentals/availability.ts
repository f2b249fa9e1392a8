/** From `fromMs` up to, and not including, `toMs`: gear that is back at noon can leave at noon. */
export interface Span {
  fromMs: number;
  toMs: number;
}

/** The most of these that are under way at any one moment of the window. */
export function peakUse(uses: readonly Span[], window: Span): number {
  const steps = uses
    .map((use) => ({ fromMs: Math.max(use.fromMs, window.fromMs), toMs: Math.min(use.toMs, window.toMs) }))
    .filter((use) => use.fromMs < use.toMs)
    .flatMap((use) => [
      { atMs: use.fromMs, change: 1 },
      { atMs: use.toMs, change: -1 },
    ])
    .sort((a, b) => a.atMs - b.atMs || a.change - b.change);
  let inUse = 0;
  let peak = 0;
  for (const { change } of steps) {
    inUse += change;
    peak = Math.max(peak, inUse);
  }
  return peak;
}

/** Nobody knows when an overdue item will be back, so it is promised to no one until it is. */
export function loanSpan({ outAt, dueAt }: { outAt: Date; dueAt: Date }, now: Date): Span {
  return { fromMs: outAt.getTime(), toMs: dueAt < now ? Number.POSITIVE_INFINITY : dueAt.getTime() };
}
