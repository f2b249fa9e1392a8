import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { diveRow, uploadDives } from './logbook/steps.ts';
import { expect, expectAccessible, screenshots, test } from './support/index.ts';

test('a diver downloads their data and deletes their account, which wipes the device', async ({
  server,
  signUp,
  openAs,
}) => {
  const ana = await signUp({ displayName: 'Ana' });
  await uploadDives(ana, [{ siteName: 'Secret Reef' }]);
  const page = await openAs(ana, '/log');
  const button = (name: string) => page.getByRole('button', { name });
  const stores = () => page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  await expect(diveRow(page, 'Secret Reef')).toBeVisible();
  expect(await stores()).toContain(`account-${ana.id}`);

  await page.goto('/settings');
  await page.getByRole('link', { name: 'Delete account' }).click();
  await expect(page.getByText('Money records stay with the operator')).toBeVisible();
  const download = page.waitForEvent('download');
  await button('Download my data').click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(JSON.parse(strFromU8(files['dives.json']))).toMatchObject([{ siteName: 'Secret Reef' }]);
  await expectAccessible(page);
  await screenshots(page, 'delete-account');

  async function deleteWith(password: string) {
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button('Delete my account').click();
    await button('Delete for good').click();
  }
  await deleteWith('not my password');
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await deleteWith(ana.password);

  await expect(page.getByRole('heading', { name: 'Sign in', exact: true })).toBeVisible();
  await expect.poll(stores).not.toContain(`account-${ana.id}`);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.id);
  const { email, password } = ana;
  await expect(server.signedOut.post('/api/auth/sign-in', { email, password })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});
