import { newId, type Visibility } from '@scuba-social/core/common';
import { diffDives, MUTATION_VERSION, makeDive } from '@scuba-social/core/logbook';
import type { PostKind } from '@scuba-social/core/posts';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { dataOf } from '../api.ts';
import { CAST, CAST_NAMES, type CastName } from '../cast.ts';
import { uploadPhoto } from '../photos.ts';
import { drawPicture, type Subject } from '../pictures/index.ts';
import type { Person, World } from '../world.ts';

const FRIENDS: Partial<Record<CastName, CastName[]>> = {
  marina: ['olivia', 'sam', 'wayan', 'nami', 'tarek'],
  olivia: ['sam', 'bruno', 'tess', 'finn'],
  sam: ['tess', 'finn', 'remy'],
  wayan: ['nami', 'tess', 'kelly'],
  tarek: ['bruno', 'morgan'],
};
// biome-ignore format: one request a line
const REQUESTS: [from: CastName, to: CastName][] = [
  ['finn', 'marina'],
  ['kelly', 'marina'],
  ['marina', 'morgan'],
];

interface DemoPost {
  by: CastName;
  kind: PostKind;
  text: string;
  visibility?: Visibility;
  site?: string;
  photos?: Subject[];
  /** Attaches the author's latest public dive. */
  withDive?: true;
  comments?: [CastName, string][];
}

// biome-ignore format: one post a line, oldest first
const POSTS: DemoPost[] = [
  { by: 'morgan', kind: 'water', site: 'farne-islands', photos: ['diver'], text: 'Nine degrees, six metres of visibility, and a seal that would not let go of my fin. Perfect.' },
  { by: 'tarek', kind: 'water', withDive: true, text: 'One from the log that I keep coming back to.' },
  { by: 'kelly', kind: 'water', site: 'blue-corner', photos: ['shark'], text: 'Hooked in on the edge while the grey reef sharks went by.', comments: [['bruno', 'How strong was the current?'], ['kelly', 'Strong enough to flood my mask.']] },
  { by: 'finn', kind: 'social', visibility: 'community', text: 'Just certified! How do you all stop your mask from fogging?', comments: [['olivia', 'Scrub a new one with toothpaste, then baby shampoo before each dive.'], ['marina', 'And rinse it only once. Welcome!']] },
  { by: 'tess', kind: 'water', site: 'manta-point-nusa', photos: ['turtle'], text: 'Came for the mantas and spent ten minutes with this one instead.' },
  { by: 'olivia', kind: 'social', photos: ['diver'], text: 'Harbour clean-up on Saturday at nine. Tanks and lunch are on us.', comments: [['sam', 'I will bring the mesh bags.']] },
  { by: 'nami', kind: 'water', site: 'liberty', photos: ['butterflyfish', 'school'], text: 'In the water at six, and the wreck was all ours.' },
  { by: 'sam', kind: 'social', visibility: 'friends', text: 'Night dive on Thursday if the swell stays down. Two places left in the car.' },
  { by: 'marina', kind: 'water', withDive: true, text: 'Slow, easy, and back on the boat with gas to spare.', comments: [['wayan', 'Textbook profile.']] },
  { by: 'wayan', kind: 'water', site: 'manta-point-nusa', photos: ['manta'], text: 'Seven at the cleaning station this morning. We stayed low and they came to us.', comments: [['marina', 'Booking my flight now.'], ['tess', 'What a morning!']] },
  { by: 'tarek', kind: 'story', text: 'Flat calm in Dahab. Nobody is staying dry today.' },
  { by: 'olivia', kind: 'story', photos: ['diver'], text: 'First boat out.' },
  { by: 'nami', kind: 'story', visibility: 'friends', photos: ['butterflyfish'], text: 'Surface interval company.' },
  { by: 'wayan', kind: 'story', photos: ['turtle'], text: 'Safety stop visitor.' },
];
const HOURS_APART = 3;

const path = (id: string) => ({ params: { path: { id } } });

async function latestPublicDive({ services }: World, { id }: Person): Promise<string> {
  const dives = services.db
    .selectFrom('dives')
    .select('id')
    .where('userId', '=', id)
    .where('visibility', '=', 'public');
  return (await dives.where('profile', 'is not', null).orderBy('startAt', 'desc').executeTakeFirstOrThrow()).id;
}

async function tagBuddy(world: World, owner: CastName, buddy: CastName): Promise<void> {
  const { api } = world.people[owner];
  const device = { epoch: null, cursor: 0, units: 'metric' } as const;
  const diveId = await latestPublicDive(world, world.people[owner]);
  const before = makeDive({ id: diveId, startAt: '' });
  const buddies = [{ id: newId(), name: CAST[buddy].profile.displayName, userId: world.people[buddy].id }];
  const edit = diffDives(before, { ...before, buddies });
  await api.POST('/api/sync', {
    body: { ...device, mutations: [{ id: newId(), version: MUTATION_VERSION, type: 'edit', diveId, edit }] },
  });
}

async function publish(world: World, demo: DemoPost): Promise<void> {
  const { people, random } = world;
  const { by, kind, text, visibility = 'public', site, photos = [], comments = [] } = demo;
  const author = people[by];
  const pictures = await Promise.all(photos.map((subject) => drawPicture(random, { subject })));
  const photoIds = await Promise.all(pictures.map((picture) => uploadPhoto(author, picture)));
  const siteId = site ? starterSiteId(site) : null;
  const diveId = demo.withDive ? await latestPublicDive(world, author) : null;
  const { id } = await dataOf(
    author.api.POST('/api/posts', { body: { kind, text, visibility, photoIds, siteId, diveId } }),
  );
  if (visibility === 'friends') return;

  for (const name of random.sample(CAST_NAMES, random.integer(2, 9)))
    await people[name].api.PUT('/api/posts/{id}/like', path(id));
  if (site === 'manta-point-nusa') await people.marina.api.PUT('/api/posts/{id}/save', path(id));
  for (const [name, comment] of comments) {
    await people[name].api.POST('/api/comments/{parentType}/{parentId}', {
      params: { path: { parentType: 'post', parentId: id } },
      body: { text: comment },
    });
  }
}

export async function seedNetwork(world: World): Promise<void> {
  const { people, clock } = world;
  const ask = (from: CastName, to: CastName): Promise<unknown> =>
    people[from].api.POST('/api/people/{id}/friend-request', path(people[to].id));

  clock.advance({ hours: -HOURS_APART * (POSTS.length + 1) });
  for (const name of CAST_NAMES) {
    for (const friend of FRIENDS[name] ?? []) {
      await ask(name, friend);
      await ask(friend, name);
    }
  }
  for (const post of POSTS) {
    clock.advance({ hours: HOURS_APART });
    await publish(world, post);
  }
  for (const [from, to] of REQUESTS) await ask(from, to);
  await tagBuddy(world, 'wayan', 'marina');
}
