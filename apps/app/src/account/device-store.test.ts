import { expect, test } from 'vitest';
import { openMemoryDriver } from '../platform/sql/testing/memory-driver.ts';
import { DeviceStore } from './device-store.ts';

const FIRST = 'create table note (text text)';

async function storeWithNotes() {
  const store = new DeviceStore(await openMemoryDriver());
  await store.migrate([{ name: 'notes', migrations: [FIRST] }]);
  await store.transaction((tx) => tx.run("insert into note values ('kept')"));
  return store;
}

test('runs only the migrations that are new, and refuses a store from a newer version', async () => {
  const store = await storeWithNotes();

  await store.migrate([{ name: 'notes', migrations: [FIRST, 'alter table note add pinned default 0'] }]);

  await expect(store.migrate([{ name: 'notes', migrations: [FIRST] }])).rejects.toThrow(/newer version/);
  expect(await store.all('select * from note')).toEqual([{ text: 'kept', pinned: 0 }]);
});

test('a failed transaction leaves nothing, tells nobody, and is never seen half done', async () => {
  const store = await storeWithNotes();
  const told = [];
  store.onChange((topics) => told.push(topics));

  const failing = store.transaction(async (tx) => {
    await tx.run('delete from note');
    tx.changed('notes');
    await tx.run('no such statement');
  });
  const readMeanwhile = store.all('select * from note');

  await expect(failing).rejects.toThrow();
  expect(await readMeanwhile).toEqual([{ text: 'kept' }]);
  expect(told).toEqual([]);
});

test('a full store says so, loses nothing and stays usable', async () => {
  const store = await storeWithNotes();
  await store.all('pragma max_page_count = 20');

  const writing = store.transaction((tx) => tx.run('insert into note values (?)', 'x'.repeat(1_000_000)));

  await expect(writing).rejects.toMatchObject({ code: 'storage_full' });
  await store.transaction((tx) => tx.run("insert into note values ('small')"));
  expect(await store.all('select * from note')).toEqual([{ text: 'kept' }, { text: 'small' }]);
});
