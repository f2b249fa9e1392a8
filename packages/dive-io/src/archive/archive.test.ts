import { newId, newToken } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { makeDive } from '@scuba-social/core/logbook';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openArchive, writeArchive } from './index.ts';

const samples = [{ tSec: 0, depthM: 1.5, tempC: null, pressuresBar: [null, 200] }];
// A photo may hold the zip format's own signatures.
const photo = Uint8Array.from([0xff, 0xd8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 5, 6, ...Array(60).fill(9)]);
const diveWithPhoto = () =>
  makeDive({ id: newId(), startAt: '2024-03-15T09:00:00', photos: [{ id: newToken(), order: 0 }] });
const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

async function write(dives, { photoBytes = async () => photo, limits } = {}) {
  const parts = [];
  const openPart = () => {
    const pieces = [];
    return {
      write: (bytes) => pieces.push(bytes),
      close: async () => parts.push(new Uint8Array(Buffer.concat(pieces))),
    };
  };
  for await (const _ of writeArchive(
    { dives, divesBeforeLog: 598, samplesOf: async () => samples, photoBytes },
    openPart,
    limits,
  ));
  return parts;
}

async function read(bytes) {
  const archive = await openArchive(sourceOf(bytes));
  const result = { archive, entries: [], warnings: [] };
  for await (const { entries, warnings } of archive?.batches() ?? []) {
    result.entries.push(...entries);
    result.warnings.push(...warnings);
  }
  return result;
}

const repack = (bytes, change) => zipSync(change(unzipSync(bytes)));

test('holds dives, samples, photos and the count before the log', async () => {
  const dive = diveWithPhoto();
  const { archive, entries } = await read((await write([dive]))[0]);
  expect(entries).toEqual([{ dive, samples }]);
  expect(archive.divesBeforeLog).toBe(598);
  expect(await archive.readPhoto(dive.photos[0].id)).toEqual(photo);
});

test('a log past the size of one zip goes into parts that each stand alone', async () => {
  const dives = [diveWithPhoto(), diveWithPhoto()];
  const parts = await write(dives, { limits: { bytes: 1e9, files: 2 } });
  expect(parts).toHaveLength(2);
  const { archive, entries } = await read(parts[1]);
  expect(entries.map(({ dive }) => dive)).toEqual([dives[1]]);
  expect(await archive.readPhoto(dives[1].photos[0].id)).toEqual(photo);
});

test('names no photo that it lacks', async () => {
  const { entries } = await read((await write([diveWithPhoto()], { photoBytes: async () => undefined }))[0]);
  expect(entries[0].dive.photos).toEqual([]);
});

test('reads an archive that was unpacked and packed again in a folder', async () => {
  const [bytes] = await write([diveWithPhoto()]);
  expect((await read(repack(bytes, (files) => ({ backup: files })))).entries).toHaveLength(1);
});

test('passes over other files and other zips', async () => {
  expect(await openArchive(sourceOf(strToU8('Date,Depth')))).toBeUndefined();
  expect(await openArchive(sourceOf(zipSync({ 'log.uddf': strToU8('<uddf/>') })))).toBeUndefined();
});

test('a damaged file or entry costs no other dive', async () => {
  const [bytes] = await write([diveWithPhoto()]);
  const damaged = repack(bytes, (files) => ({
    ...files,
    'dives/2.json': strToU8('[{'),
    'dives/3.json': strToU8('[{}]'),
  }));
  expect(await read(damaged)).toMatchObject({
    entries: [expect.anything()],
    warnings: [
      'dives/2.json is damaged. Its dives were left out.',
      '1 of the dives in dives/3.json could not be read.',
    ],
  });
});

test('refuses an archive that is cut short, from a later version, or a bomb', async () => {
  const [bytes] = await write([diveWithPhoto()]);
  await expect(read(bytes.slice(0, 100))).rejects.toThrow(/cut short/);
  const manifest = { 'scuba-social-archive.json': strToU8('{"version":2,"divesBeforeLog":0}') };
  await expect(read(repack(bytes, (files) => ({ ...files, ...manifest })))).rejects.toThrow(/newer version/);
  const bomb = bytes.slice();
  new DataView(bomb.buffer).setUint32(Buffer.from(bomb).lastIndexOf('PK\x01\x02', undefined, 'latin1') + 24, 4e9, true);
  await expect(read(bomb)).rejects.toThrow(/unpacks to far more/);
});

test('a changed byte never gives a changed dive or photo', async () => {
  const dive = diveWithPhoto();
  const [bytes] = await write([dive]);
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (at, value) => {
      try {
        const { archive, entries } = await read(bytes.with(at, value));
        for (const entry of entries) expect(entry).toEqual({ dive, samples });
        if (archive) expect(await archive.readPhoto(dive.photos[0].id)).toEqual(photo);
      } catch (error) {
        expect(error).toBeInstanceOf(AppError);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});
