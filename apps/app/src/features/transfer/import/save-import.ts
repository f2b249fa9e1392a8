import { AppError } from '@scuba-social/core/errors';
import { compareByStart, type Dive, type PackedProfile, type Photo } from '@scuba-social/core/logbook';
import { makePace, type Pace, type Watch } from '@scuba-social/dive-io/pacing';
import { type Device, rulesOf } from '../device.ts';
import { mergeRecords } from '../merge-records.ts';
import { type ImportRecord, saveRecord, undoImport } from './past-imports.ts';
import { type ImportPlan, type IncomingDive, type MergeOffer, mergeOffers } from './plan.ts';

/** Few enough that one write never holds the screen up for long. */
const DIVES_PER_WRITE = 200;

export interface ImportDecisions {
  /** The incoming dives that are to stay apart from those that they overlap. */
  keepApart: ReadonlySet<string>;
  /** Remembered for an undo. Changing the profile is up to the caller. */
  divesBeforeLog: ImportRecord['divesBeforeLog'];
}

export interface ImportOutcome {
  importId: string;
  addedCount: number;
  draftCount: number;
  mergedCount: number;
  /** Named by an archive, but missing from it or damaged. */
  lostPhotoCount: number;
}

class Saving {
  readonly heldPhotoIds: string[] = [];
  lostPhotoCount = 0;
  readonly #device: Device;
  readonly #plan: ImportPlan;
  readonly #record: ImportRecord;
  readonly #pace: Pace;
  #doneCount = 0;

  constructor(device: Device, plan: ImportPlan, record: ImportRecord, watch: Watch) {
    this.#device = device;
    this.#plan = plan;
    this.#record = record;
    this.#pace = makePace(watch);
  }

  /** Oldest first, so that each write renumbers only the end of the log. */
  async add(incoming: readonly IncomingDive[]): Promise<void> {
    const sorted = [...incoming].sort((a, b) => compareByStart(a.dive, b.dive));
    for (let start = 0; start < sorted.length; start += DIVES_PER_WRITE) {
      const batch = sorted.slice(start, start + DIVES_PER_WRITE);
      const add: Dive[] = [];
      for (const each of batch) add.push(await this.#withPhotos(each));
      const write = { add, profiles: batch.flatMap(({ profile }) => profile ?? []) };
      await this.#device.logbook.write(write, async (tx) => {
        if (start === 0) await saveRecord(tx, this.#plan.importId, this.#record);
      });
    }
  }

  /** Returns those whose other record has left the log since the preview. */
  async merge(offers: readonly MergeOffer[]): Promise<IncomingDive[]> {
    if (offers.length === 0) return [];
    const { logbook } = this.#device;
    const current = new Map((await logbook.readAll()).map((dive) => [dive.id, dive]));
    const mergedInto = new Map<string, string>();
    const orphans: IncomingDive[] = [];
    const profiles: PackedProfile[] = [];
    for (const offer of offers) {
      const before = current.get(mergedInto.get(offer.overlaps.id) ?? offer.overlaps.id);
      if (!before || before.binned) {
        orphans.push(offer);
        continue;
      }
      const after = mergeRecords(before, await this.#withPhotos(offer), rulesOf(this.#device));
      if (offer.profile && after.profile?.id === offer.profile.id) profiles.push(offer.profile);
      current.set(after.id, after);
      mergedInto.set(offer.dive.id, after.id);
      this.#record.merges.push({ before, after });
    }
    await logbook.write({ edit: this.#record.merges, profiles }, (tx) =>
      saveRecord(tx, this.#plan.importId, this.#record),
    );
    return orphans;
  }

  async #withPhotos({ dive, archive }: IncomingDive): Promise<Dive> {
    await this.#pace(this.#doneCount++ / this.#plan.incoming.length);
    if (!archive) return dive;
    const photos: Photo[] = [];
    for (const photo of dive.photos) {
      const bytes = await archive.readPhoto(photo.id).catch((error: unknown) => {
        if (!(error instanceof AppError)) throw error;
        this.lostPhotoCount += 1;
      });
      if (!bytes) continue;
      const id = await this.#device.account.photos.hold(bytes);
      this.heldPhotoIds.push(id);
      photos.push({ ...photo, id });
    }
    return { ...dive, photos };
  }
}

/** Saves a plan to the device, from where it syncs. When it is cancelled or fails, the log is left as it was. */
export async function saveImport(
  plan: ImportPlan,
  decisions: ImportDecisions,
  device: Device,
  watch: Watch,
): Promise<ImportOutcome> {
  const record: ImportRecord = { fileNames: plan.fileNames, merges: [], divesBeforeLog: decisions.divesBeforeLog };
  const saving = new Saving(device, plan, record, watch);
  const offers = mergeOffers(plan).filter(({ dive }) => !decisions.keepApart.has(dive.id));
  const mergingIds = new Set(offers.map(({ dive }) => dive.id));
  try {
    await saving.add(plan.incoming.filter(({ dive }) => !mergingIds.has(dive.id)));
    await saving.add(await saving.merge(offers));
  } catch (error) {
    const { binnedIds } = await undoImport(device, plan.importId);
    await device.logbook.purge(binnedIds);
    await device.account.photos.release(saving.heldPhotoIds);
    throw error;
  }
  const draftCount = plan.incoming.filter(({ dive }) => dive.draft).length;
  const mergedCount = record.merges.length;
  const addedCount = plan.incoming.length - draftCount - mergedCount;
  return { importId: plan.importId, addedCount, draftCount, mergedCount, lostPhotoCount: saving.lostPhotoCount };
}
