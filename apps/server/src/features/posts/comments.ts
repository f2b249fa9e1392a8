import { sql } from 'kysely';
import type { CommentParent } from '../comments/index.ts';
import { inAudience } from './audience.ts';
import { holdReadablePost } from './queries.ts';

export const postComments: CommentParent = {
  type: 'post',
  async find(db, viewer, id, now) {
    const post = await holdReadablePost(db, viewer, id, now);
    return (
      post && { ownerId: post.authorId, visibility: post.hidden ? 'private' : post.visibility, path: `/posts/${id}` }
    );
  },
  // The hint names the post, so it goes only to those in the conversation who may still see it.
  async audience(db, id) {
    const { rows } = await sql<{ userId: string }>`
      select user_id from posts, lateral (
        select posts.author_id as user_id
        union select author_id from comments where parent_id = posts.id and not posts.hidden) talker
      where posts.id = ${id} and ${inAudience({ userId: sql.ref('talker.userId') })}`.execute(db);
    return rows.map(({ userId }) => userId);
  },
};
