import * as z from 'zod';
import { unreadable } from './log.ts';
import { parseMeasure } from './measures.ts';

/** A number, which may be in quotes, or null for one that is missing or blank. */
export const jsonNumber = z.preprocess(
  (value) => (typeof value === 'string' ? parseMeasure(value, '') : (value ?? null)),
  z.number().min(-1e12).max(1e12).nullable(),
);

export function requireShape<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw unreadable(field ? `The field ${field} is missing or could not be read.` : 'It is not a dive.');
}
