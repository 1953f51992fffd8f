import type { Page } from '@playwright/test';

import { expect, getButton } from '.';

export const expectStatus = (page: Page, text: string) =>
  expect(page.getByTestId('sync-status')).toHaveText(text);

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
