import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** On the signing page. Every answer is no, except to the questions that `yes` matches. */
export async function fillWaiver(page: Page, { birthDate = '1990-05-17', yes = /^$/ } = {}) {
  await page.getByLabel('Whom to call').fill('Kim Shore');
  await page.getByLabel('Their phone').fill('+1 305 555 0142');
  for (const question of await page.getByRole('radiogroup').all()) {
    const answer = yes.test((await question.getAttribute('aria-label')) ?? '') ? 'Yes' : 'No';
    await question.getByRole('radio', { name: answer }).click();
  }
  await page.getByLabel('Date of birth').fill(birthDate);
  await page.getByLabel(/full name$/).fill('Alex Signer');
  await page.getByRole('checkbox', { name: 'I have read this' }).click();
}

export async function signWaiver(page: Page, answers = {}) {
  await fillWaiver(page, answers);
  await button(page, 'Sign').click();
  await expect(page.getByText('Signed', { exact: true }).filter({ visible: true })).toBeVisible();
}

/** On the packing list. */
export async function handOut(page: Page, name: string) {
  await button(page, `Hand out to ${name}`).click();
  await expect(button(page, `Take back from ${name}`)).toBeVisible();
}
