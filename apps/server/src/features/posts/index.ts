import type { Feature } from '../../feature.ts';
import { HOUR_S, onSchedule } from '../../infra/index.ts';
import { postPhotos } from './photos.ts';
import { routes } from './routes.ts';
import { deleteExpiredStories } from './service.ts';
import { migrations } from './tables.ts';

export { readableBy as isPostReadableBy } from './audience.ts';
export { postComments } from './comments.ts';
export { setPostHidden } from './service.ts';

export const posts: Feature = {
  migrations,
  routes,
  photoParents: [postPhotos],
  workers: (services) => [onSchedule('posts.expire-stories', HOUR_S, () => deleteExpiredStories(services))],
};
