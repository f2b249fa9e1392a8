import { searchWords } from '../common/index.ts';

/** Each agency's levels, from the lowest, with their tiers. One name can differ: NAUI's Scuba Diver is an entry level. */
export const AGENCY_LEVELS: Record<string, Record<string, number>> = {
  PADI: { 'Scuba Diver': 0, 'Open Water': 1, 'Advanced Open Water': 2, Rescue: 3, Divemaster: 4, Instructor: 5 },
  SSI: {
    'Scuba Diver': 0,
    'Open Water': 1,
    'Advanced Adventurer': 2,
    'Stress & Rescue': 3,
    Divemaster: 4,
    Instructor: 5,
  },
  NAUI: { 'Scuba Diver': 1, 'Advanced Scuba Diver': 2, Rescue: 3, Divemaster: 4, Instructor: 5 },
  CMAS: { '1 star': 1, '2 star': 3, '3 star': 4, Instructor: 5 },
  BSAC: {
    'Discovery Diver': 0,
    'Ocean Diver': 1,
    'Advanced Ocean Diver': 2,
    'Sports Diver': 3,
    'Dive Leader': 4,
    Instructor: 5,
  },
  SDI: { 'Open Water': 1, 'Advanced Adventure': 2, Rescue: 3, Divemaster: 4, Instructor: 5 },
  RAID: { 'Scuba Diver': 0, 'Open Water 20': 1, 'Explorer 30': 2, 'Master Rescue': 3, Divemaster: 4, Instructor: 5 },
};

export const AGENCIES = Object.keys(AGENCY_LEVELS);

/** They stand beside the tiers, at any agency. */
export const SPECIALTIES = ['Nitrox', 'Deep', 'Drysuit', 'Wreck', 'Night', 'Sidemount', 'Cavern'];

/** Cards print "Open Water Diver" where divers say "Open Water", and people type "Dive Master". */
const keyOf = (name: string): string =>
  searchWords(name)
    .join('')
    .replace(/diver$/, '');

const findName = (names: string[], typed: string): string | undefined =>
  names.find((name) => keyOf(name) === keyOf(typed));

/** Null for a specialty, and for an agency or a level that the catalogue lacks. */
export function tierOf(card: { agency: string; level: string }): number | null {
  const levels = AGENCY_LEVELS[findName(AGENCIES, card.agency) ?? ''] ?? {};
  return levels[findName(Object.keys(levels), card.level) ?? ''] ?? null;
}
