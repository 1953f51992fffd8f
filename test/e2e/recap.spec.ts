import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { expect, expectAccessible, getButton, saveScreenshots, test } from './support';
import { openStats, selectView } from './support/statsActions';

async function downloadImage(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download image').tap(),
  ]);
  return download;
}

async function expectSimilarImage(imagePath: string, preview: Locator): Promise<void> {
  const readThumbnail = (image: string | Buffer) =>
    sharp(image).resize(24, 30).removeAlpha().raw().toBuffer();
  const [actual, expected] = await Promise.all([
    readThumbnail(imagePath),
    readThumbnail(await preview.screenshot()),
  ]);
  const totalDifference = actual.reduce(
    (sum, value, index) => sum + Math.abs(value - expected.readUInt8(index)),
    0,
  );
  expect(totalDifference / actual.length).toBeLessThan(255 * 0.02);
}

test('the recap downloads as a 1080 by 1350 image that matches its preview', async ({ page }) => {
  await openStats(page);
  await selectView(page, 'Activity');
  await getButton(page, 'Year recap, 2024').tap();
  const preview = page.getByRole('img', { name: /^2024, Finished 2, Episodes 53/ });
  await expect(preview).toBeVisible();
  await preview
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => Promise.all(images.map((image) => image.decode())));
  await expectAccessible(page);

  const download = await downloadImage(page);
  const imagePath = await download.path();
  expect(download.suggestedFilename()).toBe('mitacho-recap-2024.png');
  const { format, width, height } = await sharp(imagePath).metadata();
  // A fractional pixel ratio rounds each side up.
  expect({ format, width, height }).toEqual({
    format: 'png',
    width: expect.closeTo(1080, -1),
    height: expect.closeTo(1350, -1),
  });

  await expectSimilarImage(imagePath, preview);
});

test('a recap draws a title card for each cover that cannot be loaded', async ({ page, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await page.route(/cover.*\/\d+/i, (route) => route.abort());
  await openStats(page);
  await selectView(page, 'Activity');
  await getButton(page, 'Month recap, Mar 2024').tap();
  const preview = page.getByRole('img', { name: /^Mar 2024, Finished 2, Episodes 53.*Watched on 2 days/ });
  // The preview and the captured copy each have two.
  await expect(preview.getByTestId('title-card')).toHaveCount(4);
  await saveScreenshots(page, 'stats-recap');
  const download = await downloadImage(page);
  expect(download.suggestedFilename()).toBe('mitacho-recap-2024-03.png');
});

test('a recap draws a title card for each cover that is still loading at the timeout', async ({ page }) => {
  await page.clock.install();
  await page.route(/cover.*\/\d+/i, () => undefined);
  await openStats(page);
  await selectView(page, 'Activity');
  await getButton(page, 'Month recap, Mar 2024').tap();
  await expect(getButton(page, 'Download image')).toBeDisabled();
  await page.clock.fastForward(10_000);
  await expect(getButton(page, 'Download image')).toBeEnabled();
  await expect(page.getByRole('dialog').getByTestId('title-card')).toHaveCount(4);
});

test('an offline recap has the stored covers', async ({ page, context, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await openStats(page);
  await selectView(page, 'Activity');
  const recapButton = getButton(page, 'Month recap, Mar 2024');
  await expect(recapButton.locator('img[src^="blob:"]')).toHaveCount(2);
  // The tests block the service worker, so one capture downloads the code.
  await getButton(page, 'Year recap, 2024').tap();
  await downloadImage(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await context.setOffline(true);
  await recapButton.tap();
  await expect(page.getByRole('dialog').locator('img[src^="blob:"]')).toHaveCount(4);
  const download = await downloadImage(page);
  await expectSimilarImage(await download.path(), page.getByRole('img', { name: /^Mar 2024/ }));
});
