import type { Page } from '@playwright/test';
import { newId } from '@scuba-social/core/common';
import { setModerator } from '@scuba-social/server';
import { siteInput } from '../apps/server/src/features/sites/testing/index.ts';
import { expect, expectAccessible, screenshots, test } from './support/index.ts';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function decide(page: Page, action: string, confirmation: string, reason: string) {
  await button(page, action).click();
  await page.getByLabel('Reason').fill(reason);
  await button(page, confirmation).click();
  await expect(page.getByLabel('Reason')).toBeHidden();
}

test('journey: moderation', async ({ server, signUp, openAs }) => {
  const [author, reader, mo] = await Promise.all(['Tom', 'Rita', 'Mo'].map((displayName) => signUp({ displayName })));
  await setModerator(server.db, mo.email, true);
  const text = 'Hold a turtle by the shell for the best selfie';
  await author.post('/api/posts', { kind: 'social', visibility: 'public', text });
  await reader.put(`/api/sites/${newId()}`, siteInput({ maxDepthM: 24, description: 'A ledge with lobsters.' }));
  const [readers, desk] = [await openAs(reader, '/network'), await openAs(mo, '/profile')];
  const post = readers.getByText(text);

  await button(readers, 'Post actions').click();
  await readers.getByRole('menuitem', { name: 'Flag post' }).click();
  await button(readers, 'Send to moderators').click();
  await expect(readers.getByText('Choose a reason.')).toBeVisible();
  await readers.getByRole('radio', { name: 'Harm to marine life' }).click();
  await readers.getByLabel('Anything to add?').fill('This can drown them.');
  await screenshots(readers, 'flag');
  await button(readers, 'Send to moderators').click();
  await button(readers, 'Done').click();
  await expect(post).toBeVisible();

  await desk.getByRole('link', { name: 'Moderation 2 waiting' }).click();
  await expect(desk.getByRole('article')).toContainText([/Tom.*best selfie.*Harm to marine life.*drown them/]);
  await expectAccessible(desk);
  await screenshots(desk, 'queue');
  await decide(desk, 'Hide', 'Hide post', 'Do not promote touching wildlife.');
  await expect(desk.getByRole('heading', { name: 'Nothing is flagged' })).toBeVisible();
  await expect(post).toBeHidden();

  await tab(desk, 'Hidden').click();
  await decide(desk, 'Suspend author', 'Suspend account', 'This keeps happening.');
  const authors = await openAs(author, '/notifications');
  await authors.getByRole('link', { name: /Your post was hidden/ }).click();
  await expect(authors.getByRole('status').filter({ hasText: 'Your account is suspended' })).toBeVisible();
  await expect(authors.getByRole('article').filter({ hasText: 'best selfie' })).toContainText(
    'Do not promote touching wildlife.',
  );
  await screenshots(authors, 'standing');

  await decide(desk, 'Restore', 'Restore post', 'It was a warning, badly put.');
  await tab(desk, 'Suspended').click();
  await decide(desk, 'Reinstate', 'Reinstate account', 'Our mistake.');
  await readers.reload();
  await expect(post).toBeVisible();

  await tab(desk, 'Sites').click();
  await expect(desk.getByRole('article')).toContainText([/Lantern Ledge.*24 m.*lobsters/]);
  await screenshots(desk, 'site-queue');
  await button(desk, 'Approve').click();
  await expect(desk.getByRole('heading', { name: 'No sites are waiting' })).toBeVisible();
  expect((await server.signedOut.get('/api/sites?q=lantern+ledge')).total).toBe(1);

  await tab(desk, 'Audit log').click();
  await expect(desk.getByRole('article')).toContainText([
    'Rita’s new site approved by Mo',
    'Tom’s account reinstated by Mo',
    'Tom’s post restored by Mo',
    'Tom’s account suspended by Mo',
    'Tom’s post hidden by Mo',
  ]);
  await screenshots(desk, 'audit-log');
});

test('a visitor can read the rules that signing up accepts', async ({ page }) => {
  await page.goto('/sign-up');
  await expect(page.getByText('you accept the terms of use and the community rules')).toBeVisible();
  await screenshots(page, 'sign-up');

  await page.getByRole('link', { name: 'Community rules' }).click();

  await expect(page.getByRole('heading', { name: 'Look after the sea' })).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'rules');
});
