import type { Page } from '@playwright/test';

/** Cuts the device's connection, once the app is stored on it and can be reloaded without one. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
