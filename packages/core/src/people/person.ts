import * as z from 'zod';
import { idSchema } from '../common/index.ts';

/** Someone as they are named wherever they appear: an author, a friend, a sender. */
export const personSchema = z.object({ id: idSchema, displayName: z.string(), avatarPhotoId: z.string().nullable() });
export type Person = z.infer<typeof personSchema>;
