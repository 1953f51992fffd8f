import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { chooseLibraryAction, expect, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';

const getList = (page: Page) => page.getByTestId('library-list-want');
const getRow = (page: Page, animeId: number) => page.getByTestId(`library-row-${animeId}`);

async function openLibrary(page: Page, entryCount: number, layout: 'list' | 'grid' = 'list') {
  const animeIds = range(1, entryCount + 1);
  await seedLibrary(page, {
    entries: animeIds.map((animeId) => buildEntry(animeId)),
    metadata: animeIds.map((animeId) => buildAnime(animeId)),
    preferences: { libraryView: { activeStatus: 'want', layout } },
  });
  await page.goto('/');
  await expect(getRow(page, 1)).toBeInViewport();
}

async function scrollToLastRow(page: Page, animeId: number) {
  await expect(async () => {
    await getList(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getRow(page, animeId)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('a scrolled list keeps its rows when a rotation moves the tab bar', async ({ page }) => {
  await openLibrary(page, 60);
  await scrollToLastRow(page, 60);
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await expect(page.getByRole('navigation')).toContainText('Mitacho');
  await page.setViewportSize({ width, height });
  await expect(page.getByRole('navigation')).not.toContainText('Mitacho');
  await expect(getRow(page, 60)).toBeInViewport();
});

test('a change of layout does not scroll through the earlier titles', async ({ page }) => {
  await openLibrary(page, 300);
  await scrollToLastRow(page, 300);
  const scrollEvents = await page.evaluateHandle(() => {
    const events: Event[] = [];
    addEventListener('scroll', (event) => events.push(event), { capture: true });
    return events;
  });
  await chooseLibraryAction(page, 'Show as posters');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getRow(page, 297)).toBeInViewport();
  expect(await scrollEvents.evaluate((events) => events.length)).toBeLessThan(4);
});

for (const layout of ['list', 'grid'] as const) {
  test(`Tab visits the recycled rows of a ${layout} in order, and then leaves it`, async ({ page }) => {
    const animeIds = range(1, 25);
    await openLibrary(page, animeIds.length, layout);
    const controlCount = await getRow(page, 1).getByRole('button').count();
    const controls = animeIds.flatMap((animeId) =>
      range(controlCount).map((index) => getRow(page, animeId).getByRole('button').nth(index)),
    );
    await page.getByTestId('library-pager').focus();
    for (const control of [...controls, page.getByTestId('tab-library')]) {
      await control.waitFor();
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused();
    }
    await controls.at(-1)?.focus();
    for (const control of [page.getByTestId('library-pager'), ...controls.slice(0, -1)].reverse()) {
      await control.waitFor();
      await page.keyboard.press('Shift+Tab');
      await expect(control).toBeFocused();
    }
  });
}
