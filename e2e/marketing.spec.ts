import type { Page } from '@playwright/test';
import { click, openAdvertiser } from '../apps/server/src/features/marketing/testing/index.ts';
import { expect, expectAccessible, screenshots, test } from './support/index.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
/** Screens further back in the stack stay in the page, hidden. */
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

test('acceptance 12: divers’ clicks spend a wallet of 10.00, and the campaign pauses', async ({
  server,
  signUp,
  openAs,
}) => {
  const shop = await openAdvertiser(server, 0);
  const owner = await openAs(shop.owner, '/business');
  await link(owner, /^Marketing/).click();
  await button(owner, 'Top up').click();
  await owner.getByLabel('Amount').fill('10');
  await screenshots(owner, 'marketing-top-up');
  await button(owner, 'Pay US$10.00').click();
  await expect(owner.getByTestId('screen-Marketing').getByText('US$10.00', { exact: true })).toBeVisible();

  await link(owner, /Pay as you go/).click();
  await owner.getByLabel('Campaign name').fill('Reef season');
  await owner.getByRole('button', { name: /^Offering/ }).click();
  await owner.getByRole('radio', { name: shop.offering.title }).click();
  await owner.getByLabel('Budget', { exact: false }).and(owner.getByRole('textbox')).fill('50');
  await expect(shown(owner, 'Up to 200 clicks at US$0.25 a click.')).toBeVisible();
  await screenshots(owner, 'marketing-editor');
  await button(owner, 'Save draft').click();
  await button(owner, 'Start').click();
  await button(owner, 'Start campaign').click();
  await expect(shown(owner, 'Active')).toBeVisible();

  const [campaign] = (await shop.owner.get(`${shop.shop.path}/campaigns`)).items;
  await Promise.all(Array.from({ length: 39 }, async () => click(await signUp(), campaign)));
  expect(await shop.read(campaign)).toMatchObject({ status: 'active', spentMinor: 975 });
  const diver = await openAs(await signUp(), '/network?tab=explore');
  await expect(link(diver, /Promoted/)).toBeVisible();
  await screenshots(diver, 'marketing-explore');
  await link(diver, /Promoted/).click();
  await expect(diver).toHaveURL(new RegExp(`/offerings/${shop.offering.id}`));

  await expect(shown(owner, 'Paused: the wallet ran out')).toBeVisible();
  expect(await shop.read(campaign)).toMatchObject({ status: 'paused', spentMinor: 1000, days: [{ clicks: 40 }] });
  expect(await shop.balance()).toBe(0);
  await expectAccessible(owner);
  await screenshots(owner, 'marketing-paused');
  await owner.goto(`/business/${shop.shop.id}/marketing/statement`);
  await expect(shown(owner, '−US$10.00')).toBeVisible();
  await screenshots(owner, 'marketing-statement');
  await owner.goto('/notifications');
  await expect(shown(owner, '“Reef season” is paused')).toBeVisible();
});

test('a diver opts in at checkout, gets the e-mail as it was previewed, and unsubscribes', async ({
  server,
  signUp,
  openAs,
  page,
}) => {
  const shop = await openAdvertiser(server);
  await shop.run({ kind: 'featured' });
  const ana = await signUp();
  const diver = await openAs(ana, '/offerings');
  await expect(link(diver, /Featured · Ad/)).toBeVisible();
  await expectAccessible(diver);
  await screenshots(diver, 'marketing-search');
  await link(diver, /Featured · Ad/).click();
  await button(diver, 'Book').click();
  const optIn = diver.getByRole('checkbox', { name: /E-mail me news and offers from Lantern Divers/ });
  await expect(optIn).not.toBeChecked();
  await optIn.click();
  await screenshots(diver, 'marketing-opt-in');
  await button(diver, 'Confirm booking').click();
  await expect(diver.getByRole('heading', { name: "You're booked" })).toBeVisible();

  const markup = '<b>Mantas</b> <img src=x onerror="document.title=1">';
  const owner = await openAs(shop.owner, `/business/${shop.shop.id}/marketing`);
  await expect(link(owner, /Spring push/)).toBeVisible();
  await expectAccessible(owner);
  await screenshots(owner, 'marketing-home');
  await link(owner, /E-mail ·/).click();
  await owner.getByLabel('Campaign name').fill('Manta news');
  await owner.getByLabel('Subject').fill(markup);
  await owner.getByRole('textbox', { name: 'Message' }).fill(markup);
  await expect(shown(owner, `Lantern Divers: ${markup}`)).toBeVisible();
  await button(owner, 'Save draft').click();
  await expect(shown(owner, '1 customer at US$0.02 a message: US$0.02.')).toBeVisible();
  await screenshots(owner, 'marketing-quote');
  await button(owner, 'Send').click();
  await button(owner, 'Send campaign').click();

  await expect
    .poll(() => server.outbox.mailsTo(ana.email))
    .toContainEqual(expect.objectContaining({ subject: `Lantern Divers: ${markup}` }));
  await page.goto(`/unsubscribe?token=${server.outbox.lastToken(ana.email)}`);
  await button(page, 'Unsubscribe').click();
  await expect(shown(page, 'You are unsubscribed')).toBeVisible();
  await diver.goto('/settings/shop-news');
  await expect(diver.getByRole('switch', { name: 'Lantern Divers' })).not.toBeChecked();
  await screenshots(diver, 'marketing-settings');
});
