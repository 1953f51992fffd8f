import type { Page } from '@playwright/test';

import { expect, getButton } from '.';

/** The Firestore SDK reconnects a stream that has been silent for this long. */
export const STREAM_TIMEOUT_MS = 45_000;

/** For a result that arrives through a Firestore stream, which may have to reconnect first. */
export const expectAfterSync = expect.configure({ timeout: STREAM_TIMEOUT_MS + 20_000 });

export const expectStatus = (page: Page, text: string) =>
  expectAfterSync(page.getByTestId('sync-status')).toHaveText(text);

export async function startSyncing(page: Page): Promise<string> {
  await page.goto('/');
  await getButton(page, 'Settings').tap();
  await page.getByTestId('storage-mode-cloud').tap();
  await getButton(page, 'Start syncing').tap();
  const code = await page.getByTestId('sync-code').innerText();
  await page.keyboard.press('Escape');
  await expectStatus(page, 'Synced');
  return code;
}

export async function joinLibrary(page: Page, code: string) {
  await page.goto('/settings');
  await page.getByTestId('storage-mode-cloud').tap();
  await getButton(page, 'I have a sync code').tap();
  await page.getByTestId('sync-code-input').fill(code.toLowerCase().replaceAll('-', ' '));
  await page.getByTestId('sync-code-input').press('Enter');
}
