import type { Locator, Page } from '@playwright/test';
import type { Dive, SyncResponse } from '@scuba-social/core/logbook';
import { blankPhoto, type TestClient } from '@scuba-social/server/testing';
import { expect } from '../support/index.ts';

export { uploadDives } from '@scuba-social/server/testing';

export function diveRow(page: Page, text: string | RegExp): Locator {
  return page.getByRole('link', { name: text });
}

export function figure(page: Page, label: string): Locator {
  return page.getByRole('group', { name: label, exact: true });
}

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export async function addPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await chooser).setFiles({
    name: 'reef.jpg',
    mimeType: 'image/jpeg',
    buffer: await blankPhoto().jpeg().toBuffer(),
  });
  await expect(page.getByText(/\d+ of 20 photos/)).toBeVisible();
}

export async function saveDive(page: Page) {
  await page.getByRole('button', { name: 'Save dive' }).click();
  await expect(page.getByRole('button', { name: 'Save dive' })).toBeHidden();
}

export async function logDive(page: Page, fields: Record<string, string>, { withPhoto = false } = {}) {
  await page.getByRole('link', { name: /^Log (a|your first) dive$/ }).click();
  await fill(page, { 'Max depth': '18', 'Bottom time': '45', ...fields });
  if (withPhoto) await addPhoto(page);
  await saveDive(page);
}

/** The first page of the diver's log as the server has it. */
export async function serverDives(diver: TestClient): Promise<Dive[]> {
  const { changes }: SyncResponse = await diver.post('/api/sync', {
    epoch: null,
    cursor: 0,
    units: 'metric',
    mutations: [],
  });
  return changes.flatMap((change) => change.dive ?? []);
}
