const MAX_SECTIONS = 4;

/** An axis from 0 that covers `values` in a few round steps. Counts never get a fractional step. */
export function roundAxis(values: readonly number[]): { step: number; sections: number } {
  const highest = values.reduce((high, value) => Math.max(high, value), 0) || 1;
  const least = Math.max(highest / MAX_SECTIONS, values.every(Number.isInteger) ? 1 : 0);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= least) ?? 10);
  return { step, sections: Math.ceil(highest / step) };
}
