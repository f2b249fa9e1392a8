import { useState } from 'react';
import { canImport, type ReviewedDive } from './review.ts';

export interface Selection {
  ticked: ReviewedDive[];
  areAllTicked: boolean;
  isTicked(dive: ReviewedDive): boolean;
  toggle(dive: ReviewedDive): void;
  toggleAll(): void;
}

/** Dives are ticked as they arrive. */
export function useSelection(dives: readonly ReviewedDive[]): Selection {
  const [untickedIds, setUntickedIds] = useState<ReadonlySet<number>>(new Set());
  const isTicked = (dive: ReviewedDive): boolean => canImport(dive) && !untickedIds.has(dive.id);
  const areAllTicked = dives.filter(canImport).every(isTicked);
  return {
    ticked: dives.filter(isTicked),
    areAllTicked,
    isTicked,
    toggle: ({ id }) =>
      setUntickedIds((earlier) => {
        const ids = new Set(earlier);
        return ids.delete(id) ? ids : ids.add(id);
      }),
    toggleAll: () => setUntickedIds(new Set(areAllTicked ? dives.map(({ id }) => id) : [])),
  };
}
