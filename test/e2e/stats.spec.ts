import type { Locator, Page } from '@playwright/test';

import { resolveTag } from '@mitacho/core/stats/resolveTag';

import { expect, expectAccessible, getButton, longPressElement, saveScreenshots, test } from './support';
import { seedLibrary } from './support/seedLibrary';
import {
  ATTACK_ON_TITAN_ID,
  FRIEREN_ID,
  openStats,
  selectView,
  STEINS_GATE_ID,
} from './support/statsActions';
import { buildEntry } from '../fakes/builders';
import { createDetailedHistory } from '../fakes/createDetailedHistory';
import { createViewingHistory } from '../fakes/createViewingHistory';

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
  await expect(page.getByTestId('stats-episode-count')).toHaveText(String(28 + 25 + 24));
});

test('going back from Detail returns to the title list, then to the same period and position', async ({
  page,
}) => {
  await openStats(page);
  await selectPeriod(page, /^2024/);
  await selectView(page, 'Taste');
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
  await selectView(page, 'Activity');
  const calendar = page.getByTestId('stats-section-calendar');
  await calendar.getByRole('button', { name: /^Mar 22, 2024, 28 episodes/ }).tap();
  await expect(page).toHaveURL(/history\?from=2024-03-22&to=2024-03-22/);
  await expect(getButton(page, /葬送のフリーレン/).first()).toBeVisible();

  await page.goBack();
  await calendar.getByRole('button', { name: /^Mar 4, 2024/ }).press('Enter');
  await expect(getButton(page, /進撃の巨人/).first()).toBeVisible();
});

test('the thumbnail of the selected month is not cut off', async ({ page }) => {
  await seedLibrary(page, createDetailedHistory(100));
  await page.goto('/stats');
  await selectView(page, 'Activity');
  const calendar = page.getByTestId('stats-section-calendar');
  await calendar.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(calendar.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.98 });
});

test('undated titles take their air dates in one action, which can be undone', async ({ page }) => {
  await seedLibrary(page, {
    entries: [FRIEREN_ID, STEINS_GATE_ID].map((animeId) =>
      buildEntry(animeId, { status: 'completed', completedAt: null }),
    ),
  });
  await page.goto('/stats');
  await getButton(page, /^2 titles have no finish date/).tap();
  await expect(page.getByText('Date all 2 titles')).toBeVisible();
  await getButton(page, 'When it aired').tap();
  await expect(getTitleRows(page)).toHaveCount(0);
  await getButton(page, /^Undo/).tap();
  await expect(getTitleRows(page)).toHaveText([/Finish date unknown/, /Finish date unknown/]);
});

test('a reloaded tag list keeps its tag, and no request names it', async ({ page }) => {
  const entries = [
    buildEntry(FRIEREN_ID, { status: 'completed', tags: ['Cosy'] }),
    buildEntry(STEINS_GATE_ID, { status: 'completed', tags: ['Tense'] }),
  ];
  await seedLibrary(page, { entries });
  await page.goto('/stats');
  await selectView(page, 'Taste');
  await getButton(page, /^Cosy, 1 title/).tap();
  await expect(page).toHaveURL(/dimension=tag#\d+$/);
  expect([...new URL(page.url()).searchParams.keys()]).toEqual(['scope', 'unit', 'dimension']);
  expect(new URL(page.url()).hash).toBe(`#${resolveTag('cosy').id}`);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Cosy' })).toBeVisible();
  await expect(getTitleRows(page)).toHaveAttribute('data-testid', `stats-title-${FRIEREN_ID}`);

  await getTitleRows(page).tap();
  await expect(page).toHaveURL(new RegExp(`/${FRIEREN_ID}$`));
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Cosy' })).toBeVisible();
});

test('Back keeps a list that was left before the background tasks started', async ({ page }) => {
  await seedLibrary(page, { entries: [buildEntry(FRIEREN_ID, { status: 'completed' })] });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(Date.now());
  await page.goto('/stats/titles?scope=finished&unit=all');
  await getTitleRows(page).evaluate((row) => row.setAttribute('data-first-mount', ''));
  await getTitleRows(page).tap();
  await expect(page).toHaveURL(new RegExp(`/${FRIEREN_ID}$`));
  await page.clock.resume();
  await page.goBack();
  await expect(getTitleRows(page)).toBeVisible();
  await expect(getTitleRows(page)).toHaveAttribute('data-first-mount');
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
  await selectView(page, 'Taste');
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
  const getBar = (chart: string) => page.getByTestId(new RegExp(`^stats-${chart}-`)).nth(1);
  const controlsByView = {
    Overview: [getButton(page, /^Watched all time/), getButton(page, /^Favourite, /), getBar('genre')],
    Activity: [page.getByTestId('stats-best-season'), getBar('history')],
    Taste: ['studio', 'format', 'releaseYear', 'length', 'score'].map(getBar),
  };
  for (const [view, controls] of Object.entries(controlsByView)) {
    await selectView(page, view);
    for (const control of controls) {
      const label = (await control.getAttribute('aria-label')) ?? '';
      await page.getByLabel(label, { exact: true }).tap();
      await expect(page.getByTestId('stats-summary-titles')).toHaveText(
        /(\d[\d,]*) titles/.exec(label)?.[1] ?? label,
      );
      await page.goBack();
    }
  }
});

const VIEW_TEST_IDS = ['stats-section-genre', 'stats-section-calendar', 'stats-section-releaseYear'];

for (const appLanguage of ['en', 'ja'] as const) {
  test(`every section is accessible at 320 points in ${appLanguage}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await seedLibrary(page, { ...createDetailedHistory(100), preferences: { settings: { appLanguage } } });
    await page.goto('/stats');
    await expect(page.getByTestId('stats-total-time')).toBeInViewport({ ratio: 1 });
    for (const [viewIndex, testId] of VIEW_TEST_IDS.entries()) {
      await page.getByRole('radio').nth(viewIndex).tap();
      await expect(page.getByTestId(testId)).toBeVisible();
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
      await saveScreenshots(page, `stats-${appLanguage}-${viewIndex}`);
    }
  });
}

test('a wide screen adds the totals together with the genres beside them', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openStats(page);
  await selectPeriod(page, /^Fall 2023/);
  await expect(page.getByText('Nothing finished in Fall 2023')).toBeVisible();
  const sectionCounts = await page.evaluateHandle((selector) => {
    const counts = new Set<number>();
    const observer = new MutationObserver(() => counts.add(document.querySelectorAll(selector).length));
    observer.observe(document.body, { subtree: true, childList: true });
    return counts;
  }, '[data-testid="stats-section-genre"], [data-testid="stats-total-titles"]');
  await selectPeriod(page, /^2024/);
  await expect(page.getByTestId('stats-total-titles')).toBeVisible();
  expect(await sectionCounts.evaluate((counts) => [...counts].filter(Boolean))).toEqual([2]);
});

test('the totals stay mounted when a wide window narrows', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openStats(page);
  const meanScore = page.getByTestId('stats-mean-score');
  const genres = page.getByTestId('stats-section-genre');
  await meanScore.evaluate((element) => element.setAttribute('data-first-mount', ''));
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(() => getWidth(genres)).toBeCloseTo(358, 0);
  await expect(meanScore).toHaveAttribute('data-first-mount');
});
