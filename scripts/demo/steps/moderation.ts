import type { FlagReason } from '@scuba-social/core/moderation';
import { dataOf } from '../api.ts';
import { type CastName, MODERATOR } from '../cast.ts';
import type { World } from '../world.ts';

interface FlaggedComment {
  by: CastName;
  text: string;
  flags: [by: CastName, reason: FlagReason, note: string][];
  /** The moderator's reason, where it has been hidden already. */
  hiddenFor?: string;
}

// biome-ignore format: one flag a line, oldest comment first
const COMMENTS: FlaggedComment[] = [
  { by: 'remy', text: 'Regulators at half price, today only! Pay by gift card.', hiddenFor: 'Comments are not for advertising.', flags: [
    ['tess', 'spam', ''],
  ] },
  { by: 'bruno', text: 'Safety stops are a waste of gas. I always skip them.', flags: [
    ['sam', 'dangerous', 'New divers read these comments.'],
    ['kelly', 'dangerous', ''],
  ] },
  { by: 'remy', text: 'Bring some squid next time and they will eat out of your hand.', flags: [
    ['tess', 'wildlife', 'Feeding is banned in the marine park.'],
  ] },
];

export async function seedModeration({ people, clock, services }: World): Promise<void> {
  const moderator = people[MODERATOR].api;
  const posts = await services.db
    .selectFrom('posts')
    .select('id')
    .where((eb) => eb.and({ kind: 'water', visibility: 'public' }))
    .orderBy('id')
    .execute();
  clock.advance({ hours: -COMMENTS.length });
  for (const [index, { id: parentId }] of posts.entries()) {
    const comment = COMMENTS[index];
    if (!comment) return;
    const { by, text, flags, hiddenFor } = comment;
    const { id } = await dataOf(
      people[by].api.POST('/api/comments/{parentType}/{parentId}', {
        params: { path: { parentType: 'post', parentId } },
        body: { text },
      }),
    );
    for (const [name, reason, note] of flags)
      await people[name].api.POST('/api/flags', { body: { type: 'comment', id, reason, note } });
    const [newest] = (await dataOf(moderator.GET('/api/moderation/cases'))).items;
    if (newest && hiddenFor) {
      await moderator.POST('/api/moderation/cases/{id}/hide', {
        params: { path: { id: newest.id } },
        body: { reason: hiddenFor },
      });
    }
    clock.advance({ hours: 1 });
  }
}
