import { newId } from '@scuba-social/core/common';
import { makeSite } from '@scuba-social/core/sites';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import type { CastName } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture, type Subject } from '../pictures/index.ts';
import type { World } from '../world.ts';

const FAVOURITES: Partial<Record<CastName, string[]>> = {
  marina: ['manta-point-nusa', 'thistlegorm', 'blue-corner', 'garajau', 'princess-alice-bank'],
  finn: ['garajau', 'liberty'],
  wayan: ['manta-point-nusa', 'crystal-bay'],
  tarek: ['blue-hole-dahab', 'thistlegorm'],
};

// biome-ignore format: one review a line
const REVIEWS: [site: string, author: CastName, rating: number, text: string, photo?: Subject][] = [
  ['manta-point-nusa', 'wayan', 5, 'Leave Sanur early and you have the rock to yourself. Five mantas in a train this time.', 'manta'],
  ['manta-point-nusa', 'tess', 5, 'Stay low and still and they come right over you. Bring a hood, as it can turn cold.', 'manta'],
  ['manta-point-nusa', 'remy', 4, 'Wonderful animals, heavy surge. Take something for seasickness before the boat leaves.'],
  ['thistlegorm', 'bruno', 5, 'Worth the four o’clock start. Outside on the first dive, motorcycles on the second.', 'diver'],
  ['thistlegorm', 'tarek', 4, 'Best from a liveaboard, after the day boats have gone. Note which line is yours.'],
  ['liberty', 'nami', 5, 'The bumpheads leave at sunrise, so be in the water by six.', 'school'],
  ['liberty', 'finn', 4, 'My first wreck. Easy once you are past the stones, and boots help.'],
  ['blue-hole-dahab', 'tarek', 4, 'Bells to the saddle is the dive to do. The wall outside is far prettier than the hole.'],
  ['garajau', 'olivia', 5, 'The groupers follow you like dogs, and the water was clear to the sand.'],
  ['garajau', 'sam', 4, 'Calm and easy. Look under the boulders for arrow crabs.'],
  ['blue-corner', 'kelly', 5, 'Hooked in for twenty minutes while the sharks did all the work.', 'shark'],
  ['farne-islands', 'morgan', 5, 'Go in October, stay shallow, and let the pups find your fins.'],
];

export async function seedSites({ people, random, clock }: World): Promise<void> {
  for (const [name, keys] of Object.entries(FAVOURITES) as [CastName, string[]][]) {
    for (const key of keys) {
      await people[name].api.PUT('/api/sites/{id}/favourite', { params: { path: { id: starterSiteId(key) } } });
    }
  }

  const daysApart = 2;
  clock.advance({ days: -daysApart * (REVIEWS.length + 1) });
  for (const [key, name, rating, text, subject] of REVIEWS) {
    const photoIds = subject ? [await uploadPhoto(people[name], await drawPicture(random, { subject }))] : [];
    await people[name].api.PUT('/api/reviews/{targetType}/{targetId}/mine', {
      params: { path: { targetType: 'site', targetId: starterSiteId(key) } },
      body: { rating, text, photoIds },
    });
    clock.advance({ days: daysApart });
  }

  // These two wait for the moderator.
  const site = makeSite({
    id: newId(),
    name: 'Octopus Steps',
    lat: 38.431,
    lng: -9.135,
    country: 'PT',
    region: 'Sesimbra',
    minDepthM: 4,
    maxDepthM: 16,
    difficulty: 'easy',
    entry: 'boat',
    description: 'A made-up site for the demo: rock ledges that step down to sand.',
    species: ['Octopus vulgaris'],
  });
  await people.olivia.api.PUT('/api/sites/{id}', {
    params: { path: { id: site.id } },
    body: { ...site, suggest: true },
  });
  await people.tarek.api.POST('/api/sites/{id}/corrections', {
    params: { path: { id: starterSiteId('canyon-dahab') } },
    body: { changes: { minDepthM: 3 }, note: 'The lagoon is part of the dive, and it starts at 3 m.' },
  });
}
