import { newId } from '@scuba-social/core/common';
import { dataOf } from '../api.ts';
import { CAST, CAST_NAMES, type CastName, MODERATOR } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawCardPhoto } from '../pictures/card.ts';
import type { World } from '../world.ts';

type DemoCard = [agency: string, level: string, year: number, status?: 'pending' | 'verified'];

const WALLETS: Record<CastName, DemoCard[]> = {
  marina: [
    ['PADI', 'Rescue', 2023, 'verified'],
    ['PADI', 'Advanced Open Water', 2020, 'verified'],
    ['CMAS', '1 star', 2017],
    ['SSI', 'Nitrox', 2021, 'pending'],
  ],
  finn: [['SSI', 'Open Water', 2025]],
  olivia: [['CMAS', 'Instructor', 2012, 'verified']],
  sam: [['PADI', 'Divemaster', 2021, 'verified']],
  morgan: [['BSAC', 'Dive Leader', 2016]],
  tarek: [
    ['SDI', 'Instructor', 2014, 'verified'],
    ['TDI', 'Advanced Trimix', 2018],
  ],
  wayan: [['SSI', 'Instructor', 2011, 'verified']],
  kelly: [['NAUI', 'Advanced Scuba Diver', 2022, 'pending']],
  nami: [['PADI', 'Divemaster', 2022, 'verified']],
  bruno: [['CMAS', '2 star', 2021]],
  tess: [['RAID', 'Master Rescue', 2022, 'pending']],
  remy: [['SSI', 'Advanced Adventurer', 2023]],
};

async function addCard(
  { people, random }: World,
  name: CastName,
  [agency, level, year, status]: DemoCard,
): Promise<void> {
  const holder = people[name];
  const printed = {
    agency,
    level,
    holderName: CAST[name].profile.displayName,
    number: `DEMO-${random.integer(100_000, 999_999)}`,
  };
  const photoId = status ? await uploadPhoto(holder, await drawCardPhoto(printed)) : null;
  const issuedOn = `${year}-0${random.integer(3, 9)}-${random.integer(10, 28)}`;
  const params = { path: { id: newId() } };
  await holder.api.PUT('/api/certifications/{id}', { params, body: { ...printed, issuedOn, photoId } });
  if (status) await holder.api.POST('/api/certifications/{id}/verification', { params });
  if (status !== 'verified') return;

  const { api } = people[MODERATOR];
  const { items } = await dataOf(api.GET('/api/verification-requests'));
  for (const { id } of items.filter(({ card }) => card.id === params.path.id)) {
    await api.POST('/api/verification-requests/{id}/approve', { params: { path: { id } } });
  }
}

export async function seedCertifications(world: World): Promise<void> {
  const { services, people } = world;
  await services.db.updateTable('users').set({ isModerator: true }).where('id', '=', people[MODERATOR].id).execute();
  for (const name of CAST_NAMES) {
    for (const card of WALLETS[name]) await addCard(world, name, card);
  }
}
