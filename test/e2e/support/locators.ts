import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name });
}

export async function selectTab(page: Page, testId: string): Promise<void> {
  await page.getByTestId(testId).tap();
  await expect(page.getByTestId(testId)).toHaveAttribute('aria-selected', 'true');
}

/** Taps an item of Library's menu. */
export async function chooseLibraryAction(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'More actions').tap();
  await getButton(page.getByRole('dialog', { name: 'More actions' }), name).tap();
}
