import type { Page } from '@playwright/test';

import type { LibraryEntry } from '@mitacho/core/library/libraryEntry';

import {
  dispatchTouchGesture,
  expect,
  expectAccessible,
  longPressElement,
  saveScreenshots,
  selectTab,
  startTapSeries,
  test,
} from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildAnime, buildEntry } from '../fakes/builders';
import { buildDetail } from '../fakes/detailBuilders';

/** Opens Watching with three titles, and returns the last row, to which `overrides` apply. */
async function openWatchingRow(
  page: Page,
  overrides: Partial<LibraryEntry> = {},
  episodesTotal: number | null = 12,
) {
  await seedLibrary(page, {
    entries: [1, 2, 3].map((animeId) =>
      buildEntry(animeId, { status: 'watching', watchedEpisodes: 3, ...(animeId === 3 && overrides) }),
    ),
    metadata: [1, 2, 3].map((animeId) => buildAnime(animeId, { episodesTotal })),
    preferences: { libraryView: { activeStatus: 'watching' } },
  });
  await page.goto('/');
  return page.getByTestId('library-list-watching').getByTestId('library-row-3');
}

test('fast taps on +1 stay on one row and ask "Mark completed?" once', async ({ page }) => {
  // The prompt requests the detail of a title that the sample catalogue lacks.
  await page.route('**/detail/3', (route) => route.fulfill({ json: buildDetail(buildAnime(3)) }));
  const row = await openWatchingRow(page, { watchedEpisodes: 9 });
  const repeatTap = await startTapSeries(row.getByRole('button', { name: /^\+1/ }));
  await expect(row).toContainText('10 / 12');
  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) await repeatTap(120);

  await expect(page.getByRole('dialog', { name: 'Mark completed?' })).toHaveCount(1);
  await expect(page.getByTestId('library-row-2')).toContainText('3 / 12');
  await expectAccessible(page);
  await saveScreenshots(page, 'entry-prompt');
  await page.getByRole('button', { name: 'Mark completed' }).tap();
  await expect(page.getByTestId('library-segment-completed')).toHaveAccessibleName('Completed, 1 title');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('undo restores the progress after Favourite is chosen by long press', async ({ page }) => {
  const row = await openWatchingRow(page);
  await longPressElement(row);
  await expect(page.getByTestId('entry-sheet')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'entry-sheet');
  await page.getByRole('radio', { name: 'Favourite' }).tap();
  await expect(row).toHaveCount(0);

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(row).toContainText('3 / 12');
});

test('progress can be typed with full-width digits', async ({ page }) => {
  const row = await openWatchingRow(page, {}, null);
  await row.getByRole('button', { name: /^Edit/ }).tap();
  const input = page.getByRole('textbox', { name: 'Episodes watched' });
  await input.fill('1.5');
  await expect(page.getByRole('alert')).toContainText('whole number');
  await input.fill('１，１００');
  await page.keyboard.press('Escape');
  await expect(row).toContainText('1100 / ?');
});

test('a title on hold is listed under its heading until +1 resumes it', async ({ page }) => {
  const row = await openWatchingRow(page);
  await row.getByRole('button', { name: /^Edit/ }).tap();
  await page.getByRole('radio', { name: 'Score 8' }).tap();
  await page.getByRole('radio', { name: 'On hold' }).tap();
  await expect(page.getByRole('heading', { name: 'On hold' })).toBeVisible();
  await expect(row.getByLabel('Score 8')).toBeVisible();

  await row.getByRole('button', { name: /^\+1/ }).tap();
  await expect(page.getByRole('heading', { name: 'On hold' })).toHaveCount(0);
  await expect(row).toContainText('4 / 12');
});

test('the completion toast opens the finish date, which cannot be in the future', async ({ page }) => {
  const row = await openWatchingRow(page);
  await row.getByRole('button', { name: /^Edit/ }).tap();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await saveScreenshots(page, 'entry-toast');
  await page.getByRole('button', { name: 'Change date' }).tap();
  await page.getByRole('textbox', { name: 'Month' }).fill('3');
  await page.getByRole('textbox', { name: 'Year' }).fill('2999');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('alert')).toContainText('future');
  await expectAccessible(page);
  await saveScreenshots(page, 'entry-date');
  await page.getByRole('textbox', { name: 'Year' }).fill('２０１９');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Use this date' }).tap();

  await selectTab(page, 'library-segment-completed');
  await page.getByRole('button', { name: /^Edit/ }).tap();
  await expect(page.getByRole('button', { name: 'Finish date: Mar 2019' })).toBeVisible();
});

test('a sheet closes when its header is dragged down', async ({ page }) => {
  const row = await openWatchingRow(page);
  await row.getByRole('button', { name: /^Edit/ }).tap();
  const heading = page.getByTestId('entry-sheet').getByRole('heading', { level: 1 });
  // Waits for the end of the entry animation.
  await heading.tap({ trial: true });
  const box = (await heading.boundingBox())!;
  await dispatchTouchGesture(
    page,
    [0, 20, 60, 120, 180].map((offset) => ({ x: box.x + 40, y: box.y + offset })),
  );
  await expect(page.getByTestId('entry-sheet')).toHaveCount(0);
});
