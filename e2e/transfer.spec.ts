import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { photoPath } from '@scuba-social/core/media';
import { generateSubsurfaceLog } from '@scuba-social/dive-io/formats/testing';
import { blankPhoto } from '@scuba-social/server/testing';
import { strToU8, zipSync } from 'fflate';
import { expect, expectAccessible, goOffline, goOnline, screenshots, test } from './support/index.ts';

const profile = (depthM: number) =>
  [0, 1, 0.95, 0.7, 0.6, 0.3, 0.25, 0]
    .map((share, step) => `<sample time='${step * 6}:00 min' depth='${(share * depthM).toFixed(1)} m' />`)
    .join('');

const subsurfaceDive = (number: number, start: string, site: string, depthM: number) => `
  <dive number='${number}' date='${start.slice(0, 10)}' time='${start.slice(11)}:00' duration='45:00 min' rating='4'>
    <location>${site}</location><suit>5 mm</suit>
    <divecomputer model='Perdix'><depth max='${depthM} m' />${profile(Math.min(depthM, 30))}</divecomputer>
  </dive>`;

const SUBSURFACE = `<divelog program='subsurface' version='2'><dives>
  ${subsurfaceDive(599, '2024-03-04T09:00', 'North Wall', 28)}
  ${subsurfaceDive(600, '2024-03-04T14:00', 'Coral Garden', 16)}
  ${subsurfaceDive(601, '2024-03-05T09:00', 'The Arch', 6553.5)}
</dives></divelog>`;

/** Its dates can be read two ways, its depths could be metres or feet, and its first dive is the one at North Wall. */
const SHEET = `My dives;;;;;
Date;Time in;Reef;Depth;Bottom time;Wetsuit
04/03/2024;09:03;North Wall;92;45;5 mm
06/03/2024;10:15;Lighthouse;100;38;5 mm
`;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function pick(page: Page, buttonName: string, files: Record<string, string | Uint8Array>) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  const mimeType = 'application/octet-stream';
  await (await chooser).setFiles(
    Object.entries(files).map(([name, content]) => ({ name, mimeType, buffer: Buffer.from(content) })),
  );
}

async function download(page: Page, format: string) {
  await page.getByRole('radio', { name: format }).click();
  const started = page.waitForEvent('download');
  await button(page, 'Download').click();
  return readFile(await (await started).path());
}

async function check(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, name);
}

test('journey: move my logbook', async ({ signUp, openAs, server }) => {
  const ana = await signUp({ defaultVisibility: 'public' });
  const page = await openAs(ana, '/log');
  const onServer = () => server.db.selectFrom('dives').selectAll().where('userId', '=', ana.id).execute();

  await test.step('import a zip and a sheet with no signal', async () => {
    await goOffline(page);
    await page.getByRole('link', { name: 'Import a logbook' }).click();
    await expect(button(page, 'Choose files')).toBeVisible();
    await check(page, 'import');
    await pick(page, 'Choose files', {
      'logs.zip': zipSync({ 'old.ssrf': strToU8(SUBSURFACE), 'readme.txt': strToU8('My logs') }),
      'sheet.csv': SHEET,
    });

    await expect(page.getByText(/can be read in more than one way/)).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
    await screenshots(page, 'mapping-questions');
    await page.getByRole('radio', { name: 'Day first' }).click();
    await page.getByRole('radio', { name: 'Feet' }).click();
    await button(page, 'Reef: Not imported').click();
    await page.getByRole('button', { name: /This column holds/ }).click();
    await page.getByRole('radio', { name: 'Site', exact: true }).click();
    await button(page, 'Done').click();
    await expect(page.getByText('Lighthouse')).toBeVisible();
    await expect(page.getByText(/6 Mar 2024.*30\.5 m · 38 min/)).toBeVisible();
    await check(page, 'mapping');
    await button(page, 'Continue').click();

    await expect(figure(page, 'New')).toHaveText('4New');
    await expect(figure(page, 'Need attention')).toHaveText('1Need attention');
    await expect(page.getByRole('checkbox', { name: 'Keep my numbering, from #599' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: /Merge with North Wall/ })).toBeChecked();
    await expect(page.getByText(/not a logbook format/)).toBeVisible();
    await expect(page.getByText('Wetsuit')).toBeVisible();
    await check(page, 'preview');
    await button(page, 'Import 5 dives').click();
    await expect(page.getByRole('heading', { name: '3 dives added, 1 dive merged' })).toBeVisible();
    await check(page, 'imported');
  });

  await test.step('fix the draft', async () => {
    await page.getByRole('link', { name: /Review 1 draft/ }).click();
    await expect(page.getByText('Max depth must be between 0 m and 350 m.')).toBeVisible();
    await check(page, 'drafts');
    await page.getByRole('link', { name: /^Fix The Arch/ }).click();
    await page.getByRole('textbox', { name: 'Max depth' }).fill('30');
    await button(page, 'Confirm dive').click();
    await expect(page.getByText('No drafts to check')).toBeVisible();
    await page.getByRole('link', { name: 'Open my log' }).click();
    await expect(page.getByRole('link', { name: /#602 Lighthouse/ })).toBeVisible();
    await expect(page.getByRole('link', { name: /#599 North Wall/ })).toBeVisible();
  });

  await test.step('sync, privately', async () => {
    await goOnline(page);
    await expect.poll(async () => (await onServer()).map((dive) => dive.visibility)).toEqual(Array(4).fill('private'));
    await expect.poll(async () => (await ana.get('/api/me')).divesBeforeLog).toBe(598);
  });

  await test.step('add a photo', async () => {
    await page.goto(`/dives/${(await onServer()).find((dive) => dive.siteName === 'Lighthouse').id}/edit`);
    await pick(page, 'Add photos', { 'reef.jpg': await blankPhoto().jpeg().toBuffer() });
    await expect(button(page, 'Photo 1')).toBeVisible();
    await button(page, 'Save dive').click();
    await expect(async () => {
      const { id } = await server.db.selectFrom('divePhotos').select('id').executeTakeFirstOrThrow();
      await ana.get(photoPath(ana.id, id));
    }).toPass();
  });

  const archive = await test.step('take everything out on another device', async () => {
    const desk = await openAs(ana, '/log/export');
    await expect(figure(desk, 'Photos')).toHaveText('1Photos');
    expect(String(await download(desk, 'Spreadsheet'))).toContain('602,2024-03-06,10:15:00,,Lighthouse,2280,30.48');
    expect(String(await download(desk, 'UDDF')).match(/<waypoint>/g)).toHaveLength(24);
    const bytes = await download(desk, 'Full archive');
    await expect(desk.getByText(/^dive-log-.*\.zip$/)).toBeVisible();
    await check(desk, 'export');
    return bytes;
  });

  await test.step('bring the archive into a new account', async () => {
    const again = await openAs(await signUp(), '/log/import');
    await pick(again, 'Choose files', { 'dive-log.zip': archive });
    await button(again, 'Import 4 dives').click();
    await again.getByRole('link', { name: 'Open my log' }).click();
    await again.getByRole('link', { name: /#602 Lighthouse/ }).click();
    await expect(button(again, 'Photo 1 of 1')).toBeVisible();
    await expect(again.getByText('Synced', { exact: true })).toBeVisible();
  });
});

test('shifts, tags and merges many dives, and undoes the import later', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/log/import');
  const files = {
    'log.ssrf': generateSubsurfaceLog({ diveCount: 3, samplesPerDive: 60 }),
    'slate.csv': 'Date,Time in,Site,Depth (m),Duration\n1996-01-06,09:02,House reef,12,21\n',
  };
  await pick(page, 'Choose files', files);
  await page.getByRole('checkbox', { name: /Merge with/ }).click();
  await button(page, 'Import 4 dives').click();
  await page.getByRole('link', { name: /Organise dives/ }).click();

  await page.getByRole('tab', { name: /Overlaps/ }).click();
  await screenshots(page, 'overlaps');
  await button(page, /^Merge the dives/).click();
  await check(page, 'merge');
  await button(page, 'Merge into one dive').click();
  await expect(page.getByText('No overlaps')).toBeVisible();

  await page.getByRole('tab', { name: 'Dives' }).click();
  await button(page, 'Select all').click();
  await check(page, 'organise');
  await button(page, 'Time').click();
  await page.getByRole('textbox', { name: 'Days' }).fill('99999');
  await button(page, 'Change 3 dives').click();
  await expect(page.getByRole('alert')).toContainText('A dive cannot start in the future.');
  await page.getByRole('textbox', { name: 'Days' }).fill('');
  await page.getByRole('textbox', { name: 'Hours' }).fill('7');
  await screenshots(page, 'shift');
  await button(page, 'Change 3 dives').click();
  const first = page.getByRole('checkbox', { name: /Reef 1/ });
  await expect(first).toContainText('6 Jan 1996 · 16:00');

  await button(page, 'Site').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Reef 1', exact: true }).click();
  await button(page, 'Change 3 dives').click();
  await expect(first).toHaveCount(3);

  await button(page, 'Tags').click();
  await page.getByRole('textbox', { name: 'Tags to add' }).fill('course');
  await button(page, 'Change 3 dives').click();
  await expect(page.getByRole('checkbox', { name: /course/ })).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect(page.getByRole('checkbox', { name: /course/ })).toHaveCount(0);

  await page.goto('/log/import');
  await pick(page, 'Choose files', files);
  await expect(page.getByText('Your log already has every one of these dives.')).toBeVisible();
  await button(page, 'Choose other files').click();
  await screenshots(page, 'past-imports');
  await button(page, 'Undo 2 files').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await page.goto('/log');
  await expect(page.getByText('Your logbook starts here')).toBeVisible();
});

test('asks once about the dates of files that could be read two ways', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/log/import');
  const shearwater = (date: string) =>
    `<dive><diveLog><startDate>${date} 9:00:00 AM</startDate><maxDepth>18</maxDepth><maxTime>2700</maxTime></diveLog></dive>`;
  await pick(page, 'Choose files', { 'a.xml': shearwater('3/4/2021'), 'b.xml': shearwater('3/5/2021') });
  await expect(page.getByText('Your answer also settles 1 other file.')).toBeVisible();
  await button(page, 'Month first').click();
  await expect(page.getByText('4 Mar 2021 to 5 Mar 2021')).toBeVisible();
});

test('confirms all the drafts that break no rule', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/log/import');
  const rows = [
    'Date,Site,Depth (m),Duration',
    '2024-03-15,Wall,18,45',
    ',Bay,12,50',
    ',Jetty,6,60',
    '2024-03-16,Arch,,40',
  ];
  await pick(page, 'Choose files', { 'log.csv': `${rows.join('\n')}\n` });
  await button(page, 'Continue').click();
  await button(page, 'Import 4 dives').click();
  await page.getByRole('link', { name: /Review 3 drafts/ }).click();
  await expect(page.getByText('Row 3 has no date, so it was given that of the dive above.')).toBeVisible();
  await screenshots(page, 'several-drafts');
  await button(page, 'Confirm 2 of 3').click();
  await expect(page.getByText('1 dive to check')).toBeVisible();
  await expect(page.getByText('Max depth is missing.')).toBeVisible();
});
