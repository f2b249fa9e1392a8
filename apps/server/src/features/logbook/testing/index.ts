import { deepStrictEqual } from 'node:assert';
import { newId } from '@scuba-social/core/common';
import {
  type Dive,
  MAX_MUTATIONS_PER_SYNC,
  makeProfile,
  type Sample,
  type SyncResponse,
} from '@scuba-social/core/logbook';
import { aDive } from '@scuba-social/core/logbook/testing';
import type { TestClient } from '../../../testing/client.ts';

/** Puts dives in a diver's log on the server, as another device would. */
export async function uploadDives(
  diver: TestClient,
  given: (Partial<Dive> & { samples?: Sample[] })[],
): Promise<Dive[]> {
  const dives: Dive[] = [];
  for (let start = 0; start < given.length; start += MAX_MUTATIONS_PER_SYNC) {
    const batch = given.slice(start, start + MAX_MUTATIONS_PER_SYNC).map(({ samples = [], ...values }) => {
      const profile = makeProfile(samples, values.durationS ?? null);
      return { dive: aDive({ profile: profile?.summary ?? null, ...values }), packed: profile?.packed };
    });
    const profiles = batch.flatMap(({ packed }) =>
      packed ? { id: packed.id, data: Buffer.from(packed.bytes).toString('base64') } : [],
    );
    await diver.put('/api/dive-profiles', { profiles });
    const mutations = batch.map(({ dive }) => ({ id: newId(), version: 1, type: 'create', diveId: dive.id, dive }));
    const { results }: SyncResponse = await diver.post('/api/sync', {
      epoch: null,
      cursor: 0,
      units: 'metric',
      mutations,
    });
    deepStrictEqual(
      results.filter(({ status }) => status !== 'applied'),
      [],
    );
    dives.push(...batch.map(({ dive }) => dive));
  }
  return dives;
}
