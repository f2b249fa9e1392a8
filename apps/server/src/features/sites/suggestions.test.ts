import { newId } from '@scuba-social/core/common';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { siteInput } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);
const [ana, ben, moderator] = [
  await server.signUp(),
  await server.signUp(),
  await server.signUp({ isModerator: true }),
];

const addSite = (values) => ana.put(`/api/sites/${newId()}`, siteInput(values));
const suggestionFor = async (id) =>
  (await moderator.get('/api/site-suggestions')).items.find((item) => item.site.id === id);
const search = async (q) => (await ben.get(`/api/sites?q=${q}`)).total;

test("a new site is its diver's alone until a moderator approves it", async () => {
  const { id } = await addSite({ name: 'Quillfish Quay' });
  const { revisions } = await ben.get('/api/directory');

  expect((await ana.get('/api/me/sites')).own).toMatchObject([{ id, status: 'pending' }]);
  expect(await search('quillfish')).toBe(0);
  await expect(ben.get(`/api/sites/${id}`)).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.put(`/api/sites/${id}/favourite`)).rejects.toMatchObject({ code: 'not_found' });
  await expect(ben.put(`/api/sites/${id}`, siteInput())).rejects.toMatchObject({ code: 'not_allowed' });
  const suggestion = await suggestionFor(id);
  await expect(ana.post(`/api/site-suggestions/${suggestion.id}/approve`)).rejects.toMatchObject({
    code: 'not_allowed',
  });

  await moderator.post(`/api/site-suggestions/${suggestion.id}/approve`);

  expect(await search('quillfish')).toBe(1);
  expect((await ben.get('/api/directory')).revisions.sites).not.toBe(revisions.sites);
  await expect(ana.put(`/api/sites/${id}`, siteInput())).rejects.toMatchObject({ code: 'not_allowed' });
  await expect(ana.delete(`/api/sites/${id}`)).rejects.toMatchObject({ code: 'not_allowed' });
});

test('a site that is kept private reaches no moderator, and its diver can delete it', async () => {
  const { id } = await addSite({ suggest: false });
  expect(await suggestionFor(id)).toBeUndefined();
  await expect(moderator.get(`/api/sites/${id}`)).rejects.toMatchObject({ code: 'not_found' });

  await ana.delete(`/api/sites/${id}`);
  await expect(ana.get(`/api/sites/${id}`)).rejects.toMatchObject({ code: 'not_found' });
});

test('a moderator cannot approve a version that they have not seen', async () => {
  const { id } = await addSite({ name: 'Polite name' });
  const seen = await suggestionFor(id);
  await ana.put(`/api/sites/${id}`, siteInput({ name: 'Rude name' }));

  await expect(moderator.post(`/api/site-suggestions/${seen.id}/approve`)).rejects.toMatchObject({ code: 'conflict' });
  expect((await suggestionFor(id)).site.name).toBe('Rude name');
});

test('a rejected site stays with its diver, who sees why', async () => {
  const { id } = await addSite({});
  await moderator.post(`/api/site-suggestions/${(await suggestionFor(id)).id}/reject`, { reason: 'This is a marina.' });

  expect(await ana.get(`/api/sites/${id}`)).toMatchObject({
    status: 'rejected',
    mySuggestion: { reason: 'This is a marina.' },
  });
  expect((await ana.get('/api/notifications')).items[0]).toMatchObject({
    title: 'Lantern Ledge was declined',
    path: `/sites/${id}`,
  });
});

test('an approved correction changes only what it names, once', async () => {
  const id = starterSiteId('lundy');
  const before = await ben.get(`/api/sites/${id}`);
  const correction = await ana.post(`/api/sites/${id}/corrections`, {
    changes: { maxDepthM: 35, lat: 51.2 },
    note: '',
  });
  expect(await ben.get(`/api/sites/${id}`)).toEqual(before);

  const approve = () => moderator.request('POST', `/api/site-suggestions/${correction.id}/approve`);
  const answers = await Promise.all([approve(), approve()]);

  expect(answers.map((answer) => answer.status).sort()).toEqual([204, 409]);
  expect(await ben.get(`/api/sites/${id}`)).toEqual({ ...before, maxDepthM: 35, lat: 51.2, approxPosition: false });
});

test('depths out of order and an empty correction are refused', async () => {
  const correct = (changes) => ana.post(`/api/sites/${starterSiteId('zenobia')}/corrections`, { changes, note: ' ' });

  await expect(addSite({ minDepthM: 20, maxDepthM: 10 })).rejects.toMatchObject({
    fields: { maxDepthM: expect.any(String) },
  });
  await expect(correct({ maxDepthM: 5 })).rejects.toMatchObject({ fields: { maxDepthM: expect.any(String) } });
  await expect(correct({})).rejects.toMatchObject({ fields: { note: expect.any(String) } });
});
