import { expect, test, vi } from 'vitest';
import { pickPhotos } from './index.ts';
import { checkByteLimit, keptSize } from './photo-size.ts';

const { choose } = vi.hoisted(() => ({ choose: vi.fn() }));
vi.mock('./source', () => ({ photoSource: { choose } }));

const photo = (byte: number) => ({ bytes: Uint8Array.of(byte) });
const good = (byte: number) => ({ name: `${byte}.jpg`, toPhoto: async () => photo(byte) });

async function pick(limit: number, files: object[]) {
  const refusals: string[] = [];
  choose.mockResolvedValue(files);
  return { photos: await pickPhotos({ limit, onRefused: (message) => refusals.push(message) }), refusals };
}

test('a bad file is named, takes no room, and loses no other', async () => {
  const broken = { name: 'broken.jpg', toPhoto: () => Promise.reject(new Error('InvalidStateError')) };
  const heavy = { name: 'heavy.jpg', toPhoto: async () => checkByteLimit(26 * 1024 ** 2) };

  expect(await pick(2, [good(1), broken, heavy, good(2)])).toEqual({
    photos: [photo(1), photo(2)],
    refusals: [
      "broken.jpg was not added. The file is damaged or can't be read.",
      'heavy.jpg was not added. A photo can be at most 25 MB.',
    ],
  });
});

test('says how many did not fit', async () => {
  expect(await pick(1, [good(1), good(2), good(3)])).toEqual({
    photos: [photo(1)],
    refusals: ['There was room for 1 more, so 2 could not be added.'],
  });
});

test('shrinks the longer side to 2048 px, and enlarges nothing', () => {
  expect(keptSize({ width: 3024, height: 4032 })).toEqual({ width: 1536, height: 2048 });
  expect(keptSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
  expect(keptSize({ width: 20_000, height: 1 })).toEqual({ width: 2048, height: 1 });
});
