import * as z from 'zod';
import { textSchema } from '../common/index.ts';

export const DATA_EXPORT = {
  path: '/api/me/export',
  name: 'scuba-social-data.zip',
  mimeType: 'application/zip',
} as const;

/** `secret` is the password, or for an account that signs in by phone, a fresh code. */
export const accountDeletionSchema = z.object({ secret: textSchema().min(1, 'Enter this to confirm that it is you.') });
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
