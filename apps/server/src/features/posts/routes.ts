import { idSchema } from '@scuba-social/core/common';
import { feedFilterSchema, feedQuerySchema, postInputSchema, postSchema } from '@scuba-social/core/posts';
import { z } from 'zod';
import { type Api, signedIn, writer } from '../../access/index.ts';
import { HOUR_S, pageSchema, type Services } from '../../infra/index.ts';
import { createAnnouncer } from './announcer.ts';
import { addMark, removeMark } from './marks.ts';
import { findNewestId, listStories, readFeed, requirePost } from './queries.ts';
import { createPost, deletePost, editPost } from './service.ts';

const poster = writer({
  name: 'posts',
  max: 60,
  windowS: HOUR_S,
  message: 'You can post 60 times an hour. Try again a little later.',
});

const params = z.object({ id: idSchema });

export function routes(api: Api, services: Services): void {
  const announce = createAnnouncer(services);

  api.get(
    '/posts',
    {
      summary: 'A page of a feed, newest first',
      access: signedIn,
      query: feedQuerySchema,
      response: pageSchema(postSchema),
    },
    ({ viewer, query }) => readFeed(services, viewer, query),
  );

  api.get(
    '/posts/newest',
    {
      summary: 'The post at the head of a feed',
      access: signedIn,
      query: feedFilterSchema,
      response: z.object({ id: idSchema.nullable() }),
    },
    async ({ viewer, query }) => ({ id: await findNewestId(services, viewer, query) }),
  );

  api.get(
    '/stories',
    {
      summary: "Up to 200 stories, yours and your friends' first",
      access: signedIn,
      response: z.object({ items: z.array(postSchema) }),
    },
    async ({ viewer }) => ({ items: await listStories(services, viewer) }),
  );

  api.post(
    '/posts',
    { summary: 'Write a post or a story', access: poster, body: postInputSchema, response: params, status: 201 },
    ({ viewer, body }) => createPost(services, announce, viewer, body),
  );

  api.get(
    '/posts/:id',
    { summary: 'Read a post', access: signedIn, params, response: postSchema },
    ({ viewer, params }) => requirePost(services, viewer, params.id),
  );

  api.put(
    '/posts/:id',
    { summary: 'Edit your post', access: poster, params, body: postInputSchema },
    ({ viewer, params, body }) => editPost(services, viewer, params.id, body),
  );

  api.delete('/posts/:id', { summary: 'Delete your post', access: signedIn, params }, ({ viewer, params }) =>
    deletePost(services, viewer, params.id),
  );

  for (const [name, mark] of [
    ['like', 'postLikes'],
    ['save', 'savedPosts'],
  ] as const) {
    api.put(`/posts/:id/${name}`, { summary: `Add your ${name}`, access: signedIn, params }, ({ viewer, params }) =>
      addMark(services, viewer, mark, params.id),
    );
    api.delete(
      `/posts/:id/${name}`,
      { summary: `Take back your ${name}`, access: signedIn, params },
      ({ viewer, params }) => removeMark(services.db, viewer, mark, params.id),
    );
  }
}
