import type { Page } from '@playwright/test';
import { openThread, say, textsIn } from '../apps/server/src/features/messages/testing/index.ts';
import { publishTrip } from '../apps/server/src/features/offerings/testing/index.ts';
import { befriend } from '../apps/server/src/features/people/testing/index.ts';
import { blankPhoto } from '../apps/server/src/testing/index.ts';
import { DESKTOP, expect, expectAccessible, goOnline, screenshots, test } from './support/index.ts';

const bubble = (page: Page, text: string | RegExp) => page.getByRole('article').filter({ hasText: text });
const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });

async function write(page: Page, text: string) {
  await field(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function twoFriends(signUp) {
  const [ana, ben] = await Promise.all([signUp({ displayName: 'Ana' }), signUp({ displayName: 'Ben' })]);
  await befriend(ana, ben);
  return { ana, ben, thread: await openThread(ana, 'friend', ben.id) };
}

test('friends exchange words and photos live, and unread counts follow', async ({ signUp, openAs }) => {
  const { ana, ben } = await twoFriends(signUp);
  const [anas, bens] = [await openAs(ana, `/people/${ben.id}`), await openAs(ben, '/network')];

  await anas.getByRole('link', { name: 'Message', exact: true }).click();
  const chooser = anas.waitForEvent('filechooser');
  await anas.getByRole('button', { name: 'Add photos' }).click();
  await (await chooser).setFiles({
    name: 'reef.jpg',
    mimeType: 'image/jpeg',
    buffer: await blankPhoto().jpeg().toBuffer(),
  });
  await expect(anas.getByText('1 of 4 photos')).toBeVisible();
  await write(anas, 'The reef on Saturday?');

  await bens.getByRole('link', { name: 'Messages, 1' }).press('Enter');
  await screenshots(bens, 'inbox');
  await bens.getByRole('link', { name: 'Ana, 1 unread, The reef on Saturday?' }).click();
  await expect(bubble(bens, 'Saturday').getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await write(bens, 'Yes! I will bring the tanks.');

  await expect(bubble(anas, 'I will bring the tanks')).toBeVisible();
  await expect.poll(() => ben.get('/api/conversations/unread')).toMatchObject({ own: 0 });
  await expectAccessible(anas);
  await screenshots(anas, 'thread');
});

test('a message whose answer is lost, or that is written offline, arrives once', async ({ signUp, openAs }) => {
  const { ana, ben, thread } = await twoFriends(signUp);
  const page = await openAs(ana, `/messages/${thread.id}`, { serviceWorkers: 'block' });
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  await page.route('**/api/conversations/*/messages*', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await write(page, 'Running late');
  await expect(page.getByText('Messages unavailable')).toBeVisible();
  await expect(bubble(page, 'Running late')).toContainText('Not sent yet');
  await screenshots(page, 'thread-unavailable');
  await page.getByRole('button', { name: 'Retry sending' }).click();
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(true);
  await write(page, 'On the boat now');
  await expect(bubble(page, 'On the boat now')).toContainText('Sends when you reconnect');
  await goOnline(page);

  await expect.poll(() => textsIn(ben, thread)).toEqual(['Running late', 'On the boat now']);
  await expect(page.getByText('Messages unavailable')).toBeHidden();
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a long thread opens at its end and reads back to its start', async ({ signUp, openAs }) => {
  const { ana, ben, thread } = await twoFriends(signUp);
  for (let number = 1; number <= 60; number++) await say(number % 3 ? ben : ana, thread, `Note ${number}.`);
  const page = await openAs(ana, `/messages/${thread.id}`);
  await expect(bubble(page, 'Note 60.')).toBeInViewport();
  await say(ben, thread, 'Note 61.');
  await expect(bubble(page, 'Note 61.')).toBeInViewport();

  await bubble(page, 'Note 61.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, 'Note 1.')).toBeInViewport({ timeout: 250 });
  }).toPass();

  await write(page, 'Back at the end');
  await expect(bubble(page, 'Back at the end')).toBeInViewport();
});

test('a diver asks about an offering, and staff answer from the shop’s inbox', async ({ server, signUp, openAs }) => {
  const { shop, offering } = await publishTrip(server);
  const [dee, sam] = await Promise.all([signUp({ displayName: 'Dee' }), signUp({ displayName: 'Sam' })]);
  await shop.hire(sam);
  const [divers, desk] = [
    await openAs(dee, `/offerings/${offering.id}`),
    await openAs(sam, '/business', { viewport: DESKTOP }),
  ];

  await divers.getByRole('link', { name: 'Message operator' }).click();
  await write(divers, 'Is nitrox included?');

  await desk.getByRole('link', { name: 'Messages, 1' }).click();
  await desk.getByRole('link', { name: /^Dee, 1 unread, Enquiry · Two-tank reef trip/ }).click();
  await field(desk).fill('It is, up to 32%.');
  await field(desk).press('Enter');

  await expect(bubble(divers, 'It is, up to 32%.')).toContainText('Sam');
  await expectAccessible(desk);
  await screenshots(desk, 'shop-inbox');
});
