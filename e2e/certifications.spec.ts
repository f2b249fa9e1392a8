import { formatCardCode } from '@scuba-social/core/certifications';
import { addCard } from '../apps/server/src/features/certifications/testing/index.ts';
import { publishTrip } from '../apps/server/src/features/offerings/testing/index.ts';
import { openShop } from '../apps/server/src/features/operators/testing/index.ts';
import { holdSeats, payShare } from '../apps/server/src/workflows/booking/testing/index.ts';
import { drawCardPhoto } from '../scripts/demo/pictures/card.ts';
import { photographCode, showToCamera } from './support/camera.ts';
import { expect, expectAccessible, goOffline, screenshots, test } from './support/index.ts';
import { button, choose, shown } from './support/locators.ts';

test('acceptance 11: staff scan a card’s QR code and see its holder, and "Not found" once it is deleted', async ({
  server,
  signUp,
  openAs,
}) => {
  const { shop, slot } = await publishTrip(server, { minCertLevel: 2 });
  const [ana, sam] = [await signUp({ displayName: 'Ana' }), await signUp({ displayName: 'Sam' })];
  await shop.hire(sam);
  const card = await addCard(ana, { level: 'Advanced Open Water' });
  await payShare(server, ana, await holdSeats(ana, slot, [{ name: 'Ana', certId: card.id }]), 'full');
  const wallet = await openAs(ana, `/certifications/${card.id}`, { colorScheme: 'dark' });
  await showToCamera(await photographCode(wallet));

  const dock = await openAs(sam, '/business', { permissions: ['camera'] });
  const elsewhere: string[] = [];
  dock
    .context()
    .on(
      'request',
      (request) =>
        /^http/.test(request.url()) && !request.url().startsWith(server.url) && elsewhere.push(request.url()),
    );
  await dock.getByRole('link', { name: /^Check in/ }).click();

  await expect(shown(dock, 'Ana Maria Reyes')).toBeVisible();
  await expect(shown(dock, 'Advanced Open Water')).toBeVisible();
  await expect(shown(dock, 'Unverified')).toBeVisible();
  await screenshots(dock, 'scanned');
  await expectAccessible(dock);
  await button(dock, 'Check in Ana').click();
  await expect(shown(dock, 'Checked in')).toBeVisible();
  await expect(shown(wallet, /^Sam · /)).toBeVisible();

  await button(wallet, 'Delete').click();
  await button(wallet, 'Delete card').click();
  await expect(shown(wallet, 'Leave the plastic at home')).toBeVisible();
  await button(dock, 'Scan the next diver').click();

  await expect(shown(dock, 'Not found')).toBeVisible();
  await screenshots(dock, 'not-found');
  expect(elsewhere).toEqual([]);
});

test('a diver adds a card with its photo and has it verified, and staff with no camera type its code', async ({
  server,
  signUp,
  openAs,
}) => {
  const ana = await signUp({ displayName: 'Ana Reyes' });
  const page = await openAs(ana, '/profile');
  await page.getByRole('link', { name: /^Certifications/ }).click();
  await page.getByRole('link', { name: 'Add a card' }).click();
  await button(page, 'Save card').click();
  await expect(shown(page, 'Name the agency.')).toBeVisible();

  await choose(page, 'Agency', 'CMAS');
  await choose(page, 'Level', /^2 star/);
  await page.getByLabel('Number').fill('POR/F00/P2/1207');
  await page.getByLabel('Issue date').fill('2021-07-18');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  const buffer = await drawCardPhoto({
    agency: 'CMAS',
    level: '2 star',
    holderName: 'Ana Reyes',
    number: 'POR/F00/P2/1207',
  });
  await (await chooser).setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Photo 1')).toBeVisible();
  await screenshots(page, 'card-editor');
  await expectAccessible(page);
  await button(page, 'Save card').click();
  await page.getByRole('link', { name: 'CMAS 2 star, Unverified' }).click();
  await button(page, 'Request verification').click();
  await expect(shown(page, 'Verification pending')).toBeVisible();

  const moderator = await server.signUp();
  await server.db.updateTable('users').set({ isModerator: true }).where('id', '=', moderator.id).execute();
  const queue = await openAs(moderator, '/moderation?tab=certifications');
  await expect(shown(queue, 'No. POR/F00/P2/1207')).toBeVisible();
  await screenshots(queue, 'card-queue');
  await button(queue, 'Verify').click();
  await expect(shown(page, 'Verified')).toBeVisible();
  await screenshots(page, 'card');
  await expectAccessible(page);

  const shop = await openShop(server);
  const counter = await openAs(shop.owner, `/business/${shop.id}/check-in`);
  await counter.getByLabel('Card code').fill((await page.getByTestId('card-code').innerText()).toLowerCase());
  await screenshots(counter, 'scanner');
  await button(counter, 'Look up').click();
  await expect(shown(counter, 'Verified')).toBeVisible();
  await expect(shown(counter, /^No coming booking/)).toBeVisible();
});

test('the wallet shows its codes with no signal, even if it was never opened on the device', async ({
  signUp,
  openAs,
}) => {
  const ana = await signUp();
  const card = await addCard(ana, { agency: 'BSAC', level: 'Dive Leader' });
  await addCard(ana);
  await addCard(ana, { level: 'Nitrox' });
  const page = await openAs(ana, '/profile');
  await expect(shown(page, 'BSAC Dive Leader and 2 more')).toBeVisible();

  await goOffline(page);
  await page.goto('/certifications');
  await expect(shown(page, 'Nitrox')).toBeVisible();
  await screenshots(page, 'wallet');
  await page.getByRole('link', { name: /^BSAC Dive Leader/ }).click();

  await expect(page.getByRole('img', { name: 'QR code of BSAC Dive Leader' })).toBeVisible();
  await expect(page.getByTestId('card-code')).toHaveText(formatCardCode(card.qrToken));
});
