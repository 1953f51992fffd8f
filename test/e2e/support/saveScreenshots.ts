import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
const TRANSITION_MS = 400;

async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    // A lazy image outside the viewport never loads.
    [...document.images].every((image) => {
      const { top, left, bottom, right } = image.getBoundingClientRect();
      return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
    }),
  );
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
