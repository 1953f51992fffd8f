import type { Page } from '@playwright/test';

import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import { readStoredEntries, seedLibrary } from './seedLibrary';
import { buildAnime, buildEntry } from '../../fakes/builders';

/** Counts external links instead of opening them. */
export async function stubExternalLinks(page: Page) {
  await page.addInitScript(() => {
    let openedLinkCount = 0;
    window.open = () => {
      openedLinkCount += 1;
      document.body.dataset.openedLinkCount = String(openedLinkCount);
      return null;
    };
  });
}

export async function openApp(
  page: Page,
  path: string,
  animeIds: number[],
  overrides?: Partial<LibraryEntry>,
) {
  await seedLibrary(page, {
    entries: animeIds.map((id) => buildEntry(id, { status: 'watching', watchedEpisodes: 3, ...overrides })),
    metadata: animeIds.map((id) => buildAnime(id)),
    preferences: { libraryView: { activeStatus: 'watching' } },
  });
  await page.goto(path);
}

/** Waits until the document has not changed for several frames. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(async () => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => (idleFrameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    // A playing preview never stops changing the document.
    for (let frameIndex = 0; idleFrameCount < 5 && frameIndex < 120; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      idleFrameCount += 1;
    }
    observer.disconnect();
  });
}

export const listDialogs = (page: Page) =>
  page.locator('dialog[open]').evaluateAll((dialogs) => dialogs.map((dialog) => dialog.ariaLabel));

export async function readAppState(page: Page) {
  await waitUntilSettled(page);
  return {
    entries: await readStoredEntries(page),
    path: new URL(page.url()).pathname,
    dialogs: await listDialogs(page),
    openedLinkCount: await page.evaluate(() => document.body.dataset.openedLinkCount),
  };
}
