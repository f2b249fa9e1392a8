import type { Page } from '@playwright/test';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { fileReport } from '../apps/server/src/features/reports/testing/index.ts';
import { blankPhoto } from '../apps/server/src/testing/index.ts';
import { expect, expectAccessible, goOffline, goOnline, screenshots, test } from './support/index.ts';

const DENPASAR = { region: 'Denpasar, Indonesia', lat: -8.65, lng: 115.22 };
const MANTA_POINT = starterSiteId('manta-point-nusa');

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name, exact: true });
const screen = (page: Page, name: string) => page.getByTestId(`screen-${name}`);
const banner = (page: Page) => page.getByRole('region', { name: 'New notification' });

test('acceptance 6: a third verification shows "Verified", and the author has no Verify button', async ({
  signUp,
  openAs,
}) => {
  const author = await signUp({ displayName: 'Ana' });
  const { id } = await fileReport(author, { siteId: MANTA_POINT });
  for (const diver of [await signUp(), await signUp()]) await diver.put(`/api/reports/${id}/verification`);

  const authors = await openAs(author, `/reports/${id}`);
  await expect(screen(authors, 'Report').getByText('2 of 3 confirmations')).toBeVisible();
  await expect(button(authors, 'Verify')).toHaveCount(0);

  const third = await openAs(await signUp({ displayName: 'Ben' }), `/reports/${id}`);
  await expect(button(third, 'Verify')).toBeVisible();
  await expect(third.getByText('Verified', { exact: true })).toHaveCount(0);
  await button(third, 'Verify').click();
  await third.getByLabel('Add a comment').fill('They were still there at noon');
  await button(third, 'Send comment').click();

  for (const page of [third, authors]) {
    await expect(screen(page, 'Report').getByText('Verified', { exact: true })).toBeVisible();
    await expect(screen(page, 'Report').getByRole('article')).toContainText('They were still there at noon');
    await expect(button(page, 'Verify')).toHaveCount(0);
  }
  await expectAccessible(third);
  await screenshots(third, 'report');
});

test('journey: plan a dive', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(DENPASAR), '/sites');
  await button(page, 'Near Denpasar').click();
  await page.getByRole('searchbox', { name: 'Region or country' }).fill('komodo');
  await button(page, /^Komodo, Indonesia/).click();
  await button(page, 'Species').click();
  await page.getByRole('searchbox', { name: 'Search species' }).fill('manta');
  await button(page, /^Any “manta”/).click();
  await link(page, /^Manta Alley/).click();
  const saved = page.waitForResponse(/\/favourite$/);
  await button(page, 'Favourite').click();
  await saved;

  const other = await openAs(await signUp({ displayName: 'Wayan' }), new URL(page.url()).pathname);
  await link(other, 'Report').click();
  await button(other, 'Safety').click();
  await other.getByRole('radio', { name: 'Danger' }).click();
  await other.getByLabel('What did you see?').fill('Strong downcurrent at the east channel');
  await expectAccessible(other);
  await screenshots(other, 'report-editor-danger');
  await button(other, 'Send report').click();

  const dangers = page.getByRole('group', { name: 'Dangers' });
  await expect(banner(page)).toContainText('Danger reported at Manta Alley');
  await expect(dangers).toContainText(/Strong downcurrent at the east channel.*Unconfirmed/);
  await expectAccessible(page);
  await screenshots(page, 'site-danger');
  await banner(page).getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Safety report' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(dangers).toBeVisible();

  await button(other, 'More').click();
  await other.getByRole('menuitem', { name: 'Mark as resolved' }).click();
  await expect(dangers).toHaveCount(0);
  await expect(screen(page, 'Site').getByText('Resolved')).toBeVisible();
});

test('a conditions report in feet survives having no signal, updates its site, and is found by the filters', async ({
  signUp,
  openAs,
}) => {
  const neighbour = await signUp({ displayName: 'Tess' });
  await fileReport(neighbour, { lat: -8.75, lng: 115.3, text: 'A mola at the surface' });
  await fileReport(neighbour, { siteId: starterSiteId('thistlegorm'), type: 'equipment', severity: 'warning' });
  const page = await openAs(await signUp({ ...DENPASAR, units: 'imperial' }), '/sites');
  await expect(link(page, 'Notifications')).toBeVisible();
  await screenshots(page, 'sites-header');
  await link(page, 'Reports').click();
  await link(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Choose what this is about.')).toBeVisible();

  const editor = screen(page, 'ReportEditor');
  await editor.getByRole('button', { name: 'Conditions' }).click();
  await editor.getByRole('button', { name: /^Site/ }).click();
  await page.getByRole('searchbox', { name: 'Search sites' }).fill('manta point');
  await button(page, /^Manta Point/)
    .first()
    .click();
  await page.getByLabel('Water temperature').fill('75');
  await page.getByLabel('Visibility').fill('100');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles({
    name: 'reef.jpg',
    mimeType: 'image/jpeg',
    buffer: await blankPhoto().jpeg().toBuffer(),
  });
  await expect(button(page, 'Photo 1')).toBeVisible();
  await screenshots(page, 'report-editor');
  await goOffline(page);
  await button(page, 'Send report').click();
  await expect(editor.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await goOnline(page);
  await button(page, 'Send report').click();

  await expect(screen(page, 'Report').getByText('75 °F · 100 ft visibility')).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await link(page, /Open the site/).click();
  await expect(page.getByRole('group', { name: 'Visibility', exact: true })).toContainText('100 ft');

  await page.goto('/reports');
  const rows = screen(page, 'Reports').locator('a[href^="/reports/"]');
  await expect(rows).toHaveCount(3);
  await expectAccessible(page);
  await screenshots(page, 'reports');
  await button(page, 'Anywhere').click();
  await page.getByRole('menuitem', { name: 'Within 100 mi of Denpasar' }).click();
  await expect(rows).toHaveCount(2);
  await button(page, 'Marine life').click();
  await expect(rows).toHaveText([/A mola at the surface/]);
});

test('a diver reports at a point on the map, corrects it and deletes it', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(), '/report-editor', {
    geolocation: { latitude: -8.79, longitude: 115.52 },
    permissions: ['geolocation'],
  });
  await screen(page, 'ReportEditor').getByRole('button', { name: 'Marine life' }).click();
  await page.getByRole('radio', { name: 'A point on the map' }).click();
  await page.getByLabel('What did you see?').fill('A mola');
  await button(page, 'Send report').click();
  await expect(page.getByText('Say where it was.')).toBeVisible();
  await button(page, 'Use my location').click();
  await expect(page.getByText('8.790° S, 115.520° E')).toBeVisible();
  await button(page, 'Send report').click();
  await expect(
    screen(page, 'Report')
      .getByText(/^Near Manta Point/)
      .first(),
  ).toBeVisible();

  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Edit report' }).click();
  await page.getByLabel('What did you see?').fill('Two molas');
  await button(page, 'Save report').click();
  await expect(screen(page, 'Report').getByText('Two molas')).toBeVisible();
  await screenshots(page, 'report-point');

  await button(page, 'More').click();
  await page.getByRole('menuitem', { name: 'Delete report' }).click();
  await button(page, 'Delete report').click();
  await expect(page.getByRole('heading', { name: 'No reports yet' })).toBeVisible();
});

test('the bell counts what is unread, a tap opens the thing, and a kind can be switched off', async ({
  signUp,
  openAs,
}) => {
  const [ana, ben] = [await signUp(), await signUp({ displayName: 'Ben' })];
  const { id } = await fileReport(ana, { siteId: MANTA_POINT });
  const comment = (text: string) => ben.post(`/api/comments/report/${id}`, { text });
  for (const text of ['How deep?', 'And at what time?', 'I will go tomorrow']) await comment(text);

  const page = await openAs(ana, '/log');
  await expect(link(page, 'Notifications, 3')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
  await screenshots(page, 'bell');
  await link(page, 'Notifications, 3').click();
  await link(page, /How deep\?/).click();
  await expect(page.getByRole('heading', { name: 'Marine life report' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('2 unread')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'inbox');
  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  await link(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect.poll(() => ana.get('/api/notification-settings')).toEqual({ muted: ['comment'] });
  await expectAccessible(page);
  await screenshots(page, 'notification-settings');
  await comment('Anyone there?');
  expect((await ana.get('/api/notifications')).unreadCount).toBe(0);
});
