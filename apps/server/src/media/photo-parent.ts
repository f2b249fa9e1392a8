import type { Expression, SqlBool } from 'kysely';
import type { Viewer } from '../access/index.ts';

/** The photo in question, as columns of the query that asks. */
export interface PhotoRef {
  ownerId: Expression<string>;
  id: Expression<string>;
}

/** Something that photos are attached to: a dive, a post, a profile. Match on both the owner and the id. */
export interface PhotoParent {
  /** Whether any row refers to the photo, hidden and binned ones included. A photo that nothing holds is swept. */
  holds(photo: PhotoRef): Expression<SqlBool>;
  /** Whether a row that the viewer may see refers to it. Never asked about the owner. */
  shows(photo: PhotoRef, viewer: Viewer | null, now: Date): Expression<SqlBool>;
}
