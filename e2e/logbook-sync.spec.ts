import type { Page } from '@playwright/test';
import { diveRow, fill, logDive, saveDive, serverDives, uploadDives } from './logbook/steps.ts';
import { type Diver, expect, goOffline, goOnline, screenshots, test } from './support/index.ts';

const SYNCED = { name: 'Synced' };

async function editDive(page: Page, site: string, edit: () => Promise<void>) {
  await diveRow(page, site).click();
  await page.getByRole('link', { name: 'Edit dive' }).click();
  await edit();
  await saveDive(page);
  await page.getByRole('button', { name: 'Back' }).click();
}

async function signOut(page: Page, warning: RegExp) {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText(warning)).toBeVisible();
  await page.getByRole('dialog').or(page.getByRole('alertdialog')).getByRole('button', { name: 'Sign out' }).click();
}

async function signIn(page: Page, { email, password }: Diver) {
  await fill(page, { 'E-mail': email, Password: password });
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('acceptance 3: a dive saved offline is local, and synced after reconnecting', async ({ signUp, openAs }) => {
  const ana = await signUp();
  const page = await openAs(ana);
  await goOffline(page);

  await logDive(page, { Site: 'Blue Hole' });
  await expect(diveRow(page, 'Blue Hole')).toContainText('Local');
  expect(await serverDives(ana)).toEqual([]);

  await goOnline(page);
  await expect(diveRow(page, 'Blue Hole').getByRole('img', SYNCED)).toBeVisible();
  expect(await serverDives(ana)).toMatchObject([{ siteName: 'Blue Hole' }]);
});

test('shows a failed sync as an error, with a retry', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/log', { serviceWorkers: 'block' });
  await page.route('**/api/sync', (route) => route.abort());

  await logDive(page, { Site: 'Blue Hole' });
  await expect(diveRow(page, 'Blue Hole')).toContainText('Sync error');
  await screenshots(page, 'log-sync-error');

  await page.getByRole('button', { name: 'Retry' }).focus();
  await page.unroute('**/api/sync');
  await page.keyboard.press('Enter');
  await expect(diveRow(page, 'Blue Hole').getByRole('img', SYNCED)).toBeVisible();
});

test('journey: liveaboard week', async ({ signUp, openAs }) => {
  const ana = await signUp();
  await uploadDives(ana, [
    { siteName: 'Checkout Bay', startAt: '2026-05-01T09:00:00' },
    { siteName: 'Elphinstone', startAt: '2026-05-02T09:00:00' },
  ]);
  const [phone, tablet] = [await openAs(ana), await openAs(ana)];
  for (const device of [phone, tablet]) {
    await expect(diveRow(device, 'Elphinstone')).toBeVisible();
    await goOffline(device);
  }

  await logDive(phone, { Site: 'Daedalus', Date: '2026-05-03' }, { withPhoto: true });
  await logDive(tablet, { Site: 'Big Brother', Date: '2026-05-04' }, { withPhoto: true });
  await editDive(phone, 'Elphinstone', () =>
    fill(phone, { Notes: 'A longimanus under the boat', 'Water temperature': '25' }),
  );
  await editDive(tablet, 'Elphinstone', async () => {
    await tablet.getByRole('button', { name: 'Buddies, trip and tags' }).click();
    await fill(tablet, { Buddies: 'Ben', 'Water temperature': '26' });
  });
  await diveRow(tablet, 'Checkout Bay').click();
  await tablet.getByRole('button', { name: 'Dive actions' }).click();
  await tablet.getByText('Delete dive').click();
  await expect(tablet.getByText('Dive moved to the bin')).toBeVisible();

  for (const [device, site] of [
    [phone, 'Daedalus'],
    [tablet, 'Big Brother'],
  ] as const) {
    await device.reload();
    await expect(diveRow(device, site)).toContainText('Local');
    await goOnline(device);
    await expect(diveRow(device, site).getByRole('img', SYNCED)).toBeVisible();
  }

  for (const device of [phone, tablet]) {
    await expect(device.getByRole('link', { name: /^#\d/ })).toHaveText([
      /#3 Big Brother/,
      /#2 Daedalus/,
      /#1 Elphinstone/,
    ]);
    await diveRow(device, device === phone ? 'Big Brother' : 'Daedalus').click();
    await expect(device.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toHaveJSProperty(
      'complete',
      true,
    );
    await expect(device.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await device.getByRole('button', { name: 'Back' }).click();
    await diveRow(device, 'Elphinstone').click();
    for (const text of ['A longimanus under the boat', 'Ben', '26 °C', '25 °C'])
      await expect(device.getByText(text, { exact: true })).toBeVisible();
  }
  await screenshots(phone, 'dive-conflict');
  await phone.getByRole('button', { name: 'Use that instead' }).click();
  await expect(tablet.getByRole('group', { name: 'Water' })).toContainText('25 °C');
  await phone.goto('/log/bin');
  await expect(phone.getByRole('button', { name: 'Restore Checkout Bay' })).toBeVisible();
});

test('keeps unsynced dives for their account, and shows and uploads nothing of them to the next', async ({
  signUp,
  openAs,
}) => {
  const [ana, ben] = [await signUp(), await signUp()];
  const page = await openAs(ana);
  await goOffline(page);
  await logDive(page, { Site: 'Secret Reef' }, { withPhoto: true });
  await signOut(page, /1 change has not synced/);
  await goOnline(page);

  await signIn(page, ben);
  await page
    .getByRole('link', { name: 'Log', exact: true })
    .or(page.getByRole('tab', { name: 'Log' }))
    .click();
  await logDive(page, { Site: 'Public Pier' });
  await expect(diveRow(page, 'Public Pier').getByRole('img', SYNCED)).toBeVisible();
  await expect(page.getByText('Secret Reef')).toBeHidden();
  expect(await serverDives(ben)).toMatchObject([{ siteName: 'Public Pier' }]);
  expect(await serverDives(ana)).toEqual([]);

  await signOut(page, /this device/);
  const databases = () =>
    page.evaluate(async () =>
      (await indexedDB.databases()).map(({ name }) => name).filter((name) => name?.startsWith('account-')),
    );
  await expect.poll(databases).toEqual([`account-${ana.id}`]);
  await signIn(page, ana);
  await expect.poll(() => serverDives(ana)).toMatchObject([{ siteName: 'Secret Reef' }]);
});
