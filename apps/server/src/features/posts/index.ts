import type { Feature } from '../../feature.ts';
import { HOUR_S, onSchedule } from '../../infra/index.ts';
import { postPhotos } from './photos.ts';
import { findFlaggedPost } from './queries.ts';
import { routes } from './routes.ts';
import { deleteExpiredStories, setPostHidden } from './service.ts';
import { migrations } from './tables.ts';

export { readableBy as isPostReadableBy } from './audience.ts';
export { postComments } from './comments.ts';

export const posts: Feature = {
  migrations,
  routes,
  photoParents: [postPhotos],
  flaggables: [{ type: 'post', find: findFlaggedPost, setHidden: setPostHidden }],
  personalData: { exported: { posts: 'authorId', postLikes: 'userId', savedPosts: 'userId' } },
  workers: (services) => [onSchedule('posts.expire-stories', HOUR_S, () => deleteExpiredStories(services))],
};
