import { randomUUID } from 'node:crypto';
import { appendFile, cp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { outputFolder } from '../scripts/support/builds.ts';
import { DESKTOP, expect, expectAccessible, goOffline, goOnline, test } from './support/index.ts';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true, level: 1 });
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
const control = (page: Page, name: string) => button(page, name).or(page.getByRole('link', { name, exact: true }));

test('each screen has a URL, and Back from a link leads to its parent', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveTitle(/^Settings/);

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/profile');
  await expect(tab(page, 'Profile')).toHaveAttribute('aria-current', 'page');

  await page.getByRole('link', { name: /^Settings/ }).click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(tab(page, 'Profile')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Settings')).toBeVisible();

  await page.goto('/no/such/page');
  await expect(heading(page, 'Not found')).toBeVisible();
  await expectAccessible(page);
});

test("on a desk the sidebar stays, and a change of tab joins the browser's history", async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/profile');
  await page.setViewportSize(DESKTOP);
  await page.getByRole('link', { name: /^Settings/ }).click();
  await expect(page).toHaveURL('/settings');
  await expect(tab(page, 'Profile')).toHaveAttribute('aria-current', 'page');
  await expectAccessible(page);

  await tab(page, 'Log').click();
  await expect(page).toHaveURL('/log');
  await page.goBack();
  await expect(page).toHaveURL('/profile');
});

test("the browser's Back asks before typed text is lost", async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/profile');
  await control(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('Ana');
  await expect(page).toHaveURL('/profile/edit');

  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/profile/edit');
  await expect(page.getByLabel('Display name')).toHaveValue('Ana');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/profile');
});

test('a link opened signed out is kept through a reload and opens after sign-in', async ({ page, signUp }) => {
  const ana = await signUp();
  await page.goto('/settings');
  await expect(page).toHaveURL('/sign-in');
  await page.reload();

  await page.getByLabel('E-mail', { exact: true }).fill(ana.email);
  await page.getByLabel('Password', { exact: true }).fill(ana.password);
  await button(page, 'Sign in').click();

  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('the app can be installed, and opens offline at a screen never visited', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/no/such/page');
  await expect(heading(page, 'Not found')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data ?? '')).toMatchObject({ display: 'standalone', start_url: '/' });

  await goOffline(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await goOnline(page);
  await expect(page.getByText("You're offline")).toBeHidden();

  await goOffline(page);
  await page.goto('/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
});

test.describe('before the app is stored on the device', () => {
  test.use({ serviceWorkers: 'block' });

  test('a screen that failed to download is reported and can be retried', async ({ page, server }) => {
    await page.route('**/screens-*.js', (route) => route.abort());
    await page.goto('/sign-in');
    await expect(button(page, 'Retry')).toBeVisible();
    await expect
      .poll(async () => (await server.db.selectFrom('telemetry').select('entry').execute()).map((row) => row.entry))
      .toMatchObject([
        { name: 'screen_view', properties: { screen: 'SignIn' } },
        { kind: 'crash', screen: 'SignIn' },
      ]);

    await page.unrouteAll();
    await button(page, 'Retry').click();
    await expect(heading(page, 'Sign in')).toBeVisible();
  });
});

test.describe('after a release', () => {
  const webDir = join(tmpdir(), `scuba-web-${randomUUID()}`);
  test.use({
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires the pattern
    serverEnv: async ({}, use) => {
      await cp(outputFolder('web'), webDir, { recursive: true, filter: (path) => !/sw\.js\./.test(path) });
      await use({ WEB_DIR: webDir });
      await rm(webDir, { recursive: true });
    },
  });

  test('the new version waits until the user reloads into it', async ({ page }) => {
    const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
    await page.goto('/sign-in');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await appendFile(join(webDir, 'sw.js'), '\n// The next release');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(page.getByText('A new version is ready.')).toBeVisible();
    expect(await isWaiting()).toBe(true);

    await Promise.all([page.waitForEvent('load'), button(page, 'Reload').click()]);
    await expect(heading(page, 'Sign in')).toBeVisible();
    expect(await isWaiting()).toBe(false);
  });
});
