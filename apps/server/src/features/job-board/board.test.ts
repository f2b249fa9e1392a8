import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { openShop, operatorInput } from '../operators/testing/index.ts';
import { applyFor, jobInput, postJob } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const titlesFor = async (filters) =>
  (await server.signedOut.get(`/api/jobs?${new URLSearchParams(filters)}`)).items.map((job) => job.title);
const newsFor = async (user) => (await user.get('/api/notifications')).items.map((entry) => entry.title);

describe('the board', async () => {
  const [bali, madeira] = [
    await openShop(server, { name: 'Manta Point' }),
    await openShop(server, { name: 'Lobo do Mar' }),
  ];
  await postJob(bali, {
    title: 'Cruise director',
    type: 'contract',
    category: 'boat',
    location: 'Sanur, Bali',
    country: 'ID',
  });
  await postJob(bali, {
    title: 'Instructor',
    type: 'full_time',
    location: 'Amed, Bali',
    country: 'ID',
    languages: ['de'],
  });
  await postJob(madeira, { title: 'Guide', location: 'Caniço', country: 'PT', description: 'Warmer than Bali? No.' });

  test.each([
    [{ location: 'bali' }, ['Instructor', 'Cruise director']],
    [{ location: 'Indonesia', type: 'contract' }, ['Cruise director']],
    [{ location: 'canico, port' }, ['Guide']],
    [{ q: 'bali' }, ['Guide', 'Instructor', 'Cruise director']],
    [{ q: 'german instr' }, ['Instructor']],
    [{ q: 'lobo' }, ['Guide']],
    [{ category: 'boat' }, ['Cruise director']],
    [{ operatorId: madeira.id }, ['Guide']],
    [{ q: "cruise' | !('x:* \\" }, []],
  ])('finds %j signed out', async (filters, titles) => {
    expect(await titlesFor(filters)).toEqual(titles);
  });

  test('offers the companies that are hiring, and finds a job by its shop’s new name', async () => {
    await openShop(server, { name: 'Lobo Idle' });
    expect(await server.signedOut.get('/api/employers?q=lob')).toMatchObject([{ id: madeira.id }]);

    await madeira.owner.put(madeira.path, operatorInput({ name: 'Garajau Divers' }));

    expect([await titlesFor({ q: 'garajau' }), await titlesFor({ q: 'lobo' })]).toEqual([['Guide'], []]);
  });
});

test('takes a post whose description is one enormous word', async () => {
  const shop = await openShop(server);
  await postJob(shop, { title: 'Long', description: '潜'.repeat(5000) });

  expect(await titlesFor({ q: '潜'.repeat(200) })).toEqual(['Long']);
});

test('refuses dates and pay that are out of order, and anyone but the owner', async () => {
  const [shop, rival] = [await openShop(server), await openShop(server)];
  const job = await postJob(shop);
  const muddled = { ...jobInput(), startsOn: '2090-06-01', endsOn: '2090-05-01', payMinMinor: 200, payMaxMinor: 100 };

  await expect(shop.owner.post(`${shop.path}/jobs`, muddled)).rejects.toMatchObject({
    fields: { endsOn: 'The end is before the start.', payMaxMinor: 'This is below the lowest pay.' },
  });
  await expect((await shop.hire()).post(`${shop.path}/jobs`, jobInput())).rejects.toMatchObject({
    code: 'not_allowed',
  });
  await expect(rival.owner.put(`${rival.path}/jobs/${job.id}`, jobInput())).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(rival.owner.put(`${rival.path}/jobs/${job.id}/open`, { open: false })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a job leaves the board when it is closed or has ended, and can still be read', async () => {
  const [shop, ana] = [await openShop(server), await server.signUp()];
  const listed = () => titlesFor({ operatorId: shop.id });
  const job = await postJob(shop, { title: 'Short', endsOn: server.clock.now().toISOString().slice(0, 10) });
  const setOpen = (open) => shop.owner.put(`${shop.path}/jobs/${job.id}/open`, { open });

  await setOpen(false);
  expect(await listed()).toEqual([]);
  await expect(applyFor(ana, job)).rejects.toThrow('This job is closed.');
  await setOpen(true);
  expect(await listed()).toEqual(['Short']);

  server.clock.advance({ days: 2 });
  expect(await listed()).toEqual([]);
  expect(await server.signedOut.get(`/api/jobs/${job.id}`)).toMatchObject({ open: false });
  await expect(setOpen(true)).rejects.toThrow('The end date has passed');
});

test('a saved search tells its owner of each new match once, and of nothing else', async () => {
  await server.runJobs();
  const [shop, ana, ben] = [await openShop(server), await server.signUp(), await server.signUp()];
  for (const filters of [{ location: 'Dahab' }, { location: 'dahab ' }, { q: 'trimix', type: 'seasonal' }]) {
    await ana.post('/api/me/job-searches', filters);
  }
  await ben.post('/api/me/job-searches', {});
  const [everything] = await ben.get('/api/me/job-searches');
  await ben.delete(`/api/me/job-searches/${everything.id}`);

  const job = await postJob(shop, { title: 'Trimix guide', location: 'Dahab', country: 'EG' });
  await postJob(shop, { title: 'Trimix blender', type: 'part_time' });
  await server.runJobs();
  await shop.owner.put(`${shop.path}/jobs/${job.id}`, jobInput({ title: 'Senior trimix guide' }));
  await server.runJobs();

  expect(await ana.get('/api/me/job-searches')).toMatchObject([
    { label: '“trimix” · Seasonal' },
    { label: 'in dahab' },
  ]);
  expect([await newsFor(ana), await newsFor(ben)]).toEqual([['New job: Trimix guide'], []]);
});

test('a flagged job that a moderator hides is left to its employer', async () => {
  const [shop, ana, mod] = [await openShop(server), await server.signUp(), await server.signUp({ isModerator: true })];
  await ana.post('/api/me/job-searches', { operatorId: shop.id });
  const job = await postJob(shop, { title: 'Pay to work' });
  await server.runJobs();

  await ana.post('/api/flags', { type: 'job', id: job.id, reason: 'spam' });
  const [flagged] = (await mod.get('/api/moderation/cases')).items;
  await mod.post(`/api/moderation/cases/${flagged.id}/hide`, { reason: 'A scam.' });

  expect([await titlesFor({ operatorId: shop.id }), await newsFor(ana)]).toEqual([[], []]);
  await expect(ana.get(`/api/jobs/${job.id}`)).rejects.toMatchObject({ code: 'not_found' });
  expect(await shop.owner.get(`${shop.path}/jobs/${job.id}`)).toMatchObject({ hidden: true });
});
