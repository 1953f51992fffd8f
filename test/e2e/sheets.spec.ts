import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

const getEditButton = (page: Page) => page.getByRole('button', { name: /^Edit/ });

test.beforeEach(async ({ page }) => {
  await seedLibrary(page, {
    entries: [buildEntry(1, { status: 'completed', watchedEpisodes: 12 })],
    metadata: [buildAnime(1)],
    preferences: { libraryView: { activeStatus: 'completed' } },
  });
  await page.goto('/');
  await getEditButton(page).press('Enter');
});

test('the focus enters a sheet, follows one above it and returns to each opener', async ({ page }) => {
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.getByRole('button', { name: /^Finish date/ }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Finish date' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: /^Finish date/ })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getEditButton(page)).toBeFocused();
});

test('a sheet is centred from 768 points, and the scrim closes it', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  const sheet = page.getByTestId('entry-sheet');
  await expect(async () => {
    const { x, y, width, height } = (await sheet.boundingBox())!;
    expect(x + width / 2).toBe(384);
    expect(Math.abs(y + height / 2 - 512)).toBeLessThan(10);
  }).toPass();
  await page.getByTestId('sheet-scrim').tap({ position: { x: 20, y: 500 } });
  await expect(sheet).toHaveCount(0);
});

test('a sheet ignores taps until it has stopped moving', async ({ page }) => {
  await page.clock.install();
  await page.reload();
  await expect(getEditButton(page)).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  await getEditButton(page).press('Enter');
  const option = page.getByRole('radio', { name: 'Favourite' });
  await expect(option).toBeAttached();
  await page.clock.runFor(150);
  await expect(option).toBeInViewport();
  await option.tap({ force: true });
  await page.clock.resume();
  await expect(page.getByRole('radio', { name: 'Completed' })).toBeChecked();

  await option.tap();
  await expect(page.getByTestId('library-segment-favourite')).toContainText('1');
});
