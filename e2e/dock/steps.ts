import type { Page } from '@playwright/test';

export { button } from '../office/steps.ts';

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
