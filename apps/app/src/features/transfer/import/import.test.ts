import { newId } from '@scuba-social/core/common';
import { computeStatistics, makeDive } from '@scuba-social/core/logbook';
import { generateSubsurfaceLog } from '@scuba-social/dive-io/formats/testing';
import { expect, test } from 'vitest';
import { fileOf, openDevice } from '../testing/device.ts';
import { listPastImports, undoImport } from './past-imports.ts';
import { mergeOffers } from './plan.ts';
import { readFiles } from './read-files.ts';

const sheet = (...rows) =>
  fileOf('log.csv', ['No,Date,Time in,Site,Depth (m),Duration,Computer serial', ...rows, ''].join('\n'));
const statistics = async (device) => computeStatistics(await device.logbook.readAll(), 'metric');

test('an import that starts at #599 offers the count that makes the next dive #601', async () => {
  const device = await openDevice();
  const plan = await device.plan(sheet('600,2024-03-16,,Bay,12,50,', '599,2024-03-15,,Wall,18,45,'));
  await device.save(plan);
  const next = makeDive({ id: newId(), startAt: '2024-04-01T09:00:00', maxDepthM: 10, durationS: 1800 });
  await device.logbook.write({ add: [next] });

  expect(plan.divesBeforeLog + (await device.logbook.find(next.id)).rank).toBe(601);
});

test('offers no count for dives that follow those in the log', async () => {
  const device = await openDevice();
  await device.import(sheet('1,2020-01-01,,Wall,18,45,'));
  expect((await device.plan(sheet('40,2024-03-15,,Wall,18,45,'))).divesBeforeLog).toBeNull();
});

test('the same file again adds nothing, and date-only rows of one day are different dives', async () => {
  const device = await openDevice();
  const file = sheet(',2024-03-15,,Wall,18,45,', ',2024-03-15,,Wall,18,45,');
  expect(await device.import(file)).toMatchObject({ addedCount: 2 });
  expect(await device.plan(file)).toMatchObject({ incoming: [], duplicateCount: 2 });
});

test.each(['in one import', 'in two'])('one dive on two computers, %s, counts 45 minutes once merged', async (when) => {
  const device = await openDevice();
  const [a, b] = [sheet(',2024-03-15,09:00,Wall,18,45,A'), sheet(',2024-03-15,09:03,,18.2,45,B')];
  if (when === 'in two') await device.import(a);
  const plan = await device.plan(...(when === 'in two' ? [b] : [a, b]));
  expect(mergeOffers(plan)).toHaveLength(1);
  await device.save(plan);

  expect(await statistics(device)).toMatchObject({ diveCount: 1, bottomTimeMin: 45 });
  expect((await device.plan(a, b)).duplicateCount).toBe(2);
});

test('a merge can be declined', async () => {
  const device = await openDevice();
  const plan = await device.plan(sheet(',2024-03-15,09:00,Wall,18,45,A'), sheet(',2024-03-15,09:03,,18.2,45,B'));
  await device.save(plan, { keepApart: new Set(mergeOffers(plan).map(({ dive }) => dive.id)) });
  expect(await device.dives()).toHaveLength(2);
});

test("a sensor's error code becomes a draft outside the statistics, and costs no other dive or file", async () => {
  const device = await openDevice();
  const outcome = await device.import(
    fileOf('broken.uddf', '<uddf><prof'),
    sheet(',2024-03-15,,Wall,6553.5,45,', ',2024-03-16,,Bay,12,50,'),
  );
  expect(outcome).toMatchObject({ addedCount: 1, draftCount: 1 });
  expect((await statistics(device)).deepest.maxDepthM).toBe(12);
});

test("UDDF's cubic metres and pascals arrive as litres and bar, and 07:30 in Palau stays in April", async () => {
  const device = await openDevice();
  const uddf = `<uddf version="3.2.0"><profiledata><repetitiongroup><dive>
    <informationbeforedive><datetime>2024-04-01T07:30:00+09:00</datetime></informationbeforedive>
    <tankdata><tankvolume>0.0111</tankvolume><tankpressurebegin>2E+07</tankpressurebegin></tankdata>
    <informationafterdive><greatestdepth>20</greatestdepth><diveduration>2700</diveduration></informationafterdive>
    </dive></repetitiongroup></profiledata></uddf>`;
  await device.import(fileOf('palau.uddf', uddf));
  expect(await device.dives()).toMatchObject([
    { startAt: '2024-04-01T07:30:00', tanks: [{ volumeL: 11.1, startBar: 200 }] },
  ]);
  expect((await statistics(device)).divesPerMonth.get(2024)[3]).toBe(1);
});

test('undo bins what the import added, and gives a hand-logged dive back as it was', async () => {
  const device = await openDevice();
  const own = makeDive({ id: newId(), startAt: '2024-03-15T09:00:00', maxDepthM: 18, durationS: 2700, notes: 'Mine' });
  await device.logbook.write({ add: [own] });
  const file = sheet(',2024-03-15,09:03,Wall,18.2,45,B', ',2024-03-16,09:00,Bay,12,50,B');
  const { importId } = await device.import(file);
  expect(await listPastImports(device)).toMatchObject([
    { id: importId, sources: ['log.csv'], addedCount: 1, mergedCount: 1 },
  ]);

  await undoImport(device, importId);

  expect(await device.dives()).toEqual([own]);
  expect(await listPastImports(device)).toEqual([]);
  expect((await device.plan(file)).duplicateCount).toBe(0);
});

test('cancelling after some dives were saved leaves the log as it was', async () => {
  const device = await openDevice();
  const plan = await device.plan(fileOf('log.ssrf', generateSubsurfaceLog({ diveCount: 250, samplesPerDive: 5 })));
  const controller = new AbortController();
  device.account.store.onChange(() => controller.abort());

  await expect(device.save(plan, { signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' });

  expect(await device.logbook.readAll()).toEqual([]);
});

test('a file past the limit is refused without being read', async () => {
  const file = {
    name: 'huge.uddf',
    size: 300 * 1024 * 1024,
    read: async (_, length) => new Uint8Array(length < 100 ? length : Number.NaN),
  };
  expect(await readFiles([file], {})).toEqual([
    { status: 'failed', name: 'huge.uddf', cause: expect.stringContaining('200 MB') },
  ]);
});
