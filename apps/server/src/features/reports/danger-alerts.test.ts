import { STARTER_SITES } from '@scuba-social/core/starter-sites';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, type TestUser } from '../../testing/index.ts';
import { logDive } from '../sites/testing/index.ts';
import { fileReport } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const unusedSites = STARTER_SITES.map(({ id }) => id);
const daysAgo = (days: number) => new Date(server.clock.now().getTime() - days * 86_400_000).toISOString().slice(0, 10);

async function watchedSite() {
  const [author, fan, siteId] = [await server.signUp(), await server.signUp(), unusedSites.pop()];
  await fan.put(`/api/sites/${siteId}/favourite`);
  const fileDanger = (text = 'A ghost net') => fileReport(author, { type: 'safety', severity: 'danger', siteId, text });
  return { author, fan, siteId, fileDanger };
}

async function alerts(diver: TestUser) {
  await server.runJobs();
  return (await diver.get('/api/notifications')).items;
}

test('reaches exactly those who favourited the site or dived it in the last 90 days, once each', async () => {
  const { author, fan, siteId, fileDanger } = await watchedSite();
  const favourite = (diver: TestUser) => diver.put(`/api/sites/${siteId}/favourite`);
  const dive = (diver: TestUser, days: number, more = {}) =>
    logDive(diver, { siteId, startAt: `${daysAgo(days)}T00:30:00`, ...more });
  const cases: [string, number, (diver: TestUser) => Promise<unknown>][] = [
    ['favourited, and dived twice', 1, (diver) => Promise.all([favourite(diver), dive(diver, 2), dive(diver, 3)])],
    ['dived in private', 1, (diver) => dive(diver, 5, { visibility: 'private' })],
    ['dived 90 days ago', 1, (diver) => dive(diver, 90)],
    ['dived 91 days ago, logged today', 0, (diver) => dive(diver, 91)],
    ['dived elsewhere', 0, (diver) => dive(diver, 2, { siteId: unusedSites[0] })],
    ['has only a draft', 0, (diver) => dive(diver, 2, { draft: true })],
    ['unfavourited', 0, (diver) => favourite(diver).then(() => diver.delete(`/api/sites/${siteId}/favourite`))],
    ['blocked the author', 0, (diver) => favourite(diver).then(() => diver.put(`/api/blocks/${author.id}`))],
  ];
  const divers = await Promise.all(cases.map(() => server.signUp()));
  await Promise.all([favourite(author), ...cases.map(([, , prepare], at) => prepare(divers[at]))]);
  const { id } = await fileDanger();
  await server.runJobs();
  // Reopening runs the job again, as a retry after a crash would.
  for (const resolved of [true, false]) await author.put(`/api/reports/${id}/resolved`, { resolved });

  for (const [at, [who, count]] of cases.entries()) expect(await alerts(divers[at]), who).toHaveLength(count);
  expect(await alerts(author)).toEqual([]);
  expect(await alerts(fan)).toMatchObject([
    { kind: 'danger_report', body: 'Unconfirmed: A ghost net', path: `/reports/${id}` },
  ]);
});

test('a warning alerts when it is raised to a danger, and the alert goes when it is lowered', async () => {
  const { author, fan, siteId } = await watchedSite();
  const report = await fileReport(author, { siteId, severity: 'warning' });
  expect(await alerts(fan)).toHaveLength(0);
  await author.put(`/api/reports/${report.id}`, { ...report, severity: 'danger' });
  expect(await alerts(fan)).toHaveLength(1);
  await author.put(`/api/reports/${report.id}`, report);
  expect(await alerts(fan)).toHaveLength(0);
});

test('a deleted danger leaves no alert, whether or not it had gone out', async () => {
  const { author, fan, fileDanger } = await watchedSite();
  const sent = await fileDanger('One');
  await server.runJobs();
  for (const { id } of [sent, await fileDanger('Two')]) await author.delete(`/api/reports/${id}`);
  expect(await alerts(fan)).toEqual([]);
});

test('allows three dangers in 24 hours, however they are sent, edited or deleted', async () => {
  const { author, siteId, fileDanger } = await watchedSite();
  const outcomes = await Promise.allSettled(['A', 'B', 'C', 'D', 'E'].map((text) => fileDanger(text)));
  const filed = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
  expect(filed).toHaveLength(3);

  await author.delete(`/api/reports/${filed[0].id}`);
  const warning = await fileReport(author, { siteId, severity: 'warning' });
  const raise = () => author.put(`/api/reports/${warning.id}`, { ...warning, severity: 'danger' });
  await expect(raise()).rejects.toMatchObject({ code: 'rate_limited' });
  server.clock.advance({ hours: 24 });
  expect(await raise()).toMatchObject({ severity: 'danger' });
});

test('a danger stands at the top of its site until it is resolved or 30 days old', async () => {
  const { author, fan, siteId, fileDanger } = await watchedSite();
  const standing = async () => (await fan.get(`/api/sites/${siteId}/reports`)).dangers.map(({ text }) => text);
  await fileDanger('Left open');
  const { id } = await fileDanger('Cleared');
  for (const text of ['Turtle', 'Ray', 'Eel']) await fileReport(author, { siteId, text });
  expect(await standing()).toEqual(['Cleared', 'Left open']);

  await author.put(`/api/reports/${id}/resolved`, { resolved: true });
  expect(await standing()).toEqual(['Left open']);
  server.clock.advance({ days: 30 });
  expect(await standing()).toEqual([]);
});
