import { ACCOUNT_PARAM } from '@scuba-social/core/accounts';
import { newId } from '@scuba-social/core/common';
import { SIGNED_OUT_CLOSE_CODE } from '@scuba-social/core/live';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { transact } from '../infra/index.ts';
import { openSocket, startTestServer } from '../testing/index.ts';

const server = await startTestServer();
const other = await startTestServer({ env: server.env });
afterAll(() => other.close().finally(server.close));
// Everything is sent by one server and received on the other.
const { live, db } = other.services;
const hint = (id) => ({ topic: 'reef', id });

async function connect() {
  const user = await server.signUp();
  return { user, ...(await user.openSocket()) };
}

test('delivers a hint to the users it names, or to everyone', async () => {
  const [ana, ben] = [await connect(), await connect()];
  live.hint(db, [ana.user.id], { ...hint('hers'), secret: 'stays here' });
  live.hint(db, 'everyone', hint('all'));

  await expect.poll(() => ana.hints).toEqual([hint('hers'), hint('all')]);
  await expect.poll(() => ben.hints).toEqual([hint('all')]);
});

test('sends a hint after its transaction commits, and never after a rollback', async () => {
  const { user, hints } = await connect();
  const failing = transact(db, async (tx) => {
    live.hint(tx, [user.id], hint('rolled back'));
    throw new Error('no');
  });
  await expect(failing).rejects.toThrow('no');
  await transact(db, async (tx) => {
    live.hint(tx, [user.id], hint('committed'));
    live.hint(db, [user.id], hint('before the commit'));
  });

  await expect.poll(() => hints).toEqual([hint('before the commit'), hint('committed')]);
});

test('reaches more recipients than fit one NOTIFY', async () => {
  const { user, hints } = await connect();
  live.hint(db, [...Array.from({ length: 10_000 }, newId), user.id], hint('danger'));
  await expect.poll(() => hints).toEqual([hint('danger')]);
});

test('closes the sockets of the sign-in that ended, and no others', async () => {
  const { user, hints, closed } = await connect();
  live.disconnect(db, { userId: user.id, sessionId: newId() });
  live.hint(db, [user.id], hint('still here'));
  live.disconnect(db, { userId: user.id, sessionId: user.sessionId });

  expect(await closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect(hints).toEqual([hint('still here')]);
});

test('refuses a socket that is signed out, from another site, or for another account', async () => {
  const user = await server.signUp();
  await expect(openSocket(server.url, {}, `?token=${user.token}`)).rejects.toThrow('401');
  await expect(openSocket(server.url, { origin: 'https://other.example' })).rejects.toThrow('403');
  await expect(openSocket(server.url, user.headers, `?${ACCOUNT_PARAM}=${newId()}`)).rejects.toThrow('401');
  await expect(openSocket(server.url, user.headers, '/elsewhere')).rejects.toThrow('404');
});

test('drops a client that floods or sends a large message, and keeps the others', async () => {
  const [flooding, large, calm] = [await connect(), await connect(), await connect()];
  for (let count = 0; count < 1000; count++) flooding.socket.send('x');
  large.socket.send('x'.repeat(2000));
  await Promise.all([flooding.closed, large.closed]);

  live.hint(db, 'everyone', hint('after'));
  await expect.poll(() => calm.hints).toEqual([hint('after')]);
});

test('after losing the database, makes clients reconnect and delivers again', async () => {
  const { user, closed } = await connect();
  await sql`select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and application_name = 'scuba-social live'`.execute(db);
  expect(await closed).toBe(1012);

  const { hints } = await user.openSocket();
  live.hint(db, [user.id], hint('back'));
  await expect.poll(() => hints).toEqual([hint('back')]);
});

test('closes even while a client ignores the close', async () => {
  const stopping = await startTestServer({ env: server.env });
  const { socket, closed } = await (await stopping.signUp()).openSocket();
  socket.pause();

  await stopping.close();
  socket.resume();
  expect(await closed).toBeGreaterThan(1000);
});
