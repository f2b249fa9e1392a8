import { newId } from '@scuba-social/core/common';
import { afterAll, expect, test } from 'vitest';
import { transact } from '../infra/index.ts';
import { startTestServer } from '../testing/index.ts';
import { race } from '../testing/race.ts';
import { balanceOf, lockAccounts, postEntry, revenueBy } from './index.ts';

const server = await startTestServer();
afterAll(server.close);
const { db, clock } = server;

const newBooks = () => ({ operatorId: newId(), currency: 'USD', timeZone: 'Pacific/Palau' });
const post = (books, entry) => transact(db, (tx) => postEntry(tx, clock, books, { sourceId: newId(), ...entry }));

test("sums revenue by the operator's day, by item and by method, each currency apart", async () => {
  const [books, reef, wreck] = [newBooks(), newId(), newId()];
  clock.set('2027-03-31T14:59:00Z');
  await post(books, { kind: 'sale', method: 'card', itemId: reef, amountMinor: 20_000 });
  clock.set('2027-03-31T15:00:00Z');
  await post(books, { kind: 'sale', method: 'cash', itemId: wreck, amountMinor: 9000 });
  await post(books, { kind: 'refund', method: 'card', itemId: reef, amountMinor: 5000 });
  await post(books, { kind: 'top_up', amountMinor: 1000 });
  await post({ ...books, currency: 'JPY' }, { kind: 'sale', method: 'card', itemId: reef, amountMinor: 7 });

  async function revenue(by) {
    const rows = await revenueBy(db, books, by, { from: '2027-03-31', to: '2027-04-01' });
    return Object.fromEntries(rows.map((row) => [row.key, row.revenueMinor]));
  }
  expect(await revenue('day')).toEqual({ '2027-03-31': 20_000, '2027-04-01': 4000 });
  expect(await revenue('itemId')).toEqual({ [reef]: 15_000, [wreck]: 9000 });
  expect(await revenue('method')).toEqual({ card: 15_000, cash: 9000 });
  expect(await balanceOf(db, books, 'card')).toBe(15_000);
});

test('posts a source once, and never changes an entry', async () => {
  const books = newBooks();
  const entry = { kind: 'top_up', sourceId: newId(), amountMinor: 3_000_000_000 };
  await post(books, entry);
  await post(books, entry);

  expect(await balanceOf(db, books, 'wallet')).toBe(3_000_000_000);
  await expect(db.updateTable('ledgerEntries').set({ amountMinor: 1 }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});

test.each([
  { locks: true, endMinor: 0 },
  { locks: false, endMinor: -1000 },
])('two debits of a whole balance end at $endMinor with locks: $locks', async ({ locks, endMinor }) => {
  const books = newBooks();
  await post(books, { kind: 'top_up', amountMinor: 1000 });
  const spendAll = (services) =>
    transact(services.db, async (tx) => {
      await lockAccounts(tx, books.operatorId);
      await postEntry(tx, clock, books, {
        kind: 'spend',
        sourceId: newId(),
        amountMinor: await balanceOf(tx, books, 'wallet'),
      });
    });

  await race(server.services, { locks }, [spendAll, spendAll]);

  expect(await balanceOf(db, books, 'wallet')).toBe(endMinor);
});
