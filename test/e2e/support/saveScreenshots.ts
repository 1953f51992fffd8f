import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
const TRANSITION_MS = 400;

async function waitForImages(page: Page): Promise<void> {
  // A lazy image never loads while it is outside the viewport or on a hidden page of a pager.
  const hasVisiblePendingImage = () =>
    page.evaluate(
      () =>
        new Promise<boolean>((resolve) => {
          const pendingImages = [...document.images].filter((image) => !image.complete);
          if (pendingImages.length === 0) return resolve(false);
          const observer = new IntersectionObserver((entries) => {
            observer.disconnect();
            resolve(entries.some(({ intersectionRatio }) => intersectionRatio > 0));
          });
          for (const image of pendingImages) observer.observe(image);
        }),
    );
  await expect.poll(hasVisiblePendingImage).toBe(false);
}

/** Saves `<name>-<width>.png` at three widths in SCREENSHOT_DIRECTORY. Does nothing if it is not set. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  const originalViewport = page.viewportSize();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await setTimeout(TRANSITION_MS);
    await waitForImages(page);
    await setTimeout(TRANSITION_MS);
    await page.screenshot({ path: join(outputDirectory, `${name}-${viewport.width}.png`), scale: 'css' });
  }
  if (originalViewport) await page.setViewportSize(originalViewport);
}
