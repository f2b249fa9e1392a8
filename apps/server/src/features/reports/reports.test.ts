import { newId } from '@scuba-social/core/common';
import type { ReportInput } from '@scuba-social/core/reports';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { afterAll, describe, expect, test } from 'vitest';
import { transact } from '../../infra/index.ts';
import { startTestServer, type TestUser } from '../../testing/index.ts';
import { siteInput } from '../sites/testing/index.ts';
import { setReportHidden } from './service.ts';
import { fileReport } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

const divers = (count: number) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const verify = (diver: TestUser, id: string, query = '') => diver.put(`/api/reports/${id}/verification${query}`);
const inbox = async (diver: TestUser) => (await diver.get('/api/notifications')).items;

describe('filing', () => {
  test.each<[Partial<ReportInput>, string]>([
    [{ lat: null }, 'siteId'],
    [{ text: '  ' }, 'text'],
    [{ waterTempC: 20 }, 'type'],
    [{ type: 'conditions', waterTempC: 75 }, 'waterTempC'],
    [{ type: 'conditions', severity: 'danger', current: 'strong', text: '' }, 'text'],
  ])('refuses %j', async (input, field) => {
    await expect(fileReport(await server.signUp(), input)).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });

  test("refuses a private site and someone else's photo", async () => {
    const [ana, ben] = await divers(2);
    const siteId = newId();
    await ana.put(`/api/sites/${siteId}`, siteInput());
    await expect(fileReport(ana, { siteId })).rejects.toMatchObject({ code: 'not_found' });
    await expect(fileReport(ana, { photoIds: [await ben.uploadPhoto()] })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('a report sent twice is filed once', async () => {
    const ana = await server.signUp();
    const [first, second] = await Promise.all([fileReport(ana), fileReport(ana)]);
    expect(second.id).toBe(first.id);
  });

  test("a conditions report sets its site's conditions for as long as it stands", async () => {
    const [ana, siteId] = [await server.signUp(), starterSiteId('garajau')];
    const conditions = async () => (await ana.get(`/api/sites/${siteId}`)).conditions;
    const report = await fileReport(ana, { type: 'conditions', siteId, text: '', waterTempC: 0, current: 'light' });
    expect(await conditions()).toMatchObject({ waterTempC: 0, visibilityM: null, current: 'light' });
    await ana.put(`/api/reports/${report.id}`, { ...report, waterTempC: 19 });
    expect(await conditions()).toMatchObject({ waterTempC: 19 });
    await ana.delete(`/api/reports/${report.id}`);
    expect(await conditions()).toMatchObject({ waterTempC: null, updatedAt: null });
  });

  test('only the author edits, resolves or deletes', async () => {
    const [ana, ben] = await divers(2);
    const report = await fileReport(ana);
    const path = `/api/reports/${report.id}`;
    await expect(ben.put(path, report)).rejects.toMatchObject({ code: 'not_allowed' });
    await expect(ben.put(`${path}/resolved`, { resolved: true })).rejects.toMatchObject({ code: 'not_allowed' });
    await expect(ben.delete(path)).rejects.toMatchObject({ code: 'not_allowed' });
  });
});

describe('verifying', () => {
  test('counts each diver once under concurrent taps, and tells the author once', async () => {
    const [author, ...others] = await divers(7);
    const { id } = await fileReport(author);
    const answers = await Promise.all([...others, ...others, ...others].map((diver) => verify(diver, id)));

    expect(answers.every(({ verifyCount, verified }) => verified === verifyCount >= 3)).toBe(true);
    const report = await author.get(`/api/reports/${id}`);
    expect(report).toMatchObject({ verifyCount: 6, verified: true });
    expect(report.verifierIds.sort()).toEqual(others.map((diver) => diver.id).sort());
    expect(await inbox(author)).toMatchObject([{ kind: 'report_verified' }]);
  });

  test('three taps at once cannot each miss that they made the third', async () => {
    const [author, ...others] = await divers(4);
    for (let round = 0; round < 5; round++) {
      const { id } = await fileReport(author, { text: `Round ${round}` });
      await Promise.all(others.map((diver) => verify(diver, id)));
    }
    expect(await inbox(author)).toHaveLength(5);
  });

  test('is refused to the author and on a resolved report, and can be taken back', async () => {
    const [ana, ben] = await divers(2);
    const { id } = await fileReport(ana);
    await expect(verify(ana, id)).rejects.toMatchObject({ code: 'not_allowed' });
    await verify(ben, id);
    expect(await ben.delete(`/api/reports/${id}/verification`)).toMatchObject({ verifyCount: 0 });
    await ana.put(`/api/reports/${id}/resolved`, { resolved: true });
    await expect(verify(ben, id)).rejects.toMatchObject({ code: 'not_allowed' });
  });

  test('an edit of the substance clears verifications, and one of the photos does not', async () => {
    const [ana, ben] = await divers(2);
    const report = await fileReport(ana, { siteId: starterSiteId('liberty') });
    const path = `/api/reports/${report.id}`;
    await verify(ben, report.id);
    expect(await ana.put(path, { ...report, photoIds: [await ana.uploadPhoto()] })).toMatchObject({ verifyCount: 1 });
    expect(await ana.put(path, { ...report, text: 'A whale shark' })).toMatchObject({ verifyCount: 0 });
    await expect(verify(ben, report.id, `?revision=${report.revision}`)).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('reading', () => {
  test('filters by type and distance, on both sides of 180°', async () => {
    const ana = await server.signUp();
    await fileReport(ana, { lat: -16.8, lng: 179.9, text: 'West' });
    await fileReport(ana, { lat: -16.8, lng: -179.9, text: 'East', type: 'safety' });
    await fileReport(ana, { lat: -17.24, lng: 180, text: '49 km south' });
    await fileReport(ana, { lat: -17.15, lng: 179.63, text: '55 km, in the corner of the box' });
    const found = async (query: string) =>
      (await ana.get(`/api/reports?lat=-16.8&lng=180&${query}`)).items.map(({ text }) => text);

    expect(await found('radiusKm=50')).toEqual(['49 km south', 'East', 'West']);
    expect(await found('radiusKm=50&type=safety')).toEqual(['East']);
    await expect(found('type=safety')).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a block or a moderator takes away the report, its comments and its photos', async () => {
    const [ana, blocked, reader] = await divers(3);
    const [siteId, photoId] = [starterSiteId('blue-corner'), await ana.uploadPhoto()];
    const { id } = await fileReport(ana, { siteId, photoIds: [photoId] });
    const paths = [`/api/reports/${id}`, `/api/comments/report/${id}`, `/media/${ana.id}/${photoId}.jpg`];
    const reach = async (diver: TestUser) => [
      ...(await Promise.all(paths.map(async (path) => (await fetch(server.url + path, diver)).ok))),
      (await diver.get(`/api/reports?siteId=${siteId}`)).items.length > 0,
    ];
    await ana.put(`/api/blocks/${blocked.id}`);
    expect(await reach(reader)).toEqual([true, true, true, true]);
    expect(await reach(blocked)).toEqual([false, false, false, false]);

    await transact(server.db, (tx) => setReportHidden(tx, server.services, id, true));
    expect(await reach(reader)).toEqual([false, false, false, false]);
    expect(await ana.get(`/api/reports/${id}`)).toMatchObject({ hidden: true });
    await expect(server.signedOut.get('/api/reports')).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
