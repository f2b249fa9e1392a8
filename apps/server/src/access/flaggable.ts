import type { ContentType, ModeratorAction } from '@scuba-social/core/moderation';
import type { Expression } from 'kysely';
import type { Db, Services, Tx } from '../infra/index.ts';
import type { Viewer } from './viewer.ts';

declare module '../infra/events.ts' {
  interface DomainEvents {
    /** Writes the audit log. `subject` names a kind of thing and holds nobody's words: the entry outlives `authorId`. */
    'moderator.decided': {
      moderatorId: string;
      action: ModeratorAction;
      subject: string;
      authorId: string | null;
      reason?: string;
    };
  }
}

export interface FlaggedContent {
  /** Who answers for it and owns its photos. */
  authorId: string | null;
  text: string;
  photoIds: readonly string[];
}

/** Something that users write. A moderator sees only the copy that is made when someone flags it. */
export interface Flaggable {
  type: ContentType;
  /** Finds it only if the viewer may see it. */
  find(db: Db, viewer: Viewer, id: string, now: Date): Promise<FlaggedContent | undefined>;
  /** Does nothing if it has been deleted. Without this, a moderator can only suspend the author. */
  setHidden?(tx: Tx, services: Services, id: string, hidden: boolean): Promise<void>;
}

/** By the name of each of a feature's own queues, a subquery that counts what waits for a moderator. */
export type ModeratorQueues = Record<string, Expression<number>>;
