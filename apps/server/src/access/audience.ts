import { type Expression, type SqlBool, sql } from 'kysely';

/** A `Viewer`, or a column of user ids where one query asks about many people. */
export interface Reader {
  userId: string | Expression<unknown>;
}

/** The columns of anything that has an audience, as `sql.ref('posts.authorId')` or `eb.ref(…)`. */
export interface Shared {
  ownerId: Expression<unknown>;
  visibility: Expression<unknown>;
}

/**
 * The one test of who may see something. Apply it before paging, and again to whatever a row embeds or counts.
 * Nothing that a user shares can be read signed out, not even what is public.
 */
export function visibleTo(viewer: Reader | null, { ownerId, visibility }: Shared): Expression<SqlBool> {
  if (!viewer) return sql<SqlBool>`false`;
  return sql<SqlBool>`(${ownerId} = ${viewer.userId} or ${visibility} in ('community', 'public'))`;
}
