import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFileDurably } from '../durable-file.ts';
import { StartupError } from '../startup-error.ts';

export const MIN_SECRET_LENGTH = 32;

/** The installation's own secret, made on first use. It stays out of the database, so a dump alone unlocks nothing. */
export async function loadSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret');
  if (!existsSync(path)) await writeFileDurably(path, randomBytes(32).toString('base64url'), { replace: false });
  const secret = (await readFile(path, 'utf8')).trim();
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new StartupError(`${path} is damaged. Restore it, or delete it to make a new one, which signs everyone out.`);
  }
  return secret;
}
