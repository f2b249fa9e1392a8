import { DIVING_STYLES, EXPERIENCE_LEVELS } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { BUDDY_SUGGESTIONS, buddyScore } from '@scuba-social/core/people';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { insertMany } from '../../infra/index.ts';
import { startTestServer } from '../../testing/index.ts';
import { cardInput } from '../certifications/testing/index.ts';
import { suggestBuddies } from './suggestions.ts';

const server = await startTestServer();
afterAll(server.close);

const SIZE = 70;
/** One on the date line, one at a pole, and one ordinary. */
const TOWNS = [
  [-17, 180],
  [88.5, 0],
  [27, 34],
];
const offset = fc.integer({ min: -150, max: 150 }).map((hundredths) => hundredths / 100);
const home = fc
  .tuple(fc.constantFrom(...TOWNS), offset, offset)
  .map(([[lat, lng], north, east]) => ({ lat: lat + north, lng: ((lng + east + 180) % 360) - 180 }));
const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 9 }, { arbitrary: fc.constant(rare), weight: 1 });
const who = fc.nat(SIZE - 1);
const pairs = (maxLength) =>
  fc.uniqueArray(
    fc.tuple(who, who).filter(([a, b]) => a !== b),
    { maxLength, size: 'max', selector: ([a, b]) => `${Math.min(a, b)} ${Math.max(a, b)}` },
  );
const card = fc.record({
  tier: fc.option(fc.nat(5)),
  verifyStatus: fc.constantFrom('unverified', 'verified', 'rejected'),
});

/** Among divers who are much alike the best matches are all near; among the unlike they are anywhere. */
const worlds = fc.boolean().chain((alike) =>
  fc.record({
    divers: fc.array(
      fc.record({
        home: mostly(alike ? home.map(({ lat, lng }) => ({ lat: lat % 1, lng: lng % 1 })) : home, {
          lat: null,
          lng: null,
        }),
        experienceLevel: fc.constantFrom(...EXPERIENCE_LEVELS),
        style: fc.subarray(DIVING_STYLES.slice(0, alike ? 2 : 6)),
        cards: fc.array(card, { maxLength: 3 }),
        suggestAsBuddy: mostly(fc.constant(true), false),
        suspendedAt: mostly(fc.constant(null), new Date(0)),
      }),
      { minLength: SIZE, maxLength: SIZE },
    ),
    friends: pairs(700),
    requests: pairs(60),
    blocks: pairs(60),
  }),
);

const othersIn = (list, index) => list.filter((pair) => pair.includes(index)).map(([a, b]) => a + b - index);

function bruteForce({ divers, friends, requests, blocks }, ids, me) {
  const traitsOf = ({ home, cards, ...diver }) => {
    const tiers = cards.filter(({ verifyStatus }) => verifyStatus !== 'rejected').map(({ tier }) => tier ?? 0);
    return { ...diver, ...home, tier: Math.max(0, ...tiers) };
  };
  const excluded = [me, ...othersIn([...friends, ...requests, ...blocks], me)];
  const myFriends = othersIn(friends, me).filter((friend) => !divers[friend].suspendedAt);
  return divers
    .flatMap((diver, index) => {
      if (excluded.includes(index) || !diver.suggestAsBuddy || diver.suspendedAt || divers[me].suspendedAt) return [];
      const mutual = othersIn(friends, index).filter((friend) => myFriends.includes(friend)).length;
      return { id: ids[index], mutual, score: buddyScore(traitsOf(divers[me]), traitsOf(diver), mutual) };
    })
    .sort((a, b) => Math.round(b.score * 1e6) - Math.round(a.score * 1e6) || (a.id < b.id ? -1 : 1))
    .slice(0, BUDDY_SUGGESTIONS)
    .map(({ id, score, mutual }) => [id, Math.round(score), mutual]);
}

async function build({ divers, friends, requests, blocks }) {
  const ids = divers.map(() => newId());
  const createdAt = new Date(0);
  const tables = {
    users: divers.map(({ home, cards: _, ...diver }, at) => ({
      id: ids[at],
      displayName: 'Diver',
      onboarded: true,
      ...diver,
      ...home,
    })),
    certifications: divers.flatMap(({ cards }, at) =>
      cards.map((card) => ({ id: newId(), userId: ids[at], qrToken: newId(), ...cardInput(), ...card })),
    ),
    friendships: friends
      .flatMap(([a, b]) => [
        [a, b],
        [b, a],
      ])
      .map(([a, b]) => ({ userId: ids[a], friendId: ids[b], createdAt })),
    friendRequests: requests.map(([a, b]) => ({
      id: newId(),
      fromId: ids[a],
      toId: ids[b],
      status: 'pending',
      createdAt,
    })),
    blocks: blocks.map(([a, b]) => ({ blockerId: ids[a], blockedId: ids[b], createdAt })),
  };
  await server.db.updateTable('users').set({ onboarded: false }).execute();
  for (const [table, rows] of Object.entries(tables))
    if (rows.length > 0) await insertMany(server.db, table, rows).execute();
  return ids;
}

test('suggestions equal a brute-force score over random worlds', async () => {
  const property = fc.asyncProperty(worlds, async (world) => {
    const ids = await build(world);
    for (let me = 0; me < 6; me++) {
      const found = await suggestBuddies(server.db, { userId: ids[me] });
      const ranking = found.map(({ person, score, reasons }) => [person.id, score, reasons.mutualFriends]);
      expect(ranking).toEqual(bruteForce(world, ids, me));
    }
  });
  await fc.assert(property, { numRuns: 12, seed: 6, endOnFailure: true });
});

test('a card gives a band of distance and no position, and a diver can leave the suggestions', async () => {
  const ana = await server.signUp({ lat: -45.001, lng: 100.001, style: ['cave'] });
  const ben = await server.signUp({ lat: -45.321, lng: 100.001, style: ['cave'] });
  const cardOfBen = async () =>
    (await ana.get('/api/buddy-suggestions')).items.find(({ person }) => person.id === ben.id);

  expect(await cardOfBen()).toMatchObject({ score: 70, reasons: { withinKm: 50, sharedStyles: ['cave'] } });
  expect(JSON.stringify(await cardOfBen())).not.toContain('45.321');

  await ben.patch('/api/me', { suggestAsBuddy: false });
  expect(await cardOfBen()).toBeUndefined();
});
