import { newId } from '@scuba-social/core/common';
import { aTank, someSamples } from '@scuba-social/core/logbook/testing';
import { addPhoto, diveRow, figure, fill, logDive, saveDive, serverDives, uploadDives } from './logbook/steps.ts';
import { expect, expectAccessible, goOffline, screenshots, test } from './support/index.ts';

test('acceptance 1: a new account logs 18 m for 45 min as dive #1', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp());
  await expect(page.getByRole('link', { name: 'Log your first dive' })).toBeVisible();
  await screenshots(page, 'log-empty');

  await logDive(page, { Site: 'House Reef', 'Max depth': '18', 'Bottom time': '45' });

  await expect(diveRow(page, /#1 House Reef/)).toContainText(/18 m.*45 min/);
  await page.getByRole('link', { name: 'Statistics' }).click();
  await expect(page.getByRole('heading', { name: 'Dives per month' })).toBeVisible();
  await expect(figure(page, 'Bottom time')).toContainText('45 min');
});

test('acceptance 2: an average deeper than the maximum blocks saving', async ({ signUp, openAs }) => {
  const ana = await signUp();
  const page = await openAs(ana, '/log/new');

  await fill(page, { 'Max depth': '10', 'Average depth': '12', 'Bottom time': '40' });
  await page.getByRole('button', { name: 'Save dive' }).click();

  await expect(page.getByText('Average depth cannot be deeper than max depth.')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'editor-error');
  expect(await serverDives(ana)).toEqual([]);
  await fill(page, { 'Max depth': '18,5' });
  await expect(page.getByText('Average depth cannot be deeper than max depth.')).toBeHidden();
  await saveDive(page);
  await expect.poll(() => serverDives(ana)).toMatchObject([{ maxDepthM: 18.5, avgDepthM: 12 }]);
});

test('keeps every field through a reload, in feet and psi', async ({ signUp, openAs }) => {
  const ana = await signUp({ units: 'imperial' });
  const page = await openAs(ana, '/log/new');
  await fill(page, {
    Site: 'Molokini',
    'Max depth': '100',
    'Average depth': '60',
    'Bottom time': '45',
    'Water temperature': '32',
  });
  await page.getByRole('button', { name: 'Gas and tanks' }).click();
  await page.getByRole('button', { name: 'Add a tank' }).click();
  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'AL80' }).click();
  await fill(page, { 'Start pressure': '3,000', 'End pressure': '1000' });
  await page.getByRole('button', { name: 'Sightings' }).click();
  await fill(page, { 'What did you see?': 'whale sh' });
  await screenshots(page, 'editor-open');
  await page.getByRole('button', { name: /Whale shark/i }).click();
  await fill(page, { 'What did you see?': 'Something purple' });
  await page.getByRole('button', { name: 'Buddies, trip and tags' }).click();
  await fill(page, { Buddies: 'Ben, Cleo', Trip: 'Maui', Tags: 'boat' });
  await expectAccessible(page);
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Photo 1' }).locator('img')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('Max depth')).toHaveValue('100');
  await saveDive(page);

  await diveRow(page, /Molokini.*100 ft/).click();
  await expect(figure(page, 'SAC')).toContainText('0.42 cu ft/min');
  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(await serverDives(ana)).toMatchObject([
    {
      maxDepthM: 30.48,
      waterTempC: 0,
      trip: 'Maui',
      tags: ['boat'],
      tanks: [{ name: 'AL80', volumeL: 11.1, o2Pct: 21 }],
      buddies: [{ name: 'Ben' }, { name: 'Cleo' }],
      sightings: [{ scientificName: 'Rhincodon typus' }, { commonName: 'Something purple', speciesKey: null }],
      photos: [{ order: 0 }],
    },
  ]);
  await page.getByRole('link', { name: 'Edit dive' }).click();
  await expect(page.getByRole('textbox', { name: 'Max depth' })).toHaveValue('100');
});

test('searches, filters, bins and restores with no signal', async ({ signUp, openAs }) => {
  const ana = await signUp({ divesBeforeLog: 598 });
  const manta = { id: newId(), speciesKey: null, scientificName: 'Mobula alfredi', commonName: 'Reef manta', count: 2 };
  await uploadDives(ana, [
    {
      siteName: 'Blue Corner',
      startAt: '2026-04-01T07:30:00',
      utcOffsetMin: 540,
      sightings: [manta],
      trip: 'Palau',
      samples: someSamples(),
    },
    {
      siteName: 'Île Maïre',
      startAt: '2026-06-10T10:00:00',
      favourite: true,
      buddies: [{ id: newId(), name: 'Søren', userId: null }],
    },
  ]);
  const page = await openAs(ana, '/log', { timezoneId: 'America/Los_Angeles', locale: 'en-GB' });
  await expect(diveRow(page, /#599 Blue Corner/)).toContainText(/1 Apr 2026 · 0?7:30/);
  await goOffline(page);
  await page.reload();
  const rows = page.getByRole('link', { name: /^#\d/ });

  for (const [text, found] of [
    ['ile mai', 'Île Maïre'],
    ['mobula', 'Blue Corner'],
    ['soren', 'Île Maïre'],
  ] as const) {
    await page.getByLabel('Search dives').fill(text);
    await expect(rows).toHaveText([new RegExp(found)]);
  }
  await page.getByLabel('Search dives').fill('"kraken* OR');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Favourites' }).click();
  await expect(rows).toHaveText([/Île Maïre/]);
  await page.getByRole('button', { name: 'Favourites' }).click();
  await page.getByRole('button', { name: 'Dates' }).click();
  await fill(page, { From: '2026-04-01', To: '2026-04-01' });
  await page.getByRole('button', { name: 'Show dives' }).click();
  await expect(rows).toHaveText([/Blue Corner/]);

  await page.goto('/log/trips');
  await page.getByRole('link', { name: /Palau/ }).click();
  await expect(rows).toHaveText([/Blue Corner/]);
  await rows.click();
  await page.getByRole('button', { name: 'Dive actions' }).click();
  await page.getByText('Delete dive').click();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(rows).toHaveText([/#599 Île Maïre/]);

  await page.goto('/log/bin');
  await expect(page.getByText('30 days left')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'bin');
  await page.getByRole('button', { name: 'Restore Blue Corner' }).click();
  await expect(page.getByText('The bin is empty')).toBeVisible();
  await page.goto('/log');
  await expect(rows).toHaveText([/#600 Île Maïre/, /#599 Blue Corner/]);
  await expectAccessible(page);
});

test('scrubs the profile by mouse, keyboard and finger, and marks a fast ascent', async ({ signUp, openAs }) => {
  const ana = await signUp();
  const samples = someSamples().map((sample) =>
    sample.tSec > 1800 ? { ...sample, depthM: Math.min(sample.depthM, 5) } : sample,
  );
  const [dive] = await uploadDives(ana, [{ samples, tanks: [aTank()] }]);
  const page = await openAs(ana, `/dives/${dive?.id}`, { hasTouch: true });
  const profile = page.getByRole('slider', { name: 'Depth profile' });
  await expect(page.getByText('Fast ascent, over 18 m a minute')).toBeVisible();

  await profile.hover();
  await expect(profile).toContainText(/17\.\d m.*2\d:\d\d.*24(\.\d)? °C.*13\d bar/s);
  await expectAccessible(page);
  await profile.press('End');
  await expect(profile).toHaveAttribute('aria-valuetext', '0 m, 45:00, 27 °C, 60 bar');
  await profile.press('ArrowLeft');
  await expect(profile).toContainText('44:30');
  await profile.tap({ position: { x: 10, y: 100 } });
  await expect(profile).toContainText('200 bar');
});
