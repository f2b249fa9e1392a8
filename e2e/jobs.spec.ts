import { addCard } from '../apps/server/src/features/certifications/testing/index.ts';
import { postJob } from '../apps/server/src/features/job-board/testing/index.ts';
import { openShop } from '../apps/server/src/features/operators/testing/index.ts';
import { DESKTOP, expect, expectAccessible, screenshots, test } from './support/index.ts';
import { button, choose, link, shown } from './support/locators.ts';

const MADEIRA = {
  name: 'Lobo Divers',
  location: 'Caniço',
  country: 'PT',
  currency: 'EUR',
  timeZone: 'Atlantic/Madeira',
};

test('journey: seasonal job, from posting to hired', async ({ server, signUp, openAs }) => {
  const shop = await openShop(server, MADEIRA);
  const year = new Date().getUTCFullYear() + 1;
  const ana = await signUp({ displayName: 'Ana Reyes' });
  await addCard(ana, { level: 'Divemaster' });
  const seeker = await openAs(ana, '/profile');
  const employer = await openAs(shop.owner, '/business', { viewport: DESKTOP });

  await test.step('a seeker saves a search that has no results yet', async () => {
    await link(seeker, /^Jobs/).click();
    await seeker.getByLabel('Location').fill('Portugal');
    await button(seeker, 'Seasonal').click();
    await button(seeker, 'Save this search').click();
    await expect(link(seeker, 'Search saved')).toBeVisible();
  });

  await test.step('the shop posts a job', async () => {
    await link(employer, /^Job posts/).click();
    await link(employer, 'Post a job').click();
    await employer.getByLabel('Title').fill('Summer dive guide');
    await choose(employer, 'Category', 'Divemaster or guide');
    await choose(employer, 'Type', 'Seasonal');
    await employer.getByLabel('Description').fill('Lead two boat dives a day in the Garajau reserve.');
    await employer.getByLabel('Starts').fill(`${year}-05-01`);
    await employer.getByLabel('Ends').fill(`${year}-10-31`);
    await employer.getByRole('textbox', { name: /^Pay/ }).fill('1200');
    await employer.getByRole('textbox', { name: /^Up to/ }).fill('1.450,50');
    await choose(employer, 'Housing', 'Housing provided');
    await choose(employer, 'Required rating', /^Divemaster/);
    await screenshots(employer, 'job-editor');
    await button(employer, 'Post job').click();
    await expect(shown(employer, 'Nobody has applied yet')).toBeVisible();
  });

  await test.step('the seeker hears of it, fills in a profile, previews it and applies', async () => {
    await expect.poll(async () => (await ana.get('/api/notifications')).items).toHaveLength(1);
    await seeker.goto('/notifications');
    await shown(seeker, 'New job: Summer dive guide').click();
    await expect(shown(seeker, '€1,200.00 to €1,450.50 a month')).toBeVisible();
    await screenshots(seeker, 'job');
    await expectAccessible(seeker);
    await link(seeker, 'Apply').click();
    await seeker.getByLabel('Message to the employer').fill('I guided in the Azores for two summers.');
    await link(seeker, 'Edit job profile').click();
    await seeker.getByLabel('Summary').fill('Calm guide who finds nudibranchs.');
    await button(seeker, 'Add a position').click();
    await seeker.getByLabel('Role').fill('Dive guide');
    await seeker.getByLabel('From year').fill('2024');
    await screenshots(seeker, 'job-profile');
    await button(seeker, 'Save').click();
    await expect(shown(seeker, '2024 to now')).toBeVisible();
    await expect(shown(seeker, 'PADI Divemaster, no. 1904EX5512')).toBeVisible();
    await screenshots(seeker, 'apply');
    await button(seeker, 'Send application').click();
    await expect(seeker).toHaveURL(/\/messages\//);
    await expect(shown(seeker, 'Ana Reyes’s job profile')).toBeVisible();
  });

  await test.step('the owner reads it, hires, invites and closes the job', async () => {
    await seeker.goto('/jobs?view=applications');
    await expect(shown(seeker, 'Applied')).toBeVisible();
    await button(employer, 'Profile').click();
    await expect(shown(employer, 'Calm guide who finds nudibranchs.')).toBeVisible();
    await employer.keyboard.press('Escape');
    await button(employer, 'Set status').click();
    await shown(employer, 'Hired').click();
    await expect(shown(seeker, 'Hired')).toBeVisible();
    await expect(button(employer, 'Invite as staff')).toBeVisible();
    await screenshots(employer, 'applicants');
    await expectAccessible(employer);
    await button(employer, 'Invite as staff').click();
    await button(employer, 'Send invitation').click();
    await expect(shown(employer, 'Invited as staff')).toBeVisible();
    await button(employer, 'Close job').click();
    await expect(shown(employer, 'Closed')).toBeVisible();
  });

  await test.step('the seeker joins the staff', async () => {
    await seeker.goto('/notifications');
    await shown(seeker, 'Lobo Divers has invited you to join its staff').click();
    await button(seeker, 'Join the team').click();
    await expect(shown(employer, 'On your staff')).toBeVisible();
  });
});

test('a visitor filters the board by words, location, type and company, and signs in to apply', async ({
  server,
  page,
}) => {
  const [lobo, lantern] = [await openShop(server, MADEIRA), await openShop(server)];
  await postJob(lobo, {
    title: 'Boat captain',
    type: 'full_time',
    location: 'Caniço',
    country: 'PT',
    payMinMinor: 190_000,
  });
  await postJob(lobo, { title: 'Gear technician', type: 'part_time', location: 'Funchal', country: 'PT' });
  await postJob(lantern, { title: 'Reef guide', housing: 'provided', payMinMinor: 12_000, payPeriod: 'day' });
  const rows = link(page, /Divers ·/);
  await page.goto('/');
  await link(page, 'Jobs in diving').click();
  await expect(rows).toHaveCount(3);
  await screenshots(page, 'jobs');
  await expectAccessible(page);

  await button(page, 'Company').click();
  await shown(page, 'Lobo Divers').click();
  await expect(rows).toHaveText([/Gear technician/, /Boat captain/]);
  await button(page, 'Full-time').click();
  await expect(rows).toHaveText([/Boat captain/]);
  await page.getByLabel('Location').fill('key largo');
  await button(page, 'Clear the search').click();
  await expect(page.getByLabel('Location')).toHaveValue('');
  await page.getByLabel('Keywords').fill('techn');
  await expect(rows).toHaveText([/Gear technician/]);

  await rows.click();
  await link(page, 'Apply').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
