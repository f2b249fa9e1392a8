import { type ImportedDive, MAX_TANKS, makeImportedDive, type Sample, type Tank } from '@scuba-social/core/logbook';
import type { Log } from './log.ts';
import type { Profile } from './profile.ts';
import type { Start } from './start.ts';
import { type Gas, settleTanks } from './tanks.ts';

export interface StatedDive extends Start, Partial<Omit<ImportedDive, keyof Start | 'tanks' | 'samples' | 'problems'>> {
  /** By the index that the profile's pressures use. Null is a tank that was not on the dive. */
  tanks?: (Tank | null)[];
  /** In the order of use. */
  gasesBreathed?: Gas[];
}

const tidy = (name: string | null): string | null => name?.replace(/\s+/g, ' ').trim() || null;

function tidyList(names: string[]): string[] {
  return [...new Set(names.map(tidy).filter((name) => name !== null))];
}

function inTimeOrder(samples: Sample[]): Sample[] {
  const isOrdered = samples.every((sample, index) => index === 0 || sample.tSec >= (samples[index - 1]?.tSec ?? 0));
  return isOrdered ? samples : samples.sort((a, b) => a.tSec - b.tSec);
}

/** What the file states stands, so that the diver sees the figures of the old app. The profile fills in the rest. */
export function completeDive(
  { tanks = [], gasesBreathed = [], ...stated }: StatedDive,
  profile: Profile,
  log: Log,
): ImportedDive {
  const dive = makeImportedDive(stated);
  const samples = inTimeOrder(profile.samples);
  const settled = settleTanks(tanks, gasesBreathed, profile);
  if (profile.droppedReadings) log.notKept.add('Impossible temperature or pressure readings');
  if (settled.length > MAX_TANKS) log.notKept.add(`Tanks beyond the first ${MAX_TANKS} of a dive`);
  return {
    ...dive,
    durationS: Math.round(dive.durationS ?? samples.at(-1)?.tSec ?? 0) || null,
    maxDepthM: dive.maxDepthM ?? (samples.reduce((deepest, sample) => Math.max(deepest, sample.depthM), 0) || null),
    waterTempC: dive.waterTempC ?? profile.lowestTempC,
    siteName: tidy(dive.siteName),
    position: dive.position?.lat || dive.position?.lng ? dive.position : null,
    tanks: settled.slice(0, MAX_TANKS),
    buddies: tidyList(dive.buddies),
    notes: dive.notes.trim(),
    tags: tidyList(dive.tags),
    trip: tidy(dive.trip),
    number: Number.isInteger(dive.number) && dive.number !== 0 ? dive.number : null,
    // A serial of zeros would make one computer of all that hide theirs.
    computerSerial: /^0*$/.test(dive.computerSerial ?? '') ? null : tidy(dive.computerSerial),
    computerModel: tidy(dive.computerModel),
    samples,
  };
}
