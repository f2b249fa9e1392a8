import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { newId } from '@scuba-social/core/common';
import { TEST_CARDS } from '@scuba-social/core/money';
import { publishTrip } from '../apps/server/src/features/offerings/testing/index.ts';
import { openShop } from '../apps/server/src/features/operators/testing/index.ts';
import { type FakeStripe, startFakeStripe } from '../apps/server/src/infra/providers/payments/testing/fake-stripe.ts';
import { holdSeats, payShare } from '../apps/server/src/workflows/booking/testing/index.ts';
import { DESKTOP, expect, expectAccessible, goOffline, screenshots, test } from './support/index.ts';

const POUND_SHOP = { country: 'GB', currency: 'GBP', timeZone: 'Europe/London', location: 'Plymouth' };
const tripOf = async (server, options = {}) =>
  publishTrip(server, { shop: await openShop(server, POUND_SHOP), ...options });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
/** Screens further back in the stack stay in the page, hidden. */
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function addGuest(page: Page, name: string) {
  await button(page, 'Add participant').click();
  await page.getByLabel('Full name of participant 2').fill(name);
}

async function payAndConfirm(page: Page, amount: string) {
  await button(page, `Pay ${amount}`).click();
  await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Group code').fill(code);
  await button(page, 'Find group').click();
}

test('acceptance 7: two people are refused when five of six seats are booked', async ({ server, signUp, openAs }) => {
  const { offering, slot } = await tripOf(server);
  const earlier = await signUp();
  await payShare(server, earlier, await holdSeats(earlier, slot, 5), 'full');
  const page = await openAs(await signUp({ displayName: 'Ana Reyes' }), `/offerings/${offering.id}`);

  await button(page, 'Book').click();
  await addGuest(page, 'Ben Okoro');
  await button(page, 'Continue to payment').click();

  await expect(shown(page, 'Not enough seats: only 1 seat is left.')).toBeVisible();
  await expect(page.getByLabel('Full name of participant 2')).toHaveValue('Ben Okoro');
  expect(await earlier.get(`/api/slots/${slot.id}`)).toMatchObject({ booked: 5 });
  await expectAccessible(page);
});

test('acceptance 8: a 25% deposit on 200.00 leaves 150.00, and paying that makes it paid', async ({
  server,
  signUp,
  openAs,
}) => {
  const { offering } = await tripOf(server);
  const ana = await signUp({ displayName: 'Ana Reyes' });
  const page = await openAs(ana, `/offerings/${offering.id}`);
  await button(page, 'Book').click();
  await button(page, 'Continue to payment').click();
  await expect(page.getByRole('timer')).toContainText(/1[0-4]:\d\d/);
  await expect(shown(page, 'Test payments: no money moves')).toBeVisible();
  await screenshots(page, 'pay');
  await expectAccessible(page);

  await payAndConfirm(page, '£50.00');

  await expect(shown(page, 'Deposit paid')).toBeVisible();
  await expect(shown(page, '£150.00')).toBeVisible();
  expect((await ana.get('/api/bookings')).items).toMatchObject([{ status: 'deposit_paid', balanceMinor: 15_000 }]);
  await screenshots(page, 'confirmation');

  await button(page, 'View booking').click();
  await link(page, 'Pay balance').click();
  await payAndConfirm(page, '£150.00');

  await expect(shown(page, 'Paid')).toBeVisible();
  expect((await ana.get('/api/bookings')).items).toMatchObject([{ status: 'paid', paidMinor: 20_000 }]);
});

test('acceptance 9: a declined card leaves the booking pending, and the seat is released after 15 minutes', async ({
  server,
  signUp,
  openAs,
}) => {
  const { slot } = await tripOf(server, { capacity: 1 });
  const ana = await signUp();
  const booking = await holdSeats(ana, slot);
  const page = await openAs(ana, `/bookings/${booking.id}/pay`);

  await page.getByLabel('Card number').fill(TEST_CARDS.declined);
  await button(page, 'Pay £50.00').click();

  await expect(shown(page, 'Your card was declined.')).toBeVisible();
  await screenshots(page, 'declined');
  expect(await ana.get(`/api/slots/${slot.id}`)).toMatchObject({ seatsLeft: 0 });

  server.clock.advance({ minutes: 15 });
  await page.goto(`/bookings/${booking.id}`);

  await expect(shown(page, 'Your hold has lapsed')).toBeVisible();
  await expect(shown(page, 'Pending payment')).toBeVisible();
  expect(await ana.get(`/api/slots/${slot.id}`)).toMatchObject({ seatsLeft: 1 });
});

test('acceptance 10: a second diver enters the group code and appears as a participant', async ({
  server,
  signUp,
  openAs,
}) => {
  const ana = await signUp({ displayName: 'Ana Reyes' });
  const booking = await payShare(server, ana, await holdSeats(ana, (await tripOf(server)).slot), 'deposit');
  const leads = await openAs(ana, `/bookings/${booking.id}`);
  const page = await openAs(await signUp({ displayName: 'Ben Okoro' }), '/bookings');

  await link(page, 'Join with code').click();
  await enterCode(page, 'AAAAAAAA');
  await expect(shown(page, 'Code not found')).toBeVisible();
  await screenshots(page, 'code');
  await enterCode(page, booking.groupCode.toLowerCase());
  await button(page, 'Join group').click();

  await expect(button(page, 'Pay £50.00')).toBeVisible();
  await expect(leads.getByRole('group', { name: 'Ben Okoro' })).toContainText('Awaiting payment');
});

test('journey: group trip', async ({ server, signUp, openAs }) => {
  const extras = [{ id: newId(), name: 'Nitrox', priceMinor: 1200 }];
  const { shop, path, offering } = await tripOf(server, { extras, minCertLevel: 1 });
  await shop.owner.put(`${path}/status`, { status: 'archived' });
  const desk = await openAs(shop.owner, `/business/${shop.id}/offerings/${offering.id}`, { viewport: DESKTOP });
  const row = desk.getByTestId('screen-BookingManager').getByRole('link', { name: /Ana Reyes/ });

  await test.step('the shop publishes', async () => {
    await button(desk, 'Publish').click();
    await expect(button(desk, 'Publish')).toBeHidden();
    await desk.goto(`/business/${shop.id}/bookings`);
    await expect(shown(desk, 'No bookings here yet')).toBeVisible();
  });

  const ana = await openAs(await signUp({ displayName: 'Ana Reyes' }), '/bookings');
  const code = await test.step('the lead books two seats on deposit', async () => {
    await link(ana, 'Find a trip').click();
    await link(ana, /Two-tank reef trip/).click();
    await button(ana, 'Book').click();
    await ana.getByRole('checkbox', { name: 'Nitrox, £12.00' }).click();
    await button(ana, /^Rental sizes/).click();
    await button(ana, 'BCD: None').click();
    await ana.getByRole('radio', { name: 'M', exact: true }).click();
    await screenshots(ana, 'book');
    await addGuest(ana, 'Ben Okoro');
    await button(ana, 'Continue to payment').click();
    await expect(row).toContainText('Pending payment');
    await payAndConfirm(ana, '£103.00');
    await expect(row).toContainText('Deposit paid');
    await screenshots(desk, 'manager');
    await expectAccessible(desk);
    await row.click();
    return ana.getByTestId('group-code').innerText();
  });
  const atDesk = (name: string) => desk.getByRole('group', { name });
  await expect(atDesk('Ana Reyes')).toContainText('BCD M · Nitrox');

  await test.step('a friend claims the second seat, and pays its balance', async () => {
    const ben = await openAs(await signUp({ displayName: 'Ben' }), `/join?code=${code}`);
    await ben.getByRole('radio', { name: 'I am Ben Okoro' }).click();
    await screenshots(ben, 'join');
    await button(ben, 'Claim this seat').click();
    await expect(shown(ben, 'Waiting for Ana Reyes to approve')).toBeVisible();
    await button(ana, 'View booking').click();
    await expect(button(ana, 'Approve')).toBeVisible();
    await screenshots(ana, 'booking');
    await expectAccessible(ana);
    await button(ana, 'Approve').click();
    await button(ben, 'View booking').click();
    await link(ben, 'Pay balance').click();
    await payAndConfirm(ben, '£150.00');
    await expect(atDesk('Ben Okoro')).toContainText('Nothing due');
  });

  await test.step('another takes a new seat, and pays in full', async () => {
    const cleo = await openAs(await signUp({ displayName: 'Cleo Marsh' }), `/join?code=${code}`);
    await button(cleo, 'Join group').click();
    await expect(atDesk('Cleo Marsh')).toContainText('Awaiting payment');
    await cleo.getByRole('radio', { name: 'Pay in full, £200.00' }).click();
    await payAndConfirm(cleo, '£200.00');
    await expect(atDesk('Cleo Marsh')).toContainText('Nothing due');
  });

  await test.step('the lead pays the rest, and the shop checks her in', async () => {
    await link(ana, 'Pay balance').click();
    await payAndConfirm(ana, '£159.00');
    await expect(shown(desk, 'Paid')).toBeVisible();
    await atDesk('Ana Reyes').getByRole('button', { name: 'Confirm certification' }).click();
    await button(desk, 'Confirm').click();
    await button(desk, 'Check in Ana Reyes').click();
    await expect(atDesk('Ana Reyes')).toContainText('Checked in');
    await screenshots(desk, 'managed');
    await button(ana, 'View booking').click();
    await expect(button(ana, 'Write a review')).toBeVisible();
  });

  expect((await shop.owner.get(`${shop.path}/bookings`)).items).toMatchObject([
    { totalMinor: 61_200, paidMinor: 61_200 },
  ]);
});

test('keeps bookings in a calendar, on a receipt and offline, and shows the refund before cancelling', async ({
  server,
  signUp,
  openAs,
}) => {
  const { slot, addSlot } = await tripOf(server, { title: 'Wreck, reef; and lunch' });
  const ana = await signUp({ displayName: 'Ana Reyes' });
  await payShare(server, ana, await holdSeats(ana, slot, 2), 'full');
  await payShare(server, ana, await holdSeats(ana, await addSlot({ startsInHours: 240 })), 'deposit');
  const page = await openAs(ana, '/bookings');
  async function download(name: string) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFile(await file.path(), 'utf8');
  }
  await expect(link(page, /Deposit paid/)).toContainText('£150.00 due');
  await screenshots(page, 'list');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await button(page, /, 1 booking$/)
    .first()
    .click();
  await screenshots(page, 'calendar');
  await expectAccessible(page);
  await link(page, /2 people/).click();

  const event = await download('Add to device calendar');
  expect(event).toContain(`DTSTART:${slot.startAt.replace(/[-:]|\.000/g, '')}`);
  expect(event).toContain('SUMMARY:Wreck\\, reef\\; and lunch');

  await button(page, 'Edit Guest 1').click();
  await page.getByLabel('Full name').fill('Ben Okoro');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Ben Okoro' })).toBeVisible();

  await button(page, 'Cancel booking').click();
  await page.getByRole('checkbox', { name: /Lead Diver/ }).click();
  await expect(page.getByRole('dialog').getByText('£200.00', { exact: true })).toBeVisible();
  await screenshots(page, 'cancel');
  await button(page, 'Cancel 1 seat').click();
  await expect(shown(page, 'Refund')).toBeVisible();
  await expect(shown(page, '-£200.00')).toBeVisible();
  await page.getByRole('link', { name: 'Receipt', exact: true }).click();
  await expect(button(page, 'Save a copy')).toBeVisible();
  await screenshots(page, 'receipt');
  expect(await download('Save a copy')).toContain('Full payment');

  await goOffline(page);
  await page.goto('/bookings');
  await link(page, /Deposit paid/).click();
  await link(page, 'Pay balance').click();
  await button(page, 'Pay £150.00').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
});

const testWithStripe = test.extend<{ stripe: FakeStripe }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async stripe({}, use) {
    const stripe = await startFakeStripe();
    await use(stripe);
    stripe.close();
  },
  serverEnv: ({ stripe }, use) => use(stripe.env),
});

testWithStripe(
  'pays on the page that Stripe hosts, and confirms by polling when no webhook comes',
  async ({ server, stripe, signUp, openAs }) => {
    const shop = await openShop(server, POUND_SHOP);
    stripe.finishOnboarding(stripe.all('account')[0].id);
    await shop.owner.post(`${shop.path}/payout-account`);
    const ana = await signUp();
    const booking = await holdSeats(ana, (await publishTrip(server, { shop })).slot);
    const page = await openAs(ana, `/bookings/${booking.id}/pay`);
    await page.route('https://checkout.example/*', (route) =>
      route.fulfill({ contentType: 'text/html', body: 'Checkout' }),
    );

    await button(page, 'Pay £50.00').click();
    await page.waitForURL('https://checkout.example/*');
    await page.goto(stripe.requests.find(({ params }) => params.success_url).params.success_url);
    await expect(shown(page, 'Payment processing')).toBeVisible();
    stripe.enterCard(stripe.all('checkout.session')[0].id, 'accepted');

    await expect(page.getByRole('heading', { name: "You're booked" })).toBeVisible();
  },
);
