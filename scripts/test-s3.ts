import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { ROOT } from './support/install.js';

// Runs the tests that touch storage against SeaweedFS: `weed` on PATH, or the program that WEED names.

const TESTS = ['storage/contract.test.ts', 'several-servers.test.ts', 'backups.test.ts'];
const LOOPBACK = '127.0.0.1';
const START_TRIES = 240;
const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
const bucket = 'photos';

async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function createBucket(endpoint: string): Promise<void> {
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 1 });
  for (let tries = 1; ; tries++) {
    try {
      await s3.headBucket({ Bucket: bucket }).catch(() => s3.createBucket({ Bucket: bucket }));
      await s3.putObject({ Bucket: bucket, Key: 'ready', Body: 'x'.repeat(10_000) });
      return;
    } catch (cause) {
      if (tries === START_TRIES) throw new Error('SeaweedFS did not start.', { cause });
      await setTimeout(500);
    }
  }
}

const folder = await mkdtemp(join(tmpdir(), 'scuba-s3-'));
const keys = { accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey };
await writeFile(
  join(folder, 's3.json'),
  JSON.stringify({ identities: [{ name: 'test', credentials: [keys], actions: ['Admin', 'Read', 'Write', 'List'] }] }),
);
const portNames = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
const ports = await freePorts(portNames.length);
const options = {
  dir: folder,
  ip: LOOPBACK,
  'ip.bind': LOOPBACK,
  'master.telemetry': false,
  'master.volumeSizeLimitMB': 64,
  'volume.max': 32,
  'volume.minFreeSpace': 0,
  s3: true,
  's3.config': join(folder, 's3.json'),
  's3.port.iceberg': 0,
  's3.localSocket': join(folder, 's3.sock'),
  'filer.localSocket': join(folder, 'filer.sock'),
  ...Object.fromEntries(portNames.map((name, index) => [name, ports[index]])),
};
const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
const weed = spawn(process.env.WEED ?? 'weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });

try {
  await once(weed, 'spawn').catch((cause) => {
    throw new Error('Install SeaweedFS, such as from conda-forge, and put `weed` on PATH or in WEED.', { cause });
  });
  const endpoint = `http://${LOOPBACK}:${ports[0]}`;
  await createBucket(endpoint);
  const TEST_S3 = JSON.stringify({
    S3_BUCKET: bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  });
  const vitest = spawn('npx', ['vitest', 'run', ...TESTS], {
    cwd: ROOT,
    env: { ...process.env, TEST_S3 },
    stdio: 'inherit',
  });
  process.exitCode = (await once(vitest, 'exit'))[0] ?? 1;
} finally {
  if (weed.kill('SIGKILL')) await once(weed, 'exit');
  await rm(folder, { recursive: true, force: true });
}
