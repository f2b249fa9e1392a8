import type { Page } from '@playwright/test';
import { makeSite } from '@scuba-social/core/sites';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { importDirectory } from '@scuba-social/server';
import { logDive } from '../apps/server/src/features/sites/testing/index.ts';
import { expect, expectAccessible, goOffline, screenshots, test } from './support/index.ts';

const DENPASAR = { region: 'Denpasar, Indonesia', lat: -8.65, lng: 115.22 };

const found = (page: Page) => page.getByRole('group', { name: 'Sites found' });
const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('search starts from home, and the list follows the filters and the map', async ({ signUp, openAs }) => {
  const page = await openAs(await signUp(DENPASAR), '/sites');
  await expect(found(page).getByRole('link', { name: /^Crystal Bay.*27 km/ })).toBeVisible();
  await expect(button(page, /here\. Zoom in/).first()).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'sites');

  await button(page, 'Near Denpasar').click();
  await page.getByRole('searchbox', { name: 'Region or country' }).fill('komodo');
  await button(page, /^Komodo, Indonesia/).click();
  await button(page, 'Species').click();
  await page.getByRole('searchbox', { name: 'Search species' }).fill('manta');
  await screenshots(page, 'sites-species');
  await button(page, /^Any “manta”/).click();
  await expect(found(page).getByRole('status')).toHaveText('3 sites');
  await button(page, 'Filters').click();
  await button(page, 'Moderate').click();
  await screenshots(page, 'sites-filters');
  await button(page, 'Show 2 sites').click();

  await page.reload();
  await button(page, 'Manta Alley').click();
  await button(page, 'Enlarge the map').click();
  await expect(page.getByRole('link', { name: /^Manta Alley/ })).toBeVisible();
  await screenshots(page, 'sites-selected');
  await button(page, 'Show the list').click();
  await expect(async () => {
    await button(page, 'Zoom in').click();
    await expect(found(page).getByRole('status')).toHaveText('0 sites on the map', { timeout: 1000 });
  }).toPass();
  await button(page, 'List all').click();
  await expect(found(page).getByRole('status')).toHaveText('2 sites');
});

test('a diver favourites and reviews a site, and finds the imported directory with no signal', async ({
  server,
  signUp,
  openAs,
}) => {
  const { id: _, ...values } = makeSite({ id: '', name: 'Petrel Bank', lat: -8.8, lng: 115.5 });
  await importDirectory(server.db, [
    { sites: [{ source: 'osm', key: 'osm-node-1', values }], species: [], surveys: [], credits: [] },
  ]);
  const diver = await signUp(DENPASAR);
  const siteId = starterSiteId('manta-point-nusa');
  const startAt = new Date(Date.now() - 50 * 3_600_000).toISOString().slice(0, 19);
  await logDive(diver, { startAt, siteId, siteName: 'Manta Point', waterTempC: 24, visibility: 'public' });

  const page = await openAs(diver, '/sites');
  await expect(found(page).getByRole('link', { name: /^Petrel Bank/ })).toBeVisible();
  await found(page)
    .getByRole('link', { name: /^Manta Point/ })
    .click();
  await expect(page.getByText('no substitute for a local briefing')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Water', exact: true })).toContainText('24 °C');
  await expect(page.getByText('2 days ago')).toBeVisible();
  await expect(page.getByRole('link', { name: /^Manta Point.*45 min/ })).toBeVisible();
  await button(page, 'Favourite').click();
  await button(page, 'Write a review').click();
  await page.getByRole('radio', { name: '4 of 5 stars' }).click();
  await page.getByLabel('How was it?').fill('Cold, surgy, and six mantas.');
  await screenshots(page, 'site-review');
  await button(page, 'Post review').click();
  await expect(page.getByRole('article')).toContainText('six mantas');
  await expect(page.getByRole('group', { name: '1 review' })).toContainText('4.0');
  await expectAccessible(page);
  await screenshots(page, 'site');

  await page.goBack();
  await goOffline(page);
  await page.reload();
  await expect(found(page).getByRole('link', { name: /^Manta Point.*Favourite/ })).toBeVisible();
  await found(page)
    .getByRole('link', { name: /^Petrel Bank/ })
    .click();
  await expect(page.getByRole('group', { name: 'Depth' })).toContainText('Unknown');
});

test('a diver adds a site on the map, logs a dive there, and corrects another', async ({ server, signUp, openAs }) => {
  const page = await openAs(await signUp({ ...DENPASAR, units: 'imperial' }), '/site-editor');
  await page.getByLabel('Name', { exact: true }).fill('Lantern Ledge');
  await page.getByLabel('Deepest').fill('100');
  await button(page, 'Save site').click();
  await expect(page.getByText('Show where the site is.')).toBeVisible();
  await page.getByRole('region', { name: 'Position map' }).click({ position: { x: 40, y: 240 } });
  await screenshots(page, 'site-editor');
  await button(page, 'Save site').click();
  await expect(page.getByText('Only you can see it until')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Depth' })).toContainText('To 100 ft');

  await page.getByRole('link', { name: 'Log a dive here' }).click();
  await expect(page.getByLabel('Site', { exact: true })).toHaveValue('Lantern Ledge');

  await page.goto(`/site-editor?id=${starterSiteId('zenobia')}`);
  await page.getByRole('radio', { name: 'Hard' }).click();
  await button(page, 'Send correction').click();
  await expect(page.getByText('A moderator will look at it.')).toBeVisible();
  const suggestions = await server.db.selectFrom('siteSuggestions').select('changes').orderBy('id').execute();
  expect(suggestions).toEqual([{ changes: null }, { changes: { difficulty: 'hard' } }]);
});

test('dives get their site from the guide, by position or by name, and appear on my map', async ({
  signUp,
  openAs,
}) => {
  const diver = await signUp();
  await logDive(diver, {
    startAt: '2025-03-01T09:00:00',
    siteName: 'The wreck',
    position: { lat: -8.275, lng: 115.594 },
  });
  const unplaced = await logDive(diver, { startAt: '2025-03-02T09:00:00' });

  const page = await openAs(diver, `/dives/${unplaced.id}`);
  await page.getByRole('link', { name: 'Edit dive' }).click();
  await page.getByLabel('Site', { exact: true }).fill('thistle');
  await screenshots(page, 'dive-site-field');
  await button(page, /^SS Thistlegorm/).click();
  await button(page, /^Save/).click();
  await expect(page.getByLabel('Site', { exact: true })).toBeHidden();

  await page.goto('/log/statistics');
  await button(page, 'Match sites').click();
  await expect(page.getByRole('checkbox', { name: 'USAT Liberty' })).toBeChecked();
  await screenshots(page, 'match-sites');
  await button(page, 'Link 1 dive').click();
  await button(page, 'USAT Liberty').click();
  await expect(page.getByText('USAT Liberty: 1 dive')).toBeVisible();
  await expect(button(page, 'SS Thistlegorm')).toBeAttached();
  await screenshots(page, 'dive-map');
});

test('Back from a site returns to the same place in the list', async ({ page }) => {
  await page.goto('/sites?q=indonesia');
  const site = found(page).getByRole('link', { name: /^Manta Sandy/ });
  await found(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(site).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await site.scrollIntoViewIfNeeded();
  await site.click();
  await expect(page.getByRole('heading', { name: 'Marine life' })).toBeVisible();
  await page.goBack();

  await expect(site).toBeInViewport();
});

test.describe('with map tiles that fail', () => {
  test.use({ serverEnv: { MAP_STYLE_URL: 'http://127.0.0.1/tiles/style.json' }, serviceWorkers: 'block' });

  test('a visitor gets the list, and then the bundled map', async ({ page }) => {
    await page.route('**/tiles/style.json', (route) => route.abort());
    await page.goto('/sites?q=palau');
    await expect(page.getByText("The map couldn't be shown.")).toBeVisible();
    await expect(found(page).getByRole('link', { name: /^Blue Corner/ })).toBeVisible();

    await button(page, 'Retry').click();
    await expect(button(page, 'Peleliu Express')).toBeVisible();
  });
});
