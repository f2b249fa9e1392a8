import { newId } from '@scuba-social/core/common';
import { type Dive, MUTATION_VERSION, makeDive } from '@scuba-social/core/logbook';
import { makeSite, type SiteInput } from '@scuba-social/core/sites';
import type { TestClient } from '../../../testing/index.ts';

export function siteInput(values: Partial<SiteInput> = {}): SiteInput {
  return { ...makeSite({ id: '', name: 'Lantern Ledge', lat: 38.43, lng: -9.11 }), suggest: true, ...values };
}

export async function logDive(diver: TestClient, values: Pick<Dive, 'startAt'> & Partial<Dive>): Promise<Dive> {
  const dive = makeDive({ id: newId(), durationS: 2700, maxDepthM: 18, utcOffsetMin: 0, ...values });
  const mutation = { id: newId(), version: MUTATION_VERSION, type: 'create', diveId: dive.id, dive };
  const { results } = await diver.post('/api/sync', { epoch: null, cursor: 0, units: 'metric', mutations: [mutation] });
  if (results[0].status !== 'applied') throw new Error(`The dive was not logged: ${JSON.stringify(results)}`);
  return dive;
}
