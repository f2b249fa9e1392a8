import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { TEST_S3 } from '../../../testing/storage.ts';
import { chooseStorage } from './index.ts';

const dataDir = await mkdtemp(join(tmpdir(), 'scuba-storage-'));
afterAll(() => rm(dataDir, { recursive: true }));
const newKey = () => `${randomUUID()}/${randomUUID()}.full.jpg`;

describe.each(Object.entries({ disk: {}, ...(TEST_S3 && { s3: TEST_S3 }) }))('%s', (_name, env) => {
  const storage = chooseStorage({ env, dataDir });

  test.each([0, 1, 9_000_000])('gives back a file of %i bytes to another server', async (size) => {
    const [key, bytes] = [newKey(), randomBytes(size)];
    await storage.put(key, bytes);
    expect((await chooseStorage({ env, dataDir }).find(key))?.equals(bytes)).toBe(true);
  });

  test('keeps one whole file of several that are put at once', async () => {
    const [key, versions] = [newKey(), [1, 2, 3, 4].map((fill) => Buffer.alloc(200_000, fill))];
    await Promise.all(versions.map((bytes) => storage.put(key, bytes)));
    const kept = await storage.find(key);
    expect(versions.filter((bytes) => bytes.equals(kept))).toHaveLength(1);
  });

  test('finds nothing once a file is deleted, and deletes it again without complaint', async () => {
    const key = newKey();
    await storage.put(key, randomBytes(8));
    await storage.delete(key);
    await storage.delete(key);
    expect(await storage.find(key)).toBeUndefined();
  });
});

test.runIf(TEST_S3)('does not take a refusal by the store for a missing file', async () => {
  const storage = chooseStorage({ env: { ...TEST_S3, S3_SECRET_ACCESS_KEY: 'mistyped' }, dataDir });
  await expect(storage.find(newKey())).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});

test('names the settings that a bucket lacks', () => {
  expect(() => chooseStorage({ env: { S3_BUCKET: 'photos' }, dataDir })).toThrow(
    'S3_ACCESS_KEY_ID: must be set\nS3_SECRET_ACCESS_KEY: must be set',
  );
});
