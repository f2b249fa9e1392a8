import { type BrowserContext, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import type { Environment } from '@scuba-social/server';
import { type ConsoleGuard, createConsoleGuard } from './console-guard.ts';
import { type Diver, type Product, startProduct } from './product.ts';

interface Fixtures {
  /** Settings for the server, given with `test.use`. */
  serverEnv: Environment;
  /** This test's own server, so that its clock, limits and public content affect no other test. */
  server: Product;
  consoleGuard: ConsoleGuard;
  signUp: Product['signUp'];
  /** Opens the app on a new device, signed in as the diver, or signed out with `null`. */
  openAs(diver: Diver | null, path?: string, device?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const product = await startProduct(serverEnv);
    await use(product);
    await product.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  signUp: ({ server }, use) => use(server.signUp),

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async consoleGuard({}, use) {
    const guard = createConsoleGuard();
    await use(guard);
    expect(guard.unexpected(), 'errors in the browser console').toEqual([]);
  },

  async context({ context, consoleGuard }, use) {
    consoleGuard.watch(context);
    await use(context);
  },

  async openAs({ browser, server, consoleGuard }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (diver, path = '/', device = {}) => {
      const context = await browser.newContext(device);
      contexts.push(context);
      consoleGuard.watch(context);
      if (diver) await server.signIn(context, diver);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
