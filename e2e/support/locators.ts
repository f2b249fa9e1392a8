import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name): Locator => page.getByRole('button', { name, exact: true });
export const link = (page: Page, name: Name): Locator => page.getByRole('link', { name, exact: true });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page: Page, text: Name): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

/** Picks an option in a `Select`. */
export async function choose(page: Page, field: string, option: Name): Promise<void> {
  await button(page, new RegExp(`^${field}`)).click();
  await page.getByRole('radio', { name: option }).click();
}
