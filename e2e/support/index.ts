export { expect } from '@playwright/test';
export { DESKTOP, expectAccessible, PHONE, screenshots } from './checks.ts';
export { test } from './fixtures.ts';
export { goOffline, goOnline } from './offline.ts';
export type { Diver, Product } from './product.ts';
