import { MAX_DIVES_BEFORE_LOG } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import {
  compareByStart,
  type Dive,
  DuplicateIndex,
  draftProblems,
  isLogged,
  type PlannedDive,
  planImport,
  type RuleContext,
} from '@scuba-social/core/logbook';
import type { Archive } from '@scuba-social/dive-io/archive';
import { makePace, type Watch } from '@scuba-social/dive-io/pacing';
import { type Device, rulesOf } from '../device.ts';
import { entryOf } from '../file-entry.ts';
import type { ArchivedDive, FileResult } from './read-files.ts';

export interface IncomingDive extends PlannedDive {
  /** Where its photos are, under the ids that the dive still has for them. */
  archive?: Archive;
}

/** What an import would do. Nothing has been saved. */
export interface ImportPlan {
  importId: string;
  fileNames: string[];
  /** Without the duplicates. */
  incoming: IncomingDive[];
  duplicateCount: number;
  /** The count that would keep the numbers that the files give their dives. Null where they suggest none. */
  divesBeforeLog: number | null;
}

/** The dive as it was archived, but private and under new ids, since another account may hold the old ones. */
function restore(
  planned: PlannedDive,
  { dive: archived, profile }: ArchivedDive,
  importId: string,
  rules: RuleContext,
): PlannedDive {
  const origins = archived.origins.map((origin) => ({ ...origin, importId }));
  const dive: Dive = {
    ...archived,
    id: planned.dive.id,
    visibility: 'private',
    binned: false,
    draft: archived.draft || planned.dive.draft,
    profile: archived.profile && profile && { ...archived.profile, id: profile.id },
    origins: origins.length > 0 ? origins : planned.dive.origins,
  };
  // The plan's own object is kept, because later dives name it as the one that they overlap.
  Object.assign(planned.dive, dive);
  return {
    ...planned,
    profile,
    status: dive.draft ? 'attention' : 'new',
    problems: dive.draft ? draftProblems(dive, rules) : [],
  };
}

/** Finds an archived dive in the log though it has been edited since, on either side. */
function archivedDiveFinder(log: readonly Dive[]): (dive: Dive) => boolean {
  const present = log.filter(({ binned }) => !binned);
  const ids = new Set(present.map(({ id }) => id));
  const index = new DuplicateIndex();
  for (const { id, origins } of present) for (const origin of origins) index.add(id, origin);
  return ({ id, origins }) => ids.has(id) || origins.some((origin) => index.findDiveId(origin));
}

/** The count that gives the earliest numbered dive its old number, if the import holds the earliest dive of the log. */
function suggestDivesBefore(incoming: readonly IncomingDive[], log: readonly Dive[]): number | null {
  const added = incoming
    .filter(({ dive, overlaps }) => !dive.draft && !overlaps)
    .map(({ dive }) => dive)
    .sort(compareByStart);
  const [first] = added;
  if (!first || log.some((dive) => isLogged(dive) && dive.startAt < first.startAt)) return null;
  const rank = added.findIndex((dive) => dive.origins[0]?.number);
  const count = (added[rank]?.origins[0]?.number ?? 0) - rank - 1;
  return count > 0 && count <= MAX_DIVES_BEFORE_LOG ? count : null;
}

export async function planFiles(results: readonly FileResult[], device: Device, watch: Watch): Promise<ImportPlan> {
  const pace = makePace(watch);
  const [importId, rules, log] = [newId(), rulesOf(device), await device.logbook.readAll()];
  const files = results.filter((result) => result.status === 'read' || result.status === 'archive');
  const entries = files.map((file) =>
    file.status === 'read' ? file.dives : file.dives.map(({ dive }) => entryOf(dive, null)),
  );
  const sources = files.flatMap((file) =>
    file.dives.map((_, index) =>
      file.status === 'archive' ? { archive: file.archive, archived: file.dives[index] } : null,
    ),
  );
  const isInLog = archivedDiveFinder(files.some(({ status }) => status === 'archive') ? log : []);

  const incoming: IncomingDive[] = [];
  let index = 0;
  for (const planned of planImport(entries, { ...rules, importId, log })) {
    const { archive, archived } = sources[index++] ?? {};
    const isDuplicate = planned.status === 'duplicate' || (archived && isInLog(archived.dive));
    if (!isDuplicate) incoming.push(archived ? { ...restore(planned, archived, importId, rules), archive } : planned);
    await pace(index / sources.length);
  }

  const archivedCount = files.find((file) => file.status === 'archive')?.archive.divesBeforeLog;
  return {
    importId,
    fileNames: files.filter(({ dives }) => dives.length > 0).map(({ name }) => name),
    incoming,
    duplicateCount: sources.length - incoming.length,
    divesBeforeLog: archivedCount || suggestDivesBefore(incoming, log),
  };
}

export type MergeOffer = IncomingDive & { overlaps: Dive };

/** A draft's values are in doubt, so it is never merged into a dive that is right. */
export function mergeOffers(plan: ImportPlan): MergeOffer[] {
  return plan.incoming.flatMap(({ overlaps, ...rest }) =>
    overlaps && !rest.dive.draft ? [{ ...rest, overlaps }] : [],
  );
}
