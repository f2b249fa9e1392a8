import { newId } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { type Dive, makeDive, makeProfile } from '@scuba-social/core/logbook';
import type { Viewer } from '../../access/index.ts';
import { type Services, transact } from '../../infra/index.ts';
import { OpenLog, saveProfiles } from '../logbook/index.ts';
import { requirePerson } from '../people/index.ts';
import { readSamples, requireVisibleDive } from './queries.ts';

/** What two buddies have in common. Tanks, weights, notes and photos are each diver's own. */
function sharedPartOf(dive: Dive): Pick<Dive, 'startAt'> & Partial<Dive> {
  const { startAt, timeKnown, utcOffsetMin, durationS, maxDepthM, avgDepthM } = dive;
  const { siteId, siteName, waterTempC, visibilityM, sightings } = dive;
  return {
    ...{ startAt, timeKnown, utcOffsetMin, durationS, maxDepthM, avgDepthM, siteId, siteName, waterTempC, visibilityM },
    sightings: sightings.map((sighting) => ({ ...sighting, id: newId() })),
  };
}

/** Adds a private copy to the log of a tagged buddy who may see the dive. Asking again gives the same copy. */
export function copyDive(services: Services, viewer: Viewer, diveId: string): Promise<{ id: string }> {
  const { userId } = viewer;
  return transact(services.db, async (tx) => {
    const log = await OpenLog.lock(tx, services, userId);
    const { dive, userId: ownerId } = await requireVisibleDive(tx, viewer, diveId);
    const tag = await tx
      .selectFrom('diveTags')
      .select('copyId')
      .where((eb) => eb.and({ diveId, userId, removed: false }))
      .executeTakeFirst();
    if (!tag) throw new AppError('not_allowed', 'Only a tagged buddy can copy a dive.');
    if (tag.copyId) {
      await log.load([tag.copyId]);
      if (log.find(tag.copyId)?.binned === false) return { id: tag.copyId };
    }

    const profile = makeProfile(await readSamples(tx, viewer, diveId), dive.durationS);
    if (profile) {
      const { id, bytes } = profile.packed;
      await saveProfiles(tx, services.clock, userId, {
        profiles: [{ id, data: Buffer.from(bytes).toString('base64') }],
      });
    }
    const { displayName } = await requirePerson(tx, viewer, ownerId);
    // As a plain name: a tag would offer the owner a copy of their own dive.
    const buddies = [{ id: newId(), name: displayName, userId: null }];
    const copy = makeDive({ ...sharedPartOf(dive), id: newId(), buddies, profile: profile?.summary ?? null });
    log.put(copy);
    await log.save();
    await tx
      .updateTable('diveTags')
      .set({ copyId: copy.id })
      .where((eb) => eb.and({ diveId, userId }))
      .execute();
    return { id: copy.id };
  });
}
