import { BLANK_JOB_PROFILE } from '@scuba-social/core/jobs';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { addCard } from '../certifications/testing/index.ts';
import { uploadDives } from '../logbook/testing/index.ts';
import { openShop } from '../operators/testing/index.ts';
import { applyFor, postJob } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

async function vacancy() {
  const [shop, ana] = [await openShop(server), await server.signUp({ displayName: 'Ana' })];
  const job = await postJob(shop, { minCertLevel: 4 });
  const applicants = async () => (await shop.owner.get(`${shop.path}/jobs/${job.id}/applicants`)).items;
  const setStatus = ({ id }, status) => shop.owner.put(`${shop.path}/applicants/${id}/status`, { status });
  return { shop, ana, job, applicants, setStatus };
}
const previewOf = (user) => user.get('/api/me/job-profile/preview');
const messagesOf = async (user, { conversationId }) =>
  (await user.get(`/api/conversations/${conversationId}/messages`)).items;

test('sends exactly what was previewed, without a card’s code or a rejected card, and keeps it as it was', async () => {
  const { shop, ana, job, applicants } = await vacancy();
  const card = await addCard(ana, { level: 'Divemaster' });
  const rejected = await addCard(ana, { level: 'Instructor' });
  await server.db
    .updateTable('certifications')
    .set({ verifyStatus: 'rejected' })
    .where('id', '=', rejected.id)
    .execute();
  const stale = await previewOf(ana);
  const experience = [{ role: 'Guide', employer: 'Blue Hole Divers', fromYear: 2022, toYear: null }];
  await ana.put('/api/me/job-profile', {
    ...BLANK_JOB_PROFILE,
    languages: ['en', 'es'],
    availableFrom: '2027-05-01',
    experience,
  });
  await expect(ana.post(`/api/jobs/${job.id}/applications`, { text: 'Hello', digest: stale.digest })).rejects.toThrow(
    'has changed',
  );

  const { attachment } = await previewOf(ana);
  const application = await applyFor(ana, job);
  await ana.put('/api/me/job-profile', BLANK_JOB_PROFILE);

  expect(attachment.sections.flatMap(({ rows }) => rows.map((row) => row.value))).toEqual([
    'English, Spanish',
    '1 May 2027',
    'PADI Divemaster, no. 1904EX5512',
    'Guide, Blue Hole Divers',
  ]);
  expect(await messagesOf(shop.owner, application)).toMatchObject([{ text: 'I am free all summer.', attachment }]);
  expect(await applicants()).toMatchObject([{ person: { id: ana.id }, status: 'applied', tier: 4, attachment }]);
  expect(JSON.stringify(await applicants())).not.toContain(card.qrToken);
});

test('adds the log’s totals only when asked to, without drafts or the bin', async () => {
  const ana = await server.signUp({ divesBeforeLog: 300 });
  await uploadDives(ana, [{ durationS: 45 * 60 }, { durationS: 50 * 60 }, { draft: true }, { binned: true }]);
  expect((await previewOf(ana)).attachment.sections).toEqual([]);

  await ana.put('/api/me/job-profile', { ...BLANK_JOB_PROFILE, showDiveTotals: true });

  expect((await previewOf(ana)).attachment.sections).toMatchObject([
    { heading: 'Dive log', rows: [{ value: '2' }, { value: '300' }, { value: '1 h 35 min' }] },
  ]);
});

test('happens once for each job, however many times it is sent', async () => {
  const { shop, ana, job, applicants } = await vacancy();

  const tries = await Promise.allSettled(Array.from({ length: 5 }, () => applyFor(ana, job)));

  expect(tries.flatMap((attempt) => attempt.reason?.code ?? [])).toEqual(Array(4).fill('conflict'));
  const [applicant] = await applicants();
  expect(await messagesOf(shop.owner, applicant)).toHaveLength(1);
});

test('is seen by the owner alone, its thread included', async () => {
  const { shop, ana, job } = await vacancy();
  const [staff, rival] = [await shop.hire(), await openShop(server)];
  const application = await applyFor(ana, job);

  await expect(staff.get(`${shop.path}/jobs/${job.id}/applicants`)).rejects.toMatchObject({ code: 'not_allowed' });
  await expect(messagesOf(staff, application)).rejects.toMatchObject({ code: 'not_found' });
  expect((await staff.get('/api/notifications')).items).toEqual([]);
  expect((await shop.owner.get('/api/notifications')).items[0]).toMatchObject({ title: 'Ana to Lantern Divers' });
  expect((await rival.owner.get(`${rival.path}/jobs/${job.id}/applicants`)).items).toEqual([]);
  await expect(
    rival.owner.put(`${rival.path}/applicants/${application.id}/status`, { status: 'hired' }),
  ).rejects.toMatchObject({ code: 'not_found' });
  await expect(staff.post(`/api/me/job-applications/${application.id}/withdrawal`)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('is refused to the owner, and across a block', async () => {
  const { shop, ana, job } = await vacancy();
  await shop.owner.put(`/api/blocks/${ana.id}`);

  for (const user of [shop.owner, ana])
    await expect(applyFor(user, job)).rejects.toMatchObject({ code: 'not_allowed' });
});

test('shows the applicant each status, and lets the one hired be invited as staff', async () => {
  const { shop, ana, job, applicants, setStatus } = await vacancy();
  const application = await applyFor(ana, job);
  const invite = () => shop.owner.post(`${shop.path}/applicants/${application.id}/invitation`);
  await setStatus(application, 'interview');
  await expect(invite()).rejects.toThrow('hired first');

  await setStatus(application, 'hired');
  expect((await ana.get('/api/me/job-applications')).items).toMatchObject([{ status: 'hired', job: { id: job.id } }]);
  expect((await ana.get('/api/notifications')).items).toMatchObject([{ body: 'Summer dive guide: Hired' }]);
  await invite();
  expect(await applicants()).toMatchObject([{ team: 'invited' }]);

  await ana.post('/api/invitations/accept', { id: (await ana.get('/api/me/memberships')).invitations[0].id });
  expect(await applicants()).toMatchObject([{ team: 'member' }]);
});

test('stays withdrawn', async () => {
  const { ana, job, applicants, setStatus } = await vacancy();
  const application = await applyFor(ana, job);

  await ana.post(`/api/me/job-applications/${application.id}/withdrawal`);

  await expect(setStatus(application, 'hired')).rejects.toThrow('withdrawn');
  await expect(applyFor(ana, job)).rejects.toThrow('already applied');
  expect(await applicants()).toMatchObject([{ status: 'withdrawn' }]);
});
