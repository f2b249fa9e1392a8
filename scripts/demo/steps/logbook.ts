import type { ExperienceLevel } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { MUTATION_VERSION } from '@scuba-social/core/logbook';
import { dataOf } from '../api.ts';
import { CAST, CAST_NAMES } from '../cast.ts';
import { drawLogbook } from '../dives/logbook.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture } from '../pictures/index.ts';
import type { World } from '../world.ts';

const TRIPS: Record<ExperienceLevel, number> = { beginner: 1, intermediate: 6, advanced: 20, pro: 24 };
/** How many photos each of a diver's newest dives has. Drawing them is most of the demo's start-up time. */
const PHOTOS_ON_NEWEST = [4, 2];

export async function seedLogbook({ people, random, clock }: World): Promise<void> {
  for (const name of CAST_NAMES) {
    const person = people[name];
    const { profile, role } = CAST[name];
    const buddies = CAST_NAMES.filter((other) => other !== name).map((other) => CAST[other].profile.displayName);
    const log = drawLogbook(random, { trips: TRIPS[profile.experienceLevel], buddies, now: clock.now() });

    for (const [index, { dive }] of log.slice(0, role ? PHOTOS_ON_NEWEST.length : 0).entries()) {
      const pictures = Array.from({ length: PHOTOS_ON_NEWEST[index] ?? 0 }, () => drawPicture(random));
      const ids = await Promise.all(pictures.map(async (picture) => uploadPhoto(person, await picture)));
      dive.photos = ids.map((id, order) => ({ id, order }));
    }

    const profiles = log.flatMap(({ profile: packed }) =>
      packed ? { id: packed.id, data: Buffer.from(packed.bytes).toString('base64') } : [],
    );
    await person.api.PUT('/api/dive-profiles', { body: { profiles } });
    const mutations = log.map(({ dive }) => ({
      id: newId(),
      version: MUTATION_VERSION,
      type: 'create',
      diveId: dive.id,
      dive,
    }));
    const { results } = await dataOf(
      person.api.POST('/api/sync', { body: { epoch: null, cursor: 0, units: 'metric', mutations } }),
    );
    const rejected = results.find((result) => result.status === 'rejected');
    if (rejected) throw new Error(`A demo dive was refused: ${rejected.reason}`);
  }
}
