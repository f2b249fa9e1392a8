import type { Page } from '@playwright/test';
import { expect, expectAccessible, goOffline, goOnline, type Product, screenshots, test } from './support/index.ts';

const EMAIL = 'ana@example.com';
const PASSWORD = 'correct horse battery';

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });
const control = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).or(page.getByRole('link', { name, exact: true }));
const press = (page: Page, name: string) => control(page, name).click();
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const tabs = (page: Page) => page.getByRole('navigation', { name: 'Main' });

async function check(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await expectAccessible(page);
  await screenshots(page, name);
}

async function mailedLink(server: Product, address: string, subject: RegExp) {
  const link = () =>
    server.outbox
      .mailsTo(address)
      .findLast((mail) => subject.test(mail.subject))
      ?.text.match(/http\S+/)?.[0];
  await expect.poll(link).toBeDefined();
  return link() ?? '';
}

async function signOut(page: Page) {
  await press(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
}

test('journey: a new diver signs up, sets up a profile and confirms the address', async ({ page, server }) => {
  await page.goto('/');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await check(page, 'sign-in');
  await press(page, 'Create an account');
  await expect(heading(page, 'Create an account')).toBeVisible();
  await field(page, 'E-mail').fill(' Ana@Example.com');
  await field(page, 'Password').fill('short');
  await press(page, 'Create account');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await check(page, 'sign-up');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');

  await press(page, 'Start my log');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await field(page, 'Display name').fill('Ana Reis');
  await page.getByRole('button', { name: /^Home town/ }).click();
  await page.getByRole('searchbox').fill('sao paulo');
  const town = page.getByRole('button', { name: 'São Paulo São Paulo, Brazil' });
  await expect(town).toBeVisible();
  await check(page, 'home-town');
  await town.click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await press(page, 'Wreck');
  await press(page, 'Macro');
  await check(page, 'onboarding');
  await press(page, 'Start my log');

  await tabs(page).getByRole('link', { name: 'Profile' }).click();
  await expect(page.getByText('São Paulo, Brazil')).toBeVisible();
  await expect(page.getByText('Confirm your e-mail')).toBeVisible();
  await check(page, 'profile');

  await page.goto(await mailedLink(server, EMAIL, /Confirm/));
  await expect(heading(page, 'Address confirmed')).toBeVisible();
  expect(await (await page.request.get('/api/me')).json()).toMatchObject({
    displayName: 'Ana Reis',
    email: EMAIL,
    emailConfirmed: true,
    lat: expect.closeTo(-23.55, 1),
    experienceLevel: 'advanced',
    style: ['wreck', 'macro'],
    defaultVisibility: 'private',
  });
});

test('signs in by phone after a wrong code', async ({ page, server }) => {
  await page.goto('/sign-in/phone');
  await field(page, 'Mobile number').fill('07400 123456');
  await press(page, 'Text me a code');
  await expect(page.getByRole('alert')).toContainText('country code');
  await field(page, 'Mobile number').fill('+44 7400 123456');
  await press(page, 'Text me a code');
  await expect(field(page, '6-digit code')).toBeFocused();

  const code = server.outbox.lastCode('+447400123456');
  await field(page, '6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await check(page, 'phone-code');
  await field(page, '6-digit code').fill(code);

  await expect(heading(page, 'Welcome aboard')).toBeVisible();
});

test('a password reset leaves another device usable until it signs in again', async ({
  page,
  server,
  signUp,
  openAs,
}) => {
  const ana = await signUp();
  const laptop = await openAs(ana, '/settings');
  await expect(heading(laptop, 'Settings')).toBeVisible();

  await page.goto('/forgot-password');
  await field(page, 'E-mail').fill(ana.email);
  await press(page, 'Send link');
  await expect(heading(page, 'Check your e-mail')).toBeVisible();
  await page.goto(await mailedLink(server, ana.email, /Reset/));
  await field(page, 'New password').fill(PASSWORD);
  await press(page, 'Save and sign in');
  await expect(tabs(page)).toBeVisible();

  await laptop.getByRole('radio', { name: 'Imperial' }).click();
  await expect(laptop.getByText('Your sign-in has ended')).toBeVisible();
  await check(laptop, 'expired');
  await press(laptop, 'Sign in again');
  await field(laptop, 'Password').fill(PASSWORD);
  await press(laptop, 'Sign in');

  await expect(heading(laptop, 'Settings')).toBeVisible();
  await expect(laptop.getByText('Your sign-in has ended')).toBeHidden();
  await expect.poll(async () => (await (await page.request.get('/api/me')).json()).units).toBe('imperial');
});

test('settings changed offline survive a reload and reach the other device', async ({ signUp, openAs }) => {
  const ana = await signUp();
  const page = await openAs(ana, '/settings');
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  await check(page, 'settings');
  const laptop = await openAs(ana, '/settings');
  await expect(laptop.getByRole('radio', { name: 'Private' })).toBeChecked();

  await goOffline(page);
  await page.getByRole('radio', { name: 'Friends' }).click();
  await field(page, 'Dives before this log').fill('1.000');
  await expect(page.getByRole('alert')).toContainText('whole number');
  await field(page, 'Dives before this log').fill('598');
  await page.reload();
  await expect(page.getByText('The first one here is #599.')).toBeVisible();
  await goOnline(page);

  await expect(laptop.getByRole('radio', { name: 'Friends' })).toBeChecked();
  await expect(field(laptop, 'Dives before this log')).toHaveValue('598');
});

test('signing out offline signs out every tab at once, and the server later', async ({ server, signUp, openAs }) => {
  const ana = await signUp();
  const page = await openAs(ana, '/settings');
  const sessions = () => server.db.selectFrom('sessions').select('id').execute();
  const before = await sessions();
  const otherTab = await page.context().newPage();
  await otherTab.goto('/profile');
  await expect(heading(otherTab, 'Profile')).toBeVisible();

  await goOffline(page);
  await signOut(page);

  await expect(heading(otherTab, 'Sign in')).toBeVisible();
  // This request goes round the page, so it has a connection, and whatever cookies are left.
  expect((await page.request.get('/api/me')).status()).toBe(401);
  await goOnline(page);
  await expect.poll(sessions).toHaveLength(before.length - 1);
});

test('with the server out of reach, the saved profile opens and offers a retry', async ({ signUp, openAs }) => {
  const ana = await signUp({ displayName: 'Ana' });
  const page = await openAs(ana, '/profile', { serviceWorkers: 'block' });
  await expect(heading(page, 'Ana')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket('**/api/**', (socket) => socket.close());
  await page.reload();
  await expect(heading(page, 'Ana')).toBeVisible();
  await expect(page.getByText("We can't reach the server")).toBeVisible();
  await ana.patch('/api/me', { displayName: 'Ana Reis' });
  await page.unrouteAll();
  await press(page, 'Retry');

  await expect(heading(page, 'Ana Reis')).toBeVisible();
});

test.describe('the demo', () => {
  const account = { email: EMAIL, password: PASSWORD, displayName: 'Ana Reis', description: 'A diver with a full log' };
  test.use({ serverEnv: { DEMO: 'true', DEMO_ACCOUNTS: JSON.stringify([account]) } });

  test('signs in with one tap', async ({ page, server }) => {
    await server.signedOut.post('/api/auth/sign-up', { email: EMAIL, password: PASSWORD });
    await page.goto('/');
    const row = page.getByRole('button', { name: /Ana Reis/ });
    await expect(row).toBeVisible();
    await screenshots(page, 'demo-sign-in');
    await row.click();

    await expect(heading(page, 'Welcome aboard')).toBeVisible();
  });
});
