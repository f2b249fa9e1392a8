import type { Environment } from '../infra/index.ts';

/** The settings of the store that `npm run test:s3` started. Without it, tests keep photos on disk. */
export const TEST_S3: Environment | undefined = process.env.TEST_S3 ? JSON.parse(process.env.TEST_S3) : undefined;
