import type { Page } from '@playwright/test';
import { starterSiteId } from '@scuba-social/core/starter-sites';
import { publishTrip } from '../apps/server/src/features/offerings/testing/index.ts';
import { openShop } from '../apps/server/src/features/operators/testing/index.ts';
import { holdSeats } from '../apps/server/src/workflows/booking/testing/index.ts';
import { expect, expectAccessible, screenshots, test } from './support/index.ts';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const control = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).or(page.getByRole('link', { name, exact: true }));
const press = (page: Page, name: string | RegExp) => control(page, name).click();
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
const businessTab = (page: Page) => page.getByRole('navigation', { name: 'Main' }).getByText('Business');

async function check(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, name);
}

test('journey: an owner sets up a shop and publishes a weekly trip', async ({ page, server }) => {
  const credentials = { email: 'owner@example.com', password: 'a long safety stop', transport: 'cookie' };
  await page.request.post('/api/auth/sign-up', { data: credentials });
  await page.goto('/');
  await field(page, 'Display name').fill('Olive');
  await page.getByRole('switch', { name: 'I run a dive shop' }).click();
  await press(page, 'Set up my shop');

  await field(page, 'Business name').fill('Lantern Divers');
  await field(page, 'Town or island').fill('Kralendijk');
  await press(page, /^Country:/);
  await page.getByRole('searchbox').fill('bonai');
  await page.getByRole('radio', { name: 'Bonaire' }).click();
  await expect(control(page, 'Currency: USD')).toBeVisible();
  await expect(control(page, 'Time zone: Kralendijk')).toBeVisible();
  await check(page, 'operator-setup');
  await press(page, 'Open my shop');
  await expect(text(page, '1 of 4 done')).toBeVisible();
  await expect(businessTab(page)).toBeVisible();
  await screenshots(page, 'business-new');

  await press(page, /Publish an offering/);
  await press(page, 'New offering');
  await field(page, 'Title').fill('Two-tank boat');
  await field(page, 'Price per person').fill('95,505');
  await field(page, 'Deposit').fill('120');
  await press(page, /^Extras/);
  await press(page, 'Add an extra');
  await field(page, 'Extra 1').fill('Nitrox');
  await field(page, 'Price 1').fill('12');
  await press(page, 'Save and add dates');
  await expect(text(page, 'Enter a whole percentage from 0 to 100.')).toBeVisible();
  await field(page, 'Price per person').fill('95,50');
  await field(page, 'Deposit').fill('25');
  await check(page, 'offering-editor');
  await press(page, 'Save and add dates');

  await press(page, 'Add dates');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await expect(text(page, /^13 dates/)).toBeVisible();
  const firstDay = await field(page, 'First day').inputValue();
  await check(page, 'add-dates');
  await press(page, 'Add');
  await expect(text(page, 'Added 13 dates.')).toBeVisible();
  await screenshots(page, 'managed-offering');

  await press(page, 'Set up payouts');
  await expect(text(page, 'Test payments: no money moves')).toBeVisible();
  await screenshots(page, 'payout-account');
  await press(page, 'Set up payouts');
  await expect(text(page, /^Active$/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Publish');
  await expect(text(page, /^Published$/)).toBeVisible();

  expect((await server.signedOut.get('/api/offerings?q=bonaire')).items).toMatchObject([
    { priceMinor: 9550, extras: [{ priceMinor: 1200 }], nextStartAt: `${firstDay}T13:00:00.000Z` },
  ]);
});

test('staff join by link, see none of the owner’s sections, and are shut out when removed', async ({
  server,
  signUp,
  openAs,
}) => {
  const { shop, slot } = await publishTrip(server, { startsInHours: 30 });
  await shop.owner.put(`${shop.path}/sites/${starterSiteId('liberty')}`);
  const sam = await signUp({ displayName: 'Sam' });
  const owner = await openAs(shop.owner, `/business/${shop.id}/staff`);
  await press(owner, 'Invite');
  await field(owner, 'Their e-mail').fill('sam.at.work@example.com');
  await press(owner, 'Send invitation');
  const link = await field(owner, 'Invitation link').inputValue();
  await press(owner, 'Done');

  const staff = await openAs(sam, link);
  await press(staff, 'Join the team');
  await expect(text(staff, '0 of 6 taken')).toBeVisible();
  await holdSeats(await signUp(), slot, 2);
  await expect(text(staff, '2 of 6 taken')).toBeVisible();
  await expect(control(staff, /^Payout account/)).toHaveCount(0);
  await check(staff, 'business-staff');

  await press(staff, /^Showcased sites/);
  await press(staff, 'Post conditions at USAT Liberty');
  await field(staff, 'Water temperature').fill('27,5');
  await press(staff, 'Post conditions');
  await expect(text(staff, 'Conditions posted on USAT Liberty.')).toBeVisible();
  await screenshots(staff, 'showcased-sites');

  await expect(control(owner, 'Remove Sam')).toBeVisible();
  await check(owner, 'staff');
  await press(owner, 'Remove Sam');
  await press(owner, 'Remove from staff');
  await expect(staff.getByRole('heading', { name: 'Not allowed' })).toBeVisible();
  await press(staff, 'Back');
  await expect(text(staff, 'You are not on a shop’s team')).toBeVisible();
  await expect(businessTab(staff)).toHaveCount(0);
});

test('an owner who also works elsewhere switches shop, and cannot cut seats that are taken', async ({
  server,
  signUp,
  openAs,
}) => {
  const { shop, slot } = await publishTrip(server, { startsInHours: 30 });
  await holdSeats(await signUp(), slot, 4);
  await (await openShop(server, { name: 'Reef Runners' })).hire(shop.owner);
  const page = await openAs(shop.owner, '/business');

  await press(page, /^Two-tank reef trip/);
  await press(page, 'Departure actions');
  await page.getByText('Offering and dates').click();
  await page.getByRole('button', { name: /4 of 6 taken/ }).click();
  await field(page, 'Seats').fill('3');
  await press(page, 'Save');
  await expect(text(page, '4 seats are taken, so the capacity cannot be lower than 4.')).toBeVisible();
  await field(page, 'Seats').fill('4');
  await press(page, 'Save');
  await expect(text(page, '4 of 4 taken')).toBeVisible();

  await page.goto('/business');
  await press(page, 'Switch shop');
  await page.getByText('Reef Runners').click();
  await expect(page.getByRole('heading', { name: 'Reef Runners' })).toBeVisible();
});

test('a visitor finds a trip by place, kind, date and site, and comes back to it after signing up', async ({
  page,
  server,
  signUp,
}) => {
  const siteId = starterSiteId('liberty');
  const shop = await openShop(server, {
    name: 'Wreck Rats',
    location: 'Tulamben',
    country: 'ID',
    currency: 'JPY',
    timeZone: 'Asia/Makassar',
  });
  const wreck = await publishTrip(server, {
    shop,
    siteId,
    title: 'Dawn wreck',
    priceMinor: 10_000,
    capacity: 1,
    startsInHours: 48,
  });
  await holdSeats(await signUp(), wreck.slot);
  const free = await wreck.addSlot({ startsInHours: 72 });
  await publishTrip(server, { shop, title: 'First bubbles', kind: 'course', startsInHours: 400 });
  await publishTrip(server, { title: 'Keys reef' });
  const cards = page.getByRole('link').filter({ hasText: 'Next:' });
  const expectCards = (...titles: string[]) => expect(cards).toHaveText(titles.map((title) => new RegExp(title)));

  await page.goto('/offerings');
  await expectCards('Keys reef', 'First bubbles', 'Dawn wreck');
  await check(page, 'offerings');
  await page.getByRole('searchbox').fill('indonesia');
  await expectCards('First bubbles', 'Dawn wreck');
  await page.getByText('Courses', { exact: true }).click();
  await expectCards('First bubbles');
  await page.getByText('Courses', { exact: true }).click();
  await page.getByText('Any date').click();
  await page.getByText('Next 7 days').click();
  await expectCards('Dawn wreck');

  await page.goto(`/sites/${siteId}`);
  await press(page, /Dawn wreck/);
  await expect(page.getByRole('radio', { name: /Full/ })).toBeDisabled();
  await expect(page.getByRole('radio', { name: /6 seats left/ })).toBeChecked();
  await expect(text(page, '¥2,500 (25%) holds a seat.')).toBeVisible();
  await check(page, 'offering');

  await press(page, /^Wreck Rats/);
  await expect(text(page, 'First bubbles')).toBeVisible();
  await check(page, 'shop');
  await press(page, 'Back');
  await press(page, 'Book');
  await press(page, 'Create an account');
  await expect(page.getByRole('heading', { name: 'Create an account' })).toBeVisible();
  await field(page, 'E-mail').fill('ana@example.com');
  await field(page, 'Password').fill('a long safety stop');
  await press(page, 'Create account');
  await field(page, 'Display name').fill('Ana');
  await press(page, 'Start my log');
  await expect(page).toHaveURL(new RegExp(`/offerings/${wreck.offering.id}/book.*${free.id}`));
});
