import type { Page } from '@playwright/test';
import { FAKE_PIN, fakePelagic, fakeShearwater, planDives } from '@scuba-social/dive-io/computers/testing';
import { expect, expectAccessible, screenshots, test } from './support/index.ts';
import { attachRadio } from './support/radio.ts';

const press = (page: Page, name: string | RegExp): Promise<void> => page.getByRole('button', { name }).click();

test.describe('in the demo', () => {
  test.use({ serverEnv: { DEMO: 'true' } });

  test('acceptance 4: importing the same computer dive twice skips it as a duplicate', async ({
    signUp,
    openAs,
    server,
  }) => {
    const ana = await signUp();
    const page = await openAs(ana, '/log/computer');
    await press(page, /Try a simulated computer/);
    await press(page, 'Import 5 dives');
    await press(page, 'Confirm all');
    await expect(page.getByText('No drafts to check')).toBeVisible();

    await page.goBack();
    await press(page, 'More for Simulated Shearwater Perdix 2');
    await page.getByText('Download all again').click();

    await expect(page.getByText('Downloaded 5 dives. 5 duplicates skipped.')).toBeVisible();
    await expect(page.getByText('Skipped: already in your log')).toHaveCount(5);
    await expect(page.getByRole('checkbox')).toHaveCount(0);
    await screenshots(page, 'computer-skipped');
    await expect
      .poll(() => server.db.selectFrom('dives').select('id').where('userId', '=', ana.id).execute())
      .toHaveLength(5);
  });
});

test('journey: download my computer', async ({ signUp, openAs }) => {
  const i330r = fakePelagic('Aqualung i330R');
  const page = await openAs(await signUp(), '/log');
  const radio = await attachRadio(page, i330r.load(planDives(3)).device);
  await page.reload();

  await page.getByRole('link', { name: 'Import from computer' }).click();
  await expect(page.getByText('Connect your dive computer')).toBeVisible();
  await expect(page.getByText('Try a simulated computer')).toHaveCount(0);
  await screenshots(page, 'computer-first');
  await press(page, 'Find my computer');

  await page.getByLabel('PIN').fill('111111');
  await press(page, /^Pair$/);
  await expect(page.getByText('The computer refused that PIN')).toBeVisible();
  await screenshots(page, 'computer-pin');
  await page.getByLabel('PIN').fill(FAKE_PIN);
  await press(page, /^Pair$/);

  await expect(page.getByText('Downloaded 3 dives.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Aqualung i330R' })).toBeVisible();
  await page.getByRole('checkbox', { name: /56 min/ }).click();
  await expectAccessible(page);
  await screenshots(page, 'computer-inbox');
  await press(page, 'Import 2 dives');

  await expect(page.getByText('2 dives to check')).toBeVisible();
  await press(page, 'Confirm all');
  await page.getByRole('link', { name: 'Open my log' }).click();
  await expect(page.getByRole('link', { name: /#2.*41 min/ })).toBeVisible();

  // The next day: the unticked dive is still there, no PIN is asked for, and only the new dive is fetched.
  radio.device = i330r.load(planDives(4)).device;
  await page.goto('/log/computer');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await press(page, /Download new dives/);
  await expect(page.getByText('Downloaded 1 dive.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(2);

  await page.goto('/settings');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(/\b2 /);
});

test('a download that is cancelled, and then loses its link, ends with every dive once', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/log/computer');
  const { device, raws } = fakeShearwater.load(planDives(5));
  const radio = await attachRadio(page, device);
  await page.reload();
  const dives = page.getByRole('checkbox');

  radio.onWrite = (packet) => (asksForDive(packet, raws.length - 3) ? 'hang' : 'answer');
  await press(page, 'Find my computer');
  await expect(page.getByText('Downloading dive 3 of 5')).toBeVisible();
  await screenshots(page, 'computer-running');
  await press(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Import 2 dives' })).toBeVisible();

  radio.onWrite = (packet) => (asksForDive(packet, 0) ? 'drop link' : 'answer');
  await press(page, /Download new dives/);
  await expect(page.getByRole('alert')).toContainText('The connection to the computer was lost');
  await expect(dives).toHaveCount(4);
  await screenshots(page, 'computer-failed');

  radio.onWrite = () => 'answer';
  await press(page, 'Try again');
  await expect(page.getByText('Downloaded 1 dive.')).toBeVisible();
  await expect(dives).toHaveCount(5);
});

/** Whether this is a Shearwater request to open a dive, counted from the oldest. */
function asksForDive(packet: number[], index: number): boolean {
  return Buffer.from(packet).includes(Buffer.from([0x35, 0x10, 0x34, 0x80, 0, 0, index]));
}

test('a browser without Bluetooth says so, and offers to import a file', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/log/computer');
  await page.addInitScript(() => Object.defineProperty(navigator, 'bluetooth', { value: undefined }));
  await page.reload();

  await expect(page.getByText('This browser has no Bluetooth')).toBeVisible();
  await screenshots(page, 'computer-no-bluetooth');
  await page.getByRole('link', { name: 'Import a file' }).click();
  await expect(page).toHaveURL(/\/log\/import$/);
});
