import { AppError } from '@scuba-social/core/errors';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { anyone } from '../access/index.ts';
import { createLog } from '../infra/index.ts';
import { startTestServer } from '../testing/index.ts';

function routes(api, { db }) {
  const body = z.object({ name: z.string(), tanks: z.array(z.object({ bar: z.number('Enter a pressure.') })) });
  api.post('/echo', { access: anyone, body, response: z.object({ name: z.string() }) }, async ({ body }) => {
    await sql`select ${body.name}::text`.execute(db);
    return body;
  });
  api.get('/refuse', { access: anyone }, async () => {
    throw new AppError('not_enough_seats', 'Only 1 seat is left.');
  });
  api.get('/crash/:token', { access: anyone }, async () => {
    throw Object.assign(new Error('the provider said no'), { statusCode: 402, headers: { key: 'hunter2' } });
  });
}
const logged: string[] = [];
const log = createLog('debug', { write: (line) => void logged.push(line) });
const server = await startTestServer({ features: [{ routes }], log });
afterAll(server.close);
const { get, post, request } = server.signedOut;

test('sends only the fields that the response declares', async () => {
  expect(await post('/api/echo', { name: 'Blue Corner', tanks: [] })).toEqual({ name: 'Blue Corner' });
});

test('names each faulty field by its path', async () => {
  await expect(post('/api/echo', { name: 'a', tanks: [{ bar: 200 }, { bar: 'full' }] })).rejects.toMatchObject({
    status: 400,
    code: 'invalid_input',
    fields: { 'tanks.1.bar': 'Enter a pressure.' },
  });
});

test("sends an AppError's code, status and message", async () => {
  expect(await request('GET', '/api/refuse')).toMatchObject({
    status: 409,
    body: { error: { code: 'not_enough_seats', message: 'Only 1 seat is left.' } },
  });
});

test.each([
  ['broken JSON', '{"name":', 'application/json'],
  ['no body', '', 'application/json'],
  ['a NUL that the schema allows', '{"name":"\\u0000","tanks":[]}', 'application/json'],
  ['a poisoned prototype', '{"__proto__":{},"name":"a","tanks":[]}', 'application/json'],
  ['a form', 'name=a', 'application/x-www-form-urlencoded'],
])('refuses %s as invalid input', async (_, text, type) => {
  const answer = await request('POST', '/api/echo', Buffer.from(text), { 'content-type': type });
  expect(answer).toMatchObject({ status: 400, body: { error: { code: 'invalid_input' } } });
});

test('answers an unknown or malformed path in the same shape', async () => {
  await expect(get('/api/nothing')).rejects.toMatchObject({ status: 404, code: 'not_found' });
  await expect(get('/api/crash/%zz')).rejects.toMatchObject({ status: 400, code: 'invalid_input' });
});

test('names the limit on a body', async () => {
  await expect(post('/api/echo', { name: 'a'.repeat(1024 ** 2), tanks: [] })).rejects.toThrow(
    '413: That is larger than the limit of 1 MB.',
  );
});

test('logs an unexpected failure without secrets, and tells the client nothing of it', async () => {
  const answer = await request('GET', '/api/crash/hunter2?code=hunter2', undefined, { cookie: 'a=hunter2' });
  log.info({ password: 'hunter2', user: { token: 'hunter2' } });

  expect(answer.status).toBe(500);
  expect(answer.body).toEqual({ error: { code: 'internal', message: 'Something went wrong on our side. Try again.' } });
  expect(logged.map((line) => JSON.parse(line)).find((line) => line.level === 'error')).toMatchObject({
    err: { message: 'the provider said no' },
    req: { method: 'GET', route: '/api/crash/:token' },
  });
  expect(logged.join()).not.toContain('hunter2');
});
