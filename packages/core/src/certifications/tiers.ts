import * as z from 'zod';

/** What agencies' levels have in common, from the lowest. A tier is an index into this list. */
export const TIERS = [
  { label: 'Supervised diver', example: 'PADI or SSI Scuba Diver' },
  { label: 'Open Water', example: 'Also CMAS 1 star and BSAC Ocean Diver' },
  { label: 'Advanced', example: 'Advanced Open Water or Advanced Adventurer' },
  { label: 'Rescue', example: 'Also CMAS 2 star and BSAC Sports Diver' },
  { label: 'Divemaster', example: 'Also CMAS 3 star and BSAC Dive Leader' },
  { label: 'Instructor', example: 'Of any agency' },
] as const;

export const tierSchema = z
  .int()
  .min(0)
  .max(TIERS.length - 1);

export function tierLabel(tier: number): string {
  return TIERS[tier]?.label ?? `Tier ${tier}`;
}
