import { LIMITS } from '@scuba-social/core/common';
import { zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { readLogbooks } from './index.ts';
import { RECORD, SUBSURFACE, UDDF } from './testing/fixtures.ts';
import { generateSubsurfaceLog } from './testing/generate-log.ts';
import { read, toBytes } from './testing/read.ts';

const failure = (words) => ({ status: 'failed', cause: expect.stringContaining(words) });
const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, content]) => [name, toBytes(content)])));

test.each([
  ['a byte-order mark', Buffer.from(`\ufeff${SUBSURFACE}`)],
  ['UTF-16', Buffer.from(`\ufeff${SUBSURFACE}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${SUBSURFACE}`, 'utf16le').swap16()],
  ['Latin-1', Buffer.from(SUBSURFACE, 'latin1')],
  ['Windows line ends', SUBSURFACE.replaceAll('\n', '\r\n')],
])('reads a file saved with %s like a clean one', async (_, content) => {
  expect(await read(content)).toEqual(await read(SUBSURFACE));
});

test('a file that cannot be read costs no other, and names mean nothing', async () => {
  const contents = ['', '<html></html>', '{"a": 1}', new Uint8Array([1, 0, 2]), UDDF];

  expect(await readLogbooks(contents.map((content) => ({ name: 'log.csv', bytes: toBytes(content) })))).toMatchObject([
    failure('empty'),
    failure('"html"'),
    failure('neither'),
    failure('not a logbook'),
    { format: 'uddf' },
  ]);
});

test('an ambiguous spreadsheet comes back as a question, which a choice settles', async () => {
  const csv = 'Date,Max depth (m),Duration (min)\n03/04/2024,18,45\n';

  expect(await read(csv)).toMatchObject({
    status: 'question',
    questions: [{ option: 'dateOrder' }],
    sheet: { text: csv },
  });
  expect(await read(csv, { choicesFor: () => ({ dateOrder: 'dmy' }) })).toMatchObject({
    dives: [{ startAt: '2024-04-03T00:00:00' }],
  });
});

describe('one bad entry', () => {
  test('with an impossible date is reported by its place', async () => {
    expect(await read(SUBSURFACE.replace('2024-04-02', '2024-02-30'))).toMatchObject({
      dives: [{ number: 599 }, { number: 601 }],
      unreadable: [{ entry: 'Entry 2', cause: 'The date "2024-02-30" could not be read.' }],
    });
  });

  test('with a value that makes no sense names it', async () => {
    const { dives } = await read(SUBSURFACE.replace("max='12.0 m'", "max='12 kg'"));

    expect(dives[1]).toMatchObject({ maxDepthM: null, problems: ['The maximum depth "12 kg" could not be read.'] });
  });

  test('with broken XML does not cost those after it', async () => {
    const { dives, warnings } = await read(SUBSURFACE.replace("<depth max='12.0 m' />", "<depth max='12.0 m'>"));

    expect(dives.map(({ number, problems }) => [number, problems.length])).toEqual([
      [599, 0],
      [600, 1],
      [601, 0],
    ]);
    expect(warnings).toEqual([expect.stringContaining('damaged')]);
  });
});

test('broken XML in the last dive of a trip does not put the next dives in that trip', async () => {
  const { dives } = await read(SUBSURFACE.replace('</buddy>', '</budy>'));

  expect(dives.map(({ trip }) => trip)).toEqual(['Palau', null, null]);
});

describe('a zip', () => {
  test('gives each logbook in it, nested ones too, and mentions photos once', async () => {
    const zip = zipOf({
      'a.ssrf': SUBSURFACE,
      '__MACOSX/._a.ssrf': 'x',
      'reef.jpg': 'x',
      'more.zip': zipOf({ 'b.json': RECORD }),
    });

    expect(await readLogbooks([{ name: 'all.zip', bytes: zip }])).toMatchObject([
      { name: 'all.zip/a.ssrf', format: 'subsurface' },
      { name: 'all.zip/more.zip/b.json', format: 'record' },
      { name: 'all.zip', format: 'zip', notKept: ['Photos and videos'] },
    ]);
  });

  test('that is a workbook asks for CSV', async () => {
    expect(await read(zipOf({ '[Content_Types].xml': '<Types/>' }))).toMatchObject(failure('CSV'));
  });

  test.each([
    ['declares too much', LIMITS.importBytes + 1, '200 MB'],
    ['unpacks to more than it declares', 10, 'larger than'],
  ])('that %s is refused', async (_, declaredSize, words) => {
    const zip = Buffer.from(zipSync({ 'bomb.xml': new Uint8Array(1000) }, { level: 0 }));
    zip.writeUInt32LE(declaredSize, zip.indexOf('PK\x01\x02') + 24);

    expect(await read(zip)).toMatchObject(failure(words));
  });

  test('nested too deep is refused', async () => {
    expect(await read([1, 2, 3, 4].reduce((inner) => zipOf({ inner }), RECORD))).toMatchObject(failure('nested'));
  });
});

test.each([
  ['too many bytes', () => new Uint8Array(LIMITS.importBytes + 1), '200 MB'],
  ['too many dives', () => `[${RECORD}${',0'.repeat(LIMITS.importDives)}]`, '20,000 dives'],
  ['too many levels', () => `<uddf>${'<a>'.repeat(LIMITS.xmlDepth)}`, '64 levels'],
  ['entities', () => '<!DOCTYPE uddf [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><uddf>&b;</uddf>', 'entities'],
])('refuses %s and names the limit', async (_, content, words) => {
  expect(await read(content())).toMatchObject(failure(words));
});

test('reports progress within one file, and stops when cancelled', async ({ onTestFinished }) => {
  let now = 0;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  onTestFinished(() => clock.mockRestore());
  const cancel = new AbortController();
  const progress = [];

  const reading = read(generateSubsurfaceLog({ diveCount: 40 }), {
    signal: cancel.signal,
    onProgress: (done) => progress.push(done) === 3 && cancel.abort(),
  });

  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  expect(progress).toHaveLength(3);
  expect(progress[0]).toBeLessThan(progress[2]);
  expect(progress[2]).toBeLessThan(0.5);
});
