import { newId } from '../common/index.ts';
import { compareByStart, type Dive, MAX_ORIGIN_PROBLEMS, type Origin } from './dive.ts';
import { DuplicateIndex, entryKeyMaker } from './duplicates.ts';
import { convertImportedDive, toInteger, toName, toOptionalName } from './import-conversion.ts';
import type { ImportedDive } from './imported-dive.ts';
import { OverlapIndex } from './overlaps.ts';
import { makeProfile, type PackedProfile } from './profile.ts';
import { findDiveProblems, type RuleContext } from './rules.ts';
import { MAX_PROFILE_BYTES } from './sync-protocol.ts';

export interface PlannedDive {
  /** `attention` is a draft that has `problems`. A `duplicate` must not be added. */
  status: 'new' | 'attention' | 'duplicate';
  dive: Dive;
  profile: PackedProfile | null;
  problems: string[];
  /** The dive, in the log or planned from an earlier file, that this one repeats. */
  duplicateOfId: string | null;
  /** A record from another source, in the log or planned from an earlier file, to offer a merge with. */
  overlaps: Dive | null;
}

export interface ImportContext extends RuleContext {
  importId: string;
  /** Binned dives are passed over, so a deleted dive can be imported again. */
  log: readonly Dive[];
}

function indexLog(log: readonly Dive[]): { duplicates: DuplicateIndex; overlaps: OverlapIndex } {
  const duplicates = new DuplicateIndex();
  const overlaps = new OverlapIndex();
  const keyOf = entryKeyMaker();
  for (const dive of log.filter(({ binned }) => !binned).sort(compareByStart)) {
    for (const origin of dive.origins) duplicates.add(dive.id, origin);
    // The dive as it stands now, which is how an export of this log would state it.
    const computerSerial = dive.origins[0]?.computerSerial ?? null;
    duplicates.add(dive.id, {
      entryKey: keyOf(dive),
      startAt: dive.startAt,
      timeKnown: dive.timeKnown,
      computerSerial,
    });
    overlaps.add(dive);
  }
  return { duplicates, overlaps };
}

/** Decides what becomes of each entry, one at a time and in the order given, so that the caller can pause between them. */
export function* planImport(files: Iterable<Iterable<ImportedDive>>, context: ImportContext): Generator<PlannedDive> {
  const { duplicates, overlaps } = indexLog(context.log);
  for (const file of files) {
    const keyOf = entryKeyMaker();
    const added: Dive[] = [];
    for (const entry of file) {
      const { dive, problems } = convertImportedDive(entry);
      let profile = makeProfile(entry.samples, dive.durationS);
      if (profile && profile.packed.bytes.length > MAX_PROFILE_BYTES) {
        problems.push('The profile is too long to store, and was left out.');
        profile = null;
      }
      const origin: Origin = {
        id: newId(),
        importId: context.importId,
        entryKey: keyOf(dive),
        startAt: dive.startAt,
        timeKnown: dive.timeKnown,
        computerSerial: toOptionalName(entry.computerSerial),
        computerModel: toOptionalName(entry.computerModel),
        number: toInteger(entry.number),
        problems: problems.slice(0, MAX_ORIGIN_PROBLEMS).map(toName),
      };
      problems.push(...findDiveProblems(dive, context).map(({ message }) => message));
      dive.origins = [origin];
      dive.profile = profile?.summary ?? null;
      dive.draft = problems.length > 0;

      const planned = { dive, profile: profile?.packed ?? null, problems };
      const duplicateOfId = duplicates.findDiveId(origin);
      if (duplicateOfId) {
        yield { ...planned, status: 'duplicate', duplicateOfId, overlaps: null };
        continue;
      }
      duplicates.add(dive.id, origin);
      added.push(dive);
      const status = dive.draft ? 'attention' : 'new';
      yield { ...planned, status, duplicateOfId: null, overlaps: overlaps.find(dive) ?? null };
    }
    for (const dive of added) overlaps.add(dive);
  }
}

/** Why a draft needs a look: what its source could not tell, and the rules that it breaks now. */
export function draftProblems(dive: Dive, context: RuleContext): string[] {
  const broken = findDiveProblems(dive, context).map(({ message }) => message);
  return [...dive.origins.flatMap((origin) => origin.problems), ...broken];
}
