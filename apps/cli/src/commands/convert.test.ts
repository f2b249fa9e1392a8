import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fakeShearwater, planDives } from '@scuba-social/dive-io/computers/testing';
import { generateSubsurfaceLog } from '@scuba-social/dive-io/formats/testing';
import { afterAll, expect, test } from 'vitest';

const folder = await mkdtemp(join(tmpdir(), 'scuba-convert-'));
afterAll(() => rm(folder, { recursive: true }));

async function convert(content, ...options) {
  const path = join(await mkdtemp(join(folder, 'run-')), 'log');
  if (content !== null) await writeFile(path, content);
  const command = ['--import=tsx', join(import.meta.dirname, '../main.ts'), 'convert', path, ...options];
  return new Promise((resolve) => {
    execFile(process.execPath, command, (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }));
  });
}

test('prints a log as UDDF that converts to the same dives, with warnings apart', async () => {
  const log = generateSubsurfaceLog({ diveCount: 2, samplesPerDive: 10 }).replace('<dive ', "<dive rating='5' ");

  const uddf = await convert(log, '--to', 'uddf');
  const json = await convert(uddf.stdout, '--to', 'json');

  expect(uddf).toMatchObject({ code: 0, stderr: expect.stringMatching(/^warning: .*Not kept: Ratings\.\n$/) });
  expect(JSON.parse(json.stdout).dives).toMatchObject([
    { localStart: '1996-01-06T09:00:00', sampleCount: 8, siteName: 'Reef 1', o2Pct: [32], startBar: 205 },
    { localStart: '1996-01-06T21:00:00', utcOffsetMin: null },
  ]);
});

test('names the option that settles an ambiguous spreadsheet, and takes it', async () => {
  const csv = 'Date,Max depth (m),Duration (min),Xyz\n03/04/2024,18,45,Wall\n';

  expect(await convert(csv)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*--date-order.*\n$/),
  });
  expect((await convert(csv, '--to', 'csv', '--date-order', 'dmy', '--column', 'Xyz=site')).stdout).toMatch(
    /2024-04-03.*Wall/,
  );
});

test('fails with one line for a file that is not there', async () => {
  expect(await convert(null)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: .*no such file\.\n$/),
  });
});

test("reads a raw dive as the named computer's, and refuses it as another's", async () => {
  const [raw] = fakeShearwater.load(planDives(1)).raws;

  const [right, wrong] = await Promise.all([
    convert(raw, '--computer', 'Shearwater Perdix AI'),
    convert(raw, '--computer', 'Suunto D5'),
  ]);

  const [dive] = JSON.parse(right.stdout).dives;
  expect(dive).toMatchObject({ localStart: '2025-03-08T09:12:00', maxDepthM: 18.4, sampleCount: 288 });
  expect(dive.samples[0]).toMatchObject({ tSec: 10, depthM: 0.9, tempC: 28 });
  expect(wrong).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(/^error: .*not a Suunto dive\)\n$/) });
});
