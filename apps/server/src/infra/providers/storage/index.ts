import { join } from 'node:path';
import { z } from 'zod';
import { parseEnvironment, type Settings } from '../../config/index.ts';
import { createDiskStorage } from './disk-storage.ts';
import { createS3Storage } from './s3-storage.ts';
import type { Storage } from './storage.ts';

export { createDiskStorage, type Storage };

const s3Schema = z
  .object({
    S3_BUCKET: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an address such as https://s3.example.org' }).optional(),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform((env) => ({
    bucket: env.S3_BUCKET,
    region: env.S3_REGION,
    endpoint: env.S3_ENDPOINT,
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
  }));

/** Any S3 setting chooses S3, so that a misspelt one stops the start and does not leave photos on one server's disk. */
export function chooseStorage({ env, dataDir }: Pick<Settings, 'env' | 'dataDir'>): Storage {
  return Object.entries(env).some(([name, value]) => name.startsWith('S3_') && value?.trim())
    ? createS3Storage(parseEnvironment(s3Schema, env))
    : createDiskStorage(join(dataDir, 'media'));
}
