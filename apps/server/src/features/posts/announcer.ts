import type { Visibility } from '@scuba-social/core/common';
import { NEW_POSTS_TOPIC } from '@scuba-social/core/posts';
import type { Services } from '../../infra/index.ts';
import { recipientsOf } from './audience.ts';

const GATHER_MS = 500;
const HINT = { topic: NEW_POSTS_TOPIC, id: '' };

export type Announce = (authorId: string, visibility: Visibility) => Promise<void>;

/** Tells open apps of a new post. A hint to everyone goes to every socket, so posts close together share one. */
export function createAnnouncer({ db, live }: Pick<Services, 'db' | 'live'>): Announce {
  let gathering = false;
  return async (authorId, visibility) => {
    const recipients = await recipientsOf(db, authorId, visibility);
    if (recipients !== 'everyone') return live.hint(db, recipients, HINT);
    if (gathering) return;
    gathering = true;
    setTimeout(() => {
      gathering = false;
      live.hint(db, recipients, HINT);
    }, GATHER_MS).unref();
  };
}
