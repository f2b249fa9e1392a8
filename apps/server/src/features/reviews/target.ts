import type { ReviewTargetType } from '@scuba-social/core/reviews';
import type { Viewer } from '../../access/index.ts';
import type { Db } from '../../infra/index.ts';

export interface TargetRef {
  targetType: ReviewTargetType;
  targetId: string;
}

/** A kind of thing that can be reviewed. The feature that owns it says by whom. */
export interface ReviewTarget {
  type: ReviewTargetType;
  /** Why the viewer may not review it, in words for them, or null if they may. Throws `not_found` if they cannot see it. */
  findRefusal(db: Db, viewer: Viewer, targetId: string): Promise<string | null>;
}
