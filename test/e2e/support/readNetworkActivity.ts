import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Expands the Privacy screen's log, and resolves with the address and body of each request. */
export async function readNetworkActivity(page: Page): Promise<string[]> {
  const section = page.getByTestId('network-activity');
  const controls = section
    .getByRole('button', { name: 'Show earlier requests' })
    .or(section.locator('[aria-expanded="false"]'));
  await expect(controls.first()).toBeVisible();
  while ((await controls.count()) > 0) await controls.last().click();
  return section.getByTestId('network-request-data').allTextContents();
}
