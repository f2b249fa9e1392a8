import { nanoid } from 'nanoid';
import { v7 } from 'uuid';
import * as z from 'zod';

/** Ids of records. Those made by one process sort in the order they were made, so they serve as page cursors. */
export const newId = (): string => v7();
export const idSchema = z.uuid().lowercase();

/** Ids that appear in photo URLs and QR codes: 21 random characters. */
export const newToken = (): string => nanoid();
export const tokenSchema = z.string().regex(/^[\w-]{21}$/);
