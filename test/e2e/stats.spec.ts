import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { createCompletionFields, type PartialDate } from '@mitacho/core/library/completionDate';

import { expect, expectAccessible, getButton, longPressElement, saveScreenshots, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import { buildEntry } from '../fakes/builders';
import { createViewingHistory } from '../fakes/createViewingHistory';

const FRIEREN_ID = 52991;
const ATTACK_ON_TITAN_ID = 16498;
const STEINS_GATE_ID = 9253;

const buildFinishedEntry = (animeId: number, watchedEpisodes: number, userScore: number, date: PartialDate) =>
  buildEntry(animeId, { status: 'completed', watchedEpisodes, userScore, ...createCompletionFields(date) });

/** Seeds no metadata, so the app has to fetch it. */
async function openStats(page: Page): Promise<void> {
  const entries = [
    buildFinishedEntry(FRIEREN_ID, 28, 10, { year: 2024, month: 3, day: 22 }),
    buildFinishedEntry(ATTACK_ON_TITAN_ID, 25, 8, { year: 2024, month: 3, day: 4 }),
    buildFinishedEntry(STEINS_GATE_ID, 24, 9, { year: 2023 }),
  ];
  await seedLibrary(page, { entries });
  await page.goto('/stats');
  await expect(getButton(page, /^Fantasy, 1 title/)).toBeVisible();
}

const getTitleRows = (page: Page) => page.getByTestId(/^stats-title-/);

async function selectPeriod(page: Page, name: RegExp): Promise<void> {
  await page.getByTestId('stats-period').tap();
  await page.getByRole('dialog').getByRole('radio', { name }).tap();
}

async function getWidth(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.width ?? 0;
}

test('titles completed from Search, Detail and Library all count', async ({ page }) => {
  async function completeTitle(container: Locator | Page, expectedCount: number): Promise<void> {
    await container.getByRole('radio', { name: 'Completed' }).tap();
    if (container === page) await page.goBack();
    await page.getByTestId('tab-stats').tap();
    await expect(page.getByTestId('stats-season-count')).toHaveText(String(expectedCount));
    await expect(page.getByTestId('stats-all-time-count')).toHaveText(String(expectedCount));
  }

  await seedLibrary(page, {
    entries: [buildEntry(ATTACK_ON_TITAN_ID), buildEntry(STEINS_GATE_ID)],
    preferences: { libraryView: { activeStatus: 'want' } },
  });
  await page.goto('/stats');
  await expect(page.getByText('Finish a title to see stats')).toBeVisible();
  await expect(page.getByTestId('stats-status-count-want')).toHaveText('2');
  await expectAccessible(page);

  await page.getByTestId('tab-search').tap();
  await page.getByTestId('search-input').fill('フリーレン');
  await page.getByTestId(`search-result-${FRIEREN_ID}`).getByTestId(`quick-add-${FRIEREN_ID}`).tap();
  await completeTitle(page.getByRole('dialog'), 1);
  await expect(getButton(page, /^Fantasy, 1 title/)).toBeInViewport();

  await page.getByTestId('tab-library').tap();
  await page.getByTestId(`library-row-${ATTACK_ON_TITAN_ID}`).tap();
  await completeTitle(page, 2);

  await page.getByTestId('tab-library').tap();
  await longPressElement(page.getByTestId(`library-row-${STEINS_GATE_ID}`));
  await completeTitle(page.getByRole('dialog'), 3);
  await expect(page.getByTestId('stats-total-episodes')).toHaveText(String(28 + 25 + 24));
});

test('going back from Detail returns to the title list, then to the same period and position', async ({
  page,
}) => {
  await openStats(page);
  await selectPeriod(page, /^2024/);
  const studioBar = getButton(page, /^Madhouse, 1 title, 50%, up 1/);
  await studioBar.tap();
  await expect(page.getByRole('heading', { name: 'Madhouse' })).toBeVisible();
  await expectAccessible(page);
  await getTitleRows(page).tap();
  await expect(page).toHaveURL(new RegExp(`/anime/${FRIEREN_ID}`));

  await page.goBack();
  await expect(page.getByTestId(`stats-title-${FRIEREN_ID}`)).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(studioBar).toBeInViewport();
  await expect(getButton(page, 'Period: 2024')).toBeInViewport();
});

test('a heat map day opens by touch and by keyboard', async ({ page }) => {
  await openStats(page);
  await selectPeriod(page, /^Winter 2024/);
  const grids = page.getByTestId(/^stats-calendar-.*-grid$/);
  await expect(grids).toHaveCount(3);
  const grid = grids.last();
  const cellSize = (await getWidth(grid)) / 7;
  // 22 March 2024 is the Friday of the fourth week.
  await grid.tap({ position: { x: 4.5 * cellSize, y: 3.5 * cellSize } });
  await expect(getTitleRows(page)).toHaveText([/葬送のフリーレン/]);

  await page.goBack();
  await getButton(page, 'Mar 2024, 2 titles, on 2 days').press('Enter');
  await expect(getTitleRows(page)).toHaveCount(2);
  await getButton(page, 'Day: Whole month').press('Enter');
  await page.getByRole('radio', { name: /Mar 4, 2024/ }).press('Space');
  await expect(getTitleRows(page)).toHaveText([/進撃の巨人/]);
});

test('the recap downloads as a 1080 by 1350 image that matches its preview', async ({ page }) => {
  await openStats(page);
  await getButton(page, 'Year recap, 2024').tap();
  const preview = page.getByRole('img', { name: /^2024, Titles 2, Episodes 53/ });
  await expect(preview).toBeVisible();
  await preview
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => Promise.all(images.map((image) => image.decode())));
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download image').tap(),
  ]);
  const imagePath = await download.path();
  expect(download.suggestedFilename()).toBe('mitacho-recap-2024.png');
  const { format, width, height } = await sharp(imagePath).metadata();
  // A fractional pixel ratio rounds each side up.
  expect({ format, width, height }).toEqual({
    format: 'png',
    width: expect.closeTo(1080, -1),
    height: expect.closeTo(1350, -1),
  });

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
});

test('periods and title lists work offline', async ({ page, context, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await openStats(page);
  // Opening a list once downloads its code.
  await getButton(page, /^Watched all time/).tap();
  await expect(getTitleRows(page)).toHaveCount(3);
  await page.goBack();

  await context.setOffline(true);
  await selectPeriod(page, /^Fall 2023/);
  await expect(page.getByText('Nothing finished in Fall 2023')).toBeVisible();
  await getButton(page, '2023: 1 title has no finish month').tap();
  await expect(getTitleRows(page)).toHaveText([/Finished 2023/]);
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`bars ${reducedMotion === 'reduce' ? 'do not animate with' : 'animate without'} reduced motion`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openStats(page);
    // Animations read the clock, so a fixed time holds them at their first frame.
    await page.clock.setFixedTime(Date.now());
    const section = page.getByTestId('stats-section-genre');
    await section.getByRole('radio', { name: 'Hours' }).tap();
    await expect(getButton(page, /^Fantasy, [\d.]+ h/)).toBeVisible();
    expect((await getWidth(section.getByTestId('stats-bar').first())) > 300).toBe(reducedMotion === 'reduce');
  });
}

test('the tallest column of each chart reaches its full height', async ({ page }) => {
  await openStats(page);
  for (const dimension of ['length', 'releaseYear']) {
    const columns = page.getByTestId(`stats-section-${dimension}`).getByTestId('stats-column');
    await expect
      .poll(() =>
        columns.evaluateAll((elements) =>
          Math.max(...elements.map((element) => element.getBoundingClientRect().height)),
        ),
      )
      .toBeCloseTo(124, 0);
  }
});

test('with 5,000 titles, each kind of count equals the length of its list', async ({ page }) => {
  await seedLibrary(page, createViewingHistory(5_000));
  await page.goto('/stats');
  const charts = ['genre', 'studio', 'format', 'releaseYear', 'length', 'score', 'history'];
  const controls = [
    getButton(page, /^Watched all time/),
    getButton(page, /^Favourite, /),
    page.getByTestId('stats-best-season'),
    ...charts.map((chart) => page.getByTestId(new RegExp(`^stats-${chart}-`)).nth(1)),
  ];
  for (const control of controls) {
    const label = (await control.getAttribute('aria-label')) ?? '';
    await page.getByLabel(label, { exact: true }).tap();
    await expect(page.getByTestId('stats-summary-titles')).toHaveText(
      /(\d[\d,]*) titles/.exec(label)?.[1] ?? label,
    );
    await page.goBack();
  }
});

for (const appLanguage of ['en', 'ja'] as const) {
  test(`every section is accessible at 320 points in ${appLanguage}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await seedLibrary(page, { ...createViewingHistory(100), preferences: { settings: { appLanguage } } });
    await page.goto('/stats');
    await expect(page.getByTestId('stats-section-releaseYear')).toBeVisible();
    await expect(page.getByTestId(/^stats-genre-/).first()).toBeInViewport();
    await expectAccessible(page);

    const scrollView = page.getByTestId('stats-scroll-view');
    expect(await scrollView.evaluate((element) => element.scrollWidth)).toBe(320);
    const smallControls = await scrollView
      .locator('button, [role="radio"]')
      .evaluateAll((controls: HTMLElement[]) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map((control) => control.innerText),
      );
    expect(smallControls).toEqual([]);
    await saveScreenshots(page, `stats-${appLanguage}`);
  });
}
