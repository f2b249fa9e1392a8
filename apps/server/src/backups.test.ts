import { mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { catchUpAfterRestore, restoreBackup, takeBackup } from './backups.ts';
import { startNewEpochs } from './features/logbook/index.ts';
import { publishTrip } from './features/offerings/testing/index.ts';
import { openShop } from './features/operators/testing/index.ts';
import { fileReport } from './features/reports/testing/index.ts';
import { startFakeStripe } from './infra/providers/payments/testing/fake-stripe.ts';
import { fileKey } from './media/index.ts';
import { createClient, createTestDatabase, startTestServer, uploadDives } from './testing/index.ts';
import { TEST_S3 } from './testing/storage.ts';
import { holdSeats, paidBooking, payShare, startPayment } from './workflows/booking/testing/index.ts';

const REPLACE = { replace: true };

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'scuba-backup-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

async function serve(env = {}) {
  const server = await startTestServer({ env: { ...TEST_S3, ...env } });
  onTestFinished(server.close);
  return server;
}

async function rowsOf({ db }, { tables }) {
  const rows = {};
  for (const { name } of tables.filter(({ name }) => name !== 'sync_counters')) {
    rows[name] = (await sql`select one::text from ${sql.id(name)} one order by 1`.execute(db)).rows;
  }
  const jobs = await sql`select name, data, start_after from pgboss.job order by data::text`.execute(db);
  return { ...rows, jobs: jobs.rows };
}

const sync = (diver, epoch = null) => diver.post('/api/sync', { epoch, cursor: 0, units: 'metric', mutations: [] });

test('moves every row, waiting job and photo to an empty installation, which carries on', async () => {
  const [server, folder] = [await serve(), await newFolder()];
  const { diver, booking } = await paidBooking(server, { kind: 'deposit' });
  const samples = [0, 18, 0].map((depthM, index) => ({ tSec: index * 60, depthM, tempC: 21 }));
  await uploadDives(diver, [{ notes: 'Tab\t, line\n, \\. and \\N 🐙', samples }]);
  await fileReport(diver);
  const photoPath = `/media/${diver.id}/${await diver.uploadPhoto()}.jpg`;
  const photo = await diver.get(photoPath);

  const manifest = await takeBackup(server.env, folder);
  const files = await server.db.selectFrom('media').selectAll().executeTakeFirstOrThrow();
  await server.services.providers.storage.delete(fileKey(files, 'full'));
  const empty = await createTestDatabase({ template: 'template0' });
  onTestFinished(empty.drop);
  const env = { ...TEST_S3, DATABASE_URL: empty.url, DATA_DIR: await newFolder() };
  await restoreBackup(env, folder, { replace: false });

  const moved = await serve(env);
  // As the restore has done for the copy.
  await startNewEpochs(server.db);
  expect(await rowsOf(moved, manifest)).toEqual(await rowsOf(server, manifest));
  const there = createClient(moved.url, diver.headers);
  expect(await there.get(photoPath)).toEqual(photo);
  expect(await payShare(moved, there, booking, 'balance')).toMatchObject({ status: 'paid' });
  await expect(moved.db.deleteFrom('ledgerEntries').execute()).rejects.toThrow();
});

test('takes one instant of a server that is being written to, and puts it back under that server', async () => {
  const [server, folder] = [await serve(), await newFolder()];
  const ana = await server.signUp();
  await uploadDives(ana, [{ notes: 'Before' }]);
  const { epoch } = await sync(ana);
  let isWriting = true;
  const writing = (async () => {
    while (isWriting) await fileReport(await server.signUp());
  })();
  const manifest = await takeBackup(server.env, folder).finally(() => {
    isWriting = false;
  });
  await writing;
  await uploadDives(ana, [{ notes: 'After' }]);
  const { closed } = await ana.openSocket();

  await expect(restoreBackup(server.env, folder, { replace: false })).rejects.toThrow('Add --replace');
  await restoreBackup(server.env, folder, REPLACE);
  await catchUpAfterRestore(server.env, new Date(manifest.takenAt));

  expect(await closed).toBe(1012);
  expect((await sync(ana, epoch)).epoch).not.toBe(epoch);
  expect(await server.db.selectFrom('dives').select('notes').execute()).toEqual([{ notes: 'Before' }]);
});

test('lists the payments that the provider took after the backup', async () => {
  const stripe = await startFakeStripe();
  onTestFinished(stripe.close);
  const [server, folder] = [await serve(stripe.env), await newFolder()];
  const shop = await openShop(server);
  stripe.finishOnboarding(stripe.all('account')[0].id);
  await shop.owner.post(`${shop.path}/payout-account`);
  const { slot } = await publishTrip(server, { shop });
  async function pay() {
    const diver = await server.signUp();
    const payment = await startPayment(diver, await holdSeats(diver, slot), 'deposit');
    stripe.enterCard(payment.checkoutUrl.split('/').at(-1), 'accepted');
    return payment;
  }
  await pay();
  const { takenAt } = await takeBackup(server.env, folder);
  const lost = await pay();

  await restoreBackup(server.env, folder, REPLACE);

  expect(await catchUpAfterRestore(server.env, new Date(takenAt))).toMatchObject([
    { paymentId: lost.id, amountMinor: 5000, currency: 'USD', description: expect.stringContaining('Two-tank') },
  ]);
});

test('refuses a backup that is damaged, and leaves the database as it was', async () => {
  const [server, folder] = [await serve(), await newFolder()];
  const ana = await server.signUp();
  await ana.uploadPhoto();
  const manifest = await takeBackup(server.env, folder);
  await server.signUp();
  const rows = await rowsOf(server, manifest);
  const restoring = () => expect(restoreBackup(server.env, folder, REPLACE)).rejects;
  const manifestPath = join(folder, 'manifest.json');

  await expect(takeBackup(server.env, folder)).rejects.toThrow('is not empty');
  await truncate(join(folder, 'table-users.tsv.gz'), 40);
  await restoring().toThrow(/Cannot load .*table-users/);
  const [photoFile] = await readdir(join(folder, 'media', ana.id));
  await rm(join(folder, 'media', ana.id, photoFile));
  await restoring().toThrow("holds 0 of the backup's 1 photos");
  await rm(join(folder, 'photos.tsv.gz'));
  await restoring().toThrow('photos.tsv.gz');
  await writeFile(manifestPath, (await readFile(manifestPath, 'utf8')).replace('0002-media', '9999-later'));
  await restoring().toThrow('newer version');
  await rm(manifestPath);
  await restoring().toThrow('is not a finished backup');

  expect(await rowsOf(server, manifest)).toEqual(rows);
});
