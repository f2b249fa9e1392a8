import type { S3 } from '@aws-sdk/client-s3';
import type { Storage } from './storage.ts';

export interface S3Settings {
  bucket: string;
  region: string;
  /** Of a store other than Amazon's. */
  endpoint: string | undefined;
  accessKeyId: string;
  secretAccessKey: string;
}

const TIMEOUTS = { connectionTimeout: 5000, socketTimeout: 20_000 };

/** The SDK is large, so a server that keeps photos on its disk never loads it. */
async function connect({ region, endpoint, accessKeyId, secretAccessKey }: S3Settings): Promise<S3> {
  const { S3 } = await import('./s3-sdk.ts');
  return new S3({
    region,
    credentials: { accessKeyId, secretAccessKey },
    ...(endpoint && { endpoint, forcePathStyle: true }),
    // Not every store that speaks S3 knows Amazon's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: TIMEOUTS,
  });
}

export function createS3Storage(settings: S3Settings): Storage {
  const Bucket = settings.bucket;
  let client: Promise<S3> | undefined;
  function s3(): Promise<S3> {
    client ??= connect(settings);
    return client;
  }
  return {
    async put(Key, Body) {
      await (await s3()).putObject({ Bucket, Key, Body });
    },
    async find(Key) {
      const object = await (await s3()).getObject({ Bucket, Key }).catch((error: Error) => {
        if (error.name === 'NoSuchKey') return undefined;
        throw error;
      });
      return object?.Body && Buffer.from(await object.Body.transformToByteArray());
    },
    async delete(Key) {
      await (await s3()).deleteObject({ Bucket, Key });
    },
  };
}
