import type { Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';

import { expect, expectAccessible, getButton, saveScreenshots, selectTab, test } from './support';

/** The player's audio elements are never attached to the document, so they are collected when created. */
async function watchAudioElements(page: Page) {
  const elements = await page.evaluateHandle(() => {
    const createdElements: HTMLAudioElement[] = [];
    window.Audio = class extends Audio {
      constructor(source?: string) {
        super(source);
        createdElements.push(this);
      }
    };
    return createdElements;
  });
  return () => elements.evaluate((list) => list.map(({ paused, currentTime }) => !paused && currentTime > 0));
}

test('Acceptance 7: Theme song preview', async ({ page }) => {
  const audioUrls: string[] = [];
  page.on('request', (request) => request.resourceType() === 'media' && audioUrls.push(request.url()));
  await page.goto('/anime/52991');
  await expect(page.getByTestId('detail-song-ED2')).toContainText('No preview');
  await expect(getButton(page, 'Play bliss')).toBeDisabled();
  expect(audioUrls).toEqual([]);

  const getPlayingStates = await watchAudioElements(page);
  await getButton(page, 'Play 勇者').tap();
  await expect.poll(getPlayingStates).toEqual([true]);
  await getButton(page, 'Play 晴る').tap();
  await expect.poll(getPlayingStates).toEqual([false, true]);
  const startedAtMs = Date.now();
  await expectAccessible(page);
  await saveScreenshots(page, 'detail-playing');
  await expect(getButton(page, 'Play 晴る')).toBeVisible({ timeout: 60_000 });
  expect(Date.now() - startedAtMs).toBeGreaterThan(25_000);
  expect(await getPlayingStates()).toEqual([false, false]);

  await getButton(page, 'Play 勇者').tap();
  await expect.poll(getPlayingStates).toEqual([false, false, true]);
  await page.getByTestId('detail-related-59978').tap();
  await expect(page.getByRole('heading', { name: '葬送のフリーレン 第2期' })).toBeVisible();
  expect(await getPlayingStates()).toEqual([false, false, false]);
});

test('a preview that fails to load can be retried', async ({ page, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await page.route('**/audio/**', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await page.goto('/anime/52991');
  await getButton(page, 'Play 勇者').tap();
  await expect(page.getByText('The preview could not be played.')).toBeVisible();
  await saveScreenshots(page, 'detail-playback-failed');
  await getButton(page, 'Try 勇者 again').tap();
  await expect(page.getByTestId('preview-progress')).toBeAttached();
});

test('Acceptance 11: Offline library', async ({ page, context, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await page.goto('/search');
  await page.getByTestId('search-input').fill('フリーレン');
  await page.getByTestId('search-result-52991').getByText('葬送のフリーレン').tap();
  await page.getByRole('radio', { name: 'Watching' }).tap();
  await expect(page.getByTestId('detail-cast')).toContainText('種﨑敦美');

  await context.setOffline(true);
  await getButton(page, /^Back$/).tap();
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await page.getByTestId('tab-library').tap();
  await selectTab(page, 'library-segment-watching');
  await page.getByTestId('library-row-52991').getByText('葬送のフリーレン').tap();
  await expect(page.getByText(/last updated \w+ \d+, \d{4}/)).toBeVisible();
  await expect(page.getByTestId('detail-cast')).toContainText('種﨑敦美');
  await expect(getButton(page, 'Play 勇者')).toBeDisabled();
  await saveScreenshots(page, 'detail-offline');
  await page.getByTestId('detail-episode-3').tap();
  await expect(page.getByLabel('Episodes watched')).toHaveValue('3');
  await expectAccessible(page);
});

test('an English synopsis has its note, and Completed fills the progress', async ({ page }) => {
  await page.goto('/anime/1');
  await expect(page.getByText('Translated synopsis unavailable')).toBeVisible();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await expect(page.getByLabel('Episodes watched')).toHaveValue('26');
  await saveScreenshots(page, 'detail-english');
});

test("a sequel labels the series' story, beside its own English synopsis", async ({ page }) => {
  await page.goto('/anime/25777');
  const synopsis = page.getByTestId('detail-synopsis');
  await expect(synopsis).toContainText(en.detail.synopsis.seriesStory);
  await expect(synopsis).toContainText(`${en.detail.synopsis.titleStory}Titans appear inside a wall`);
  await synopsis.scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'detail-series-story');

  await page.goto('/anime/59978');
  await expect(getButton(page, en.detail.synopsis.showEnglish)).toBeVisible();
  await expect(synopsis).not.toContainText(en.detail.synopsis.seriesStory);
});

test('a failed section loads on retry while the others stay', async ({ page, providers }) => {
  await providers.addFault({ provider: 'catalogue', includes: '/anime/457/characters', status: 503 });
  await page.goto('/anime/457');
  const castSection = page.getByTestId('detail-cast');
  await expect(castSection).toContainText('This section could not be loaded');
  await expect(page.getByTestId('detail-episode-1')).toBeAttached();
  await castSection.scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'detail-section-failed');
  await providers.removeFaults();
  await expect(async () => {
    await getButton(castSection, 'Try again').tap({ timeout: 2_000 });
    await expect(castSection).toContainText('No cast is listed.', { timeout: 5_000 });
  }).toPass();
});

test('a rate limit shows "Busy, retrying…", then an error with a retry', async ({ page, consoleErrors }) => {
  consoleErrors.allowFailedRequests();
  await page.route('**/detail/*', (route) => route.fulfill({ status: 429 }), { times: 4 });
  await page.goto('/anime/52991');
  await expect(page.getByText('Busy, retrying…')).toBeVisible();
  await expect(page.getByRole('heading', { name: '葬送のフリーレン' })).toBeVisible();
  await saveScreenshots(page, 'detail-loading');
  await expect(page.getByText('The details could not be loaded')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'detail-error');
  await getButton(page, 'Try again').tap();
  await expect(page.getByTestId('detail-synopsis')).toContainText('魔王');
});

for (const [locale, { detail }] of [
  ['en-US', en],
  ['ja-JP', ja],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });
    test('a series with 1,100 episodes, 1,400 characters and 130 songs mounts few rows', async ({ page }) => {
      await page.goto('/anime/21');
      await expect(page.getByTestId('detail-episode-1')).toBeAttached();
      await saveScreenshots(page, `detail-${locale}`);
      await getButton(page, `${detail.sections.episodes.title}:`).tap();
      await getButton(page, `${detail.episodes.range}: 1 – 50`).tap();
      await expectAccessible(page);
      await page.getByRole('radio', { name: '1051 – 1100' }).tap();
      await saveScreenshots(page, `detail-episodes-${locale}`);
      await page.getByTestId('detail-episode-1100').tap();
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(50);

      for (const [section, rowId] of [
        ['cast', 'detail-credit'],
        ['themeSongs', /^detail-song-/],
      ] as const) {
        await getButton(page, `${detail.sections[section].title}:`).press('Enter');
        const rows = page.getByRole('dialog').getByTestId(rowId);
        await expect(rows.first()).toBeVisible();
        expect(await rows.count()).toBeLessThan(50);
        await expectAccessible(page);
        await saveScreenshots(page, `detail-${section}-${locale}`);
        await page.keyboard.press('Escape');
      }
    });
  });
}
