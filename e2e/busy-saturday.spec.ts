import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { passCode } from '@scuba-social/core/departures';
import { dayIn, instantIn, wallClockIn } from '@scuba-social/core/offerings';
import Papa from 'papaparse';
import { addCard } from '../apps/server/src/features/certifications/testing/index.ts';
import { publishTrip } from '../apps/server/src/features/offerings/testing/index.ts';
import { openShop } from '../apps/server/src/features/operators/testing/index.ts';
import { signatureOf, tokenOf, WAIVER } from '../apps/server/src/features/waivers/testing/index.ts';
import { holdSeats, payShare } from '../apps/server/src/workflows/booking/testing/index.ts';
import { launchBoat, readManifest } from '../apps/server/src/workflows/dock/testing/index.ts';
import { button, shown } from './dock/steps.ts';
import { handOut, signWaiver } from './office/steps.ts';
import { photographCode, showToCamera } from './support/camera.ts';
import { expect, expectAccessible, goOffline, goOnline, screenshots, test } from './support/index.ts';

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Devices run on the real clock, so the shop is wherever it is late morning now. */
const lateMorningZone = () =>
  Intl.supportedValuesOf('timeZone').find((zone) => wallClockIn(new Date(), zone).slice(11, 13) === '10');

/** Two boats that left at 08:00 and one that leaves at 14:00, booked yesterday. */
async function openSaturday(server, signUp) {
  const timeZone = lateMorningZone();
  const day = dayIn(new Date(), timeZone);
  const olive = await signUp({ displayName: 'Olive Owner' });
  const shop = await openShop({ ...server, signUp: async () => olive }, { country: 'GB', currency: 'GBP', timeZone });
  const sam = await shop.hire(await signUp({ displayName: 'Sam Okafor' }));
  server.clock.advance({ days: -1 });
  const publish = (title: string, priceMinor: number, time: string) => {
    const startsInHours =
      (instantIn(`${day}T${time}:00`, timeZone).getTime() + 30_000 - server.clock.now().getTime()) / 3_600_000;
    return publishTrip(server, { shop, title, priceMinor, startsInHours });
  };
  const trips = {
    reef: await publish('Reef two-tank', 9_550, '08:00'),
    wreck: await publish('Wreck dive', 12_000, '08:00'),
    drift: await publish('Afternoon drift', 7_025, '14:00'),
  };
  await trips.drift.addSlot({});
  await launchBoat(shop, 'Manta', 8, [trips.reef.slot, trips.drift.slot], ['Sam Okafor']);
  await launchBoat(shop, 'Turtle', 6, [trips.wreck.slot], ['Jo Marsh']);
  const waiver = await shop.owner.post(`${shop.path}/waiver-forms`, WAIVER);
  await shop.owner.put(`${shop.path}/stock`, { type: 'bcd', size: 'M', quantity: 2, inService: 0 });

  async function book(displayName: string, trip, guests = []) {
    const diver = await signUp({ displayName });
    const card = await addCard(diver, { holderName: displayName });
    const held = await holdSeats(diver, trip.slot, [{ name: displayName, certId: card.id }, ...guests]);
    const link = await shop.owner.post(`${shop.path}/participants/${held.participants[0].id}/waiver-link`, {});
    await server.signedOut.post('/api/waiver-links/sign', { token: tokenOf(link), ...signatureOf(waiver) });
    return { diver, card, booking: await payShare(server, diver, held, 'full') };
  }
  const ana = await book('Ana Reyes', trips.reef, [{ name: 'Ben Cole', rentalSizes: { bcd: 'M' } }]);
  const [cleo, dev, eli] = [
    await book('Cleo Park', trips.wreck),
    await book('Dev Shah', trips.drift),
    await book('Eli Wood', trips.drift),
  ];
  server.clock.set(new Date());
  return { shop, day, olive, sam, trips, ana, cleo, dev, eli };
}

async function typeCode(page: Page, code: string) {
  await page.getByLabel('Boarding pass or card code').fill(code);
  await page.getByLabel('Boarding pass or card code').press('Enter');
}

async function callRoll(page: Page, names: string[]) {
  await link(page, 'Roll call').click();
  for (const name of names) await tick(page, name).click();
  await screenshots(page, 'roll-call');
  await button(page, 'Record roll call').click();
}

test('journey: busy Saturday', async ({ server, signUp, openAs, page: bensPhone }) => {
  const { shop, day, olive, sam, trips, ana, cleo, dev, eli } = await openSaturday(server, signUp);
  const dock = await openAs(sam, '/business', { permissions: ['camera'] });
  const anasPhone = await openAs(ana.diver, `/bookings/${ana.booking.id}`);

  await test.step('Ana shares her experience and shows her pass', async () => {
    await anasPhone.getByRole('switch', { name: 'Show the crew my experience' }).click();
    await screenshots(anasPhone, 'boarding');
    await anasPhone.getByRole('button', { name: 'Boarding pass Ana Reyes' }).click();
    await showToCamera(await photographCode(anasPhone));
  });

  await test.step('a walk-in pays cash', async () => {
    await expect(link(dock, /Wreck dive.*Turtle/)).toBeVisible();
    await screenshots(dock, 'today');
    await link(dock, /Reef two-tank.*Manta/).click();
    await expect(shown(dock, '0 stamped, 0 self-logged')).toBeVisible();
    await link(dock, 'Walk-in').click();
    await dock.getByLabel('Full name').fill('Wes Walker');
    await screenshots(dock, 'walk-in');
    await button(dock, 'Book and take £95.50').click();
    await expect(tick(dock, 'Check in Wes Walker')).toBeVisible();
    await screenshots(dock, 'manifest');
    await expectAccessible(dock);
  });

  await test.step('Ben signs the missing waiver by link, and gets his gear', async () => {
    const ben = dock.getByRole('button', { name: /^Ben Cole/ });
    await expect(ben).toContainText('Waiver missing');
    await ben.click();
    await dock.getByRole('dialog').getByRole('button', { name: 'Waiver missing' }).click();
    await button(dock, 'Get signing link').click();
    await bensPhone.goto(await dock.getByRole('textbox', { name: 'Signing link' }).inputValue());
    await signWaiver(bensPhone);
    await dock.goBack();
    await ben.click();
    await dock.getByRole('dialog').getByRole('button', { name: 'BCD M to hand out' }).click();
    await handOut(dock, 'Ben Cole');
    await dock.goBack();
    await expect(ben.getByRole('img', { name: 'Waiver signed' })).toBeVisible();
    await expect(ben.getByRole('img', { name: 'BCD M handed out' })).toBeVisible();
  });

  await test.step('check-in and roll calls with no signal', async () => {
    await goOffline(dock);
    await dock.reload();
    await button(dock, 'Scan').click();
    await expect(shown(dock, /Ana Reyes is checked in/)).toBeVisible();
    await typeCode(dock, cleo.card.qrToken);
    await expect(shown(dock, 'Booked on Turtle')).toBeVisible();
    await screenshots(dock, 'scan');
    await typeCode(dock, passCode(ana.booking.participants[1].id));
    await expect(shown(dock, 'Ben Cole is checked in')).toBeVisible();
    await dock.keyboard.press('Escape');
    await tick(dock, 'Check in Wes Walker').click();
    await button(dock, 'Check in anyway').click();

    await callRoll(dock, ['Ana Reyes', 'Ben Cole', 'Wes Walker']);
    await expect(shown(dock, 'Before leaving: 3 of 3')).toBeVisible();
    await callRoll(dock, ['Ana Reyes', 'Ben Cole', 'Wes Walker']);
    await expect(shown(dock, '5 changes saved on this device')).toBeVisible();
    expect((await readManifest(shop, trips.reef.slot)).rollCalls).toEqual([]);

    await button(dock, 'Print manifest').click();
    await expect(dock.frameLocator('iframe[name=print]').locator('tbody tr')).toHaveCount(3);

    await goOnline(dock);
    await expect
      .poll(() => readManifest(shop, trips.reef.slot))
      .toMatchObject({
        passengers: Array(3).fill({ attendance: 'checked_in', attendanceBy: { name: 'Sam Okafor' } }),
        rollCalls: [0, 1].map((afterDive) => ({ afterDive, byName: 'Sam Okafor', missing: [] })),
      });
  });

  await test.step('the morning is closed, and Ana accepts the stamped dive', async () => {
    await link(dock, 'Close departure').click();
    await dock.getByRole('button', { name: /^Site/ }).click();
    await dock.getByRole('searchbox').fill('Lantern Reef');
    await dock.getByRole('button', { name: /^Use “Lantern Reef”/ }).click();
    await dock.getByLabel('Bottom time').fill('48');
    await dock.getByLabel('Water temperature').fill('26');
    await screenshots(dock, 'close');
    await button(dock, 'Close and stamp logs').click();
    await button(dock, 'Close departure').click();
    await expect(shown(dock, '48 min · Sam Okafor')).toBeVisible();

    const { items } = await ana.diver.get('/api/notifications');
    await anasPhone.goto(items.find(({ title }) => title.includes('stamped a dive')).path);
    await expect(shown(anasPhone, 'Stamped by Lantern Divers')).toBeVisible();
    await button(anasPhone, 'Review').click();
    await anasPhone.getByRole('textbox', { name: 'Max depth' }).fill('18');
    await button(anasPhone, 'Confirm dive').click();
    await expect(shown(anasPhone, /^#1 · /)).toBeVisible();
    await screenshots(anasPhone, 'stamped');
    await expect
      .poll(async () => (await readManifest(shop, trips.reef.slot)).passengers[0].log)
      .toEqual({ stamped: 1, selfLogged: 0, lastDiveOn: day });
  });

  await test.step('the afternoon is cancelled for wind: Dev moves and Eli is refunded', async () => {
    await dock.goto(`/business/${shop.id}/calendar?view=month`);
    await expect(dock.getByRole('button', { name: /3 departures, 6 of 18 seats/ })).toBeVisible();
    await screenshots(dock, 'month');
    await dock.getByRole('tab', { name: 'Week' }).click();
    await expect(link(dock, /Afternoon drift.*Manta/)).toBeVisible();
    await screenshots(dock, 'week');
    await link(dock, /Afternoon drift.*Manta/).click();
    await button(dock, 'Departure actions').click();
    await dock.getByText('Cancel departure').click();
    await button(dock, 'Wind').click();
    await screenshots(dock, 'cancel');
    await button(dock, 'Cancel and tell everyone').click();
    await expect(shown(dock, 'Everyone with an account has been told.')).toBeVisible();

    const devsPhone = await openAs(dev.diver, `/bookings/${dev.booking.id}`);
    await expect(shown(devsPhone, 'The wind is too strong')).toBeVisible();
    await screenshots(devsPhone, 'move-offer');
    await button(devsPhone, 'Choose another date').click();
    await devsPhone.getByRole('button', { name: /6 seats left/ }).click();
    await button(devsPhone, 'Move booking').click();
    await expect(devsPhone.getByRole('button', { name: 'Boarding pass Dev Shah' })).toBeVisible();

    await eli.diver.post(`/api/bookings/${eli.booking.id}/move-offer`, { slotId: null });
    await expect
      .poll(() => eli.diver.get(`/api/bookings/${eli.booking.id}`))
      .toMatchObject({ refunds: [{ status: 'succeeded', amountMinor: 7_025 }] });
  });

  await test.step('the day close and the CSV match the ledger', async () => {
    const entries = await server.db
      .selectFrom('ledgerEntries')
      .select(['kind', 'method', 'amountMinor'])
      .where('day', '=', day)
      .orderBy('id')
      .execute();
    expect(entries).toEqual([
      { kind: 'sale', method: 'cash', amountMinor: 9_550 },
      { kind: 'refund', method: 'card', amountMinor: 7_025 },
    ]);
    const desk = await openAs(olive, `/business/${shop.id}/day-close`);
    await desk.getByLabel('Cash counted').fill('95.50');
    await button(desk, 'Close the day').click();
    await expect
      .poll(() => olive.get(`${shop.path}/revenue/days/${day}`))
      .toMatchObject({ total: { revenueMinor: 2_525 }, closes: [{ expectedCashMinor: 9_550 }] });
    await expect(shown(desk, '£25.25')).toBeVisible();

    await button(desk, 'Export CSV').click();
    const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Download CSV').click()]);
    const { data: rows } = Papa.parse(await readFile(await download.path(), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    expect(rows.filter((row) => row.Date === day)).toMatchObject([
      { Type: 'Sale', Amount: '95.50', Customer: 'Wes Walker' },
      { Type: 'Refund', Amount: '-70.25', Customer: 'Eli Wood' },
    ]);
  });
});
