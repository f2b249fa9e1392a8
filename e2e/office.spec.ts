import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { WAIVER } from '../apps/server/src/features/waivers/testing/index.ts';
import { holdSeats, paidBooking } from '../apps/server/src/workflows/booking/testing/index.ts';
import { button, fillWaiver, handOut, signWaiver } from './office/steps.ts';
import { DESKTOP, expect, expectAccessible, screenshots, test } from './support/index.ts';

/** Screens further back in the stack stay in the page, hidden. */
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const link = (page: Page, name: string) => page.getByRole('link', { name });

const PARTY = [
  { name: 'Ana Reyes', rentalSizes: { bcd: 'M', wetsuit: 'S' } },
  { name: 'Ben Okoro', rentalSizes: { bcd: 'M' } },
] as const;

test('journey: a waiver is written, signed in the app and by a guardian’s link, and cleared', async ({
  server,
  openAs,
}) => {
  const { shop, diver, booking } = await paidBooking(server, { party: [...PARTY] });
  const owner = await openAs(shop.owner, `/business/${shop.id}/waiver`);
  await link(owner, 'Write your waiver').click();
  await owner.getByLabel('Title').fill(WAIVER.title);
  await owner.getByLabel('Waiver text').fill(WAIVER.text);
  for (const [index, question] of WAIVER.questions.entries()) {
    await button(owner, 'Add a question').click();
    await owner.getByLabel(`Question ${index + 1}`, { exact: true }).fill(question);
  }
  await screenshots(owner, 'waiver-editor');
  await button(owner, 'Publish').click();
  await expect(shown(owner, 'Version 1, in use')).toBeVisible();

  const ana = await openAs(diver, `/bookings/${booking.id}`);
  await button(ana, 'Send link to Ben Okoro').click();
  const url = new URL(await ana.getByRole('textbox', { name: 'Signing link' }).inputValue());
  await screenshots(ana, 'waiver-link');
  await ana.keyboard.press('Escape');
  await link(ana, 'Sign waiver').click();
  await signWaiver(ana);

  await owner.goto(`/business/${shop.id}/participants/${booking.participants[1].id}/waiver`);
  await expect(shown(owner, 'Not signed yet')).toBeVisible();
  const guardian = await openAs(null, url.pathname + url.search);
  await button(guardian, 'Sign').click();
  await expect(guardian.getByText('Answer yes or no.')).toHaveCount(2);
  await expectAccessible(guardian);
  await screenshots(guardian, 'waiver-signing');
  await fillWaiver(guardian, { birthDate: `${new Date().getFullYear() - 13}-04-02`, yes: /medicine/ });
  await button(guardian, 'Sign').click();
  await expect(shown(guardian, 'Say what you are to Ben Okoro.')).toBeVisible();
  await guardian.getByLabel('Relationship').fill('Father');
  await button(guardian, 'Sign').click();
  await expect(shown(guardian, 'Lantern Divers has the waiver for Ben Okoro.')).toBeVisible();

  await expect(shown(owner, 'Signed by Alex Signer (Father)')).toBeVisible();
  await screenshots(owner, 'waiver-answers');
  await button(owner, 'Record doctor’s clearance').click();
  await owner.getByLabel('Doctor’s name').fill('Dr Reed');
  await owner.getByLabel('Date on the note').fill('2026-01-05');
  await button(owner, 'Save clearance').click();
  await expect(shown(owner, 'A doctor has cleared them to dive.')).toBeVisible();
  await expectAccessible(owner);
});

test('staff list gear, see a shortage, hand out another size and take overdue gear back', async ({
  server,
  openAs,
}) => {
  const { shop, slot } = await paidBooking(server, { party: [...PARTY], startsInHours: 30 });
  await shop.owner.put(`${shop.path}/stock`, { type: 'bcd', size: 'L', quantity: 3, inService: 0 });
  const page = await openAs(await shop.hire(), `/business/${shop.id}/inventory`);
  await button(page, 'Add gear').click();
  await page.getByRole('button', { name: /^Size/ }).click();
  await page.getByRole('radio', { name: 'M', exact: true }).click();
  await page.getByLabel('How many you own').fill('2');
  await page.getByLabel('Being serviced').fill('1');
  await button(page, 'Save').click();
  await expect(button(page, /^BCD M, 2 owned · 1 in service.* 1 short/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(`/business/${shop.id}/slots/${slot.id}/gear`);
  await expect(shown(page, 'Short of 1 × BCD M')).toBeVisible();
  await screenshots(page, 'packing-list');
  await button(page, 'Choose gear for Ben Okoro').click();
  await page.getByRole('button', { name: /^BCD size/ }).click();
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await button(page, 'Hand out').click();
  await expect(page.getByRole('group', { name: 'Ben Okoro' })).toContainText('BCD L out');
  await handOut(page, 'Ana Reyes');
  await expect(page.getByText('Not enough gear')).toBeHidden();
  await expectAccessible(page);

  server.clock.advance({ hours: 36 });
  await page.goto(`/business/${shop.id}/inventory`);
  await button(page, 'Take back from Ben Okoro').click();
  await expect(button(page, /^BCD L, 3 owned\./)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await screenshots(page, 'inventory');
});

test('one message reaches a departure, and its booking stands beside the thread', async ({
  server,
  signUp,
  openAs,
}) => {
  const { shop, slot, diver } = await paidBooking(server, { party: [...PARTY], kind: 'deposit' });
  await holdSeats(await signUp(), slot);
  const page = await openAs(await shop.hire(), `/business/${shop.id}/slots/${slot.id}/message`, { viewport: DESKTOP });
  await page.getByRole('textbox', { name: 'Message' }).fill('We leave from the north dock.');
  await screenshots(page, 'departure-message');
  await button(page, 'Send to 1 person').click();
  await expect(shown(page, 'Sent to 1 person.')).toBeVisible();

  const [thread] = (await diver.get('/api/conversations')).items;
  expect(thread.lastMessage.text).toBe('We leave from the north dock.');
  await page.goto(`/business/${shop.id}/messages?selected=${thread.id}`);
  await expect(page.getByRole('complementary', { name: 'Booking' })).toContainText(
    /Deposit paid.*\$300\.00.*Ben Okoro/,
  );
  await expectAccessible(page);
  await screenshots(page, 'inbox-booking');
});

test('the owner reads the dashboard, closes the day, exports it and is paid out', async ({ server, openAs }) => {
  const { shop } = await paidBooking(server, { party: 2, kind: 'deposit' });
  const page = await openAs(shop.owner, `/business/${shop.id}/dashboard`);
  await expect(page.getByRole('group', { name: 'Totals' })).toContainText('$100.00');
  await expect(page.getByRole('img', { name: /^Revenue\..*: 100/ })).toBeVisible();
  await expect(link(page, 'Balances owed')).toContainText('$300.00');
  await expectAccessible(page);

  const [{ day }] = await server.db.selectFrom('ledgerDays').select('day').execute();
  await page.goto(`/business/${shop.id}/day-close?day=${day}`);
  await expect(page.getByRole('group', { name: 'Card online' })).toContainText('$100.00');
  await page.getByLabel('Cash counted').fill('2,50');
  await screenshots(page, 'day-close');
  await button(page, 'Close the day').click();
  await expect(shown(page, 'Closed: US$2.50 over')).toBeVisible();
  await button(page, 'Export CSV').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeffDate,.*\r\n.*,Sale,Card online,100\.00,USD,/);

  await page.goto(`/business/${shop.id}/payouts`);
  await button(page, 'Pay out').click();
  await page.getByLabel('Amount').fill('100.01');
  await button(page, 'Confirm payout').click();
  await expect(shown(page, 'Only $100.00 is available.')).toBeVisible();
  await page.getByLabel('Amount').fill('60');
  await button(page, 'Confirm payout').click();
  await expect(page.getByRole('group', { name: 'Balance' })).toContainText(/\$40\.00.*\$60\.00/);
  await expectAccessible(page);
  await screenshots(page, 'payouts');

  const staff = await openAs(await shop.hire(), `/business/${shop.id}/dashboard`);
  await expect(shown(staff, 'Only the owner can open this.')).toBeVisible();
});
