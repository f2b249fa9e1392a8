import { idSchema } from '@scuba-social/core/common';
import { type SelectQueryBuilder, type StringReference, sql } from 'kysely';
import { z } from 'zod';

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Makes a page of rows that were fetched with `limit + 1`: the extra row shows that more follow. */
export function toPage<Row extends { id: string }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** Newest first, by an id from `newId`. Rows that arrive between two pages shift nothing. */
export async function fetchPage<Tables, From extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, From, Row>,
  idColumn: StringReference<Tables, From>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const remaining = cursor === undefined ? query : query.where(sql.ref(idColumn), '<', cursor);
  const rows = await remaining
    .orderBy(idColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit);
}
