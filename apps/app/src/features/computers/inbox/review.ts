import { newId } from '@scuba-social/core/common';
import {
  awaitsDownload,
  type Dive,
  type ImportContext,
  type ImportedDive,
  makeImportedDive,
  mergeIntoStamped,
  type PlannedDive,
  planImport,
  sparklineOf,
} from '@scuba-social/core/logbook';
import { ComputerError, parseRawDive } from '@scuba-social/dive-io/computers';
import type { Account } from '../../../account/account.ts';
import { logbookModule } from '../../logbook/index.ts';
import { titleOf } from '../download/simulated.ts';
import { computersModule, type InboxDive, markDone, type Preview } from './inbox.ts';

export interface ReviewedDive extends InboxDive {
  status: PlannedDive['status'] | 'unreadable';
  /** What the diver should know before importing it. */
  note: string | null;
}

export const canImport = ({ status }: ReviewedDive): boolean => status === 'new' || status === 'attention';

export const isDuplicate = ({ status }: ReviewedDive): boolean => status === 'duplicate';

export function previewOf(raw: Uint8Array, computer: { model: string; serial: string }): Preview {
  try {
    const { number, startAt, durationS, maxDepthM, computerSerial, problems, samples } = parseRawDive(raw, computer);
    return {
      dive: { number, startAt, durationS, maxDepthM, computerSerial, problems },
      sparkline: sparklineOf(samples),
    };
  } catch (error) {
    if (!(error instanceof ComputerError)) throw error;
    return { dive: null, damage: error.message };
  }
}

export function contextOf(account: Account, log: readonly Dive[]): ImportContext {
  return { importId: newId(), log, now: account.now(), units: account.units() };
}

async function readContext(account: Account): Promise<ImportContext> {
  return contextOf(account, await account.service(logbookModule).readAll());
}

function describeOverlap(dive: Dive): string {
  return awaitsDownload(dive)
    ? `Merges into the dive that ${dive.stamp?.operatorName} stamped.`
    : 'Overlaps a dive in your log. You can merge the two after importing.';
}

/** What importing each dive would do to the log. */
export function reviewDives(dives: readonly InboxDive[], context: ImportContext): ReviewedDive[] {
  const entries = dives.flatMap(({ preview }) => (preview.dive ? makeImportedDive(preview.dive) : []));
  const plan = planImport([entries], context);
  return dives.map((inboxDive) => {
    if (!inboxDive.preview.dive) return { ...inboxDive, status: 'unreadable', note: inboxDive.preview.damage };
    const { status, problems, overlaps }: PlannedDive = plan.next().value;
    const overlapNote = overlaps && describeOverlap(overlaps);
    return { ...inboxDive, status, note: status === 'duplicate' ? null : (problems[0] ?? overlapNote) };
  });
}

export async function findDuplicateIds(account: Account): Promise<number[]> {
  const dives = await account.service(computersModule).listDives();
  if (dives.length === 0) return [];
  return reviewDives(dives, await readContext(account))
    .filter(isDuplicate)
    .map(({ id }) => id);
}

/** Adds the dives to the log as drafts, or to the stamped dives that await them, and takes them out of the inbox, all in one transaction. */
export async function importAsDrafts(
  account: Account,
  dives: readonly InboxDive[],
): Promise<{ added: number; skipped: number }> {
  const inbox = account.service(computersModule);
  const entries: ImportedDive[] = [];
  for (const { id, computer } of dives) {
    const raw = await inbox.findRaw(id);
    if (raw) entries.unshift({ ...parseRawDive(raw, computer), computerModel: titleOf(computer) });
  }
  const added = [...planImport([entries], await readContext(account))].filter(({ status }) => status !== 'duplicate');
  await account.service(logbookModule).write(
    {
      ...mergeIntoStamped(added, { now: account.now(), units: account.units() }),
      profiles: added.flatMap(({ profile }) => profile ?? []),
    },
    (tx) =>
      markDone(
        tx,
        dives.map(({ id }) => id),
      ),
  );
  return { added: added.length, skipped: dives.length - added.length };
}
