import type { Page } from '@playwright/test';
import { newId } from '@scuba-social/core/common';
import { publishTrip } from '../apps/server/src/features/offerings/testing/index.ts';
import { openShop } from '../apps/server/src/features/operators/testing/index.ts';
import { holdSeats, payShare, readBooking } from '../apps/server/src/workflows/booking/testing/index.ts';
import { button, shown } from './dock/steps.ts';
import { expect, expectAccessible, screenshots, test } from './support/index.ts';

const row = (page: Page, name: string) => page.getByRole('button', { name }).filter({ visible: true }).first();

test('the owner puts a trip on a new boat, sells an extra, takes the balance, refunds a part and moves a guest', async ({
  server,
  signUp,
  openAs,
}) => {
  const owner = await signUp({ displayName: 'Olive Owner' });
  const shop = await openShop({ ...server, signUp: async () => owner }, { country: 'GB', currency: 'GBP' });
  const extras = [{ id: newId(), name: 'Nitrox', priceMinor: 1_200 }];
  const { slot } = await publishTrip(server, { shop, extras });
  await publishTrip(server, { shop, title: 'Wreck dive' });
  const diver = await signUp({ displayName: 'Lead Diver' });
  const booking = await payShare(server, diver, await holdSeats(diver, slot, 2), 'deposit');
  const page = await openAs(owner, `/business/${shop.id}/boats`);

  await button(page, 'Add a boat').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Manta');
  await page.getByRole('textbox', { name: 'Seats' }).fill('4');
  await button(page, 'Save boat').click();
  await expect(shown(page, '4 seats')).toBeVisible();

  await page.goto(`/business/${shop.id}/departures/${slot.id}`);
  await button(page, 'Departure actions').click();
  await page.getByText('Boat and crew').click();
  await page.getByRole('button', { name: /^Boat/ }).click();
  await page.getByRole('radio', { name: 'Manta' }).click();
  await button(page, 'Olive Owner').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Manta · Olive Owner')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Seats left' })).toContainText('2');

  await page.getByRole('button', { name: /^Guest 1/ }).click();
  await screenshots(page, 'passenger');
  await row(page, 'Open the booking').click();
  await row(page, 'Extras').click();
  await page.getByRole('group', { name: 'Guest 1' }).getByRole('checkbox').click();
  await expect(shown(page, 'Balance due: £312.00')).toBeVisible();
  await page.keyboard.press('Escape');

  await row(page, 'Take a payment').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('312.00');
  await screenshots(page, 'counter-payment');
  await expectAccessible(page);
  await button(page, 'Record payment').click();
  await expect(shown(page, '£312.00 recorded.')).toBeVisible();

  await row(page, 'Partial refund').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('20.50');
  await button(page, 'Refund').click();
  await expect(shown(page, '£20.50 recorded.')).toBeVisible();
  expect(await readBooking(diver, booking)).toMatchObject({ status: 'paid', paidMinor: 39_150 });

  await row(page, 'Move to another departure').click();
  await page.getByRole('dialog').getByText('Lead Diver').click();
  await row(page, 'Wreck dive').click();
  await button(page, 'Move').click();
  await expect(shown(page, 'Moved.')).toBeVisible();
  expect((await readBooking(diver, booking)).participants).toMatchObject([{ name: 'Lead Diver' }]);
});
